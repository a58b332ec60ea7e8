import type { Correction } from '@venue-door/protocol'
import type { AuditRow } from '@venue-door/protocol/routes/audit'
import type { PoliceRequest } from '@venue-door/protocol/routes/privacy'
import type { Json, Versioned } from './columns'

export type AuditDetails = AuditRow['details']

export interface TrailTables {
  auditLog: Omit<AuditRow, 'details'> & { venueId: string; details: Json<AuditDetails> }
  corrections: Omit<Correction, 'changes'> & Versioned & { venueId: string; changes: Json<Correction['changes']> }
  /** The causes that a supervisor has seen on a record. */
  reviews: { venueId: string; recordId: string; causes: string[]; reviewedBy: string; at: string }
  policeRequests: PoliceRequest & { venueId: string }
}
