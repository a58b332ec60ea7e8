import type { Issuer } from '../documents/issuers'
import type { Meaning } from '../documents/labels'
import { type Cell, isText } from './cells'
import { areLevel, middleOf, rightOf } from './lines'

/** How far a value may stand from its label, in line heights. */
const REACH_ACROSS = 9
const REACH_DOWN = 2.3

/** A field's value, and the cells that it was read from. */
export interface Found<Value = string> {
  value: Value
  cells: Cell[]
}

function nearest(cells: readonly Cell[], distance: (cell: Cell) => number | false): Cell | undefined {
  let best: { cell: Cell; distance: number } | undefined
  for (const cell of cells) {
    const away = distance(cell)
    if (away !== false && (!best || away < best.distance)) best = { cell, distance: away }
  }
  return best?.cell
}

/** A card's cells, and which stands beside which. */
export class Card {
  constructor(
    readonly cells: readonly Cell[],
    readonly issuer: Issuer | null,
  ) {}

  labels(...meanings: Meaning[]): Cell[] {
    return this.cells.filter(({ meaning }) => meaning && meanings.includes(meaning))
  }

  /** The next cell on the same level: to the right for a `direction` of 1, to the left for -1. */
  beside(cell: Cell, direction: 1 | -1): Cell | undefined {
    return nearest(this.cells, (other) => {
      if (other === cell || (other.box.x - cell.box.x) * direction <= 0) return false
      if (other.line !== cell.line && !areLevel(cell.box, other.box)) return false
      const gap = direction > 0 ? other.box.x - rightOf(cell.box) : cell.box.x - rightOf(other.box)
      return gap < REACH_ACROSS * Math.max(cell.box.height, other.box.height) && gap
    })
  }

  /** The next cell in the same column: below for a `direction` of 1, above for -1. */
  stacked(cell: Cell, direction: 1 | -1, accepts = (_: Cell) => true, reach = REACH_DOWN): Cell | undefined {
    return nearest(this.cells, (other) => {
      const height = Math.max(cell.box.height, other.box.height)
      const drop = (middleOf(other.box) - middleOf(cell.box)) * direction
      if (other.line === cell.line || drop < 0.4 * height || drop > reach * height || !accepts(other)) return false
      const overlap = Math.min(rightOf(cell.box), rightOf(other.box)) - Math.max(cell.box.x, other.box.x)
      return (
        overlap > 0.25 * Math.min(cell.box.width, other.box.width) && drop + 0.1 * Math.abs(other.box.x - cell.box.x)
      )
    })
  }

  /** Where a label's value may be, likeliest first: beside it, past any translations, and then below it. */
  valuesOf(label: Cell): Cell[] {
    const labels = [label]
    let next = this.beside(label, 1)
    while (next && this.#translates(next, labels.at(-1) ?? label, label)) {
      labels.push(next)
      next = this.beside(next, 1)
    }
    const below = label.isFieldNumber ? [] : labels.map((part) => this.stacked(part, 1, (cell) => !isSpeck(cell)))
    const isNear = next && next.box.x - rightOf((labels.at(-1) ?? label).box) < 3 * next.box.height
    return (isNear ? [next, ...below] : [...below, next]).filter((cell): cell is Cell => !!cell && !cell.meaning)
  }

  /** Whether some text is the rest of a label, in a language or a spelling that is not listed. */
  isTranslation(cell: Cell): boolean {
    const label = this.cells[this.cells.indexOf(cell) - 1]
    return !!label?.meaning && !label.isFieldNumber && this.#translates(cell, label, label)
  }

  /** Whether `cell` says the same as `label` in another language, as in "Surname / Nom". */
  #translates(cell: Cell, previous: Cell, label: Cell): boolean {
    if (cell.line !== label.line) return false
    if (cell.meaning === label.meaning) return true
    const between = cell.line.characters.filter(({ left }) => left >= rightOf(previous.box) - 0.01 && left < cell.box.x)
    return !cell.date && (between.some(({ printed }) => '/('.includes(printed)) || /^S\)?$/.test(cell.text))
  }
}

/** A mark in the card's artwork that was read as a letter or two. */
export const isSpeck = (cell: Cell): boolean => isText(cell) && cell.text.length <= 2 && !/^[MFX]$/.test(cell.text)
