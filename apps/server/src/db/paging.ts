import { setImmediate as nextTurn } from 'node:timers/promises'
import { Refusal } from '@venue-door/protocol'
import { type SelectQueryBuilder, sql } from 'kysely'
import { z } from 'zod'
import { decodeOpaque, encodeOpaque } from '../opaque'
import { isDataError } from './errors'

export const PAGE_SIZE = 100

const Position = z.array(z.union([z.string(), z.number()]))
const badCursor = (): Refusal => new Refusal('invalid', 'That cursor is not one of this list', 'cursor')

interface PageRequest<Row> {
  /** Selected, non-null columns that are unique together, and that an index orders. */
  by: readonly (keyof Row & string)[]
  cursor: string | undefined
  /** Descending, which is newest first, unless told otherwise. */
  order?: 'asc' | 'desc'
  size?: number
}

/** Keyset paging: the thousandth page costs the same as the first, and new rows shift nothing. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { by, cursor, order = 'desc', size = PAGE_SIZE }: PageRequest<Row>,
): Promise<{ items: Row[]; next: string | null }> {
  const columns = by.map((column) => sql.ref(column))
  let page = columns.reduce((ordered, column) => ordered.orderBy(column, order), query.limit(size + 1))
  if (cursor) {
    const position = decodeOpaque(Position, cursor)
    if (position?.length !== by.length) throw badCursor()
    page = page.where(
      sql<boolean>`(${sql.join(columns)}) ${sql.raw(order === 'desc' ? '<' : '>')} (${sql.join(position)})`,
    )
  }
  const rows = await page.execute().catch((error: unknown) => {
    throw cursor && isDataError(error) ? badCursor() : error
  })
  const items: Row[] = rows.slice(0, size)
  const last = items.at(-1)
  return { items, next: last && rows.length > size ? encodeOpaque(by.map((column) => last[column])) : null }
}

const ROWS_PER_BATCH = 500

/** Every row, oldest first, in short queries: a long export holds no connection, and the door's writes run between. */
export async function* readBatches<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  by: PageRequest<Row>['by'],
): AsyncGenerator<Row[]> {
  let cursor: string | undefined
  do {
    const page = await readPage(query, { by, cursor, order: 'asc', size: ROWS_PER_BATCH })
    yield page.items
    // The embedded database answers without ever leaving this turn of the event loop.
    await nextTurn()
    cursor = page.next ?? undefined
  } while (cursor)
}
