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

/** `HH:MM` from a time as people type it: `22:14`, `2214`, `9.30`, `10:14 pm`, `1am`. */
export function parseTypedTime(typed: string): string | null {
  const [, hours, minutes, half] = /^(\d{1,2})(?:[:.\s]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(typed.trim()) ?? []
  const hour = Number(hours)
  if (!hours || (half ? hour < 1 || hour > 12 : hour > 23 || !minutes)) return null
  const fullHour = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour
  return `${String(fullHour).padStart(2, '0')}:${minutes ?? '00'}`
}

/** `1 photo`, `2 photos` */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

/** The month, from 1 to 12, whose English name starts with these three or more letters. */
export function monthNamed(word: string): number | null {
  const index = MONTH_NAMES.findIndex((name) => word.length >= 3 && name.toLowerCase().startsWith(word.toLowerCase()))
  return index < 0 ? null : index + 1
}
