import { GUARD_READS_NIGHTS, MESSAGES, type PatronEntry, Refusal } from '@venue-door/protocol'
import { addDays } from '@venue-door/rules'
import type { SelectQueryBuilder } from 'kysely'
import type { Db, Tables } from '../../db/tables'
import type { EntryRow } from '../../db/tables/door'
import type { Caller } from '../accounts/caller'
import { afterPosition, type PullSource } from '../sync/pull-source'
import { currentNight } from '../venue/calendar'

export function selectEntries(
  db: Db,
  venueId: string,
): SelectQueryBuilder<Tables, 'entries', EntryRow & Pick<PatronEntry, 'localId'>> {
  return db.selectFrom('entries').selectAll().select('id as localId').where('venueId', '=', venueId)
}

export function mayReadNight(caller: Caller, night: string, now: string): boolean {
  return caller.isSupervisor || night > addDays(currentNight(caller, now), -GUARD_READS_NIGHTS)
}

export function requireReadableNight(caller: Caller, night: string, now: string): void {
  if (!mayReadNight(caller, night, now)) throw new Refusal('forbidden', MESSAGES.forbidden)
}

export const entrySource: PullSource<'entries'> = {
  rows: (scope) =>
    afterPosition(selectEntries(scope.db, scope.venueId).where('night', 'in', scope.nights), scope).execute(),
}
