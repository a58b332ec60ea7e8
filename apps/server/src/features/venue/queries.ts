import type { Venue } from '@venue-door/protocol'
import type { Db } from '../../db/tables'
import type { VenueRow } from '../../db/tables/venues'
import { occupancyOn } from '../occupancy/occupancy'
import { currentNight } from './calendar'

export function readVenueRow(db: Db, venueId: string): Promise<VenueRow> {
  return db.selectFrom('venues').selectAll().where('id', '=', venueId).executeTakeFirstOrThrow()
}

export async function withOccupancy(db: Db, venue: VenueRow, now: string): Promise<Venue> {
  return { ...venue, occupancy: await occupancyOn(db, venue.id, currentNight(venue, now)) }
}
