import { randomUUID } from 'node:crypto'
import type { AuditAction } from '@venue-door/protocol/routes/audit'
import type { Db } from '../../db/tables'
import type { AuditDetails } from '../../db/tables/trails'

export interface AuditEvent {
  guardId: string | null
  action: AuditAction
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

/** For settings and the roster, which hold no patron data: each changed field, with its old and new value. */
export function changedFields(before: object, after: object): AuditDetails {
  const changes = Object.entries(after).map(([field, to]) => [field, before[field as keyof object], to])
  const real = changes.filter(([, from, to]) => to !== undefined && from !== to)
  return Object.fromEntries(
    real.map(([field, from, to]) => [
      field,
      `${from === '' ? 'none' : (from ?? 'none')} to ${to === '' ? 'none' : (to ?? 'none')}`,
    ]),
  )
}
