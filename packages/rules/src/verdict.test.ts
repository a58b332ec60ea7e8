import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { assessPatron, calendarFor, indexBans, indexEntries, matchBan } from './index'

const NOW = '2026-07-20T12:19:00Z'
const calendar = calendarFor('Australia/Sydney', NOW)
const JORDAN = { fullName: 'Jordan Vale', dob: '1999-04-12', idNumber: 'X4471902', idExpiry: '2031-01-01' }
const ban = (fields) => ({
  kind: 'ban',
  status: 'active',
  patronName: 'Someone Else',
  startsAt: '2026-01-01',
  ...fields,
})
const visit = (outcome, at, fields) => ({ ...JORDAN, outcome, at, ...fields })

function assess(patron, { bans = [], entries = [], ...rest } = {}) {
  const result = assessPatron({
    patron: { ...JORDAN, ...patron },
    bans: indexBans(bans),
    tonight: indexEntries(entries),
    minAge: 18,
    calendar,
    now: NOW,
    ...rest,
  })
  return { ...result, kinds: result.flags.map((flag) => flag.kind) }
}

afterEach(() => vi.unstubAllEnvs())

test('a clean patron is clear', () => {
  expect(assess({})).toMatchObject({ age: 27, kinds: [], gate: 'open' })
})

describe('age and expiry', () => {
  test("case 1: a birthday starts at the venue's midnight, whatever the machine's zone", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles')
    expect(assess({ dob: '2008-07-21' }, { now: '2026-07-20T13:59:00Z' })).toMatchObject({
      age: 17,
      kinds: ['underage'],
      gate: 'confirm',
    })
    expect(assess({ dob: '2008-07-21' }, { now: '2026-07-20T14:00:00Z' })).toMatchObject({
      age: 18,
      kinds: [],
      gate: 'open',
    })
  })

  test('case 3: an ID is valid through its last day', () => {
    expect(assess({ idExpiry: '2027-01-16' }, { now: '2027-01-16T23:59:00+11:00' }).kinds).toEqual([])
    expect(assess({ idExpiry: '2027-01-16' }, { now: '2027-01-17T00:01:00+11:00' })).toMatchObject({
      kinds: ['expired'],
      gate: 'confirm',
    })
  })

  test('case 4: the stricter of two clocks stands, whichever it is', () => {
    const tomorrow = '2026-07-21T12:19:00Z'
    const patron = { dob: '2008-07-21', idExpiry: '2026-07-20' }
    for (const clocks of [{ deviceNow: tomorrow }, { now: tomorrow, deviceNow: NOW }]) {
      expect(assess(patron, clocks)).toMatchObject({ age: 17, kinds: ['underage', 'expired'] })
    }
  })

  test('no expiry is a note, and no birth date is never clear', () => {
    expect(assess({ idExpiry: null })).toMatchObject({ kinds: ['expiry_unknown'], gate: 'open' })
    expect(assess({ dob: '' }).gate).toBe('confirm')
  })
})

