import type { Command, CommandType, Origin } from '@venue-door/protocol'
import type { VenueWrite } from '../venue/write-venue'

export interface Arrival<T extends CommandType = CommandType> {
  command: Command<T>
  origin: Origin
}

export interface CommandHandler {
  types: readonly CommandType[]
  apply(write: VenueWrite, arrivals: never[]): Promise<void>
}

/**
 * Handles a run of neighbouring commands at once, in the phone's order; replays never reach it. Where it throws a
 * `Refusal`, the write is rolled back and tried again in smaller runs, until the command at fault is refused alone.
 */
export function handleRun<T extends CommandType>(
  types: readonly T[],
  apply: (write: VenueWrite, arrivals: Arrival<T>[]) => Promise<void>,
): CommandHandler {
  return { types, apply }
}

export function handleEach<T extends CommandType>(
  type: T,
  apply: (write: VenueWrite, arrival: Arrival<T>) => Promise<void>,
): CommandHandler {
  return handleRun([type], async (write, arrivals) => {
    for (const arrival of arrivals) await apply(write, arrival)
  })
}
