/**
 * Tokens are signed, and the database lists only what has ended. So restoring last night's backup does not sign out
 * the guards who came on since, or strand what their phones hold.
 */
import { randomUUID } from 'node:crypto'
import type { Guard } from '@venue-door/protocol'
import type { Session } from '@venue-door/protocol/routes/auth'
import { TAKEOVER_DAYS } from '@venue-door/protocol/routes/takeover'
import { DAY_MS, MINUTE_MS } from '@venue-door/rules'
import type { Context } from '../../context'

export const TOKEN_LIFETIME_MS = {
  access: 15 * MINUTE_MS,
  refresh: 180 * DAY_MS,
  upload: 365 * DAY_MS,
  takeover: TAKEOVER_DAYS * DAY_MS,
} as const
export type TokenUse = keyof typeof TOKEN_LIFETIME_MS

export interface SessionClaims {
  /** The guard. */
  sub: string
  sessionId: string
  deviceId: string
  /** The account's `tokenGeneration` at sign-in. */
  generation: number
}

export function signToken(context: Context, use: TokenUse, guard: Guard, claims: SessionClaims): Promise<string> {
  const { sub, sessionId, deviceId, generation } = claims
  const payload = { sub, sessionId, deviceId, generation, venueId: guard.venueId, role: guard.role }
  return context.signer.sign(use, payload, TOKEN_LIFETIME_MS[use])
}

export async function signSession(
  context: Context,
  guard: Guard,
  { deviceId, generation }: Pick<SessionClaims, 'deviceId' | 'generation'>,
): Promise<Session> {
  const claims = { sub: guard.id, sessionId: randomUUID(), deviceId, generation }
  const sign = (use: TokenUse): Promise<string> => signToken(context, use, guard, claims)
  const [accessToken, refreshToken, uploadToken] = await Promise.all([sign('access'), sign('refresh'), sign('upload')])
  // With an id of its own, it outlives the session's sign-out.
  const takeoverToken = await signToken(context, 'takeover', guard, { ...claims, sessionId: randomUUID() })
  return { accessToken, refreshToken, uploadToken, takeoverToken, guard, serverTime: context.now() }
}
