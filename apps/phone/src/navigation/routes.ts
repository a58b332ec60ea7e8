import { createContext, useContext } from 'react'

export type BanSegment = 'Active' | 'Pending' | 'Warnings' | 'Past'

export interface PatronSeed {
  fullName: string
  dob?: string | null
  idNumber?: string
  /** Stored photos by path, or a check's own bytes. The face comes first, since a ban shows its first photo. */
  photos?: (string | Promise<Uint8Array> | null | undefined)[]
}

type None = Record<never, never>

export type Tabs = {
  Dashboard: None
  /** A new value goes back to tonight, with no search. */
  'Entry Log': { resetAt?: string }
  'Check Patron': None
  Bans: { segment?: BanSegment }
  Settings: None
}

/** Screens that open over a tab, or beside it at a desk. Each gets its parameters as props. */
export type Routes = {
  Attendance: None
  'Audit log': None
  Backups: None
  Ban: { id: string }
  'Change password': None
  'Correct ban': { id: string }
  Diagnostics: None
  Entry: { id: string }
  Exports: None
  'Find a person': None
  Guard: { id: string }
  'Guard form': { id?: string }
  'Guard Portal': None
  'Guard register': None
  'Import bans': None
  Incident: { id: string }
  Incidents: None
  'Inside now': None
  Inspection: { id: string }
  Inspections: None
  'Needs attention': None
  'New ban': { patron?: PatronSeed; description?: string }
  'New incident': { entryId?: string }
  'New inspection': None
  'Night report': None
  Phones: None
  'Police requests': None
  Review: None
  'Shift event': { id: string }
  'Venue settings': None
}

type Params<P> = None extends P ? [params?: P] : [params: P]

export interface Go {
  to<Name extends keyof Routes>(name: Name, ...params: Params<Routes[Name]>): void
  toTab<Name extends keyof Tabs>(name: Name, params?: Tabs[Name]): void
  /** `null` on a tab. */
  back: (() => void) | null
  /** While set, it is asked before the screen closes, and calls `leave` to let it. */
  guardLeaving(ask: ((leave: () => void) => void) | null): void
}

export const GoContext = createContext<Go | null>(null)

export function useGo(): Go {
  return useContext(GoContext) as Go
}
