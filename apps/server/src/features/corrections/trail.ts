import { randomUUID } from 'node:crypto'
import { type Correction, Refusal } from '@venue-door/protocol'
import type { Db } from '../../db/tables'
import { recordAudit } from '../audit/record-audit'
import type { VenueWrite } from '../venue/write-venue'

interface Edit<Row> {
  before: Row
  /** Fields that are left out, or unchanged, stay out of the trail. */
  after: Partial<Row>
  correctedBy: string
  reason: string
}

const asText = (value: unknown): string | null => (value === null ? null : String(value))

/** Adds a step to a record's edit trail. The caller updates the record itself, in the same write. */
export async function recordCorrection<Row extends { id: string }>(
  write: VenueWrite,
  { before, after, correctedBy, reason }: Edit<Row>,
): Promise<void> {
  const { db, venueId, version, now } = write
  const changes = Object.entries(after)
    .filter(([, to]) => to !== undefined)
    .map(([field, to]) => ({ field, from: asText(before[field as keyof Row]), to: asText(to) }))
    .filter(({ from, to }) => from !== to)
  if (changes.length === 0) throw new Refusal('invalid', 'Nothing was changed')
  const correction = { id: randomUUID(), recordId: before.id, correctedBy, reason, at: now, changes }
  await db
    .insertInto('corrections')
    .values({ ...correction, venueId, version, changes: JSON.stringify(changes) })
    .execute()
  await recordAudit(write, { guardId: correctedBy, action: 'record.correct', recordId: before.id })
}

/** Oldest first. */
export function correctionsOf(db: Db, venueId: string, recordId: string): Promise<Correction[]> {
  return db
    .selectFrom('corrections')
    .selectAll()
    .where('venueId', '=', venueId)
    .where('recordId', '=', recordId)
    .orderBy('version')
    .execute()
}
