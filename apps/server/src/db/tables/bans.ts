import type { BanRecord, Clearance } from '@venue-door/protocol'
import type { Json, PersonKeys, Versioned } from './columns'

export interface BanTables {
  bans: Omit<BanRecord, 'clearances'> &
    PersonKeys &
    Versioned & {
      clearances: Json<Clearance[]>
      deletedAt: string | null
      /** The row as it was imported, so that a correction does not make the file's row look new. */
      importKey: string | null
    }
}
