import { ALPHABET } from './alphabet'
import { withFillers } from './fillers'
import type { Models, Tensor } from './models'
import { brightnessOf, type Picture, stretchContrast } from './picture'
import type { Region } from './region'
import { findWordGaps, type Glyph } from './word-gaps'

/** How a line is shown to the recogniser. Different looks make different mistakes. */
export interface Look {
  model: 'skim' | 'recognise'
  /** 32 costs under half of 48. */
  heightPx: 32 | 48
  /** Widens the letters, which keeps narrow and doubled ones apart. */
  stretch: number
  /** Extra room at each end, in line heights. */
  margin: number
  /** The share of the line's height that is shown. */
  crop: number
}

export interface RecognisedText {
  text: string
  /** From 0 to 1, for each character. */
  confidences: number[]
}

/** The recogniser answers once for each this many columns. */
const STEP_PX = 8
const MOST_WIDTH_PX = 1600
const [BLANK, SPACE, FILLER] = [0, 1, ALPHABET.indexOf('<') + 1]

/** The likeliest class at each step, with repeats and blanks dropped. Spaces are left as odds for `findWordGaps`. */
function decode({ data, dims }: Tensor): Glyph[] {
  const [, steps = 0, classes = 0] = dims
  const glyphs: Glyph[] = []
  let previous = BLANK
  let spaceBefore = 0
  for (let step = 0; step < steps; step++) {
    const odds = data.subarray(step * classes, (step + 1) * classes)
    const confidence = Math.max(...odds)
    const best = odds.indexOf(confidence)
    const last = glyphs.at(-1)
    if (best <= SPACE) spaceBefore = Math.max(spaceBefore, odds[SPACE] ?? 0)
    else if (best === previous && last) {
      last.confidence = Math.max(last.confidence, confidence)
      last.x += STEP_PX / 2
    } else {
      const character = ALPHABET[best - 1] ?? ''
      glyphs.push({ character, confidence, x: (step + 0.5) * STEP_PX, spaceBefore, filler: odds[FILLER] ?? 0 })
      spaceBefore = 0
    }
    previous = best
  }
  return glyphs
}

function withSpaces(glyphs: readonly Glyph[], gaps: readonly boolean[]): Pick<Glyph, 'character' | 'confidence'>[] {
  return glyphs.flatMap((glyph, at) => (gaps[at] ? [{ character: ' ', confidence: 1 }, glyph] : [glyph]))
}

export async function recognise(models: Models, picture: Picture, line: Region, look: Look): Promise<RecognisedText> {
  const region = { ...line, width: line.width + 2 * look.margin * line.height, height: line.height * look.crop }
  const height = look.heightPx
  const steps = Math.round(((region.width / region.height) * height * look.stretch) / STEP_PX)
  const width = Math.min(MOST_WIDTH_PX, Math.max(3, steps) * STEP_PX)
  const data = stretchContrast(picture.sample(region, width, height), 1)
  const brightness = brightnessOf(data)
  const glyphs = decode(await models[look.model]({ data, dims: [1, 3, height, width] }))
  const isZoneRow = glyphs.filter(({ character }) => character === '<').length > 1
  const characters = isZoneRow ? withFillers(glyphs) : withSpaces(glyphs, findWordGaps(glyphs, brightness, width))
  return {
    text: characters.map(({ character }) => character).join(''),
    confidences: characters.map(({ confidence }) => confidence),
  }
}
