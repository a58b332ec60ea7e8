import { Refusal } from '@venue-door/protocol'
import { type Calendar, calendarFor, tradingNight } from '@venue-door/rules'

const calendars = new Map<string, { month: string; calendar: Calendar }>()

/** Making a calendar takes milliseconds, and one is good for years, so each zone's is kept for a month. */
export function venueCalendar({ timeZone }: { timeZone: string }, now: string): Calendar {
  const month = now.slice(0, 7)
  const kept = calendars.get(timeZone)
  if (kept?.month === month) return kept.calendar
  const calendar = calendarFor(timeZone, now)
  calendars.set(timeZone, { month, calendar })
  return calendar
}

export function currentNight(venue: { timeZone: string }, now: string): string {
  return tradingNight(venueCalendar(venue, now), now)
}

export function requireKnownZone(timeZone: string, field: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone })
  } catch {
    throw new Refusal('invalid', 'Choose a time zone such as Australia/Sydney', field)
  }
}
