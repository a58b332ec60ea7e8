import { existsSync } from 'node:fs'
import { mkdir, rename, rm } from 'node:fs/promises'
import { sql } from 'kysely'
import { lockFolder, prepareFolder } from '../data-folder'
import { flushFolder } from '../data-folder/atomic-write'
import { listIfPresent } from '../data-folder/files'
import { type Location, newFormat, writeFormat } from '../data-folder/format'
import { pathIn } from '../data-folder/layout'
import { listTables } from '../db/catalog'
import { openDatabase } from '../db/connection'
import { appliedMigrations, refuseNewerSchema } from '../db/migrate'
import type { Db } from '../db/tables'
import { markRestored } from '../features/backups/restore-review'
import { type ArchiveFile, type Bytes, unpackArchive } from './archive'
import { decrypt } from './encryption'
import { loadBackup } from './load'
import { MANIFEST_NAME, type Manifest, parseManifest } from './manifest'

export interface RestoreOptions extends Location {
  /** A passphrase or a recovery key. */
  secret: string
  replace: boolean
  now(): string
}

export interface Restored {
  takenAt: string
  restoredAt: string
  venues: { name: string; timeZone: string }[]
  entryCount: number
  photoCount: number
}

function refuseOverwrite(what: string): never {
  throw new Error(`${what} already holds data, and was left untouched. To replace it with the backup, add --replace.`)
}

async function hasVenues(db: Db): Promise<boolean> {
  if (!(await listTables(db)).includes('venues')) return false
  return (await db.selectFrom('venues').select('id').limit(1).executeTakeFirst()) !== undefined
}

/** A server that was started and never set up holds nothing to lose. */
async function requireUnusedFolder(dataDir: string): Promise<void> {
  if ((await listIfPresent(pathIn(dataDir, 'photos'))).length > 0) refuseOverwrite(dataDir)
  if (existsSync(pathIn(dataDir, 'backupRecipient'))) refuseOverwrite(dataDir)
  if (!existsSync(pathIn(dataDir, 'database'))) return
  const database = await openDatabase({ dataDir })
  if (await hasVenues(database.db).finally(database.close)) refuseOverwrite(dataDir)
}

async function requireReplaceable(db: Db, replace: boolean): Promise<void> {
  const migrations = await appliedMigrations(db)
  refuseNewerSchema('The database', migrations)
  const hasStrangers = (await listTables(db)).some((table) => !table.startsWith('kysely_migration'))
  if (migrations.length === 0 && hasStrangers) {
    throw new Error("The database holds another program's tables, and was left untouched. Give Venue Door its own.")
  }
  if (!replace && (await hasVenues(db))) refuseOverwrite('The database')
}

/** Builds everything beside the folder's present contents, or in one transaction, so that a failure changes nothing. */
async function stage(
  options: RestoreOptions,
  manifest: Manifest,
  files: AsyncIterable<ArchiveFile>,
): Promise<Restored> {
  const staging = pathIn(options.dataDir, 'restoring')
  const database = await openDatabase({ ...options, dataDir: staging })
  const load = async (db: Db): Promise<Restored> => {
    await requireReplaceable(db, options.replace)
    // The migrator cannot run inside one of Kysely's transactions. Closing the database rolls this one back.
    await sql`begin`.execute(db)
    const photoCount = await loadBackup({ db, dataDir: staging }, manifest, files)
    // Jobs that were running when the backup was taken have no runner now.
    await db.deleteFrom('jobs').execute()
    const times = { takenAt: manifest.takenAt, restoredAt: options.now() }
    const venues = await markRestored(db, times)
    await writeFormat(options.dataDir, { ...newFormat(options, manifest.isDemo), isHalfRestored: true })
    await sql`commit`.execute(db)
    return { ...times, venues, photoCount, entryCount: manifest.tables.entries?.rowCount ?? 0 }
  }
  return database.db.connection().execute(load).finally(database.close)
}

async function swapIn(dataDir: string): Promise<void> {
  for (const entry of ['database', 'keys', 'photos'] as const) {
    const staged = pathIn(pathIn(dataDir, 'restoring'), entry)
    await rm(pathIn(dataDir, entry), { recursive: true, force: true })
    if (existsSync(staged)) await rename(staged, pathIn(dataDir, entry))
  }
  await flushFolder(dataDir)
}

async function restoreFiles(options: RestoreOptions, files: AsyncGenerator<ArchiveFile>): Promise<Restored> {
  const first = await files.next()
  if (first.done || first.value.name !== MANIFEST_NAME) throw new Error('That file is not a Venue Door backup.')
  const manifest = parseManifest(first.value.bytes)

  const { dataDir } = options
  const staging = pathIn(dataDir, 'restoring')
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true })
  await prepareFolder(options, manifest.isDemo)
  const unlock = await lockFolder(dataDir, { shared: false })
  try {
    if (!options.replace) await requireUnusedFolder(dataDir)
    await clearStaging()
    await mkdir(staging, { mode: 0o700 })
    const restored = await stage(options, manifest, files)
    await swapIn(dataDir)
    await writeFormat(dataDir, newFormat(options, manifest.isDemo))
    return restored
  } finally {
    await clearStaging().finally(unlock)
  }
}

/** Nothing in the folder or the database changes until the whole backup has been read and found sound. */
export async function restoreBackup(sealed: Bytes, options: RestoreOptions): Promise<Restored> {
  const files = unpackArchive(await decrypt(sealed, options.secret))
  return restoreFiles(options, files).finally(() => files.return(null))
}
