import type { Frame } from '../frame'
import { crop, expose } from './crop'
import { angleOf, centreOf, inFrame, type Point, type Region } from './geometry'
import { loadGraph } from './runtime'

/** Left and right are as the picture shows them. */
export interface Landmarks {
  leftEye: Point
  rightEye: Point
  nose: Point
  leftMouth: Point
  rightMouth: Point
  /** Any of the mesh's points, by MediaPipe's numbering, or the middle of several. */
  at(...indices: number[]): Point
  /** Where to look for this face next. */
  region: Region
}

const SIDE_PX = 192
const POINTS = 468
const MARGIN = 1.5
const LEAST_PRESENCE = 0.5

/** MediaPipe's face mesh. It gives `null` where the region holds no face. */
export function loadLandmarker(): (frame: Frame, region: Region) => Landmarks | null {
  const run = loadGraph('facemesh', SIDE_PX, ['Identity_2', 'Identity_1'])
  return (frame, region) => {
    const [mesh, presence] = run(expose(crop(frame, region, SIDE_PX), 1 / 255, 0))
    if (!mesh || (presence?.[0] ?? 0) < LEAST_PRESENCE) return null
    const inCrop = (index: number): Point => ({ x: mesh[index * 3] ?? 0, y: mesh[index * 3 + 1] ?? 0 })
    const at = (...indices: number[]): Point => inFrame(region, SIDE_PX, centreOf(indices.map(inCrop)))
    const points = Array.from({ length: POINTS }, (_, index) => inCrop(index))
    const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)]
    const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)]
    const [leftEye, rightEye] = [at(33, 133), at(362, 263)]
    return {
      leftEye,
      rightEye,
      nose: at(1),
      leftMouth: at(61),
      rightMouth: at(291),
      at,
      region: {
        ...inFrame(region, SIDE_PX, { x: (left + right) / 2, y: (top + bottom) / 2 }),
        side: (Math.max(right - left, bottom - top) / SIDE_PX) * region.side * MARGIN,
        angle: angleOf(leftEye, rightEye),
      },
    }
  }
}
