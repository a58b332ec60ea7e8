import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import { auditRoute } from '@venue-door/protocol/routes/audit'
import { importBansRoute } from '@venue-door/protocol/routes/ban-import'
import { correctBanRoute } from '@venue-door/protocol/routes/bans'
import { changePhoneRoute } from '@venue-door/protocol/routes/devices'
import { correctEntryRoute } from '@venue-door/protocol/routes/entries'
import { exportLinkRoute } from '@venue-door/protocol/routes/exports'
import { findPeopleRoute, recordPoliceRequestRoute } from '@venue-door/protocol/routes/privacy'
import { nightReportRoute } from '@venue-door/protocol/routes/reports'
import { confirmShiftEventRoute } from '@venue-door/protocol/routes/shifts'
import { changeSettingsRoute, venueRoute } from '@venue-door/protocol/routes/venue'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { csvRows, exported, imageCount, pdfText, squeezed } from '../../../test/exports'
import { jpeg, PATRON, START, startTestServer } from '../../../test/harness'
import { uploadPhoto } from '../../../test/photos'
import { INCIDENT, INSPECTION } from '../../../test/samples'

const server = await startTestServer()
afterAll(() => server.close())

const TONIGHT = { from: '2026-07-20', to: '2026-07-20' }
const FORMULA = '=HYPERLINK("x")'
const NAMES = [FORMULA, '<img src=x>', 'Nguyễn Đức', 'Ольга Ким', '王小明', '김민준', 'さくら']
const denial = (fullName, at) => server.entry({ fullName, outcome: 'denied', denyReason: 'Intoxicated' }, at)
const csv = async (supervisor, register, nights = TONIGHT) =>
  csvRows(await exported(server, supervisor, { kind: 'register-csv', register, ...nights }))

test('the pack holds each register for its nights only, in any script, and names stay text (case 31)', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor, { licenceNo: 'SEC-4471', securityFirm: 'Harbourline' })
  await guard.call(askSupervisorRoute, { body: { numberWorn: '12' } })
  await supervisor.call(confirmShiftEventRoute, {
    params: guard,
    body: { type: 'on', note: 'Seen', at: '2026-07-20T09:00:00Z' },
  })
  const incident = server.command('incident.record', {
    ...INCIDENT,
    description: `${'A long account. '.repeat(300)}The end.`,
  })
  await guard.push(
    denial('Night Before', '2026-07-19T19:59:00Z'),
    ...NAMES.map((name) => denial(name)),
    server.entry({}, '2026-07-20T10:10:00Z'),
    server.entry({}, '2026-07-20T10:20:00Z'),
    server.command('counter.change', { delta: -1 }, '2026-07-20T11:30:00Z'),
    server.command('inspection.record', INSPECTION),
    incident,
    server.command('incident.signOff', { recordId: incident.localId }),
  )
  const text = await pdfText(await exported(server, supervisor, { kind: 'pack-pdf', ...TONIGHT }))
  for (const words of [...NAMES, 'SEC-4471', 'Dee Harrow', 'The end.', 'Ivo Marsh: signed'])
    expect(text).toContain(squeezed(words))
  expect(text).not.toContain('NightBefore')

  expect((await csv(supervisor, 'refusals')).map((row) => row.Name)).toEqual([`'${FORMULA}`, ...NAMES.slice(1)])
  expect(await csv(supervisor, 'guards')).toMatchObject([
    { 'Number worn': '12', Start: '2026-07-20 19:00', Finish: 'Not clocked off' },
  ])
  expect((await csv(supervisor, 'head-counts')).map(Object.values)).toEqual([
    ['2026-07-20 20:00', '2', '2', '2'],
    ['2026-07-20 21:00', '0', '2', '1'],
  ])
  expect((await supervisor.call(auditRoute)).items.filter(({ action }) => action === 'export.download')).toHaveLength(4)
})

test('a long register has every row once, and a bad range or a demoted supervisor is refused', async () => {
  const supervisor = await server.addVenue()
  for (const batch of [0, 1, 2])
    await supervisor.push(...Array.from({ length: 400 }, (_, n) => server.entry({ idNumber: `N${batch}-${n}` })))
  const numbers = (await csv(supervisor, 'entries')).map((row) => row['ID number'])
  expect([numbers.length, new Set(numbers).size]).toEqual([1_200, 1_200])
  await expect(csv(supervisor, 'entries', { ...TONIGHT, to: '2026-07-19' })).rejects.toThrow('before the first')
  await expect(csv(supervisor, 'entries', { ...TONIGHT, from: '1990-01-01' })).rejects.toThrow('at most 3660')
  const { url } = await supervisor.call(exportLinkRoute, { body: { kind: 'bans-csv' } })
  await server.updateGuard(supervisor, { role: 'guard' })
  expect((await server.app.inject(url)).statusCode).toBe(403)
})

