import { expect } from '@playwright/test'
import { redeemCodeRoute } from '@venue-door/protocol/routes/auth'
import { errorReportsRoute } from '@venue-door/protocol/routes/diagnostics'
import { changeGuardRoute, passwordCodeRoute } from '@venue-door/protocol/routes/roster'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { DAY_MS } from '@venue-door/rules'
import { instantAfter } from '../../apps/server/src/context'
import { markRestored } from '../../apps/server/src/features/backups/restore-review'
import { PASSWORD } from '../../apps/server/test/harness'
import { SAMPLES, test } from './door'

const { clean, expired } = SAMPLES

test("a guard joins by scanning the invite's QR, changes their password, and is then disabled", async ({
  page,
  server,
  door,
  office,
}) => {
  const email = `${crypto.randomUUID()}@example.test`
  await office.follow('Guard Portal')
  await office.tap('Invite a guard')
  await office.fill({ Name: 'Bea Lund', 'E-mail': door.guard.email, 'Licence number': 'L-204' })
  await office.tap('Create invite')
  await office.see('That e-mail address already has an account')
  await office.look('guard-form')
  await office.fill({ 'E-mail': email })
  await office.tap('Create invite')
  const qr = await office.page.getByRole('img', { name: 'QR code' }).screenshot()
  await office.look('invite')

  await page.goto(server.url)
  await door.look('sign-in')
  await door.tap('I have an invite or reset code')
  await door.tap('Scan the invite')
  await page.evaluate((src) => window.holdUp(src), `data:image/png;base64,${qr.toString('base64')}`)
  await expect(door.field('Code')).toHaveValue(await office.page.getByTestId('code').innerText())
  await door.fill({ 'New password': PASSWORD })
  await door.look('join')
  await door.tap('Set password')
  await door.tap('I decline')
  await door.tap('Ask supervisor')
  await door.tap('Continue without clocking on')
  await door.tab('Settings')
  await door.miss('Change venue settings')
  await door.follow('Change password')
  await door.fill({ 'Current password': PASSWORD, 'New password': 'a longer phrase' })
  await door.look('password')
  await door.tap('Save')
  await door.see('Password changed')

  await office.tap('Back')
  await office.follow('Bea Lund')
  await office.tap('Disable')
  await office.tap('Disable guard')
  await door.see('Account disabled – contact your supervisor')
  await office.tap('Enable')
  await office.tap('Password code')
  await page.goto(`${server.url}/join#${await office.page.getByTestId('code').innerText()}`)
  await door.fill({ 'New password': PASSWORD })
  await door.tap('Set password')
  await door.see('Face Enrolment')
})

test('a save that ends after its form has gone leaves the next form open', async ({ office }) => {
  const held = []
  await office.page.route('**/auth/password', (route) => void held.push(route))
  await office.tab('Settings')
  await office.follow('Change password')
  await office.fill({ 'Current password': PASSWORD, 'New password': 'a longer phrase' })
  await office.tap('Save')
  await expect.poll(() => held.length).toBe(1)
  await office.tap('Back')
  await office.tap('Discard')
  await office.follow('Change venue settings')
  await office.fill({ Capacity: '120' })
  await held[0].continue()
  await office.see('Password changed')
  await office.tap('Back')
  await office.tap('Keep editing')
  await expect(office.field('Capacity')).toHaveValue('120')
})

test('settings reach the door, a shorter period first says what will go, and a demoted supervisor is refused', async ({
  server,
  door,
  office,
}) => {
  await door.guard.push(server.entry({ hasIdPhoto: true, hasFacePhoto: true }))
  const createdAt = instantAfter(server.context.now(), -40 * DAY_MS)
  await server.db.updateTable('photos').set({ createdAt }).where('venueId', '=', door.guard.venueId).execute()
  await door.open()
  await office.look('dashboard')
  await office.tab('Settings')
  await office.look('settings')
  await office.follow('Change venue settings')
  await office.fill({ Capacity: '1,200', 'Minimum age': '21', 'Time zone': 'Sydney' })
  await office.tap('Save')
  await office.see('Choose a time zone such as Australia/Sydney')
  await office.look('venue-settings')
  await office.fill({ 'Time zone': 'Australia/Sydney', 'Days to keep photos': '30' })
  await office.tap('Save')
  await office.see('2 photos will be removed')
  expect((await door.guard.call(venueRoute)).photoRetentionDays).toBe(90)
  await office.tap('Shorten the period')
  await office.follow('Head count')
  await office.fill({ 'People inside': '1200' })
  await office.tap('Set occupancy')
  await expect(door.page.getByTestId('occupancy').last()).toHaveText('1200 / 1200')
  await door.see('At capacity')
  await office.follow('Reset occupancy')
  await office.tap('Reset to 0')
  await expect(door.page.getByTestId('occupancy').last()).toHaveText('0 / 1200')
  await door.tab('Dashboard')
  await door.follow('Inside now')
  await door.see('Set to 1200')
  await door.look('inside-now')

  await office.follow('Change venue settings')
  await server.updateGuard(door.supervisor, { role: 'guard' })
  await office.tap('Save')
  await office.see('Not allowed for your role')
})

