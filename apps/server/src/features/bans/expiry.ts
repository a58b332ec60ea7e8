import { HOUR_MS } from '@venue-door/rules'
import type { Job } from '../../jobs/scheduler'
import { currentNight } from '../venue/calendar'
import { writeVenue } from '../venue/write-venue'

/** Phones judge a ban's end for themselves. This only settles the stored status, and takes it off their lists. */
export const expireBans: Job = {
  name: 'bans.expire',
  everyMs: HOUR_MS / 4,
  async run(context) {
    const venues = await context.db
      .selectFrom('bans')
      .innerJoin('venues', 'venues.id', 'bans.venueId')
      .select((ban) => ['venues.id', 'timeZone', ban.fn.min<string | null>('endsAt').as('firstEnd')])
      .where('status', '=', 'active')
      .groupBy('venues.id')
      .execute()
    for (const venue of venues) {
      const tonight = currentNight(venue, context.now())
      if (venue.firstEnd === null || venue.firstEnd >= tonight) continue
      await writeVenue(context, venue.id, ({ db, venueId, version }) =>
        db
          .updateTable('bans')
          .set({ status: 'expired', version })
          .where((ban) => ban.and({ venueId, status: 'active' }))
          .where('endsAt', '<', tonight)
          .execute(),
      )
    }
  },
}
