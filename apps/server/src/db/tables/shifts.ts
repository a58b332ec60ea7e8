import type { ShiftEvent } from '@venue-door/protocol'
import type { FaceVector } from '../../faces/face-matcher'
import type { Progress } from '../../features/attendance/progress'
import type { Json, Versioned } from './columns'

export interface ShiftTables {
  /** `sequence` is the version that made the event: a guard's events alternate on and off in that order. */
  shiftEvents: ShiftEvent & Versioned & { sequence: number }
  /** Fewer than three for a guard are an unfinished enrolment. */
  faceReferences: { path: string; venueId: string; guardId: string; vector: Json<FaceVector> }
  /** A guard has one at a time. */
  attendanceAttempts: { guardId: string; id: string; startedAt: string; progress: Json<Progress> }
}
