import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, utcDate, utcMidnightMs } from './dates'

/** A zone's UTC offsets as plain data, so that no verdict depends on a phone's time-zone tables. */
export interface Calendar {
  timeZone: string
  /** Oldest first. The first also holds for all earlier times. */
  offsets: { fromMs: number; offsetMinutes: number }[]
}

const NIGHT_STARTS_MS = 6 * HOUR_MS
const WEEK_MS = 7 * DAY_MS
const WEEKS_BEFORE = 8 * 53
const WEEKS_AFTER = 4 * 53

function offsetReader(timeZone: string): (epochMs: number) => number {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' })
  return (epochMs) => {
    const [, sign = '+', hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(epochMs)) ?? []
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes))
  }
}

/** For the server: it needs full time-zone tables, and throws a RangeError for an unknown zone. */
export function calendarFor(timeZone: string, now: string): Calendar {
  const offsetAt = offsetReader(timeZone)
  const thisWeek = Math.floor(Date.parse(now) / WEEK_MS)
  const firstMs = (thisWeek - WEEKS_BEFORE) * WEEK_MS
  let offsetMinutes = offsetAt(firstMs)
  const offsets = [{ fromMs: firstMs, offsetMinutes }]
  for (let weekMs = firstMs; weekMs <= (thisWeek + WEEKS_AFTER) * WEEK_MS; weekMs += WEEK_MS) {
    if (offsetAt(weekMs) === offsetMinutes) continue
    let [beforeMs, fromMs] = [weekMs - WEEK_MS, weekMs]
    while (fromMs - beforeMs > MINUTE_MS) {
      const middleMs = beforeMs + Math.floor((fromMs - beforeMs) / MINUTE_MS / 2) * MINUTE_MS
      if (offsetAt(middleMs) === offsetMinutes) beforeMs = middleMs
      else fromMs = middleMs
    }
    offsetMinutes = offsetAt(fromMs)
    offsets.push({ fromMs, offsetMinutes })
  }
  return { timeZone, offsets }
}

function offsetMs({ offsets }: Calendar, epochMs: number): number {
  let index = offsets.length - 1
  while (index > 0 && (offsets[index]?.fromMs ?? 0) > epochMs) index--
  return (offsets[index]?.offsetMinutes ?? 0) * MINUTE_MS
}

function wallClockMs(calendar: Calendar, instant: string): number {
  const epochMs = Date.parse(instant)
  return epochMs + offsetMs(calendar, epochMs)
}

/** The venue's calendar date, which changes at midnight. */
export function localDate(calendar: Calendar, instant: string): string {
  return utcDate(wallClockMs(calendar, instant))
}

/** `HH:MM` on the venue's clocks. */
export function localTime(calendar: Calendar, instant: string): string {
  return new Date(wallClockMs(calendar, instant)).toISOString().slice(11, 16)
}

/** The trading night runs from 06:00 to 06:00, and is named by the date it starts on. */
export function tradingNight(calendar: Calendar, instant: string): string {
  return utcDate(wallClockMs(calendar, instant) - NIGHT_STARTS_MS)
}

/** When the venue's clocks show `time` (`HH:MM`) on `date`. A repeated time is its first; a skipped one moves forward. */
export function instantAt(calendar: Calendar, date: string, time: string): string {
  const wallMs = utcMidnightMs(date) + Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3, 5)) * MINUTE_MS
  const byOffsetAt = (epochMs: number): number => wallMs - offsetMs(calendar, epochMs)
  const [early, late] = [byOffsetAt(wallMs - DAY_MS), byOffsetAt(wallMs + DAY_MS)]
  return new Date([early, late].find((epochMs) => byOffsetAt(epochMs) === epochMs) ?? early).toISOString()
}

export function nightStart(calendar: Calendar, night: string): string {
  return instantAt(calendar, night, '06:00')
}

/** From the start of one night until the end of another. */
export function nightsPeriod(calendar: Calendar, first: string, last: string): { fromAt: string; toAt: string } {
  return { fromAt: nightStart(calendar, first), toAt: nightStart(calendar, addDays(last, 1)) }
}
