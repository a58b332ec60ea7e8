import { areLevel, middleOf, rightOf } from '../print/lines'
import type { PageLine } from './page-lines'

const ZONE_PIECE = /<.*<|^(?:[A-Z\d] ?){10,}$/
/** In line heights. */
const ROW_REACH = 3.5

/**
 * The page's lines with a machine-readable zone's rows made whole, where the detector broke them at the fillers.
 * All rows of a zone have one length, so its pieces together show where they start and end.
 */
export function withWholeZoneRows(lines: readonly PageLine[]): PageLine[] {
  const anchor = lines.filter(({ read }) => read.text.includes('<<')).at(-1)?.box
  if (!anchor) return [...lines]
  const pieces = lines
    .filter(
      ({ read, box }) =>
        ZONE_PIECE.test(read.text) && Math.abs(middleOf(box) - middleOf(anchor)) < ROW_REACH * anchor.height,
    )
    .sort((a, b) => b.box.width - a.box.width)
  const left = Math.min(...pieces.map(({ box }) => box.x))
  const right = Math.max(...pieces.map(({ box }) => rightOf(box)))
  return lines.flatMap((line) => {
    const widest = pieces.find(({ box }) => areLevel(box, line.box))
    if (!widest || widest.box.width > right - left - widest.box.height) return line
    return line === widest ? line.spanning(left, right) : []
  })
}
