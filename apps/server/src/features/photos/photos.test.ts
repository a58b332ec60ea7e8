import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { LIMITS } from '@venue-door/protocol'
import { uploadLinksRoute } from '@venue-door/protocol/routes/photos'
import sharp from 'sharp'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { jpeg, START, startTestServer } from '../../../test/harness'
import { downloadUrl, uploadPhoto, uploadUrl } from '../../../test/photos'
import { INCIDENT, INSPECTION } from '../../../test/samples'
import { writeVenue } from '../venue/write-venue'
import { removePhotos, storeServerPhoto } from './store'

const server = await startTestServer()
const { app, context } = server
afterAll(() => server.close())

const supervisor = await server.addVenue()
const guard = await server.addGuard(supervisor)
const { venueId } = guard
const photo = await jpeg(800, 600)
const fileOf = (path) => join(context.dataDir, 'photos', path)
const statusOf = async (caller) => (await caller.call(uploadLinksRoute, { body: { paths: [path] } })).links[0].status

async function pushWithPhoto(kind, command) {
  await guard.push(command)
  return `${venueId}/${kind}/${command.localId}/1.jpg`
}

let path = ''
beforeEach(async () => {
  server.setTime(START)
  path = await pushWithPhoto('entries', server.entry({ hasIdPhoto: true, hasFacePhoto: true }))
})

test('an upload is stored upright with no metadata, and stops being pending on every phone', async () => {
  const tagged = await sharp(photo)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Hidden' } })
    .toBuffer()
  const { cursor } = await supervisor.pull()
  expect([await downloadUrl(supervisor, path), await statusOf(supervisor)]).toEqual([null, 'unknown'])
  const reply = await uploadPhoto(server, guard.uploader, path, Buffer.concat([tagged, Buffer.from('Hidden')]))
  expect(reply.json()).toEqual({ stored: true })

  expect(readdirSync(dirname(fileOf(path)))).toEqual(['1.jpg'])
  expect(readFileSync(fileOf(path)).includes('Hidden')).toBe(false)
  const sizeOf = async (size) =>
    sharp((await app.inject(await downloadUrl(supervisor, path, size))).rawPayload).metadata()
  expect(await sizeOf('full')).toMatchObject({ format: 'jpeg', width: 600, height: 800 })
  expect(await sizeOf('thumbnail')).toMatchObject({ width: 240, height: 320 })
  const pendingPhotoPaths = [path.replace('1.jpg', '2.jpg')]
  expect((await supervisor.pull(cursor)).changes.entries.rows).toMatchObject([{ pendingPhotoPaths }])
  expect(await statusOf(guard)).toBe('settled')
})

test.each([
  ['nothing', async () => Buffer.alloc(0), 400, /not a whole/],
  ['text', async () => Buffer.from('hello'), 400, /not a whole/],
  ['a drawing', async () => Buffer.from('<svg width="9" height="9"/>'), 400, /not a whole/],
  ['half a photo', async () => photo.subarray(0, photo.length / 2), 400, /not a whole/],
  ['too many bytes', async () => Buffer.alloc(LIMITS.photoBytes + 1), 413, /5 MB/],
  ['too many pixels', () => jpeg(6_400, 6_400), 413, /40 megapixels/],
])('%s is refused, and the photo stays wanted', async (_, make, status, message) => {
  const reply = await uploadPhoto(server, guard, path, await make())
  expect([reply.statusCode, reply.json().message]).toEqual([status, expect.stringMatching(message)])
  expect([await statusOf(guard), existsSync(fileOf(path))]).toEqual(['wanted', false])
})

test('a link does one job, for 15 minutes, and cannot replace a stored photo', async () => {
  const put = (url, payload) => app.inject({ method: 'PUT', url, payload })
  const upload = await uploadUrl(guard, path)
  await put(upload, photo)
  const stored = readFileSync(fileOf(path))
  expect((await put(upload, await jpeg())).statusCode).toBe(200)
  const download = await downloadUrl(guard, path)
  expect([(await app.inject(upload)).statusCode, (await put(download, photo)).statusCode]).toEqual([401, 401])
  server.setTime('2026-07-20T12:14:59Z')
  expect((await app.inject(download)).rawPayload).toEqual(stored)
  server.setTime('2026-07-20T12:15:00Z')
  expect((await app.inject(download)).statusCode).toBe(401)
})

test('a removed photo is gone, even for links made before', async () => {
  const pendingPath = path.replace('1.jpg', '2.jpg')
  await uploadPhoto(server, guard, path, photo)
  const [download, lateUpload] = [await downloadUrl(guard, path), await uploadUrl(guard, pendingPath)]
  writeFileSync(`${fileOf(path)}.left-by-a-crash.tmp`, photo)
  await writeVenue(context, venueId, (write) => removePhotos(context, write, [path, pendingPath]))
  await app.inject({ method: 'PUT', url: lateUpload, payload: photo })
  expect((await app.inject(download)).statusCode).toBe(404)
  expect([await downloadUrl(supervisor, path), existsSync(dirname(fileOf(path)))]).toEqual([null, false])
})

test('guards see only the photos of what they may read', async () => {
  const inspection = server.command('inspection.record', { ...INSPECTION, photoCount: 1 })
  const uploaded = [
    path,
    await pushWithPhoto('incidents', server.command('incident.record', { ...INCIDENT, photoCount: 1 })),
    await pushWithPhoto('entries', server.entry({ hasIdPhoto: true }, '2026-07-13T12:00:00Z')),
    await pushWithPhoto('inspections', inspection),
  ]
  for (const each of uploaded) await uploadPhoto(server, guard, each, photo)
  await guard.push(server.command('inspection.delete', { recordId: inspection.localId }))
  const selfie = ({ id }) =>
    storeServerPhoto(context, { venueId, kind: 'shifts', recordId: crypto.randomUUID(), number: 1, guardId: id }, photo)
  const paths = [...uploaded, await selfie(guard), await selfie(supervisor)]
  const seenBy = (viewer) => Promise.all(paths.map(async (each) => (await downloadUrl(viewer, each)) !== null))
  expect(await seenBy(guard)).toEqual([true, true, false, false, true, false])
  expect(await seenBy(supervisor)).toEqual(paths.map(() => true))
})
