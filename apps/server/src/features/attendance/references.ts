import type { Context } from '../../context'
import type { Db } from '../../db/tables'
import type { FaceVector } from '../../faces/face-matcher'
import { type GuardRow, updateGuard } from '../accounts/guards'
import { removePhotos } from '../photos/store'
import type { VenueWrite } from '../venue/write-venue'

/** By guard. */
export async function venueReferences(db: Db, venueId: string): Promise<Map<string, FaceVector[]>> {
  const rows = await db
    .selectFrom('faceReferences')
    .select(['guardId', 'vector'])
    .where('venueId', '=', venueId)
    .execute()
  const references = new Map<string, FaceVector[]>()
  for (const { guardId, vector } of rows) references.set(guardId, [...(references.get(guardId) ?? []), vector])
  return references
}

/** Removes the reference photos, what was measured from them, and the consent that they rested on. */
export async function forgetFace(context: Context, write: VenueWrite, guardId: string): Promise<GuardRow> {
  const { db } = write
  await db.deleteFrom('attendanceAttempts').where('guardId', '=', guardId).execute()
  const removed = await db.deleteFrom('faceReferences').where('guardId', '=', guardId).returning('path').execute()
  await removePhotos(
    context,
    write,
    removed.map(({ path }) => path),
  )
  return updateGuard(write, guardId, { faceRefPaths: [], faceConsent: null })
}
