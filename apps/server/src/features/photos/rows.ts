import type { PhotoKind } from '@venue-door/protocol'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Db, Tables } from '../../db/tables'
import type { PhotoRow } from '../../db/tables/photos'

/** Kinds whose photos follow their record from a phone. Each is also the name of the record's table. */
export type UploadedKind = Exclude<PhotoKind, 'shifts' | 'faces'>

interface QueuedRecord {
  id: string
  venueId: string
  receivedAt: string
  pendingPhotoPaths: string[]
}

/** Stored with a record, to say which photos its author's phone still owes. */
export function pendingPhotoRows(kind: UploadedKind, record: QueuedRecord, guardId: string): PhotoRow[] {
  const { id: recordId, venueId, receivedAt: createdAt } = record
  const status = 'pending'
  return record.pendingPhotoPaths.map((path) => ({ path, venueId, kind, recordId, guardId, status, createdAt }))
}

export function selectPhotos(db: Db, paths: readonly string[]): SelectQueryBuilder<Tables, 'photos', PhotoRow> {
  return db.selectFrom('photos').selectAll('photos').where(sql<boolean>`path = any(${paths}::text[])`)
}
