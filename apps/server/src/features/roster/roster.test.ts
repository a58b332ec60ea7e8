import { auditRoute } from '@venue-door/protocol/routes/audit'
import { changePasswordRoute, loginRoute, redeemCodeRoute } from '@venue-door/protocol/routes/auth'
import { changePhoneRoute, phonesRoute } from '@venue-door/protocol/routes/devices'
import { changeGuardRoute, inviteGuardRoute, passwordCodeRoute } from '@venue-door/protocol/routes/roster'
import { changeSettingsRoute, venueRoute } from '@venue-door/protocol/routes/venue'
import { afterAll, expect, test } from 'vitest'
import { PASSWORD, startTestServer } from '../../../test/harness'

const server = await startTestServer()
afterAll(() => server.close())

const redeem = (code) => server.nobody.call(redeemCodeRoute, { body: { code, password: PASSWORD, deviceId: 'd' } })
const invite = (supervisor, role = 'guard') =>
  supervisor.call(inviteGuardRoute, {
    body: { displayName: 'Bea Lund', role, email: `${crypto.randomUUID()}@Example.test` },
  })
const change = (supervisor, { id }, body) => supervisor.call(changeGuardRoute, { params: { id }, body })

test('an invite works once, and a newer code or disabling ends it', async () => {
  const supervisor = await server.addVenue()
  const { guard, code } = await invite(supervisor)
  const newer = () => supervisor.call(passwordCodeRoute, { params: { id: guard.id } })
  const second = await newer()
  await expect(redeem(code)).rejects.toThrow('wrong, used or expired')
  await change(supervisor, guard, { active: false })
  await change(supervisor, guard, { active: true })
  await expect(redeem(second.code)).rejects.toThrow('wrong, used or expired')
  const third = await newer()
  expect((await redeem(third.code)).guard.id).toBe(guard.id)
  await expect(redeem(third.code)).rejects.toThrow('wrong, used or expired')
})

test('the last supervisor who can sign in is neither disabled nor demoted, even by two at once', async () => {
  const first = await server.addVenue()
  await invite(first, 'supervisor')
  for (const body of [{ active: false }, { role: 'guard' }])
    await expect(change(first, first, body)).rejects.toThrow('last supervisor')
  const second = await server.addGuard(first, { role: 'supervisor' })
  const results = await Promise.allSettled([
    change(first, first, { role: 'guard' }),
    change(second, second, { active: false }),
  ])
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
})

test('a new password needs the old one, ends other sessions, and marks what they still send', async () => {
  const guard = await server.addVenue()
  const password = 'another long phrase'
  await expect(guard.call(changePasswordRoute, { body: { currentPassword: 'no', password } })).rejects.toMatchObject({
    field: 'currentPassword',
  })
  const { accessToken } = await guard.call(changePasswordRoute, { body: { currentPassword: PASSWORD, password } })
  await expect(guard.pull()).rejects.toThrow('Sign in again')
  await server.withToken(accessToken).pull()
  await server.nobody.call(loginRoute, { body: { email: guard.email, password, deviceId: 'd' } })
  expect(await guard.uploader.push(server.entry(), server.command('counter.set', { setTo: 5 }))).toMatchObject({
    results: [{ status: 'applied' }, { status: 'refused' }],
    marks: ['old_password'],
  })
})

test('a revoked phone is shut out until it is allowed again, and nobody revokes their own', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const set = (id, body) => supervisor.call(changePhoneRoute, { params: { id }, body })
  await expect(set(supervisor.deviceId, { isRevoked: true })).rejects.toThrow('another one')
  await set(guard.deviceId, { isRevoked: true })
  await set(guard.deviceId, { doorName: 'Laneway' })
  await expect(guard.pull()).rejects.toMatchObject({ code: 'device_revoked' })
  await set(guard.deviceId, { isRevoked: false })
  await guard.pull()
  expect((await supervisor.call(phonesRoute)).items[0]).toMatchObject({ doorName: 'Laneway', revokedAt: null })
})

test('settings and roster changes are audited with old and new values, and the log cannot be edited', async () => {
  const supervisor = await server.addVenue()
  const venue = await supervisor.call(venueRoute)
  const save = (changes) => supervisor.call(changeSettingsRoute, { body: { ...venue, ...changes } })
  await expect(save({ timeZone: 'Sydney' })).rejects.toMatchObject({ field: 'timeZone' })
  await expect(save({ photoRetentionDays: undefined })).rejects.toMatchObject({ field: 'photoRetentionDays' })
  await save({ minAge: 21 })
  await change(supervisor, supervisor, { licenceNo: 'L9' })
  expect((await supervisor.pull()).venue.minAge).toBe(21)
  const { items } = await supervisor.call(auditRoute)
  expect(Object.fromEntries(items.map(({ action, details }) => [action, details]))).toEqual({
    'venue.change': { minAge: '18 to 21' },
    'guard.change': { licenceNo: 'none to L9' },
  })
  await expect(server.db.deleteFrom('auditLog').execute()).rejects.toThrow('not allowed')
})
