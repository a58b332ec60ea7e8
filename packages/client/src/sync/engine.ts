import type { Pull } from '@venue-door/protocol/routes/sync'
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, nightStart } from '@venue-door/rules'
import { toInstant } from '../corrected-clock'
import type { Device } from '../device'
import { Loop } from '../loop'
import { Stranded } from '../outbox/couriers'
import { isSent } from '../outbox/item'
import type { PushReply } from '../outbox/pusher'
import { Accounts } from '../session/accounts'
import { listKnownGuards } from '../session/pins'
import type { Session } from '../session/session'
import { Site } from '../site/site'
import { saveSetting } from '../store/settings'
import { connectionAfter, Puller } from './puller'
import { SiteSync } from './site-sync'

const TICK_MS = 10_000
const CHECK_IN_EVERY_MS = MINUTE_MS
const TRY_EVERYTHING_EVERY_MS = 5 * MINUTE_MS
const SENT_KEPT_MS = 72 * HOUR_MS
const WIPE_AFTER_MS = 14 * DAY_MS

/** Decides when each piece of background work runs. */
export class Engine {
  readonly accounts: Accounts
  readonly puller: Puller
  private readonly syncs = new Map<Site, SiteSync>()
  private readonly ticks: Loop
  private readonly checkIns: Loop
  private readonly retries: Loop
  private readonly afterPulls: Loop
  private catchingUp = Promise.resolve()
  private forgottenAtMs = -Infinity

  constructor(private readonly device: Device) {
    this.accounts = new Accounts(device, () => this.puller.noteSessionChange())
    this.puller = new Puller(device, () => this.accounts.session, this.onPulled.bind(this))
    this.ticks = new Loop(device, 'storage', () => this.tick())
    this.checkIns = new Loop(device, 'sync', () => this.checkIn())
    this.afterPulls = new Loop(device, 'storage', () => this.tidyAfterPull())
    this.retries = new Loop(device, 'sync', async () => {
      void this.sendEverything()
      return TRY_EVERYTHING_EVERY_MS
    })
  }

  /** Resolves once what is too old to show has gone. Nothing waits for the network. */
  async start(sites: Site[]): Promise<void> {
    for (const site of sites) this.syncOf(site)
    await this.wipeStaleSites()
    for (const loop of [this.puller.loop, this.retries, this.checkIns, this.ticks]) void loop.run()
  }

  async siteAt(serverUrl: string, venueId: string): Promise<Site> {
    const known = [...this.syncs.keys()].find((site) => site.api.serverUrl === serverUrl && site.venueId === venueId)
    return this.syncOf(known ?? (await Site.create(this.device, serverUrl, venueId))).site
  }

  syncOf(site: Site): SiteSync {
    const pull = (): void => void (this.sessionAt(site) && this.puller.loop.run())
    const sync =
      this.syncs.get(site) ??
      new SiteSync(this.device, site, () => this.sessionAt(site), {
        onUploaded: pull,
        onUnreachable: pull,
        onSent: (authorId, reply) => {
          pull()
          this.heed(site, authorId, reply).catch((error: unknown) => this.device.reportError('storage', error))
        },
      })
    this.syncs.set(site, sync)
    return sync
  }

  async syncNow(): Promise<void> {
    const { loop } = this.puller
    await Promise.all([loop.run(), this.checkIns.run(), this.sendEverything()])
    await this.catchingUp
    if (this.puller.failure === null) await loop.run()
    await Promise.all([this.ticks.run(), this.afterPulls.run()])
  }

  private sessionAt(site: Site): Session | null {
    const { session } = this.accounts
    return session?.site === site ? session : null
  }

  private async sendEverything(): Promise<void> {
    await Promise.all([...this.syncs.values()].map((sync) => sync.sendEverything()))
  }

  private onPulled({ site }: Session, { reset, changes }: Pull, isReconnection: boolean): void {
    const sync = this.syncOf(site)
    if (isReconnection || reset === 'rewound') this.catchingUp = sync.sendEverything()
    else if (site.outbox.items.some(isSent)) void sync.uploader.loop.run()
    const hasChanged = [changes.bans, changes.entries].some((part) => part.rows.length + part.removedIds.length > 0)
    if (hasChanged || reset || isReconnection || sync.photoCache.isBehind) void sync.photoCache.loop.run()
    void this.afterPulls.run()
  }

