import type { RestoreGap } from '@venue-door/protocol/routes/backups'
import type { Context } from '../../context'
import type { Db } from '../../db/tables'
import type { VenueRow } from '../../db/tables/venues'
import { recordAudit } from '../audit/record-audit'
import { readVenueRow } from '../venue/queries'
import { writeVenue } from '../venue/write-venue'

const RESTORED = 'venue.restore'

/** Venues keep their versions, since a phone learns of a restore by finding that its own version is gone. */
export async function markRestored(db: Db, { takenAt, restoredAt }: RestoreGap): Promise<VenueRow[]> {
  const venues = await db.updateTable('venues').set({ restoredAt }).returningAll().execute()
  for (const { id: venueId } of venues) {
    await recordAudit({ db, venueId, now: restoredAt }, { guardId: null, action: RESTORED, details: { takenAt } })
  }
  return venues
}

export async function unreviewedRestore(db: Db, venueId: string): Promise<RestoreGap | null> {
  const { restoredAt } = await readVenueRow(db, venueId)
  if (!restoredAt) return null
  const event = await db
    .selectFrom('auditLog')
    .select('details')
    .where('venueId', '=', venueId)
    .where('at', '=', restoredAt)
    .where('action', '=', RESTORED)
    .executeTakeFirstOrThrow()
  return { takenAt: String(event.details.takenAt), restoredAt }
}

export async function markReviewed(
  context: Context,
  { venueId, guardId }: { venueId: string; guardId: string },
): Promise<void> {
  await writeVenue(context, venueId, async (write) => {
    if (!write.venue.restoredAt) return
    await write.db.updateTable('venues').set({ restoredAt: null }).where('id', '=', venueId).execute()
    await recordAudit(write, { guardId, action: 'venue.review_restore' })
  })
}
