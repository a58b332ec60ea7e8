import { existsSync } from 'node:fs'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { backupStatusRoute, reviewRestoreRoute } from '@venue-door/protocol/routes/backups'
import { sql } from 'kysely'
import { afterAll, expect, onTestFinished, test } from 'vitest'
import { openFreshPostgres, openTestDatabase, postgresUrl } from '../../test/database'
import { contentsOf, scratchPaths } from '../../test/folders'
import { jpeg, START, startTestServer } from '../../test/harness'
import { uploadPhoto } from '../../test/photos'
import { FolderInUse, prepareFolder, readSigningSecret } from '../data-folder'
import { readTextIfPresent } from '../data-folder/files'
import { pathIn } from '../data-folder/layout'
import { listTables } from '../db/catalog'
import { migrate } from '../db/migrate'
import { MIGRATIONS } from '../db/migrations'
import { openStorage } from '../storage'
import { packArchive, unpackArchive } from './archive'
import { decrypt, encrypt, makeRecoveryKey } from './encryption'
import { loadBackup } from './load'
import { parseManifest } from './manifest'
import { restoreBackup } from './restore'
import { snapshotArchive } from './snapshot'

const RESTORED_AT = '2026-07-20T13:00:00.000Z'
const newPath = scratchPaths()
const bytesOf = (bytes) => Readable.from([bytes])

const dataDir = newPath()
await prepareFolder({ dataDir }, false)
const key = await makeRecoveryKey(dataDir)
const recipient = await readTextIfPresent(pathIn(dataDir, 'backupRecipient'))
const source = await startTestServer({ dataDir, signingSecret: await readSigningSecret(dataDir) })
// With PostgreSQL at hand, the backup is restored onto it.
const postgres = postgresUrl ? await openFreshPostgres(postgresUrl) : null
afterAll(() => Promise.all([source.close(), postgres?.close()]))

const sam = await source.addVenue()
const otherVenue = await source.addVenue()
await source.addBan(sam)
const check = source.entry({ fullName: 'Seán "O’Dwyer" \\N {a,b} 李', dob: '2008-02-29', hasIdPhoto: true })
await sam.push(check)
await uploadPhoto(source, sam, `${sam.venueId}/entries/${check.localId}/1.jpg`, await jpeg())

const seal = (archive) => buffer(encrypt(archive, { recipient }))
const sealed = await seal(snapshotArchive(source.context))
const restore = (bytes, options) =>
  restoreBackup(bytesOf(bytes), { secret: key, replace: false, now: () => RESTORED_AT, ...options })

async function rowsOf(db, except = []) {
  const rows = {}
  for (const table of await listTables(db)) {
    if (table.startsWith('kysely') || except.includes(table)) continue
    rows[table] = (
      await sql`select to_jsonb(t) - 'restored_at' as row from ${sql.id(table)} t order by 1`.execute(db)
    ).rows
  }
  return rows
}

/** The backup, with each file passed through `change`. */
async function altered(change) {
  async function* files() {
    for await (const file of unpackArchive(await decrypt(bytesOf(sealed), key))) yield* change(file)
  }
  return seal(packArchive(files()))
}

const withManifest = (changes) =>
  altered(({ name, bytes }) => [
    {
      name,
      bytes: name === 'manifest.json' ? Buffer.from(JSON.stringify({ ...JSON.parse(bytes), ...changes })) : bytes,
    },
  ])

