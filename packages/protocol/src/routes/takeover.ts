import { z } from 'zod'
import { Nothing } from '../fields'
import { defineRoute } from '../route'
import { Session } from './auth'

export const PIN_LENGTH = 6
/** In a row. After that the guard needs their password. */
export const MAX_WRONG_PINS = 5
/** From the guard's last sign-in with a password on that phone. */
export const TAKEOVER_DAYS = 14

const LOCKED = 'Too many wrong PINs. Sign in with your password'
export const PIN_MESSAGES = {
  locked: LOCKED,
  needsPassword: 'Sign in with your password to use a PIN on this phone again',
  wrong: (triesLeft: number): string =>
    triesLeft > 0 ? `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left` : LOCKED,
} as const

const isGuessable = (pin: string): boolean => /^(\d)\1+$/.test(pin) || '01234567890 09876543210'.includes(pin)

export const NewPin = z
  .string()
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `Use ${PIN_LENGTH} digits`)
  .refine((pin) => !isGuessable(pin), 'That PIN is too easy to guess')

export const setPinRoute = defineRoute({
  method: 'PUT',
  path: '/auth/pin',
  summary: "Set the caller's PIN for this phone",
  access: 'guard',
  maxPerMinute: 10,
  body: z.object({ pin: NewPin }),
  response: Nothing,
})

export const takeOverRoute = defineRoute({
  method: 'POST',
  path: '/auth/take-over',
  summary: 'Sign in with a PIN, on a phone where the guard has lately used their password',
  access: 'public',
  body: z.object({ takeoverToken: z.string().max(2_000), pin: z.string().max(64) }),
  /** No new takeover token, so only a password starts the days again. */
  response: Session.omit({ takeoverToken: true }),
})
