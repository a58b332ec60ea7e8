import type { Frame } from '../frame'
import { crop, expose } from './crop'
import { angleOf, distance, inFrame, type Point, type Region } from './geometry'
import { loadGraph } from './runtime'

const SIDE_PX = 256
const LEAST_LOGIT = -0.8
/** The mesh expects a face with this much room around it. */
const MARGIN = 1.5
const VALUES_PER_BOX = 16
const GRIDS = [
  { cells: 16, anchors: 2, logits: 'Identity', boxes: 'Identity_2' },
  { cells: 8, anchors: 6, logits: 'Identity_1', boxes: 'Identity_3' },
]

/** BlazeFace. It gives a region for each likely face, the most prominent first. */
export function loadDetector(): (frame: Frame) => Region[] {
  const run = loadGraph(
    'blazeface',
    SIDE_PX,
    GRIDS.flatMap(({ logits, boxes }) => [logits, boxes]),
  )
  return (frame) => {
    const whole = { x: frame.width / 2, y: frame.height / 2, side: Math.max(frame.width, frame.height), angle: 0 }
    const outputs = run(expose(crop(frame, whole, SIDE_PX), 2 / 255, -1))
    const found: { logit: number; region: Region }[] = []
    for (const [grid, { cells, anchors }] of GRIDS.entries()) {
      outputs[grid * 2]?.forEach((logit, index) => {
        if (logit < LEAST_LOGIT) return
        const value = (offset: number): number => outputs[grid * 2 + 1]?.[index * VALUES_PER_BOX + offset] ?? 0
        const cell = Math.floor(index / anchors)
        const point = (offset: number): Point =>
          inFrame(whole, SIDE_PX, {
            x: value(offset) + (((cell % cells) + 0.5) * SIDE_PX) / cells,
            y: value(offset + 1) + ((Math.floor(cell / cells) + 0.5) * SIDE_PX) / cells,
          })
        const side = (value(2) / SIDE_PX) * whole.side * MARGIN
        found.push({ logit, region: { ...point(0), side, angle: angleOf(point(4), point(6)) } })
      })
    }
    const faces: Region[] = []
    for (const { region } of found.sort((a, b) => b.logit - a.logit)) {
      if (faces.every((face) => distance(face, region) > Math.max(face.side, region.side) / 3)) faces.push(region)
    }
    // Between faces of a similar size, the one in the middle is the subject.
    const prominence = (face: Region): number => face.side - distance(face, whole)
    return faces.sort((a, b) => prominence(b) - prominence(a))
  }
}
