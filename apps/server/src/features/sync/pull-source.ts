import type { CollectionName, RecordOf } from '@venue-door/protocol/routes/sync'
import { type SelectQueryBuilder, sql } from 'kysely'
import { insertRows } from '../../db/insert-rows'
import type { Db } from '../../db/tables'
import type { Versioned } from '../../db/tables/columns'
import type { VenueWrite } from '../venue/write-venue'

/** For each collection. */
export const ROWS_PER_PULL = 2_000

export interface PullScope {
  /** One snapshot. */
  db: Db
  venueId: string
  /** The trading nights that a phone holds. */
  nights: string[]
  reportsSince: string
  /** All rows up to `version` have been sent; or, with `id`, that version's rows up to that id. */
  position: { version: number; id: string | null }
}

export interface PullSource<Name extends CollectionName> {
  /** The rows that a phone should hold, narrowed by `afterPosition`. */
  rows(scope: PullScope): Promise<(RecordOf<Name> & Versioned)[]>
  /** Rows that have changed since a version, and that a phone should no longer hold. */
  departures?(db: Db, venueId: string, sinceVersion: number): Promise<{ id: string }[]>
}

export function afterPosition<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { venueId, position: { version, id } }: PullScope,
): SelectQueryBuilder<Schema, Table, Row> {
  const isLater = id ? sql`(version, id) > (${version}, ${id})` : sql`version > ${version}`
  return query.where(sql<boolean>`venue_id = ${venueId} and ${isLater}`).orderBy(sql`version, id`).limit(ROWS_PER_PULL)
}

/** For rows that leave phones in a way that their source cannot see: really deleted, or moved to an old night. */
export function addTombstones(
  { db, venueId, version }: VenueWrite,
  collection: CollectionName,
  recordIds: readonly string[],
): Promise<void> {
  return insertRows(db, { tombstones: recordIds.map((recordId) => ({ venueId, version, collection, recordId })) })
}
