import { join } from 'node:path'

const ENTRIES = {
  format: 'format.json',
  /** Held by every process that has the folder open. */
  lock: 'lock',
  /** Held while a file that all processes must agree on is made. */
  creationLock: 'creation.lock',
  database: 'database',
  photos: 'photos',
  /** Every file in it goes into backups. */
  keys: 'keys',
  signingSecret: 'keys/signing-secret',
  backupRecipient: 'keys/backup-recipient',
  authority: 'keys/authority.json',
  backups: 'backups',
  restoring: 'restoring',
  control: 'control.json',
  address: 'address',
} as const

export type Entry = keyof typeof ENTRIES

export function pathIn(dataDir: string, entry: Entry): string {
  return join(dataDir, ENTRIES[entry])
}
