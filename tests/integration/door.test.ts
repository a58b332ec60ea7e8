import { venueRoute } from '@venue-door/protocol/routes/venue'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import { expect, test } from 'vitest'
import { BAN, jpeg, PATRON } from '../../apps/server/test/harness'
import { INCIDENT } from '../../apps/server/test/samples'
import { eventually } from '../support/eventually'
import { OFFLINE, only } from '../support/test-phone'
import { startWorld } from '../support/world'

const { server, openVenue } = await startWorld()
const photo = await jpeg()

const RORY = { fullName: 'Rory Flint', dob: '1990-03-04', idNumber: 'A123', idExpiry: '2040-01-01' }
const JORDAN = { ...PATRON, idExpiry: '2040-01-01' }
const flagsOf = (phone, patron) => phone.client.assess(patron).flags.map(({ kind }) => kind)
const repeat = async (times, work) => {
  for (let count = 0; count < times; count++) await work(count)
}

test('a check shows at once, and reaches the server and the other door with its photos', async () => {
  const { addPhone, storedEntries, ivo } = await openVenue()
  const [north, south] = [await addPhone(), await addPhone()]
  north.wire = OFFLINE
  const id = await north.allow({}, [photo, photo])
  expect(north.view).toMatchObject({ venue: { occupancy: 1 }, counts: { entries: 1 }, unsentIds: new Set([id]) })
  expect(north.state.sync).toMatchObject({ unsentCount: 1, pendingPhotoCount: 2 })
  expect(await north.client.loadPhoto(north.view.entries[0].facePhotoPath, 'full')).toEqual(new Uint8Array(photo))

  await north.reconnect()
  await south.client.syncNow()
  expect(await storedEntries()).toMatchObject([{ id, guardId: ivo.id, pendingPhotoPaths: [], marks: [] }])
  expect(north.state.sync).toMatchObject({ connection: 'online', unsentCount: 0, pendingPhotoCount: 0 })
  expect(south.view.entries).toEqual(north.view.entries)
  expect(south.view.venue.occupancy).toBe(1)
})

test('a double tap is one record, even after it has been sent and put away', async () => {
  const { addPhone, storedEntries } = await openVenue()
  const phone = await addPhone()
  const tap = { localId: phone.client.newId(), type: 'entry.record', data: { ...PATRON, outcome: 'allowed' } }
  await Promise.all([phone.client.submit(tap), phone.client.submit(tap)])
  await phone.client.syncNow()
  await phone.client.submit(tap)
  expect(phone.state.sync.unsentCount).toBe(0)
  expect(phone.view.venue.occupancy).toBe(1)
  expect(await storedEntries()).toHaveLength(1)
})

test('parts of the state that have not changed keep their identity', async () => {
  const { addPhone, supervisor, time } = await openVenue()
  await server.addBan(supervisor)
  const phone = await addPhone()
  const before = phone.state
  time.advance(MINUTE_MS)
  await phone.client.syncNow()
  expect(phone.state.view).toBe(before.view)
  await phone.allow()
  expect(phone.view.entries).not.toBe(before.view.entries)
  for (const part of ['bans', 'guards', 'calendar']) expect(phone.view[part]).toBe(before.view[part])
  for (const part of ['session', 'attention', 'knownGuards']) expect(phone.state[part]).toBe(before[part])
})

test('case 4: a phone that is 24 hours fast, synced once and now offline', async () => {
  const { addPhone, storedEntries, time } = await openVenue()
  const phone = await addPhone()
  phone.clockErrorMs = DAY_MS
  await phone.client.syncNow()
  phone.wire = OFFLINE
  await phone.restart()
  time.advance(MINUTE_MS)

  const patron = { ...JORDAN, dob: '2008-07-21' }
  expect(phone.client.assess(patron)).toMatchObject({ age: 17, flags: [{ kind: 'underage' }], gate: 'confirm' })
  expect(phone.state.sync.clockWarning).toBe('off')
  await phone.allow(patron)
  await phone.reconnect()
  expect(await storedEntries()).toMatchObject([{ at: '2026-07-20T12:01:00.000Z', marks: ['clock_suspect'] }])
})

