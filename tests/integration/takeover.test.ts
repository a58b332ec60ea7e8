import { takeOverRoute } from '@venue-door/protocol/routes/takeover'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { DAY_MS, MINUTE_MS } from '@venue-door/rules'
import { expect, test } from 'vitest'
import { hashPassword, setPasswordHash } from '../../apps/server/src/features/accounts/passwords'
import { PASSWORD } from '../../apps/server/test/harness'
import { fitsPinCheck } from '../../packages/client/src/session/pins'
import { OFFLINE, ONLINE } from '../support/test-phone'
import { signInOn, startWorld } from '../support/world'

const { server, openVenue } = await startWorld()
const PIN = '402917'
const ALL_PINS = Array.from({ length: 60_000 }, (_, number) => String(number).padStart(6, '0'))

/** The supervisor has set a PIN, and Ivo has the phone. */
async function sharedPhone() {
  const venue = await openVenue()
  const { supervisor: sam, ivo } = venue
  const phone = await venue.addPhone(sam)
  await phone.client.setPin(PIN)
  await phone.client.signOut()
  await signInOn(phone, ivo)
  const { pinCheck } = JSON.parse(phone.db.get('select state from sites').state).members[sam.id]
  const wrongPin = ALL_PINS.find((pin) => !fitsPinCheck(pin, pinCheck))
  return { ...venue, sam, phone, pinCheck, wrongPin }
}

test('online, a PIN gives a full session', async () => {
  const { phone, sam } = await sharedPhone()
  expect(phone.state).toMatchObject({ session: { hasPin: false }, knownGuards: [{ guardId: sam.id, isLocked: false }] })
  await phone.client.takeOver(sam.id, PIN)
  expect(phone.state.session).toMatchObject({ guard: { id: sam.id }, mode: 'full', hasPin: true })
  await phone.submit('counter.set', { setTo: 12 })
  await phone.client.syncNow()
  expect((await phone.client.call(venueRoute, {})).occupancy).toBe(12)
  expect(phone.holds(PIN) || [...phone.secrets.values()].join().includes(PIN)).toBe(false)
})

test('offline, it gives marked door work only, until the server confirms it', async () => {
  const { phone, sam, storedEntries } = await sharedPhone()
  phone.wire = OFFLINE
  await phone.client.takeOver(sam.id, PIN)
  await phone.restart()
  expect(phone.state.session).toMatchObject({ guard: { id: sam.id }, mode: 'door-only' })
  await phone.allow()
  await expect(phone.submit('counter.set', { setTo: 0 })).rejects.toMatchObject({ code: 'forbidden' })

  await phone.reconnect()
  expect(phone.state.session.mode).toBe('full')
  expect(phone.secrets.get('session')).not.toContain(PIN)
  expect(await storedEntries()).toMatchObject([
    { guardId: sam.id, marks: expect.arrayContaining(['offline_takeover']) },
  ])
})

test('five wrong PINs lock it, across restarts and in a burst, until the password is used', async () => {
  const { phone, sam, ivo, wrongPin } = await sharedPhone()
  phone.wire = OFFLINE
  await expect(phone.client.takeOver(sam.id, wrongPin)).rejects.toThrow('Wrong PIN. 4 tries left')
  await phone.restart()
  const burst = await Promise.allSettled(
    [...Array(4).fill(wrongPin), PIN].map((pin) => phone.client.takeOver(sam.id, pin)),
  )
  expect(burst.at(-1).reason.message).toBe('Too many wrong PINs. Sign in with your password')
  expect(phone.state).toMatchObject({ session: { guard: { id: ivo.id } }, knownGuards: [{ isLocked: true }] })

  phone.wire = ONLINE
  await signInOn(phone, sam)
  await phone.client.signOut()
  await phone.client.takeOver(sam.id, PIN)
  expect(phone.state.session.mode).toBe('full')
})

test('what the phone stores fits many PINs, and the server takes only the right one', async () => {
  const { phone, sam, pinCheck } = await sharedPhone()
  const fitting = ALL_PINS.filter((pin) => fitsPinCheck(pin, pinCheck))
  expect(fitting.length).toBeGreaterThan(1)
  await expect(phone.client.takeOver(sam.id, fitting[0])).rejects.toMatchObject({ code: 'wrong_credentials' })

  phone.wire = OFFLINE
  await phone.client.takeOver(sam.id, fitting[0])
  await phone.reconnect()
  expect(phone.state).toMatchObject({ session: { status: 'signed-out' }, knownGuards: [] })
})

test('the server counts wrong PINs itself, and takes no other token', async () => {
  const { phone, sam, wrongPin } = await sharedPhone()
  const [takeoverToken, uploadToken] = ['takeover', 'upload'].map((use) => phone.secrets.get(`${use}.1.${sam.id}`))
  const attempt = (pin, token = takeoverToken) =>
    server.nobody.call(takeOverRoute, { body: { takeoverToken: token, pin } }).catch(({ code }) => code)
  expect(await attempt(PIN, uploadToken)).toBe('unauthenticated')
  expect(await attempt(PIN, sam.session.takeoverToken)).toBe('not_found')
  await expect(server.withToken(takeoverToken).call(venueRoute)).rejects.toMatchObject({ code: 'unauthenticated' })
  expect(await attempt(PIN)).not.toHaveProperty('takeoverToken')

  const codes = await Promise.all(Array.from({ length: 8 }, () => attempt(wrongPin)))
  expect(codes.filter((code) => code === 'wrong_credentials')).toHaveLength(5)
  expect(await attempt(PIN)).toBe('unauthenticated')
})

test('a PIN lasts 14 days from the password, however often it is used', async () => {
  const { phone, sam, time } = await sharedPhone()
  time.advance(14 * DAY_MS - MINUTE_MS)
  await phone.client.takeOver(sam.id, PIN)
  time.advance(MINUTE_MS)
  await phone.client.syncNow()
  expect(phone.state.knownGuards).toEqual([])
  await expect(phone.client.takeOver(sam.id, PIN)).rejects.toThrow('Sign in with your password')
  const body = { takeoverToken: phone.secrets.get(`takeover.1.${sam.id}`), pin: PIN }
  await expect(server.nobody.call(takeOverRoute, { body })).rejects.toMatchObject({ code: 'unauthenticated' })
})

test('a new password ends it', async () => {
  const { phone, sam } = await sharedPhone()
  await setPasswordHash(server.db, sam.id, await hashPassword(PASSWORD))
  await expect(phone.client.takeOver(sam.id, PIN)).rejects.toThrow('Sign in with your password')
  expect(phone.state.knownGuards).toEqual([])
})

test.each([
  ['signed in', async () => undefined],
  ['signed out', (phone) => phone.client.signOut()],
])('a phone that is %s forgets the PIN of a guard who is disabled, and keeps its data', async (_, leave) => {
  const { phone, sam } = await sharedPhone()
  await leave(phone)
  await server.updateGuard(sam, { active: false })
  await phone.client.syncNow()
  expect(phone.state).toMatchObject({ knownGuards: [], sync: { syncedAt: expect.any(String) } })
})

test.each(['1234', '12345a', '000000', '123456', '987654'])('%s is not accepted as a PIN', async (pin) => {
  const phone = await (await openVenue()).addPhone()
  await expect(phone.client.setPin(pin)).rejects.toMatchObject({ code: 'invalid', field: 'pin' })
})
