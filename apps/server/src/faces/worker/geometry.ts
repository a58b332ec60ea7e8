export interface Point {
  x: number
  y: number
}

/** A square of the frame, given by its centre, and turned by `angle` radians. */
export type Region = { x: number; y: number; side: number; angle: number }

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y)

export const angleOf = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x)

export function centreOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length
  return { x: mean('x'), y: mean('y') }
}

/** Where a pixel of a region's crop, `sidePx` wide, lies in the frame. */
export function inFrame(region: Region, sidePx: number, { x, y }: Point): Point {
  const [u, v] = [(x / sidePx - 0.5) * region.side, (y / sidePx - 0.5) * region.side]
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)]
  return { x: region.x + u * cos - v * sin, y: region.y + u * sin + v * cos }
}

/** The region whose crop puts each point of the frame nearest, by least squares, to its place in the crop. */
export function fitRegion(pairs: readonly (readonly [point: Point, place: Point])[], sidePx: number): Region {
  const [to, from] = [centreOf(pairs.map(([point]) => point)), centreOf(pairs.map(([, place]) => place))]
  let [dot, cross, spread] = [0, 0, 0]
  for (const [point, place] of pairs) {
    const [u, v, x, y] = [place.x - from.x, place.y - from.y, point.x - to.x, point.y - to.y]
    dot += u * x + v * y
    cross += u * y - v * x
    spread += u * u + v * v
  }
  const region = { ...to, side: (sidePx * Math.hypot(dot, cross)) / spread, angle: Math.atan2(cross, dot) }
  return { ...region, ...inFrame(region, sidePx, { x: sidePx - from.x, y: sidePx - from.y }) }
}
