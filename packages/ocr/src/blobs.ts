import { type Region, rotate, turnBetween } from './region'

const TEXT_THRESHOLD = 0.25
const LEAST_MEAN_SCORE = 0.5
const LEAST_PIXELS = 8
/** The detector marks only the core of each line; this is how far it was trained to shrink them. */
const GROWTH = 1.6

/** The detector's marks for one line of text. */
export interface Blob {
  xs: number[]
  ys: number[]
  /** The direction in which it is longest. */
  angle: number
  /** Its length over its thickness. */
  elongation: number
}

function shapeOf(xs: number[], ys: number[]): Blob {
  const meanX = xs.reduce((a, b) => a + b) / xs.length
  const meanY = ys.reduce((a, b) => a + b) / ys.length
  let [xx, yy, xy] = [0, 0, 0]
  xs.forEach((x, at) => {
    const y = (ys[at] ?? 0) - meanY
    xx += (x - meanX) ** 2
    yy += y ** 2
    xy += (x - meanX) * y
  })
  const spread = Math.hypot(xx - yy, 2 * xy)
  const elongation = Math.sqrt((xx + yy + spread) / Math.max(1, xx + yy - spread))
  return { xs, ys, angle: Math.atan2(2 * xy, xx - yy) / 2, elongation }
}

/** The connected areas of a map of text scores, which is used up. */
export function findBlobs(scores: Float32Array, width: number): Blob[] {
  const blobs: Blob[] = []
  for (let start = 0; start < scores.length; start++) {
    if ((scores[start] ?? 0) < TEXT_THRESHOLD) continue
    const xs: number[] = []
    const ys: number[] = []
    let total = 0
    const waiting = [start]
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const score = scores[at] ?? 0
      if (score < TEXT_THRESHOLD) continue
      scores[at] = 0
      total += score
      const x = at % width
      xs.push(x + 0.5)
      ys.push((at - x) / width + 0.5)
      waiting.push(at - width, at + width)
      if (x > 0) waiting.push(at - 1)
      if (x < width - 1) waiting.push(at + 1)
    }
    if (xs.length >= LEAST_PIXELS && total / xs.length >= LEAST_MEAN_SCORE) blobs.push(shapeOf(xs, ys))
  }
  return blobs
}

const SAME_DIRECTION_RADIANS = 0.15

/** The direction that most of the text runs in, or its opposite. */
export function commonAngle(blobs: readonly Blob[]): number {
  const lines = blobs.filter(({ elongation }) => elongation > 2.5)
  let best = { angle: 0, weight: 0 }
  for (const { angle } of lines) {
    let [weight, turn] = [0, 0]
    for (const other of lines) {
      const otherTurn = turnBetween(angle, other.angle)
      if (Math.abs(otherTurn) > SAME_DIRECTION_RADIANS) continue
      const trust = Math.min(8, other.elongation)
      weight += trust
      turn += otherTurn * trust
    }
    if (weight > best.weight) best = { angle: angle + turn / weight, weight }
  }
  return best.angle
}

/** The whole line around a blob, or null where it runs across the rest of the text. */
export function lineAround(blob: Blob, textAngle: number): Region | null {
  const turn = turnBetween(textAngle, blob.angle)
  if (blob.elongation > 2.5 && Math.abs(turn) > 2 * SAME_DIRECTION_RADIANS) return null
  // Perspective gives each line a slope of its own, which only a long one shows reliably.
  const angle = blob.elongation > 12 ? textAngle + turn : textAngle
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity]
  blob.xs.forEach((x, at) => {
    const y = blob.ys[at] ?? 0
    left = Math.min(left, x * cos + y * sin)
    right = Math.max(right, x * cos + y * sin)
    top = Math.min(top, y * cos - x * sin)
    bottom = Math.max(bottom, y * cos - x * sin)
  })
  const [width, height] = [right - left + 1, bottom - top + 1]
  const margin = (GROWTH * blob.xs.length) / (2 * (width + height))
  const centre = rotate((left + right) / 2, (top + bottom) / 2, angle)
  return { ...centre, width: width + 2 * margin + 2, height: height + 2 * margin, angle }
}