test('the exported ban list imports elsewhere as the same bans, and here as nothing new', async () => {
  const [here, elsewhere] = [await server.addVenue(), await server.addVenue()]
  const bans = [
    await server.addBan(here, {
      patronName: FORMULA,
      idNumber: '00123',
      description: '-Threw a glass;\n"twice", then left',
      endsAt: '2027-03-04',
    }),
    await server.addBan(here, {
      patronName: 'Seán O’Dwyer',
      kind: 'warning',
      idNumber: null,
      reasonCategory: 'fake_id',
      club: 'The Lantern',
    }),
  ]
  await server.addBan(here, { patronName: 'Not Yet', status: 'pending' })
  const body = await exported(server, here, { kind: 'bans-csv' })
  const { rows, problems } = await elsewhere.call(importBansRoute, { body })
  expect([rows.length, problems]).toEqual([2, []])
  for (const row of rows) expect(bans.find(({ kind }) => kind === row.kind)).toMatchObject(row)
  expect((await here.call(importBansRoute, { body })).newCount).toBe(0)
  const printed = await pdfText(await exported(server, here, { kind: 'bans-pdf' }))
  expect([FORMULA, 'Dwyer', 'NotYet'].map((name) => printed.includes(name))).toEqual([true, false, false])
})

test('a police export has who was admitted in the window, with photos, and names a phone that had not synced', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const admitted = server.entry({ hasIdPhoto: true, hasFacePhoto: true }, '2026-07-20T10:30:00Z')
  await guard.push(admitted, denial('Turned Away', '2026-07-20T10:31:00Z'), server.entry({ fullName: 'Came Later' }))
  await uploadPhoto(server, guard, `${guard.venueId}/entries/${admitted.localId}/2.jpg`, await jpeg())
  await supervisor.call(changePhoneRoute, { params: { id: guard.deviceId }, body: { doorName: 'Laneway' } })
  await server.db.updateTable('devices').set({ firstSeenAt: '2026-07-01T00:00:00Z' }).execute()
  const window = { fromAt: '2026-07-20T10:00:00Z', toAt: '2026-07-20T11:00:00Z' }
  const { id } = await supervisor.call(recordPoliceRequestRoute, {
    body: { ...window, requester: 'Sgt Dray', reference: 'E4471' },
  })
  const file = await exported(server, supervisor, { kind: 'police-pdf', requestId: id })
  const text = await pdfText(file)
  for (const words of [
    'Jordan Vale',
    'Sgt Dray',
    'E4471',
    'Exits are anonymous',
    'Photo pending',
    'Photos of 1 entry',
    'Laneway (Ivo Marsh): never synced',
  ])
    expect(text).toContain(squeezed(words))
  expect(text).not.toMatch(/TurnedAway|CameLater/)
  expect(imageCount(file)).toBe(1)
  await expect(exported(server, await server.addVenue(), { kind: 'police-pdf', requestId: id })).rejects.toThrow(
    'no such',
  )
})

test("one person's export has their records from any night, and nobody else's", async () => {
  const supervisor = await server.addVenue()
  const old = server.entry(
    { fullName: 'VALE, JORDAN', idNumber: 'P99', outcome: 'denied', denyReason: 'Dress code' },
    '2025-01-01T12:00:00Z',
  )
  const patrons = [
    { entryId: old.localId, fullName: 'VALE, JORDAN' },
    { entryId: null, fullName: 'Kit Lorne' },
  ]
  await supervisor.push(
    old,
    server.entry(),
    server.entry({ dob: '1980-01-01', idNumber: 'NAMESAKE' }),
    server.command('incident.record', { ...INCIDENT, patrons }),
  )
  await server.addBan(supervisor, { idNumber: PATRON.idNumber, status: 'lifted', description: 'Broke a stool' })
  const find = async (q) => (await supervisor.call(findPeopleRoute, { body: { q } })).items
  expect((await find('lorne')).map(({ fullName }) => fullName)).toEqual(['Kit Lorne'])
  const { personRef } = (await find('jordan vale')).find(({ idNumber }) => idNumber === PATRON.idNumber)
  const text = await pdfText(await exported(server, supervisor, { kind: 'person-pdf', personRef }))
  for (const words of ['Dress code', 'Broke a stool', 'Refused to leave', PATRON.idNumber])
    expect(text).toContain(squeezed(words))
  expect(text).not.toMatch(/NAMESAKE|Lorne/)
  await expect(exported(server, await server.addVenue(), { kind: 'person-pdf', personRef })).rejects.toThrow('no such')
  expect(JSON.stringify(await supervisor.call(auditRoute))).not.toMatch(/jordan|lorne/i)
})

