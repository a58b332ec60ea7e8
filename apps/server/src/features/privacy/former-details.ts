import type { Correction } from '@venue-door/protocol'
import type { Person } from '@venue-door/rules'
import type { Db } from '../../db/tables'

const PERSON_FIELDS: Record<string, keyof Person> = {
  fullName: 'fullName',
  patronName: 'fullName',
  dob: 'dob',
  patronDob: 'dob',
  idNumber: 'idNumber',
}

export interface TrailStep {
  correction: Correction
  /** Whom the entry or ban named before this correction, and after it. They can be two people. */
  before: Person
  after: Person
}

/** Every correction of an entry or a ban, newest first, found by walking back from the record as it is now. */
export async function trailSteps(db: Db, venueId: string): Promise<TrailStep[]> {
  const rows = await db
    .selectFrom('corrections')
    .leftJoin('entries', 'entries.id', 'corrections.recordId')
    .leftJoin('bans', 'bans.id', 'corrections.recordId')
    .selectAll('corrections')
    .select(({ fn }) => [
      fn.coalesce('fullName', 'patronName').as('fullName'),
      fn.coalesce('dob', 'patronDob').as('dob'),
      fn.coalesce('entries.idNumber', 'bans.idNumber').as('idNumber'),
    ])
    .where('corrections.venueId', '=', venueId)
    .orderBy('corrections.version', 'desc')
    .execute()
  const named = new Map<string, Person>()
  return rows.map(({ fullName, dob, idNumber, ...correction }) => {
    const after = named.get(correction.recordId) ?? { fullName, dob, idNumber }
    const before = { ...after }
    for (const { field, from } of correction.changes) {
      const personField = PERSON_FIELDS[field]
      if (personField) before[personField] = from
    }
    named.set(correction.recordId, before)
    return { correction, before, after }
  })
}
