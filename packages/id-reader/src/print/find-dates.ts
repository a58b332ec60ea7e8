import { addMonths, ageOn } from '@venue-door/rules'
import { isPossibleBirthDate } from '../dates'
import { countDigits } from '../text'
import type { Card } from './card'
import type { CardDate } from './card-dates'
import { isText } from './cells'

export type RealDate = CardDate & { value: string }

/** Below this, a digit may be another. */
const SURE_DIGIT = 0.8
/** A "birth date" more recent than this is far more likely a misread, or another of the card's dates. */
const YOUNGEST_HOLDER_YEARS = 10
/** No licence or ID card runs for longer, so a date this far before all others is not when the card was issued. */
const LONGEST_VALIDITY_MONTHS = 15 * 12 + 2
/** No card still in use was issued this long ago. */
const OLDEST_CARD_YEARS = 35

export const isSure = ({ confidence }: CardDate): boolean => (confidence ?? 1) >= SURE_DIGIT

const realDates = (dates: readonly CardDate[]): RealDate[] =>
  dates.filter((date): date is RealDate => date.value !== null).sort((a, b) => a.value.localeCompare(b.value))

/** Whether the card prints the same date again: in small under the photo, or as bare digits. */
function isRepeated(card: Card, date: RealDate, dates: readonly RealDate[]): boolean {
  const digits = date.cell.text.replace(/\D/g, '')
  const asBareDigits = card.cells.some((cell) => isText(cell) && digits.length === 8 && cell.text === digits)
  return asBareDigits || dates.some((other) => other !== date && other.value === date.value)
}

/** The earliest date, where the gap to the others shows that it can only be the birth date. */
function unlabelledBirthDate(card: Card, dates: readonly RealDate[], today: string): RealDate | undefined {
  const earliest = dates.find(({ hasFullYear }) => hasFullYear)
  if (!earliest || earliest.label) return undefined
  const holdsDamagedDate = card
    .labels('dob')
    .flatMap((label) => card.valuesOf(label).slice(0, 1))
    .some((cell) => cell !== earliest.cell && countDigits(cell.text) >= 4)
  if (holdsDamagedDate) return undefined
  const next = dates.find(({ value }) => value > earliest.value)
  const isLongBefore = next && next.value > addMonths(earliest.value, LONGEST_VALIDITY_MONTHS)
  return isLongBefore || ageOn(earliest.value, today) >= OLDEST_CARD_YEARS ? earliest : undefined
}

/** The birth date, and any sure date that is plainly another copy of it and differs. */
export function findBirthDate(
  card: Card,
  all: readonly CardDate[],
  today: string,
): { date?: RealDate; rival?: string } {
  const dates = realDates(all)
  const labelled = dates
    .filter(({ label }) => label === 'dob')
    .sort((a, b) => (b.confidence ?? 1) - (a.confidence ?? 1))
  const date = labelled[0] ?? unlabelledBirthDate(card, dates, today)
  if (!date || !isPossibleBirthDate(date.value, today) || ageOn(date.value, today) < YOUNGEST_HOLDER_YEARS) return {}
  // "14/09/19" may be what is left of 1995.
  if (!date.hasFullYear && /(?:19|20)$/.test(date.cell.text)) return {}
  if (!isSure(date) && !isRepeated(card, date, dates)) return {}
  const others = dates.filter((other) => other.value !== date.value && isSure(other))
  // Nothing on a card happens before its holder's birth, nor in early childhood unless the holder is a child.
  const tooEarly = others.filter(({ value, label, hasFullYear }) => {
    const isInChildhood = !label && value < addMonths(date.value, 12 * YOUNGEST_HOLDER_YEARS)
    return label === 'dob' || isInChildhood || (hasFullYear && value < date.value)
  })
  const [rival] = tooEarly
  if (!rival) return { date }
  const differingDigits = [...rival.value].filter((digit, at) => digit !== date.value[at]).length
  return rival.label === 'dob' || (!rival.label && differingDigits <= 2) ? { date, rival: rival.value } : {}
}

/** The expiry: the latest date so labelled, or else the card's last date where it cannot be the date of issue. */
export function findExpiry(all: readonly CardDate[], dob: string | undefined, today: string): RealDate | undefined {
  const dates = realDates(all).filter(({ value, label }) => value !== dob && label !== 'dob' && label !== 'otherDate')
  const labelled = dates.filter(({ label }) => label === 'expiry').at(-1)
  const expiry = labelled ?? dates.at(-1)
  if (!expiry || !isSure(expiry) || (dob && expiry.value < dob)) return undefined
  if (labelled) return dates.some(({ label, value }) => label !== 'expiry' && value > expiry.value) ? undefined : expiry
  const followsIssue = dob && dates.some(({ value }) => value < expiry.value && value > addMonths(dob, 12))
  return !expiry.label && ((expiry.hasFullYear && expiry.value > today) || followsIssue) ? expiry : undefined
}
