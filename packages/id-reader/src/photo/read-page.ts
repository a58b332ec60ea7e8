import { type TracedReading, tracePrint } from '../read-print'
import { hasEssentials, type IdReading, type ReadOptions } from '../reading'
import { countDigits } from '../text'
import { lookAt, meanConfidence, type PageLine } from './page-lines'
import { withWholeZoneRows } from './zone-rows'

/** These bound the time spent on a photo of something that is not a card. */
const MOST_LINES = 70
const MOST_DOUBTFUL_LINES = 10
/** Widths over heights. */
const ZONE_ROW_ASPECT = 13
const DATE_ASPECTS = { from: 3.2, to: 11 }
const GENDER_ASPECT = 6.5
const BATCH_LINES = 3
const CERTAIN = 0.96

const countNameLetters = (text: string): number => (countDigits(text) > 2 ? 0 : text.replace(/[^A-Z]/g, '').length)
const isUnread = ({ looks }: PageLine): boolean => looks.length === 0
const leastConfidence = ({ read }: PageLine): number =>
  Math.min(...read.confidences.filter((_, at) => /\w/.test(read.text.charAt(at))))

const lacksOnlyGender = (reading: IdReading): boolean =>
  reading.source === 'print' && hasEssentials(reading) && reading.fields.idExpiry !== null && reading.issuer !== null

/** Whether more reading could add nothing. */
function isComplete({ reading, isCrossChecked }: TracedReading): boolean {
  const { fields, notPrinted, issuer, source } = reading
  const hasRest = (['gender', 'idExpiry'] as const).every((field) => fields[field] || notPrinted.includes(field))
  return hasEssentials(reading) && hasRest && issuer !== null && (source !== 'mrz' || isCrossChecked)
}

/** Reads a page's likeliest lines first, stops once the fields are sure, and looks again at the lines that gave them. */
export async function readPage(all: readonly PageLine[], options: ReadOptions): Promise<IdReading> {
  let lines = all.filter(({ aspect }) => aspect > 0.6).slice(0, MOST_LINES)
  const trace = () =>
    tracePrint(
      lines.map(({ read, box }) => (meanConfidence(read) < 0.55 ? { text: '', box } : { ...read, box })),
      options,
    )
  const widest = Math.max(...lines.map(({ region }) => region.width))
  const zoneRows = lines
    .filter(({ aspect, region }) => aspect > ZONE_ROW_ASPECT && region.width > 0.7 * widest)
    .slice(-4)
  if (zoneRows.length > 1) await lookAt(zoneRows.filter(isUnread))
  let traced = trace()
  const hasZone = zoneRows.some(({ read }) => /<.*</.test(read.text))
  if (hasZone && !(traced.reading.source === 'mrz' && hasEssentials(traced.reading))) {
    await lookAt(zoneRows)
    traced = trace()
  }

  // Beside a good zone, the print is read only to check the birth date and the name against it.
  const zoneHeight = Math.min(...zoneRows.map(({ region }) => region.height))
  const couldCheckZone = ({ aspect, region }: PageLine) =>
    aspect > DATE_ASPECTS.from && aspect < DATE_ASPECTS.to && region.height > 0.7 * zoneHeight
  const isZoneGood = traced.reading.source === 'mrz' && hasEssentials(traced.reading)
  let waiting = lines.filter((line) => isUnread(line) && (!isZoneGood || couldCheckZone(line)))
  // The upper half is read whole, so that no line of a name is left out.
  let batch = isZoneGood ? BATCH_LINES : Math.ceil(waiting.length / 2)
  while (waiting.length > 0) {
    await lookAt(waiting.splice(0, batch), waiting)
    traced = trace()
    if (isComplete(traced)) break
    batch = BATCH_LINES
    // With only the gender left to find, the long lines are addresses and small print.
    if (lacksOnlyGender(traced.reading)) waiting = waiting.filter(({ aspect }) => aspect < GENDER_ASPECT)
  }

  if (traced.reading.source !== 'mrz' || !hasEssentials(traced.reading)) {
    const mended = withWholeZoneRows(lines)
    const rows = mended.filter((line) => !lines.includes(line))
    lines = mended
    for (let look = 0; look < 2 && rows.length > 0; look++) {
      await lookAt(rows)
      traced = trace()
    }
  }

  if (!hasEssentials(traced.reading) || !traced.reading.fields.idExpiry) {
    const { fullName, dob, idNumber } = traced.reading.fields
    const wanted = !fullName && dob && idNumber ? countNameLetters : countDigits
    const worth = (line: PageLine) => Math.min(8, wanted(line.read.text)) + meanConfidence(line.read)
    const doubtful = lines
      .filter((line) => !isUnread(line) && line.aspect > 2 && leastConfidence(line) < CERTAIN)
      .filter((line) => !hasEssentials(traced.reading) || countDigits(line.read.text) >= 4)
      .sort((a, b) => worth(b) - worth(a))
    await lookAt(doubtful.slice(0, MOST_DOUBTFUL_LINES))
    traced = trace()
  }

  for (const looksTaken of [1, 2]) {
    const { fullName, dob, idNumber, idExpiry } = traced.sources
    const inDoubt = lines.filter((line, index) => {
      if (line.looks.length > looksTaken || line.isAgreed) return false
      // A lost space or repeated digit leaves no mark on the confidence. In a date, the form gives it away.
      const { text } = line.read
      const mayHaveLost =
        (fullName.includes(index) && /[A-Z]{8}/i.test(text)) || (idNumber.includes(index) && /(\w)\1\1/.test(text))
      const isSource = [...fullName, ...idNumber, ...dob, ...idExpiry].includes(index)
      return mayHaveLost || (isSource && leastConfidence(line) < CERTAIN)
    })
    if (inDoubt.length === 0) continue
    await lookAt(inDoubt)
    traced = trace()
  }
  return traced.reading
}
