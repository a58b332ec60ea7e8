import { HOUR_MS } from '@venue-door/rules'
import { z } from 'zod'
import { ById, CorrectionReason, DateString, Id, Instant, Nothing, Paged, pageOf, requiredText, text } from '../fields'
import { LIMITS } from '../limits'
import { Correction, type Guard, ShiftEvent } from '../records'
import { defineRoute } from '../route'

export const LONGEST_LIKELY_SHIFT_MS = 14 * HOUR_MS

export function forgotToClockOff({ onDuty, lastShiftEventAt }: Guard, now: string): boolean {
  return onDuty && Date.parse(now) - Date.parse(lastShiftEventAt ?? now) > LONGEST_LIKELY_SHIFT_MS
}

export const Shift = z.object({ on: ShiftEvent, off: ShiftEvent.nullable() })
export type Shift = z.infer<typeof Shift>

export const shiftsRoute = defineRoute({
  method: 'GET',
  path: '/shifts',
  summary: "Shifts, newest first: one guard's, or those that overlap one night. Guards read only their own",
  access: 'guard',
  query: Paged.extend({ guardId: Id.optional(), night: DateString.optional() }),
  response: pageOf(Shift),
})

export const shiftEventRoute = defineRoute({
  method: 'GET',
  path: '/shift-events/:id',
  summary: 'One clock-on or clock-off, with its edit trail',
  access: 'guard',
  params: ById,
  response: ShiftEvent.extend({ corrections: z.array(Correction) }),
})

export const correctShiftEventRoute = defineRoute({
  method: 'POST',
  path: '/shift-events/:id/correction',
  summary: "Correct a shift event. Its time must stay between the guard's events before and after",
  access: 'supervisor',
  params: ById,
  body: z.object({
    at: Instant.optional(),
    numberWorn: text(LIMITS.idNumberLength).optional(),
    reason: CorrectionReason,
  }),
  response: ShiftEvent,
})

export const confirmShiftEventRoute = defineRoute({
  method: 'POST',
  path: '/guards/:id/shift-events',
  summary: "Confirm a guard's request, or settle a forgotten clock-off. It is stored with score 0 and the note",
  access: 'supervisor',
  params: ById,
  body: z.object({
    type: ShiftEvent.shape.type,
    /** The time of the request, unless given. */
    at: Instant.optional(),
    note: requiredText(LIMITS.shortTextLength, 'Write a note'),
  }),
  response: ShiftEvent,
})

export const declineRequestRoute = defineRoute({
  method: 'DELETE',
  path: '/guards/:id/attendance-request',
  summary: "Decline a guard's request",
  access: 'supervisor',
  params: ById,
  response: Nothing,
})
