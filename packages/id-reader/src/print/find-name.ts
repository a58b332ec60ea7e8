import type { Meaning } from '../documents/labels'
import { ENDS_AS_STREET, STREET_LINE } from '../documents/words'
import { type Card, type Found, isSpeck } from './card'
import { type Cell, isText } from './cells'
import { middleOf } from './lines'
import { hasCapitalWord, isNameLike, joinNames, meanConfidence, nameInSpokenOrder } from './name-text'

const MOST_NAME_LINES = 3
/** Distances, in line heights. */
const NEXT_LINE = 1.75
const PAST_A_LABEL = 3.2
const INDENT = 2.5

const areAligned = (a: Cell, b: Cell): boolean => Math.abs(a.box.x - b.box.x) < INDENT * a.box.height
const areOneSize = (a: Cell, b: Cell): boolean => Math.abs(Math.log(a.box.height / b.box.height)) < 0.42
const isStreet = (cell: Cell): boolean =>
  isText(cell) && (STREET_LINE.test(cell.text) || ENDS_AS_STREET.test(cell.text))

/** The label that stands right before a cell, on its level. */
function labelBefore(card: Card, cell: Cell): Cell | undefined {
  const left = card.beside(cell, -1)
  return left?.meaning && cell.box.x - left.box.x - left.box.width < 3 * cell.box.height ? left : undefined
}

/** `first`, and the lines straight below it that go on with the name. */
function withFollowingLines(card: Card, first: Cell, accepts: (cell: Cell) => boolean): Cell[] {
  const cells = [first]
  for (let last = first; cells.length < MOST_NAME_LINES; ) {
    const next = card.stacked(last, 1, (cell) => !isSpeck(cell) || isNameLike(card, cell), NEXT_LINE)
    if (!next || !accepts(next) || !areAligned(first, next) || !areOneSize(first, next)) break
    cells.push(next)
    last = next
  }
  return cells
}

function labelledPart(card: Card, meaning: Meaning): Cell[] {
  const values = card.labels(meaning).flatMap((label) => card.valuesOf(label))
  const first = values.find((cell) => isNameLike(card, cell))
  if (!first) return []
  const isSameStyle = (cell: Cell) => hasCapitalWord(cell) === hasCapitalWord(first) && meanConfidence(cell) > 0.93
  const opensLabel = (cell: Cell) => card.cells.some(({ line, meaning }) => meaning && line === cell.line)
  const goesOn = (cell: Cell) =>
    isNameLike(card, cell) && !labelBefore(card, cell) && !opensLabel(cell) && !/^\d/.test(cell.text)
  return withFollowingLines(card, first, (cell) => goesOn(cell) && isSameStyle(cell))
}

/** The other half of a name, where only one half's label was read. */
function neighbourOf(card: Card, half: readonly Cell[], usualSide: 1 | -1): Cell[] {
  for (const side of [usualSide, usualSide > 0 ? -1 : 1] as const) {
    const edge = side > 0 ? half.at(-1) : half[0]
    const fits = (cell: Cell) =>
      !!edge &&
      cell.line !== card.beside(cell, 1)?.line &&
      isNameLike(card, cell) &&
      areAligned(edge, cell) &&
      areOneSize(edge, cell)
    const other = edge && card.stacked(edge, side, fits, side === usualSide ? PAST_A_LABEL : NEXT_LINE)
    if (other) return [other]
  }
  return []
}

/** The 1 or LN before a family name, read as one letter. */
function withoutMisreadOne(cell: Cell): Cell {
  const length = /^(?![OD] )[A-Z]\.? /.exec(cell.text)?.[0].length ?? 0
  return { ...cell, text: cell.text.slice(length), characters: cell.characters.slice(length) }
}

