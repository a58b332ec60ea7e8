import { z } from 'zod'
import { DeviceId, Email, NewPassword, Nothing, requiredText, text } from '../fields'
import { LIMITS } from '../limits'
import { Guard } from '../records'
import { defineRoute } from '../route'
import { VenueSettings } from './venue'

const Token = z.string().max(2_000)

export const Session = z.object({
  /** A short-lived JWT with `venueId` and `role`. */
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Tied to this guard and phone. It only uploads, and outlives sign-out. */
  uploadToken: z.string(),
  /** Also tied to both, and outlives sign-out. With the guard's PIN it signs in, and alone it does nothing. */
  takeoverToken: z.string(),
  guard: Guard,
  serverTime: z.string(),
})
export type Session = z.infer<typeof Session>

export const loginRoute = defineRoute({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  body: z.object({
    email: text(254).toLowerCase(),
    password: z.string().max(LIMITS.maxPasswordLength),
    deviceId: DeviceId,
  }),
  response: Session,
})

export const refreshRoute = defineRoute({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get a new access token. The refresh token stays the same, so a lost reply signs nobody out',
  access: 'public',
  body: z.object({ refreshToken: Token }),
  response: Session.pick({ accessToken: true, guard: true, serverTime: true }),
})

export const logoutRoute = defineRoute({
  method: 'POST',
  path: '/auth/logout',
  summary: "End a session. The phone's upload credential lives on",
  access: 'public',
  body: z.object({ refreshToken: Token }),
  response: Nothing,
})

export const setupRoute = defineRoute({
  method: 'POST',
  path: '/setup',
  summary: 'Use a one-time set-up link to create a venue and its first supervisor',
  access: 'public',
  body: z.object({
    token: Token,
    venue: VenueSettings,
    displayName: requiredText(LIMITS.nameLength, 'Enter your name'),
    email: Email,
    password: NewPassword,
    deviceId: DeviceId,
  }),
  response: Session.extend({
    /** Opens the nightly backups. Shown once, at the server's first set-up. */
    recoveryKey: z.string().nullable(),
  }),
})

export const redeemCodeRoute = defineRoute({
  method: 'POST',
  path: '/auth/redeem',
  summary: 'Use an invite or password-reset code to set a password, and sign in',
  access: 'public',
  body: z.object({ code: requiredText(64, 'Enter your code'), password: NewPassword, deviceId: DeviceId }),
  response: Session.extend({ email: z.string() }),
})

export const changePasswordRoute = defineRoute({
  method: 'POST',
  path: '/auth/password',
  summary: "Change the caller's password, which ends their other sessions",
  access: 'guard',
  body: z.object({ currentPassword: z.string().max(LIMITS.maxPasswordLength), password: NewPassword }),
  response: Session,
})
