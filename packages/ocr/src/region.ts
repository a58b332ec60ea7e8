/** A turned rectangle: its centre and size in pixels, and the direction of its width in radians, clockwise. */
export interface Region {
  x: number
  y: number
  width: number
  height: number
  angle: number
}

export interface Bounds {
  x: number
  y: number
  width: number
  height: number
}

export function rotate(x: number, y: number, angle: number): { x: number; y: number } {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}

/** The same pixels, read from the opposite end. */
export const turned = (region: Region): Region => ({ ...region, angle: region.angle + Math.PI })

/** Where a region lies once the picture is turned so that `angle` points to the right. */
export function boundsAlong(region: Region, angle: number): Bounds {
  const centre = rotate(region.x, region.y, -angle)
  const { width, height } = region
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height }
}

/** The smallest region at `angle` that holds all of `regions`, with a margin. */
export function enclose(regions: readonly Region[], angle: number, margin: number): Region {
  const all = regions.map((region) => boundsAlong(region, angle))
  const left = Math.min(...all.map(({ x }) => x)) - margin
  const top = Math.min(...all.map(({ y }) => y)) - margin
  const right = Math.max(...all.map(({ x, width }) => x + width)) + margin
  const bottom = Math.max(...all.map(({ y, height }) => y + height)) + margin
  return { ...rotate((left + right) / 2, (top + bottom) / 2, angle), width: right - left, height: bottom - top, angle }
}

/** The turn from one line to another, which have no direction: between -90 and 90 degrees. */
export function turnBetween(from: number, to: number): number {
  return to - from - Math.PI * Math.round((to - from) / Math.PI)
}
