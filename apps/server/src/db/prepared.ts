import { CompiledQuery } from 'kysely'
import type { Db } from './tables'

const names = new Map<string, string>()

export function statementName(text: string): string | undefined {
  return names.get(text)
}

/**
 * For the few statements on every push: PostgreSQL plans each once per connection, which costs more than running it.
 * The text must come from a small, fixed set.
 */
export async function runPrepared<Row>(db: Db, text: string, parameters: unknown[]): Promise<Row[]> {
  if (!names.has(text)) names.set(text, `statement_${names.size}`)
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows
}
