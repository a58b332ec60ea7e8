import { LIMITS } from '@venue-door/protocol'
import { DAY_MS } from '@venue-door/rules'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { BAN, jpeg } from '../../apps/server/test/harness'
import { eventually } from '../support/eventually'
import { answering, LOGIN_PAGE, OFFLINE, ONLINE, only, SILENT, settle } from '../support/test-phone'
import { startWorld } from '../support/world'

const { server, openVenue } = await startWorld()
const photo = await jpeg(800, 600)
const widthOf = async (bytes) => (await sharp(bytes).metadata()).width

test('a photo is tried five times with growing waits, stays pending, and goes when the app starts again', async () => {
  const { addPhone, time } = await openVenue()
  const phone = await addPhone()
  const startMs = time.nowMs()
  const triedAtS = []
  const failing = answering(500, { error: 'server_error', message: 'No' })
  const links = new Map()
  phone.wire = async (request, deliver) => {
    if (request.method === 'PUT') {
      triedAtS.push((time.nowMs() - startMs) / 1_000)
      return failing(request, deliver)
    }
    // Answering at once keeps the tries in step with the clock.
    if (!request.url.includes('upload-links')) return deliver()
    if (!links.has(request.body)) links.set(request.body, await deliver())
    return links.get(request.body)
  }
  await phone.allow({}, [photo, null])
  await eventually(() => expect(triedAtS).toHaveLength(1))
  for (let second = 0; second < 90; second++) {
    time.advance(1_000)
    await settle()
  }
  expect(triedAtS).toEqual([0, 1, 3, 7, 15])
  expect(phone.state).toMatchObject({ attention: [], sync: { unsentCount: 0, pendingPhotoCount: 1 } })
  expect(phone.view.entries[0].pendingPhotoPaths).toHaveLength(1)

  phone.wire = ONLINE
  await phone.restart()
  await eventually(() => expect(phone.view.entries[0].pendingPhotoPaths).toEqual([]))
})

test('a photo that the server refuses needs attention, and holds up no other', async () => {
  const { addPhone, storedEntries } = await openVenue()
  const phone = await addPhone()
  const localId = await phone.allow({}, [new Uint8Array([1, 2, 3]), photo])
  await phone.client.syncNow()
  const [{ idPhotoPath, pendingPhotoPaths }] = await storedEntries()
  expect(pendingPhotoPaths).toEqual([idPhotoPath])
  const item = { localId, cause: 'photo-refused', photoPaths: [idPhotoPath], message: expect.stringContaining('JPEG') }
  expect(phone.state.attention).toMatchObject([item])
  await phone.client.retry(localId)
  expect(phone.state.attention).toMatchObject([item])
  await phone.client.dismiss(localId)
  await phone.client.syncNow()
  expect(phone.state).toMatchObject({ attention: [], sync: { pendingPhotoCount: 0 } })
})

test('a photo over the limit, or a seventh, is refused before anything is saved', async () => {
  const phone = await (await openVenue()).addPhone()
  await expect(phone.allow({}, [new Uint8Array(LIMITS.photoBytes + 1)])).rejects.toThrow('over the limit of 5 MB')
  await expect(phone.submit('ban.raise', BAN, Array(7).fill(photo))).rejects.toThrow('at most 6 photos')
  await expect(phone.submit('ban.raise', BAN, [])).rejects.toThrow('at least one photo')
  expect(phone.rowCount('outbox')).toBe(0)
})

test('bans’ photos and tonight’s faces are fetched ahead, and leave with their ban or their night', async () => {
  const { addPhone, updateBan, time } = await openVenue()
  const [north, south] = [await addPhone(), await addPhone()]
  const banId = await north.submit('ban.raise', BAN, [photo])
  await north.allow({}, [photo, photo])
  await north.client.syncNow()
  await south.client.syncNow()
  await eventually(() => expect(south.rowCount('cached_photos')).toBe(2))

  const [{ patronPhotoPath }] = south.view.bans
  const [{ idPhotoPath }] = south.view.entries
  expect(await widthOf(await south.client.loadPhoto(patronPhotoPath, 'full'))).toBe(800)
  expect(await widthOf(await south.client.loadPhoto(idPhotoPath, 'full'))).toBe(800)
  south.wire = OFFLINE
  expect(await widthOf(await south.client.loadPhoto(patronPhotoPath, 'full'))).toBe(320)
  expect(await south.client.loadPhoto(idPhotoPath, 'full')).toBeNull()

  time.advance(DAY_MS)
  await eventually(() => expect(south.rowCount('cached_photos')).toBe(1))
  await updateBan(banId, { status: 'rejected' })
  await south.reconnect()
  await eventually(() => expect(south.rowCount('cached_photos')).toBe(0))
})

test('a ban’s photo that was cut off by a restart is fetched, though nothing else changes', async () => {
  const { addPhone, time } = await openVenue()
  const [north, south] = [await addPhone(), await addPhone()]
  await north.submit('ban.raise', BAN, [photo])
  await north.client.syncNow()
  south.wire = only('/photos/file', SILENT)
  await south.client.syncNow()
  expect([south.view.bans.length, south.rowCount('cached_photos')]).toEqual([1, 0])

  south.wire = ONLINE
  await south.restart()
  await eventually(() => {
    time.advance(1_000)
    expect(south.rowCount('cached_photos')).toBe(1)
  })
})

test('a login page is never kept as a photo', async () => {
  const { addPhone, time } = await openVenue()
  const [north, south] = [await addPhone(), await addPhone()]
  await north.allow({}, [null, photo])
  await north.client.syncNow()
  south.wire = only('/photos/file', LOGIN_PAGE)
  await south.client.syncNow()
  expect(await south.client.loadPhoto(south.view.entries[0].facePhotoPath, 'thumbnail')).toBeNull()
  expect(south.rowCount('cached_photos')).toBe(0)

  south.wire = ONLINE
  await eventually(() => {
    time.advance(10_000)
    expect(south.rowCount('cached_photos')).toBe(1)
  })
})

test('error reports reach the venue’s server, with nothing of the error’s words', async () => {
  const { addPhone, venueId } = await openVenue()
  const phone = await addPhone()
  phone.wire = OFFLINE
  phone.client.reportError('text_recognition', new TypeError('Could not read Jordan Vale\n    at X:4471902:19990412'))
  await settle()
  expect(phone.holds('Jordan') || phone.holds('4471902')).toBe(false)
  await (await phone.restart()).reconnect()
  const reports = await server.db.selectFrom('errorReports').selectAll().where('venueId', '=', venueId).execute()
  expect(reports).toMatchObject([{ kind: 'text_recognition', errorName: 'TypeError', deviceId: phone.deviceId }])
  expect(reports[0].frames.length).toBeGreaterThan(0)
})
