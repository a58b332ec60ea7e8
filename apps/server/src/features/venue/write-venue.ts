import { randomUUID } from 'node:crypto'
import type { Calendar } from '@venue-door/rules'
import type { Context } from '../../context'
import { runPrepared } from '../../db/prepared'
import type { Db } from '../../db/tables'
import type { VenueRow } from '../../db/tables/venues'
import { venueCalendar } from './calendar'

export interface VenueWrite {
  /** The transaction. Inside it, `context.db` would wait for ever on the embedded database's one connection. */
  db: Db
  venueId: string
  venue: VenueRow
  /** Set this on every row that the write adds or changes. */
  version: number
  now: string
  calendar: Calendar
}

const NEXT_VERSION = `
  with venue as (update venues set version = version + 1, stamp = $2 where id = $1 returning *),
    noted as (insert into venue_versions select id, version, stamp, $3::timestamptz from venue)
  select * from venue`

/** For a transaction that is already open. Its owner nudges after the commit. */
export async function beginVenueWrite(context: Context, db: Db, venueId: string): Promise<VenueWrite> {
  const stamp = randomUUID().slice(-12)
  const [venue] = await runPrepared<VenueRow>(db, NEXT_VERSION, [venueId, stamp, context.now()])
  if (!venue) throw new Error('No such venue')
  const now = context.now()
  return { db, venueId, venue, version: venue.version, now, calendar: venueCalendar(venue, now) }
}

/**
 * The one way to change a venue's data. Taking the next version locks the venue's row until the commit, so a venue's
 * writes run one at a time, in version order, and what `work` reads cannot change under it. Its phones are then nudged.
 */
export async function writeVenue<Result>(
  context: Context,
  venueId: string,
  work: (write: VenueWrite) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.transaction().execute(async (db) => work(await beginVenueWrite(context, db, venueId)))
  context.nudges.send(venueId)
  return result
}
