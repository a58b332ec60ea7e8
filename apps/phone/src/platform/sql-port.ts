import type { SqlPort, SqlValue } from '@venue-door/client'
import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite'

/** Preparing and finalising each cross to another thread, so statements are kept. The client has only a few dozen. */
export function sqlPortOf(database: SQLiteDatabase): SqlPort {
  const statements = new Map<string, SQLiteStatement>()
  async function execute<Row>(sql: string, params: SqlValue[]): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql))
    statements.set(sql, statement)
    try {
      return await statement.executeAsync<Row>(params)
    } catch (error) {
      // One that stopped half-way could hold the transaction open.
      statements.delete(sql)
      await statement.finalizeAsync().catch(() => undefined)
      throw error
    }
  }
  return {
    exec: (sql) => database.execAsync(sql),
    run: async (sql, params) => void (await execute(sql, params)),
    all: async <Row>(sql: string, params: SqlValue[]) => (await execute<Row>(sql, params)).getAllAsync(),
  }
}
