import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'
import { CorrectedClock } from './corrected-clock'
import type { SyncStatus } from './door-client'
import { ErrorReports } from './error-reports'
import type { Ports } from './ports'
import { Database } from './store/database'

/** What every part of the client is handed. */
export class Device {
  readonly db: Database
  readonly clock: CorrectedClock
  readonly errorReports: ErrorReports
  connection: SyncStatus['connection'] = 'connecting'
  isClosed = false
  /** Shows the app whatever has changed. It follows every commit. */
  publish: () => void = () => undefined
  private readonly closers: (() => void)[] = []

  constructor(readonly ports: Ports) {
    this.db = new Database(ports.sql, () => this.publish())
    this.clock = new CorrectedClock(ports.clock)
    this.errorReports = new ErrorReports(this)
  }

  setConnection(connection: SyncStatus['connection']): void {
    this.connection = connection
    this.publish()
  }

  reportError(kind: ErrorReport['kind'], error: unknown): void {
    if (!this.isClosed) this.errorReports.add(kind, error)
  }

  onClose(stop: () => void): void {
    this.closers.push(stop)
  }

  close(): Promise<void> {
    this.isClosed = true
    this.publish = () => undefined
    for (const stop of this.closers.splice(0)) stop()
    return this.db.close()
  }
}
