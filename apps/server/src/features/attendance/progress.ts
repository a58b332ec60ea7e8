/** How an attempt moves with each frame. Times are the server's. */
import { ATTENDANCE } from '@venue-door/protocol/routes/attendance'
import type { FaceTrack } from '../../faces/face-matcher'

/** A reply can be lost, so the phone may confirm with a frame before the last. */
const SELFIES_KEPT = 20

export interface Progress {
  track: FaceTrack | null
  /** The first frame of the present run of passing ones. */
  holdSinceMs: number | null
  /** Frames up to which the score had held. Only their hashes are kept. */
  selfies: { hash: string; score: number; atMs: number }[]
  headTurnSeen: boolean
}

export const NO_PROGRESS: Progress = { track: null, holdSinceMs: null, selfies: [], headTurnSeen: false }

export interface ScoredFrame {
  hash: string
  atMs: number
  score: number | null
  isHeadTurn: boolean
  track: FaceTrack | null
}

export function withFrame(progress: Progress, { hash, atMs, score, isHeadTurn, track }: ScoredFrame): Progress {
  const seen = { ...progress, track, headTurnSeen: progress.headTurnSeen || isHeadTurn }
  if (score === null || score < ATTENDANCE.passScore) return { ...seen, holdSinceMs: null }
  const holdSinceMs = progress.holdSinceMs ?? atMs
  if (atMs - holdSinceMs < ATTENDANCE.holdMs) return { ...seen, holdSinceMs }
  return { ...seen, holdSinceMs, selfies: [...progress.selfies, { hash, score, atMs }].slice(-SELFIES_KEPT) }
}

export function canConfirm({ selfies, headTurnSeen }: Progress, venue: { requireHeadTurn: boolean }): boolean {
  return selfies.length > 0 && (headTurnSeen || !venue.requireHeadTurn)
}
