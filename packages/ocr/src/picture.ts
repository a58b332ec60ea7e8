import { type Region, rotate } from './region'
import { shadeQuantiles } from './statistics'

/** Four bytes a pixel: red, green, blue and one that is ignored. */
export interface Raster {
  width: number
  height: number
  data: Uint8Array | Uint8ClampedArray
}

function halve({ width, height, data }: Raster): Raster {
  const half = { width: Math.max(1, width >> 1), height: Math.max(1, height >> 1) }
  const out = new Uint8Array(half.width * half.height * 4)
  const row = width * 4
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, from = y * 2 * row; x < half.width; x++, from += 8, to += 4) {
      for (let at = from; at < from + 3; at++) {
        const sum = (data[at] ?? 0) + (data[at + 4] ?? 0) + (data[at + row] ?? 0) + (data[at + row + 4] ?? 0)
        out[to + at - from] = (sum + 2) >> 2
      }
    }
  }
  return { ...half, data: out }
}

/** A photo that any turned part can be cut from, at any size. */
export class Picture {
  readonly whole: Region
  /** Each half the size of the one before, so that shrinking averages pixels instead of skipping them. */
  readonly #levels: Raster[]

  constructor(readonly raster: Raster) {
    const { width, height } = raster
    this.whole = { x: width / 2, y: height / 2, width, height, angle: 0 }
    this.#levels = [raster]
  }

  #level(index: number): Raster {
    this.#levels[index] ??= halve(this.#level(index - 1))
    return this.#levels[index]
  }

  /** Blue, green and red planes, from 0 to 255. Beyond the photo's edge, the edge repeats. */
  sample(region: Region, width: number, height: number): Float32Array {
    const shrink = Math.min(region.width / width, region.height / height)
    const levelIndex = Math.max(0, Math.floor(Math.log2(shrink) + 0.15))
    const { data, width: levelWidth, height: levelHeight } = this.#level(levelIndex)
    const scale = 2 ** -levelIndex
    const across = rotate((region.width / width) * scale, 0, region.angle)
    const down = rotate(0, (region.height / height) * scale, region.angle)
    const area = width * height
    const planes = new Float32Array(area * 3)
    const row = levelWidth * 4
    for (let y = 0, to = 0; y < height; y++) {
      const rowX = region.x * scale - 0.5 + down.x * (y - (height - 1) / 2) - (across.x * (width - 1)) / 2
      const rowY = region.y * scale - 0.5 + down.y * (y - (height - 1) / 2) - (across.y * (width - 1)) / 2
      for (let x = 0; x < width; x++, to++) {
        const fromX = Math.max(0, Math.min(levelWidth - 1.001, rowX + across.x * x))
        const fromY = Math.max(0, Math.min(levelHeight - 1.001, rowY + across.y * x))
        const right = fromX - (fromX | 0)
        const below = fromY - (fromY | 0)
        let at = (fromY | 0) * row + (fromX | 0) * 4
        for (let plane = 2; plane >= 0; plane--, at++) {
          const upper = (data[at] ?? 0) * (1 - right) + (data[at + 4] ?? 0) * right
          const lower = (data[at + row] ?? 0) * (1 - right) + (data[at + row + 4] ?? 0) * right
          planes[plane * area + to] = upper * (1 - below) + lower * below
        }
      }
    }
    return planes
  }
}

export function brightnessOf(planes: Float32Array): Float32Array {
  const area = planes.length / 3
  const brightness = new Float32Array(area)
  for (let at = 0; at < area; at++) {
    brightness[at] = 0.11 * (planes[at] ?? 0) + 0.59 * (planes[area + at] ?? 0) + 0.3 * (planes[2 * area + at] ?? 0)
  }
  return brightness
}

/** The darkest and lightest brightness, leaving out stray pixels. */
export function brightnessRange(brightness: Float32Array): { dark: number; light: number } {
  const [dark = 0, light = 0] = shadeQuantiles(brightness, [0.01, 0.99])
  return { dark, light }
}

const LEAST_CONTRAST = 24

/** Spreads a dim or washed-out sample over the whole range, and rescales it to run from -`reach` to `reach`. */
export function stretchContrast(planes: Float32Array, reach: number): Float32Array {
  const { dark, light } = brightnessRange(brightnessOf(planes))
  const middle = (dark + light) / 2
  const gain = (1.8 * reach) / Math.max(LEAST_CONTRAST, light - dark)
  for (let at = 0; at < planes.length; at++) {
    planes[at] = Math.max(-reach, Math.min(reach, ((planes[at] ?? 0) - middle) * gain))
  }
  return planes
}
