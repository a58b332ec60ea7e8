import type { Location } from '../../data-folder/format'
import { pathIn } from '../../data-folder/layout'
import type { Database } from './database'
import { openOnDisk } from './on-disk'
import { connectToPostgres } from './postgres'

export type { Database } from './database'
export { openMemoryDatabase } from './embedded'
export { openPostgres } from './postgres'

/** The caller holds the folder's lock. */
export function openDatabase({ databaseUrl, dataDir }: Location): Promise<Database> {
  return databaseUrl ? connectToPostgres(databaseUrl) : openOnDisk(pathIn(dataDir, 'database'))
}
