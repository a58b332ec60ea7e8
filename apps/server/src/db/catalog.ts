import { sql } from 'kysely'
import type { Db } from './tables'

export interface Column {
  name: string
  type: string
}

/** By their SQL names, including the migrator's own. */
export async function listTables(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select tablename::text as name from pg_tables where schemaname = current_schema() order by 1`.execute(db)
  return rows.map(({ name }) => name)
}

/** Those that can be written, which leaves out generated ones. */
export async function listColumns(db: Db, table: string): Promise<Column[]> {
  const { rows } = await sql<Column>`
    select attname::text as name, format_type(atttypid, atttypmod) as type from pg_attribute
    where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''
    order by attnum`.execute(db)
  return rows
}
