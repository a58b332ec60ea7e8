import { nightsPeriod } from '@venue-door/rules'
import { sql } from 'kysely'
import { readVenueRow } from '../venue/queries'
import type { ReportScope } from './night-slots'

/** The capacity when a night ended: what the first later change started from, which the audit log has as "300 to 250". */
export async function capacityOn({ db, venueId, calendar }: ReportScope, night: string): Promise<number> {
  const change = sql<string>`details ->> 'capacity'`
  const next = await db
    .selectFrom('auditLog')
    .select(change.as('change'))
    .where((row) => row.and({ venueId, action: 'venue.change' }))
    .where('at', '>=', nightsPeriod(calendar, night, night).toAt)
    .where(change, 'is not', null)
    .orderBy('at')
    .limit(1)
    .executeTakeFirst()
  return next ? Number.parseInt(next.change, 10) : (await readVenueRow(db, venueId)).capacity
}