describe('bans', () => {
  test('case 6: a ban blocks, however its number is spaced, and outranks a confirmation', () => {
    const bans = [ban({ idNumber: 'A123' })]
    expect(assess({ idNumber: 'a 12-3', dob: '2009-01-01' }, { bans })).toMatchObject({
      kinds: ['banned', 'underage'],
      gate: 'blocked',
    })
  })

  test('case 7: a ban with no number matches by name and birth date', () => {
    const bans = [ban({ patronName: 'Seán O’Dwyer', patronDob: '1996-11-02' })]
    const kinds = ["SEAN O'DWYER", "O'DWYER, SEAN", "SEAN PATRICK O'DWYER"].map(
      (fullName) => assess({ fullName, dob: '1996-11-02' }, { bans }).kinds,
    )
    expect(kinds).toEqual([['banned'], ['banned'], ['possible_ban']])
  })

  test('case 8: look-alikes and leading zeros make a possible ban', () => {
    expect(assess({ idNumber: '105512345' }, { bans: [ban({ idNumber: 'IO5512345' })] })).toMatchObject({
      kinds: ['possible_ban'],
      gate: 'confirm',
    })
    expect(assess({ idNumber: '451278' }, { bans: [ban({ idNumber: '00451278' })] }).kinds).toEqual(['possible_ban'])
  })

  test('case 9: a pending request asks for confirmation', () => {
    const bans = [ban({ idNumber: 'B456', status: 'pending', startsAt: '2026-07-20' })]
    for (const idNumber of ['B456', '8456']) {
      expect(assess({ idNumber }, { bans, now: '2026-07-21T00:10:00+10:00' })).toMatchObject({
        kinds: ['pending_ban'],
        gate: 'confirm',
      })
    }
  })

  test('case 10: a ban runs from midnight on its first day to 06:00 after its last', () => {
    const bans = [ban({ idNumber: JORDAN.idNumber, startsAt: '2027-01-10', endsAt: '2027-01-16' })]
    const gates = ['09T23:59', '10T00:00', '17T01:00', '17T05:59', '17T06:00'].map(
      (time) => assess({}, { bans, now: `2027-01-${time}:00+11:00` }).gate,
    )
    expect(gates).toEqual(['open', 'blocked', 'blocked', 'blocked', 'open'])
  })

  test.each([
    ['day and month swapped', { patronName: 'Jordan Vale', patronDob: '1999-12-04' }, ['possible_ban']],
    ['a short name, on a ban with no number', { patronName: 'Jo Vale', patronDob: JORDAN.dob }, ['possible_ban']],
    ['a short name, on a ban with a number', { patronName: 'Jo Vale', patronDob: JORDAN.dob, idNumber: '77' }, []],
    ['a twin', { patronName: 'Casey Vale', patronDob: JORDAN.dob }, []],
    ['a name alone', { patronName: 'Jordan Vale' }, []],
    ['a namesake', { patronName: 'Jordan Vale', patronDob: '1990-04-12' }, []],
    ['a number one digit off', { idNumber: 'X4471903' }, []],
    ['a warning', { kind: 'warning', idNumber: 'X4471902' }, ['warning']],
    ['a warning that nearly matches', { kind: 'warning', idNumber: 'X4471 9O2' }, []],
    ['a lifted ban', { status: 'lifted', idNumber: 'X4471902' }, []],
    ['a rejected request', { status: 'rejected', idNumber: 'X4471902' }, []],
  ])('%s', (_, fields, kinds) => {
    expect(assess({}, { bans: [ban(fields)] }).kinds).toEqual(kinds)
  })

  test.each(['', ' - ', 'N/A', 'none', 'Unknown', '000 000'])('the placeholder "%s" matches nothing', (idNumber) => {
    const entries = [visit('denied', NOW, { fullName: '', dob: null, idNumber })]
    expect(assess({ idNumber }, { bans: [ban({ idNumber })], entries }).kinds).toEqual([])
  })

  test('"not this person" frees one ID from one ban', () => {
    const namesakeBan = ban({
      patronName: JORDAN.fullName,
      patronDob: JORDAN.dob,
      idNumber: 'Q1',
      clearances: [JORDAN],
    })
    expect(assess({}, { bans: [namesakeBan] }).kinds).toEqual([])
    expect(assess({ idNumber: 'Q2' }, { bans: [namesakeBan] }).kinds).toEqual(['banned'])
    expect(assess({}, { bans: [namesakeBan, ban({ idNumber: JORDAN.idNumber })] }).kinds).toEqual(['banned'])
  })

  test('the index finds every ban that comparing one by one would', () => {
    const person = fc.record({
      fullName: fc.constantFrom('Tom Brisk', 'Thomas Brisk', 'Tom Brisq', 'Mara Quill'),
      dob: fc.constantFrom('1998-07-03', '1998-03-07', '1999-04-22'),
      idNumber: fc.stringMatching(/^[0O1IB8 ]{0,3}$/),
    })
    fc.assert(
      fc.property(person, fc.array(person), (patron, people) => {
        const bans = people.map(({ fullName, dob, idNumber }) =>
          ban({ patronName: fullName, patronDob: dob, idNumber }),
        )
        const found = assess(patron, { bans }).flags.flatMap((flag) => flag.bans)
        expect(new Set(found)).toEqual(new Set(bans.filter((each) => matchBan(patron, each))))
      }),
      { seed: 6, numRuns: 300 },
    )
  })
})

describe('earlier tonight', () => {
  test('case 11: an ID shown again brings up its first admission', () => {
    const entries = [visit('allowed', '2026-07-20T12:17:00Z'), visit('allowed', '2026-07-20T12:14:00Z')]
    expect(assess({}, { entries })).toMatchObject({
      flags: [{ kind: 'seen_tonight', entry: entries[1] }],
      gate: 'open',
    })
  })

  test('a denial stands until the patron is allowed', () => {
    const denied = visit('denied', '2026-07-20T12:00:00Z', { idNumber: 'another ID' })
    expect(assess({}, { entries: [denied] })).toMatchObject({ kinds: ['denied_tonight'], gate: 'confirm' })
    expect(assess({}, { entries: [denied, visit('allowed', '2026-07-20T12:05:00Z')] }).kinds).toEqual(['seen_tonight'])
    expect(assess({}, { entries: [denied, visit('allowed', '2026-07-20T11:00:00Z')] }).kinds).toEqual([
      'denied_tonight',
      'seen_tonight',
    ])
  })

  test('other nights are left out', () => {
    expect(assess({}, { entries: [visit('denied', '2026-07-20T05:59:00+10:00')] }).kinds).toEqual([])
  })
})
