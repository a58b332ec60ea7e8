import { Unreachable } from '@venue-door/client'
import { MESSAGES, Refusal } from '@venue-door/protocol'
import { refreshRoute } from '@venue-door/protocol/routes/auth'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import { expect, test } from 'vitest'
import { issuePasswordCode } from '../../apps/server/src/features/accounts/codes'
import { hashPassword, setPasswordHash } from '../../apps/server/src/features/accounts/passwords'
import { createSetupToken } from '../../apps/server/src/features/accounts/setup'
import { jpeg, PASSWORD, PATRON } from '../../apps/server/test/harness'
import { eventually } from '../support/eventually'
import { realNetwork } from '../support/node-ports'
import { answering, OFFLINE, ONLINE, only, SERVER_URL, settle } from '../support/test-phone'
import { signInOn, startWorld } from '../support/world'

const { server, openVenue } = await startWorld({ port: 0 })
const photo = await jpeg()

test('set-up and an invite code each sign in, with the venue ready', async () => {
  const { addPhone } = await openVenue()
  const [desk, door] = [await addPhone(null), await addPhone(null)]
  const token = await createSetupToken(server.context)
  const venue = { name: 'The Anchor', state: 'VIC', timeZone: 'Australia/Melbourne', capacity: 120 }
  await desk.client.setUp('Door.Test/', {
    token,
    venue,
    displayName: 'Sam',
    email: 'sam@anchor.test',
    password: PASSWORD,
  })
  expect(desk.state).toMatchObject({
    serverUrl: SERVER_URL,
    view: { venue },
    session: { guard: { role: 'supervisor' } },
  })

  const invited = await server.addGuard({ venueId: desk.view.venue.id })
  const { code } = await issuePasswordCode({ db: server.db, now: server.context.now() }, invited.id)
  expect(await door.client.redeemCode(SERVER_URL, { code, password: PASSWORD })).toEqual({ email: invited.email })
  expect(door.view.guards).toHaveLength(2)
})

test('a failed sign-in names its cause, and signs nobody in', async () => {
  const { addPhone, ivo } = await openVenue()
  const phone = await addPhone(null)
  const credentials = { email: ivo.email, password: 'wrong' }
  await expect(phone.client.signIn(SERVER_URL, credentials)).rejects.toThrow(MESSAGES.wrongCredentials)
  await expect(phone.client.signIn('not an address', credentials)).rejects.toMatchObject({ field: 'serverUrl' })
  phone.wire = only('/pull', OFFLINE)
  await expect(signInOn(phone, ivo)).rejects.toThrow(Unreachable)
  expect((await phone.restart()).state).toMatchObject({ session: { status: 'signed-out' }, view: null })
})

test('a phone goes on pulling after a change of password, though a pull of the old session was under way', async () => {
  const { addPhone, supervisor, time } = await openVenue()
  const phone = await addPhone()
  let release: () => void
  const released = new Promise<void>((resolve) => {
    release = resolve
  })
  phone.wire = only('/pull', (_request, deliver) => released.then(() => deliver()))
  time.advance(10_000)
  await phone.client.changePassword({ currentPassword: PASSWORD, password: 'a longer phrase' })
  release()
  await server.addBan(supervisor)
  await eventually(() => {
    time.advance(1_000)
    expect(phone.view.counts.activeBans).toBe(1)
  })
  expect(phone.state.session).toMatchObject({ mode: 'full' })
})

test('an expired access token is renewed once, unseen, however many calls meet it', async () => {
  const { addPhone, time } = await openVenue()
  const phone = await addPhone()
  let refreshes = 0
  phone.wire = only('/auth/refresh', (_request, deliver) => {
    refreshes++
    return deliver()
  })
  time.advance(HOUR_MS)
  await Promise.all([1, 2, 3].map(() => phone.client.call(venueRoute, {})))
  expect(refreshes).toBe(1)
  const lastYear = phone.client.call(entriesRoute, { query: { night: '2025-07-20', q: 'a&b' } })
  await expect(lastYear).rejects.toEqual(new Refusal('forbidden', MESSAGES.forbidden))
})

