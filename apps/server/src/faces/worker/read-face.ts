import type { FaceReading, FaceTrack } from '../face-matcher'
import type { Frame } from '../frame'
import { unitMean } from '../score'
import { crop, expose, highlightOf } from './crop'
import type { Region } from './geometry'
import { loadLocator } from './locate'
import { poseOf } from './pose'
import { CHIP_PX, loadResnet } from './resnet'
import { startRuntime } from './runtime'
import { mainChip, viewsOf } from './views'

const LEAST_HIGHLIGHT = 40
const LEAST_FACE_PX = 64
const LEAST_FACE_SHARE = 0.18
const MOST_FRONTAL_TURN = 0.35
const LEAST_HEAD_TURN = 0.35
const FRONTAL_NOD = { least: 0.25, most: 0.95 }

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
    const region = mainChip(face.landmarks)
    const { turn, nod } = poseOf(face.landmarks)
    const checks = [
      ['several_faces', face.hasCompany],
      ['too_dark', isDark(frame, { ...region, side: region.side * 0.7 })],
      ['too_far', region.side < Math.max(LEAST_FACE_PX, shortSide * LEAST_FACE_SHARE)],
      ['turned', turn > MOST_FRONTAL_TURN || nod < FRONTAL_NOD.least || nod > FRONTAL_NOD.most],
    ] as const
    // A running attempt has many frames to pass with, so each gets one view. A lone photo gets them all.
    const views = track ? [{ region, isMirrored: false }] : viewsOf(face.landmarks)
    const vectors = views.map((view) => describe(expose(crop(frame, view.region, CHIP_PX), 1, 0), view.isMirrored))
    return {
      problem: checks.find(([, applies]) => applies)?.[0] ?? null,
      isHeadTurn: turn > LEAST_HEAD_TURN,
      vector: unitMean(vectors),
      track: face.track,
    }
  }
}
