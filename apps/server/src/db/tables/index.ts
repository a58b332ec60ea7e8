import type { Kysely } from 'kysely'
import type { AccountTables } from './accounts'
import type { BanTables } from './bans'
import type { DoorTables } from './door'
import type { IncidentTables } from './incidents'
import type { InspectionTables } from './inspections'
import type { PhotoTables } from './photos'
import type { ShiftTables } from './shifts'
import type { SyncTables } from './sync'
import type { TrailTables } from './trails'
import type { UpkeepTables } from './upkeep'
import type { VenueTables } from './venues'

/** Names are camelCase here and snake_case in SQL. Dates and instants are strings. */
export interface Tables
  extends AccountTables,
    BanTables,
    DoorTables,
    IncidentTables,
    InspectionTables,
    PhotoTables,
    ShiftTables,
    SyncTables,
    TrailTables,
    UpkeepTables,
    VenueTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>
