import { existsSync } from 'node:fs'
import { clearNamesakeRoute, decideBanRoute } from '@venue-door/protocol/routes/bans'
import { inspectionRoute } from '@venue-door/protocol/routes/earlier'
import { correctEntryRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { recordPoliceRequestRoute, releaseHoldRoute } from '@venue-door/protocol/routes/privacy'
import { previewRetentionRoute } from '@venue-door/protocol/routes/venue'
import { DAY_MS } from '@venue-door/rules'
import { sql } from 'kysely'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { BAN, jpeg, START, startTestServer } from '../../../test/harness'
import { uploadPhoto } from '../../../test/photos'
import { INCIDENT, INSPECTION } from '../../../test/samples'
import { instantAfter } from '../../context'
import { photoFile } from '../photos/files'
import { retention } from '.'

const server = await startTestServer()
afterAll(() => server.close())
beforeEach(() => server.setTime(START))

const photo = await jpeg()
const sweep = () => retention.jobs[0].run(server.context, new AbortController().signal)
const goToDay = (day) => server.setTime(instantAfter(START, day * DAY_MS))
const isKept = ({ path }) => existsSync(photoFile(server.context, path))
const checked = (at) => server.entry({ hasIdPhoto: true }, at)

async function store(author, kind, command) {
  await author.push(command)
  const path = `${author.venueId}/${kind}/${command.localId}/1.jpg`
  await uploadPhoto(server, author, path, photo)
  return { id: command.localId, path }
}

test('photos go after the period, as the preview said, except those that are spared', async () => {
  const supervisor = await server.addVenue({ photoRetentionDays: 30 })
  const longer = await server.addVenue()
  const records = {
    entry: await store(supervisor, 'entries', checked()),
    inspection: await store(
      supervisor,
      'inspections',
      server.command('inspection.record', { ...INSPECTION, photoCount: 1 }),
    ),
    rejected: await store(supervisor, 'bans', server.command('ban.raise', BAN)),
    pending: await store(supervisor, 'bans', server.command('ban.raise', BAN)),
    incident: await store(supervisor, 'incidents', server.command('incident.record', { ...INCIDENT, photoCount: 1 })),
    held: await store(supervisor, 'entries', checked('2026-07-20T10:30:00Z')),
    heldInspection: await store(
      supervisor,
      'inspections',
      server.command('inspection.record', { ...INSPECTION, visitedAt: '2026-07-20T10:30:00Z', photoCount: 1 }),
    ),
    otherVenue: await store(longer, 'entries', checked()),
  }
  await supervisor.call(decideBanRoute, { params: records.rejected, body: { decision: 'reject', note: 'No' } })
  const window = { fromAt: '2026-07-20T10:00:00Z', toAt: '2026-07-20T11:00:00Z' }
  const hold = await supervisor.call(recordPoliceRequestRoute, {
    body: { ...window, requester: 'Sgt Dray', reference: 'E1' },
  })
  const kept = () => Object.keys(records).filter((name) => isKept(records[name]))

  goToDay(29.9)
  await sweep()
  expect(kept()).toHaveLength(8)
  expect(await supervisor.call(previewRetentionRoute, { body: { photoRetentionDays: 7 } })).toEqual({
    photoCount: 3,
    entryCount: 0,
  })
  goToDay(30.1)
  await sweep()
  expect(kept()).toEqual(['pending', 'incident', 'held', 'heldInspection', 'otherVenue'])
  expect(await supervisor.call(entryRoute, { params: records.entry })).toMatchObject({
    idPhotoPath: null,
    fullName: 'Jordan Vale',
  })
  expect((await supervisor.call(inspectionRoute, { params: records.inspection })).photoPaths).toEqual([])
  const rejected = await server.db.selectFrom('bans').selectAll().where('id', '=', records.rejected.id).execute()
  expect(rejected).toMatchObject([{ patronPhotoPath: null, evidencePaths: [] }])

  await supervisor.call(releaseHoldRoute, { params: hold })
  await sweep()
  expect(kept()).toEqual(['pending', 'incident', 'otherVenue'])
})

test('details leave the entry, its trail and its ID photo, and time, outcome and guard stay', async () => {
  const supervisor = await server.addVenue({ detailsRetentionDays: 10 })
  const entry = await store(
    supervisor,
    'entries',
    server.entry({ fullName: 'Zed Quorn', idNumber: 'ZQ77', dob: '1971-02-03', hasIdPhoto: true }),
  )
  await supervisor.call(correctEntryRoute, { params: entry, body: { fullName: 'Zed Quoin', reason: 'It is Quoin' } })
  await supervisor.push(server.entry({ outcome: 'denied', denyReason: "Used Zed Quorn's licence" }))
  const ban = await server.addBan(supervisor, { idNumber: '2Q77' })
  await supervisor.call(clearNamesakeRoute, {
    params: ban,
    body: { fullName: 'Zed Quoin', dob: '1971-02-03', idNumber: 'ZQ77' },
  })
  await supervisor.call(decideBanRoute, { params: ban, body: { decision: 'lift' } })
  goToDay(10)
  await sweep()
  expect((await supervisor.call(entryRoute, { params: entry })).fullName).toBe('Zed Quoin')
  goToDay(11)
  await sweep()
  expect(await supervisor.call(entryRoute, { params: entry })).toMatchObject({
    at: START,
    outcome: 'allowed',
    guardId: supervisor.id,
    idPhotoPath: null,
  })
  expect(isKept(entry)).toBe(false)
  for (const { name } of await server.db.introspection.getTables()) {
    const { rows } = await sql`select row::text from ${sql.table(name)} as row`.execute(server.db)
    expect(JSON.stringify(rows), name).not.toMatch(/quoin|quorn|zq77|1971-02-03/i)
  }
})

test('a sweep that dies between removing files and committing is finished by the next', async () => {
  const supervisor = await server.addVenue({ photoRetentionDays: 1 })
  const entry = await store(supervisor, 'entries', checked())
  const die = sql`create constraint trigger die after update on photos initially deferred for each row execute function refuse_change()`
  await die.execute(server.db)
  goToDay(2)
  await expect(sweep()).rejects.toThrow('not allowed')
  await sql`drop trigger die on photos`.execute(server.db)
  expect([isKept(entry), (await supervisor.call(entryRoute, { params: entry })).idPhotoPath]).toEqual([
    false,
    entry.path,
  ])
  await sweep()
  expect((await supervisor.call(entryRoute, { params: entry })).idPhotoPath).toBeNull()
})

test('nothing goes after a restore until a supervisor has looked, and then more than one batch does', async () => {
  const supervisor = await server.addVenue({ photoRetentionDays: 1 })
  await supervisor.push(...Array.from({ length: 250 }, () => checked()))
  const setRestored = (restoredAt) =>
    server.db.updateTable('venues').set({ restoredAt }).where('id', '=', supervisor.venueId).execute()
  const due = async () => (await supervisor.call(previewRetentionRoute, { body: { photoRetentionDays: 1 } })).photoCount
  await setRestored(START)
  goToDay(2)
  await sweep()
  expect(await due()).toBe(250)
  await setRestored(null)
  await sweep()
  expect(await due()).toBe(0)
})
