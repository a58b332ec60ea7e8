import type { Pull } from '@venue-door/protocol/routes/sync'
import type { Device } from '../device'
import { isDelivered, isSent, type OutboxItem } from '../outbox/item'
import type { Site } from '../site/site'
import type { SiteState } from '../site/site-state'
import { reuseIfEqual } from '../stable'
import type { Transaction } from '../store/database'
import { saveSetting } from '../store/settings'

/** How things stood when a pull was asked for. */
export interface PullRequest {
  cursor: string | null
  pushMark: string | null
  wipeCount: number
  /** What the server had acknowledged by then, and so what a complete answer includes. */
  sent: OutboxItem[]
}

const WITH_PHOTOS = ['entries', 'bans', 'inspections', 'incidents'] as const
/** A server that says both "stored" and "pending" of a photo must not keep the phone sending it for ever. */
const MAX_TIMES_PHOTOS_LOST = 3

export function startPull({ state, wipeCount, outbox }: Site): PullRequest {
  return { cursor: state.cursor, pushMark: state.pushMark, wipeCount, sent: outbox.items.filter(isSent) }
}

function stateAfter(state: SiteState, request: PullRequest, pull: Pull): SiteState {
  const members = { ...state.members }
  for (const guard of pull.changes.guards.rows) {
    const member = members[guard.id]
    if (member) members[guard.id] = { ...member, guard, pinCheck: guard.active ? member.pinCheck : null }
  }
  return {
    ...state,
    members,
    venue: pull.venue,
    calendar: reuseIfEqual(state.calendar, pull.calendar),
    cursor: pull.cursor,
    version: pull.version,
    firstNight: pull.windows.firstNight,
    pushMark: state.pushMark === request.pushMark ? null : state.pushMark,
    pulledAt: pull.serverTime,
    syncedAt: pull.more ? state.syncedAt : pull.serverTime,
    generation: state.generation + (pull.reset ? 1 : 0),
    hasOldGeneration: pull.more && (state.hasOldGeneration || pull.reset !== null),
    isWiped: false,
  }
}

/** The photos of a record that the server is still waiting for, once this pull is saved. */
function awaitedPhotos({ replica }: Site, { changes }: Pull): (recordId: string) => string[] {
  const arriving = new Map<string, string[]>()
  for (const name of WITH_PHOTOS) {
    for (const id of changes[name].removedIds) arriving.set(id, [])
    for (const row of changes[name].rows) arriving.set(row.id, row.pendingPhotoPaths)
  }
  return (id) =>
    arriving.get(id) ?? WITH_PHOTOS.flatMap((name) => replica.collections[name].synced.get(id)?.pendingPhotoPaths ?? [])
}

/**
 * Lifts the overlay from what this pull includes, and puts away what is wholly delivered. An upload leaves no mark, so
 * a restore that lost only a photo shows only here, as a row that still waits for it.
 */
async function settle(tx: Transaction, site: Site, sent: OutboxItem[], pull: Pull): Promise<void> {
  const awaited = awaitedPhotos(site, pull)
  const changed: OutboxItem[] = []
  const done: OutboxItem[] = []
  for (const asked of sent) {
    const item = site.outbox.get(asked.command.localId)
    if (!item) continue
    if (isDelivered(asked) && isDelivered(item)) {
      const lost = awaited(item.command.localId).filter((path) => item.photoPaths.includes(path))
      const timesPhotosLost = item.timesPhotosLost + 1
      if (lost.length === 0 || timesPhotosLost > MAX_TIMES_PHOTOS_LOST) done.push(item)
      else changed.push({ ...item, status: 'pulled', pendingPhotoPaths: lost, timesPhotosLost })
    } else if (item.status === 'sent') {
      changed.push({ ...item, status: 'pulled' })
    }
  }
  await site.outbox.put(tx, changed)
  await site.outbox.keep(tx, done, pull.serverTime)
}

/** Rows, cursor and outbox change together or not at all. */
export function savePull({ db, clock }: Device, site: Site, request: PullRequest, pull: Pull): Promise<void> {
  return db.write(async (tx) => {
    if (site.wipeCount !== request.wipeCount) return
    const { replica, outbox, state: before } = site
    const state = stateAfter(before, request, pull)
    await site.save(tx, state)
    await saveSetting(tx, 'clock', clock.toSave())

    if (state.firstNight !== before.firstNight) await replica.removeOutside(tx, pull.windows)
    await replica.save(tx, pull.changes, state.generation)
    if (!pull.more && (pull.reset || before.hasOldGeneration)) await replica.removeOlderThan(tx, state.generation)

    if (pull.reset === 'rewound') await outbox.sendAgain(tx)
    else if (!pull.more && request.sent.length > 0) await settle(tx, site, request.sent, pull)
  })
}

/**
 * After the clock has been put back, what was dated ahead of it is dated now. The server would do so on arrival, but by
 * then later records would have earlier times.
 */
export async function undoFutureDates({ db, clock }: Device, { outbox }: Site): Promise<void> {
  const at = clock.now()
  const localIds = outbox.items.filter(({ command }) => command.at > at).map(({ command }) => command.localId)
  if (localIds.length === 0) return
  await db.write((tx) => outbox.change(tx, localIds, (item) => ({ ...item, command: { ...item.command, at } })))
}
