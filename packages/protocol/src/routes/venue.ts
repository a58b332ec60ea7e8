import { z } from 'zod'
import { requiredText } from '../fields'
import { LIMITS } from '../limits'
import { Venue } from '../records'
import { defineRoute } from '../route'

function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}`
  return z.int(message).min(min, message).max(max, message)
}

export const VenueSettings = z.object({
  name: requiredText(LIMITS.shortTextLength, "Enter the venue's name"),
  state: requiredText(LIMITS.shortTextLength, 'Enter the state or region'),
  /** The server checks that it knows the zone. */
  timeZone: requiredText(64, 'Choose a time zone'),
  minAge: wholeNumber(1, 99).default(18),
  capacity: wholeNumber(1, LIMITS.capacity),
  photoRetentionDays: wholeNumber(1, 3_650).default(90),
  detailsRetentionDays: wholeNumber(1, 3_650).nullable().default(null),
  requireHeadTurn: z.boolean().default(false),
})

export const healthRoute = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 once the server is ready',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
})

export const venueRoute = defineRoute({
  method: 'GET',
  path: '/venue',
  summary: "The caller's venue, with tonight's occupancy",
  access: 'guard',
  response: Venue,
})

export const changeSettingsRoute = defineRoute({
  method: 'PUT',
  path: '/venue',
  summary: "Replace the venue's settings. Every one is needed, so that a default never shortens retention",
  access: 'supervisor',
  body: VenueSettings.extend({
    minAge: VenueSettings.shape.minAge.unwrap(),
    photoRetentionDays: VenueSettings.shape.photoRetentionDays.unwrap(),
    detailsRetentionDays: VenueSettings.shape.detailsRetentionDays.unwrap(),
    requireHeadTurn: z.boolean(),
  }),
  response: Venue,
})

export const previewRetentionRoute = defineRoute({
  method: 'POST',
  path: '/venue/retention-preview',
  summary: 'How many photos would go, and how many entries would lose their details, with these periods',
  access: 'supervisor',
  body: VenueSettings.pick({ photoRetentionDays: true, detailsRetentionDays: true }),
  response: z.object({ photoCount: z.int(), entryCount: z.int() }),
})
