import { fullYear, isoDate } from '../dates'
import type { Meaning } from '../documents/labels'
import { NORTH_AMERICAN_WORDING } from '../documents/words'
import type { ReadOptions } from '../reading'
import { countDigits } from '../text'
import { type Card, isSpeck } from './card'
import { type Cell, confidencesOf, isText } from './cells'
import type { PrintedDate } from './printed-dates'

const DATE_MEANINGS: readonly (Meaning | undefined)[] = ['dob', 'expiry', 'issued', 'otherDate']
/** A two-digit year further ahead than this is taken for last century's. */
const USUAL_VALIDITY_YEARS = 16

export interface CardDate {
  cell: Cell
  /** Null where the calendar has no such day. */
  value: string | null
  /** The same with day and month swapped, where the card does not rule that out. */
  alternative: string | null
  /** The alternative is as likely as the value. */
  isOrderDoubted: boolean
  label: Meaning | undefined
  hasFullYear: boolean
  /** The least sure digit's; null where the recogniser does not say. */
  confidence: number | null
}

/** The label to a date's left or, failing that, above it. */
function labelOf(card: Card, date: Cell): Meaning | undefined {
  let left = card.beside(date, -1)
  while (left && isText(left) && (isSpeck(left) || (left.line === date.line && countDigits(left.text) === 0))) {
    left = card.beside(left, -1)
  }
  const leftMeaning = DATE_MEANINGS.includes(left?.meaning) ? left?.meaning : undefined
  if (leftMeaning && left?.line === date.line) return leftMeaning
  const above = card.stacked(
    date,
    -1,
    (cell) => !!cell.date || (!cell.isFieldNumber && DATE_MEANINGS.includes(cell.meaning)),
  )
  // A label with a date of its own beside it says nothing of the date below.
  const isTaken = above && card.beside(above, 1)?.date && card.beside(above, 1)?.line === above.line
  return leftMeaning ?? (isTaken ? undefined : above?.meaning)
}

/** `doubted` where the card's signs conflict, and `assumed` where it gives none. */
function dateOrder(
  card: Card,
  dates: readonly PrintedDate[],
): { isMonthFirst: boolean; basis: 'shown' | 'assumed' | 'doubted' } {
  const open = dates.filter(({ isOrderOpen, year }) => isOrderOpen && year.length === 4)
  const showsDayFirst = open.some(({ day, month }) => day > 12 && month <= 12)
  const showsMonthFirst = open.some(({ day, month }) => month > 12 && day <= 12)
  const americanLines = new Set(card.cells.flatMap(({ line }) => (NORTH_AMERICAN_WORDING.test(line.text) ? line : [])))
  const soundsNorthAmerican = americanLines.size > 0
  // Canada's provinces use both orders, where they do not put the year first.
  if (card.issuer && !card.issuer.id.startsWith('CA')) {
    const isMonthFirst = card.issuer.isMonthFirst ?? false
    // A place's name that the rest of the card does not bear out may be the holder's name or birthplace.
    const isDoubted = isMonthFirst
      ? showsDayFirst || !(showsMonthFirst || soundsNorthAmerican)
      : showsMonthFirst || (americanLines.size > 1 && !showsDayFirst)
    return { isMonthFirst, basis: isDoubted ? 'doubted' : 'shown' }
  }
  if (showsDayFirst !== showsMonthFirst) return { isMonthFirst: showsMonthFirst, basis: 'shown' }
  if (open.length > 0 && open.every(({ hasDots }) => hasDots)) return { isMonthFirst: false, basis: 'shown' }
  return { isMonthFirst: false, basis: card.issuer || soundsNorthAmerican || showsMonthFirst ? 'doubted' : 'assumed' }
}

/** Doubt in the O of OCT is no doubt of the date, but one letter parts JUN from JUL and MAR from MAY. */
function tellingCharacters({ text }: Cell): string {
  return text.replace(/FEB|AUG|[S5]EP|[O0]CT|N[O0]V|DEC/g, '   ')
}

/** Every date on the card, with its label. One card uses one order of day and month throughout. */
export function findCardDates(card: Card, options: ReadOptions): CardDate[] {
  const printed = card.cells.flatMap((cell) => (cell.date ? { cell, date: cell.date } : []))
  const { isMonthFirst, basis } = dateOrder(
    card,
    printed.map(({ date }) => date),
  )
  return printed.map(({ cell, date: { year, month, day, isOrderOpen } }) => {
    const label = labelOf(card, cell)
    const hasFullYear = year.length === 4
    const yearsAhead = label === 'dob' ? 0 : USUAL_VALIDITY_YEARS
    const wholeYear = hasFullYear ? Number(year) : fullYear(Number(year), options.today, yearsAhead)
    const [asPrinted, swapped] = [isoDate(wholeYear, month, day), isoDate(wholeYear, day, month)]
    const [value, other] = isOrderOpen && isMonthFirst ? [swapped, asPrinted] : [asPrinted, swapped]
    const alternative = isOrderOpen && basis !== 'shown' && other !== value ? other : null
    const confidences = confidencesOf({ ...cell, text: tellingCharacters(cell) })
    const confidence = confidences.length > 0 ? Math.min(...confidences) : null
    const isOrderDoubted = basis === 'doubted' && alternative !== null
    return { cell, value, alternative, isOrderDoubted, label, hasFullYear, confidence }
  })
}
