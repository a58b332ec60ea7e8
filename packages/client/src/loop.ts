import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'
import type { Device } from './device'

const AFTER_A_FAULT_MS = 10_000

/** 1, 2, 4... seconds. */
export function backOffMs(failures: number, longestMs: number): number {
  return Math.min(longestMs, 1_000 * 2 ** (failures - 1))
}

/** Background work, one round at a time. A round returns how long to wait for the next, or `null` for "until asked". */
export class Loop {
  private running: Promise<void> | null = null
  private following: Promise<void> | null = null
  private cancelTimer: (() => void) | null = null

  constructor(
    private readonly device: Device,
    private readonly faultKind: ErrorReport['kind'],
    private readonly round: () => Promise<number | null>,
  ) {
    device.onClose(() => this.cancelTimer?.())
  }

  /** Resolves after a whole round that began after this call, and never rejects. */
  run(): Promise<void> {
    if (this.device.isClosed) return Promise.resolve()
    if (!this.running) {
      this.running = this.runRound()
      return this.running
    }
    this.following ??= this.running.then(() => {
      this.following = null
      return this.running ?? this.run()
    })
    return this.following
  }

  private async runRound(): Promise<void> {
    this.cancelTimer?.()
    this.cancelTimer = null
    // Lets `run` note this round before any of it happens.
    await undefined
    const delayMs = await this.round().catch((error: unknown) => {
      this.device.reportError(this.faultKind, error)
      return AFTER_A_FAULT_MS
    })
    this.running = null
    if (delayMs === null || this.device.isClosed) return
    this.cancelTimer = this.device.ports.clock.after(delayMs, () => void this.run())
  }
}

/** Works through `items`, `width` at a time. After `work` returns false, no more are begun. */
export async function inParallel<Item>(
  items: readonly Item[],
  width: number,
  work: (item: Item) => Promise<boolean>,
): Promise<boolean> {
  let next = 0
  let mayGoOn = true
  async function worker(): Promise<void> {
    while (mayGoOn && next < items.length) {
      if (!(await work(items[next++] as Item))) mayGoOn = false
    }
  }
  await Promise.all(Array.from({ length: width }, worker))
  return mayGoOn
}
