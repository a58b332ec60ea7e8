import { quantile, shadeQuantiles } from './statistics'

export interface Glyph {
  character: string
  confidence: number
  /** Roughly its middle, in the line's pixels. */
  x: number
  /** The recogniser's odds that a space comes before it. */
  spaceBefore: number
  /** Its odds that this is a machine-readable zone's filler. */
  filler: number
}

/** The lower the recogniser's odds of a space, the more clear paper it takes, in letter pitches. */
const SPACE_SIGNS = [
  { odds: 0.5, pitches: -Infinity },
  { odds: 0.04, pitches: 0.22 },
  { odds: 0.008, pitches: 0.27 },
  { odds: 0, pitches: 0.45 },
]

/** For each column, how far its pixels stray from the paper's shade, as a share of the usual stroke's. */
function inkByColumn(brightness: Float32Array, width: number): Float32Array {
  const height = brightness.length / width
  const [top, bottom] = [Math.round(height * 0.18), Math.round(height * 0.82)]
  const [darkest = 0, paper = 0, lightest = 0] = shadeQuantiles(brightness, [0.03, 0.5, 0.97])
  const isLightOnDark = lightest - paper > paper - darkest
  const ink = new Float32Array(width)
  for (let at = top * width; at < bottom * width; at++) {
    const contrast = ((brightness[at] ?? 0) - paper) * (isLightOnDark ? 1 : -1)
    ink[at % width] = Math.max(ink[at % width] ?? 0, contrast)
  }
  const stroke = Math.max(0.01, quantile(ink, 0.75))
  return ink.map((value) => value / stroke)
}

export const pitchOf = (glyphs: readonly Glyph[]): number =>
  quantile(
    glyphs.slice(1).map(({ x }, at) => x - (glyphs[at]?.x ?? 0)),
    0.5,
  )

function widestClearRun(ink: Float32Array, from: number, to: number): number {
  let [widest, run] = [0, 0]
  for (let x = Math.floor(from); x <= to; x++) {
    run = (ink[x] ?? 1) < 0.55 ? run + 1 : 0
    widest = Math.max(widest, run)
  }
  return widest
}

/**
 * Whether a space comes before each glyph. The recogniser learned mostly from Chinese and drops many spaces, so its
 * odds are weighed together with the clear paper between the letters.
 */
export function findWordGaps(glyphs: readonly Glyph[], brightness: Float32Array, width: number): boolean[] {
  const ink = inkByColumn(brightness, width)
  const pairs = glyphs.slice(1).map((glyph, at) => ({ from: glyphs[at]?.x ?? 0, to: glyph.x }))
  const clearRuns = pairs.map(({ from, to }) => widestClearRun(ink, from, to))
  const usualRun = quantile(clearRuns, 0.5)
  const pitch = pitchOf(glyphs)
  return glyphs.map(({ spaceBefore }, at) => {
    if (at === 0) return false
    const extraPitches = ((clearRuns[at - 1] ?? 0) - usualRun) / pitch
    return SPACE_SIGNS.some(({ odds, pitches }) => spaceBefore >= odds && extraPitches > pitches)
  })
}
