import { type Calendar, localDate, localTime } from './calendar'
import { dateParts, utcMidnightMs } from './dates'

export const MONTH_NAMES: readonly string[] =
  'January February March April May June July August September October November December'.split(' ')
const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ')

/** `29 July 1983`: a month in words cannot be taken for the day. */
export function formatDate(date: string): string {
  const { year, month, day } = dateParts(date)
  return `${day} ${MONTH_NAMES[month - 1]} ${year}`
}

/** `29 Jul 1983` */
export function formatShortDate(date: string): string {
  return formatDate(date).replace(/([A-Za-z]{3})[a-z]+/, '$1')
}

/** `Fri 29 Jul 1983` */
export function formatNight(night: string): string {
  return `${WEEKDAY_NAMES[new Date(utcMidnightMs(night)).getUTCDay()]?.slice(0, 3)} ${formatShortDate(night)}`
}

/** `29 Jul 1983, 22:14` on the venue's clocks. */
export function formatInstant(calendar: Calendar, instant: string): string {
  return `${formatShortDate(localDate(calendar, instant))}, ${localTime(calendar, instant)}`
}
