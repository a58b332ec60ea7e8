import type { Meaning } from '../documents/labels'
import { STREET_LINE } from '../documents/words'
import type { DocumentKind } from '../reading'
import { asDigits, asLetters, countDigits, lettersAndDigits } from '../text'
import type { Card, Found } from './card'
import { type Cell, confidencesOf, isText } from './cells'
import type { RealDate } from './find-dates'
import { mendUkNumber, UK_NUMBER } from './uk-number'

const SHORTEST = 5
const LONGEST = 24
const LONGEST_IN_A_ZONE = 9
/** Below this, a character is little better than a guess. */
const LEAST_CONFIDENCE = 0.45

const isLegible = (cell: Cell): boolean => Math.min(...confidencesOf(cell)) >= LEAST_CONFIDENCE

/** The number that a cell starts with: groups that hold digits, perhaps after a few letters. */
function numberIn(cell: Cell): string | null {
  if (!isText(cell) || !isLegible(cell)) return null
  // Small letters before a number are a scrap of other print.
  const scrap = /\p{Ll}/u.test(cell.characters[1]?.printed ?? '') ? /^[A-Z]+ / : /^$/
  const groups = cell.text.replace(scrap, '').replace(/ ?- ?/g, '-').split(/ +/)
  const end = groups.findIndex((group, at) => !/\d/.test(group) && (at > 0 || group.length > 5))
  const number = lettersAndDigits(groups.slice(0, end < 0 ? undefined : end).join(''))
  const isDamagedDate = countDigits(number) < 10 && /\d\/\d+\/?\d|^\d\d?\.\d\d?\.\d+$/.test(cell.text)
  return number.length >= SHORTEST && number.length <= LONGEST && countDigits(number) >= 3 && !isDamagedDate
    ? number
    : null
}

function labelledNumber(card: Card, meaning: Meaning): Found | undefined {
  for (const label of card.labels(meaning)) {
    for (const cell of card.valuesOf(label)) {
      const value = numberIn(cell)
      // Idaho's addresses end "ID 83702".
      const isPostcode = meaning === 'maybeNumber' && /^\d{5}(?:-\d{4})?$/.test(cell.text)
      if (value && !isPostcode) return { value, cells: [cell] }
    }
  }
  return undefined
}

/** A number that stands alone, and that no label claims for something else. */
function unlabelledNumber(card: Card, kind: DocumentKind, dob: RealDate | undefined): Found | undefined {
  const otherLabels = card.labels('other', 'cardNumber', 'personalNumber', 'address', 'dob', 'expiry', 'issued')
  const claimed = new Set(otherLabels.flatMap((label) => card.valuesOf(label).slice(0, 1)))
  const sortedDigits = (text: string) => [...text.replace(/\D/g, '')].sort().join('')
  const candidates = card.cells.flatMap((cell) => {
    const text = cell.text.replace(/^\w (?=\S{7})/, '')
    const value = numberIn({ ...cell, text })
    if (!value || value.length < 6 || countDigits(value) < 5 || claimed.has(cell)) return []
    const isAddress = STREET_LINE.test(text) && / [A-Z]{2,}/.test(text)
    const isWhole = value.length >= lettersAndDigits(text).length - 2 && !/^[A-Z]{2,} |\.\d+\./.test(text)
    const isBirthDate = value.length === 8 && sortedDigits(value) === sortedDigits(dob?.value ?? '')
    return isWhole && !isAddress && !isBirthDate ? { value, cells: [cell] } : []
  })
  const merit = ({ value, cells: [cell] }: Found): number => {
    if (UK_NUMBER.test(value) || shapeOf(value) === card.issuer?.numberShape) return 3
    // These also print a longer personal number and a shorter access number.
    if ((kind !== 'id_card' && kind !== 'passport') || value.length < 7 || value.length > LONGEST_IN_A_ZONE) return 0
    return cell && dob && Math.abs(cell.box.x - dob.cell.box.x) < cell.box.height ? 2 : 1
  }
  return candidates.sort((a, b) => merit(b) - merit(a))[0]
}

const shapeOf = (number: string): string => number.replace(/[A-Z]/g, 'A').replace(/\d/g, '9')

/** A word in the issuer's own shape, where that has a letter to tell it from the card's other numbers. */
function numberByShape(card: Card): Found | undefined {
  const shape = card.issuer?.numberShape
  for (const cell of shape?.includes('A') ? card.cells : []) {
    const value = cell.text
      .split(' ')
      .map(lettersAndDigits)
      .find((word) => shapeOf(word) === shape)
    if (value && isText(cell) && isLegible(cell)) return { value, cells: [cell] }
  }
  return undefined
}

/** Look-alikes are settled only where the issuer's numbers always have a letter, or a digit, in that place. */
function inShape(number: string, shape: string | undefined, before: string): string {
  // In "DLN1234567", the label may be DL.
  if (before.endsWith('DLN') && shapeOf(`N${number}`) === shape) return `N${number}`
  // The label's last letter, run into the number.
  if (/^[DL]/.test(number) && shapeOf(number.slice(1)) === shape) return number.slice(1)
  if (number.length !== shape?.length) return number
  const shaped = [...number].map((character, at) => (shape[at] === 'A' ? asLetters : asDigits)(character)).join('')
  return shapeOf(shaped) === shape ? shaped : number
}

/** The number that stays with the holder. A licence's card number changes at each reissue, so a ban on it would lapse. */
export function findNumber(
  card: Card,
  kind: DocumentKind,
  known: { dob?: RealDate; fullName?: string },
): Found | undefined {
  const found =
    labelledNumber(card, 'number') ??
    labelledNumber(card, 'maybeNumber') ??
    numberByShape(card) ??
    (kind === 'licence' ? undefined : labelledNumber(card, 'cardNumber')) ??
    unlabelledNumber(card, kind, known.dob) ??
    (kind === 'licence' ? undefined : labelledNumber(card, 'personalNumber'))
  if (!found) return undefined
  const value = (card.issuer?.id ?? 'GB') === 'GB' ? mendUkNumber(found.value, known.fullName) : found.value
  const [cell] = found.cells
  const before = cell?.line.text.slice(0, cell.line.text.indexOf(cell.text)) ?? ''
  return { ...found, value: inShape(value, card.issuer?.numberShape, before) }
}
