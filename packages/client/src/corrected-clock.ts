import { MINUTE_MS } from '@venue-door/rules'
import type { SyncStatus } from './door-client'
import type { ClockPort } from './ports'

export interface SavedClock {
  /** The server's time less the phone's. */
  offsetMs: number
  /** The latest time that was given out. */
  lastMs: number
  hasJumped: boolean
}

const TOLERANCE_MS = 2 * MINUTE_MS
/** The two clocks tick separately, so they always disagree a little. */
const JITTER_MS = 1_000
/** A leap forward looks just like sleep, so only one as long as a wrong hour or date gets a warning. */
const SUSPECT_LEAP_MS = 55 * MINUTE_MS

export const toInstant = (epochMs: number): string => new Date(epochMs).toISOString()

/** The server's time, as well as the phone can know it. Between syncs it never runs backwards. */
export class CorrectedClock {
  private state: SavedClock = { offsetMs: 0, lastMs: 0, hasJumped: false }
  private lastReading: { wallMs: number; monotonicMs: number }

  constructor(private readonly port: ClockPort) {
    this.lastReading = { wallMs: port.wallMs(), monotonicMs: port.monotonicMs() }
  }

  /** `lastRecordMs` covers a record made after the clock was last saved. */
  resume(saved: SavedClock | undefined, lastRecordMs: number): void {
    const { offsetMs = 0, lastMs = 0, hasJumped = false } = saved ?? {}
    this.state = { offsetMs, hasJumped, lastMs: Math.max(lastMs, lastRecordMs) }
    this.absorb(Math.min(0, this.port.wallMs() + offsetMs - this.state.lastMs))
  }

  nowMs(): number {
    const reading = { wallMs: this.port.wallMs(), monotonicMs: this.port.monotonicMs() }
    const passedMs = reading.monotonicMs - this.lastReading.monotonicMs
    const leapMs = Math.round(reading.wallMs - this.lastReading.wallMs - passedMs)
    this.lastReading = reading

    const { state } = this
    const isPutRight = state.offsetMs > TOLERANCE_MS && Math.abs(leapMs - state.offsetMs) < TOLERANCE_MS
    if (leapMs < -JITTER_MS || isPutRight) this.absorb(leapMs)
    else if (leapMs > SUSPECT_LEAP_MS) state.hasJumped = true
    state.lastMs = Math.max(state.lastMs, Math.floor(reading.wallMs + state.offsetMs))
    return state.lastMs
  }

  now(): string {
    return toInstant(this.nowMs())
  }

  /** The phone's own, uncorrected time. */
  ownNow(): string {
    return toInstant(this.port.wallMs())
  }

  /**
   * The server read its clock at some moment between the asking and now. The time moves only if it is outside what
   * that allows, so a slow reply cannot spoil a good offset.
   */
  learn(serverTime: string, askedAtMs: number): void {
    const nowMs = this.nowMs()
    const earliestMs = Date.parse(serverTime)
    const isPossible = nowMs >= earliestMs && askedAtMs <= earliestMs
    const lastMs = isPossible ? nowMs : earliestMs
    this.state = { offsetMs: lastMs - this.lastReading.wallMs, lastMs, hasJumped: false }
  }

  warning(): SyncStatus['clockWarning'] {
    if (this.state.hasJumped) return 'jumped'
    return Math.abs(this.state.offsetMs) > TOLERANCE_MS ? 'off' : null
  }

  toSave(): SavedClock {
    this.nowMs()
    return { ...this.state }
  }

  /** Carries on as if the phone's clock had not been changed. */
  private absorb(leapMs: number): void {
    this.state.offsetMs -= leapMs
    if (Math.abs(leapMs) > TOLERANCE_MS) this.state.hasJumped = true
  }
}
