import { z } from 'zod'
import { ById, Nothing, text } from '../fields'
import { LIMITS } from '../limits'
import { ShiftEvent } from '../records'
import { defineRoute } from '../route'

export const ATTENDANCE = {
  passScore: 80,
  holdMs: 1_000,
  attemptMs: 20_000,
  /** From the last frame that held the score. */
  confirmWithinMs: 60_000,
  attemptsBeforeHelp: 3,
  referenceCount: 3,
  frameBytes: 1024 * 1024,
} as const

export const FACE_ADVICE = {
  no_face: 'No face found. Hold the phone at eye level',
  several_faces: 'More than one face. Step away from others',
  too_dark: 'Too dark. Move towards a light',
  too_far: 'Too far. Bring the phone closer',
  turned: 'Look straight at the camera',
  other_guard: 'This looks more like another guard',
  other_person: 'That does not look like the first photo. Try again, or start over',
} as const
export type FaceProblem = keyof typeof FACE_ADVICE
const FaceProblem = z.enum(Object.keys(FACE_ADVICE) as FaceProblem[])

const image = { body: 'bytes', maxBodyBytes: ATTENDANCE.frameBytes } as const
const NumberWorn = z.object({ numberWorn: text(LIMITS.idNumberLength).optional() })

export const faceConsentRoute = defineRoute({
  method: 'POST',
  path: '/enrolment/consent',
  summary: 'Give or decline consent to the face check. It starts an unfinished enrolment again',
  access: 'guard',
  body: z.object({ consent: z.enum(['given', 'declined']) }),
  response: Nothing,
})

export const enrolPhotoRoute = defineRoute({
  method: 'POST',
  path: '/enrolment/photos',
  summary: 'Add a reference photo, unless it has a problem. The third completes the enrolment',
  access: 'guard',
  ...image,
  maxPerMinute: 60,
  response: z.object({ photoCount: z.int(), problem: FaceProblem.nullable() }),
})

export const startAttemptRoute = defineRoute({
  method: 'POST',
  path: '/attendance/attempts',
  summary: "Start a 20-second face check, which ends the guard's earlier one",
  access: 'guard',
  maxPerMinute: 20,
  response: ById,
})

export const FrameResult = z.object({
  /** Null for a frame that was not scored. */
  score: z.int().nullable(),
  problem: FaceProblem.nullable(),
  /** The score has held up to this frame, which is now the one to confirm with. */
  isSelfie: z.boolean(),
  headTurnSeen: z.boolean(),
  canConfirm: z.boolean(),
})
export type FrameResult = z.infer<typeof FrameResult>

export const scoreFrameRoute = defineRoute({
  method: 'POST',
  path: '/attendance/attempts/:id/frames',
  summary: 'Score one frame of an attempt. The server keeps no frame',
  access: 'guard',
  params: ById,
  ...image,
  maxPerMinute: 600,
  response: FrameResult,
})

export const confirmAttemptRoute = defineRoute({
  method: 'POST',
  path: '/attendance/attempts/:id/confirm',
  summary: 'Clock on, or off if on duty. The body is a frame that had `isSelfie`, byte for byte',
  access: 'guard',
  params: ById,
  query: NumberWorn,
  ...image,
  response: ShiftEvent,
})

export const askSupervisorRoute = defineRoute({
  method: 'POST',
  path: '/attendance/request',
  summary: 'Ask a supervisor to confirm a clock-on, or a clock-off if on duty',
  access: 'guard',
  body: NumberWorn,
  response: Nothing,
})
