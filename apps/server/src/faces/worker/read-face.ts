import type { FaceReading, FaceTrack } from '../face-matcher'
import type { Frame } from '../frame'
import { unitMean } from '../score'
import { crop, expose, highlightOf } from './crop'
import { fitRegion, type Region } from './geometry'
import type { Landmarks } from './landmarks'
import { loadLocator } from './locate'
import { poseOf } from './pose'
import { CHIP_PX, loadResnet } from './resnet'
import { startRuntime } from './runtime'

const LEAST_HIGHLIGHT = 40
const LEAST_FACE_PX = 80
const LEAST_FACE_SHARE = 0.18
const MOST_FRONTAL_TURN = 0.3
const LEAST_HEAD_TURN = 0.3
const FRONTAL_NOD = { least: 0.25, most: 0.95 }

/** The network was trained on chips with the features in these places. */
function chipRegion(face: Landmarks): Region {
  return fitRegion(
    [
      [face.leftEye, { x: 47.6, y: 46.6 }],
      [face.rightEye, { x: 100.5, y: 46.6 }],
      [face.nose, { x: 74, y: 76.6 }],
      [face.leftMouth, { x: 50.4, y: 103 }],
      [face.rightMouth, { x: 97.6, y: 103 }],
    ],
    CHIP_PX,
  )
}

function isDark(frame: Frame, region: Region): boolean {
  return highlightOf(crop(frame, region, 32)) < LEAST_HIGHLIGHT
}

export async function loadFaceReader(): Promise<(frame: Frame, track: FaceTrack | null) => FaceReading> {
  await startRuntime()
  const [locate, describe] = [loadLocator(), loadResnet()]
  return (frame, track) => {
    const face = locate(frame, track)
    const shortSide = Math.min(frame.width, frame.height)
    if (!face) {
      const middle = { x: frame.width / 2, y: frame.height / 2, side: shortSide, angle: 0 }
      return { problem: isDark(frame, middle) ? 'too_dark' : 'no_face', isHeadTurn: false, vector: null, track: null }
    }
    const region = chipRegion(face.landmarks)
    const { turn, nod } = poseOf(face.landmarks)
    const checks = [
      ['several_faces', face.hasCompany],
      ['too_dark', isDark(frame, { ...region, side: region.side * 0.7 })],
      ['too_far', region.side < Math.max(LEAST_FACE_PX, shortSide * LEAST_FACE_SHARE)],
      ['turned', turn > MOST_FRONTAL_TURN || nod < FRONTAL_NOD.least || nod > FRONTAL_NOD.most],
    ] as const
    const chip = expose(crop(frame, region, CHIP_PX), 1, 0)
    return {
      problem: checks.find(([, applies]) => applies)?.[0] ?? null,
      isHeadTurn: turn > LEAST_HEAD_TURN,
      vector: unitMean([describe(chip, false), describe(chip, true)]),
      track: face.track,
    }
  }
}
