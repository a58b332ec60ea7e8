import { type Detection, detectLines } from './detect'
import type { RunModel } from './models'
import type { Picture } from './picture'
import { boundsAlong, enclose, type Region } from './region'
import { quantile } from './statistics'

const USUAL_PIXELS = 576 * 352
const CLOSE_PIXELS = 832 * 512
/** Lines lower than this in the detector's input get lost, or merge with their neighbours. */
const LEAST_LINE_HEIGHT = 13
const FEWEST_CARD_LINES = 8
const MOST_TILT_RADIANS = 0.2
/** Lines within this many line heights of each other belong to one document. */
const NEIGHBOUR_HEIGHTS = 7

/** The lines of one document. They run along `angle` or, on a card held upside down, against it. */
export interface Page {
  lines: Region[]
  angle: number
}

const usualHeight = (lines: readonly Region[]): number =>
  quantile(
    lines.map(({ height }) => height),
    0.5,
  )

/** The largest group of lines that lie near each other, which leaves out signs and labels in the background. */
function mainGroup({ lines, angle }: Detection): Region[] {
  const reach = NEIGHBOUR_HEIGHTS * usualHeight(lines)
  const areNear = (first: Region, second: Region) => {
    const [a, b] = [boundsAlong(first, angle), boundsAlong(second, angle)]
    const across = Math.max(a.x - b.x - b.width, b.x - a.x - a.width)
    return across < reach && Math.abs(a.y - b.y) < reach
  }
  const left = new Set(lines)
  let largest: Region[] = []
  for (const first of left) {
    const group = [first]
    left.delete(first)
    for (const member of group) {
      for (const other of left) if (areNear(member, other) && left.delete(other)) group.push(other)
    }
    if (group.length > largest.length) largest = group
  }
  return largest
}

/**
 * Finds the document's lines. One quick look serves a card that fills the frame. A small, sideways or steeply tilted
 * card is then cut out, set level and looked at again, as is any card when `closely` asks for more detail.
 */
export async function findText(run: RunModel, picture: Picture, closely?: Page): Promise<Page> {
  const first = closely ? { ...closely, scale: 0 } : await detectLines(run, picture, picture.whole, USUAL_PIXELS)
  const group = mainGroup(first)
  if (group.length < FEWEST_CARD_LINES) {
    const isSideways = Math.abs(first.angle) > Math.PI / 4
    const { width, height } = picture.whole
    const view = isSideways ? { ...picture.whole, width: height, height: width, angle: Math.PI / 2 } : picture.whole
    return closely || isSideways ? detectLines(run, picture, view, CLOSE_PIXELS) : first
  }
  const lineHeight = usualHeight(group)
  const card = enclose(group, first.angle, 2 * lineHeight)
  if (closely) return detectLines(run, picture, card, CLOSE_PIXELS)
  const zoom = first.scale / Math.sqrt((card.width * card.height) / USUAL_PIXELS)
  const isSmall = lineHeight / first.scale < LEAST_LINE_HEIGHT && zoom > 1.3
  return isSmall || Math.abs(first.angle) > MOST_TILT_RADIANS ? detectLines(run, picture, card, USUAL_PIXELS) : first
}
