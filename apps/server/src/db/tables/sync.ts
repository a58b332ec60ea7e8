import type { CommandType, Mark } from '@venue-door/protocol'
import type { CollectionName } from '@venue-door/protocol/routes/sync'

export interface SyncTables {
  /** `marks` are the server's, kept here too for commands whose records have none, such as counts. */
  receipts: { venueId: string; localId: string; type: CommandType; marks: Mark[] }
  tombstones: { venueId: string; version: number; collection: CollectionName; recordId: string }
}
