import { type Migration, Migrator, sql } from 'kysely'
import { MIGRATIONS } from './migrations'
import type { Db } from './tables'

function migrationOf(statements: readonly string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db)
    },
  }
}

async function refuseNewerSchema(db: Db): Promise<void> {
  const table = await sql<{ name: string | null }>`select to_regclass('kysely_migration')::text as name`.execute(db)
  if (!table.rows[0]?.name) return
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db)
  const unknown = applied.rows.find(({ name }) => !(name in MIGRATIONS))
  if (unknown) {
    throw new Error(
      `The database is from a newer Venue Door (it has migration ${unknown.name}), and was left untouched. Upgrade to open it.`,
    )
  }
}

/** Safe to call from several processes at once. */
export async function migrate(db: Db): Promise<void> {
  await refuseNewerSchema(db)
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(([name, steps]) => [name, migrationOf(steps)]))
  const provider = { getMigrations: async () => migrations }
  const { error } = await new Migrator({ db, provider, allowUnorderedMigrations: true }).migrateToLatest()
  if (error) throw error
}
