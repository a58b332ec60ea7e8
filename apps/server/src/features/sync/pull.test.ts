import { once } from 'node:events'
import { LIVE_PATH, pullRoute, pushRoute } from '@venue-door/protocol/routes/sync'
import { DAY_MS } from '@venue-door/rules'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { START, startTestServer, type TestGuard } from '../../../test/harness'
import { INCIDENT, INSPECTION } from '../../../test/samples'
import { instantAfter } from '../../context'
import { insertRows } from '../../db/insert-rows'
import { expireBans } from '../bans/expiry'
import { banRow } from '../bans/queries'
import { readVenueRow } from '../venue/queries'
import { writeVenue } from '../venue/write-venue'
import { forgetOldHistory } from './history'
import { addTombstones, ROWS_PER_PULL } from './pull-source'

const server = await startTestServer()
const { command, entry, context, db } = server
afterAll(() => server.close())

let guard: TestGuard
beforeEach(async () => {
  server.setTime(START)
  guard = await server.addVenue()
})

const days = (count) => instantAfter(START, count * DAY_MS)
const ids = ({ rows }) => rows.map(({ id }) => id)
const write = (work) => writeVenue(context, guard.venueId, work)
const changeBan = (id, changes) =>
  write(({ db, version }) =>
    db
      .updateTable('bans')
      .set({ ...changes, version })
      .where('id', '=', id)
      .execute(),
  )

test('a first pull holds what a phone needs and no history; the next holds only what changed', async () => {
  const [old, lastNight, tonight] = [-2, -1, 0].map((count) => entry({}, days(count)))
  await guard.push(old, lastNight, command('inspection.record', INSPECTION, days(-100)))
  const ban = await server.addBan(guard)
  await server.addBan(guard, { status: 'lifted' })

  const first = await guard.pull()
  expect(first).toMatchObject({ reset: 'fresh', more: false, windows: { firstNight: '2026-07-19' } })
  expect(first.changes).toMatchObject({
    guards: { rows: [{ id: guard.id }] },
    bans: { rows: [ban], removedIds: [] },
    entries: { rows: [{ id: lastNight.localId }] },
    inspections: { rows: [] },
  })

  const { version } = await guard.push(tonight)
  const next = await guard.pull(first.cursor)
  expect(next).toMatchObject({ reset: null, version, venue: { occupancy: 1 } })
  expect(Object.values(next.changes).flatMap(ids)).toEqual([tonight.localId, tonight.localId])
  expect(Object.values((await guard.pull(next.cursor)).changes).flatMap(ids)).toEqual([])
})

test("whatever leaves a phone's set is reported", async () => {
  const inspection = command('inspection.record', INSPECTION)
  await guard.push(inspection)
  const [lifted, ended, endsTonight] = [
    await server.addBan(guard),
    await server.addBan(guard, { endsAt: '2026-07-19' }),
    await server.addBan(guard, { endsAt: '2026-07-20' }),
  ]
  const { cursor } = await guard.pull()
  await changeBan(lifted.id, { status: 'lifted' })
  server.setTime('2026-07-20T19:59:00Z')
  await expireBans.run(context)
  await guard.push(command('inspection.delete', { recordId: inspection.localId }))
  const goneId = crypto.randomUUID()
  await write((venueWrite) => addTombstones(venueWrite, 'entries', [goneId]))

  const { changes } = await guard.pull(cursor)
  expect(changes.bans.removedIds.toSorted()).toEqual([lifted.id, ended.id].toSorted())
  expect([changes.inspections.removedIds, changes.entries.removedIds]).toEqual([[inspection.localId], [goneId]])
  expect(ids((await guard.pull()).changes.bans)).toEqual([endsTonight.id])
})

test('a long list written at one version is paged, and is whole despite changes between pages', async () => {
  const model = await server.addBan(guard)
  const imported = Array.from({ length: ROWS_PER_PULL + 50 }, () => ({ ...model, id: crypto.randomUUID() }))
  const importVersion = await write(async ({ db, version }) => {
    await insertRows(db, { bans: imported.map((ban) => banRow(ban, version)) })
    return version
  })
  const first = await guard.pull()
  expect(first).toMatchObject({ more: true, version: importVersion - 1 })
  const sent = new Set(ids(first.changes.bans))
  await changeBan(imported.find(({ id }) => !sent.has(id)).id, { description: 'Edited' })
  await changeBan(model.id, { status: 'lifted' })

  const last = await guard.pull(first.cursor)
  expect(last).toMatchObject({ more: false, reset: null, changes: { bans: { removedIds: [model.id] } } })
  expect([...sent, ...ids(last.changes.bans)].toSorted()).toEqual([model, ...imported].map(({ id }) => id).toSorted())
})

