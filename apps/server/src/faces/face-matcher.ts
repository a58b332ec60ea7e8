export type FaceVector = number[]

/** Where the face was in the last frame of an attempt. Plain JSON, and only the matcher reads it. */
export type FaceTrack = Record<string, number>

export interface FaceReading {
  /** Why the frame should not be scored. `turned` is any pose that is not frontal. */
  problem: 'no_face' | 'several_faces' | 'too_dark' | 'too_far' | 'turned' | null
  /** The head is turned further than a tilted flat photo can appear to be. */
  isHeadTurn: boolean
  /** Of the largest face, whatever the problem; `null` where there is none. */
  vector: FaceVector | null
  track: FaceTrack | null
}

export interface FaceMatcher {
  /** Throws a `Refusal`: `invalid` for a corrupt image, `too_large` for a huge one, `busy` when the queue is full. */
  read(image: Uint8Array, track?: FaceTrack | null): Promise<FaceReading>
  /** A whole number from 0 to 100, where 80 passes. It is arithmetic only, so it is cheap for a whole roster. */
  score(probe: FaceVector, references: readonly FaceVector[]): number
  close(): Promise<void>
}
