import { z } from 'zod'
import { ById, Nothing, Paged, pageOf } from '../fields'
import { MARK_LABELS } from '../labels'
import { defineRoute } from '../route'

export const REVIEW_LABELS = {
  overridden: 'Allowed despite a flag',
  edited_away: 'A ban matched until the details were edited',
  admitted_while_banned: MARK_LABELS.admitted_while_banned,
  guard_disabled: MARK_LABELS.guard_disabled,
  sent_on_behalf: MARK_LABELS.sent_on_behalf,
  device_revoked: MARK_LABELS.device_revoked,
  old_password: MARK_LABELS.old_password,
  long_shift: 'The shift is so long that a clock-off may have been forgotten',
  self_confirmed: 'A supervisor confirmed their own attendance',
  no_head_turn: 'The face check saw no head turn',
} as const
export type ReviewCause = keyof typeof REVIEW_LABELS

export const ReviewItem = z.object({
  id: z.string(),
  /** What to open: for a note or a sign-off, its incident. */
  recordId: z.string(),
  kind: z.enum(['entry', 'ban', 'inspection', 'incident', 'count', 'shift']),
  title: z.string(),
  guardId: z.string(),
  at: z.string(),
  causes: z.array(z.enum(Object.keys(REVIEW_LABELS) as ReviewCause[])),
})
export type ReviewItem = z.infer<typeof ReviewItem>

export const reviewRoute = defineRoute({
  method: 'GET',
  path: '/review',
  summary: 'Records that need a look, newest first',
  access: 'supervisor',
  query: Paged,
  response: pageOf(ReviewItem),
})

export const markReviewedRoute = defineRoute({
  method: 'POST',
  path: '/review/:id',
  summary: 'Take a record off the list. A new cause brings it back',
  access: 'supervisor',
  params: ById,
  response: Nothing,
})
