export type Order<Row> = (a: Row, b: Row) => number

interface Index<Row> {
  add(row: Row): void
  remove(row: Row): void
}

function merge<Row>(sorted: readonly Row[], additions: readonly Row[], order: Order<Row>): Row[] {
  const merged: Row[] = []
  let next = 0
  for (const addition of additions) {
    while (next < sorted.length && order(sorted[next] as Row, addition) < 0) merged.push(sorted[next++] as Row)
    merged.push(addition)
  }
  return merged.concat(sorted.slice(next))
}

/** One kind of record: the server's rows, with unsent changes laid over them, kept sorted and indexed as they change. */
export class Collection<Row extends { id: string }> {
  /** A new array after each change. */
  rows: readonly Row[] = []
  readonly synced = new Map<string, Row>()
  /** Only where what shows differs from the synced row. */
  private readonly overlaid = new Map<string, Row | undefined>()

  constructor(
    private readonly order: Order<Row>,
    private readonly layOver: (id: string, synced: Row | undefined) => Row | undefined,
    private readonly index?: Index<Row>,
  ) {}

  /** Takes in the server's changes. */
  sync(rows: readonly Row[], removedIds: Iterable<string>): void {
    this.update((change) => {
      for (const id of removedIds) change(id, undefined)
      for (const row of rows) change(row.id, row)
    })
  }

  /** The outbox's commands on these records have changed. */
  refresh(ids: readonly string[]): void {
    this.update((change) => {
      for (const id of ids) change(id, this.synced.get(id))
    })
  }

  private update(visit: (change: (id: string, synced: Row | undefined) => void) => void): void {
    const leaving = new Set<Row>()
    const arriving: Row[] = []
    visit((id, synced) => {
      const before = this.overlaid.has(id) ? this.overlaid.get(id) : this.synced.get(id)
      const after = this.layOver(id, synced)
      if (synced) this.synced.set(id, synced)
      else this.synced.delete(id)
      if (after === synced) this.overlaid.delete(id)
      else this.overlaid.set(id, after)
      if (before === after) return
      if (before) {
        leaving.add(before)
        this.index?.remove(before)
      }
      if (after) {
        arriving.push(after)
        this.index?.add(after)
      }
    })
    if (leaving.size + arriving.length === 0) return
    const staying = (rows: readonly Row[]): readonly Row[] =>
      leaving.size > 0 ? rows.filter((row) => !leaving.has(row)) : rows
    this.rows = merge(staying(this.rows), staying(arriving.sort(this.order)), this.order)
  }
}
