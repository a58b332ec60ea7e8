import { type Command, parseCommand, type RouteOutput } from '@venue-door/protocol'
import type { PushResult, pushRoute } from '@venue-door/protocol/routes/sync'
import type { Call } from '../../http/route'
import { readVenueRow } from '../venue/queries'
import { applyCommands, type Handlers } from './apply-commands'
import { authorOf } from './author'
import { isPushLost, pointOf, toPushMark } from './history'

function read(sent: unknown): { localId: string; command?: Command; problem?: string } {
  const { localId } = (sent ?? {}) as { localId?: unknown }
  return { localId: typeof localId === 'string' ? localId : '', ...parseCommand(sent) }
}

export async function push(
  { context, caller, body }: Call<typeof pushRoute>,
  handlers: Handlers,
): Promise<RouteOutput<typeof pushRoute>> {
  const { db } = context
  const { venueId } = caller
  const author = await authorOf(db, caller, body.onBehalfOf)
  const sent = body.commands.map(read)
  const commands = sent.flatMap(({ command }) => command ?? [])
  const { problems, point } = await applyCommands({ context, handlers, venueId, author }, commands)

  const results = sent.map(({ localId, command, problem }): PushResult => {
    const message = command ? problems.get(command) : problem
    return message === undefined ? { localId, status: 'applied' } : { localId, status: 'refused', message }
  })
  const head = point ?? pointOf(await readVenueRow(db, venueId))
  // A newer mark would hide that the earlier push is gone, so the phone keeps the lost one until it pulls.
  const lostMark = (await isPushLost(db, head, body.pushMark)) ? body.pushMark : null
  return { results, version: head.version, pushMark: lostMark ?? toPushMark(head), marks: author.marks }
}
