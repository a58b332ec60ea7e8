import type { CounterEvent } from '@venue-door/protocol'
import { foldOccupancy, inOrderOfHappening, stepOccupancy } from '@venue-door/rules'
import { runPrepared } from '../../db/prepared'
import type { Db, Tables } from '../../db/tables'
import { afterPosition, type PullSource } from '../sync/pull-source'
import type { VenueWrite } from '../venue/write-venue'

type NightOccupancy = Tables['nightOccupancy']
type Cached = Pick<NightOccupancy, 'inside' | 'lastAt'>

const CACHED = 'select inside, last_at from night_occupancy where venue_id = $1 and night = $2'

async function readCached(db: Db, venueId: string, night: string): Promise<Cached | undefined> {
  return (await runPrepared<Cached>(db, CACHED, [venueId, night]))[0]
}

export async function occupancyOn(db: Db, venueId: string, night: string): Promise<number> {
  return (await readCached(db, venueId, night))?.inside ?? 0
}

/** A night's occupancy by its stored counter events, and any that are about to be stored. */
export async function refoldNight(
  { db, venueId }: VenueWrite,
  night: string,
  unstored: readonly CounterEvent[] = [],
): Promise<NightOccupancy> {
  const stored = await db
    .selectFrom('counterEvents')
    .select(['at', 'sequence', 'delta', 'setTo'])
    .where('venueId', '=', venueId)
    .where('night', '=', night)
    .execute()
  const events = [...stored, ...unstored]
  const lastAt = new Date(events.reduce((latestMs, { at }) => Math.max(latestMs, Date.parse(at)), 0)).toISOString()
  return { venueId, night, inside: foldOccupancy(events), lastAt }
}

async function nightAfter(write: VenueWrite, night: string, events: CounterEvent[]): Promise<NightOccupancy> {
  const { db, venueId } = write
  const cached = await readCached(db, venueId, night)
  const [firstAt = '', lastAt = ''] = [events[0]?.at, events.at(-1)?.at]
  if (!cached || firstAt >= cached.lastAt) {
    return { venueId, night, inside: events.reduce(stepOccupancy, cached?.inside ?? 0), lastAt }
  }
  return refoldNight(write, night, events)
}

/** The cache rows to store with new events: a step for each event that is in order, a refold for a late one. */
export async function occupancyAfter(write: VenueWrite, events: readonly CounterEvent[]): Promise<NightOccupancy[]> {
  const ordered = events.toSorted(inOrderOfHappening)
  const rows: NightOccupancy[] = []
  for (const night of new Set(ordered.map((event) => event.night))) {
    const ofNight = ordered.filter((event) => event.night === night)
    rows.push(await nightAfter(write, night, ofNight))
  }
  return rows
}

export const counterEventSource: PullSource<'counterEvents'> = {
  rows: (scope) =>
    afterPosition(scope.db.selectFrom('counterEvents').selectAll().where('night', 'in', scope.nights), scope).execute(),
}
