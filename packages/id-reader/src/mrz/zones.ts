import { states } from 'mrz'
import { asLetters } from '../text'

/** A machine-readable zone's fields, as read. Dates end in their check digit. */
export interface Zone {
  isPassport: boolean
  state: string
  name: string
  number: string
  numberCheck: string
  dob: string
  gender: string
  /** Null where the format has none. */
  expiry: string | null
}

const DATE = '[0-9OQDILZSGB]{7}'
/** The one stretch that every format shares. Finding it, and not counting columns, survives lost fillers. */
const DATES = new RegExp(`(?=(${DATE})([MFX<HNEPK])(${DATE}))`, 'g')
const FRENCH_SECOND_ROW = new RegExp(`^(\\w{12})(\\w)([A-Z<]{10,14})(${DATE})([MF])\\w$`)
const NATIONALITY_END = 13

const isState = (code: string): boolean => Object.keys(states).includes(asLetters(code).replace(/<+$/, ''))

/** The state and what follows it on a first row, whose opening filler is often lost or misread. */
function afterDocumentCode(row: string, nationality: string): { state: string; rest: string } {
  const sameState = asLetters(row.slice(0, 6)).indexOf(asLetters(nationality))
  const start = sameState >= 0 ? sameState : ([2, 1].find((at) => isState(row.slice(at, at + 3))) ?? 2)
  return { state: asLetters(row.slice(start, start + 3)).replaceAll('<', ''), rest: row.slice(start + 3) }
}

/** A number of over nine characters has a filler for its check digit, and goes on in the optional data. */
function numberIn(field: string, optional: string): Pick<Zone, 'number' | 'numberCheck'> {
  const overflow = /^[^<]{9}<$/.test(field) ? /^[^<]{2,}/.exec(optional)?.[0] : undefined
  const whole = overflow ? field + overflow : field
  return { number: whole.slice(0, -1), numberCheck: whole.slice(-1) }
}

function zoneAround(rows: readonly string[], index: number, match: RegExpMatchArray): Zone | null {
  const [, dob = '', gender = '', expiry = ''] = match
  const [row = '', start = 0] = [rows[index], match.index]
  const after = row.slice(start + 15)
  const near = (step: number, pattern: RegExp) =>
    [1, 2, 3].map((distance) => rows[index + step * distance] ?? '').find((other) => pattern.test(other)) ?? ''
  if (start === 0) {
    const { state, rest } = afterDocumentCode(near(-1, /^[IAC1][A-Z\d<]{13,}$/), after.slice(0, 3))
    const name = near(1, /[A-Z]<+[A-Z]|[A-Z]<<</)
    return { isPassport: false, state, name, ...numberIn(rest.slice(0, 10), rest.slice(10)), dob, gender, expiry }
  }
  // A lost or doubled digit shifts the date, which would pass its check one time in ten.
  const nationality = row.slice(Math.max(0, start - 3), start)
  if (!isState(nationality) && !(start === NATIONALITY_END && /^[A-Z<]+$/.test(asLetters(nationality)))) return null
  const firstRow = near(-1, /^.{5,}<.*[A-Z<]{3}/)
  const { state, rest } = afterDocumentCode(firstRow, nationality)
  const number = numberIn(row.slice(Math.max(0, start - NATIONALITY_END), Math.max(0, start - 3)), after)
  return { isPassport: !/^[IAC1]/.test(firstRow), state, name: rest, ...number, dob, gender, expiry }
}

/** France's ID card from before 2021 has a layout of its own. */
function frenchZone(firstRow: string, secondRow: string): Zone | null {
  const family = /^[I1]DFRA([A-Z<]+)/.exec(firstRow)?.[1]?.replace(/<+$/, '')
  const [, number = '', numberCheck = '', given = '', dob, gender = ''] = FRENCH_SECOND_ROW.exec(secondRow) ?? []
  if (!family || !dob) return null
  const name = `${family}<<${given.replace(/<+/g, '<')}`
  return { isPassport: false, state: 'FRA', name, number, numberCheck, dob, gender, expiry: null }
}

/** Every way in which the rows could hold a zone: TD1's three rows, or the two of TD2 and TD3. */
export function findZones(rows: readonly string[]): Zone[] {
  return rows.flatMap((row, index) => {
    const standard = [...row.matchAll(DATES)].map((match) => zoneAround(rows, index, match))
    return [frenchZone(rows[index - 1] ?? '', row), ...standard].filter((zone) => zone !== null)
  })
}
