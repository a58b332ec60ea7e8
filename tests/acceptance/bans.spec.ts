import { expect } from '@playwright/test'
import { BAN, jpeg } from '../../apps/server/test/harness'
import { DESK, SAMPLES, test } from './door'

const { clean } = SAMPLES

test("AC8 a guard's request from the card is approved, counts as active, and blocks at the door until it is lifted", async ({
  door,
  office,
}) => {
  await door.open()
  await door.scan(clean)
  await door.tap('Ban or warn')
  await door.fill({ Description: 'Threw a glass' })
  await door.tap('Submit')
  await door.see('Check: Reason, Length')
  await door.look('ban-form')
  for (const choice of ['Violence', '3 months']) await door.choose(choice)
  await door.tap('Submit')
  await door.see('BAN REQUESTED')

  await office.seeCount('Pending ban requests', 1)
  await office.seeCount('Active bans', 0)
  await office.follow('Pending ban requests')
  await office.follow(clean.name)
  await office.see('Threw a glass')
  await office.miss('Photo pending')
  await office.look('ban')
  await office.tap('Enlarge Photo 1')
  await office.tap('Zoom in')
  await expect
    .poll(async () => (await office.page.getByRole('img', { name: 'enlarged' }).first().boundingBox()).width)
    .toBe(720)
  await office.look('zoom')
  await office.tap('Back')
  await office.tap('Approve')
  await office.see('No pending requests')
  await office.tab('Dashboard')
  await office.seeCount('Active bans', 1)
  expect(await door.held('bans')).toMatchObject([{ status: 'active', patronDob: clean.dob, idNumber: clean.idNumber }])
  await expect(door.button('Allow entry')).toBeDisabled()
  await door.look('card-banned')

  await office.page.setViewportSize(DESK)
  await office.follow('Active bans')
  await office.follow(clean.name)
  await office.tap('Correct')
  await office.fill({ Club: 'The Cellar', 'Why it is being corrected': 'Wrong club' })
  await office.tap('Save correction')
  await office.see('Club: The Lantern to The Cellar')
  await office.look('desk-bans')
  await office.tap('Lift ban')
  await office.tap('Lift')
  await office.see('No active bans')
  await office.choose('Past')
  await office.see('Lifted ban')
  await door.see('CLEAR')
})

test('a warning is raised offline from an entry, asks before losing what was typed, and its author deletes it', async ({
  door,
}) => {
  await door.open()
  await door.scan(clean)
  await door.context.setOffline(true)
  await door.tap('Allow entry')
  await door.tab('Entry Log')
  await door.follow(clean.name)
  await door.tap('Ban or warn')
  await door.choose('Until a date')
  await door.fill({ 'Last day': '12/1' })
  for (const choice of ['Warning', 'Theft', 'No end']) await door.choose(choice)
  await door.pick('Choose a photo', 'cctv.jpg', await jpeg(640, 480))
  await door.page.goBack()
  await door.tap('Keep editing')
  await door.tap('Submit')
  await door.see('Warning saved')
  await door.tap('Back')
  await door.context.setOffline(false)
  const raised = {
    status: 'active',
    kind: 'warning',
    evidencePaths: [expect.any(String), expect.any(String)],
    pendingPhotoPaths: [],
  }
  await expect.poll(() => door.held('bans')).toMatchObject([raised])
  await door.tab('Bans')
  await door.choose('Warnings')
  await door.fill({ 'Search bans by name or ID number': 'nobody' })
  await door.see('Nobody here matches')
  await door.fill({ 'Search bans by name or ID number': clean.idNumber })
  await door.look('bans')
  await door.follow(clean.name)
  await expect(door.button('Lift warning')).toHaveCount(0)
  await door.tap('Delete')
  await door.tap('Delete warning')
  await expect.poll(() => door.held('bans')).toEqual([])
})

test('a supervisor clears a namesake from the entry, and rejects a request only with a note', async ({
  server,
  door,
  office,
}) => {
  await server.addBan(door.supervisor, { patronName: clean.name, patronDob: clean.dob })
  await door.open()
  await door.scan(clean)
  await door.tap('Deny')
  await door.tap('Banned')
  await office.tab('Entry Log')
  await office.follow(clean.name)
  await office.tap('Not this person')
  await office.tap('Clear this ID')
  await door.scan({ ...clean, gender: 'X' })
  await door.see('DENIED TONIGHT')
  await expect(door.button('Allow entry')).toBeEnabled()

  await door.guard.push(server.command('ban.raise', BAN))
  await office.tap('Back')
  await office.tab('Bans')
  await office.choose('Pending')
  await office.follow(BAN.patronName)
  await office.tap('Reject')
  await office.tap('Reject request')
  await office.see('Say why the request is rejected')
  await office.fill({ Note: 'No evidence' })
  await office.tap('Reject request')
  await office.see('No pending requests')
})

test('a ban list is previewed, its columns corrected, imported once, and undone', async ({ office, staff }) => {
  const file = Buffer.from('Barred list\nName;Born;Card\nKit Lorne;03/07/1990;K77\nMara Quill;31/02/1991;Q1\n')
  await office.tab('Bans')
  await office.tap('Import')
  async function preview() {
    await office.pick('Choose a file', 'barred.csv', file)
    await office.see('Row 4: Date of birth "31/02/1991" is not a real date')
    await office.follow('Card')
    await office.choose('ID number')
    await office.see('Born 3 July 1990 · K77')
  }
  await preview()
  await office.look('import')
  await office.tap('Import 1 ban')
  await office.see('1 ban imported')
  expect(await staff.held('bans')).toMatchObject([{ patronName: 'Kit Lorne', idNumber: 'K77', status: 'active' }])
  await preview()
  await expect(office.button('Import 0 bans')).toBeDisabled()
  await office.tap('Back')
  await office.tap('Import')
  await office.tap('Undo')
  await office.tap('Undo import')
  await office.see('Nothing has been imported')
  expect(await staff.held('bans')).toEqual([])
})
