/** A version and its stamp name one point in a venue's history, so a phone can ask whether that point still exists. */
import { DAY_MS } from '@venue-door/rules'
import { z } from 'zod'
import { type Context, instantAfter } from '../../context'
import type { Db } from '../../db/tables'
import { decodeOpaque, encodeOpaque } from '../../opaque'

export const Point = z.object({ venueId: z.string(), version: z.int().min(0), stamp: z.string() })
export type Point = z.infer<typeof Point>

/** Phones drop their synced data well before this. */
const HISTORY_KEPT_MS = 30 * DAY_MS

export function pointOf({ id, version, stamp }: { id: string; version: number; stamp: string }): Point {
  return { venueId: id, version, stamp }
}

export function toPushMark(point: Point): string {
  return encodeOpaque(point)
}

/** `lost`: the database has gone back to before it. `unknown`: it is another venue's, or too old to tell. */
export async function fateOf(db: Db, head: Point, point: Point | null): Promise<'kept' | 'lost' | 'unknown'> {
  if (point?.venueId !== head.venueId) return 'unknown'
  if (point.version >= head.version)
    return point.version === head.version && point.stamp === head.stamp ? 'kept' : 'lost'
  const noted = await db
    .selectFrom('venueVersions')
    .select('stamp')
    .where('venueId', '=', head.venueId)
    .where('version', '=', point.version)
    .executeTakeFirst()
  if (!noted) return 'unknown'
  return noted.stamp === point.stamp ? 'kept' : 'lost'
}

export async function isPushLost(db: Db, head: Point, pushMark: string | null): Promise<boolean> {
  return pushMark !== null && (await fateOf(db, head, decodeOpaque(Point, pushMark))) === 'lost'
}

/** A venue's newest old version stays, since a phone at a quiet venue is still on it. */
export async function forgetOldHistory({ db, now }: Context): Promise<void> {
  const oldest = await db
    .selectFrom('venueVersions')
    .select((row) => ['venueId', row.fn.max('version').as('version')])
    .where('at', '<', instantAfter(now(), -HISTORY_KEPT_MS))
    .groupBy('venueId')
    .execute()
  for (const { venueId, version } of oldest) {
    for (const table of ['venueVersions', 'tombstones'] as const) {
      await db.deleteFrom(table).where('venueId', '=', venueId).where('version', '<', version).execute()
    }
  }
}
