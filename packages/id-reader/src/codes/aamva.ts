import { isoDate, isPossibleBirthDate } from '../dates'
import { subdivisionIssuer } from '../documents/issuers'
import { type Gender, type IdReading, type ReadOptions, readingOf } from '../reading'
import { genderNamed, tidy } from '../text'

/** Issuers disagree on everything in the header but its start: the standard's name and their own six digits. */
const HEADER = /(?:ANSI ?|AAMVA)\d{6}/
/** The first element, which follows the header with no separator. */
const FIRST_ELEMENT = /D[A-D][A-Z](?!\d{8}[A-Z]{2}\d{8})/
const NO_VALUE = /^(NONE|UNAVL|UNAVAIL|UNAVAILABLE)$/i
const GENDER_CODES: Record<string, Gender> = { 1: 'M', 2: 'F', 9: 'X' }

function elementsOf(afterHeader: string): Map<string, string> {
  // "DL" and "ID" name the subfile, and their D would pass for the start of an element.
  const body = afterHeader.replace(/^(.*?)(?:DL|ID)(?=D[A-D][A-Z])/, '')
  const elements = new Map<string, string>()
  for (const line of body.slice(Math.max(0, body.search(FIRST_ELEMENT))).split(/\p{Cc}+/u)) {
    const [id, value] = [line.slice(0, 3), tidy(line.slice(3))]
    if (value && !NO_VALUE.test(value) && !elements.has(id)) elements.set(id, value)
  }
  return elements
}

/** MMDDYYYY or YYYYMMDD. No month is 19, 20 or 21, so the digits settle it, where the version and country often mislead. */
function dateOf(value = ''): string | null {
  const { year, month, day } =
    (
      /^(?<year>(?:19|2[01])\d\d)(?<month>\d\d)(?<day>\d\d)$/.exec(value) ??
      /^(?<month>\d\d)(?<day>\d\d)(?<year>\d{4})$/.exec(value)
    )?.groups ?? {}
  return isoDate(Number(year), Number(month), Number(day))
}

function nameOf(elements: Map<string, string>): string | null {
  const family = elements.get('DCS') ?? elements.get('DAB')
  const given = elements.has('DAC') ? [elements.get('DAC'), elements.get('DAD')] : [elements.get('DCT')]
  // The oldest cards have one element: "FAMILY,FIRST,MIDDLE", or the name in its spoken order.
  const [first, ...rest] = (elements.get('DAA') ?? '').split(/[,$]/)
  const parts = family ? [...given, family] : [...rest, first]
  const words = parts.flatMap((part) => part?.split(/[\s,$]+/) ?? []).filter((word) => !NO_VALUE.test(word))
  return tidy(words.join(' ')).toUpperCase() || null
}

/** The PDF417 code on the back of US and Canadian licences and ID cards, in any version of the AAMVA standard. */
export function readAamva(text: string, { today }: ReadOptions): IdReading | null {
  const header = HEADER.exec(text)
  if (!header) return null
  const afterHeader = text.slice(header.index + header[0].length)
  const elements = elementsOf(afterHeader)
  const dob = dateOf(elements.get('DBB'))
  const genderCode = elements.get('DBC') ?? ''
  const fields = {
    fullName: nameOf(elements),
    dob: dob && isPossibleBirthDate(dob, today) ? dob : null,
    gender: genderNamed(genderCode) ?? (/^\d$/.test(genderCode) ? (GENDER_CODES[genderCode] ?? null) : null),
    idNumber: elements.get('DAQ')?.replace(/[\s-]/g, '') || null,
    idExpiry: dateOf(elements.get('DBA')),
  }
  if (!fields.fullName && !fields.dob && !fields.idNumber) return null
  return readingOf('barcode', fields, {
    documentKind: /^\d*ID/.test(afterHeader) ? 'id_card' : 'licence',
    issuer: subdivisionIssuer(['US', 'CA'], elements.get('DAJ') ?? ''),
  })
}
