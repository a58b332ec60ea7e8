import type { FaceTrack } from '../face-matcher'
import type { Frame } from '../frame'
import { loadDetector } from './detector'
import { distance, type Region } from './geometry'
import { type Landmarks, loadLandmarker } from './landmarks'

export interface LocatedFace {
  landmarks: Landmarks
  hasCompany: boolean
  track: FaceTrack
}

/** The detector sees every third frame of an attempt, so a second face is missed in two frames at most. */
const FRAMES_PER_DETECTION = 3
/** A face under this share of the subject's width is a passer-by. */
const LEAST_COMPANY_SIZE = 0.5
const MOST_CANDIDATES = 4
/** A face that moved by more than this share of its region is measured again, since the mesh is exact only when centred. */
const MOST_DRIFT = 0.08

export function loadLocator(): (frame: Frame, track: FaceTrack | null) => LocatedFace | null {
  const [detect, mark] = [loadDetector(), loadLandmarker()]

  function settle(frame: Frame, region: Region): Landmarks | null {
    const landmarks = mark(frame, region)
    if (!landmarks) return null
    const drift = distance(landmarks.region, region) + Math.abs(landmarks.region.side - region.side) / 2
    return drift > region.side * MOST_DRIFT ? (mark(frame, landmarks.region) ?? landmarks) : landmarks
  }

  function follow(frame: Frame, { x = 0, y = 0, side = 0, angle = 0, framesLeft = 0 }: FaceTrack): LocatedFace | null {
    const landmarks = framesLeft > 0 ? settle(frame, { x, y, side, angle }) : null
    return landmarks && { landmarks, hasCompany: false, track: { ...landmarks.region, framesLeft: framesLeft - 1 } }
  }

  function search(frame: Frame): LocatedFace | null {
    const candidates = detect(frame).slice(0, MOST_CANDIDATES)
    for (const [index, region] of candidates.entries()) {
      const rough = settle(frame, region)
      const landmarks = rough && (mark(frame, rough.region) ?? rough)
      if (!landmarks) continue
      const hasCompany = candidates
        .slice(index + 1)
        .some((other) => other.side >= region.side * LEAST_COMPANY_SIZE && mark(frame, other))
      const framesLeft = hasCompany ? 0 : FRAMES_PER_DETECTION - 1
      return { landmarks, hasCompany, track: { ...landmarks.region, framesLeft } }
    }
    return null
  }

  return (frame, track) => (track && follow(frame, track)) ?? search(frame)
}
