import type { Box, PrintLine } from '../reading'
import { plainCapitals } from '../text'

/** Far more than any card holds. A page of other text gets no more time than this takes. */
const MOST_LINES = 300
const MOST_LINE_CHARACTERS = 200
/** Pieces closer than this, in line heights, are one line that the recogniser split. */
const WIDEST_WORD_GAP = 0.9

export interface Character {
  printed: string
  left: number
  right: number
  /** Null where the recogniser does not say. */
  confidence: number | null
  /** The index of the recognised line that it came from. */
  source: number
}

export interface Line {
  /** Plain capitals, one for each of `characters`. */
  text: string
  characters: Character[]
  box: Box
}

export const rightOf = (box: Box): number => box.x + box.width
export const bottomOf = (box: Box): number => box.y + box.height
export const middleOf = (box: Box): number => box.y + box.height / 2

export function areLevel(a: Box, b: Box): boolean {
  return Math.abs(middleOf(a) - middleOf(b)) < 0.3 * Math.max(a.height, b.height) + 0.15 * Math.min(a.height, b.height)
}

function lineOf({ text, confidences }: PrintLine, box: Box, source: number): Line {
  const printed = text
    .slice(0, MOST_LINE_CHARACTERS)
    .replace(/[\p{Cc}\s]/gu, ' ')
    .split('')
  const pitch = box.width / printed.length
  const characters = printed.map((character, at) => ({
    printed: character,
    left: box.x + at * pitch,
    right: box.x + (at + 1) * pitch,
    confidence: confidences?.[at] ?? null,
    source,
  }))
  return { text: plainCapitals(printed.join('')), characters, box }
}

function continues(line: Line, piece: Line): boolean {
  const [lower, higher] = [Math.min(line.box.height, piece.box.height), Math.max(line.box.height, piece.box.height)]
  const gap = piece.box.x - rightOf(line.box)
  return areLevel(line.box, piece.box) && higher < 1.7 * lower && gap > -1.5 * lower && gap < WIDEST_WORD_GAP * lower
}

function append(line: Line, piece: Line): void {
  const space = { printed: ' ', left: rightOf(line.box), right: piece.box.x, confidence: null, source: -1 }
  const box = piece.box.width > line.box.width ? piece.box : line.box
  line.box = { ...box, x: line.box.x, width: rightOf(piece.box) - line.box.x }
  line.text += ` ${piece.text}`
  line.characters.push(space, ...piece.characters)
}

/** Whole lines from top to bottom, whatever order and pieces the recogniser gave them in. */
export function arrangeLines(recognised: readonly PrintLine[]): Line[] {
  const given = recognised.slice(0, MOST_LINES)
  const long = given.filter(({ text }) => text.length > 3)
  const isSideways = long.filter(({ box }) => box && box.height > box.width).length > long.length / 2
  // Sideways boxes do not say which way is up, so such lines are set far apart and only their own labels count.
  const stacked = (text: string, row: number) => ({
    x: 0,
    y: row * (isSideways ? 500 : 24),
    width: text.length * 12,
    height: 20,
  })
  const pieces = given
    .map((line, index) => lineOf(line, (!isSideways && line.box) || stacked(line.text, index), index))
    .filter(({ text }) => text.trim() !== '')
    .sort((a, b) => a.box.x - b.box.x)
  const lines: Line[] = []
  for (const piece of pieces) {
    const line = lines.find((other) => continues(other, piece))
    if (line) append(line, piece)
    else lines.push(piece)
  }
  return lines.sort((a, b) => middleOf(a.box) - middleOf(b.box))
}
