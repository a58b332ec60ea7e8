import { afterAll, onTestFinished } from 'vitest'
import { openFreshPostgres, postgresUrl } from '../../apps/server/test/database'
import { startPostgres } from '../../scripts/postgres'

/** Call at the top of a test file. Its function gives a test an empty database, on TEST_DATABASE_URL's server if set. */
export async function postgresDatabases(): Promise<() => Promise<string>> {
  const own = postgresUrl ? null : await startPostgres()
  afterAll(() => own?.stop())
  return async () => {
    const database = await openFreshPostgres(postgresUrl || (own?.url ?? ''))
    onTestFinished(database.close)
    return database.url
  }
}