describe('a server that has gone back in time', () => {
  /** Puts the venue's history back as a snapshot would. */
  async function takeSnapshot() {
    const { id, version, stamp } = await readVenueRow(db, guard.venueId)
    return async () => {
      await db.updateTable('venues').set({ version, stamp }).where('id', '=', id).execute()
      await db.deleteFrom('venueVersions').where('venueId', '=', id).where('version', '>', version).execute()
    }
  }

  test.each([0, 1, 3])('says so to a later cursor, after %i new writes', async (writeCount) => {
    const earlier = await guard.pull()
    const restore = await takeSnapshot()
    await guard.push(entry())
    const { cursor } = await guard.pull()
    await restore()
    for (let count = 0; count < writeCount; count++) await guard.push(entry())
    const rewound = await guard.pull(cursor)
    expect(rewound).toMatchObject({ reset: 'rewound', changes: { guards: { rows: [{ id: guard.id }] } } })
    expect((await guard.pull(rewound.cursor)).reset).toBeNull()
    expect((await guard.pull(earlier.cursor)).reset).toBeNull()
  })

  test('says so to a phone whose push was lost, even if it pushes again before it pulls', async () => {
    const { cursor } = await guard.pull()
    const restore = await takeSnapshot()
    const lost = await guard.push(entry())
    expect((await guard.pull(cursor, lost.pushMark)).reset).toBeNull()
    await restore()
    const { pushMark } = await guard.call(pushRoute, { body: { commands: [entry()], pushMark: lost.pushMark } })
    expect((await guard.pull(cursor, pushMark)).reset).toBe('rewound')
  })
})

test("a cursor that is broken, another venue's, forgotten, or from a date since put back starts afresh", async () => {
  const stranger = await server.addVenue()
  const forgotten = await guard.pull()
  await guard.push(entry())
  const quiet = await guard.pull()
  server.setTime(days(40))
  await guard.push(entry())
  await forgetOldHistory(context)
  for (const cursor of ['nonsense', (await stranger.pull()).cursor, forgotten.cursor]) {
    expect((await guard.pull(cursor)).reset).toBe('fresh')
  }
  const ahead = await guard.pull(quiet.cursor)
  expect(ahead.reset).toBeNull()
  server.setTime(START)
  expect((await guard.pull(ahead.cursor)).reset).toBe('fresh')
})

test("a pull notes the phone's last contact and what it still holds", async () => {
  server.setTime(days(1))
  for (const device of [
    { unsentCount: 3, oldestUnsentAt: START },
    { unsentCount: 0, oldestUnsentAt: null },
  ]) {
    await guard.call(pullRoute, { body: { device } })
    const row = await db.selectFrom('devices').selectAll().where('id', '=', guard.deviceId).executeTakeFirst()
    expect(row).toMatchObject({ ...device, lastPullAt: days(1) })
  }
})

test("the socket nudges a venue's own phones, and closes on any other token", async () => {
  async function connect(token) {
    const socket = await server.app.injectWS(LIVE_PATH)
    socket.send(token)
    return socket
  }
  expect((await once(await connect(guard.session.uploadToken), 'close'))[0]).toBe(1008)
  const stranger = await server.addVenue()
  const [own, other] = [await connect(guard.session.accessToken), await connect(stranger.session.accessToken)]
  const heard = []
  other.on('message', (message) => heard.push(String(message)))
  await Promise.all([once(own, 'message'), once(other, 'message')])
  await Promise.all([once(own, 'message'), guard.push(entry())])
  expect(heard).toEqual(['pull'])
  for (const socket of [own, other]) socket.terminate()
})

/** These race in earnest on PostgreSQL. The embedded database has one connection, so there they take turns. */
test('under racing and repeated pushes to two servers, a pulling phone misses nothing and nothing doubles', async () => {
  const twin = await startTestServer({ database: server.database })
  const doors = await Promise.all([server, twin, server, twin].map((host) => host.signIn(guard)))
  const rounds = Array.from({ length: 12 }, () => doors.map(() => [entry(), command('incident.record', INCIDENT)]))
  let isWriting = true
  const writing = Promise.all(
    doors.map(async (door, index) => {
      for (const round of rounds)
        await Promise.all([door.push(...round[index]), doors.at(index - 1).push(...round[index])])
    }),
  ).finally(() => {
    isWriting = false
  })

  const [entryIds, numbers] = [[], []]
  for (let cursor = null, isLast = false; !isLast; ) {
    isLast = !isWriting
    const page = await guard.pull(cursor)
    entryIds.push(...ids(page.changes.entries))
    numbers.push(...page.changes.incidents.rows.map(({ number }) => number))
    expect(page.venue.occupancy).toBe(entryIds.length)
    cursor = page.cursor
  }
  await writing
  await twin.close()
  expect(entryIds.toSorted()).toEqual(
    rounds
      .flat()
      .map(([{ localId }]) => localId)
      .toSorted(),
  )
  expect(numbers).toEqual(entryIds.map((_, index) => index + 1))
})
