import { Id } from '@venue-door/protocol'
import { COLLECTION_NAMES, type CollectionName, type Pull, REPORT_NIGHTS } from '@venue-door/protocol/routes/sync'
import { addDays, nightStart, tradingNight } from '@venue-door/rules'
import { z } from 'zod'
import type { Context } from '../../context'
import type { Db } from '../../db/tables'
import { decodeOpaque, encodeOpaque } from '../../opaque'
import { guardSource } from '../accounts/guards'
import { banSource } from '../bans/queries'
import { entrySource } from '../entries/queries'
import { incidentSource } from '../incidents/queries'
import { inspectionSource } from '../inspections'
import { counterEventSource } from '../occupancy/occupancy'
import { venueCalendar } from '../venue/calendar'
import { readVenueRow, withOccupancy } from '../venue/queries'
import { fateOf, isPushLost, Point, pointOf } from './history'
import { type PullScope, type PullSource, ROWS_PER_PULL } from './pull-source'

const SOURCES: { [Name in CollectionName]: PullSource<Name> } = {
  guards: guardSource,
  bans: banSource,
  entries: entrySource,
  counterEvents: counterEventSource,
  inspections: inspectionSource,
  incidents: incidentSource,
}

/** Each collection has been sent up to `point`, except those that a full page cut short. */
const Cursor = z.object({
  point: Point,
  firstNight: z.string(),
  unfinished: z.partialRecord(z.enum(COLLECTION_NAMES), z.object({ version: z.int(), id: Id })),
})
type Cursor = z.infer<typeof Cursor>

type Scope = Omit<PullScope, 'position'>
type Changes = { rows: { id: string; version: number }[]; removedIds: string[] }

async function removalsSince({ db, venueId }: Scope, name: CollectionName, version: number): Promise<string[]> {
  const departures = (await SOURCES[name].departures?.(db, venueId, version)) ?? []
  return departures.map(({ id }) => id)
}

function tombstonesSince({ db, venueId }: Scope, version: number): Promise<{ collection: string; recordId: string }[]> {
  return db.selectFrom('tombstones').selectAll().where('venueId', '=', venueId).where('version', '>', version).execute()
}

async function readChanges(scope: Scope, head: Point, from: Cursor | null): Promise<Record<CollectionName, Changes>> {
  const since = from?.point.version ?? 0
  const hasMoved = since < head.version
  const mayHaveRemovals = hasMoved && from !== null
  const tombstones = mayHaveRemovals ? await tombstonesSince(scope, since) : []
  const changes = {} as Record<CollectionName, Changes>
  for (const name of COLLECTION_NAMES) {
    const position = from?.unfinished[name] ?? { version: since, id: null }
    const rows = hasMoved || position.id ? await SOURCES[name].rows({ ...scope, position }) : []
    const buried = tombstones.filter(({ collection }) => collection === name).map(({ recordId }) => recordId)
    const removedIds = new Set(mayHaveRemovals ? [...buried, ...(await removalsSince(scope, name, since))] : [])
    for (const { id } of rows) removedIds.delete(id)
    changes[name] = { rows, removedIds: [...removedIds] }
  }
  return changes
}

interface PullRequest {
  cursor: string | null
  pushMark: string | null
}

async function readSnapshot(db: Db, venueId: string, request: PullRequest, now: string): Promise<Pull> {
  const venue = await readVenueRow(db, venueId)
  const head = pointOf(venue)
  const calendar = venueCalendar(venue, now)
  const tonight = tradingNight(calendar, now)
  const firstNight = addDays(tonight, -1)
  const reportsSince = nightStart(calendar, addDays(tonight, -REPORT_NIGHTS))

  const cursor = request.cursor === null ? null : decodeOpaque(Cursor, request.cursor)
  const fate = await fateOf(db, head, cursor?.point ?? null)
  const isRewound = fate === 'lost' || (await isPushLost(db, head, request.pushMark))
  // After the date is put back, the phone lacks rows that it had dropped as too old.
  const from = cursor && !isRewound && fate === 'kept' && cursor.firstNight <= firstNight ? cursor : null

  // Tomorrow too, since a record can arrive from a process whose clock has passed 06:00 a moment before this one's.
  const nights = [firstNight, tonight, addDays(tonight, 1)]
  const changes = await readChanges({ db, venueId, nights, reportsSince }, head, from)
  const unfinished: Cursor['unfinished'] = {}
  for (const name of COLLECTION_NAMES) {
    const last = changes[name].rows[ROWS_PER_PULL - 1]
    if (last) unfinished[name] = { version: last.version, id: last.id }
  }
  const partlySent = Object.values(unfinished).map(({ version }) => version)
  return {
    cursor: encodeOpaque({ point: head, firstNight, unfinished } satisfies Cursor),
    version: Math.min(head.version, ...partlySent.map((version) => version - 1)),
    more: partlySent.length > 0,
    reset: isRewound ? 'rewound' : from ? null : 'fresh',
    serverTime: now,
    venue: await withOccupancy(db, venue, now),
    calendar,
    windows: { firstNight, reportsSince },
    changes: changes as unknown as Pull['changes'],
  }
}

export function pull(context: Context, venueId: string, request: PullRequest): Promise<Pull> {
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((db) => readSnapshot(db, venueId, request, context.now()))
}
