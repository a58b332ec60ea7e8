import { readMrz } from './mrz/read-mrz'
import { isSure } from './print/find-dates'
import { arrangeLines, type Line } from './print/lines'
import { type CardReading, readCard } from './print/read-card'
import type { DateFieldName, FieldName, IdReading, PrintLine, ReadOptions } from './reading'

export interface TracedReading {
  reading: IdReading
  /** For each field, the indexes of the lines that it came from and that no check digit vouches for. */
  sources: Record<FieldName, number[]>
  /** The print repeats the zone's birth date. */
  isCrossChecked: boolean
}

const sourcesOf = (parts: readonly Pick<Line, 'characters'>[]): number[] => [
  ...new Set(parts.flatMap(({ characters }) => characters.map(({ source }) => source)).filter((index) => index >= 0)),
]

/** The zone's fields, which have check digits, with the print filling their gaps and settling the century. */
function crossCheck(zone: IdReading, print: CardReading): IdReading {
  const printed = print.reading.fields
  const fields = { ...zone.fields }
  const { disagreements, alternatives } = zone
  // The back of a card names parents and places, and has no birth date in print.
  if (printed.dob || zone.documentKind === 'passport') fields.fullName ??= printed.fullName
  fields.gender ??= printed.gender
  fields.idNumber ??= printed.idNumber
  for (const field of ['dob', 'idExpiry'] satisfies DateFieldName[]) {
    const [inZone, inPrint, alternative] = [zone.fields[field], printed[field], print.reading.alternatives[field]]
    const date = print.dates.find(({ cell }) => print.cells[field].includes(cell))
    if (!inPrint || !date) continue
    if (!inZone) {
      fields[field] = inPrint
      if (alternative) alternatives[field] = alternative
    } else if (inZone.slice(2) === inPrint.slice(2)) {
      if (date.hasFullYear) fields[field] = inPrint
    } else if (inZone !== alternative && isSure(date) && (field === 'dob' || date.label)) {
      disagreements.push({ field, values: [inZone, inPrint] })
    }
  }
  return { ...zone, fields, disagreements, alternatives }
}

export function tracePrint(recognised: readonly PrintLine[], options: ReadOptions): TracedReading {
  const lines = arrangeLines(recognised)
  const zoneLines = lines.filter(({ text }) => /[<«].*[<«]/.test(text))
  const print = readCard(
    lines.filter((line) => !zoneLines.includes(line)),
    options,
  )
  const { fullName, dob, gender, idNumber, idExpiry } = print.cells
  const zone = readMrz(
    lines.map(({ text }) => text),
    options,
  )
  const sources = {
    fullName: sourcesOf(zone?.fields.fullName ? zoneLines.filter(({ text }) => !/\d{4}/.test(text)) : fullName),
    dob: zone?.fields.dob ? [] : sourcesOf(dob),
    gender: zone?.fields.gender ? [] : sourcesOf(gender),
    idNumber: zone?.fields.idNumber ? [] : sourcesOf(idNumber),
    idExpiry: zone?.fields.idExpiry ? [] : sourcesOf(idExpiry),
  }
  const isCrossChecked = print.dates.some(({ value }) => value && value.slice(2) === zone?.fields.dob?.slice(2))
  return { reading: zone ? crossCheck(zone, print) : print.reading, sources, isCrossChecked }
}

/** The fields in a photo's recognised text, in any order and however it was split into lines. */
export function readPrint(lines: readonly PrintLine[], options: ReadOptions): IdReading {
  return tracePrint(lines, options).reading
}
