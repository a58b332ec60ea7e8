import { Refusal, type RouteInput, type RouteOutput } from '@venue-door/protocol'
import type { uploadLinksRoute } from '@venue-door/protocol/routes/photos'
import type { pushRoute } from '@venue-door/protocol/routes/sync'
import { isRefusal } from '../api'
import type { Device } from '../device'
import type { Session } from '../session/session'
import type { Site } from '../site/site'

type UploaderRoute = typeof pushRoute | typeof uploadLinksRoute

/** Thrown where there turns out to be no credential that can send an author's records. */
export class Stranded extends Error {}

const DEAD_CREDENTIAL = 'Its guard must sign in on this phone again, or a supervisor can send it for them'

/** Sends as each author: with their own upload credential, or through a supervisor who has taken that on. */
export class Couriers {
  /** Why each author's credential is taken for dead. A new map after each change. */
  stranded: ReadonlyMap<string, string> = new Map()
  private readonly onTrial = new Set<string>()
  private readonly supervisors = new Map<string, Session>()

  constructor(
    private readonly device: Device,
    private readonly site: Site,
  ) {}

  canSendFor(authorId: string): boolean {
    return !this.stranded.has(authorId) || this.onTrial.has(authorId) || this.supervisorFor(authorId) !== undefined
  }

  /** A server with a wrong date rejects good credentials, so dead ones get another try now and then. */
  tryDeadCredentials(): void {
    for (const authorId of this.stranded.keys()) this.onTrial.add(authorId)
  }

  sendThrough(supervisor: Session, authorId: string): void {
    this.supervisors.set(authorId, supervisor)
  }

  /** The author has a new credential, or their old one works after all. */
  revive(authorId: string): void {
    if (this.stranded.has(authorId)) this.setStranded(authorId, null)
  }

  async call<R extends UploaderRoute>(
    authorId: string,
    route: R,
    body: RouteInput<R>['body'],
  ): Promise<RouteOutput<R>> {
    const supervisor = this.supervisorFor(authorId)
    try {
      if (supervisor) return await supervisor.call(route, { body: { ...body, onBehalfOf: authorId } } as RouteInput<R>)
      const token = await this.site.readToken('upload', authorId)
      if (!token) throw new Refusal('unauthenticated', DEAD_CREDENTIAL)
      const reply = await this.site.api.call(route, { body } as RouteInput<R>, { token })
      this.revive(authorId)
      return reply
    } catch (error) {
      if (supervisor && isRefusal(error, 'forbidden', 'not_found')) this.setStranded(authorId, error.message)
      else if (isRefusal(error, 'unauthenticated')) this.setStranded(authorId, DEAD_CREDENTIAL)
      else throw error
      throw new Stranded()
    }
  }

  private supervisorFor(authorId: string): Session | undefined {
    const session = this.supervisors.get(authorId)
    return session?.hasEnded ? undefined : session
  }

  private setStranded(authorId: string, reason: string | null): void {
    const stranded = new Map(this.stranded)
    if (reason) stranded.set(authorId, reason)
    else stranded.delete(authorId)
    this.stranded = stranded
    this.onTrial.delete(authorId)
    this.supervisors.delete(authorId)
    this.device.publish()
  }
}