test('what was dated by a clock that jumped ahead stays ahead of later records in the log', async () => {
  const { addPhone, storedEntries, time } = await openVenue()
  const phone = await addPhone()
  phone.wire = only('/push', OFFLINE)
  phone.clockErrorMs = 3 * HOUR_MS
  const first = await phone.allow()
  expect(phone.state.sync.clockWarning).toBe('jumped')
  await phone.client.syncNow()
  time.advance(MINUTE_MS)
  const second = await phone.allow()
  time.advance(MINUTE_MS)
  await phone.reconnect()
  expect((await storedEntries()).map(({ id }) => id)).toEqual([first, second])
})

test('case 5: the night the clocks go back is one night, in order, and ends at 20:00Z', async () => {
  const { addPhone, storedEntries, time } = await openVenue('2026-04-04T15:00:00Z')
  const phone = await addPhone()
  phone.wire = OFFLINE
  const ids = []
  for (const at of ['15:30', '16:30', '19:30']) {
    time.advanceTo(`2026-04-04T${at}:00Z`)
    ids.push(await phone.allow())
  }
  time.advanceTo('2026-04-04T19:59:59Z')
  await phone.client.syncNow()
  expect(phone.view).toMatchObject({ night: '2026-04-04', venue: { occupancy: 3 } })
  expect(phone.view.entries.map(({ id }) => id)).toEqual(ids.toReversed())

  time.advance(1_000)
  await eventually(() => expect(phone.view).toMatchObject({ night: '2026-04-05', venue: { occupancy: 0 } }))
  await phone.reconnect()
  expect(await storedEntries()).toMatchObject(ids.map((id) => ({ id, night: '2026-04-04' })))
})

test('case 9: a pending request flags him at both doors, and the active count is unchanged', async () => {
  const { addPhone, time } = await openVenue('2026-07-20T13:10:00Z')
  const [north, south] = [await addPhone(), await addPhone()]
  north.wire = OFFLINE
  await north.submit('ban.raise', { ...BAN, idNumber: 'B456' }, [photo])
  const patron = { ...JORDAN, idNumber: 'B456' }
  expect(flagsOf(north, patron)).toEqual(['pending_ban'])

  await north.reconnect()
  time.advance(HOUR_MS)
  await south.client.syncNow()
  expect(flagsOf(south, patron)).toEqual(['pending_ban'])
  expect(south.view.counts).toMatchObject({ activeBans: 0, pendingBans: 1 })
})

test('case 10: a ban ends at 06:00 on a phone that is offline', async () => {
  const { addPhone, supervisor, time } = await openVenue('2027-01-16T10:00:00Z')
  await server.addBan(supervisor, { endsAt: '2027-01-16' })
  const phone = await addPhone()
  phone.wire = OFFLINE
  time.advanceTo('2027-01-16T14:00:00Z')
  expect(phone.client.assess(RORY).gate).toBe('blocked')
  time.advanceTo('2027-01-16T19:00:00Z')
  expect(phone.client.assess(RORY)).toMatchObject({ gate: 'open', flags: [] })
  await eventually(() => expect(phone.view).toMatchObject({ bans: [], counts: { activeBans: 0 } }))
})

test('case 11: an ID passed back to the other door is seen tonight, with the first face, offline too', async () => {
  const { addPhone, time } = await openVenue('2026-07-20T12:14:00Z')
  const [north, south] = [await addPhone(), await addPhone()]
  const id = await north.allow(JORDAN, [photo, await jpeg(900, 1_200)])
  await north.client.syncNow()
  await south.client.syncNow()
  await eventually(() => expect(south.rowCount('cached_photos')).toBe(1))
  south.wire = OFFLINE
  time.advance(5 * MINUTE_MS)

  const { flags, gate } = south.client.assess(JORDAN)
  expect({ flags, gate }).toMatchObject({ flags: [{ kind: 'seen_tonight', entry: { id } }], gate: 'open' })
  const face = await south.client.loadPhoto(flags[0].entry.facePhotoPath, 'thumbnail')
  expect([...face.subarray(0, 2)]).toEqual([0xff, 0xd8])
})