test('case 29: a restore brings back every row, photo and key, says what it lost, and tells phones to send again', async () => {
  const expected = await rowsOf(source.db, ['audit_log'])
  const later = source.entry()
  await sam.push(later)
  const { cursor } = await sam.pull()

  const location = { dataDir: newPath(), databaseUrl: postgres?.url }
  const secret = key.toLowerCase().replace(/.{4}/g, '$& ')
  expect(await restore(sealed, { ...location, secret })).toMatchObject({ takenAt: START, entryCount: 1, photoCount: 1 })
  for (const entry of ['photos', 'keys']) {
    expect(await contentsOf(pathIn(location.dataDir, entry))).toEqual(await contentsOf(pathIn(dataDir, entry)))
  }
  const storage = await openStorage(location)
  const server = await startTestServer(storage)
  expect(await rowsOf(server.db, ['audit_log'])).toEqual(expected)

  const phone = server.withToken(sam.session.accessToken)
  expect(await phone.pull(cursor)).toMatchObject({ reset: 'rewound', venue: { restoredAt: RESTORED_AT } })
  await phone.push(check, later)
  expect((await phone.pull()).changes.entries.rows).toHaveLength(2)

  const gap = { takenAt: START, restoredAt: RESTORED_AT }
  expect((await phone.call(backupStatusRoute)).restore).toEqual(gap)
  await phone.call(reviewRestoreRoute)
  expect((await phone.pull()).venue.restoredAt).toBeNull()
  expect((await server.withToken(otherVenue.session.accessToken).call(backupStatusRoute)).restore).toEqual(gap)

  await expect(restore(sealed, { ...location, replace: true })).rejects.toThrow(FolderInUse)
  await server.close()
  await storage.close()

  const before = await contentsOf(pathIn(location.dataDir, 'photos'))
  await expect(restore(sealed, location)).rejects.toThrow(/already holds data/)
  await expect(restore(sealed.subarray(0, -1), { ...location, replace: true })).rejects.toThrow(
    /damaged|not a Venue Door/,
  )
  const lacking = await altered((file) => (file.name.startsWith('rows/receipts') ? [] : [file]))
  await expect(restore(lacking, { ...location, replace: true })).rejects.toThrow(/lacks rows of receipts/)
  const reopened = await openStorage(location)
  onTestFinished(reopened.close)
  expect(await reopened.database.db.selectFrom('entries').select('id').execute()).toHaveLength(2)
  expect(await contentsOf(pathIn(location.dataDir, 'photos'))).toEqual(before)
}, 120_000)

test('a backup shows nothing of its contents', () => {
  expect(sealed.toString('latin1')).toMatch(/^age-encryption.org\/v1\n/)
  for (const text of ['manifest', 'JFIF', sam.venueId]) expect(sealed.includes(text)).toBe(false)
})

test.each([
  ['the wrong passphrase', async () => sealed, 'not the key', /does not open/],
  ['a mistyped key', async () => sealed, key.slice(0, -2), /mistyped/],
  ['another kind of file', jpeg, key, /not a Venue Door backup/],
  ['an empty file', async () => Buffer.alloc(0), key, /not a Venue Door backup/],
  ['a newer format', () => withManifest({ version: 2, tables: 'unknown' }), key, /newer Venue Door \(format 2/],
  ['a newer schema', () => withManifest({ migrations: ['999-future'] }), key, /newer Venue Door.*999-future/],
])('%s is refused before anything is written', async (_name, file, secret, reason) => {
  const target = newPath()
  await expect(restore(await file(), { dataDir: target, secret })).rejects.toThrow(reason)
  expect(existsSync(target)).toBe(false)
})

test('a reader that gives up frees the snapshot', async () => {
  for await (const chunk of snapshotArchive(source.context)) {
    expect(chunk.length).toBeGreaterThan(0)
    break
  }
  expect((await sam.push(source.entry())).results[0].status).toBe('applied')
})

test('a table that backups have never heard of is covered, and an older backup is migrated', async () => {
  const target = await openTestDatabase()
  onTestFinished(async () => {
    delete MIGRATIONS['900-new']
    delete MIGRATIONS['901-newer']
    await target.close()
  })
  MIGRATIONS['900-new'] = [
    `create table a_new (id integer generated always as identity, venue_id uuid references venues, "Odd name" bytea,
      json jsonb, twice integer generated always as (id * 2) stored, ratio double precision)`,
  ]
  await migrate(source.db)
  await sql`insert into a_new (venue_id, "Odd name", json, ratio)
    select ${sam.venueId}, '\\x00ff', 'null', 1.0 / n from generate_series(1, 4500) n`.execute(source.db)
  const files = unpackArchive(bytesOf(await buffer(snapshotArchive(source.context))))
  MIGRATIONS['901-newer'] = ['create table newer as select count(*) from a_new where json is not null']
  const manifest = parseManifest((await files.next()).value.bytes)
  await target.db.connection().execute((db) => loadBackup({ db, dataDir: newPath() }, manifest, files))

  expect(await rowsOf(target.db)).toEqual({ ...(await rowsOf(source.db)), newer: [{ row: { count: 4500 } }] })
  expect((await sql`insert into a_new default values returning id`.execute(target.db)).rows).toEqual([{ id: 4501 }])
})
