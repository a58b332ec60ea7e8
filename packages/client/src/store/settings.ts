import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'
import type { SavedClock } from '../corrected-clock'
import type { SignedOut } from '../door-client'
import type { Database, Transaction } from './database'

/** What belongs to the phone, whichever venue it is used at. */
export interface Settings {
  clock: SavedClock
  /** Where somebody last signed in, and why that session ended. */
  lastUse: { siteId: number; reason: SignedOut['reason'] }
  errorReports: ErrorReport[]
}

export async function readSettings(db: Database): Promise<Partial<Settings>> {
  const rows = await db.read<{ key: string; value: string }>('select key, value from settings', [])
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]))
}

export function saveSetting<Key extends keyof Settings>(
  tx: Transaction,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return tx.run('insert or replace into settings values (?, ?)', [key, JSON.stringify(value)])
}
