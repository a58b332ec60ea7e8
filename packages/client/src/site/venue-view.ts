import type { BanRecord, CounterEvent, PatronEntry } from '@venue-door/protocol'
import { addDays, hasEnded, stepOccupancy, tradingNight } from '@venue-door/rules'
import type { VenueView } from '../door-client'
import { isSent, type OutboxItem } from '../outbox/item'
import { memoised, reuseIfSame } from '../stable'
import { FIRST_UNSENT_SEQUENCE } from './overlay'
import type { Collections } from './replica'
import type { SiteState } from './site-state'

type ViewMaker = (state: SiteState, items: readonly OutboxItem[], now: string) => VenueView | null

function count<Row>(rows: readonly Row[], counts: (row: Row) => boolean): number {
  return rows.reduce((total, row) => (counts(row) ? total + 1 : total), 0)
}

// These two run over the whole night at each Allow, so each is one plain pass.
function entriesOf(rows: readonly PatronEntry[], night: string): { entries: readonly PatronEntry[]; allowed: number } {
  const firstNight = addDays(night, -1)
  let allowed = 0
  let hasOlder = false
  for (let index = 0; index < rows.length; index++) {
    const entry = rows[index] as PatronEntry
    if (entry.night !== night) hasOlder ||= entry.night < firstNight
    else if (entry.outcome === 'allowed') allowed++
  }
  return { entries: hasOlder ? rows.filter((entry) => entry.night >= firstNight) : rows, allowed }
}

/** Until the first pull is complete some events are missing, so the count goes on from the server's. */
function insideAfter(newestFirst: readonly CounterEvent[], night: string, serversCount: number | null): number {
  let inside = serversCount ?? 0
  for (let index = newestFirst.length - 1; index >= 0; index--) {
    const event = newestFirst[index] as CounterEvent
    const counts = event.night === night && (serversCount === null || event.sequence >= FIRST_UNSENT_SEQUENCE)
    if (counts) inside = stepOccupancy(inside, event)
  }
  return inside
}

/** Each part is worked out again only when what it is made of has changed. */
export function venueViewOf(collections: Collections): ViewMaker {
  const liveBans = memoised((rows: readonly BanRecord[], night: string) => {
    const bans = rows.filter((ban) => !hasEnded(ban, night))
    const withStatus = (status: string): number => count(bans, (ban) => ban.kind === 'ban' && ban.status === status)
    return { bans, activeBans: withStatus('active'), pendingBans: withStatus('pending') }
  })
  const recentEntries = memoised(entriesOf)
  const occupancyOf = memoised(insideAfter)
  const unsentIdsOf = memoised(
    (items: readonly OutboxItem[]) =>
      new Set(items.filter((item) => !isSent(item)).map((item) => item.command.localId)),
  )

  let last: VenueView | null = null
  return ({ venue, calendar, syncedAt, pulledAt }, items, now) => {
    if (!venue || !calendar) return null
    const night = tradingNight(calendar, now)
    const { bans, activeBans, pendingBans } = liveBans(collections.bans.rows, night)
    const { entries, allowed } = recentEntries(collections.entries.rows, night)
    const counterEvents = collections.counterEvents.rows
    const isPartial = syncedAt === null && pulledAt !== null && tradingNight(calendar, pulledAt) === night
    const occupancy = occupancyOf(counterEvents, night, isPartial ? venue.occupancy : null)
    last = reuseIfSame(last, {
      venue: reuseIfSame(last?.venue, { ...venue, occupancy }),
      calendar,
      night,
      guards: collections.guards.rows,
      bans,
      entries,
      counterEvents,
      inspections: collections.inspections.rows,
      incidents: collections.incidents.rows,
      counts: reuseIfSame(last?.counts, { entries: allowed, activeBans, pendingBans }),
      unsentIds: unsentIdsOf(items),
    })
    return last
  }
}
