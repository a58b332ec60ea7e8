import { Refusal } from '@venue-door/protocol'
import { ERROR_NAMES, ErrorReport, reportErrorsRoute } from '@venue-door/protocol/routes/diagnostics'
import { HOUR_MS } from '@venue-door/rules'
import type { Device } from './device'
import type { Session } from './session/session'
import { saveSetting } from './store/settings'

const MAX_QUEUED = 50
const MAX_FRAMES = 10
const SAME_FAULT_EVERY_MS = HOUR_MS
const FRAME = /(?:^\s+at .*|@.*):(\d{1,8}):(\d{1,8})\)?$/

/** A stack begins with the name and the message, which can hold anything, so those are cut out before numbers are read. */
function framesOf({ stack = '', name, message }: Error): ErrorReport['frames'] {
  const lines = stack.replace(name, '').replace(message, '').split('\n')
  const positions = lines.map((line) => FRAME.exec(line)).filter((match) => match !== null)
  return positions.slice(0, MAX_FRAMES).map(([, line, column]) => ({ line: Number(line), column: Number(column) }))
}

export function safeFieldsOf(error: unknown): Pick<ErrorReport, 'errorName' | 'code' | 'frames'> {
  if (!(error instanceof Error)) return { errorName: 'other', code: null, frames: [] }
  return {
    errorName: ERROR_NAMES.find((name) => name === error.name) ?? 'other',
    code: error instanceof Refusal ? error.code : null,
    frames: framesOf(error),
  }
}

/** Faults wait here, across restarts, for the venue's own server. */
export class ErrorReports {
  private queue: ErrorReport[] = []
  private readonly lastSeenMs = new Map<string, number>()

  constructor(private readonly device: Device) {}

  resume(saved: ErrorReport[] = []): void {
    this.queue = saved
  }

  add(kind: ErrorReport['kind'], error: unknown): void {
    const { platform, appVersion, clock } = this.device.ports
    const fields = { kind, ...safeFieldsOf(error) }
    const fault = JSON.stringify({ ...fields, frames: fields.frames[0] })
    if (clock.monotonicMs() - (this.lastSeenMs.get(fault) ?? -Infinity) < SAME_FAULT_EVERY_MS) return
    this.lastSeenMs.set(fault, clock.monotonicMs())
    const report = ErrorReport.safeParse({ ...fields, at: this.device.clock.now(), platform, appVersion })
    if (report.success) void this.keep([...this.queue, report.data].slice(-MAX_QUEUED))
  }

  /** What cannot be sent now waits for the next try. */
  async send(session: Session): Promise<void> {
    const reports = this.queue
    if (reports.length === 0) return
    const reply = await session.call(reportErrorsRoute, { body: { reports } }).catch(() => null)
    if (reply) await this.keep(this.queue.filter((report) => !reports.includes(report)))
  }

  private async keep(queue: ErrorReport[]): Promise<void> {
    this.queue = queue
    // Storage may be the very thing that failed, and the reports can still go from memory.
    await this.device.db.write((tx) => saveSetting(tx, 'errorReports', this.queue)).catch(() => undefined)
  }
}
