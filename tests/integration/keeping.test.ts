import { DAY_MS, HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import { describe, expect, test } from 'vitest'
import { BAN, jpeg, PATRON } from '../../apps/server/test/harness'
import { INCIDENT } from '../../apps/server/test/samples'
import { snapshotOf } from '../support/rewind'
import { OFFLINE, only } from '../support/test-phone'
import { signInOn, startWorld } from '../support/world'

const { server, openVenue } = await startWorld()
const photo = await jpeg()
const RORY = { fullName: 'Rory Flint', dob: '1990-03-04', idNumber: 'A123', idExpiry: '2040-01-01' }

describe('case 29: the server is restored from a backup', () => {
  test('the 80 later entries come back once each, with photos, and an approved ban as a request', async () => {
    const { addPhone, addGuard, storedEntries, updateBan, time } = await openVenue('2026-07-20T15:50:00Z')
    const phones = [await addPhone(), await addPhone(await addGuard('Bea Lund'))]
    const syncAll = async () => {
      for (const phone of [...phones, ...phones]) await phone.reconnect()
    }
    await phones[0].allow({}, [photo, photo])
    await syncAll()
    time.advanceTo('2026-07-20T16:00:00Z')
    const restore = await snapshotOf(server.db)

    for (const phone of phones) phone.wire = OFFLINE
    for (let count = 0; count < 80; count++) {
      time.advance(20_000)
      await phones[count % 2].allow({ idNumber: `N${count}` }, count % 5 === 0 ? [photo, photo] : [])
    }
    const banId = await phones[1].submit('ban.raise', BAN, [photo])
    await syncAll()
    await updateBan(banId, { status: 'active' })
    await syncAll()
    expect(phones[0].client.assess(RORY).gate).toBe('blocked')
    const kept = ({ id, guardId, at, idPhotoPath, pendingPhotoPaths }) => [
      id,
      guardId,
      at,
      idPhotoPath,
      pendingPhotoPaths,
    ]
    const before = (await storedEntries()).map(kept)
    expect(before).toHaveLength(81)

    for (const phone of phones) phone.wire = OFFLINE
    await restore()
    expect(await storedEntries()).toHaveLength(1)
    time.advanceTo('2026-07-20T17:00:00Z')
    const during = await phones[0].allow()
    await syncAll()

    const after = await storedEntries()
    expect(after.slice(0, -1).map(kept)).toEqual(before)
    expect(after.at(-1).id).toBe(during)
    for (const { view, state } of phones) {
      expect(view).toMatchObject({ venue: { occupancy: 82 }, counts: { activeBans: 0, pendingBans: 1 } })
      expect(view.bans).toMatchObject([{ id: banId, status: 'pending', pendingPhotoPaths: [] }])
      expect(state).toMatchObject({ attention: [], sync: { unsentCount: 0, pendingPhotoCount: 0 } })
    }
  })

  test('a push that no pull had shown yet is sent again', async () => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    const restore = await snapshotOf(server.db)
    phone.wire = only('/pull', OFFLINE)
    await phone.allow()
    await phone.client.syncNow()
    await restore()
    await phone.allow()
    await phone.client.syncNow()
    expect(await storedEntries()).toHaveLength(1)
    await (await phone.restart()).reconnect()
    expect(await storedEntries()).toHaveLength(2)
  })

  test('a note that was refused because its incident was lost follows the incident back', async () => {
    const phone = await (await openVenue()).addPhone()
    const restore = await snapshotOf(server.db)
    const recordId = await phone.submit('incident.record', INCIDENT)
    await phone.client.syncNow()
    phone.wire = only('/pull', OFFLINE)
    await restore()
    await phone.submit('incident.note', { recordId, text: 'Police attended' })
    await phone.client.syncNow()
    expect(phone.state.attention).toMatchObject([{ message: 'The server has no such incident' }])
    await phone.reconnect()
    expect(phone.state).toMatchObject({ attention: [], sync: { unsentCount: 0 } })
    expect(phone.view.incidents).toMatchObject([{ number: 1, additions: [{ text: 'Police attended' }] }])
  })

  test('a photo that alone was lost is sent again', async () => {
    const { addPhone, storedEntries } = await openVenue()
    const phone = await addPhone()
    phone.wire = only('/photos', OFFLINE)
    await phone.allow({}, [photo, null])
    await phone.client.syncNow()
    const restore = await snapshotOf(server.db)
    phone.wire = only('/pull', OFFLINE)
    await phone.client.syncNow()
    expect(phone.state.sync.pendingPhotoCount).toBe(0)
    await restore()
    await phone.reconnect()
    await phone.client.syncNow()
    expect(await storedEntries()).toMatchObject([{ pendingPhotoPaths: [] }])
  })

  test('a phone that was off for five days still sends what the server lost', async () => {
    const { addPhone, storedEntries, time } = await openVenue()
    const phone = await addPhone()
    const restore = await snapshotOf(server.db)
    await phone.allow({}, [photo, null])
    await phone.client.syncNow()
    phone.kill()
    await restore()
    time.advance(5 * DAY_MS)
    await (await phone.open()).client.syncNow()
    await phone.client.syncNow()
    expect(await storedEntries()).toMatchObject([{ pendingPhotoPaths: [] }])
  })
})

