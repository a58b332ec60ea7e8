import type { Origin } from '@venue-door/protocol'
import { tradingNight } from '@venue-door/rules'
import { Api } from '../api'
import type { Device } from '../device'
import type { VenueView } from '../door-client'
import { isDelivered, type OutboxItem } from '../outbox/item'
import { Outbox } from '../outbox/outbox'
import type { Transaction } from '../store/database'
import { FIRST_UNSENT_SEQUENCE } from './overlay'
import { Replica } from './replica'
import { type Member, NEW_SITE, NOTHING_SYNCED, type SiteState } from './site-state'
import { venueViewOf } from './venue-view'

/** The credentials that outlive a sign-out. Neither can read anything. */
type TokenUse = 'upload' | 'takeover'

/** All that the phone holds for one venue on one server. Nothing passes from one site to another. */
export class Site {
  readonly api: Api
  readonly outbox: Outbox
  readonly replica: Replica
  /** Lets a reply that was asked for before a wipe be thrown away. */
  wipeCount = 0
  private readonly makeView: ReturnType<typeof venueViewOf>

  private constructor(
    private readonly device: Device,
    readonly id: number,
    serverUrl: string,
    readonly venueId: string,
    public state: SiteState,
  ) {
    this.api = new Api(device.ports.network, serverUrl)
    this.outbox = new Outbox(device.db, id, (recordIds) => this.replica.refresh(recordIds))
    this.replica = new Replica(id, this.outbox, (item) => this.originOf(item))
    this.makeView = venueViewOf(this.replica.collections)
  }

  static async loadAll(device: Device): Promise<Site[]> {
    const sql = 'select id, server_url as serverUrl, venue_id as venueId, state from sites'
    const rows = await device.db.read<{ id: number; serverUrl: string; venueId: string; state: string }>(sql, [])
    const sites = rows.map((row) => new Site(device, row.id, row.serverUrl, row.venueId, JSON.parse(row.state)))
    for (const site of sites) {
      await site.replica.load(device.db)
      await site.outbox.load()
    }
    return sites
  }

  static create(device: Device, serverUrl: string, venueId: string): Promise<Site> {
    return device.db.write(async (tx) => {
      const [{ id = 1 } = {}] = await tx.all<{ id?: number }>('select coalesce(max(id), 0) + 1 as id from sites', [])
      await tx.run('insert into sites values (?, ?, ?, ?)', [id, serverUrl, venueId, JSON.stringify(NEW_SITE)])
      return new Site(device, id, serverUrl, venueId, NEW_SITE)
    }, 'urgent')
  }

  view(): VenueView | null {
    return this.makeView(this.state, this.outbox.items, this.device.clock.now())
  }

  /** At most once in a transaction. */
  async save(tx: Transaction, changes: Partial<SiteState>): Promise<void> {
    const state = { ...this.state, ...changes }
    await tx.run('update sites set state = ? where id = ?', [JSON.stringify(state), this.id])
    tx.onCommit(() => {
      this.state = state
    })
  }

  updateMember(guardId: string, changes: (member: Member) => Partial<Member>): Promise<void> {
    return this.device.db.write(async (tx) => {
      const { members } = this.state
      const member = members[guardId]
      if (member) await this.save(tx, { members: { ...members, [guardId]: { ...member, ...changes(member) } } })
    }, 'urgent')
  }

  readToken(use: TokenUse, guardId: string): Promise<string | null> {
    return this.device.ports.secrets.get(`${use}.${this.id}.${guardId}`)
  }

  saveToken(use: TokenUse, guardId: string, token: string): Promise<void> {
    return this.device.ports.secrets.set(`${use}.${this.id}.${guardId}`, token)
  }

  /** Drops all patron data that the server has too. What is unsent stays, and so do the credentials that send it. */
  async wipe(): Promise<void> {
    await this.device.db.write(async (tx) => {
      await this.save(tx, { ...NOTHING_SYNCED, isWiped: true })
      await this.replica.removePatronData(tx)
      await tx.run('delete from cached_photos where site_id = ?', [this.id])
      tx.onCommit(() => this.wipeCount++)
    })
    await this.forgetDelivered()
  }

  async forgetDelivered(): Promise<void> {
    const { outbox } = this
    await this.device.db.write((tx) => outbox.keep(tx, outbox.items.filter(isDelivered), this.device.clock.now()))
    await outbox.forgetKept(null)
  }

  private originOf({ authorId, seq, command: { at } }: OutboxItem): Origin {
    const { calendar } = this.state
    return {
      venueId: this.venueId,
      guardId: authorId,
      deviceId: this.device.ports.deviceId,
      receivedAt: at,
      night: calendar ? tradingNight(calendar, at) : '',
      sequence: FIRST_UNSENT_SEQUENCE + seq,
      marks: [],
    }
  }
}
