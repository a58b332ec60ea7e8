import { brightnessOf, brightnessRange, type Picture, type Region } from '@venue-door/ocr'
import type { PhotoQuality } from '../reading'

const [WIDTH, HEIGHT] = [480, 300]
/** Out of 255, for the lightest part of the card. */
const DARKEST_READABLE = 70
/** The steepest steps between neighbouring pixels, as a share of the whole range. Sharp print is well above this. */
const SOFTEST_READABLE = 0.2

/** Why a part of a photo might not have been readable. */
export function judgeQuality(picture: Picture, part: Region): PhotoQuality {
  const brightness = brightnessOf(picture.sample(part, WIDTH, HEIGHT))
  const { dark, light } = brightnessRange(brightness)
  if (light < DARKEST_READABLE) return 'too_dark'
  const steps = brightness.map((value, at) => (at % WIDTH ? Math.abs(value - (brightness[at - 1] ?? 0)) : 0))
  return brightnessRange(steps).light < SOFTEST_READABLE * (light - dark) ? 'blurred' : 'ok'
}
