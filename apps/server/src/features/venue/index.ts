import { Refusal } from '@venue-door/protocol'
import { changeSettingsRoute, healthRoute, venueRoute } from '@venue-door/protocol/routes/venue'
import { sql } from 'kysely'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { changedFields, recordAudit } from '../audit/record-audit'
import { requireKnownZone } from './calendar'
import { readVenueRow, withOccupancy } from './queries'
import { writeVenue } from './write-venue'

const changeSettings = route(changeSettingsRoute, ({ context, caller: { venueId, guardId }, body }) =>
  writeVenue(context, venueId, async (write) => {
    requireKnownZone(body.timeZone, 'timeZone')
    await write.db.updateTable('venues').set(body).where('id', '=', venueId).execute()
    await recordAudit(write, { guardId, action: 'venue.change', details: changedFields(write.venue, body) })
    return withOccupancy(write.db, { ...write.venue, ...body }, write.now)
  }),
)

export const venue: Feature = {
  routes: [
    route(healthRoute, async ({ context }) => {
      await sql`select 1`.execute(context.db).catch(() => {
        throw new Refusal('busy', 'The database is not answering')
      })
      return { status: 'ok' as const }
    }),
    route(venueRoute, async ({ context: { db, now }, caller }) =>
      withOccupancy(db, await readVenueRow(db, caller.venueId), now()),
    ),
    changeSettings,
  ],
}
