import type { ClockPort } from '@venue-door/client'

/** The true time, shared by a server and its phones. It moves only when told to. */
export class FakeTime {
  private currentMs: number
  private readonly timers = new Set<{ dueMs: number; callback(): void }>()

  constructor(instant: string) {
    this.currentMs = Date.parse(instant)
  }

  nowMs = (): number => this.currentMs

  /** Each timer that is due by then fires once, as on a phone that has slept. */
  advance(ms: number): void {
    this.currentMs += ms
    const due = [...this.timers].filter(({ dueMs }) => dueMs <= this.currentMs).sort((a, b) => a.dueMs - b.dueMs)
    for (const timer of due) if (this.timers.delete(timer)) timer.callback()
  }

  advanceTo(instant: string): void {
    this.advance(Date.parse(instant) - this.currentMs)
  }

  /** A phone's clock for one run of the app. `errorMs` says how wrong its date is at the moment. */
  clockPort(errorMs: () => number = () => 0): ClockPort {
    const startedMs = this.currentMs
    return {
      wallMs: () => this.currentMs + errorMs(),
      monotonicMs: () => this.currentMs - startedMs,
      after: (delayMs, callback) => {
        const timer = { dueMs: this.currentMs + delayMs, callback }
        this.timers.add(timer)
        return () => this.timers.delete(timer)
      },
    }
  }
}
