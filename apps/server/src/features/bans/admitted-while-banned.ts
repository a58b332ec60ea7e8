/** A door that was offline can admit someone whom another has just banned. Whichever arrives second finds the first. */
import type { BanRecord } from '@venue-door/protocol'
import {
  type BanFacts,
  type Calendar,
  hasEnded,
  idNumberKey,
  localDate,
  matchBan,
  tradingNight,
} from '@venue-door/rules'
import { sql } from 'kysely'
import { runPrepared } from '../../db/prepared'
import type { EntryRow } from '../../db/tables/door'
import type { VenueWrite } from '../venue/write-venue'
import { IS_LIVE_SQL } from './queries'

const MARK = 'admitted_while_banned'

const FACTS = 'kind, status, patron_name, patron_dob, id_number, starts_at, ends_at, clearances, created_at'
type Ban = BanFacts & Pick<BanRecord, 'createdAt'>

const CANDIDATES = `
  select ${FACTS} from bans where venue_id = $1 and patron_dob = any($2::date[]) and ${IS_LIVE_SQL}
  union all
  select ${FACTS} from bans where venue_id = $1 and id_key = any($3::text[]) and ${IS_LIVE_SQL}`

function wasAdmittedDespite(ban: Ban, entry: EntryRow, calendar: Calendar): boolean {
  // A request that the guard saw and confirmed is already before supervisors, as an override.
  const wasUnseenRequest = ban.createdAt <= entry.at && !entry.flags.includes('pending_ban')
  return (
    ban.kind === 'ban' &&
    entry.outcome === 'allowed' &&
    (ban.status === 'active' || wasUnseenRequest) &&
    ban.startsAt <= localDate(calendar, entry.receivedAt) &&
    !hasEnded(ban, entry.night) &&
    matchBan(entry, ban) === 'same'
  )
}

/** For entries that are about to be stored or corrected. */
export async function markIfBanned({ db, venueId, calendar }: VenueWrite, entries: EntryRow[]): Promise<EntryRow[]> {
  const admitted = entries.filter(({ outcome }) => outcome === 'allowed')
  if (admitted.length === 0) return entries
  const keys = [admitted.map(({ dob }) => dob), admitted.map(({ idKey }) => idKey)]
  const bans = await runPrepared<Ban>(db, CANDIDATES, [venueId, ...keys])
  return entries.map((entry) =>
    !entry.marks.includes(MARK) && bans.some((ban) => wasAdmittedDespite(ban, entry, calendar))
      ? { ...entry, marks: [...entry.marks, MARK] }
      : entry,
  )
}

/** For a ban that has just arrived, or been approved or corrected: marks whom the doors admitted since it was raised. */
export async function markAdmittedSince({ db, venueId, version, calendar }: VenueWrite, ban: BanRecord): Promise<void> {
  const candidates = await db
    .selectFrom('entries')
    .selectAll()
    .where('venueId', '=', venueId)
    .where('night', '>=', tradingNight(calendar, ban.createdAt))
    .where('at', '>=', ban.createdAt)
    .where((entry) => entry('dob', '=', ban.patronDob).or('idKey', '=', idNumberKey(ban.idNumber)))
    .execute()
  const ids = candidates
    .filter((entry) => !entry.marks.includes(MARK) && wasAdmittedDespite(ban, entry, calendar))
    .map(({ id }) => id)
  if (ids.length === 0) return
  await db
    .updateTable('entries')
    .set({ marks: sql`array_append(marks, ${MARK})`, version })
    .where('id', 'in', ids)
    .execute()
}
