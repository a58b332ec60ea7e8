import { FIELD_NUMBERS, type Meaning, type Numbering } from '../documents/labels'
import type { Box, DocumentKind } from '../reading'
import type { Character, Line } from './lines'
import { findPhrases, type Span } from './phrases'
import { findDates, type PrintedDate } from './printed-dates'

/** A piece of a line that is one thing: a label (it has a `meaning`), a date, or other text. */
export interface Cell {
  text: string
  characters: Character[]
  box: Box
  line: Line
  meaning?: Meaning
  /** The label is only a field's number, such as "4b." */
  isFieldNumber?: boolean
  documentKind?: DocumentKind
  date?: PrintedDate
}

type Piece = Span & Pick<Cell, 'meaning' | 'isFieldNumber' | 'documentKind' | 'date'>

export const isText = (cell: Cell): boolean => !cell.meaning && !cell.date

/** The recogniser's confidence in each letter and digit; empty where it does not say. */
export function confidencesOf({ text, characters }: Cell): number[] {
  return characters.flatMap(({ confidence }, at) => (/[A-Z\d]/.test(text.charAt(at)) ? (confidence ?? []) : []))
}

/** A field's number at the start of some text. One that runs on into digits belongs to them, unless it has a dot. */
const FIELD_NUMBER =
  /^(4 ?[A-D](?![A-Z]{2}\b)|5 ?[AB](?=[ .:]+[A-Z]{2}\d)|5[AB]\b|[1-9](?= ?[.:)]|$| [A-Z]| \d{5})|[12](?= ?0'|[A-Z][A-Z']))[.:) ]*/
const TRAILING_FIELD_NUMBER = / (4[A-D]|5[AB]|[1-9](?=\.))[.:) ]*$/
const NUMBER_BEFORE_LABEL = /(?<=\w{4}.* )(?:[39]|9A|1[25-9]) ?$/
/** California and Texas set LN and FN so close to the name that no space is read. "FNU" stands for no first name. */
const GLUED_NAME_LABELS: Record<string, Meaning> = { LN: 'familyName', FN: 'givenNames' }

function fieldNumbersIn(text: string, start: number, numbering: Numbering, isValue: boolean): Piece[] {
  const leading = isValue ? null : FIELD_NUMBER.exec(text)
  return [leading, TRAILING_FIELD_NUMBER.exec(text)].flatMap((match) => {
    const meaning = FIELD_NUMBERS[numbering][match?.[1]?.replace(' ', '') ?? '']
    if (!match || !meaning || (match !== leading && match.index < (leading?.[0].length ?? 0))) return []
    return { start: start + match.index, end: start + match.index + match[0].length, meaning, isFieldNumber: true }
  })
}

/** The stretches of a line that `pieces` leave, without the punctuation at their ends. */
function gapsBetween(text: string, pieces: readonly Piece[]): (Span & { before: Piece | undefined })[] {
  const sorted = [...pieces].sort((a, b) => a.start - b.start)
  return [undefined, ...sorted].flatMap((before, index) => {
    const from = before?.end ?? 0
    const inner = /[\p{L}\d](?:.*[\p{L}\d])?[,.]?/u.exec(text.slice(from, sorted[index]?.start))
    return inner ? { start: from + inner.index, end: from + inner.index + inner[0].length, before } : []
  })
}

function piecesOf({ text }: Line, numbering: Numbering): Piece[] {
  const pieces: Piece[] = findDates(text).map((date) => ({ start: date.start, end: date.end, date }))
  const glued = GLUED_NAME_LABELS[/^[LF]N(?!U\b)(?=[A-Z][A-Z'])/.exec(text)?.[0] ?? '']
  if (glued) pieces.push({ start: 0, end: 2, meaning: glued })
  for (const { start, end, phrase } of findPhrases(text, pieces)) {
    // In "ID NO ID1234567", the second ID is part of the number.
    const isNumberPrefix = phrase.meaning === 'maybeNumber' && /\d/.test(text.charAt(end))
    if (isNumberPrefix && pieces.some((other) => other.meaning === 'number' && other.end <= start)) continue
    pieces.push({ start, end, meaning: phrase.meaning, documentKind: phrase.documentKind })
  }
  for (const { start, end, before } of gapsBetween(text, pieces)) {
    // In "SUGU / SEX", the unknown word is the same label in another language.
    const label = pieces.find(
      (piece) => piece.meaning && piece.start >= end && /^[ .]*\/ ?$/.test(text.slice(end, piece.start)),
    )
    if (label && !before && !/\d/.test(text.slice(start, end))) label.start = start
  }
  for (const label of pieces.filter(({ meaning }) => meaning && numbering === 'northAmerican')) {
    // As in "1234567 3 DOB", where the 3 is not the number's last digit.
    label.start -= NUMBER_BEFORE_LABEL.exec(text.slice(0, label.start))?.[0].length ?? 0
  }
  for (const { start, end, before } of gapsBetween(text, pieces)) {
    pieces.push(...fieldNumbersIn(text.slice(start, end), start, numbering, before?.meaning !== undefined))
  }
  return [...pieces, ...gapsBetween(text, pieces)].sort((a, b) => a.start - b.start)
}

/** Cuts lines into cells, in reading order. */
export function cutCells(lines: readonly Line[], numbering: Numbering): Cell[] {
  return lines.flatMap((line) =>
    piecesOf(line, numbering).map(({ start, end, meaning, isFieldNumber, documentKind, date }) => {
      const characters = line.characters.slice(start, end)
      const [left, right] = [characters[0]?.left ?? 0, characters.at(-1)?.right ?? 0]
      const box = { ...line.box, x: left, width: right - left }
      return { text: line.text.slice(start, end), characters, box, line, meaning, isFieldNumber, documentKind, date }
    }),
  )
}
