/**
 * Rows travel as JSON lists of PostgreSQL's own text for each value, which every type has and every version reads.
 * Tables and columns come from the catalogue, so a new one is covered with no change here.
 */
import { promisify } from 'node:util'
import zlib from 'node:zlib'
import { sql } from 'kysely'
import { listColumns, listTables } from '../db/catalog'
import type { Db } from '../db/tables'
import type { Manifest } from './manifest'
import type { Spool } from './spool'

const ROWS_PER_FILE = 2_000
const gzip = promisify(zlib.gzip)
const gunzip = promisify(zlib.gunzip)

async function dumpTable(db: Db, table: string, spool: Spool): Promise<Manifest['tables'][string]> {
  const columns = (await listColumns(db, table)).map(({ name }) => name)
  const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`))
  await sql`declare dump no scroll cursor for select to_json(array[${values}])::text as json from ${sql.id(table)}`.execute(
    db,
  )
  let rowCount = 0
  for (;;) {
    const { rows } = await sql<{ json: string }>`fetch ${sql.lit(ROWS_PER_FILE)} from dump`.execute(db)
    if (rows.length === 0) break
    const bytes = await gzip(`[${rows.map(({ json }) => json).join(',\n')}]`, { level: 1 })
    await spool.add({ name: `rows/${table}/${rowCount}.json.gz`, bytes })
    rowCount += rows.length
  }
  await sql`close dump`.execute(db)
  return { columns, rowCount }
}

/** `db` is a transaction without plugins, so that names reach SQL as the catalogue gave them. */
export async function dumpRows(db: Db, spool: Spool): Promise<Pick<Manifest, 'tables' | 'sequences'>> {
  const tables: Manifest['tables'] = {}
  for (const table of await listTables(db)) {
    if (!table.startsWith('kysely_migration')) tables[table] = await dumpTable(db, table, spool)
  }
  const sequences = await sql<Manifest['sequences'][number]>`
    select sequencename::text as name, last_value as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db)
  return { tables, sequences: sequences.rows }
}

/** Lets tables load in any order. Returns a function that puts the keys back, which checks every row against them. */
async function dropForeignKeys(db: Db): Promise<() => Promise<void>> {
  const { rows: keys } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::text::regnamespace`.execute(db)
  for (const { drop } of keys) await sql.raw(drop).execute(db)
  return async () => {
    for (const { add } of keys) await sql.raw(add).execute(db)
  }
}

export interface RowLoader {
  load(table: string, file: Buffer): Promise<void>
  finish(): Promise<void>
}

/** `db` has the backup's schema and no rows, and is a transaction without plugins. */
export async function startLoadingRows(db: Db, { tables, sequences }: Manifest): Promise<RowLoader> {
  const restoreForeignKeys = await dropForeignKeys(db)
  return {
    async load(table, file) {
      const columns = tables[table]?.columns ?? []
      const types = new Map((await listColumns(db, table)).map(({ name, type }) => [name, type]))
      const values = columns.map((column, index) => sql.raw(`(value ->> ${index})::${types.get(column) ?? 'text'}`))
      const json = (await gunzip(file)).toString()
      await sql`
        insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))}) overriding system value
        select ${sql.join(values)} from jsonb_array_elements(${json}::text::jsonb)`.execute(db)
    },
    async finish() {
      for (const [table, { rowCount }] of Object.entries(tables)) {
        const { rows } = await sql<{ count: number }>`select count(*) from ${sql.id(table)}`.execute(db)
        if (rows[0]?.count !== rowCount) throw new Error(`The backup is damaged: it lacks rows of ${table}.`)
        await sql`analyze ${sql.id(table)}`.execute(db)
      }
      for (const { name, value } of sequences) await sql`select setval(quote_ident(${name}), ${value})`.execute(db)
      await restoreForeignKeys()
    },
  }
}
