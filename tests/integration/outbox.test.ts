import { MINUTE_MS } from '@venue-door/rules'
import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'
import { BAN, jpeg, PATRON } from '../../apps/server/test/harness'
import { INCIDENT, INSPECTION } from '../../apps/server/test/samples'
import { eventually } from '../support/eventually'
import { answering, LOGIN_PAGE, LOSING_REPLIES, OFFLINE, ONLINE, only, SILENT, settle } from '../support/test-phone'
import { startWorld } from '../support/world'

const { server, openVenue } = await startWorld()
const photo = await jpeg()
const idsOf = (rows) => rows.map(({ id }) => id)

/** Commands are changed on their way, as if an older app had queued them. */
const rewriting = (from, to) =>
  only('/push', (request, deliver) => deliver({ ...request, body: request.body.replace(from, to) }))

async function queueThree(phone, second = { fullName: 'Mara Quill' }) {
  phone.wire = OFFLINE
  return [await phone.allow(), await phone.allow(second, [photo, null]), await phone.allow()]
}

async function syncTimes(phone, times) {
  for (let count = 0; count < times; count++) await phone.client.syncNow()
}

describe('case 22: one bad command among three', () => {
  test('a NUL in a name is cleaned', async () => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    const ids = await queueThree(phone, { fullName: 'Mara\u0000 Quill' })
    await phone.reconnect()
    expect(await storedEntries()).toMatchObject([{ id: ids[0] }, { fullName: 'Mara Quill' }, { id: ids[2] }])
  })

  test.each([
    ['3,000 characters', 'fullName', 'Q'.repeat(3_000), 'Use at most 200 characters'],
    ['a birth in year 0', 'dob', '0000-01-01', 'Not a real date'],
  ])('%s is refused at the door, or else set aside with its photo', async (_, field, value, message) => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    await expect(phone.allow({ [field]: value })).rejects.toMatchObject({ code: 'invalid' })

    const mara = { fullName: 'Mara Quill', dob: '1988-08-08' }
    const ids = await queueThree(phone, mara)
    phone.wire = rewriting(mara[field], value)
    await phone.client.syncNow()
    expect(idsOf(await storedEntries())).toEqual([ids[0], ids[2]])
    await phone.restart()
    const [item] = phone.state.attention
    expect(item).toMatchObject({
      localId: ids[1],
      cause: 'refused',
      message: `${field}: ${message}`,
      canDismiss: false,
    })
    expect(await phone.client.loadPhoto(item.photoPaths[0], 'full')).toHaveLength(photo.length)
    expect(phone.view.venue.occupancy).toBe(3)
    await expect(phone.client.dismiss(ids[1])).rejects.toThrow('A record is kept')

    phone.wire = ONLINE
    await phone.client.retry(ids[1])
    expect(phone.state).toMatchObject({ attention: [], sync: { unsentCount: 0, pendingPhotoCount: 0 } })
    expect(await storedEntries()).toHaveLength(3)
  })

  test('one that always makes the server fail is set aside, and goes by itself once the server is mended', async () => {
    const { addPhone, storedEntries, time } = await openVenue()
    await sql`create function fail() returns trigger language plpgsql as $$ begin raise sqlstate 'XX000'; end $$`.execute(
      server.db,
    )
    await sql`create trigger fail before insert on entries for each row
      when (new.full_name = 'Mara Quill') execute function fail()`.execute(server.db)
    const phone = await addPhone()
    const ids = await queueThree(phone)
    phone.wire = ONLINE
    await syncTimes(phone, 3)
    expect(idsOf(await storedEntries())).toEqual([ids[0], ids[2]])
    expect(phone.state.attention).toMatchObject([{ localId: ids[1], cause: 'keeps-failing' }])

    await sql`drop function fail cascade`.execute(server.db)
    time.advance(5 * MINUTE_MS)
    await eventually(() => expect(phone.state.attention).toEqual([]))
    expect(await storedEntries()).toHaveLength(3)
  })
})

