import { Refusal, type Route, type RouteInput, type RouteOutput } from '@venue-door/protocol'
import { refreshRoute } from '@venue-door/protocol/routes/auth'
import { takeOverRoute } from '@venue-door/protocol/routes/takeover'
import { isRefusal } from '../api'
import type { SignedIn, SignedOut } from '../door-client'
import type { Site } from '../site/site'

export interface Credentials {
  accessToken: string | null
  refreshToken: string | null
  /** After an offline takeover the PIN stands in for the tokens, until the server has seen it. */
  unconfirmedPin: string | null
  isRejected: boolean
}

export interface SessionEvents {
  onChange(session: Session): Promise<void>
  onEnded(session: Session, reason: SignedOut['reason']): Promise<void>
}

export const NO_CREDENTIALS: Credentials = {
  accessToken: null,
  refreshToken: null,
  unconfirmedPin: null,
  isRejected: false,
}

const RENEW_TIMEOUT_MS = 10_000

export const signInAgain = (): Refusal => new Refusal('unauthenticated', 'Sign in again')

export async function confirmPin(site: Site, guardId: string, pin: string, timeoutMs: number): Promise<Credentials> {
  const takeoverToken = (await site.readToken('takeover', guardId)) ?? ''
  const reply = await site.api.call(takeOverRoute, { body: { takeoverToken, pin } }, { timeoutMs })
  await site.saveToken('upload', guardId, reply.uploadToken)
  await site.updateMember(guardId, () => ({ guard: reply.guard }))
  return { ...NO_CREDENTIALS, accessToken: reply.accessToken, refreshToken: reply.refreshToken }
}

/** One guard's time on the phone. Only the server's own word ends or limits it: a network failure never does. */
export class Session {
  hasEnded = false
  private renewing: Promise<void> | null = null

  constructor(
    readonly site: Site,
    readonly guardId: string,
    public credentials: Credentials,
    private readonly events: SessionEvents,
  ) {}

  get accessToken(): string | null {
    return this.credentials.accessToken
  }

  get mode(): SignedIn['mode'] {
    if (this.credentials.isRejected) return 'read-only'
    return this.credentials.unconfirmedPin ? 'door-only' : 'full'
  }

  async call<R extends Route>(route: R, input: RouteInput<R>, timeoutMs?: number): Promise<RouteOutput<R>> {
    const send = (): Promise<RouteOutput<R>> => {
      if (this.hasEnded || !this.accessToken) throw signInAgain()
      return this.site.api.call(route, input, { token: this.accessToken, timeoutMs })
    }
    const token = this.accessToken
    if (token) {
      try {
        return await send()
      } catch (error) {
        // A route can say "disabled" of another guard, so it is the refresh that settles whose standing is meant.
        if (!isRefusal(error, 'unauthenticated', 'account_disabled', 'device_revoked')) throw error
      }
    }
    if (this.accessToken === token) {
      this.renewing ??= this.renew().finally(() => {
        this.renewing = null
      })
      await this.renewing
    }
    return send()
  }

  private async renew(): Promise<void> {
    const { site, guardId } = this
    const { refreshToken, unconfirmedPin } = this.credentials
    try {
      if (this.hasEnded) throw signInAgain()
      if (unconfirmedPin) return await this.change(await confirmPin(site, guardId, unconfirmedPin, RENEW_TIMEOUT_MS))
      if (!refreshToken) throw signInAgain()
      const reply = await site.api.call(refreshRoute, { body: { refreshToken } }, { timeoutMs: RENEW_TIMEOUT_MS })
      await this.change({ ...NO_CREDENTIALS, accessToken: reply.accessToken, refreshToken })
    } catch (error) {
      if (isRefusal(error, 'account_disabled', 'device_revoked')) {
        await this.events.onEnded(this, error.code as SignedOut['reason'])
      } else if (isRefusal(error, 'wrong_credentials')) {
        await site.updateMember(guardId, () => ({ pinCheck: null }))
        await this.events.onEnded(this, null)
      } else if (isRefusal(error, 'unauthenticated', 'not_found')) {
        if (error.code === 'not_found') await site.updateMember(guardId, () => ({ pinCheck: null }))
        // The refresh token stays and is tried again, since a server with a wrong date rejects good ones.
        if (this.mode !== 'read-only') await this.change({ ...NO_CREDENTIALS, refreshToken, isRejected: true })
        throw signInAgain()
      }
      throw error
    }
  }

  private change(credentials: Credentials): Promise<void> {
    this.credentials = credentials
    return this.events.onChange(this)
  }
}
