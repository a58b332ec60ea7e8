import type { Selectable } from 'kysely'
import { runPrepared } from './prepared'
import type { Db, Tables } from './tables'

export type Rows = { [Table in keyof Tables]?: readonly Selectable<Tables[Table]>[] }

const snakeNames = new Map<string, string>()

function snakeCase(name: string): string {
  const snakeName = snakeNames.get(name) ?? name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)
  snakeNames.set(name, snakeName)
  return snakeName
}

function toColumns(row: object): object {
  const columns: Record<string, unknown> = {}
  for (const name in row) columns[snakeCase(name)] = row[name as keyof object]
  return columns
}

/** Tables whose rows replace an earlier one. */
const ON_CONFLICT: { [Table in keyof Tables]?: string } = {
  nightOccupancy: 'on conflict (venue_id, night) do update set inside = excluded.inside, last_at = excluded.last_at',
}

/**
 * Inserts any number of whole rows, into any number of tables, in one statement. Each table's rows travel as one JSON
 * parameter, so the statement's text and plan are the same for one row as for ten thousand.
 */
export async function insertRows(db: Db, rows: Rows): Promise<void> {
  const batches = Object.entries<readonly object[]>(rows).filter(([, list]) => list.length > 0)
  if (batches.length === 0) return
  const inserts = batches.map(([name], index) => {
    const table = snakeCase(name)
    const source = `jsonb_populate_recordset(null::${table}, $${index + 1}::text::jsonb)`
    return `new_${table} as (insert into ${table} select * from ${source} ${ON_CONFLICT[name as keyof Tables] ?? ''})`
  })
  const parameters = batches.map(([, list]) => JSON.stringify(list.map(toColumns)))
  await runPrepared(db, `with ${inserts.join(', ')} select 1`, parameters)
}
