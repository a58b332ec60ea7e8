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

export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql<{ name: string | null }>`select to_regclass('kysely_migration')::text as name`.execute(db)
  if (!table.rows[0]?.name) return []
  const applied = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db)
  return applied.rows.map(({ name }) => name)
}

export function refuseNewerSchema(what: string, applied: readonly string[]): void {
  const unknown = applied.find((name) => !(name in MIGRATIONS))
  if (unknown) {
    throw new Error(
      `${what} is from a newer Venue Door (it has migration ${unknown}), and was left untouched. Upgrade to open it.`,
    )
  }
}

interface MigrateOptions {
  /** Leaves out every other migration, to rebuild the schema that an older backup was taken from. */
  only?: readonly string[]
  /** For a single connection on which the caller has begun a transaction. */
  disableTransactions?: boolean
}

/** Safe to call from several processes at once. */
export async function migrate(db: Db, { only, disableTransactions = false }: MigrateOptions = {}): Promise<void> {
  refuseNewerSchema('The database', await appliedMigrations(db))
  const wanted = Object.entries(MIGRATIONS).filter(([name]) => only?.includes(name) ?? true)
  const migrations = Object.fromEntries(wanted.map(([name, steps]) => [name, migrationOf(steps)]))
  const provider = { getMigrations: async () => migrations }
  const migrator = new Migrator({ db, provider, disableTransactions, allowUnorderedMigrations: true })
  const { error } = await migrator.migrateToLatest()
  if (error) throw error
}
