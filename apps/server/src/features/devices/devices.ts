import type { Guard } from '@venue-door/protocol'
import type { Phone } from '@venue-door/protocol/routes/devices'
import { MINUTE_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import type { Db } from '../../db/tables'
import type { Caller } from '../accounts/caller'

/** A busy phone pulls several times a second, and each write costs a disk flush. */
const PULL_NOTED_EVERY_MS = MINUTE_MS / 2

export function noteSignIn(db: Db, guard: Guard, deviceId: string, now: string): Promise<{ revokedAt: string | null }> {
  return db
    .insertInto('devices')
    .values({ venueId: guard.venueId, id: deviceId, lastGuardId: guard.id, firstSeenAt: now })
    .onConflict((conflict) => conflict.columns(['venueId', 'id']).doUpdateSet({ lastGuardId: guard.id }))
    .returning('revokedAt')
    .executeTakeFirstOrThrow()
}

/** Returns whether the phone's row was due for writing. */
export async function notePull(
  context: Context,
  { venueId, deviceId, guardId }: Caller,
  outbox: { unsentCount: number; oldestUnsentAt: string | null } | undefined,
): Promise<boolean> {
  const now = context.now()
  const upToDate = await context.db
    .selectFrom('devices')
    .select('unsentCount')
    .where((device) => device.and({ venueId, id: deviceId, lastGuardId: guardId }))
    .where((device) => device.between('lastPullAt', instantAfter(now, -PULL_NOTED_EVERY_MS), now))
    .executeTakeFirst()
  if (upToDate && (!outbox || outbox.unsentCount === upToDate.unsentCount)) return false
  const seen = {
    lastGuardId: guardId,
    lastPullAt: now,
    unsentCount: outbox?.unsentCount,
    oldestUnsentAt: outbox?.oldestUnsentAt,
  }
  await context.db
    .insertInto('devices')
    .values({ ...seen, venueId, id: deviceId, firstSeenAt: now })
    .onConflict((conflict) => conflict.columns(['venueId', 'id']).doUpdateSet(seen))
    .execute()
  return true
}

export function listPhones(
  db: Db,
  venueId: string,
): Promise<(Phone & { firstSeenAt: string; oldestUnsentAt: string | null })[]> {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('venueId', '=', venueId)
    .orderBy('lastPullAt', (order) => order.desc().nullsLast())
    .execute()
}