test.each([
  [500, 'server_error'],
  [429, 'slow_down'],
  [507, 'out_of_space'],
])('while every push gets %i, nothing is set aside and the ban list still arrives', async (status, error) => {
  const { addPhone, storedEntries, supervisor } = await openVenue()
  const phone = await addPhone()
  const ids = await queueThree(phone)
  phone.wire = only('/push', answering(status, { error, message: 'Not now' }))
  await server.addBan(supervisor)
  await syncTimes(phone, 6)
  expect(phone.state).toMatchObject({ attention: [], sync: { unsentCount: 3 }, view: { counts: { activeBans: 1 } } })
  await phone.reconnect()
  expect(idsOf(await storedEntries())).toEqual(ids)
})

test('later commands on a refused record wait with it, and follow it', async () => {
  const { addPhone } = await openVenue()
  const phone = await addPhone()
  phone.wire = OFFLINE
  const recordId = await phone.submit('incident.record', INCIDENT)
  await phone.submit('incident.note', { recordId, text: 'Police attended' })
  phone.wire = rewriting(INCIDENT.place, '')
  await syncTimes(phone, 2)
  expect(phone.state.attention).toMatchObject([{ localId: recordId, dependantCount: 1 }])

  phone.wire = ONLINE
  await phone.client.retry(recordId)
  await phone.client.syncNow()
  expect(phone.state.sync.unsentCount).toBe(0)
  expect(phone.view.incidents).toMatchObject([{ number: 1, additions: [{ text: 'Police attended' }] }])
})

test('a refused deletion brings its record back, and can be dismissed', async () => {
  const { addPhone, supervisor } = await openVenue()
  const inspection = server.command('inspection.record', INSPECTION)
  await supervisor.push(inspection)
  const phone = await addPhone()
  const localId = await phone.submit('inspection.delete', { recordId: inspection.localId })
  await phone.client.syncNow()
  expect(phone.view.inspections).toHaveLength(1)
  expect(phone.state.attention).toMatchObject([{ message: 'Only its author can delete this', canDismiss: true }])
  await phone.client.dismiss(localId)
  expect((await phone.restart()).state).toMatchObject({ attention: [], sync: { unsentCount: 0 } })
})

describe('case 23: the app is killed', () => {
  test('at each step of saving an Allow: there is no entry, or one with its photos', async () => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    let kills = 0
    for (let isSaved = false; !isSaved; kills++) {
      await phone.client.syncNow()
      phone.wire = OFFLINE
      let statementsLeft = kills
      phone.beforeSql = () => void (statementsLeft-- === 0 && phone.kill())
      void phone.allow({}, [photo, photo]).then(() => {
        isSaved = true
      })
      await settle()
      phone.beforeSql = () => undefined
      await phone.restart()
      expect([phone.view.entries.length, phone.rowCount('outbox_photos')]).toEqual(isSaved ? [1, 2] : [0, 0])
    }
    expect(kills).toBeGreaterThan(4)
    await phone.reconnect()
    expect(await storedEntries()).toMatchObject([{ pendingPhotoPaths: [] }])
  })

  test('after the server commits but before its reply: one entry, and the count never dips or doubles', async () => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    phone.wire = only('/push', LOSING_REPLIES)
    await phone.allow()
    await eventually(async () => expect(await storedEntries()).toHaveLength(1))
    await phone.restart()
    const seen = new Set()
    phone.client.subscribe(() => seen.add(`${phone.view.venue.occupancy} inside, ${phone.view.entries.length} logged`))
    await phone.client.syncNow()
    expect(phone.state.sync.unsentCount).toBe(1)
    await phone.reconnect()
    expect([...seen]).toEqual(['1 inside, 1 logged'])
    expect(phone.state.sync.unsentCount).toBe(0)
    expect(await storedEntries()).toHaveLength(1)
  })
})

test.each([
  ['answers with a login page', LOGIN_PAGE],
  ['answers with some other JSON', answering(200, { results: [] })],
  ['answers 401 itself', answering(401, 'Accept the terms first')],
  ['never answers', SILENT],
])('case 26: the Wi-Fi %s', async (_, wire) => {
  const { addPhone, storedEntries, time } = await openVenue()
  const phone = await addPhone()
  const { syncedAt } = phone.state.sync
  phone.wire = wire
  const ids = []
  for (let count = 0; count < 8; count++) {
    ids.push(await phone.allow({}, [photo, null]))
    time.advance(4 * MINUTE_MS)
    await settle()
  }
  expect(phone.state).toMatchObject({
    session: { status: 'signed-in', mode: 'full' },
    sync: { connection: 'offline', syncedAt, unsentCount: 8, pendingPhotoCount: 8 },
    attention: [],
  })

  phone.wire = ONLINE
  await eventually(() => {
    time.advance(2_000)
    expect(phone.state.sync).toMatchObject({ connection: 'online', unsentCount: 0, pendingPhotoCount: 0 })
  })
  expect(idsOf(await storedEntries())).toEqual(ids)
})

