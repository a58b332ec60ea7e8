import type { Frame } from '../frame'
import { inFrame, type Region } from './geometry'

/** A region as a square RGB image from 0 to 255, sampled bilinearly, and black beyond the frame. */
export function crop({ pixels, width, height }: Frame, region: Region, sidePx: number): Float32Array {
  const image = new Float32Array(sidePx * sidePx * 3)
  const first = inFrame(region, sidePx, { x: 0.5, y: 0.5 })
  const stepX = (Math.cos(region.angle) * region.side) / sidePx
  const stepY = (Math.sin(region.angle) * region.side) / sidePx
  for (let row = 0, out = 0; row < sidePx; row++) {
    for (let column = 0; column < sidePx; column++, out += 3) {
      const x = first.x - 0.5 + column * stepX - row * stepY
      const y = first.y - 0.5 + column * stepY + row * stepX
      if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue
      const right = x - (x | 0)
      const down = y - (y | 0)
      for (let channel = 0, at = ((y | 0) * width + (x | 0)) * 3; channel < 3; channel++, at++) {
        const below = at + width * 3
        const upper = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 3] ?? 0) * right
        const lower = (pixels[below] ?? 0) * (1 - right) + (pixels[below + 3] ?? 0) * right
        image[out + channel] = upper + (lower - upper) * down
      }
    }
  }
  return image
}

/** The level that only the brightest twentieth of an image exceeds. Unlike the mean, it depends little on skin tone. */
export function highlightOf(image: Float32Array): number {
  const counts = new Uint32Array(256)
  for (let at = 0; at < image.length; at += 3) {
    const level = Math.max(image[at] ?? 0, image[at + 1] ?? 0, image[at + 2] ?? 0) | 0
    counts[level] = (counts[level] ?? 0) + 1
  }
  let level = 256
  for (let left = image.length / 3 / 20; left > 0 && level > 0; left -= counts[level] ?? 0) level--
  return level
}

const WELL_LIT = 180
const MOST_GAIN = 8

/** Brightens a dim image, then maps each value to `value * scale + shift`, in place. */
export function expose(image: Float32Array, scale: number, shift: number): Float32Array {
  const gain = Math.min(MOST_GAIN, Math.max(1, WELL_LIT / highlightOf(image)))
  for (let at = 0; at < image.length; at++) image[at] = Math.min(255, (image[at] ?? 0) * gain) * scale + shift
  return image
}
