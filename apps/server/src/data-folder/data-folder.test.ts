import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { contentsOf, scratchPaths } from '../../test/folders'
import { FolderInUse, holdFolder, readSigningSecret } from '.'
import { writeFileAtomically } from './atomic-write'
import { EMBEDDED_ENGINE, newFormat } from './format'
import { pathIn } from './layout'

const newPath = scratchPaths()
/** Never connected to: these tests stop at the folder. */
const databaseUrl = 'postgres://unused'
const modeOf = async (path) => (await stat(path)).mode & 0o777

async function folderWith(name, text) {
  const dataDir = newPath()
  await writeFileAtomically(join(dataDir, name), text)
  return dataDir
}

test('a new folder and its secret are for their owner alone', async () => {
  const dataDir = newPath()
  await mkdir(dataDir, { mode: 0o755 })
  const unlock = await holdFolder({ dataDir }, false)
  await readSigningSecret(dataDir)
  await unlock()
  expect([await modeOf(dataDir), await modeOf(pathIn(dataDir, 'signingSecret'))]).toEqual([0o700, 0o600])
})

test('the embedded database has one holder at a time', async () => {
  const dataDir = newPath()
  const unlock = await holdFolder({ dataDir }, false)
  await expect(holdFolder({ dataDir }, false)).rejects.toThrow(FolderInUse)
  await unlock()
  await (await holdFolder({ dataDir }, false))()
})

test('servers on one PostgreSQL that start together share the folder, and one secret', async () => {
  const dataDir = newPath()
  const start = async () => {
    const unlock = await holdFolder({ dataDir, databaseUrl }, false)
    return { unlock, secret: Buffer.from(await readSigningSecret(dataDir)).toString('hex') }
  }
  const servers = await Promise.all([start(), start(), start()])
  await Promise.all(servers.map(({ unlock }) => unlock()))
  expect(new Set(servers.map(({ secret }) => secret)).size).toBe(1)
})

const embedded = newFormat({ dataDir: '' }, false)

test.each([
  ['a newer format', { version: 2 }, {}, /newer Venue Door \(format 2/],
  ['another PGlite', { ...embedded, engine: 'pglite-0.7' }, {}, /needs pglite-0.7/],
  ['a restore cut short', { ...embedded, isHalfRestored: true }, {}, /cut short/],
  ['a stray DATABASE_URL', embedded, { databaseUrl }, /database of its own/],
  ['a forgotten DATABASE_URL', newFormat({ dataDir: '', databaseUrl }, false), {}, /Set DATABASE_URL/],
  ['a damaged format', 'nonsense', {}, /damaged/],
])('%s is refused, and the folder left untouched', async (_name, format, location, reason) => {
  const dataDir = await folderWith('format.json', JSON.stringify(format))
  const before = await contentsOf(dataDir)
  await expect(holdFolder({ dataDir, ...location }, false)).rejects.toThrow(reason)
  expect(await contentsOf(dataDir)).toEqual(before)
})

test("someone's own photos folder is never adopted, and the demo never enters a real venue's folder", async () => {
  await expect(holdFolder({ dataDir: await folderWith('photos/holiday.jpg', '') }, false)).rejects.toThrow(
    /holds "photos"/,
  )
  await expect(
    holdFolder({ dataDir: await folderWith('format.json', JSON.stringify(embedded)) }, true),
  ).rejects.toThrow(/real venue/)
})

test('an emptied signing secret is refused, and never used to sign', async () => {
  await expect(readSigningSecret(await folderWith('keys/signing-secret', ''))).rejects.toThrow(/damaged/)
})

test('PGlite is pinned to the version that folders record', async () => {
  const { dependencies } = JSON.parse(await readFile(join(import.meta.dirname, '../../../../package.json'), 'utf8'))
  expect(`pglite-${dependencies['@electric-sql/pglite']}`).toMatch(new RegExp(`^${EMBEDDED_ENGINE}\\.\\d+$`))
})

test('a write that fails half-way leaves the old file, and no draft', async () => {
  const folder = newPath()
  await mkdir(folder)
  await writeFile(join(folder, 'file'), 'old')
  async function* failing() {
    yield Buffer.from('half')
    throw new Error('cut')
  }
  await expect(writeFileAtomically(join(folder, 'file'), failing())).rejects.toThrow('cut')
  expect([await readdir(folder), await readFile(join(folder, 'file'), 'utf8')]).toEqual([['file'], 'old'])
})
