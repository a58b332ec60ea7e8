import type { Shift } from '@venue-door/protocol/routes/shifts'
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import type { Db, Tables } from '../../db/tables'

export type ShiftEventRow = Selectable<Tables['shiftEvents']>
type EventQuery = SelectQueryBuilder<Tables, 'shiftEvents', ShiftEventRow>

const NEXT_EVENT_ID = sql`(
  select id from shift_events as next
  where next.guard_id = shift_events.guard_id and next.sequence > shift_events.sequence order by next.sequence limit 1)`

export function selectShiftEvents(db: Db, venueId: string): EventQuery {
  return db.selectFrom('shiftEvents').selectAll().where('venueId', '=', venueId)
}

/** Clock-ons; with a period, those of the shifts that overlap it. */
export function selectStarts(db: Db, venueId: string, period?: { fromAt: string; toAt: string }): EventQuery {
  const starts = selectShiftEvents(db, venueId).where('type', '=', 'on')
  if (!period) return starts
  // A guard was on duty as the period began if their last event until then was a clock-on.
  return starts.where(sql<boolean>`id in (
    select id from shift_events where venue_id = ${venueId} and at >= ${period.fromAt} and at < ${period.toAt}
    union all
    select (select id from shift_events where guard_id = guards.id and at <= ${period.fromAt} order by sequence desc limit 1)
    from guards where venue_id = ${venueId})`)
}

export async function withFinishes(db: Db, starts: readonly ShiftEventRow[]): Promise<Shift[]> {
  const startIds = starts.map(({ id }) => id)
  const finishes = await db
    .selectFrom('shiftEvents')
    .selectAll()
    .where(sql<boolean>`id in (select ${NEXT_EVENT_ID} from shift_events where id = any(${startIds}::uuid[]))`)
    .orderBy('sequence')
    .execute()
  return starts.map((on) => ({
    on,
    off: finishes.find((off) => off.guardId === on.guardId && off.sequence > on.sequence) ?? null,
  }))
}