test('a lifted ban stops matching', async () => {
  const { addPhone, supervisor, updateBan } = await openVenue()
  const ban = await server.addBan(supervisor)
  const phone = await addPhone()
  expect(flagsOf(phone, RORY)).toEqual(['banned'])
  await updateBan(ban.id, { status: 'lifted' })
  await phone.client.syncNow()
  expect(flagsOf(phone, RORY)).toEqual([])
  expect(flagsOf(await phone.restart(), RORY)).toEqual([])
})

test('case 18: exits that sync before the other door’s 300 entries still count', async () => {
  const { addPhone, supervisor, time } = await openVenue()
  await supervisor.push(server.command('counter.set', { setTo: 50 }))
  const [north, south] = [await addPhone(), await addPhone()]
  north.wire = south.wire = OFFLINE
  time.advance(MINUTE_MS)
  await repeat(300, (count) => north.allow({ idNumber: `N${count}` }))
  time.advance(MINUTE_MS)
  await repeat(120, () => south.submit('counter.change', { delta: -1 }))

  for (const phone of [south, north, south]) await phone.reconnect()
  expect([north, south].map(({ view }) => view.venue.occupancy)).toEqual([230, 230])
  expect((await supervisor.call(venueRoute)).occupancy).toBe(230)
})

test('case 19: three exits at 0, then Allow', async () => {
  const { addPhone, supervisor } = await openVenue()
  const phone = await addPhone()
  await repeat(3, () => phone.submit('counter.change', { delta: -1 }))
  expect(phone.view.venue.occupancy).toBe(0)
  await phone.allow()
  expect(phone.view.venue.occupancy).toBe(1)
  await phone.client.syncNow()
  expect([phone.view.venue.occupancy, (await supervisor.call(venueRoute)).occupancy]).toEqual([1, 1])
})

test('case 20: a spare phone opened at 23:00 keeps the count and the log through midnight', async () => {
  const { addPhone, ivo, time } = await openVenue()
  for (const _half of [1, 2]) await ivo.push(...Array.from({ length: 350 }, () => server.entry()))
  time.advance(HOUR_MS)
  const spare = await addPhone()
  time.advance(2 * HOUR_MS)
  await spare.client.syncNow()
  expect(spare.view).toMatchObject({ night: '2026-07-20', venue: { occupancy: 700 }, counts: { entries: 700 } })
  expect(spare.view.entries).toHaveLength(700)
  expect((await ivo.call(venueRoute)).occupancy).toBe(700)
})

test('case 21: admitted offline at 05:50 and synced at 06:20', async () => {
  const { addPhone, storedEntries, ivo, time } = await openVenue('2026-07-20T19:50:00Z')
  const phone = await addPhone()
  phone.wire = OFFLINE
  await phone.allow()
  time.advance(30 * MINUTE_MS)
  await phone.reconnect()
  const lastNight = [{ at: '2026-07-20T19:50:00.000Z', night: '2026-07-20' }]
  expect(await storedEntries()).toMatchObject(lastNight)
  expect(phone.view).toMatchObject({ entries: lastNight, venue: { occupancy: 0 }, counts: { entries: 0 } })
  expect((await ivo.call(venueRoute)).occupancy).toBe(0)
})

test('notes and a sign-off show on an incident before and after it is sent, once each', async () => {
  const { addPhone } = await openVenue()
  const phone = await addPhone()
  phone.wire = OFFLINE
  const recordId = await phone.submit('incident.record', INCIDENT)
  await phone.submit('incident.note', { recordId, text: 'Police attended' })
  await phone.submit('incident.signOff', { recordId })
  const additions = [{ kind: 'note' }, { kind: 'sign_off' }]
  expect(phone.view.incidents).toMatchObject([{ number: null, additions }])
  await phone.reconnect()
  expect(phone.view.incidents).toMatchObject([{ number: 1, additions }])
})

test('an entry is marked when its guard is not clocked on, and a guard cannot set the count', async () => {
  const { addPhone, ivo } = await openVenue()
  await server.updateGuard(ivo, { onDuty: false })
  const phone = await addPhone()
  await phone.allow({ marks: ['no_photo'] })
  expect(phone.view.entries[0].marks).toEqual(['no_photo', 'not_clocked_on'])
  await expect(phone.submit('counter.set', { setTo: 0 })).rejects.toThrow('Not allowed for your role')
})
