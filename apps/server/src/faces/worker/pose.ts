import { centreOf } from './geometry'
import type { Landmarks } from './landmarks'

export interface Pose {
  /** How far the nose stands to one side of the face's midline, in eye distances. */
  turn: number
  /** How far down the nose is, from 0 at the eyes to 1 at the mouth. */
  nod: number
}

/** The nose on axes set by the eyes and mouth. Tilting a flat photo moves the axes with it, so this barely changes. */
export function poseOf({ leftEye, rightEye, nose, leftMouth, rightMouth }: Landmarks): Pose {
  const [eyes, mouth] = [centreOf([leftEye, rightEye]), centreOf([leftMouth, rightMouth])]
  const across = { x: rightEye.x - leftEye.x, y: rightEye.y - leftEye.y }
  const down = { x: mouth.x - eyes.x, y: mouth.y - eyes.y }
  const [x, y] = [nose.x - eyes.x, nose.y - eyes.y]
  const area = across.x * down.y - across.y * down.x
  return { turn: Math.abs((x * down.y - y * down.x) / area), nod: (across.x * y - across.y * x) / area }
}
