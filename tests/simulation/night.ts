import type { CommandInput, CommandType } from '@venue-door/protocol'
import { HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import { writeVenue } from '../../apps/server/src/features/venue/write-venue'
import { BAN, jpeg, PASSWORD, PATRON, type TestGuard } from '../../apps/server/test/harness'
import { INCIDENT, INSPECTION } from '../../apps/server/test/samples'
import { FakeTime } from '../support/fake-time'
import { snapshotOf } from '../support/rewind'
import { deliverTo, OFFLINE, ONLINE, SERVER_URL, settle, TestPhone } from '../support/test-phone'
import type { Host } from './host'
import { Network } from './network'
import { Random } from './random'

/** What a guard did, noted apart from the product. */
export interface Deed {
  id: string
  type: CommandType
  data: Record<string, unknown>
  phone: TestPhone
  authorId: string
  /** The true time, where the phone's clock had never been changed. */
  at: string | null
  /** Each photo has a width of its own, which survives the server's re-encoding. */
  photoWidths: number[]
  /** `unknown`: the app was killed before it answered. */
  outcome: 'saved' | 'failed' | 'unknown'
}

const ACTIONS = {
  check: 24,
  count: 10,
  raiseBan: 3,
  decideBan: 3,
  inspect: 3,
  deleteInspection: 3,
  reportIncident: 2,
  addNote: 3,
  passTime: 12,
  nudge: 3,
  toggleNetwork: 6,
  changeGuard: 6,
  killPhone: 4,
  breakDisk: 2,
  changeClock: 2,
}
const EVENTS = ['backUp', 'restartServer', 'disaster'] as const
const PIN = '402917'
/** 05:20 in Sydney. */
const OPENING = '2026-07-20T19:20:00Z'
const CLOSING = '2026-07-20T20:00:00Z'

/** One venue's night: three phones and three guards, with everything going wrong. */
export class Night {
  readonly random: Random
  readonly time = new FakeTime(OPENING)
  readonly network: Network
  readonly phones: TestPhone[] = []
  readonly guards: TestGuard[] = []
  readonly deeds: Deed[] = []
  readonly log: string[] = []
  /** Commands that were set aside, and so may arrive out of turn. */
  readonly setAside = new Set<string>()
  wasRestored = false
  private readonly changedClocks = new Set<TestPhone>()
  private restore: (() => Promise<void>) | null = null
  private photoCount = 0

  constructor(
    readonly host: Host,
    private readonly seed: number,
  ) {
    this.random = new Random(seed)
    const serve = (request: Parameters<typeof deliverTo>[1]) => deliverTo(host.server.app, request)
    this.network = new Network(this.random, serve, (line) => this.log.push(line))
  }

  async open(): Promise<void> {
    const { host, time, network, random } = this
    await host.reset(time)
    const supervisor = await host.server.addVenue()
    this.guards.push(supervisor, await host.server.addGuard(supervisor), await host.server.addGuard(supervisor))
    for (const guard of this.guards) {
      const phone = new TestPhone({ time, deliver: network.send, listen: network.listen, newId: random.uuid })
      this.phones.push(await phone.open())
      const ready = this.signIn(phone, guard).then(() => phone.client.setPin(PIN))
      await Promise.all([ready, network.drain()])
    }
  }

  /** The rarer events each have their moment, so every night has them. */
  async step(index: number, stepCount: number): Promise<void> {
    const { random } = this
    const phone = random.pick(this.phones) as TestPhone
    const event = EVENTS.find((_, order) => index === Math.floor((stepCount * (order + 1)) / 4))
    const action = event ?? random.weighted(ACTIONS)
    this.log.push(`${index}: phone ${this.phones.indexOf(phone)} ${action}`)
    if (index === Math.floor(stepCount * 0.6) && this.time.nowMs() < Date.parse(CLOSING)) this.time.advanceTo(CLOSING)
    await this[action](phone)
    for (let moves = random.below(4); ; moves--) {
      await this.reviveKilled()
      if (moves === 0) break
      await this.network.step()
    }
    for (const { state } of this.phones) for (const { localId } of state.attention) this.setAside.add(localId)
  }

  /** The faults stop, a supervisor signs in wherever nobody is, and the phones are left to their own timers. */
  async heal(): Promise<void> {
    this.log.push('healing')
    for (const phone of this.phones) {
      phone.wire = ONLINE
      phone.beforeSql = () => undefined
    }
    for (const waitMs of [MINUTE_MS, 5 * MINUTE_MS, 10_000, 10_000]) {
      await this.network.drain()
      this.time.advance(waitMs)
      await this.network.drain()
      for (const phone of this.phones.filter(({ state }) => state.view === null)) {
        await Promise.all([this.signIn(phone, this.guards[0] as TestGuard), this.network.drain()])
      }
    }
  }

  close(): void {
    for (const phone of this.phones) {
      phone.kill()
      phone.db.close()
    }
  }

  private signIn(phone: TestPhone, { email }: TestGuard): Promise<void> {
    return phone.client.signIn(SERVER_URL, { email, password: PASSWORD })
  }

  private async reviveKilled(): Promise<void> {
    await settle()
    for (const phone of this.phones.filter(({ isRunning }) => !isRunning)) {
      phone.beforeSql = () => undefined
      await phone.open()
      await settle()
    }
  }

  private async submit<T extends CommandType>(phone: TestPhone, type: T, data: CommandInput<T>, photoCount = 0) {
    const photoWidths = Array.from({ length: photoCount }, () => 8 + this.photoCount++)
    const photos = await Promise.all(photoWidths.map((width) => jpeg(width, 8)))
    const { session } = phone.state
    if (session.status !== 'signed-in') return
    const at = this.changedClocks.has(phone) ? null : new Date(this.time.nowMs()).toISOString()
    const id = this.random.uuid()
    const deed: Deed = { id, type, data, phone, authorId: session.guard.id, at, photoWidths, outcome: 'unknown' }
    this.deeds.push(deed)
    phone.client.submit({ localId: id, type, data, photos }).then(
      () => Object.assign(deed, { outcome: 'saved' }),
      () => Object.assign(deed, { outcome: 'failed' }),
    )
  }

  /** A record that the guard who has this phone made on it. */
  private ownRecord(phone: TestPhone, type: CommandType): string | undefined {
    const { session } = phone.state
    const authorId = session.status === 'signed-in' && session.guard.id
    const own = this.deeds.filter((deed) => deed.phone === phone && deed.authorId === authorId && deed.type === type)
    return this.random.pick(own.filter(({ outcome }) => outcome === 'saved'))?.id
  }

  /** Something happens at a random point in the phone's coming SQL. */
  private sabotage(phone: TestPhone, strike: () => void): void {
    let statementsLeft = this.random.below(12)
    phone.beforeSql = (sql) => {
      if (sql !== 'rollback' && statementsLeft-- === 0) strike()
    }
  }

  check(phone: TestPhone): Promise<void> {
    const outcome = this.random.chance(80) ? 'allowed' : 'denied'
    const patron = { ...PATRON, idNumber: `P${this.deeds.length}` }
    return this.submit(phone, 'entry.record', { ...patron, outcome }, this.random.pick([0, 0, 1, 2]))
  }

  count(phone: TestPhone): Promise<void> {
    return this.submit(phone, 'counter.change', { delta: this.random.chance(75) ? -1 : 1 })
  }

  raiseBan(phone: TestPhone): Promise<void> {
    return this.submit(phone, 'ban.raise', { ...BAN, idNumber: `B${this.deeds.length}` }, 1)
  }

  async decideBan(): Promise<void> {
    const id = this.random.pick(this.deeds.filter(({ type }) => type === 'ban.raise'))?.id
    const status = this.random.pick(['active', 'rejected', 'lifted'] as const)
    if (!id) return
    await writeVenue(this.host.server.context, this.guards[0]?.venueId ?? '', ({ db, version }) =>
      db.updateTable('bans').set({ status, version }).where('id', '=', id).execute(),
    )
  }

  inspect(phone: TestPhone): Promise<void> {
    return this.submit(phone, 'inspection.record', INSPECTION, this.random.below(2))
  }

  async deleteInspection(phone: TestPhone): Promise<void> {
    const recordId = this.ownRecord(phone, 'inspection.record')
    // The server refuses a disabled guard's deletions, which would leave them under "Needs attention".
    if (recordId && !this.isToBeDisabled(phone)) await this.submit(phone, 'inspection.delete', { recordId })
  }

  reportIncident(phone: TestPhone): Promise<void> {
    return this.submit(phone, 'incident.record', INCIDENT)
  }

  async addNote(phone: TestPhone): Promise<void> {
    const recordId = this.ownRecord(phone, 'incident.record')
    if (recordId) await this.submit(phone, 'incident.note', { recordId, text: 'Police attended' })
  }

  passTime(): void {
    this.time.advance(this.random.below(this.random.pick([2_000, 2_000, 20_000, 8 * MINUTE_MS]) ?? 1))
  }

  nudge(): void {
    this.network.nudgeOne()
  }

  toggleNetwork(phone: TestPhone): void {
    phone.wire = this.random.chance(35) ? OFFLINE : ONLINE
  }

  changeGuard(phone: TestPhone): void {
    const { client, state } = phone
    const known = this.random.pick(state.knownGuards)
    const change = {
      signOut: () => client.signOut(),
      signIn: () => this.signIn(phone, this.random.pick(this.guards) as TestGuard),
      takeOver: () => client.takeOver(known?.guardId ?? '', PIN),
    }[this.random.weighted({ signOut: 1, signIn: 3, takeOver: 2 })]
    // On this network any of them may fail, and the night goes on.
    change().catch(() => undefined)
  }

  killPhone(phone: TestPhone): void {
    this.sabotage(phone, () => phone.kill())
  }

  breakDisk(phone: TestPhone): void {
    this.sabotage(phone, () => {
      throw new Error('disk I/O error')
    })
  }

  changeClock(phone: TestPhone): void {
    this.changedClocks.add(phone)
    phone.clockErrorMs = this.random.below(4 * HOUR_MS) - 2 * HOUR_MS
  }

  async backUp(): Promise<void> {
    if (this.isRestoreNight) this.restore = await snapshotOf(this.host.server.db)
  }

  async restartServer(): Promise<void> {
    this.network.dropSockets()
    await this.host.restartServer()
  }

  /** One or the other, since a disabled guard's phone wipes the very copies that a restore needs. */
  async disaster(): Promise<void> {
    this.wasRestored = this.restore !== null
    if (this.restore) await this.restore()
    else await this.host.server.updateGuard(this.guards[2] as TestGuard, { active: false })
  }

  private get isRestoreNight(): boolean {
    return this.seed % 2 === 1
  }

  private isToBeDisabled({ state: { session } }: TestPhone): boolean {
    return !this.isRestoreNight && session.status === 'signed-in' && session.guard.id === this.guards[2]?.id
  }
}
