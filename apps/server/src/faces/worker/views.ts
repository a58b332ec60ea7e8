import { fitRegion, inFrame, type Point, type Region } from './geometry'
import type { Landmarks } from './landmarks'
import { CHIP_PX } from './resnet'

export interface View {
  region: Region
  isMirrored: boolean
}

const SHIFT_PX = 4

function byCentres(face: Landmarks, nose: Point): Region {
  return fitRegion(
    [
      [face.leftEye, { x: 47.6, y: 46.6 }],
      [face.rightEye, { x: 100.5, y: 46.6 }],
      [nose, { x: 74, y: 76.6 }],
      [face.leftMouth, { x: 50.4, y: 103 }],
      [face.rightMouth, { x: 97.6, y: 103 }],
    ],
    CHIP_PX,
  )
}

/** By the eyes' corners and the base of the nose, which a smile does not move. */
function byCorners({ at }: Landmarks): Region {
  return fitRegion(
    [
      [at(33), { x: 37.06, y: 46.37 }],
      [at(133), { x: 58.4, y: 47.9 }],
      [at(362), { x: 89.6, y: 47.9 }],
      [at(263), { x: 110.96, y: 46.35 }],
      [at(2), { x: 74, y: 87.78 }],
    ],
    CHIP_PX,
  )
}

/** The square that puts the features where the network saw them in training. */
export const mainChip = (face: Landmarks): Region => byCentres(face, face.nose)

/** Slightly different chips of one face. Averaging them evens out errors of alignment. */
export function viewsOf(face: Landmarks): View[] {
  const main = mainChip(face)
  const shifted = (downPx: number): Region => ({
    ...main,
    ...inFrame(main, CHIP_PX, { x: CHIP_PX / 2, y: CHIP_PX / 2 + downPx }),
  })
  return [
    { region: shifted(SHIFT_PX), isMirrored: false },
    { region: shifted(-SHIFT_PX), isMirrored: false },
    { region: byCorners(face), isMirrored: false },
    { region: byCentres(face, face.at(4)), isMirrored: true },
  ]
}
