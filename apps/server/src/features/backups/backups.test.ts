import { createReadStream } from 'node:fs'
import { mkdir, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { backupStatusRoute } from '@venue-door/protocol/routes/backups'
import { afterAll, expect, test } from 'vitest'
import { contentsOf, scratchPaths } from '../../../test/folders'
import { startTestServer } from '../../../test/harness'
import { unpackArchive } from '../../backup/archive'
import { decrypt, makeRecoveryKey } from '../../backup/encryption'
import { prepareFolder } from '../../data-folder'
import { listNightly } from './shelf'

const dataDir = scratchPaths()()
const folder = join(dataDir, 'backups')
await prepareFolder({ dataDir }, false)
const server = await startTestServer({ dataDir, backups: { keep: 2 } })
afterAll(server.close)
const sam = await server.addVenue()

async function runAt(instant) {
  server.setTime(instant)
  await server.runDueJobs()
  return (await listNightly(folder)).map(({ takenAt }) => takenAt.slice(0, 16))
}

test('backups are made each morning once there is a key, pruned, and shown to supervisors', async () => {
  expect(await sam.call(backupStatusRoute)).toMatchObject({ nightly: 'no_key', lastBackupAt: null, restore: null })
  const key = await makeRecoveryKey(dataDir)
  await mkdir(folder)
  await writeFile(join(folder, 'mine.age'), '')
  await writeFile(join(folder, 'nightly-2026-07-01T200000Z.age.1234.tmp'), 'left by a crash')

  expect(await runAt('2026-07-20T12:00:00Z')).toEqual(['2026-07-20T12:00'])
  // 05:40 in Sydney, then 06:01.
  expect(await runAt('2026-07-20T19:40:00Z')).toEqual(['2026-07-20T12:00'])
  expect(await runAt('2026-07-20T20:01:00Z')).toEqual(['2026-07-20T20:01', '2026-07-20T12:00'])
  expect(await runAt('2026-07-21T20:05:00Z')).toEqual(['2026-07-21T20:05', '2026-07-20T20:01'])
  expect((await readdir(folder)).filter((name) => !name.endsWith('Z.age'))).toEqual(['mine.age', 'nightly.lock'])

  const status = await sam.call(backupStatusRoute)
  expect(status).toMatchObject({ nightly: 'on', lastBackupAt: '2026-07-21T20:05:00.000Z', isLowOnSpace: false })
  expect(status.freeBytes).toBeGreaterThan(0)

  const [newest] = await listNightly(folder)
  const names = []
  for await (const { name } of unpackArchive(await decrypt(createReadStream(newest.path), key))) names.push(name)
  expect(names).toContain('rows/venues/0.json.gz')
  const onServer = Object.values(await contentsOf(dataDir)).map((bytes) => Buffer.from(bytes, 'base64').toString())
  expect(onServer.join()).not.toContain(key)

  server.setTime('2026-07-23T02:00:00Z')
  expect((await sam.call(backupStatusRoute)).nightly).toBe('overdue')
})

test('a wildly wrong date prunes no backup', async () => {
  const before = await listNightly(folder)
  await runAt('2099-01-01T00:00:00Z')
  expect([before.length, await listNightly(folder)]).toEqual([2, before])
})