  /** Sent records are forgotten only after a pull, which has just shown that the server has not lost them. */
  private async tidyAfterPull(): Promise<null> {
    const { session } = this.accounts
    const { venue, pulledAt } = session?.site.state ?? {}
    if (!session || !venue || !pulledAt || this.puller.failure !== null) return null
    const pulledAtMs = Date.parse(pulledAt)
    if (Math.abs(pulledAtMs - this.forgottenAtMs) >= MINUTE_MS) {
      this.forgottenAtMs = pulledAtMs
      const retentionDays = Math.min(venue.photoRetentionDays, venue.detailsRetentionDays ?? Infinity)
      await session.site.outbox.forgetKept(toInstant(pulledAtMs - Math.min(SENT_KEPT_MS, retentionDays * DAY_MS)))
    }
    await this.device.errorReports.send(session)
    return null
  }

  /** Where nobody is signed in nothing pulls, so this is how a phone hears that it is revoked, or its guard disabled. */
  private async checkIn(): Promise<number> {
    const { accounts, device } = this
    for (const [site, { pusher }] of this.syncs) {
      const { lastGuardId, members } = site.state
      if (this.sessionAt(site) || !lastGuardId) continue
      const guardIds = listKnownGuards(members, device.clock.nowMs()).map(({ guardId }) => guardId)
      // An old venue with nothing left to wipe is left in peace.
      if (site === accounts.site || !site.state.isWiped) guardIds.push(lastGuardId)
      for (const guardId of new Set(guardIds)) {
        const reply = await pusher.checkIn(guardId).catch((error: Error) => error)
        const isReached = !(reply instanceof Error) || reply instanceof Stranded
        if (!accounts.session && site === accounts.site) {
          device.setConnection(isReached ? 'online' : connectionAfter(reply))
        }
        if (!isReached) break
        if (!(reply instanceof Error)) await this.heed(site, guardId, reply)
      }
    }
    return CHECK_IN_EVERY_MS
  }

  /** A signed-in guard's own pull settles their standing, since this reply may be older than their sign-in. */
  private async heed(site: Site, authorId: string, { marks }: PushReply): Promise<void> {
    if (this.sessionAt(site)) return
    const { isWiped, members, lastGuardId } = site.state
    const hasMoreToDrop = Boolean(members[authorId]?.pinCheck) || (!isWiped && authorId === lastGuardId)
    if (marks.includes('device_revoked') && (hasMoreToDrop || !isWiped)) {
      await this.accounts.bar(site, authorId, 'device_revoked')
    } else if (marks.includes('guard_disabled') && hasMoreToDrop) {
      await this.accounts.bar(site, authorId, 'account_disabled')
    }
  }

  private async wipeStaleSites(): Promise<void> {
    for (const site of this.syncs.keys()) {
      const { pulledAt } = site.state
      if (pulledAt && this.device.clock.nowMs() - Date.parse(pulledAt) >= WIPE_AFTER_MS) await site.wipe()
    }
  }

  /** What time alone brings about: a new night, the end of a ban, and the end of what may be kept. */
  private async tick(): Promise<number> {
    const { device } = this
    device.publish()
    await this.wipeStaleSites()
    for (const [site, { photoCache }] of this.syncs) {
      // With a full session the next pull ends the wipe, and what is sent meanwhile is kept as usual.
      if (site.state.isWiped && this.sessionAt(site)?.mode !== 'full') await site.forgetDelivered()
      photoCache.noteNight(site.view()?.night)
    }
    if (device.connection !== 'online' || !this.accounts.session) {
      await device.db.write((tx) => saveSetting(tx, 'clock', device.clock.toSave()))
    }
    const view = this.accounts.site?.view()
    if (!view) return TICK_MS
    const untilNextNightMs = Date.parse(nightStart(view.calendar, addDays(view.night, 1))) - device.clock.nowMs()
    return Math.max(1, Math.min(TICK_MS, untilNextNightMs))
  }
}
