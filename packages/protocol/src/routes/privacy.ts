import { z } from 'zod'
import { ById, Instant, requiredText } from '../fields'
import { LIMITS } from '../limits'
import { defineRoute } from '../route'

export const MAX_PEOPLE_FOUND = 50

export const findPeopleRoute = defineRoute({
  method: 'POST',
  path: '/people/search',
  summary: `Find up to ${MAX_PEOPLE_FOUND} people by name or ID number, in entries of all nights, bans and incidents`,
  access: 'supervisor',
  body: z.object({ q: requiredText(LIMITS.nameLength, 'Enter a name or an ID number') }),
  response: z.object({
    items: z.array(
      z.object({
        /** Names this person in an export, whose link must hold no patron data in the clear. */
        personRef: z.string(),
        fullName: z.string(),
        dob: z.string().nullable(),
        idNumber: z.string(),
      }),
    ),
  }),
})

export const PoliceRequest = z.object({
  id: z.string(),
  requester: z.string(),
  reference: z.string(),
  fromAt: z.string(),
  toAt: z.string(),
  placedBy: z.string(),
  placedAt: z.string(),
  releasedAt: z.string().nullable(),
})
export type PoliceRequest = z.infer<typeof PoliceRequest>

export const recordPoliceRequestRoute = defineRoute({
  method: 'POST',
  path: '/police-requests',
  summary: "Record a police request, which places a legal hold on the window's entries and photos",
  access: 'supervisor',
  body: z.object({
    requester: requiredText(LIMITS.shortTextLength, 'Enter the officer and station'),
    reference: requiredText(LIMITS.shortTextLength, 'Enter their reference'),
    fromAt: Instant,
    toAt: Instant,
  }),
  response: PoliceRequest,
})

export const policeRequestsRoute = defineRoute({
  method: 'GET',
  path: '/police-requests',
  summary: 'Police requests, newest first',
  access: 'supervisor',
  response: z.object({ items: z.array(PoliceRequest) }),
})

export const releaseHoldRoute = defineRoute({
  method: 'POST',
  path: '/police-requests/:id/release',
  summary: "Release a request's legal hold, so that retention applies again",
  access: 'supervisor',
  params: ById,
  response: PoliceRequest,
})
