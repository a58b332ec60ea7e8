import { LIVE_PATH } from '@venue-door/protocol/routes/sync'
import type { Ports } from '../ports'
import type { Session } from '../session/session'

/** A network that blocks WebSockets is not asked again on every pull. */
const RECONNECT_AFTER_MS = 5_000

/** The WebSocket that says "pull now". Without it, the poll does the same more slowly. */
export class Live {
  private socket: { session: Session; close(): void } | null = null
  private failedAtMs = -Infinity

  constructor(
    private readonly ports: Ports,
    private readonly pull: () => void,
  ) {}

  /** Called after a pull, when the access token is known to be good. */
  keepOpen(session: Session): void {
    const { network, clock } = this.ports
    if (this.socket?.session === session || !session.accessToken) return
    this.close()
    if (clock.monotonicMs() - this.failedAtMs < RECONNECT_AFTER_MS) return

    const socket = { session, close: (): void => undefined }
    let hasSpoken = false
    this.socket = socket
    socket.close = network.listen(session.site.api.serverUrl.replace(/^http/, 'ws') + LIVE_PATH, session.accessToken, {
      onMessage: () => {
        hasSpoken = true
        if (this.socket === socket) this.pull()
      },
      onClose: () => {
        if (this.socket !== socket) return
        this.socket = null
        this.failedAtMs = clock.monotonicMs()
        // The network has gone or the guard has been disabled, and a pull finds out which.
        if (hasSpoken) this.pull()
      },
    })
  }

  close(): void {
    const { socket } = this
    this.socket = null
    socket?.close()
  }
}