function labelledName(card: Card): Found | undefined {
  let given = labelledPart(card, 'givenNames')
  let family = labelledPart(card, 'familyName')
  const whole = labelledPart(card, 'name')
  if (family.length === 0 && given.length === 0 && whole.length > 0) {
    const value = nameInSpokenOrder(whole, card.issuer?.isGivenNameFirst ?? false)
    if (value.includes(' ')) return { value, cells: whole }
  }
  if (family.length === 0) family = whole
  // Under "Surname", "Name" means the given names.
  else if (given.length === 0) given = whole.filter((cell) => !family.includes(cell))
  family = family.filter((cell) => !given.includes(cell))
  if (given.length === 0 && family.length > 1) given = family.splice(1)
  if (given.length === 0) given = neighbourOf(card, family, 1)
  if (family.length === 0) family = neighbourOf(card, given, -1).map(withoutMisreadOne)
  if (family.length > 0 && given.length > 0)
    return { value: joinNames([...given, ...family]), cells: [...given, ...family] }
  // Older cards put the whole name after one number, and some people have one name.
  const cells = [...given, ...family]
  const value = nameInSpokenOrder(cells, true)
  return value.includes(' ') && given.length === 0 ? { value, cells } : undefined
}

/** How much a block of lines looks like the holder's name: it heads the address, or stands above the birth date. */
function scoreOf(card: Card, block: readonly Cell[], dobCell: Cell | undefined): number {
  const [first, last] = [block[0], block.at(-1)]
  if (!first || !last) return 0
  const isBelow = (cell: Cell) => middleOf(cell.box) > middleOf(last.box) && areAligned(first, cell)
  const next = card.stacked(last, 1, (cell) => !isSpeck(cell) && cell.meaning !== 'address', PAST_A_LABEL)
  const headsAddress = next && isStreet(next) ? 3 : card.cells.some((cell) => isStreet(cell) && isBelow(cell)) ? 2 : 0
  const headsDob = next && next.line === dobCell?.line ? 2 : 0
  const linesAbove = card.cells.filter((cell) => middleOf(cell.box) < middleOf(first.box)).length
  const confidence = Math.min(...block.map(meanConfidence))
  const isPlain = (block.some(hasCapitalWord) ? 1 : 0) + 0.4 * (block.length - 1)
  return headsAddress + headsDob + isPlain + 1.5 - (2 * linesAbove) / card.cells.length - 10 * (1 - confidence)
}

function unlabelledName(card: Card, dobCell: Cell | undefined): Found | undefined {
  const claimed = new Set(
    card.labels('other', 'gender', 'address').flatMap((label) => card.valuesOf(label).slice(0, 1)),
  )
  const isBesideHeading = (cell: Cell) =>
    card.cells.some((other) => other.line === cell.line && other.meaning === 'heading')
  const isSuburb = (cell: Cell) => card.stacked(cell, -1, isStreet, NEXT_LINE) !== undefined
  const free = new Set(
    card.cells.filter(
      (cell) =>
        isNameLike(card, cell) &&
        !claimed.has(cell) &&
        !card.cells.some(({ line, date }) => date && line === cell.line) &&
        !isBesideHeading(cell) &&
        !isSuburb(cell),
    ),
  )
  let best: (Found & { score: number }) | undefined
  for (const first of free) {
    // North America prints names in capitals, so a whole name in small letters is a signature.
    if (card.issuer?.numbering === 'northAmerican' && !hasCapitalWord(first) && first.text.includes(' ')) continue
    const cells = withFollowingLines(card, first, (cell) => free.has(cell))
    // A label too small to read may stand between the family name and the given names.
    if (cells.length === 1 && !first.text.includes(' ')) {
      cells.push(...neighbourOf(card, cells, 1).filter((cell) => free.has(cell) && cell.box.y > first.box.y))
    }
    const isGivenNameFirst = card.issuer?.isGivenNameFirst ?? false
    const parts = cells.length > 1 && !isGivenNameFirst ? [withoutMisreadOne(first), ...cells.slice(1)] : cells
    const value = nameInSpokenOrder(parts, isGivenNameFirst)
    const score = scoreOf(card, cells, dobCell)
    if (/\S\S.* \S| \S\S/.test(value) && score > (best?.score ?? 1)) best = { value, cells, score }
  }
  return best
}

/** The holder's name, given names first: from labels or field numbers where the card has them, or else by its place. */
export function findName(card: Card, dobCell: Cell | undefined): Found | undefined {
  const labelled = labelledName(card)
  if (labelled) return labelled
  const name = unlabelledName(card, dobCell)
  const given = labelledPart(card, 'givenNames')
  // Given names whose family name went unread are not a whole name.
  return name?.cells.every((cell) => given.includes(cell)) ? undefined : name
}
