import { loginRoute, logoutRoute, redeemCodeRoute, refreshRoute, setupRoute } from '@venue-door/protocol/routes/auth'
import { pushRoute } from '@venue-door/protocol/routes/sync'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { PASSWORD, START, startTestServer } from '../../../test/harness'
import { writeVenue } from '../venue/write-venue'
import { issuePasswordCode, issueResetCodeByEmail } from './codes'
import { addGuard } from './guards'
import { createSetupToken, needsSetup } from './setup'

const server = await startTestServer({ recoveryKey: async () => 'the-key' })
const { context, nobody } = server
afterAll(() => server.close())
beforeEach(() => server.setTime(START))

const login = (email, password = PASSWORD, deviceId = 'door') =>
  nobody.call(loginRoute, { body: { email, password, deviceId } })
const refresh = ({ refreshToken }) => nobody.call(refreshRoute, { body: { refreshToken } })
const redeem = (code, password = 'a new password') =>
  nobody.call(redeemCodeRoute, { body: { code, password, deviceId: 'door' } })
const outcome = (call) => call.then(() => 'ok').catch((refusal) => refusal.code)

test('a set-up link makes one venue, survives a mistake in the form, and ends the other first links', async () => {
  const venue = { name: 'The Lantern', state: 'NSW', timeZone: 'Australia/Sydney', capacity: 300 }
  const account = { displayName: 'Sam', email: 'Sam@Example.test', password: PASSWORD, deviceId: 'desk' }
  const setUp = (token, changes) => nobody.call(setupRoute, { body: { token, venue, ...account, ...changes } })
  const [earlier, token] = [await createSetupToken(context), await createSetupToken(context)]

  await expect(setUp('guess')).rejects.toMatchObject({ field: 'token' })
  await expect(setUp(token, { venue: { ...venue, timeZone: 'Sydney' } })).rejects.toMatchObject({
    field: 'venue.timeZone',
  })
  await expect(setUp(token, { venue: { ...venue, capacity: 0 } })).rejects.toMatchObject({ field: 'venue.capacity' })
  expect(await needsSetup(context)).toBe(true)
  expect(await setUp(token)).toMatchObject({ guard: { role: 'supervisor' }, recoveryKey: 'the-key' })
  for (const used of [token, earlier]) expect(await outcome(setUp(used, { email: 'b@example.test' }))).toBe('invalid')
  expect(await outcome(login(' SAM@example.test '))).toBe('ok')

  const another = await createSetupToken(context)
  await expect(setUp(another)).rejects.toMatchObject({ code: 'conflict', field: 'email' })
  expect(await setUp(another, { email: 'b@example.test' })).toMatchObject({ recoveryKey: null })
})

test('"Account disabled" is shown only after the right password', async () => {
  const guard = await server.addGuard(await server.addVenue())
  await server.updateGuard(guard, { active: false })
  await expect(login(guard.email, 'wrong')).rejects.toThrow('Incorrect e-mail or password')
  await expect(login('nobody@example.test')).rejects.toThrow('Incorrect e-mail or password')
  await expect(login(guard.email)).rejects.toThrow('Account disabled – contact your supervisor')
  expect(await outcome(refresh(guard.session))).toBe('account_disabled')
})

test('a burst of wrong passwords slows that account at that address, and nobody else', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const burst = await Promise.all(Array.from({ length: 8 }, () => outcome(login(guard.email, 'wrong'))))
  expect(burst.toSorted()).toEqual([...Array(3).fill('slow_down'), ...Array(5).fill('wrong_credentials')])
  await expect(login(guard.email)).rejects.toThrow('Try again in 15 seconds')
  expect(await outcome(login(supervisor.email))).toBe('ok')
  const payload = { email: guard.email, password: PASSWORD, deviceId: 'home' }
  const elsewhere = await server.app.inject({ method: 'POST', url: '/auth/login', payload, remoteAddress: '127.0.0.2' })
  expect(elsewhere.statusCode).toBe(200)

  server.setTime('2026-07-20T12:00:15Z')
  expect(await outcome(login(guard.email, 'wrong'))).toBe('wrong_credentials')
  await expect(login(guard.email)).rejects.toThrow('Try again in 30 seconds')
  await redeem((await issueResetCodeByEmail(context, guard.email)).code)
  expect(await outcome(login(guard.email, 'a new password'))).toBe('ok')
})

test('an access token expires and is refreshed; sign-out ends both at once, but not the upload credential', async () => {
  const { session, uploader } = await server.addVenue()
  const readVenue = (token) => outcome(server.withToken(token).call(venueRoute))
  expect(await readVenue(session.refreshToken)).toBe('unauthenticated')
  expect(await outcome(refresh({ refreshToken: session.uploadToken }))).toBe('unauthenticated')
  server.setTime('2026-07-20T12:16:00Z')
  expect(await readVenue(session.accessToken)).toBe('unauthenticated')
  const { accessToken } = await refresh(session)
  expect(await readVenue(accessToken)).toBe('ok')

  await nobody.call(logoutRoute, { body: session })
  expect([await readVenue(accessToken), await outcome(refresh(session))]).toEqual([
    'unauthenticated',
    'unauthenticated',
  ])
  expect((await uploader.push(server.entry())).results[0].status).toBe('applied')
})

test("a demoted supervisor's token loses its powers at once", async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  await server.updateGuard(supervisor, { role: 'guard' })
  const body = { commands: [], onBehalfOf: guard.id }
  await expect(supervisor.call(pushRoute, { body })).rejects.toThrow('Not allowed for your role')
})

test('an invite works once, for 72 hours, however it is typed', async () => {
  const { venueId } = await server.addVenue()
  const invite = (email) =>
    writeVenue(context, venueId, async (write) => {
      const guard = await addGuard(write, { email, displayName: 'Bea', role: 'guard' })
      return issuePasswordCode(write, guard.id)
    })
  const [{ code }, late] = [await invite('bea@example.test'), await invite('late@example.test')]
  expect(await outcome(login('bea@example.test', ''))).toBe('wrong_credentials')
  server.setTime('2026-07-23T11:59:00Z')
  const typed = code.toLowerCase().replaceAll('-', ' ')
  const both = await Promise.all([outcome(redeem(typed)), outcome(redeem(typed))])
  expect(both.toSorted()).toEqual(['invalid', 'ok'])
  expect(await outcome(login('bea@example.test', 'a new password'))).toBe('ok')
  server.setTime('2026-07-23T12:00:00Z')
  await expect(redeem(late.code)).rejects.toMatchObject({ field: 'code' })
})

test('a password reset ends the old password, the earlier code and every session', async () => {
  const guard = await server.addVenue()
  const earlier = await issueResetCodeByEmail(context, guard.email)
  const { code } = await issueResetCodeByEmail(context, guard.email)
  expect(await outcome(redeem(earlier.code))).toBe('invalid')
  const session = await redeem(code)
  expect(await outcome(refresh(session))).toBe('ok')
  expect(await outcome(refresh(guard.session))).toBe('unauthenticated')
  expect(await outcome(login(guard.email))).toBe('wrong_credentials')
})

test('a revoked phone can only hand in its records, which are marked', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  await server.db.updateTable('devices').set({ revokedAt: START }).where('id', '=', guard.deviceId).execute()
  const calls = [guard.pull(), refresh(guard.session), login(guard.email, PASSWORD, guard.deviceId)]
  expect(await Promise.all(calls.map(outcome))).toEqual(Array(3).fill('device_revoked'))
  await guard.uploader.push(server.entry())
  expect((await supervisor.pull()).changes.entries.rows).toMatchObject([{ marks: ['device_revoked'] }])
})
