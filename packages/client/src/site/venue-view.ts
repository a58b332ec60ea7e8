import type { BanRecord, CounterEvent, PatronEntry } from '@venue-door/protocol'
import { addDays, hasEnded, stepOccupancy, tradingNight } from '@venue-door/rules'
import type { VenueView } from '../door-client'
import { isSent, type OutboxItem } from '../outbox/item'
import { memoised, reuseIfSame, runningFold } from '../stable'
import { FIRST_UNSENT_SEQUENCE } from './overlay'
import type { Collections } from './replica'
import type { SiteState } from './site-state'

type ViewMaker = (state: SiteState, items: readonly OutboxItem[], now: string) => VenueView | null

function count<Row>(rows: readonly Row[], counts: (row: Row) => boolean): number {
  return rows.reduce((total, row) => (counts(row) ? total + 1 : total), 0)
}

/** Each part is worked out again only when what it is made of has changed. */
export function venueViewOf(collections: Collections): ViewMaker {
  const liveBans = memoised((rows: readonly BanRecord[], night: string) => {
    const bans = rows.filter((ban) => !hasEnded(ban, night))
    const withStatus = (status: string): number => count(bans, (ban) => ban.kind === 'ban' && ban.status === status)
    return { bans, activeBans: withStatus('active'), pendingBans: withStatus('pending') }
  })
  const [foldAllowed, foldOlder] = [runningFold<PatronEntry, number>(), runningFold<PatronEntry, boolean>()]
  const recentEntries = memoised((rows: readonly PatronEntry[], night: string) => {
    const firstNight = addDays(night, -1)
    const allowed = foldAllowed(
      rows,
      night,
      0,
      (total, entry) => total + Number(entry.night === night && entry.outcome === 'allowed'),
    )
    const hasOlder = foldOlder(rows, night, false, (found, entry) => found || entry.night < firstNight)
    return { entries: hasOlder ? rows.filter((entry) => entry.night >= firstNight) : rows, allowed }
  })
  const foldInside = runningFold<CounterEvent, number>()
  /** Until the first pull is complete some events are missing, so the count goes on from the server's. */
  const occupancyOf = (rows: readonly CounterEvent[], night: string, serversCount: number | null): number =>
    foldInside(rows, `${night} ${serversCount}`, serversCount ?? 0, (inside, event) => {
      const counts = event.night === night && (serversCount === null || event.sequence >= FIRST_UNSENT_SEQUENCE)
      return counts ? stepOccupancy(inside, event) : inside
    })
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
