import { expect } from '@playwright/test'
import { shiftsRoute } from '@venue-door/protocol/routes/shifts'
import { faceSvg } from '../../apps/server/src/demo/samples'
import { enrol } from '../../apps/server/test/faces'
import { jpeg } from '../../apps/server/test/harness'
import { SAMPLES, test } from './door'

const shiftsOf = async ({ guard }) => (await guard.call(shiftsRoute)).items

test.beforeEach(async ({ server, staff }) => {
  server.setFaceScore(85)
  await server.updateGuard(staff.guard, { onDuty: false })
})

test('AC2 a guard enrols, holds a score of 85 for a second, and is on duty in the Guard Portal', async ({
  door,
  office,
}) => {
  await office.follow('Guard Portal')
  await expect(office.row('Ivo Marsh')).toContainText('Off duty')
  await door.signIn()
  await door.see('Face Enrolment')
  await door.look('consent')
  // As on a phone, where the attempt's camera starts well after the enrolment's has gone.
  await door.page.evaluate(() => Object.assign(window, { cameraStartMs: 1_000 }))
  await door.tap('I agree')
  await door.show(faceSvg(2))
  for (const number of [1, 2, 3]) await door.tap(`Take photo ${number} of 3`)
  await expect(door.page.getByTestId('score')).toHaveText('85')
  await expect(door.button('Confirm')).toBeEnabled()
  await door.look('attendance')
  expect(await shiftsOf(door)).toEqual([])
  await door.tap('Confirm')
  await door.see('Clock off')
  expect(await shiftsOf(door)).toMatchObject([{ on: { type: 'on', matchScore: 85, selfiePath: expect.any(String) } }])
  await expect(office.row('Ivo Marsh')).toContainText(/match 85.*On duty/)
  await office.look('portal')

  await door.follow('Clock off')
  await door.tap('Confirm')
  await door.see('Clocked off')
  await office.follow('Ivo Marsh')
  await office.see('no head turn')
  await office.look('guard')
  await office.follow(/^On /)
  await office.tap('Correct')
  await office.fill({ 'Number worn': '14', 'Why it is being corrected': 'Swapped vests' })
  await office.tap('Save correction')
  await office.see('Number worn: empty to 14')
  await office.look('shift-event')
})

test('AC12 three attempts below 80 bring "Ask supervisor" and write nothing, until a supervisor confirms', async ({
  server,
  door,
  office,
}) => {
  const photo = await jpeg()
  await enrol(door.guard, [photo, photo, photo])
  server.setFaceScore(79)
  await door.signIn()
  await expect(door.page.getByTestId('score')).toHaveText('79')
  for (const attempt of [2, 3]) {
    await door.see(`attempt ${attempt}`)
    await expect(door.button('Confirm')).toBeDisabled()
    await expect(door.button('Ask supervisor')).toHaveCount(0)
  }
  await expect(door.button('Ask supervisor')).toBeVisible()
  await door.look('attendance-failed')
  await door.tap('Ask supervisor')
  await expect(door.button('Continue without clocking on')).toBeVisible()
  expect(await shiftsOf(door)).toEqual([])

  await office.follow('Guard Portal')
  await office.see('Asks you to confirm their clock-on')
  await office.follow('Ivo Marsh')
  await office.tap('Confirm clock-on')
  await office.fill({ Note: 'Seen in person' })
  await office.tap('Clock on')
  await door.see('Clock off')
  expect(await shiftsOf(door)).toMatchObject([
    { on: { matchScore: 0, note: 'Seen in person', confirmedBy: door.supervisor.id } },
  ])
})

test('a guard who declines, has no camera or is offline can still work the door, and the entries are marked', async ({
  page,
  door,
}) => {
  await door.signIn()
  await door.tap('I decline')
  await door.see('A supervisor confirms your shifts')
  await page.evaluate(() => Object.assign(window, { isCameraDenied: true }))
  await door.tap('Use the face check')
  await door.tap('I agree')
  await door.see('The camera is not available')
  await door.look('attendance-no-camera')
  await page.evaluate(() => Object.assign(window, { isCameraDenied: false }))
  await door.context.setOffline(true)
  await door.see('Attendance needs a connection')
  await door.tap('Continue without clocking on')
  await door.context.setOffline(false)
  await door.tap('Check Patron')
  await door.scan(SAMPLES.clean)
  await door.tap('Allow entry')
  await expect.poll(door.entries).toMatchObject([{ marks: ['not_clocked_on'] }])
})
