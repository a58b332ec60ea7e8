import { COMMAND_ACCESS, type CommandType, type Mark, MESSAGES, Refusal } from '@venue-door/protocol'
import type { Db } from '../../db/tables'
import { type Caller, requireGoodStanding } from '../accounts/caller'

/** Whose records a push or an upload carries. */
export interface Author {
  guardId: string
  deviceId: string
  isSupervisor: boolean
  /** What a supervisor should know about how the records arrived. */
  marks: Mark[]
}

export function requireMaySend({ isSupervisor, marks }: Author, type: CommandType): void {
  const access = COMMAND_ACCESS[type]
  if (access === 'uploader') return
  requireGoodStanding({
    isDisabled: marks.includes('guard_disabled'),
    isDeviceRevoked: marks.includes('device_revoked'),
  })
  if (marks.includes('old_password')) throw new Refusal('unauthenticated', 'Sign in again, and then try this again')
  if (access === 'supervisor' && !isSupervisor) throw new Refusal('forbidden', MESSAGES.forbidden)
}

export async function authorOf(db: Db, caller: Caller, onBehalfOf: string | undefined): Promise<Author> {
  const { guardId, deviceId, isSupervisor } = caller
  if (!onBehalfOf || onBehalfOf === guardId) {
    const marks: Mark[] = []
    if (caller.isDisabled) marks.push('guard_disabled')
    if (caller.isDeviceRevoked) marks.push('device_revoked')
    if (caller.hasOldPassword) marks.push('old_password')
    return { guardId, deviceId, isSupervisor, marks }
  }
  if (!isSupervisor || caller.credential !== 'access') throw new Refusal('forbidden', MESSAGES.forbidden)
  const guard = await db
    .selectFrom('guards')
    .select(['active', 'role'])
    .where('id', '=', onBehalfOf)
    .where('venueId', '=', caller.venueId)
    .executeTakeFirst()
  if (!guard) throw new Refusal('not_found', 'This venue has no such guard', 'onBehalfOf')
  const marks: Mark[] = guard.active ? ['sent_on_behalf'] : ['sent_on_behalf', 'guard_disabled']
  return { guardId: onBehalfOf, deviceId, isSupervisor: guard.role === 'supervisor', marks }
}
