import { setImmediate as nextTurn } from 'node:timers/promises'
import { previewRetentionRoute } from '@venue-door/protocol/routes/venue'
import { HOUR_MS } from '@venue-door/rules'
import { sql } from 'kysely'
import type { Context } from '../../context'
import type { VenueRow } from '../../db/tables/venues'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { readVenueRow } from '../venue/queries'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { clearancesDue, detailsDue, photosDue } from './due'
import { dropPhotos, eraseDetails } from './remove'

/** Small, since the door's writes wait for each batch. */
const BATCH_SIZE = 100

/** After a restore, a hold or an approval that spared something may be missing, until a supervisor has looked. */
async function nextBatch({
  db,
  venue,
  now,
}: Pick<VenueWrite, 'db' | 'venue' | 'now'>): Promise<Record<'paths' | 'entryIds' | 'banIds', string[]>> {
  if (venue.restoredAt) return { paths: [], entryIds: [], banIds: [] }
  const bans = await clearancesDue(db, venue, now).select('id').limit(BATCH_SIZE).execute()
  const photos = await photosDue(db, venue, now).select('path').limit(BATCH_SIZE).execute()
  const entries = await detailsDue(db, venue, now).select('id').limit(BATCH_SIZE).execute()
  return {
    paths: photos.map(({ path }) => path),
    entryIds: entries.map(({ id }) => id),
    banIds: bans.map(({ id }) => id),
  }
}

async function sweepVenue(context: Context, venue: VenueRow, stopping: AbortSignal): Promise<void> {
  const total = { photos: 0, entries: 0 }
  let batch = await nextBatch({ db: context.db, venue, now: context.now() })
  while (Object.values(batch).some(({ length }) => length > 0) && !stopping.aborted) {
    // Chosen again under the venue's lock, so that a hold or a longer period that has just been set counts.
    batch = await writeVenue(context, venue.id, async (write) => {
      const due = await nextBatch(write)
      if (due.paths.length > 0) await dropPhotos(context, write, due.paths)
      if (due.entryIds.length > 0) await eraseDetails(context, write, due.entryIds)
      if (due.banIds.length > 0)
        await write.db.updateTable('bans').set({ clearances: '[]' }).where('id', 'in', due.banIds).execute()
      return due
    })
    total.photos += batch.paths.length
    total.entries += batch.entryIds.length
    await nextTurn()
  }
  if (total.photos + total.entries === 0) return
  await recordAudit(
    { db: context.db, venueId: venue.id, now: context.now() },
    { guardId: null, action: 'retention.run', details: total },
  )
}

async function sweep(context: Context, stopping: AbortSignal): Promise<void> {
  for (const venue of await context.db.selectFrom('venues').selectAll().execute())
    await sweepVenue(context, venue, stopping)
}

const preview = route(previewRetentionRoute, async ({ context: { db, now }, caller, body }) => {
  const venue = { ...(await readVenueRow(db, caller.venueId)), ...body }
  const count = sql<number>`count(*)`.as('count')
  const photos = await photosDue(db, venue, now()).select(count).executeTakeFirstOrThrow()
  const entries = await detailsDue(db, venue, now()).select(count).executeTakeFirstOrThrow()
  return { photoCount: photos.count, entryCount: entries.count }
})

export const retention: Feature = {
  routes: [preview],
  jobs: [{ name: 'retention.sweep', everyMs: HOUR_MS, run: sweep }],
}
