import { z } from 'zod'

export const ERROR_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  /** The token is missing, expired or revoked. */
  unauthenticated: 401,
  account_disabled: 403,
  device_revoked: 403,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  app_too_old: 426,
  slow_down: 429,
  server_error: 500,
  busy: 503,
  out_of_space: 507,
} as const
export type ErrorCode = keyof typeof ERROR_STATUS

export const MESSAGES = {
  wrongCredentials: 'Incorrect e-mail or password',
  accountDisabled: 'Account disabled – contact your supervisor',
  deviceRevoked: 'This phone has been revoked – contact your supervisor',
  forbidden: 'Not allowed for your role',
} as const

/** Every refusal has this body. A reply without it, such as a Wi-Fi login page, is not the server's. */
export const ErrorBody = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** The form field at fault, where there is one. */
  field: z.string().optional(),
})
export type ErrorBody = z.infer<typeof ErrorBody>

/** Thrown by the server to refuse a call, and again by the client on receiving that refusal. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message)
    this.name = 'Refusal'
  }
}
