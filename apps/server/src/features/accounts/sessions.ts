import { MESSAGES, Refusal, type RouteOutput } from '@venue-door/protocol'
import type { refreshRoute, Session } from '@venue-door/protocol/routes/auth'
import type { Context } from '../../context'
import type { Db } from '../../db/tables'
import { noteSignIn } from '../devices/devices'
import { identifyCaller, requireGoodStanding } from './caller'
import { readGuard } from './guards'
import { isRightPassword } from './passwords'
import { throttled } from './throttle'
import { type SessionClaims, signSession, signToken } from './tokens'

/** For a guard who has proved who they are. It refuses a disabled guard and a revoked phone. */
export async function startSession(
  context: Context,
  guardId: string,
  deviceId: string,
  db: Db = context.db,
): Promise<Session> {
  const guard = await readGuard(db, guardId)
  requireGoodStanding({ isDisabled: !guard.active, isDeviceRevoked: false })
  const { revokedAt } = await noteSignIn(db, guard, deviceId, context.now())
  requireGoodStanding({ isDisabled: false, isDeviceRevoked: revokedAt !== null })
  const { tokenGeneration } = await db
    .selectFrom('accounts')
    .select('tokenGeneration')
    .where('id', '=', guard.accountId)
    .executeTakeFirstOrThrow()
  return signSession(context, guard, { deviceId, generation: tokenGeneration })
}

/** The id of the guard whose password this is. */
export async function checkPassword(
  context: Context,
  { email, password, address }: { email: string; password: string; address: string },
): Promise<string> {
  const account = await context.db
    .selectFrom('accounts')
    .innerJoin('guards', 'guards.accountId', 'accounts.id')
    .select(['guards.id as guardId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst()
  const isRight = await throttled(context, { email, address }, () => isRightPassword(account?.passwordHash, password))
  if (!account || !isRight) throw new Refusal('wrong_credentials', MESSAGES.wrongCredentials)
  return account.guardId
}

export async function refreshSession(
  context: Context,
  refreshToken: string,
): Promise<RouteOutput<typeof refreshRoute>> {
  const { guardId, session } = await identifyCaller(context, refreshToken, ['refresh'])
  const guard = await readGuard(context.db, guardId)
  return { accessToken: await signToken(context, 'access', guard, session), guard, serverTime: context.now() }
}

export async function endSession(context: Context, refreshToken: string): Promise<void> {
  const session = await context.signer.verify<SessionClaims>(['refresh'], refreshToken)
  if (!session) return
  await context.db
    .insertInto('endedSessions')
    .values({ id: session.sessionId, endedAt: context.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}
