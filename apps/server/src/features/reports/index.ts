import { FLAG_LABELS } from '@venue-door/protocol'
import { type NightFigures, nightReportRoute } from '@venue-door/protocol/routes/reports'
import { addDays, HOUR_MS } from '@venue-door/rules'
import { sql } from 'kysely'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { venueCalendar } from '../venue/calendar'
import { capacityOn } from './capacity'
import { nightSlots, type ReportScope } from './night-slots'

/** Typed reasons that differ only in letter case are one. */
function tally(labels: string[]): NightFigures['refusals'] {
  const counts = new Map<string, { label: string; count: number }>()
  for (const label of labels) {
    const row = counts.get(label.toLowerCase()) ?? { label, count: 0 }
    counts.set(label.toLowerCase(), { ...row, count: row.count + 1 })
  }
  return [...counts.values()].sort((a, b) => b.count - a.count || a.label.localeCompare(b.label))
}

async function figuresFor(scope: ReportScope, night: string): Promise<NightFigures> {
  const { db, venueId } = scope
  const entries = db.selectFrom('entries').where((entry) => entry.and({ venueId, night }))
  const totals = await entries
    .select([
      sql<number>`count(*) filter (where outcome = 'allowed')`.as('allowedCount'),
      sql<number | null>`percentile_cont(0.5) within group (order by check_ms)`.as('medianCheckMs'),
    ])
    .executeTakeFirstOrThrow()
  const denied = await entries.select('denyReason').where('outcome', '=', 'denied').orderBy('at').execute()
  const overridden = await entries.select('overridden').where(sql<boolean>`overridden <> '{}'`).execute()
  const slots = await nightSlots(scope, night, HOUR_MS / 2)
  return {
    ...totals,
    night,
    slots,
    capacity: await capacityOn(scope, night),
    deniedCount: denied.length,
    overrideCount: overridden.length,
    refusals: tally(denied.map(({ denyReason }) => denyReason || 'No reason given')),
    overrides: tally(overridden.flatMap((entry) => entry.overridden.map((kind) => FLAG_LABELS[kind]))),
    peakOccupancy: Math.max(0, ...slots.map(({ peak }) => peak)),
  }
}

export const reports: Feature = {
  routes: [
    route(nightReportRoute, async ({ context, caller, query: { night } }) => {
      const now = context.now()
      const scope = { db: context.db, venueId: caller.venueId, calendar: venueCalendar(caller, now), now }
      return { figures: await figuresFor(scope, night), weekBefore: await figuresFor(scope, addDays(night, -7)) }
    }),
  ],
}
