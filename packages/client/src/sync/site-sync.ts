import type { Device } from '../device'
import { Couriers } from '../outbox/couriers'
import { type PushEvents, Pusher } from '../outbox/pusher'
import { PhotoCache } from '../photos/photo-cache'
import { Uploader } from '../photos/uploader'
import type { Session } from '../session/session'
import type { Site } from '../site/site'

export interface SiteEvents extends PushEvents {
  onUploaded(): void
}

/** One site's background work. Each part has its own loop, so one that is stuck holds up no other. */
export class SiteSync {
  readonly couriers: Couriers
  readonly pusher: Pusher
  readonly uploader: Uploader
  readonly photoCache: PhotoCache

  constructor(
    device: Device,
    readonly site: Site,
    session: () => Session | null,
    events: SiteEvents,
  ) {
    this.couriers = new Couriers(device, site)
    this.uploader = new Uploader(device, site, this.couriers, events.onUploaded)
    this.photoCache = new PhotoCache(device, site, session)
    this.pusher = new Pusher(device, site, this.couriers, {
      onUnreachable: events.onUnreachable,
      onSent: (authorId, reply) => {
        void this.uploader.loop.run()
        events.onSent(authorId, reply)
      },
    })
  }

  async send(): Promise<void> {
    await Promise.all([this.uploader.loop.run(), this.pusher.loop.run()])
    await this.uploader.loop.run()
  }

  /** Also tries what had been given up on, except what the server has refused. */
  sendEverything(): Promise<void> {
    this.couriers.tryDeadCredentials()
    this.uploader.tryAllAgain()
    this.photoCache.tryAllAgain()
    for (const { status, command } of this.site.outbox.items) {
      if (status === 'keeps-failing') this.pusher.tryAgain(command.localId)
    }
    return this.send()
  }
}
