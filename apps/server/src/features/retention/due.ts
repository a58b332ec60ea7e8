/** What is past its period and not spared. The job and the preview both ask here. */
import { addDays, DAY_MS } from '@venue-door/rules'
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely'
import { instantAfter } from '../../context'
import type { Db, Tables } from '../../db/tables'
import type { VenueRow } from '../../db/tables/venues'
import { IS_LIVE } from '../bans/queries'
import { currentNight } from '../venue/calendar'

const isHeld = (table: string, time: string): RawBuilder<boolean> => sql`exists (
  select from police_requests as hold
  where hold.venue_id = ${sql.id(table, 'venue_id')} and released_at is null and ${sql.id(table, time)} between from_at and to_at)`
const IS_HELD = isHeld('entries', 'at')

const IS_SPARED = sql<boolean>`case photos.kind
  when 'incidents' then true
  when 'faces' then exists (select from face_references where face_references.path = photos.path)
  when 'bans' then exists (select from bans where id = record_id and (${IS_LIVE} or ${isHeld('bans', 'created_at')}))
  when 'entries' then exists (select from entries where id = record_id and ${IS_HELD})
  when 'inspections' then exists (select from inspections where id = record_id and ${isHeld('inspections', 'visited_at')})
  when 'shifts' then exists (select from shift_events where id = record_id and ${isHeld('shift_events', 'at')}) end`

export function photosDue(db: Db, venue: VenueRow, now: string): SelectQueryBuilder<Tables, 'photos', object> {
  return db
    .selectFrom('photos')
    .where('venueId', '=', venue.id)
    .where(sql<boolean>`status <> 'removed'`)
    .where('createdAt', '<', instantAfter(now, -venue.photoRetentionDays * DAY_MS))
    .where((photo) => photo.not(IS_SPARED))
}

export function detailsDue(db: Db, venue: VenueRow, now: string): SelectQueryBuilder<Tables, 'entries', object> {
  const days = venue.detailsRetentionDays
  const entries = db.selectFrom('entries')
  if (days === null) return entries.where(sql.lit(false))
  return (
    entries
      .where('venueId', '=', venue.id)
      .where('detailsErasedAt', 'is', null)
      .where('night', '<', addDays(currentNight(venue, now), -days))
      // By the server's clock too, so that a phone's wrong date cannot shorten the period.
      .where('receivedAt', '<', instantAfter(now, -days * DAY_MS))
      .where((entry) => entry.not(IS_HELD))
  )
}

/** A cleared namesake was never banned, so their details go like any patron's once the ban no longer needs them. */
export function clearancesDue(db: Db, venue: VenueRow, now: string): SelectQueryBuilder<Tables, 'bans', object> {
  const days = venue.detailsRetentionDays
  if (days === null) return db.selectFrom('bans').where(sql.lit(false))
  return db
    .selectFrom('bans')
    .where('venueId', '=', venue.id)
    .where((ban) => ban.not(IS_LIVE))
    .where(sql<boolean>`clearances -> -1 ->> 'at' < ${instantAfter(now, -days * DAY_MS)}`)
}
