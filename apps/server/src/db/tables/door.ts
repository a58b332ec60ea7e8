import type { CounterEvent, PatronEntry } from '@venue-door/protocol'
import type { PersonKeys, Versioned } from './columns'

export type EntryRow = Omit<PatronEntry, 'localId'> & PersonKeys & Versioned

export interface DoorTables {
  entries: EntryRow
  counterEvents: CounterEvent & Versioned
  /** The fold of a night's counter events, and the time of the last of them. */
  nightOccupancy: { venueId: string; night: string; inside: number; lastAt: string }
}
