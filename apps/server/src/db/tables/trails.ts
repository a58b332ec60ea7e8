import type { Correction } from '@venue-door/protocol'
import type { Json, Versioned } from './columns'

export type AuditDetails = Record<string, string | number | boolean | null>

export interface TrailTables {
  auditLog: {
    id: string
    venueId: string
    /** Null for the server's own jobs and its command line. */
    guardId: string | null
    action: string
    recordId: string | null
    details: Json<AuditDetails>
    at: string
  }
  corrections: Omit<Correction, 'changes'> & Versioned & { venueId: string; changes: Json<Correction['changes']> }
}
