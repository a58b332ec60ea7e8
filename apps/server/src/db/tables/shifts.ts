import type { ShiftEvent } from '@venue-door/protocol'
import type { Versioned } from './columns'

export interface ShiftTables {
  shiftEvents: ShiftEvent & Versioned
}