test('the night report counts each night apart, and a night when the clocks go back has 25 hours', async () => {
  const supervisor = await server.addVenue()
  await supervisor.push(
    server.entry({ checkMs: 4_000 }, '2026-04-04T12:00:00Z'),
    server.entry({ checkMs: 6_000, overridden: ['expired'] }, '2026-04-04T12:10:00Z'),
    server.command('counter.change', { delta: -1 }, '2026-04-04T12:20:00Z'),
    denial('A', '2026-04-04T19:30:00Z'),
    server.entry({ outcome: 'denied', denyReason: 'intoxicated' }, '2026-04-04T19:40:00Z'),
    server.entry({}, '2026-03-28T12:00:00Z'),
  )
  const { figures, weekBefore } = await supervisor.call(nightReportRoute, { query: { night: '2026-04-04' } })
  expect(figures).toMatchObject({
    allowedCount: 2,
    deniedCount: 2,
    peakOccupancy: 2,
    medianCheckMs: 5_000,
    refusals: [{ label: 'Intoxicated', count: 2 }],
    overrides: [{ label: 'Expired ID', count: 1 }],
  })
  expect(figures.slots.filter(({ arrivals }) => arrivals)).toEqual([
    { startsAt: '2026-04-04T12:00:00.000Z', arrivals: 2, peak: 2, inside: 1 },
  ])
  expect([figures.slots.length, weekBefore.slots.length, weekBefore.allowedCount]).toEqual([50, 48, 1])
})

test("a night's report keeps the capacity of that night", async () => {
  onTestFinished(() => server.setTime(START))
  const supervisor = await server.addVenue({ capacity: 300 })
  for (const [day, changes] of [
    ['21', { minAge: 21 }],
    ['22', { capacity: 250 }],
    ['24', { capacity: 400 }],
  ]) {
    server.setTime(`2026-07-${day}T12:00:00Z`)
    await supervisor.call(changeSettingsRoute, { body: { ...(await supervisor.call(venueRoute)), ...changes } })
  }
  const capacities = ['20', '21', '22', '23', '24'].map(
    async (day) => (await supervisor.call(nightReportRoute, { query: { night: `2026-07-${day}` } })).figures.capacity,
  )
  expect(await Promise.all(capacities)).toEqual([300, 300, 250, 250, 400])
})

test("neither a namesake's incident nor details that were corrected away reach the wrong person's export", async () => {
  const supervisor = await server.addVenue()
  const [namesake, mixedUp] = [
    server.entry({ dob: '1980-01-01', idNumber: 'N1' }),
    server.entry({ fullName: 'Mara Quill', dob: '1970-01-01', idNumber: 'MQ55' }),
  ]
  const patrons = [{ entryId: namesake.localId, fullName: PATRON.fullName }]
  await supervisor.push(namesake, mixedUp, server.command('incident.record', { ...INCIDENT, patrons }))
  await supervisor.call(correctEntryRoute, {
    params: { id: mixedUp.localId },
    body: { ...PATRON, reason: 'It was not Quill' },
  })
  async function exportOf(q) {
    const [{ personRef }] = (await supervisor.call(findPeopleRoute, { body: { q } })).items
    return pdfText(await exported(server, supervisor, { kind: 'person-pdf', personRef }))
  }
  expect(await exportOf(PATRON.idNumber)).not.toMatch(/Refusedtoleave|Quill|MQ55/)
  const former = await exportOf('quill')
  expect([former.includes('untilitwascorrected'), /Vale|X4471902/.test(former)]).toEqual([true, false])
})

test('the ban list is in alphabetical order, and a corrected import is not imported again', async () => {
  const supervisor = await server.addVenue()
  const names = ['adam bell', 'de Silva Ana', 'Émile Roux', 'Zed Young']
  const body = Buffer.from(['Name,ID number', ...names.map((name, n) => `${name},N${n}`)].join('\n'))
  await supervisor.call(importBansRoute, { body })
  expect(csvRows(await exported(server, supervisor, { kind: 'bans-csv' })).map((row) => row.Name)).toEqual(names)
  const [ban] = (await supervisor.pull()).changes.bans.rows
  await supervisor.call(correctBanRoute, { params: ban, body: { ...ban, idNumber: 'Z9', reason: 'Typo' } })
  expect((await supervisor.call(importBansRoute, { body })).newCount).toBe(0)
})