test('a rejected refresh means read-only, with the data still shown and unsent records still sent', async () => {
  const { addPhone, ivo, storedEntries } = await openVenue()
  const phone = await addPhone()
  phone.wire = OFFLINE
  await phone.allow()
  await setPasswordHash(server.db, ivo.id, await hashPassword(PASSWORD))
  await phone.reconnect()
  await phone.restart()
  expect(phone.state).toMatchObject({ session: { mode: 'read-only' }, view: { entries: [PATRON] } })
  await expect(phone.allow()).rejects.toMatchObject({ code: 'unauthenticated' })
  expect(await storedEntries()).toHaveLength(1)
  await signInOn(phone, ivo)
  expect(phone.state.session.mode).toBe('full')
})

test('a phone recovers by itself from a server that rejected every token for a while', async () => {
  const { addPhone, storedEntries, time } = await openVenue()
  const phone = await addPhone()
  phone.wire = answering(401, { error: 'unauthenticated', message: 'Sign in again' })
  await phone.allow()
  await phone.client.syncNow()
  expect(phone.state).toMatchObject({ session: { mode: 'read-only' }, attention: [{ cause: 'stranded' }] })
  phone.wire = ONLINE
  time.advance(MINUTE_MS)
  await eventually(() => expect(phone.state).toMatchObject({ session: { mode: 'full' }, attention: [] }))
  expect(await storedEntries()).toHaveLength(1)
})

test('signing out hides the data, and ends the tokens on the phone and on the server', async () => {
  const phone = await (await openVenue()).addPhone()
  await phone.allow({}, [photo, null])
  const { idPhotoPath } = phone.view.entries[0]
  const { accessToken, refreshToken } = JSON.parse(phone.secrets.get('session')).credentials
  await phone.client.signOut()
  expect(phone.state).toMatchObject({ session: { status: 'signed-out', reason: null }, view: null })
  expect(await phone.client.loadPhoto(idPhotoPath, 'full')).toBeNull()
  for (const token of [accessToken, refreshToken]) expect([...phone.secrets.values()].join()).not.toContain(token)
  await eventually(() => expect(server.nobody.call(refreshRoute, { body: { refreshToken } })).rejects.toThrow())
})

test('case 24: Ivo’s unsent entries stay his after Bea signs in', async () => {
  const { addPhone, addGuard, ivo, storedEntries } = await openVenue()
  const bea = await addGuard('Bea Lund')
  const phone = await addPhone()
  phone.wire = OFFLINE
  for (const _entry of [1, 2]) await phone.allow({}, [photo, photo])
  await phone.client.signOut()
  phone.wire = only('/push', OFFLINE)
  await signInOn(phone, bea)
  await phone.allow({}, [photo, photo])
  expect(phone.state).toMatchObject({ attention: [], sync: { unsentCount: 3 } })
  await phone.reconnect()
  const log = [ivo, ivo, bea].map(({ id }) => ({ guardId: id, pendingPhotoPaths: [], marks: [] }))
  expect(await storedEntries()).toMatchObject(log)
  expect(phone.view.entries.toReversed()).toMatchObject(log)
})

test('case 25: a disabled guard’s 37 entries are stored in his name, marked, and his phone is wiped', async () => {
  const { addPhone, ivo, supervisor, storedEntries } = await openVenue()
  await server.addBan(supervisor)
  const phone = await addPhone()
  phone.wire = OFFLINE
  for (let count = 0; count < 37; count++) await phone.allow({}, [count === 0 ? photo : null])
  await server.updateGuard(ivo, { active: false })

  phone.wire = only('/push', OFFLINE)
  await phone.client.syncNow()
  await phone.restart()
  const signedOut = { session: { status: 'signed-out', reason: 'account_disabled' }, view: null }
  expect(phone.state).toMatchObject({ ...signedOut, sync: { unsentCount: 37, syncedAt: null } })
  expect(phone.holds('Rory')).toBe(false)

  await phone.reconnect()
  const marked = { guardId: ivo.id, marks: ['guard_disabled'], pendingPhotoPaths: [] }
  expect(await storedEntries()).toMatchObject(Array(37).fill(marked))
  expect([phone.holds(PATRON.fullName), phone.rowCount('outbox_photos')]).toEqual([false, 0])
  await expect(signInOn(phone, ivo)).rejects.toThrow('Account disabled – contact your supervisor')
})

