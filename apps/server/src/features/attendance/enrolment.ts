import { randomUUID } from 'node:crypto'
import { Refusal } from '@venue-door/protocol'
import { ATTENDANCE, enrolPhotoRoute, faceConsentRoute } from '@venue-door/protocol/routes/attendance'
import type { Db } from '../../db/tables'
import type { FaceMatcher, FaceVector } from '../../faces/face-matcher'
import { route, type ServedRoute } from '../../http/route'
import { readGuard, updateGuard } from '../accounts/guards'
import { recordAudit } from '../audit/record-audit'
import { removePhotos, storeServerPhoto } from '../photos/store'
import { writeVenue } from '../venue/write-venue'
import { forgetFace } from './references'

/** One photo says less about a face than three. Under 1 pair of different people in 100 reaches this. */
const SAME_PERSON_SCORE = 50

const alreadyEnrolled = (): Refusal => new Refusal('conflict', 'Your face is enrolled. A supervisor can reset it')

async function photosSoFar(db: Db, guardId: string): Promise<{ path: string; vector: FaceVector }[]> {
  const { faceConsent, faceRefPaths } = await readGuard(db, guardId)
  if (faceRefPaths.length > 0) throw alreadyEnrolled()
  if (faceConsent !== 'given') throw new Refusal('conflict', 'Give your consent first')
  return db.selectFrom('faceReferences').select(['path', 'vector']).where('guardId', '=', guardId).execute()
}

export const faceConsent = route(faceConsentRoute, ({ context, caller: { venueId, guardId }, body: { consent } }) =>
  writeVenue(context, venueId, async (write) => {
    // Otherwise a guard could enrol a friend's face for one night, unseen.
    if ((await readGuard(write.db, guardId)).faceRefPaths.length > 0) throw alreadyEnrolled()
    await forgetFace(context, write, guardId)
    await updateGuard(write, guardId, { faceConsent: consent })
    await recordAudit(write, { guardId, action: 'face.consent', details: { consent } })
    return {}
  }),
)

export function enrolPhoto(matcher: FaceMatcher): ServedRoute {
  return route(enrolPhotoRoute, async ({ context, caller: { venueId, guardId }, body }) => {
    const countBefore = (await photosSoFar(context.db, guardId)).length
    const { problem, vector } = await matcher.read(body)
    if (problem || !vector) return { photoCount: countBefore, problem: problem ?? 'no_face' }
    const address = { venueId, guardId, kind: 'faces', recordId: randomUUID(), number: 1 } as const
    const path = await storeServerPhoto(context, address, body)
    return writeVenue(context, venueId, async (write) => {
      const earlier = await photosSoFar(write.db, guardId)
      if (
        earlier.length > 0 &&
        matcher.score(
          vector,
          earlier.map((photo) => photo.vector),
        ) < SAME_PERSON_SCORE
      ) {
        await removePhotos(context, write, [path])
        return { photoCount: earlier.length, problem: 'other_person' as const }
      }
      await write.db
        .insertInto('faceReferences')
        .values({ path, venueId, guardId, vector: JSON.stringify(vector) })
        .execute()
      const faceRefPaths = [...earlier.map((photo) => photo.path), path]
      if (faceRefPaths.length === ATTENDANCE.referenceCount) await updateGuard(write, guardId, { faceRefPaths })
      return { photoCount: faceRefPaths.length, problem: null }
    })
  })
}
