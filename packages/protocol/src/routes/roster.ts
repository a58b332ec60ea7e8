import { z } from 'zod'
import { ById, DateString, Email, requiredText, text } from '../fields'
import { LIMITS } from '../limits'
import { Guard, Role } from '../records'
import { defineRoute } from '../route'

export const LICENCE_WARNING_DAYS = 30

export const GuardDetails = z.object({
  displayName: requiredText(LIMITS.nameLength, "Enter the guard's name"),
  role: Role,
  licenceNo: text(LIMITS.idNumberLength).optional(),
  licenceExpiry: DateString.nullable().optional(),
  securityFirm: text(LIMITS.shortTextLength).optional(),
  numberWorn: text(LIMITS.idNumberLength).optional(),
})

export const PasswordCode = z.object({ code: z.string(), expiresAt: z.string(), email: z.string() })
export type PasswordCode = z.infer<typeof PasswordCode>

export const inviteGuardRoute = defineRoute({
  method: 'POST',
  path: '/guards',
  summary: 'Add a guard, and get the one-time code with which they set a password',
  access: 'supervisor',
  body: GuardDetails.extend({ email: Email }),
  response: PasswordCode.extend({ guard: Guard }),
})

export const changeGuardRoute = defineRoute({
  method: 'PATCH',
  path: '/guards/:id',
  summary: 'Change, disable or enable a guard. The last supervisor cannot be disabled or demoted',
  access: 'supervisor',
  params: ById,
  body: GuardDetails.extend({ active: z.boolean() }).partial(),
  response: Guard,
})

export const resetFaceRoute = defineRoute({
  method: 'POST',
  path: '/guards/:id/face-reset',
  summary: "Remove a guard's reference face, so that they enrol again",
  access: 'supervisor',
  params: ById,
  response: Guard,
})

export const passwordCodeRoute = defineRoute({
  method: 'POST',
  path: '/guards/:id/password-code',
  summary: 'Issue a password-reset code, which replaces any earlier code or invite',
  access: 'supervisor',
  params: ById,
  response: PasswordCode,
})