test('an override shows in Review, where its entry is corrected with a trail', async ({ door, office }) => {
  await door.open()
  await door.scan(expired)
  await door.tap('Allow entry')
  await door.look('override')
  await door.tap('Allow anyway')
  await office.seeCount('Review', 1)
  await office.follow('Review')
  await office.see('Allowed despite a flag')
  await office.look('review')
  await office.tap('Open')
  await office.tap('Correct')
  await office.fill({ Expiry: '1/2/2031' })
  await office.tap('Save correction')
  await office.see('Say why it is being corrected')
  await office.look('correct-entry')
  await office.fill({ 'Why it is being corrected': 'Renewal sticker' })
  await office.tap('Save correction')
  await office.see(/Expiry: .* to 1 Feb 2031\s+Why: Renewal sticker/)
  await office.look('entry')
  await office.tap('Back')
  await office.tap('Mark as seen')
  await office.see('Nothing needs a look')
})

test('crashes reach diagnostics with none of the patron data that was planted in them', async ({
  page,
  server,
  door,
  office,
}) => {
  await door.open()
  await page.evaluate((planted) => {
    setTimeout(() => {
      throw Object.assign(new TypeError(planted), { patron: planted })
    })
    void Promise.reject(Object.assign(new Error(planted), { name: planted }))
  }, 'Jordan Vale 1999-04-12\n    at X:4471902:19990412')
  await expect.poll(() => door.faults.length).toBe(2)
  door.faults.length = 0
  await expect.poll(async () => (await door.supervisor.call(errorReportsRoute)).items).toHaveLength(2)
  expect(JSON.stringify(await server.db.selectFrom('errorReports').selectAll().execute())).not.toMatch(
    /Jordan|4471902|19990412|1999-04/,
  )
  await office.tab('Settings')
  await office.follow('Diagnostics')
  await office.see('Crash: TypeError')
  await office.look('diagnostics')
})

test('signing out offline warns until there is a PIN, which takes the phone over offline, and a revoked phone is shut out', async ({
  door,
  office,
}) => {
  await door.open()
  await door.see('This browser may clear unsent records')
  await door.look('scan')
  await door.tab('Settings')
  await door.context.setOffline(true)
  await door.follow('Diagnostics')
  await door.see('(offline)')
  await door.tap('Back')
  await door.tap('Sign out')
  await door.see('Nobody could take over')
  await door.tap('Go back')
  await door.context.setOffline(false)
  await door.follow('Set a PIN')
  await door.fill({ 'New PIN, 6 digits': '402917' })
  await door.tap('Save PIN')
  await door.see('Change PIN')
  await door.context.setOffline(true)
  await door.tap('Sign out')
  await door.follow('Ivo Marsh')
  await door.fill({ PIN: '402917' })
  await door.look('takeover')
  await door.tap('Take over')
  await door.see('Door work only')
  await door.tap('Check Patron')
  await door.scan(clean)
  await door.tap('Allow entry')
  await door.context.setOffline(false)
  await expect.poll(door.entries).toMatchObject([{ guardId: door.guard.id, marks: ['offline_takeover'] }])

  await office.tab('Settings')
  await office.follow('Phones')
  const phone = office.group(`Phone ${await door.page.evaluate(() => localStorage.getItem('device-id').slice(-4))}`)
  await phone.getByRole('button', { name: 'Name its door' }).click()
  await office.fill({ Door: 'Laneway' })
  await office.tap('Save')
  await expect(office.group('Laneway')).toContainText('Ivo Marsh · synced')
  await office.look('phones')
  await office.group('Laneway').getByRole('button', { name: 'Revoke' }).click()
  await office.tap('Revoke phone')
  await door.see('This phone has been revoked')
})

test('a refused command waits under Needs attention, and an ended session leaves the app read-only', async ({
  server,
  door,
}) => {
  await server.updateGuard(door.guard, { role: 'supervisor' })
  await door.signIn()
  await door.tab('Settings')
  await door.follow('Reset occupancy')
  await door.context.setOffline(true)
  await door.tap('Reset to 0')
  await door.supervisor.call(changeGuardRoute, { params: door.guard, body: { role: 'guard' } })
  await door.context.setOffline(false)
  await door.tab('Dashboard')
  await door.follow('Needs attention')
  await door.see('Not allowed for your role')
  await door.look('needs-attention')
  await door.tap('Give up')
  await door.tap('Give it up')
  await door.see('Nothing needs attention')
  await door.tap('Back')

  const { code } = await door.supervisor.call(passwordCodeRoute, { params: door.guard })
  await server.nobody.call(redeemCodeRoute, { body: { code, password: PASSWORD, deviceId: 'elsewhere' } })
  await door.see('Read-only')
  await expect(door.button('+Entry')).toBeDisabled()
  await door.look('read-only')
})

test('after a restore, supervisors are told what was lost, and say when they have looked', async ({
  server,
  staff,
  office,
}) => {
  const restoredAt = server.context.now()
  await markRestored(server.db, { restoredAt, takenAt: instantAfter(restoredAt, -DAY_MS) })
  await office.follow('A backup was restored')
  await office.see('need doing again: ban approvals')
  await office.see('Free space')
  await office.look('backups')
  await office.tap('I have looked')
  await office.tap('Resume')
  await office.miss('need doing again')
  expect((await staff.supervisor.call(venueRoute)).restoredAt).toBeNull()
})
