import { fullYear, isoDate, isPossibleBirthDate } from '../dates'
import { countryIssuer } from '../documents/issuers'
import { type IdReading, type ReadOptions, readingOf } from '../reading'
import { genderNamed, plainCapitals } from '../text'
import { checkedDate, checkedNumber } from './check-digit'
import { nameInZone } from './mrz-name'
import { findZones, type Zone } from './zones'

/** Some ID cards for the elderly run for decades. */
const LONGEST_VALIDITY_YEARS = 50
const SHORTEST_ROW = 14

function dateIn(field: string, today: string, yearsAhead: number): string | null {
  const [year, month, day] = checkedDate(field)?.match(/../g)?.map(Number) ?? []
  return year === undefined ? null : isoDate(fullYear(year, today, yearsAhead), month ?? 0, day ?? 0)
}

function numberOf({ number, numberCheck }: Zone, printedWords: readonly string[]): string | null {
  // Where a long number goes on after a filler, issuers differ on whether the filler counts.
  const found =
    checkedNumber(number.replaceAll('<', ''), numberCheck, printedWords) ?? checkedNumber(number, numberCheck, [])
  return number.length >= 8 ? found?.replaceAll('<', '') || null : null
}

function readZone(zone: Zone, printedWords: readonly string[], today: string): IdReading | null {
  const idExpiry = dateIn(zone.expiry ?? '', today, LONGEST_VALIDITY_YEARS)
  const latestBirth = idExpiry && idExpiry < today ? idExpiry : today
  const dob = dateIn(zone.dob, latestBirth, 0)
  const idNumber = numberOf(zone, printedWords)
  // One check in ten passes by chance, so a zone must pass two.
  if ([dob, idExpiry, idNumber].filter(Boolean).length < 2) return null
  const fields = {
    fullName: nameInZone(zone.name, printedWords),
    dob: dob && isPossibleBirthDate(dob, today) ? dob : null,
    gender: zone.gender === '<' ? 'X' : genderNamed(zone.gender),
    idNumber,
    idExpiry,
  }
  return readingOf('mrz', fields, {
    documentKind: zone.isPassport ? 'passport' : 'id_card',
    issuer: countryIssuer(zone.state),
  })
}

/** The machine-readable zone of a passport or ID card among `lines`, top to bottom. The other lines help mend misreads. */
export function readMrz(lines: readonly string[], { today }: ReadOptions): IdReading | null {
  const capitals = lines.map((line) => plainCapitals(line.replaceAll('«', '<<').replace(/[‹(]/g, '<')))
  const rows = capitals.map((line) => line.replace(/[^A-Z\d<]/g, '')).filter((row) => row.length >= SHORTEST_ROW)
  const printedWords = capitals.filter((line) => !line.includes('<')).flatMap((line) => line.match(/[A-Z\d]+/g) ?? [])
  for (const zone of findZones(rows)) {
    const reading = readZone(zone, printedWords, today)
    if (reading) return reading
  }
  return null
}
