import { type Command, type CommandType, LIMITS, Refusal } from '@venue-door/protocol'
import { tradingNight } from '@venue-door/rules'
import type { Context } from '../../context'
import { isDataError, sqlState } from '../../db/errors'
import { runPrepared } from '../../db/prepared'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { type Author, requireMaySend } from './author'
import type { Arrival, CommandHandler } from './command-handler'
import { type Point, pointOf } from './history'

export type Handlers = Record<CommandType, CommandHandler>

export interface Batch {
  context: Context
  handlers: Handlers
  venueId: string
  author: Author
}

export interface Applied {
  /** Why each refused command was refused. */
  problems: Map<Command, string>
  /** The last commit, unless nothing was new. */
  point: Point | null
}

/** Rolls back a write that turned out to hold only replays, so that they change nothing, not even the version. */
class NothingNew extends Error {}

/** A version has room for one push's commands, so sequences rise with arrival without a counter of their own. */
const SEQUENCES_PER_VERSION = 2 * LIMITS.commandsPerPush

const ADD_RECEIPTS = `
  insert into receipts (venue_id, local_id, type, marks)
  select $1, local_id, type, $2::text[] from unnest($3::uuid[], $4::text[]) as sent (local_id, type)
  on conflict do nothing returning local_id`

/** Writes the receipts, and returns the commands that had none. */
async function takeNew({ db, venueId }: VenueWrite, { marks }: Author, commands: Command[]): Promise<Command[]> {
  const columns = [commands.map(({ localId }) => localId), commands.map(({ type }) => type)]
  const added = await runPrepared<{ localId: string }>(db, ADD_RECEIPTS, [venueId, marks, ...columns])
  if (added.length === commands.length) return commands

  const receipts = await db
    .selectFrom('receipts')
    .select(['localId', 'type'])
    .where('venueId', '=', venueId)
    .where('localId', 'in', columns[0] ?? [])
    .execute()
  const typeOf = new Map(receipts.map(({ localId, type }) => [localId, type]))
  if (commands.some(({ localId, type }) => typeOf.get(localId) !== type)) {
    throw new Refusal('conflict', 'Another kind of command already has this localId')
  }
  const newIds = new Set(added.map(({ localId }) => localId))
  return commands.filter(({ localId }) => newIds.delete(localId))
}

function arrive(write: VenueWrite, author: Author, sent: Command, index: number): Arrival {
  const { venueId, version, now, calendar } = write
  const command = sent.at > now ? { ...sent, at: now } : sent
  const night = tradingNight(calendar, command.at)
  const sequence = version * SEQUENCES_PER_VERSION + index
  const { guardId, deviceId, marks } = author
  return { command, origin: { venueId, guardId, deviceId, marks, receivedAt: now, night, sequence } }
}

function applyTogether({ context, handlers, venueId, author }: Batch, commands: Command[]): Promise<Point> {
  return writeVenue(context, venueId, async (write) => {
    const runs: { handler: CommandHandler; arrivals: Arrival[] }[] = []
    for (const [index, command] of (await takeNew(write, author, commands)).entries()) {
      requireMaySend(author, command.type)
      const handler = handlers[command.type]
      if (runs.at(-1)?.handler !== handler) runs.push({ handler, arrivals: [] })
      runs.at(-1)?.arrivals.push(arrive(write, author, command, index))
    }
    if (runs.length === 0) throw new NothingNew()
    for (const { handler, arrivals } of runs) await handler.apply(write, arrivals as never[])
    return pointOf(write.venue)
  })
}

/** All in one transaction where it can be. After a refusal it halves the list, keeping the order. */
export async function applyCommands(batch: Batch, commands: Command[]): Promise<Applied> {
  const [first] = commands
  const problems = new Map<Command, string>()
  if (!first) return { problems, point: null }
  try {
    return { problems, point: await applyTogether(batch, commands) }
  } catch (error) {
    if (error instanceof NothingNew) return { problems, point: null }
    if (!(error instanceof Refusal || isDataError(error))) throw error
    if (commands.length === 1) {
      const problem = error instanceof Refusal ? error.message : `The database refused it (code ${sqlState(error)})`
      return { problems: problems.set(first, problem), point: null }
    }
  }
  const half = Math.ceil(commands.length / 2)
  const early = await applyCommands(batch, commands.slice(0, half))
  const late = await applyCommands(batch, commands.slice(half))
  return { problems: new Map([...early.problems, ...late.problems]), point: late.point ?? early.point }
}
