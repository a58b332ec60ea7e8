import { join } from 'node:path'
import { sql } from 'kysely'
import { writeFileAtomically } from '../data-folder/atomic-write'
import { pathIn } from '../data-folder/layout'
import { migrate } from '../db/migrate'
import type { Db } from '../db/tables'
import { photoFile } from '../features/photos/files'
import type { ArchiveFile } from './archive'
import type { Manifest } from './manifest'
import { startLoadingRows } from './rows'

const FILES_FLUSHED_TOGETHER = 16

function placeOf(dataDir: string, name: string): string {
  if (name.startsWith('photos/')) return photoFile({ dataDir }, name.slice('photos/'.length))
  const key = /^keys\/(\w[\w.-]*)$/.exec(name)?.[1]
  if (!key) throw new Error('The backup holds a file that no Venue Door backup has.')
  return join(pathIn(dataDir, 'keys'), key)
}

async function emptySchema(db: Db): Promise<void> {
  const { rows } = await sql<{ name: string }>`select quote_ident(current_schema()) as name`.execute(db)
  await sql.raw(`drop schema ${rows[0]?.name} cascade`).execute(db)
  await sql.raw(`create schema ${rows[0]?.name}`).execute(db)
}

/**
 * Replaces the schema's contents with the backup's, brought up to date, and writes its files under `dataDir`.
 * `db` is one connection, on which the caller has begun a transaction. Resolves to the number of photos.
 */
export async function loadBackup(
  { db, dataDir }: { db: Db; dataDir: string },
  manifest: Manifest,
  files: AsyncIterable<ArchiveFile>,
): Promise<number> {
  await emptySchema(db)
  await migrate(db, { only: manifest.migrations, disableTransactions: true })
  const rows = await startLoadingRows(db.withoutPlugins(), manifest)
  const waiting: ArchiveFile[] = []
  const writeWaiting = async (): Promise<void> => {
    const writes = waiting.splice(0).map(async ({ name, bytes }) => writeFileAtomically(placeOf(dataDir, name), bytes))
    // None may still be writing when a failure has the folder cleared away.
    await Promise.allSettled(writes)
    await Promise.all(writes)
  }
  let photoCount = 0
  for await (const file of files) {
    const [kind, table = ''] = file.name.split('/')
    if (kind === 'photos') photoCount++
    if (kind === 'rows') await rows.load(table, file.bytes)
    else if (waiting.push(file) === FILES_FLUSHED_TOGETHER) await writeWaiting()
  }
  await writeWaiting()
  await rows.finish()
  await migrate(db, { disableTransactions: true })
  return photoCount
}
