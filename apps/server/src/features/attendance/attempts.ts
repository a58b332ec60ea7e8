import { createHash, randomUUID } from 'node:crypto'
import { Refusal } from '@venue-door/protocol'
import {
  ATTENDANCE,
  confirmAttemptRoute,
  type FrameResult,
  scoreFrameRoute,
  startAttemptRoute,
} from '@venue-door/protocol/routes/attendance'
import { found } from '../../db/found'
import type { Db } from '../../db/tables'
import type { FaceMatcher, FaceReading, FaceVector } from '../../faces/face-matcher'
import { route, type ServedRoute } from '../../http/route'
import { readGuard } from '../accounts/guards'
import { storeServerPhoto } from '../photos/store'
import { addShiftEvent } from '../shifts/events'
import { readVenueRow } from '../venue/queries'
import { writeVenue } from '../venue/write-venue'
import { canConfirm, NO_PROGRESS, type Progress, withFrame } from './progress'
import { venueReferences } from './references'

/** A turned face scores low, but a turn by a plainly different head must not count. */
const OWN_TURN_SCORE = 50

const hashOf = (frame: Uint8Array): string => createHash('sha256').update(frame).digest('base64url')

function requireAttempt(db: Db, guardId: string, id: string): Promise<{ startedAt: string; progress: Progress }> {
  const attempt = db
    .selectFrom('attendanceAttempts')
    .select(['startedAt', 'progress'])
    .where((row) => row.and({ guardId, id }))
  return found('face check, or it has been used', attempt.forUpdate())
}

function judge(
  matcher: FaceMatcher,
  { problem, vector, isHeadTurn }: FaceReading,
  references: Map<string, FaceVector[]>,
  guardId: string,
): Pick<FrameResult, 'score' | 'problem'> & { isHeadTurn: boolean } {
  const own = references.get(guardId)
  if (!vector || !own) return { score: null, problem: problem ?? 'no_face', isHeadTurn: false }
  const score = matcher.score(vector, own)
  if (problem)
    return { score: null, problem, isHeadTurn: problem === 'turned' && isHeadTurn && score >= OWN_TURN_SCORE }
  const enrolled = [...references.values()].filter(({ length }) => length === ATTENDANCE.referenceCount)
  const isOtherGuard = score >= ATTENDANCE.passScore && enrolled.some((other) => matcher.score(vector, other) > score)
  return isOtherGuard
    ? { score: null, problem: 'other_guard', isHeadTurn: false }
    : { score, problem: null, isHeadTurn: false }
}

export const startAttempt = route(startAttemptRoute, async ({ context: { db, now }, caller: { guardId } }) => {
  if ((await readGuard(db, guardId)).faceRefPaths.length === 0) throw new Refusal('conflict', 'Enrol your face first')
  const attempt = { id: randomUUID(), startedAt: now(), progress: JSON.stringify(NO_PROGRESS) }
  await db
    .insertInto('attendanceAttempts')
    .values({ ...attempt, guardId })
    .onConflict((conflict) => conflict.column('guardId').doUpdateSet(attempt))
    .execute()
  return attempt
})

export function scoreFrame(matcher: FaceMatcher): ServedRoute {
  return route(
    scoreFrameRoute,
    async ({ context: { db, now }, caller: { venueId, guardId }, params: { id }, body }) => {
      // On arrival: time spent in the matcher's queue is not time for which a face was held.
      const atMs = Date.parse(now())
      const { startedAt, progress: before } = await requireAttempt(db, guardId, id)
      if (atMs - Date.parse(startedAt) > ATTENDANCE.attemptMs)
        throw new Refusal('conflict', 'This face check has run out of time')
      const reading = await matcher.read(body, before.track)
      const judged = judge(matcher, reading, await venueReferences(db, venueId), guardId)
      const frame = { ...judged, hash: hashOf(body), atMs, track: reading.track }
      const progress = await db.transaction().execute(async (tx) => {
        const after = withFrame((await requireAttempt(tx, guardId, id)).progress, frame)
        await tx
          .updateTable('attendanceAttempts')
          .set({ progress: JSON.stringify(after) })
          .where('guardId', '=', guardId)
          .execute()
        return after
      })
      return {
        ...judged,
        isSelfie: progress.selfies.at(-1)?.hash === frame.hash,
        headTurnSeen: progress.headTurnSeen,
        canConfirm: canConfirm(progress, await readVenueRow(db, venueId)),
      }
    },
  )
}

export const confirmAttempt = route(confirmAttemptRoute, async ({ context, caller, params: { id }, query, body }) => {
  const { venueId, guardId, deviceId } = caller
  const { progress } = await requireAttempt(context.db, guardId, id)
  const hash = hashOf(body)
  const selfie = progress.selfies.findLast((frame) => frame.hash === hash)
  if (!selfie || !canConfirm(progress, await readVenueRow(context.db, venueId)))
    throw new Refusal('conflict', 'The face check has not passed')
  if (Date.parse(context.now()) - selfie.atMs > ATTENDANCE.confirmWithinMs) {
    throw new Refusal('conflict', 'That face check is over a minute old. Try again')
  }
  const recordId = randomUUID()
  const selfiePath = await storeServerPhoto(context, { venueId, guardId, kind: 'shifts', recordId, number: 1 }, body)
  return writeVenue(context, venueId, async (write) => {
    // Still there, so nothing else has used it.
    await requireAttempt(write.db, guardId, id)
    const check = { matchScore: selfie.score, selfiePath, headTurnSeen: progress.headTurnSeen }
    return addShiftEvent(write, guardId, { ...check, ...query, id: recordId, deviceId, at: write.now })
  })
})
