/** Schemas from what is typed in a field to what the protocol takes. */
import { parseTypedDate } from '@venue-door/id-reader'
import { type Calendar, formatShortDate, instantAt, localDate, localTime, parseTypedTime } from '@venue-door/rules'
import { z } from 'zod'

export const DATE_HINT = 'Type a real date, like 29/07/1983'

export const OptionalDate = z
  .string()
  .trim()
  .refine((typed) => !typed || parseTypedDate(typed), DATE_HINT)
  .transform(parseTypedDate)
export const RequiredDate = OptionalDate.pipe(z.string(DATE_HINT))

export const dateAsTyped = (date: string | null | undefined): string => (date ? formatShortDate(date) : '')

/** Empty is `null`, for the schema that follows to accept or refuse. */
export const TypedNumber = z
  .string()
  .trim()
  .transform((typed) => (typed ? Number(typed.replace(/[,\s](?=\d{3}\b)/g, '')) : null))

export interface Moment {
  date: string
  time: string
}

export function typedInstant(calendar: Calendar): z.ZodType<string, Moment> {
  const time = z.string().transform(parseTypedTime).pipe(z.string('Type a time, like 22:15'))
  return z.object({ date: RequiredDate, time }).transform((moment) => instantAt(calendar, moment.date, moment.time))
}

/** After midnight it is easy to type last night's time under today's date. */
export function typedPastInstant(calendar: Calendar, now: () => string): z.ZodType<string, Moment> {
  return typedInstant(calendar).refine((at) => at <= now(), { path: ['date'], message: 'That is in the future' })
}

export function instantAsTyped(calendar: Calendar, instant: string): Moment {
  return { date: formatShortDate(localDate(calendar, instant)), time: localTime(calendar, instant) }
}
