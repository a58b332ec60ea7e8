import { Refusal } from '@venue-door/protocol'
import { healthRoute, venueRoute } from '@venue-door/protocol/routes/venue'
import { sql } from 'kysely'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { readVenueRow, withOccupancy } from './queries'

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
  ],
}
