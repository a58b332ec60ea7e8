import { COMMAND_ACCESS, type Command, MESSAGES, parseCommand, type RouteOutput } from '@venue-door/protocol'
import type { PushResult, pushRoute } from '@venue-door/protocol/routes/sync'
import type { Call } from '../../http/route'
import { readVenueRow } from '../venue/queries'
import { applyCommands, type Handlers } from './apply-commands'
import { type Author, authorOf } from './author'
import { isPushLost, pointOf, toPushMark } from './history'

function whyNotAllowed({ type }: Command, { isSupervisor, marks }: Author): string | null {
  const access = COMMAND_ACCESS[type]
  if (access === 'uploader') return null
  if (marks.includes('guard_disabled')) return MESSAGES.accountDisabled
  if (marks.includes('device_revoked')) return MESSAGES.deviceRevoked
  return access === 'supervisor' && !isSupervisor ? MESSAGES.forbidden : null
}

function admit(sent: unknown, author: Author): { localId: string; command?: Command; problem?: string } {
  const { localId } = (sent ?? {}) as { localId?: unknown }
  const parsed = parseCommand(sent)
  const problem = 'command' in parsed ? whyNotAllowed(parsed.command, author) : null
  return { localId: typeof localId === 'string' ? localId : '', ...(problem ? { problem } : parsed) }
}

export async function push(
  { context, caller, body }: Call<typeof pushRoute>,
  handlers: Handlers,
): Promise<RouteOutput<typeof pushRoute>> {
  const { db } = context
  const { venueId } = caller
  const author = await authorOf(db, caller, body.onBehalfOf)
  const admitted = body.commands.map((sent) => admit(sent, author))
  const commands = admitted.flatMap(({ command }) => command ?? [])
  const { problems, point } = await applyCommands({ context, handlers, venueId, author }, commands)

  const results = admitted.map(({ localId, command, problem }): PushResult => {
    const message = command ? problems.get(command) : problem
    return message === undefined ? { localId, status: 'applied' } : { localId, status: 'refused', message }
  })
  const head = point ?? pointOf(await readVenueRow(db, venueId))
  // A newer mark would hide that the earlier push is gone, so the phone keeps the lost one until it pulls.
  const lostMark = (await isPushLost(db, head, body.pushMark)) ? body.pushMark : null
  return { results, version: head.version, pushMark: lostMark ?? toPushMark(head) }
}
