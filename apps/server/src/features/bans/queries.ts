import type { BanRecord } from '@venue-door/protocol'
import { bannedPerson } from '@venue-door/rules'
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import { found } from '../../db/found'
import { personKeys } from '../../db/person-keys'
import type { Db, Tables } from '../../db/tables'
import { afterPosition, type PullSource } from '../sync/pull-source'

/** What phones hold. It is spelled as the partial indexes spell it, so that the planner uses them. */
export const IS_LIVE_SQL = `(status in ('pending', 'active') and deleted_at is null)`
export const IS_LIVE = sql.raw<boolean>(IS_LIVE_SQL)

export function selectBans(db: Db, venueId: string): SelectQueryBuilder<Tables, 'bans', Selectable<Tables['bans']>> {
  return db.selectFrom('bans').selectAll().where('venueId', '=', venueId).where('deletedAt', 'is', null)
}

export function requireBan(db: Db, venueId: string, id: string): Promise<BanRecord> {
  return found('ban', selectBans(db, venueId).where('id', '=', id))
}

/** For `insertRows`. */
export function banRow(ban: BanRecord, version: number): Selectable<Tables['bans']> {
  return { ...ban, ...personKeys(bannedPerson(ban)), deletedAt: null, importKey: null, version }
}

export const banSource: PullSource<'bans'> = {
  rows: (scope) => afterPosition(scope.db.selectFrom('bans').selectAll().where(IS_LIVE), scope).execute(),
  departures: (db, venueId, sinceVersion) =>
    db
      .selectFrom('bans')
      .select('id')
      .where('venueId', '=', venueId)
      .where('version', '>', sinceVersion)
      .where((ban) => ban.not(IS_LIVE))
      .execute(),
}
