import { venues } from './001-venues'
import { accounts } from './002-accounts'
import { sync } from './003-sync'
import { trails } from './004-trails'
import { door } from './005-door'
import { photos } from './006-photos'
import { bans } from './007-bans'
import { inspections } from './008-inspections'
import { incidents } from './009-incidents'
import { shifts } from './010-shifts'
import { upkeep } from './011-upkeep'
import { oversight } from './012-oversight'

/** Each is a list of statements. Those not yet applied run in the order of their names, in one transaction. */
export const MIGRATIONS: Record<string, readonly string[]> = {
  '001-venues': venues,
  '002-accounts': accounts,
  '003-sync': sync,
  '004-trails': trails,
  '005-door': door,
  '006-photos': photos,
  '007-bans': bans,
  '008-inspections': inspections,
  '009-incidents': incidents,
  '010-shifts': shifts,
  '011-upkeep': upkeep,
  '012-oversight': oversight,
}