test.each([
  [72, 90],
  [48, 2],
])('sent records and photos leave the phone after %i hours, where photos are kept %i days', async (hours, days) => {
  const { addPhone, time } = await openVenue(undefined, { photoRetentionDays: days })
  const phone = await addPhone()
  await phone.allow({}, [photo, photo])
  await phone.client.syncNow()
  time.advance(hours * HOUR_MS - MINUTE_MS)
  await phone.client.syncNow()
  expect([phone.rowCount('outbox'), phone.rowCount('outbox_photos')]).toEqual([1, 2])
  time.advance(2 * MINUTE_MS)
  await phone.client.syncNow()
  expect([phone.holds(PATRON.fullName), phone.rowCount('outbox_photos')]).toEqual([false, 0])
})

test('after 14 days without a pull, a phone drops what it synced, keeps what is unsent, and says so', async () => {
  const { addPhone, supervisor, storedEntries, time } = await openVenue()
  await server.addBan(supervisor)
  const phone = await addPhone()
  await phone.allow({}, [photo, photo])
  await phone.client.syncNow()
  phone.wire = OFFLINE
  await phone.allow({ fullName: 'Mara Quill' }, [photo, null])
  time.advance(14 * DAY_MS - MINUTE_MS)
  expect((await phone.restart()).client.assess(RORY).gate).toBe('blocked')

  phone.kill()
  time.advance(MINUTE_MS)
  await phone.open()
  expect(['Rory', 'Jordan', 'Mara'].map((name) => phone.holds(name))).toEqual([false, false, true])
  expect(phone.state.sync).toMatchObject({ syncedAt: null, unsentCount: 1, pendingPhotoCount: 1 })
  await phone.allow()
  await phone.reconnect()
  expect(await storedEntries()).toMatchObject([{}, { pendingPhotoPaths: [] }, { marks: ['ban_list_incomplete'] }])
  expect(phone.client.assess(RORY).gate).toBe('blocked')
})

test('a ban list is incomplete until its last page, and an old one stands until a new one is whole', async () => {
  const { addPhone, supervisor, updateBan } = await openVenue()
  const ban = await server.addBan(supervisor)
  const counts = Array.from({ length: 2_000 }, () => server.command('counter.change', { delta: 1 }))
  for (let start = 0; start < counts.length; start += 500) await supervisor.push(...counts.slice(start, start + 500))
  const firstPagesOnly = () => {
    let pulls = 0
    return only('/pull', (request, deliver) => (pulls++ === 0 ? deliver() : OFFLINE(request, deliver)))
  }
  await supervisor.push(server.command('counter.change', { delta: 1 }))
  const phone = await addPhone(null)
  phone.wire = firstPagesOnly()
  await signInOn(phone, supervisor)
  expect(phone.state).toMatchObject({ sync: { syncedAt: null }, view: { venue: { occupancy: 2_001 } } })
  await phone.reconnect()
  expect(phone.state.sync.syncedAt).not.toBeNull()

  await updateBan(ban.id, { status: 'lifted' })
  const restore = await snapshotOf(server.db)
  await updateBan(ban.id, { status: 'active' })
  await phone.client.syncNow()
  await restore()
  phone.wire = firstPagesOnly()
  await phone.client.syncNow()
  await phone.restart()
  expect(phone.view).toMatchObject({ venue: { occupancy: 2_001 }, counts: { activeBans: 1 } })
  await phone.reconnect()
  expect(phone.view).toMatchObject({ venue: { occupancy: 2_001 }, counts: { activeBans: 0 } })
})
