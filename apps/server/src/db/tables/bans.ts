import type { BanRecord, Clearance } from '@venue-door/protocol'
import type { Json, PersonKeys, Versioned } from './columns'

export interface BanTables {
  bans: Omit<BanRecord, 'clearances'> &
    PersonKeys &
    Versioned & { clearances: Json<Clearance[]>; deletedAt: string | null }
}
