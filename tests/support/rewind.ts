import { sql } from 'kysely'
import type { Db } from '../../apps/server/src/db/tables'

/** Notes every row of a test's database. The function that it resolves to puts them back, as a restore would. */
export async function snapshotOf(db: Db): Promise<() => Promise<void>> {
  const tables = (await db.introspection.getTables()).map(({ name }) => sql.table(name))
  const copies: (string | null)[] = []
  for (const table of tables) {
    const { rows } = await sql<{ copy: string | null }>`select json_agg(t)::text as copy from ${table} t`.execute(db)
    copies.push(rows[0]?.copy ?? null)
  }
  return () =>
    db.transaction().execute(async (restoring) => {
      // This switches off foreign keys, and the triggers that forbid deleting.
      await sql`set local session_replication_role = replica`.execute(restoring)
      for (const [index, table] of tables.entries()) {
        await sql`delete from ${table}`.execute(restoring)
        await sql`insert into ${table} overriding system value
          select * from json_populate_recordset(null::${table}, ${copies[index] ?? '[]'}::text::json)`.execute(
          restoring,
        )
      }
    })
}
