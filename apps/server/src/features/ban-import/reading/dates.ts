import type { DateOrder } from '@venue-door/protocol/routes/ban-import'
import { addDays, isRealDate, monthNamed } from '@venue-door/rules'

const SPREADSHEET_DAY_ZERO = '1899-12-30'
const TIME_OF_DAY = /[\st,]+\d{1,2}:\d\d.*$/
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/
/** How far one order must outnumber the other for the odd ones out to count as slips. */
const CLEAR_MAJORITY = 4

/** What a cell says when read in each order; both are the same where the order plays no part. */
export type DateReadings = Record<DateOrder, string | null>

function dateOf(year: string, month: string, day: string, latestYear: number): string | null {
  const fullYear = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year
  const date = `${fullYear}-${String(monthNamed(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`
  return isRealDate(date) ? date : null
}

/** A two-digit year is taken as the latest that is not after `latestYear`. */
export function readDate(cell: string, latestYear: number): DateReadings {
  const text = cell
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?\b/, '')
  const always = (date: string | null): DateReadings => ({ 'day-first': date, 'month-first': date })
  if (/^\d{5}(\.\d{1,15})?$/.test(text)) return always(addDays(SPREADSHEET_DAY_ZERO, Number.parseInt(text, 10)))

  const bare = /^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text)
  const parts = bare?.slice(1) ?? text.match(/\d+|\p{L}+/gu) ?? []
  const [first = '', second = '', third = ''] = parts
  if (parts.length !== 3) return always(null)
  if (/^\d{4}$/.test(first)) return always(dateOf(first, second, third, latestYear))
  const dayFirst = dateOf(third, second, first, latestYear)
  const monthFirst = dateOf(third, first, second, latestYear)
  return /\p{L}/u.test(text) ? always(dayFirst ?? monthFirst) : { 'day-first': dayFirst, 'month-first': monthFirst }
}

export function orderInHeading(heading: string): DateOrder | null {
  if (/\bmm?[/.-]dd?[/.-]y/i.test(heading)) return 'month-first'
  return /\bdd?[/.-]mm?[/.-]y/i.test(heading) ? 'day-first' : null
}

/** The order shown by the dates that can be read only one way. */
export function orderInDates(dates: readonly DateReadings[]): DateOrder | 'mixed' | null {
  const dayFirst = dates.filter((date) => date['day-first'] && !date['month-first']).length
  const monthFirst = dates.filter((date) => date['month-first'] && !date['day-first']).length
  if (dayFirst + monthFirst === 0) return null
  if (dayFirst >= monthFirst * CLEAR_MAJORITY) return 'day-first'
  return monthFirst >= dayFirst * CLEAR_MAJORITY ? 'month-first' : 'mixed'
}
