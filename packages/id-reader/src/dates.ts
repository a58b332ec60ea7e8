import { dateParts, isRealDate, monthNamed } from '@venue-door/rules'

const OLDEST_AGE_YEARS = 110
const LATEST_YEAR = 2199

/** YYYY-MM-DD, or null where the calendar has no such day or the year belongs on no ID. */
export function isoDate(year: number, month: number, day: number): string | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`
  return year <= LATEST_YEAR && isRealDate(date) ? date : null
}

export const yearOf = (date: string): number => dateParts(date).year

/** The full year for two digits: the latest that is no more than `yearsAhead` from today. */
export function fullYear(twoDigits: number, today: string, yearsAhead: number): number {
  const latest = yearOf(today) + yearsAhead
  return latest - ((latest - twoDigits) % 100)
}

export function isPossibleBirthDate(date: string, today: string): boolean {
  return date < today && yearOf(today) - yearOf(date) <= OLDEST_AGE_YEARS
}

const SEPARATOR = String.raw`[\s/.,\-–]+`
const YEAR_FIRST = new RegExp(String.raw`^(\d{4})${SEPARATOR}(\d{1,2})${SEPARATOR}(\d{1,2})$`)
const DAY_FIRST = new RegExp(String.raw`^(\d{1,2})${SEPARATOR}(\d{1,2})${SEPARATOR}(\d{4})$`)
const MONTH_IN_WORDS = new RegExp(
  String.raw`^(\d{1,2})(?:ST|ND|RD|TH)?(?:${SEPARATOR})?([A-Z]{3,9})(?:${SEPARATOR})?(\d{4})$`,
)
const BARE_DIGITS = /^(\d{2})(\d{2})(\d{4})$/

/**
 * A date as a guard types it: day first (`3/7/2008`, `03072008`, `3 Jul 2008`) or `2008-07-03`.
 * A two-digit year is refused, since its century decides an age.
 */
export function parseTypedDate(typed: string): string | null {
  const text = typed.normalize('NFKC').trim().toUpperCase()
  const yearFirst = YEAR_FIRST.exec(text)
  if (yearFirst) return isoDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]))
  const [, day, month = '', year] = DAY_FIRST.exec(text) ?? BARE_DIGITS.exec(text) ?? MONTH_IN_WORDS.exec(text) ?? []
  return isoDate(Number(year), monthNamed(month) ?? Number(month), Number(day))
}
