/** Arithmetic on `YYYY-MM-DD` strings, which have no time zone and sort as text. */

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const EARLIEST_YEAR = 1900

export function dateParts(date: string): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) }
}

export function utcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10)
}

export function utcMidnightMs(date: string): number {
  const { year, month, day } = dateParts(date)
  return Date.UTC(year, month - 1, day)
}

export function isRealDate(text: string): boolean {
  return (
    /^\d{4}-\d\d-\d\d$/.test(text) && dateParts(text).year >= EARLIEST_YEAR && utcDate(utcMidnightMs(text)) === text
  )
}

export function addDays(date: string, days: number): string {
  return utcDate(utcMidnightMs(date) + days * DAY_MS)
}

/** A day that the target month lacks becomes its last day. */
export function addMonths(date: string, months: number): string {
  const { year, month, day } = dateParts(date)
  const sameDayMs = Date.UTC(year, month - 1 + months, day)
  const lastDayMs = Date.UTC(year, month + months, 0)
  return utcDate(Math.min(sameDayMs, lastDayMs))
}

export function swapDayAndMonth(date: string): string {
  return `${date.slice(0, 4)}-${date.slice(8, 10)}-${date.slice(5, 7)}`
}

/** Whole years. Comparing month and day as text puts a 29 February birthday on 1 March in other years. */
export function ageOn(dob: string, date: string): number {
  const years = dateParts(date).year - dateParts(dob).year
  return date.slice(5) < dob.slice(5) ? years - 1 : years
}
