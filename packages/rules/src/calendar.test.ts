import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  addDays,
  addMonths,
  ageOn,
  calendarFor,
  formatDate,
  formatInstant,
  formatNight,
  instantAt,
  isRealDate,
  localDate,
  localTime,
  nightStart,
  tradingNight,
} from './index'

const NOW = '2026-07-20T00:00:00Z'
const sydney = calendarFor('Australia/Sydney', NOW)
const instants = fc
  .integer({ min: Date.parse('2020-01-01'), max: Date.parse('2030-01-01') })
  .map((ms) => new Date(ms).toISOString())

describe.each([
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/St_Johns',
  'Europe/London',
  'Pacific/Kiritimati',
  'UTC',
])('%s', (timeZone) => {
  const calendar = JSON.parse(JSON.stringify(calendarFor(timeZone, NOW)))
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' })
  const wallClock = (at) => `${localDate(calendar, at)} ${localTime(calendar, at)}`

  test('agrees with the time-zone tables, also on each side of a change', () => {
    const edges = calendar.offsets
      .slice(1)
      .flatMap(({ fromMs }) => [[new Date(fromMs - 1).toISOString()], [new Date(fromMs).toISOString()]])
    fc.assert(
      fc.property(instants, (at) => wallClock(at) === format.format(new Date(at))),
      { seed: 1, numRuns: 300, examples: edges },
    )
  })

  test('every instant lies inside its own trading night', () => {
    fc.assert(
      fc.property(instants, (at) => {
        const night = tradingNight(calendar, at)
        return nightStart(calendar, night) <= at && at < nightStart(calendar, addDays(night, 1))
      }),
      { seed: 2, numRuns: 300 },
    )
  })
})

test('case 5: the night the clocks go back is one night of 25 hours', () => {
  const nights = ['15:30', '16:30', '19:30', '20:00'].map((time) => tradingNight(sydney, `2026-04-04T${time}:00Z`))
  expect(nights).toEqual(['2026-04-04', '2026-04-04', '2026-04-04', '2026-04-05'])
  expect(nightStart(sydney, '2026-04-04')).toBe('2026-04-03T19:00:00.000Z')
})

test('a repeated time is its first, and a skipped one moves forward', () => {
  expect(instantAt(sydney, '2026-04-05', '02:30')).toBe('2026-04-04T15:30:00.000Z')
  expect(localTime(sydney, instantAt(sydney, '2026-10-04', '02:30'))).toBe('03:30')
})

test('an unknown zone is refused', () => {
  expect(() => calendarFor('Australia/Atlantis', NOW)).toThrow(RangeError)
})

test('only real dates are dates', () => {
  expect(['2008-02-29', '1900-01-01'].every(isRealDate)).toBe(true)
  expect(
    ['2001-02-30', '2007-02-29', '0000-01-01', '2001-13-01', '2001-1-1', '2001-01-00', ''].filter(isRealDate),
  ).toEqual([])
})

test('months are added without spilling into the next', () => {
  expect([addMonths('2027-01-31', 1), addMonths('2027-11-15', 3), addMonths('2028-02-29', 12)]).toEqual([
    '2027-02-28',
    '2028-02-15',
    '2029-02-28',
  ])
})

test('case 2: a 29 February birthday falls on 1 March', () => {
  expect(['2026-02-28', '2026-03-01', '2028-02-29'].map((date) => ageOn('2008-02-29', date))).toEqual([17, 18, 20])
})

test('dates show with the month in words', () => {
  expect(formatDate('1983-07-29')).toBe('29 July 1983')
  expect(formatNight('2026-05-01')).toBe('Fri 1 May 2026')
  expect(formatInstant(sydney, '2026-09-20T14:05:00Z')).toBe('21 Sep 2026, 00:05')
})