test.each([
  ['signed in', async () => undefined],
  ['signed out', (phone) => phone.client.signOut()],
])('a revoked phone wipes itself at its next contact, %s', async (_, leave) => {
  const { addPhone, supervisor, revoke, time } = await openVenue()
  await server.addBan(supervisor)
  const phone = await addPhone()
  await phone.client.setPin('402917')
  await phone.allow({}, [photo, photo])
  await phone.client.syncNow()
  await leave(phone)
  await revoke(phone)
  time.advance(MINUTE_MS)
  await eventually(() => {
    expect(phone.state).toMatchObject({ session: { reason: 'device_revoked' }, knownGuards: [] })
    expect([phone.holds('Rory'), phone.holds('Jordan'), phone.rowCount('outbox_photos')]).toEqual([false, false, 0])
  })
})

test('records whose credential is dead block nobody, and a supervisor can send them', async () => {
  const { addPhone, addGuard, ivo, supervisor, storedEntries, time } = await openVenue()
  const bea = await addGuard('Bea Lund')
  const phone = await addPhone()
  phone.wire = OFFLINE
  const stranded = await phone.allow({}, [photo, photo])
  await phone.client.signOut()
  time.advance(366 * DAY_MS)
  await phone.reconnect()
  await signInOn(phone, bea)
  await phone.allow()
  await phone.client.syncNow()
  expect(await storedEntries()).toMatchObject([{ guardId: bea.id }])
  expect(phone.state.attention).toMatchObject([{ localId: stranded, cause: 'stranded', authorId: ivo.id }])
  await expect(phone.client.retry(stranded)).rejects.toThrow(MESSAGES.forbidden)

  await signInOn(phone, supervisor)
  await phone.client.retry(stranded)
  expect((await storedEntries())[0]).toMatchObject({
    guardId: ivo.id,
    marks: ['sent_on_behalf'],
    pendingPhotoPaths: [],
  })
  expect(phone.state.attention).toEqual([])
})

test('two venues on one phone see nothing of each other, and each gets its own records', async () => {
  const { addPhone, storedEntries, supervisor } = await openVenue()
  await server.addBan(supervisor)
  const elsewhere = await server.addVenue({ name: 'The Anchor' })
  const phone = await addPhone()
  phone.wire = only('/push', OFFLINE)
  await phone.allow()
  await signInOn(phone, elsewhere)
  expect(phone.view).toMatchObject({ venue: { name: 'The Anchor', occupancy: 0 }, entries: [], bans: [] })
  await phone.reconnect()
  expect(await storedEntries()).toHaveLength(1)
  expect(phone.view.entries).toEqual([])
})

test('over a real socket a new ban arrives with no poll, and without one it arrives with the poll', async () => {
  const { addPhone, ivo, supervisor, time } = await openVenue()
  const sockets = []
  const listen = (...args) => {
    const close = realNetwork.listen(...args)
    sockets.push(close)
    return close
  }
  const live = await addPhone(null, { deliver: realNetwork.request, listen })
  await live.client.signIn(server.url, { email: ivo.email, password: PASSWORD })
  const polling = await addPhone()
  await settle()
  await server.addBan(supervisor)
  await eventually(() => expect(live.view.counts.activeBans).toBe(1))
  expect(polling.view.counts.activeBans).toBe(0)
  time.advance(10_000)
  await eventually(() => expect(polling.view.counts.activeBans).toBe(1))
  expect(sockets).toHaveLength(1)
  await live.client.close()
})
