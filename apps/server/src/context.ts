import type { FastifyBaseLogger } from 'fastify'
import type { Db } from './db/tables'
import type { Nudges } from './features/sync/nudges'
import type { Signer } from './signer'

export interface Clock {
  nowMs(): number
}

/** What every feature is handed. */
export interface Context {
  db: Db
  dataDir: string
  /** The server's time. Nothing reads the system's or the database's clock directly. */
  now(): string
  signer: Signer
  nudges: Nudges
  log: FastifyBaseLogger
}

export function instantAfter(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString()
}
