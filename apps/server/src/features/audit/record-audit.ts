import { randomUUID } from 'node:crypto'
import type { Db } from '../../db/tables'
import type { AuditDetails } from '../../db/tables/trails'

export interface AuditEvent {
  guardId: string | null
  /** `noun.verb`, such as `warning.delete`. */
  action: string
  recordId?: string
  /** No patron data: the audit log outlives erasure. */
  details?: AuditDetails
}

/** Takes a venue write, or the same three fields for something that changes nothing, such as an export. */
export async function recordAudit(
  { db, venueId, now }: { db: Db; venueId: string; now: string },
  { details = {}, ...event }: AuditEvent,
): Promise<void> {
  await db
    .insertInto('auditLog')
    .values({ ...event, id: randomUUID(), venueId, details: JSON.stringify(details), at: now })
    .execute()
}
