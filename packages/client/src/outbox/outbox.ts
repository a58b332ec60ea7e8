import type { Command } from '@venue-door/protocol'
import { type Database, type Priority, runForAll, type Transaction } from '../store/database'
import { type OutboxItem, queuedAfresh, recordIdOf } from './item'

export interface NewItem {
  authorId: string
  command: Command
  photos: { path: string; bytes: Uint8Array }[]
}

const PUT = `
  insert or replace into outbox (seq, site_id, local_id, kept_since, json)
  select value ->> '$.seq', ?, value ->> '$.command.localId', ?, value from json_each(?)`
const SEQS = '(select value from json_each(?))'

/** Overwriting photos is slow, and a guard's save must not wait for much of it. */
const FORGOTTEN_AT_ONCE = 8

const parseItems = (rows: { json: string }[]): OutboxItem[] => rows.map(({ json }) => JSON.parse(json))

/**
 * One venue's commands and their photos. Those that still need something are in memory too. The rest are only "kept",
 * on disk, in case the server is restored from a backup.
 */
export class Outbox {
  /** In the phone's order. A new array after each change. */
  items: readonly OutboxItem[] = []
  private readonly byLocalId = new Map<string, OutboxItem>()
  private readonly byRecordId = new Map<string, OutboxItem[]>()

  constructor(
    private readonly db: Database,
    private readonly siteId: number,
    private readonly onChange: (recordIds: string[]) => void,
  ) {}

  async load(): Promise<void> {
    const sql = 'select json from outbox where site_id = ? and kept_since is null'
    this.remember(parseItems(await this.db.read(sql, [this.siteId])), [])
  }

  get(localId: string): OutboxItem | undefined {
    return this.byLocalId.get(localId)
  }

  /** The commands that make or change a record, in order. */
  about(recordId: string): readonly OutboxItem[] {
    return this.byRecordId.get(recordId) ?? []
  }

  /** A `localId` that was saved before changes nothing. */
  add({ authorId, command, photos }: NewItem): Promise<void> {
    return this.db.write(async (tx) => {
      const [{ seq = 1, isKnown = 0 } = {}] = await tx.all<{ seq?: number; isKnown?: number }>(
        `select (select coalesce(max(seq), 0) + 1 from outbox) as seq,
          exists (select 1 from outbox where site_id = ? and local_id = ?) as isKnown`,
        [this.siteId, command.localId],
      )
      if (isKnown) return
      await this.put(tx, [queuedAfresh({ seq, authorId, command, photoPaths: photos.map(({ path }) => path) })])
      if (photos.length === 0) return
      await tx.run(
        `insert into outbox_photos values ${photos.map(() => '(?, ?, ?, ?)').join(', ')}`,
        photos.flatMap(({ path, bytes }) => [this.siteId, path, seq, bytes]),
      )
    }, 'urgent')
  }

  async put(tx: Transaction, items: readonly OutboxItem[]): Promise<void> {
    await runForAll(tx, PUT, [this.siteId, null], items)
    tx.onCommit(() => this.remember(items, []))
  }

  /** Changes items as they are by the time of the transaction. Those that have gone meanwhile are passed over. */
  change(tx: Transaction, localIds: Iterable<string>, changed: (item: OutboxItem) => OutboxItem): Promise<void> {
    const items = [...localIds].flatMap((localId) => this.get(localId) ?? [])
    return this.put(tx, items.map(changed))
  }

  async keep(tx: Transaction, items: readonly OutboxItem[], since: string): Promise<void> {
    await runForAll(tx, PUT, [this.siteId, since], items)
    tx.onCommit(() => this.remember([], items))
  }

  /**
   * Queues everything again, with its photos, and the server ignores what it still has. Refused commands go too, since
   * one may have been refused only because its record was lost.
   */
  async sendAgain(tx: Transaction): Promise<void> {
    const sql = 'select json from outbox where site_id = ? and kept_since is not null'
    const kept = parseItems(await tx.all(sql, [this.siteId]))
    await this.put(tx, [...kept, ...this.items].map(queuedAfresh))
  }

  async remove(tx: Transaction, items: readonly OutboxItem[]): Promise<void> {
    const seqs = items.map(({ seq }) => seq)
    await this.erase(tx, seqs)
    tx.onCommit(() => this.remember([], items))
  }

  /** With `null`, all that is kept. */
  async forgetKept(before: string | null): Promise<void> {
    const sql = `select seq from outbox where site_id = ? and kept_since < ? limit ${FORGOTTEN_AT_ONCE}`
    for (let count = FORGOTTEN_AT_ONCE; count === FORGOTTEN_AT_ONCE; ) {
      count = await this.db.write(async (tx) => {
        const seqs = (await tx.all<{ seq: number }>(sql, [this.siteId, before ?? '~'])).map(({ seq }) => seq)
        await this.erase(tx, seqs)
        return seqs.length
      })
    }
  }

  async readPhoto(path: string, priority: Priority): Promise<Uint8Array | null> {
    const sql = 'select bytes from outbox_photos where site_id = ? and path = ?'
    const [photo] = await this.db.read<{ bytes: Uint8Array }>(sql, [this.siteId, path], priority)
    return photo?.bytes ?? null
  }

  private async erase(tx: Transaction, seqs: number[]): Promise<void> {
    await runForAll(tx, `delete from outbox_photos where seq in ${SEQS}`, [], seqs)
    await runForAll(tx, `delete from outbox where seq in ${SEQS}`, [], seqs)
  }

  private remember(present: readonly OutboxItem[], gone: readonly OutboxItem[]): void {
    if (present.length + gone.length === 0) return
    const inOrder = (a: OutboxItem, b: OutboxItem): number => a.seq - b.seq
    const lastSeq = this.items.at(-1)?.seq ?? 0
    const recordIds = new Set<string>()
    for (const item of [...gone, ...present]) {
      const recordId = recordIdOf(item.command)
      const others = this.about(recordId).filter(({ seq }) => seq !== item.seq)
      this.byRecordId.set(recordId, others)
      this.byLocalId.delete(item.command.localId)
      recordIds.add(recordId)
    }
    for (const item of present) {
      const recordId = recordIdOf(item.command)
      this.byRecordId.set(recordId, [...this.about(recordId), item].sort(inOrder))
      this.byLocalId.set(item.command.localId, item)
    }
    for (const recordId of recordIds) {
      if (this.about(recordId).length === 0) this.byRecordId.delete(recordId)
    }
    const isOneMore = gone.length === 0 && present.length === 1 && (present[0]?.seq ?? 0) > lastSeq
    this.items = isOneMore ? this.items.concat(present) : [...this.byLocalId.values()].sort(inOrder)
    this.onChange([...recordIds])
  }
}
