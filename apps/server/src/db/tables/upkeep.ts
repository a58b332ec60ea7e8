import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'
import type { Generated } from 'kysely'
import type { Json } from './columns'

export interface UpkeepTables {
  jobs: { name: string; dueAt: string; claimedAt: string }
  trustedTime: { onlyRow: Generated<boolean>; at: string }
  errorReports: Omit<ErrorReport, 'frames'> & {
    id: string
    venueId: string
    deviceId: string
    frames: Json<ErrorReport['frames']>
    receivedAt: string
  }
}
