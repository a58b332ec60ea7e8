import { z } from 'zod'
import { DateString } from '../fields'
import { defineRoute } from '../route'

const Tally = z.array(z.object({ label: z.string(), count: z.int() }))

export const NightFigures = z.object({
  night: z.string(),
  allowedCount: z.int(),
  deniedCount: z.int(),
  overrideCount: z.int(),
  /** Most common first. */
  refusals: Tally,
  overrides: Tally,
  peakOccupancy: z.int(),
  /** As it was set when the night ended. */
  capacity: z.int(),
  medianCheckMs: z.number().nullable(),
  /** Each half hour from 06:00 until the night's end, or now. */
  slots: z.array(z.object({ startsAt: z.string(), arrivals: z.int(), peak: z.int(), inside: z.int() })),
})
export type NightFigures = z.infer<typeof NightFigures>

export const nightReportRoute = defineRoute({
  method: 'GET',
  path: '/reports/night',
  summary: "A night's figures, beside those of a week before",
  access: 'supervisor',
  query: z.object({ night: DateString }),
  response: z.object({ figures: NightFigures, weekBefore: NightFigures }),
})
