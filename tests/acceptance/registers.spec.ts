import { expect } from '@playwright/test'
import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import { decideBanRoute } from '@venue-door/protocol/routes/bans'
import { confirmShiftEventRoute } from '@venue-door/protocol/routes/shifts'
import { addDays, DAY_MS, formatDate, HOUR_MS, localTime, MINUTE_MS, nightStart } from '@venue-door/rules'
import sharp from 'sharp'
import { instantAfter } from '../../apps/server/src/context'
import { faceSvg } from '../../apps/server/src/demo/samples'
import { csvRows, imageCount, pdfText, squeezed } from '../../apps/server/test/exports'
import { BAN, jpeg } from '../../apps/server/test/harness'
import { uploadPhoto } from '../../apps/server/test/photos'
import { INCIDENT, INSPECTION } from '../../apps/server/test/samples'
import { DESK, test } from './door'

const drawnFace = (seed) =>
  sharp(Buffer.from(faceSvg(seed)))
    .jpeg()
    .toBuffer()

async function checkWithFace(server, guard, details) {
  const entry = server.entry({ ...details, hasFacePhoto: true })
  await guard.push(entry)
  await uploadPhoto(
    server,
    guard,
    `${guard.venueId}/entries/${entry.localId}/2.jpg`,
    await drawnFace(details.fullName.length),
  )
}

test('AC11 an inspection is added offline, shows in both lists, and once deleted stays gone past a delayed pull (case 28)', async ({
  door,
  office,
}) => {
  await office.follow('Inspections')
  await door.signIn()
  await door.follow('Inspections')
  await door.see('No inspections recorded')
  await door.context.setOffline(true)
  await door.tap('New inspection')
  await door.fill({ Agency: 'Liquor licensing', Purpose: 'Routine', 'Visit time': '25:00' })
  await door.pick('Take a photo', 'badge.jpg', await jpeg(640, 480))
  await door.tap('Save inspection')
  await door.see("Check: Visit time, Officer's name")
  await door.look('inspection-form')
  await door.fill({ "Officer's name": 'Dee Harrow', 'Visit date': '3/1/2026', 'Visit time': '10:15pm' })
  await door.tap('Save inspection')
  await door.see('3 Jan 2026, 22:15 · Routine')

  let release = () => {}
  let isHolding = false
  const gate = new Promise((resolve) => {
    release = resolve
  })
  await door.context.route('**/sync/pull', async (route) => {
    const response = await route.fetch()
    if ((await response.text()).includes('Dee Harrow')) {
      isHolding = true
      await gate
    }
    await route.fulfill({ response })
  })
  await door.context.setOffline(false)
  await office.follow('Liquor licensing')
  await expect(office.page.getByRole('img', { name: 'Photo 1' }).first()).toBeVisible()
  await expect(office.button('Delete')).toHaveCount(0)
  await office.look('inspection')
  await office.tap('Back')
  await expect.poll(() => isHolding).toBe(true)

  await door.follow('Liquor licensing')
  await door.tap('Delete')
  await door.tap('Delete inspection')
  await door.see('No inspections recorded')
  await office.see('No inspections recorded')
  await door.page.evaluate(() =>
    new MutationObserver(() => (window.cameBack ||= document.body.textContent.includes('Liquor'))).observe(
      document.body,
      { childList: true, subtree: true },
    ),
  )
  release()
  await door.page.waitForResponse(
    async (response) => response.url().endsWith('/sync/pull') && !(await response.text()).includes('Dee Harrow'),
  )
  await door.see('No inspections recorded')
  expect(await door.page.evaluate(() => window.cameBack)).toBeFalsy()
  await door.context.unrouteAll({ behavior: 'ignoreErrors' })
})

test('a face in the grid leads to an incident, which is numbered, added to, signed by each guard and goes on to a ban', async ({
  server,
  door,
  office,
}) => {
  await checkWithFace(server, door.guard, { fullName: 'Kit Lorne', idNumber: 'K77' })
  await checkWithFace(server, door.guard, { fullName: 'Mara Quill', outcome: 'denied', denyReason: 'Intoxicated' })
  await door.signIn()
  await door.tab('Entry Log')
  await door.tap('Faces')
  await expect(door.group('Mara Quill').getByRole('img').first()).toBeVisible()
  await door.look('grid')
  await door.choose('Allowed')
  await door.miss('Mara Quill')
  const [{ at }] = (await door.entries()).slice(-1)
  await door.choose(`${localTime((await door.guard.pull()).calendar, at).slice(0, 2)}:00`)
  await door.context.setOffline(true)
  await door.group('Kit Lorne').getByRole('button', { name: 'Incident' }).click()
  for (const choice of ['Use of force', 'Sam Okoro']) await door.choose(choice)
  await door.tap('Add a patron')
  await door.follow('Mara Quill')
  await door.fill({ Place: 'Main bar', 'What happened': 'A fight', 'Action taken': 'Walked out' })
  await door.look('incident-form')
  await door.tap('Save incident')
  await door.see('Unsent: Use of force')
  await door.tap('Sign off')
  await door.context.setOffline(false)
  await door.see('No. 1: Use of force')

  await office.follow('1 to sign off')
  await office.look('incidents')
  await office.follow('No. 1')
  await office.tap('Add a note')
  await office.fill({ Note: 'Police attended' })
  await office.tap('Add note')
  await office.tap('Sign off')
  await door.see('Police attended')
  await door.see(/Ivo Marsh: signed.*Sam Okoro: signed/s)
  await door.look('incident')
  await door.page.getByRole('button', { name: 'Request a ban' }).first().click()
  await expect(door.field('ID number')).toHaveValue('K77')
  await expect(door.field('Description')).toHaveValue('A fight')
})

