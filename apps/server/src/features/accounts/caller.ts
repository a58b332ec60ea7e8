import { MESSAGES, Refusal, type Role } from '@venue-door/protocol'
import type { Context } from '../../context'
import { runPrepared } from '../../db/prepared'
import type { SessionClaims, TokenUse } from './tokens'

/** Who is calling, as the database has it now. A token's own `role` and `venueId` are never believed. */
export interface Caller {
  guardId: string
  venueId: string
  timeZone: string
  deviceId: string
  isSupervisor: boolean
  credential: TokenUse
  /** Only an upload credential is let in with any of these three. */
  isDisabled: boolean
  isDeviceRevoked: boolean
  hasOldPassword: boolean
  session: SessionClaims
}

interface Standing {
  venueId: string
  timeZone: string
  role: Role
  active: boolean
  tokenGeneration: number
  hasEnded: boolean
  isDeviceRevoked: boolean
}

const STANDING = `
  select guards.venue_id, time_zone, role, active, token_generation,
    exists (select from ended_sessions where id = $2) as has_ended,
    exists (select from devices where venue_id = guards.venue_id and id = $3 and revoked_at is not null)
      as is_device_revoked
  from guards join accounts on accounts.id = account_id join venues on venues.id = venue_id
  where guards.id = $1`

const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Sign in again')

export function requireGoodStanding(standing: Pick<Caller, 'isDisabled' | 'isDeviceRevoked'>): void {
  if (standing.isDisabled) throw new Refusal('account_disabled', MESSAGES.accountDisabled)
  if (standing.isDeviceRevoked) throw new Refusal('device_revoked', MESSAGES.deviceRevoked)
}

export async function lookUpCaller({ db }: Context, session: SessionClaims, credential: TokenUse): Promise<Caller> {
  const { sub: guardId, sessionId, deviceId } = session
  const [standing] = await runPrepared<Standing>(db, STANDING, [guardId, sessionId, deviceId])
  if (!standing) throw signInAgain()
  const { venueId, timeZone, role, active, isDeviceRevoked } = standing
  const caller: Caller = {
    guardId,
    venueId,
    timeZone,
    deviceId,
    isSupervisor: role === 'supervisor',
    credential,
    isDisabled: !active,
    isDeviceRevoked,
    hasOldPassword: session.generation < standing.tokenGeneration,
    session,
  }
  if (credential === 'upload') return caller
  requireGoodStanding(caller)
  if (standing.hasEnded || caller.hasOldPassword) throw signInAgain()
  return caller
}

export async function identifyCaller(
  context: Context,
  token: string,
  uses: TokenUse[] = ['access', 'upload'],
): Promise<Caller> {
  const session = await context.signer.verify<SessionClaims>(uses, token)
  if (!session) throw signInAgain()
  return lookUpCaller(context, session, session.aud as TokenUse)
}
