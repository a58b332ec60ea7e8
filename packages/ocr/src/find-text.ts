import { detectLines } from './detect'
import type { RunModel } from './models'
import type { Picture } from './picture'
import { boundsAlong, enclose, type Region } from './region'
import { quantile } from './statistics'

const USUAL_PIXELS = 576 * 352
const CARD_PIXELS = 704 * 480
const CLOSE_PIXELS = 928 * 576
/** Lines lower than this in the detector's input get lost, or merge with their neighbours. */
const LEAST_LINE_HEIGHT = 16
/** Room around the lines found, as a share of their extent, for the lines that a distant look missed. */
const MARGIN = 0.2
const FEWEST_CARD_LINES = 8
const MOST_TILT_RADIANS = 0.2
/** Lines within this many line heights of each other belong to one document. */
const NEIGHBOUR_HEIGHTS = 7
/** Columns stand further apart than rows. */
const COLUMN_REACH = 1.5
const ZONE_ROW_ASPECT = 13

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

const isLongRow = ({ width, height }: Region): boolean => width > ZONE_ROW_ASPECT * height

/** The largest group of lines that lie near each other, which leaves out signs and labels in the background. */
function mainGroup({ lines, angle }: Page): Region[] {
  const reach = NEIGHBOUR_HEIGHTS * usualHeight(lines)
  const areNear = (first: Region, second: Region) => {
    const [a, b] = [boundsAlong(first, angle), boundsAlong(second, angle)]
    const across = Math.max(a.x - b.x - b.width, b.x - a.x - a.width)
    // On the back of a card, a wide blank may part the zone's long rows from the small print.
    const zoneWidth = Math.max(0, ...[first, second].filter(isLongRow).map(({ width }) => width))
    return across < COLUMN_REACH * reach && Math.abs(a.y - b.y) < Math.max(reach, zoneWidth / 2)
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

function cardAround(group: readonly Region[], angle: number, margin: number): Region {
  return enclose(group, angle, margin * enclose(group, angle, 0).width + usualHeight(group))
}

function wholeAlong({ whole }: Picture, angle: number): Region {
  const isSideways = Math.abs(Math.sin(angle)) > Math.SQRT1_2
  return isSideways ? { ...whole, width: whole.height, height: whole.width, angle: Math.PI / 2 } : whole
}

/**
 * Finds the document's lines. One quick look serves a card that fills the frame. A small, sideways or steeply tilted
 * card is then cut out, set level and looked at again.
 */
export async function findText(run: RunModel, picture: Picture): Promise<Page> {
  let found = await detectLines(run, picture, picture.whole, USUAL_PIXELS)
  let viewAngle = 0
  const seen = mainGroup(found)
  // A card's back has few lines, and a closer look loses its zone's large print.
  if (seen.length < FEWEST_CARD_LINES && seen.filter(isLongRow).length < 3) {
    const view = wholeAlong(picture, found.angle)
    viewAngle = view.angle
    found = await detectLines(run, picture, view, CLOSE_PIXELS)
  }
  const group = mainGroup(found)
  if (group.length < 3) return found
  const card = cardAround(group, found.angle, MARGIN)
  const zoom = found.scale / Math.sqrt((card.width * card.height) / CARD_PIXELS)
  const isSmall = usualHeight(group) / found.scale < LEAST_LINE_HEIGHT && zoom > 1.3
  const isTilted = Math.abs(found.angle - viewAngle) > MOST_TILT_RADIANS
  if (isSmall || isTilted) return detectLines(run, picture, card, CARD_PIXELS)
  const around = boundsAlong(cardAround(group, found.angle, 2 * MARGIN), found.angle)
  const isOnCard = (line: Region) => {
    const { x, y, width, height } = boundsAlong(line, found.angle)
    return x + width > around.x && x < around.x + around.width && y + height > around.y && y < around.y + around.height
  }
  return { angle: found.angle, lines: found.lines.filter(isOnCard) }
}

/** A slower look in more detail, for a page that did not give its fields. */
export function findTextClosely(run: RunModel, picture: Picture, page: Page): Promise<Page> {
  const group = mainGroup(page)
  const whole = wholeAlong(picture, page.angle)
  const card = group.length < 3 ? whole : cardAround(group, page.angle, MARGIN)
  const isSmaller = card.width * card.height < whole.width * whole.height
  return detectLines(run, picture, isSmaller ? card : whole, CLOSE_PIXELS)
}