test('an app that is too old keeps everything, and says so', async () => {
  const { addPhone } = await openVenue()
  const phone = await addPhone()
  phone.wire = (request, deliver) =>
    deliver({ ...request, headers: { ...request.headers, 'x-venue-door-protocol': '0' } })
  await phone.allow()
  await syncTimes(phone, 4)
  expect(phone.state).toMatchObject({ attention: [], sync: { connection: 'app-too-old', unsentCount: 1 } })
})

test('case 27: Allow goes ahead of a 2,000-row pull, which fails on its last row and rolls back whole', async () => {
  const { addPhone, ivo, storedEntries } = await openVenue()
  const phone = await addPhone()
  const { version, syncedAt } = phone.state.sync
  const exits = Array.from({ length: 1_999 }, () => server.command('counter.change', { delta: 1 }))
  for (let start = 0; start < exits.length; start += 500) await ivo.push(...exits.slice(start, start + 500))
  const last = server.command('counter.change', { delta: 1 })
  await ivo.push(last)

  const happenings = []
  let isPressed = false
  phone.wire = only('/push', OFFLINE)
  phone.beforeSql = (statement, params) => {
    if (!statement.includes('insert into records')) return
    if (!isPressed) void phone.allow().then(() => happenings.push('entry saved'))
    isPressed = true
    if (!params.at(-1).includes(last.localId)) return
    happenings.push('pull failed')
    throw new Error('disk I/O error')
  }
  await phone.client.syncNow()
  expect(happenings.slice(0, 2)).toEqual(['entry saved', 'pull failed'])

  phone.wire = OFFLINE
  phone.beforeSql = () => undefined
  const unchanged = { sync: { version, syncedAt, unsentCount: 1 }, view: { venue: { occupancy: 1 } } }
  expect(phone.state).toMatchObject(unchanged)
  expect((await phone.restart()).state).toMatchObject(unchanged)
  await phone.reconnect()
  expect(phone.view.venue.occupancy).toBe(2_001)
  expect(await storedEntries()).toMatchObject([PATRON])
})

test.each([
  ['inspection', 'inspections', 'inspection.record', INSPECTION, 'inspection.delete'],
  ['warning', 'bans', 'ban.raise', { ...BAN, kind: 'warning' }, 'warning.delete'],
])('case 28: a deleted %s stays gone when a delayed pull still holds it', async (_, list, add, data, remove) => {
  const { addPhone } = await openVenue()
  const phone = await addPhone()
  const delayed = []
  phone.wire = only('/pull', async (_request, deliver) => {
    const reply = await deliver()
    return new Promise((resolve) => delayed.push({ reply, release: () => resolve(reply) }))
  })
  const recordId = await phone.submit(add, data, [photo])
  await eventually(() => expect(delayed).toHaveLength(1))
  expect(await delayed[0].reply.text()).toContain(recordId)
  await phone.submit(remove, { recordId })
  await eventually(() => expect(phone.state.sync.unsentCount).toBe(0))

  const lengths = new Set()
  phone.client.subscribe(() => lengths.add(phone.view[list].length))
  delayed[0].release()
  await phone.reconnect()
  expect([...lengths]).toEqual([0])
  expect((await phone.restart()).view[list]).toEqual([])
})

test('a save that the disk refuses is reported to the guard, and leaves nothing behind', async () => {
  const { addPhone } = await openVenue()
  const phone = await addPhone()
  phone.beforeSql = (statement) => {
    if (statement.includes('insert into outbox_photos')) throw new Error('database or disk is full')
  }
  await expect(phone.allow({}, [photo, photo])).rejects.toThrow('disk is full')
  expect([phone.view.venue.occupancy, phone.rowCount('outbox')]).toEqual([0, 0])
})
