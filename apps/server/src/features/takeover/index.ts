/**
 * A PIN is too short to stand alone, so it signs in only with the takeover token that a password earned on the same
 * phone, and each token allows only a few wrong PINs.
 */
import { Refusal } from '@venue-door/protocol'
import { MAX_WRONG_PINS, PIN_MESSAGES, setPinRoute, takeOverRoute } from '@venue-door/protocol/routes/takeover'
import { DAY_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { type Caller, identifyCaller } from '../accounts/caller'
import { hashPassword, isRightPassword } from '../accounts/passwords'
import { startSession } from '../accounts/sessions'
import { TOKEN_LIFETIME_MS } from '../accounts/tokens'

const setPin = route(setPinRoute, async ({ context, caller: { guardId, deviceId }, body }) => {
  const pinHash = await hashPassword(body.pin)
  await context.db
    .insertInto('pins')
    .values({ guardId, deviceId, pinHash })
    .onConflict((conflict) => conflict.columns(['guardId', 'deviceId']).doUpdateSet({ pinHash }))
    .execute()
  return {}
})

/** The try is counted before it is judged, so a burst of guesses cannot all start before the first is counted. */
async function checkPin({ db, now }: Context, { guardId, deviceId, session }: Caller, pin: string): Promise<void> {
  const stored = await db
    .selectFrom('pins')
    .select('pinHash')
    .where((row) => row.and({ guardId, deviceId }))
    .executeTakeFirst()
  if (!stored) throw new Refusal('not_found', PIN_MESSAGES.needsPassword)

  const tokenId = session.sessionId
  const { count } = await db
    .insertInto('pinTries')
    .values({ tokenId, count: 1, firstAt: now() })
    .onConflict((conflict) =>
      conflict.column('tokenId').doUpdateSet((row) => ({ count: row('pinTries.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow()
  if (count > MAX_WRONG_PINS) throw new Refusal('unauthenticated', PIN_MESSAGES.locked)
  if (!(await isRightPassword(stored.pinHash, pin))) {
    throw new Refusal('wrong_credentials', PIN_MESSAGES.wrong(MAX_WRONG_PINS - count), 'pin')
  }
  await db.deleteFrom('pinTries').where('tokenId', '=', tokenId).execute()
}

const takeOver = route(takeOverRoute, async ({ context, body }) => {
  const caller = await identifyCaller(context, body.takeoverToken, ['takeover']).catch((error: unknown) => {
    const hasLapsed = error instanceof Refusal && error.code === 'unauthenticated'
    throw hasLapsed ? new Refusal('unauthenticated', PIN_MESSAGES.needsPassword) : error
  })
  await checkPin(context, caller, body.pin)
  return startSession(context, caller.guardId, caller.deviceId)
})

async function forgetOldTries({ db, now }: Context): Promise<void> {
  await db.deleteFrom('pinTries').where('firstAt', '<', instantAfter(now(), -TOKEN_LIFETIME_MS.takeover)).execute()
}

export const takeover: Feature = {
  routes: [setPin, takeOver],
  jobs: [{ name: 'takeover.forget-old-tries', everyMs: DAY_MS, run: forgetOldTries }],
}
