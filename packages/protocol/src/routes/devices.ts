import { z } from 'zod'
import { DeviceId, text } from '../fields'
import { LIMITS } from '../limits'
import { defineRoute } from '../route'

export const Phone = z.object({
  id: z.string(),
  doorName: z.string(),
  lastGuardId: z.string(),
  lastPullAt: z.string().nullable(),
  /** As of `lastPullAt`. */
  unsentCount: z.int(),
  revokedAt: z.string().nullable(),
})
export type Phone = z.infer<typeof Phone>

export function phoneName({ id, doorName }: Pick<Phone, 'id' | 'doorName'>): string {
  return doorName || `Phone ${id.slice(-4).toUpperCase()}`
}

export const phonesRoute = defineRoute({
  method: 'GET',
  path: '/devices',
  summary: 'Every phone and browser that has signed in, the latest to sync first',
  access: 'supervisor',
  response: z.object({ items: z.array(Phone) }),
})

export const changePhoneRoute = defineRoute({
  method: 'PATCH',
  path: '/devices/:id',
  summary: "Name a phone's door, or revoke it, which wipes its synced patron data at its next contact",
  access: 'supervisor',
  params: z.object({ id: DeviceId }),
  body: z.object({ doorName: text(LIMITS.shortTextLength), isRevoked: z.boolean() }).partial(),
  response: Phone,
})
