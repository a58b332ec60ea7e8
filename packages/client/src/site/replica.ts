import type { BanRecord, Origin, PatronEntry } from '@venue-door/protocol'
import { COLLECTION_NAMES, type CollectionName, type Pull, type RecordOf } from '@venue-door/protocol/routes/sync'
import { indexBans, indexEntries } from '@venue-door/rules'
import type { OutboxItem } from '../outbox/item'
import type { Outbox } from '../outbox/outbox'
import { type Database, runForAll, type Transaction } from '../store/database'
import { Collection, type Order } from './collection'
import { EFFECTS, isOverlaid } from './overlay'

export type Collections = { [Name in CollectionName]: Collection<RecordOf<Name>> }
type AnyCollection = Collection<{ id: string }>

const PUT = `
  insert into records (site_id, collection, id, generation, json)
  select ?, ?, value ->> '$.id', ?, value from json_each(?) where true
  on conflict do update set generation = excluded.generation, json = excluded.json`
const REMOVE = 'delete from records where site_id = ? and collection = ? and id in (select value from json_each(?))'
/** One pass in the file's order, and one reply: each call crosses a bridge, and each row in a reply costs too. */
const LOAD = `
  select ${COLLECTION_NAMES.map((name) => `group_concat(json) filter (where collection = '${name}') as ${name}`).join()}
  from records not indexed where site_id = ?`

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0)
const newestHappening: Order<{ at: string; sequence: number }> = (a, b) =>
  compare(b.at, a.at) || b.sequence - a.sequence
const newestCreated: Order<{ createdAt: string; id: string }> = (a, b) =>
  compare(b.createdAt, a.createdAt) || compare(a.id, b.id)

/** The phone's copy of one venue's records, on disk and in memory. */
export class Replica {
  readonly banIndex = indexBans<BanRecord>([])
  readonly entryIndex = indexEntries<PatronEntry>([])
  readonly collections: Collections

  constructor(
    private readonly siteId: number,
    outbox: Outbox,
    originOf: (item: OutboxItem) => Origin,
  ) {
    const layOver =
      <Name extends CollectionName>(name: Name) =>
      (id: string, synced: RecordOf<Name> | undefined): RecordOf<Name> | undefined => {
        let row = synced
        for (const item of outbox.about(id)) {
          if (isOverlaid(item)) row = EFFECTS[name](row, item.command, () => originOf(item))
        }
        return row
      }
    this.collections = {
      guards: new Collection(
        (a, b) => a.displayName.localeCompare(b.displayName) || compare(a.id, b.id),
        layOver('guards'),
      ),
      bans: new Collection<BanRecord>(newestCreated, layOver('bans'), this.banIndex),
      entries: new Collection<PatronEntry>(newestHappening, layOver('entries'), this.entryIndex),
      counterEvents: new Collection<RecordOf<'counterEvents'>>(newestHappening, layOver('counterEvents')),
      inspections: new Collection<RecordOf<'inspections'>>(newestCreated, layOver('inspections')),
      incidents: new Collection<RecordOf<'incidents'>>(newestCreated, layOver('incidents')),
    }
  }

  async load(db: Database): Promise<void> {
    const [lists] = await db.read<Record<CollectionName, string | null>>(LOAD, [this.siteId])
    for (const name of COLLECTION_NAMES) this.named(name).sync(JSON.parse(`[${lists?.[name] ?? ''}]`), [])
  }

  refresh(recordIds: readonly string[]): void {
    for (const name of COLLECTION_NAMES) this.named(name).refresh(recordIds)
  }

  /** Rows are stamped with `generation`, so that those which a fresh start did not send again can be found. */
  async save(tx: Transaction, changes: Pull['changes'], generation: number): Promise<void> {
    for (const name of COLLECTION_NAMES) {
      const { rows, removedIds } = changes[name]
      await this.remove(tx, name, removedIds)
      await runForAll(tx, PUT, [this.siteId, name, generation], rows)
      tx.onCommit(() => this.named(name).sync(rows, []))
    }
  }

  async removeOlderThan(tx: Transaction, generation: number): Promise<void> {
    const sql = 'select collection, id from records not indexed where site_id = ? and generation < ?'
    const stale = await tx.all<{ collection: CollectionName; id: string }>(sql, [this.siteId, generation])
    for (const name of COLLECTION_NAMES) {
      const ids = stale.filter(({ collection }) => collection === name).map(({ id }) => id)
      await this.remove(tx, name, ids)
    }
  }

  async removeOutside(tx: Transaction, { firstNight, reportsSince }: Pull['windows']): Promise<void> {
    for (const name of ['entries', 'counterEvents'] as const) {
      await this.removeWhere(tx, name, ({ night }) => night < firstNight)
    }
    for (const name of ['inspections', 'incidents'] as const) {
      await this.removeWhere(tx, name, ({ createdAt }) => createdAt < reportsSince)
    }
  }

  /** The roster stays, since unsent records name their guards. */
  async removePatronData(tx: Transaction): Promise<void> {
    for (const name of COLLECTION_NAMES) if (name !== 'guards') await this.removeWhere(tx, name, () => true)
  }

  private removeWhere<Name extends CollectionName>(
    tx: Transaction,
    name: Name,
    goes: (row: RecordOf<Name>) => boolean,
  ): Promise<void> {
    const ids: string[] = []
    for (const [id, row] of this.named(name).synced) if (goes(row as RecordOf<Name>)) ids.push(id)
    return this.remove(tx, name, ids)
  }

  private async remove(tx: Transaction, name: CollectionName, ids: readonly string[]): Promise<void> {
    await runForAll(tx, REMOVE, [this.siteId, name], ids)
    tx.onCommit(() => this.named(name).sync([], ids))
  }

  private named(name: CollectionName): AnyCollection {
    return this.collections[name] as unknown as AnyCollection
  }
}
