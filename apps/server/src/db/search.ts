import { searchTerms } from '@venue-door/rules'
import { type RawBuilder, sql } from 'kysely'

/** True for rows whose `search_text` holds every term of what was typed, and for all rows when nothing was. */
export function matchesQuery(query: string | undefined): RawBuilder<boolean> {
  const patterns = searchTerms(query ?? '').map((term) => `%${term}%`)
  return sql<boolean>`search_text like all (${patterns}::text[])`
}
