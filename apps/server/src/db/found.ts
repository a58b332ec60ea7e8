import { Refusal } from '@venue-door/protocol'

/** The query's one row. Another venue's record gets the same answer as one that never existed. */
export async function found<Row>(what: string, query: { executeTakeFirst(): Promise<Row | undefined> }): Promise<Row> {
  const row = await query.executeTakeFirst()
  if (!row) throw new Refusal('not_found', `There is no such ${what}`)
  return row
}
