import { type Calendar, nightsPeriod, occupancyBySlot, type Slot } from '@venue-door/rules'
import type { Db } from '../../db/tables'

export interface ReportScope {
  db: Db
  venueId: string
  calendar: Calendar
  now: string
}

/** Up to now, for a night that is not over. */
export async function nightSlots(
  { db, venueId, calendar, now }: ReportScope,
  night: string,
  slotMs: number,
): Promise<Slot[]> {
  const events = await db
    .selectFrom('counterEvents')
    .select(['at', 'sequence', 'delta', 'setTo'])
    .where((event) => event.and({ venueId, night }))
    .execute()
  const { fromAt, toAt } = nightsPeriod(calendar, night, night)
  return occupancyBySlot(events, { fromAt, toAt: toAt < now ? toAt : now }, slotMs)
}
