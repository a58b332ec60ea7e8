import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { backupStatusRoute } from '@venue-door/protocol/routes/backups'
import { afterEach, expect, onTestFinished, test } from 'vitest'
import { makeRecoveryKey } from '../../apps/server/src/backup/encryption'
import { prepareFolder } from '../../apps/server/src/data-folder'
import { freeBytes } from '../../apps/server/src/data-folder/free-space'
import { call, killLeftovers, serve, setUpVenue } from '../../apps/server/test/cli'
import { scratchPaths } from '../../apps/server/test/folders'
import { startTestServer } from '../../apps/server/test/harness'
import { openDoor } from './door'

const MB = 1024 * 1024
const newPath = scratchPaths()
afterEach(killLeftovers)

/** Mounted in a namespace of its own, so it needs no root, and goes when its holder does. */
async function smallVolume(megabytes: number): Promise<string> {
  const mountPoint = newPath()
  await mkdir(mountPoint)
  const script = `mount -t tmpfs -o size=${megabytes}m volume "$0" && echo mounted && cat`
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, mountPoint])
  onTestFinished(() => void holder.stdin.end())
  const [said] = await Promise.race([once(holder.stdout, 'data'), once(holder.stderr, 'data')])
  if (String(said) !== 'mounted\n') throw new Error(`This test needs Linux with user namespaces: ${said}`)
  return `/proc/${holder.pid}/root${mountPoint}`
}

async function fill(volume: string, name: string, leaveBytes: number): Promise<void> {
  execFileSync('fallocate', ['--length', String((await freeBytes(volume)) - leaveBytes), join(volume, name)])
}

test('as the disk fills, photos wait and the door carries on; a full disk stops the server, and loses nothing', async () => {
  const volume = await smallVolume(300)
  const dataDir = join(volume, 'data')
  let server = await serve(dataDir)
  const session = await setUpVenue(server.output())
  const door = openDoor(session)
  expect(await door.upload(server.url, await door.push(server.url))).toBe(200)

  await fill(volume, 'most', 100 * MB)
  const waiting = await door.push(server.url)
  expect(await door.upload(server.url, waiting)).toBe(507)
  expect(await call(server.url, session.accessToken, backupStatusRoute)).toMatchObject({ isLowOnSpace: true })

  // With no room at all, tables cannot grow, and pushes are refused.
  await fill(volume, 'rest', 0)
  const batch = () => Array.from({ length: 500 }, door.newCheck)
  await expect(door.push(server.url, batch())).rejects.toMatchObject({ code: 'out_of_space' })

  // With a little, they grow until the log needs its next 16 MB file, which PostgreSQL cannot survive.
  await rm(join(volume, 'rest'))
  await fill(volume, 'rest', 15 * MB)
  for (let batches = 0; batches < 200 && server.child.exitCode === null; batches++) {
    await door.push(server.url, batch()).catch(() => undefined)
  }
  expect(server.output()).toMatch(/The database has stopped. PANIC.*No space left/)
  expect((await server.exited).code).toBe(1)

  await Promise.all(['most', 'rest'].map((name) => rm(join(volume, name))))
  server = await serve(dataDir)
  expect(await door.upload(server.url, waiting)).toBe(200)
  await door.expectKept(server.url)
})

test('on a tight disk old backups make way, and the newest is never given up', async () => {
  const folder = await smallVolume(420)
  const dataDir = newPath()
  await prepareFolder({ dataDir }, false)
  await makeRecoveryKey(dataDir)
  const server = await startTestServer({ dataDir, backups: { folder, keep: 7 }, logLevel: 'silent' })
  onTestFinished(server.close)
  const sam = await server.addVenue()
  const days = async () =>
    (await readdir(folder)).flatMap((name) => /^nightly-2026-07-(\d\d)/.exec(name)?.[1] ?? []).sort()
  for (const day of [17, 18, 19])
    await writeFile(join(folder, `nightly-2026-07-${day}T120000Z.age`), Buffer.alloc(8 * MB))

  await server.runDueJobs()
  expect(await days()).toEqual(['18', '19', '20'])

  await fill(folder, 'other', 100 * MB)
  server.setTime('2026-07-21T12:00:00Z')
  await server.runDueJobs()
  expect(await days()).toEqual(['18', '19', '20'])
  expect((await sam.call(backupStatusRoute)).nightly).toBe('no_room')
})
