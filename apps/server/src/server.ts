import type { Route } from '@venue-door/protocol'
import type { FastifyInstance } from 'fastify'
import type { DestinationStream } from 'pino'
import type { Clock, Context } from './context'
import type { Database } from './db/connection'
import { migrate } from './db/migrate'
import type { FaceMatcher } from './faces/face-matcher'
import type { Feature } from './feature'
import { createFeatures } from './features'
import type { BackupSettings } from './features/backups/nightly'
import { startNudges } from './features/sync/nudges'
import { createApp, type HttpOptions } from './http/app'
import { createScheduler } from './jobs/scheduler'
import { createLogger, type LogLevel } from './log'
import { createSigner } from './signer'

export interface ServerOptions extends HttpOptions {
  /** The caller opens it, and closes it after the server. */
  database: Database
  dataDir: string
  signingSecret: Uint8Array
  host?: string
  /** 0 takes a free port. With none, the server is reached only through `app.inject`. */
  port?: number
  clock?: Clock
  logLevel?: LogLevel
  logStream?: DestinationStream
  /** With `false`, jobs run only when `runDueJobs` is called. */
  schedulesJobs?: boolean
  /** What opens the nightly backups, for the first venue's set-up to show. */
  recoveryKey?: () => Promise<string | null>
  backups?: BackupSettings
  /** In place of the real one, for tests and the demo. */
  faceMatcher?: FaceMatcher
  /** Features that depend on how the server was started. */
  features?: readonly Feature[]
}

export interface Server {
  app: FastifyInstance
  context: Context
  routes: readonly Route[]
  /** Empty when it is not listening. */
  url: string
  runDueJobs(): Promise<void>
  /** Lets requests and jobs that are under way finish. */
  close(): Promise<void>
}

export async function startServer(options: ServerOptions): Promise<Server> {
  const { database, dataDir, host = '127.0.0.1', port, clock = { nowMs: () => Date.now() } } = options
  const log = createLogger(options.logLevel ?? 'info', options.logStream)
  await migrate(database.db)
  const context: Context = {
    db: database.db,
    dataDir,
    log,
    now: () => new Date(clock.nowMs()).toISOString(),
    signer: await createSigner(options.signingSecret, clock),
    nudges: await startNudges(database, log),
  }
  const features = createFeatures(options)
  const app = await createApp(context, features, options)
  const scheduler = createScheduler(
    context,
    features.flatMap((feature) => feature.jobs ?? []),
  )

  async function close(): Promise<void> {
    await Promise.all([app.close(), scheduler.stop()])
    await Promise.all(features.map((feature) => feature.close?.()))
    await context.nudges.close()
  }

  try {
    await app.ready()
    const url = port === undefined ? '' : await app.listen({ host, port })
    if (options.schedulesJobs ?? true) scheduler.start()
    const routes = features.flatMap((feature) => feature.routes ?? []).map((served) => served.route)
    return { app, context, routes, url, runDueJobs: scheduler.runDue, close }
  } catch (error) {
    await close()
    throw error
  }
}
