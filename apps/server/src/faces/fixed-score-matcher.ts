import { toCleanJpeg } from '../features/photos/images'
import type { FaceMatcher } from './face-matcher'

/** Gives any picture the same score, so anyone could clock on. Only tests and the demo use it. */
export function fixedScoreMatcher(score: number): FaceMatcher {
  return {
    async read(image) {
      await toCleanJpeg(image)
      return { problem: null, isHeadTurn: false, vector: [], track: null }
    },
    score: () => score,
    close: async () => undefined,
  }
}
