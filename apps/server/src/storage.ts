import { holdFolder, readSigningSecret } from './data-folder'
import type { Location } from './data-folder/format'
import { type Database, openDatabase } from './db/connection'

/** What `startServer` needs from the disk. */
export interface Storage {
  dataDir: string
  database: Database
  signingSecret: Uint8Array
  close(): Promise<void>
}

export async function openStorage(location: Location, { isDemo = false } = {}): Promise<Storage> {
  const unlock = await holdFolder(location, isDemo)
  try {
    const signingSecret = await readSigningSecret(location.dataDir)
    const database = await openDatabase(location)
    return { dataDir: location.dataDir, database, signingSecret, close: () => database.close().finally(unlock) }
  } catch (error) {
    await unlock()
    throw error
  }
}
