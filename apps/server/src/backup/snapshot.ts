import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { Context } from '../context'
import { DRAFT_SUFFIX } from '../data-folder/atomic-write'
import { listIfPresent } from '../data-folder/files'
import { requireFormat } from '../data-folder/format'
import { pathIn } from '../data-folder/layout'
import { appliedMigrations } from '../db/migrate'
import { readPhotoFile } from '../features/photos/files'
import { type ArchiveFile, type Bytes, packArchive } from './archive'
import { BACKUP_VERSION, MANIFEST_NAME, type Manifest } from './manifest'
import { dumpRows } from './rows'
import { openSpool, type Spool } from './spool'

export type Source = Pick<Context, 'db' | 'dataDir' | 'now'>

/** Rows go to the spool first: the embedded database has one connection, and must not wait on a slow backup disk. */
async function readSnapshot(
  { db, dataDir, now }: Source,
  spool: Spool,
): Promise<{ manifest: Manifest; photoPaths: string[] }> {
  const { isDemo } = await requireFormat(dataDir)
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const takenAt = now()
      const migrations = await appliedMigrations(snapshot)
      const photos = await snapshot.selectFrom('photos').select('path').where('status', '=', 'stored').execute()
      const contents = await dumpRows(snapshot.withoutPlugins(), spool)
      return {
        manifest: { version: BACKUP_VERSION, takenAt, isDemo, migrations, ...contents },
        photoPaths: photos.map(({ path }) => path),
      }
    })
}

async function* snapshotFiles(source: Source): AsyncIterable<ArchiveFile> {
  const spool = await openSpool(source.dataDir)
  try {
    const { manifest, photoPaths } = await readSnapshot(source, spool)
    yield { name: MANIFEST_NAME, bytes: Buffer.from(JSON.stringify(manifest)) }
    const keys = pathIn(source.dataDir, 'keys')
    for (const name of await listIfPresent(keys)) {
      if (!name.endsWith(DRAFT_SUFFIX)) yield { name: `keys/${name}`, bytes: await readFile(join(keys, name)) }
    }
    yield* spool.files()
    // A photo is on the disk before its row says so. One that has gone since the snapshot was removed on purpose.
    for (const path of photoPaths) {
      const bytes = await readPhotoFile(source, path)
      if (bytes) yield { name: `photos/${path}`, bytes }
    }
  } finally {
    await spool.close()
  }
}

/** The database, the keys and the photos as they were at one instant, as a tar archive that is not yet encrypted. */
export function snapshotArchive(source: Source): Bytes {
  return packArchive(snapshotFiles(source))
}
