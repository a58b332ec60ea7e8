import type { FaceVector } from './face-matcher'

/** Distances and their scores, joined by straight lines. docs/face-matching.md says how the one for 80 was set. */
const CURVE: readonly (readonly [distance: number, score: number])[] = [
  [0.1, 100],
  [0.292, 80],
  [0.42, 30],
  [0.6, 0],
]

/** The direction of the vectors' sum, at length 1. */
export function unitMean(vectors: readonly FaceVector[]): FaceVector {
  const sum = (vectors[0] ?? []).map((_, index) => vectors.reduce((total, vector) => total + (vector[index] ?? 0), 0))
  const length = Math.hypot(...sum)
  return sum.map((value) => value / length)
}

export function score(probe: FaceVector, references: readonly FaceVector[]): number {
  // A vector of another length comes from another matcher, and matches nobody.
  if (probe.length === 0 || references.length === 0 || references.some(({ length }) => length !== probe.length))
    return 0
  const distance = Math.hypot(...unitMean(references).map((value, index) => value - (probe[index] ?? 0)))
  const next = CURVE.findIndex(([bound]) => distance < bound)
  const [near, far] = [CURVE[next - 1], CURVE[next]]
  if (!far) return 0
  if (!near) return 100
  return Math.floor(near[1] + ((distance - near[0]) / (far[0] - near[0])) * (far[1] - near[1]))
}
