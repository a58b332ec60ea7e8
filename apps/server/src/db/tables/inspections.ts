import type { Inspection } from '@venue-door/protocol'
import type { Versioned } from './columns'

export interface InspectionTables {
  inspections: Inspection & Versioned & { deletedAt: string | null }
}
