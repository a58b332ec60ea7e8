import type { PrintLine } from '@venue-door/id-reader'

interface Point {
  x: number
  y: number
}

export interface MlKitLine {
  text: string
  frame?: { left: number; top: number; width: number; height: number }
  /** Clockwise from the text's own top left. */
  cornerPoints?: readonly Point[]
}

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y)

/** ML Kit's lines as if the card were level. Its frames are upright in the photo, so on a tilted card they overlap. */
export function levelLines(lines: readonly MlKitLine[]): PrintLine[] {
  const direction = { x: 0, y: 0 }
  for (const { cornerPoints: [start, end] = [] } of lines) {
    direction.x += start && end ? end.x - start.x : 0
    direction.y += start && end ? end.y - start.y : 0
  }
  const angle = Math.atan2(direction.y, direction.x)
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  return lines.map(({ text, frame, cornerPoints: [topLeft, topRight, bottomRight] = [] }) => {
    if (!topLeft || !topRight || !bottomRight) {
      return { text, box: frame && { x: frame.left, y: frame.top, width: frame.width, height: frame.height } }
    }
    const [width, height] = [distance(topLeft, topRight), distance(topRight, bottomRight)]
    const [x, y] = [(topLeft.x + bottomRight.x) / 2, (topLeft.y + bottomRight.y) / 2]
    return { text, box: { x: x * cos + y * sin - width / 2, y: y * cos - x * sin - height / 2, width, height } }
  })
}
