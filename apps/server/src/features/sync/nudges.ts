import { EventEmitter } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import type { FastifyBaseLogger } from 'fastify'
import { sql } from 'kysely'
import type { Database } from '../../db/connection'

export interface Nudges {
  /** Tells the venue's phones, on every server process, to pull. */
  send(venueId: string): void
  /** Returns a function that unsubscribes. */
  subscribe(venueId: string, onNudge: () => void): () => void
  close(): Promise<void>
}

const CHANNEL = 'venue_changed'
const GATHER_MS = 40

/**
 * NOTIFY inside a writing transaction holds one lock for the whole database until its commit reaches the disk, which
 * would queue every venue behind every other. So nudges follow the commit, and a burst shares one statement. One that
 * is lost to a crash costs only the wait for the phones' next poll.
 */
export async function startNudges(database: Database, log: FastifyBaseLogger): Promise<Nudges> {
  const listeners = new EventEmitter().setMaxListeners(0)
  const waiting = new Set<string>()
  let sending: Promise<void> | null = null

  const nudgeAll = (): void => {
    for (const venueId of listeners.eventNames()) listeners.emit(venueId)
  }
  const stopListening = await database.listen(CHANNEL, (venueId) => listeners.emit(venueId), nudgeAll)

  async function sendWaiting(): Promise<void> {
    while (waiting.size > 0) {
      const venueIds = [...waiting]
      waiting.clear()
      await sql`select pg_notify(${CHANNEL}, id) from unnest(${venueIds}::text[]) as id`
        .execute(database.db)
        .catch((error: unknown) => log.warn({ err: error }, 'phones could not be nudged'))
      await sleep(GATHER_MS)
    }
    sending = null
  }

  return {
    send(venueId) {
      waiting.add(venueId)
      sending ??= sendWaiting()
    },
    subscribe(venueId, onNudge) {
      listeners.on(venueId, onNudge)
      return () => listeners.off(venueId, onNudge)
    },
    async close() {
      await sending
      await stopListening()
    },
  }
}