test('the night report, guard register and each export show the venue’s records, as text (case 31)', async ({
  server,
  staff: { guard, supervisor },
  office,
}) => {
  const { calendar, windows } = await guard.pull()
  const lastNight = windows.firstNight
  const at = (minutes, daysAgo = 0) =>
    instantAfter(nightStart(calendar, lastNight), 14 * HOUR_MS + minutes * MINUTE_MS - daysAgo * DAY_MS)
  for (const [daysAgo, count] of [
    [0, 260],
    [7, 180],
  ]) {
    const minutes = Array.from({ length: count }, (_, n) => 240 * Math.sqrt(n / count))
    await guard.push(
      ...minutes.map((minute, n) =>
        server.entry(
          { fullName: 'Ada Holt', idNumber: `A${n}`, dob: '1990-01-01', checkMs: 5_200 },
          at(minute, daysAgo),
        ),
      ),
    )
    await guard.push(
      ...minutes.map((minute) => server.command('counter.change', { delta: -1 }, at(minute + 170, daysAgo))),
    )
  }
  const names = [
    '=HYPERLINK("x")',
    '<img src=x>',
    '王小明',
    'محمد عبد الله',
    'שרה כהן',
    'प्रिया शर्मा',
    'สมชาย ใจดี',
    '김민준',
  ]
  const ban = server.command('ban.raise', BAN)
  await guard.push(
    ...names.map((fullName) =>
      server.entry({ fullName, idNumber: '', dob: '1988-02-02', outcome: 'denied', denyReason: 'Intoxicated' }, at(90)),
    ),
    server.command('incident.record', { ...INCIDENT, happenedAt: at(200) }),
    server.command('inspection.record', { ...INSPECTION, visitedAt: at(30) }),
    ban,
  )
  await uploadPhoto(server, guard, `${guard.venueId}/bans/${ban.localId}/1.jpg`, await drawnFace(4))
  await supervisor.call(decideBanRoute, { params: { id: ban.localId }, body: { decision: 'approve' } })
  await checkWithFace(server, guard, { fullName: 'Kit Lorne', idNumber: 'K77' })
  await server.updateGuard(guard, {
    onDuty: false,
    licenceNo: 'SEC-4471',
    securityFirm: 'Harbourline',
    licenceExpiry: addDays(lastNight, 20),
  })
  await guard.call(askSupervisorRoute, { body: { numberWorn: '12' } })
  await supervisor.call(confirmShiftEventRoute, { params: guard, body: { type: 'on', note: 'Seen', at: at(-24 * 60) } })

  await office.follow('Night report')
  await office.tap('Night before')
  await expect(office.group('Entries')).toHaveText('Entries260180')
  await expect(office.group('Intoxicated')).toHaveText('Intoxicated80')
  await expect(office.page.getByRole('img', { name: /were inside, of a capacity of 300/ })).toBeVisible()
  await office.look('night-report')
  await office.tap('Back')
  await office.follow('Guard Portal')
  await office.see('Has not clocked off. Licence expires')
  await office.follow('Ivo Marsh')
  await office.tap('Enter clock-off')
  await office.fill({ 'Finish date': formatDate(addDays(lastNight, 1)), 'Finish time': '03:00', Note: 'Left at close' })
  await office.tap('Clock off')
  await office.see('Confirmed by Sam Okoro: Left at close')
  await office.tap('Back')
  await office.tap('Register')
  await office.tap('Night before')
  await office.see('No. 12 · licence SEC-4471')
  await office.look('guard-register')
  for (const _ of [1, 2]) await office.tap('Back')

  await office.page.setViewportSize(DESK)
  await office.follow('Registers and exports')
  await office.look('desk-exports')
  const pack = await pdfText(await office.download('Whole pack, PDF'))
  for (const words of [...names.slice(0, 3), 'SEC-4471', 'Dee Harrow', 'Refused to leave'])
    expect(pack).toContain(squeezed(words))
  expect(csvRows(await office.download('Refusals, CSV'))[0].Name).toBe(`'${names[0]}`)
  expect(imageCount(await office.download('Ban list to print, PDF'))).toBe(1)
  expect(await pdfText(await office.download('Privacy notice, PDF'))).toContain('deletedafter90days')

  await office.follow('Police requests')
  await office.tap('New request')
  await office.fill({ 'Officer and station': 'Sgt Dray, Surry Hills', Reference: 'E4471' })
  await office.tap('Record and hold')
  await office.see('Under a legal hold')
  await office.look('desk-police')
  expect(await pdfText(await office.download('Export, PDF'))).toContain('KitLorne')
  await office.tap('Release')
  await office.tap('Release hold')
  await office.see('Hold released')
  await office.follow('Find a person')
  await office.fill({ 'Name or ID number': 'lorne' })
  await office.tap('Search all records')
  expect(imageCount(await office.download('Export their records'))).toBe(1)
  await office.look('desk-person')

  await office.tab('Entry Log')
  await office.follow(/^\w{3} \d+ \w{3} \d{4}$/)
  await office.look('calendar')
  await office.tap('Go back')
  await office.tap('Night before')
  await office.fill({ 'Search by name or ID number': 'img' })
  await office.follow('<img src=x>')
  await office.see('Denied: Intoxicated')
  await office.tab('Settings')
  await office.follow('Audit log')
  for (const words of ['Placed a legal hold', 'Searched all records for a person', 'kind: person-pdf'])
    await office.see(words)
  await office.look('desk-audit')
})
