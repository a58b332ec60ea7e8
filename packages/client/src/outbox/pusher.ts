import { LIMITS, type RouteOutput } from '@venue-door/protocol'
import { pushRoute } from '@venue-door/protocol/routes/sync'
import { isRefusal } from '../api'
import type { Device } from '../device'
import { Unreachable } from '../door-client'
import { backOffMs, Loop } from '../loop'
import type { Site } from '../site/site'
import { type Couriers, Stranded } from './couriers'
import { isSent, isSetAside, type OutboxItem, recordIdOf } from './item'

export type PushReply = RouteOutput<typeof pushRoute>

export interface PushEvents {
  onSent(authorId: string, reply: PushReply): void
  onUnreachable(): void
}

/** A character takes at most three bytes, so a batch stays within the server's limit. */
const MAX_BATCH_CHARACTERS = LIMITS.jsonBodyBytes / 4
const LONGEST_WAIT_MS = 10_000
const FAILURES_TO_SET_ASIDE = 3
const KEEPS_FAILING = 'The server keeps failing on this record. It is tried again every few minutes'

/** Sends the outbox in the phone's order, a run of one author's commands at a time. */
export class Pusher {
  readonly loop: Loop
  private failures = 0
  private batchLimit: number = LIMITS.commandsPerPush
  private suspect = { localId: '', failures: 0 }
  /** Items that are set aside, and due for one more try. */
  private readonly retries = new Set<string>()

  constructor(
    private readonly device: Device,
    private readonly site: Site,
    private readonly couriers: Couriers,
    private readonly events: PushEvents,
  ) {
    this.loop = new Loop(device, 'sync', () => this.round())
  }

  /** While pushes are failing, a new command waits for the try that is already due. */
  noteNewCommand(): void {
    if (this.failures === 0) void this.loop.run()
  }

  tryAgain(localId: string): void {
    this.retries.add(localId)
  }

  /** Sends nothing, and so learns only whether the server takes pushes, and how the author stands. */
  checkIn(authorId: string): Promise<PushReply> {
    return this.couriers.call(authorId, pushRoute, { commands: [] })
  }

  private async round(): Promise<number | null> {
    for (let batch = this.nextBatch(); batch[0]; batch = this.nextBatch()) {
      try {
        await this.send(batch[0].authorId, batch)
        this.failures = 0
      } catch (error) {
        if (error instanceof Stranded || isSetAside(batch[0])) continue
        if (await this.narrowDown(batch[0], batch.length, error)) continue
        return backOffMs(++this.failures, LONGEST_WAIT_MS)
      }
    }
    this.failures = 0
    this.batchLimit = LIMITS.commandsPerPush
    return null
  }

  private nextBatch(): OutboxItem[] {
    const { outbox } = this.site
    const batch = new Set<OutboxItem>()
    let author: string | undefined
    let characters = 0
    for (const item of outbox.items) {
      if (item.status !== 'queued' || !this.couriers.canSendFor(item.authorId)) continue
      const maker = this.unsentMakerOf(item)
      if (maker && !batch.has(maker)) continue
      author ??= item.authorId
      characters += JSON.stringify(item.command).length
      if (item.authorId !== author || batch.size === this.batchLimit || characters > MAX_BATCH_CHARACTERS) break
      batch.add(item)
    }
    if (batch.size > 0) return [...batch]

    for (const localId of this.retries) {
      this.retries.delete(localId)
      const item = outbox.get(localId)
      if (item && isSetAside(item)) return [item]
    }
    return []
  }

  /** For a later command on a record, the one that makes the record, if the server does not have that yet. */
  private unsentMakerOf(item: OutboxItem): OutboxItem | undefined {
    const maker = this.site.outbox.get(recordIdOf(item.command))
    return maker && maker.seq !== item.seq && !isSent(maker) ? maker : undefined
  }

  private async send(authorId: string, batch: OutboxItem[]): Promise<void> {
    const { site } = this
    const commands = batch.map(({ command }) => command)
    const { pushMark } = site.state
    const reply = await this.couriers.call(authorId, pushRoute, { commands, pushMark })
    const results = new Map(reply.results.map((result) => [result.localId, result]))
    if (commands.some(({ localId }) => !results.has(localId))) throw new Unreachable()

    await this.device.db.write(async (tx) => {
      // The server repeats a mark that it has lost. If a pull has dealt with that meanwhile, keeping the mark would
      // start the recovery over, for ever. So the batch goes again, and earns a mark of its own.
      if (reply.pushMark === pushMark && site.state.pushMark !== pushMark) return
      await site.save(tx, { pushMark: reply.pushMark })
      await site.outbox.change(tx, results.keys(), (item) => {
        const { localId } = item.command
        const result = results.get(localId)
        if (result?.status === 'applied') return { ...item, status: 'sent', message: '' }
        const maker = this.unsentMakerOf(item)
        const waitsWithMaker = maker && results.get(maker.command.localId)?.status !== 'applied'
        return waitsWithMaker ? item : { ...item, status: 'refused', message: result?.message ?? 'It was refused' }
      })
    })
    this.events.onSent(authorId, reply)
  }

  /**
   * Where an empty push gets through and this one does not, a command in it is to blame: the batch is halved until
   * that one stands alone. Returns whether there is something different to try at once.
   */
  private async narrowDown(first: OutboxItem, size: number, error: unknown): Promise<boolean> {
    const mayBeItsFault = error instanceof Unreachable || isRefusal(error, 'server_error', 'invalid', 'too_large')
    if (!(error instanceof Unreachable)) this.device.reportError('sync', error)
    if (!mayBeItsFault) return false
    if (!(await this.checkIn(first.authorId).catch(() => null))) {
      if (this.failures === 0) this.events.onUnreachable()
      return false
    }
    if (size > 1) {
      this.batchLimit = Math.ceil(size / 2)
      return true
    }

    const { localId } = first.command
    this.suspect = { localId, failures: this.suspect.localId === localId ? this.suspect.failures + 1 : 1 }
    if (this.suspect.failures < FAILURES_TO_SET_ASIDE) return false
    await this.device.db.write((tx) =>
      this.site.outbox.change(tx, [localId], (item) => ({ ...item, status: 'keeps-failing', message: KEEPS_FAILING })),
    )
    this.batchLimit = LIMITS.commandsPerPush
    return true
  }
}
