import { Instant, Refusal } from '@venue-door/protocol'
import { type Pull, pullRoute } from '@venue-door/protocol/routes/sync'
import { isRefusal } from '../api'
import type { Device } from '../device'
import { type SyncStatus, Unreachable } from '../door-client'
import { backOffMs, Loop } from '../loop'
import { isSent } from '../outbox/item'
import type { Session } from '../session/session'
import { Live } from './live'
import { savePull, startPull, undoFutureDates } from './save-pull'

const POLL_MS = 10_000
const TIMEOUT_MS = 10_000
/** For a large page on a slow network. Most tries stay short, so that a dead network is soon noticed. */
const LONG_TIMEOUT_MS = 60_000
const LONG_TRY_EVERY = 4
const BACKLOG_ITEMS = 50
const BACKLOG_NUDGE_MS = 500

export function connectionAfter(error: unknown): SyncStatus['connection'] {
  if (isRefusal(error, 'app_too_old')) return 'app-too-old'
  return isRefusal(error, 'unauthenticated', 'account_disabled', 'device_revoked') ? 'online' : 'offline'
}

/** Keeps the signed-in guard's venue up to date: on a nudge, after a push, and every ten seconds. */
export class Puller {
  readonly loop: Loop
  readonly live: Live
  /** Why the last round failed, if it did. */
  failure: unknown = null
  /** Resolves once the present session has had its first round. */
  started = Promise.resolve()
  private failures = 0
  private cancelHeldNudge: (() => void) | null = null

  constructor(
    private readonly device: Device,
    private readonly session: () => Session | null,
    private readonly onPulled: (session: Session, pull: Pull, isReconnection: boolean) => void,
  ) {
    this.loop = new Loop(device, 'sync', () => this.round())
    this.live = new Live(device.ports, () => this.onNudge())
    device.onClose(() => {
      this.live.close()
      this.cancelHeldNudge?.()
    })
  }

  /** A round stops the poll when its session ends, so each new session starts it again. */
  noteSessionChange(): void {
    this.live.close()
    this.started = this.loop.run()
  }

  /** Each photo that this phone uploads nudges it too, and a pull for every one would slow a long backlog. */
  private onNudge(): void {
    const backlog = this.session()?.site.outbox.items.length ?? 0
    if (backlog < BACKLOG_ITEMS) {
      void this.loop.run()
      return
    }
    this.cancelHeldNudge ??= this.device.ports.clock.after(BACKLOG_NUDGE_MS, () => {
      this.cancelHeldNudge = null
      void this.loop.run()
    })
  }

  private async round(): Promise<number | null> {
    const { device } = this
    const session = this.session()
    if (!session) return null
    try {
      for (let isLarge = session.site.state.syncedAt === null, more = true; more; isLarge = true) {
        const pull = await this.pullPage(session, isLarge || (this.failures + 1) % LONG_TRY_EVERY === 0)
        if (!pull) return null
        const isReconnection = this.failures > 0
        this.failures = 0
        this.failure = null
        device.setConnection('online')
        this.onPulled(session, pull, isReconnection)
        more = pull.more
      }
      if (!device.isClosed && !session.hasEnded) this.live.keepOpen(session)
      return POLL_MS
    } catch (error) {
      this.failure = error
      this.live.close()
      if (session.hasEnded) return null
      if (!(error instanceof Unreachable)) device.reportError(error instanceof Refusal ? 'sync' : 'storage', error)
      device.setConnection(connectionAfter(error))
      return backOffMs(++this.failures, POLL_MS)
    }
  }

  /** `null` where the session ended meanwhile. */
  private async pullPage(session: Session, isLong: boolean): Promise<Pull | null> {
    const { device } = this
    const { site } = session
    const request = startPull(site)
    const unsent = site.outbox.items.filter((item) => !isSent(item))
    const body = {
      cursor: request.cursor,
      pushMark: request.pushMark,
      device: {
        unsentCount: unsent.length,
        oldestUnsentAt: plausible(unsent[0]?.command.at) ?? null,
        ownTime: plausible(device.clock.ownNow()),
      },
    }
    const askedAtMs = device.clock.nowMs()
    const pull = await session.call(pullRoute, { body }, isLong ? LONG_TIMEOUT_MS : TIMEOUT_MS)
    if (session.hasEnded) return null
    device.clock.learn(pull.serverTime, askedAtMs)
    await undoFutureDates(device, site)
    await savePull(device, site, request, pull)
    return pull
  }
}

/** A wild clock must not get the whole pull refused, since the pull is what corrects it. */
function plausible(instant: string | undefined): string | undefined {
  return Instant.safeParse(instant).data
}
