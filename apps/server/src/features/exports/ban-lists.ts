import { type BanRecord, REASON_LABELS } from '@venue-door/protocol'
import { IMPORT_FIELD_LABELS } from '@venue-door/protocol/routes/ban-import'
import { formatShortDate, tradingNight } from '@venue-door/rules'
import { readBatches } from '../../db/paging'
import { type Document, type Table, tableOf } from '../../documents/document'
import { selectBans } from '../bans/queries'
import type { ExportScope } from './scope'

function activeBans(
  { db, venueId, calendar, now }: ExportScope,
  kinds: BanRecord['kind'][],
): AsyncIterable<BanRecord[]> {
  // The search text has no case or accents, so it sorts as people expect.
  const active = selectBans(db, venueId)
    .where('status', '=', 'active')
    .where('kind', 'in', kinds)
    .where((ban) => ban('endsAt', 'is', null).or('endsAt', '>=', tradingNight(calendar, now)))
  return readBatches(active, ['searchText', 'id'])
}

/** Under the headings that the import knows. */
export function importableBans(scope: ExportScope): Table {
  const headings = IMPORT_FIELD_LABELS
  return tableOf('Bans', activeBans(scope, ['ban', 'warning']), [
    [headings.name, 1, ({ patronName }) => patronName],
    [headings.dob, 1, ({ patronDob }) => patronDob],
    [headings.idNumber, 1, ({ idNumber }) => idNumber],
    [headings.kind, 1, ({ kind }) => kind],
    [headings.reason, 1, ({ reasonCategory }) => REASON_LABELS[reasonCategory]],
    [headings.description, 1, ({ description }) => description],
    [headings.club, 1, ({ club }) => club],
    [headings.state, 1, ({ state }) => state],
    [headings.startsAt, 1, ({ startsAt }) => startsAt],
    [headings.endsAt, 1, ({ endsAt }) => endsAt],
  ])
}

export function printableBans(scope: ExportScope): Document {
  const table = tableOf('Active bans, by name', activeBans(scope, ['ban']), [
    ['Photo', 2, (ban) => scope.photo(ban, ban.patronPhotoPath, 'thumbnail')],
    ['Name', 4, ({ patronName }) => patronName],
    ['Born', 2, ({ patronDob }) => patronDob && formatShortDate(patronDob)],
    ['ID number', 2, ({ idNumber }) => idNumber],
    ['Reason', 2, ({ reasonCategory }) => REASON_LABELS[reasonCategory]],
    ['From', 2, ({ startsAt }) => formatShortDate(startsAt)],
    ['Until', 2, ({ endsAt }) => (endsAt ? formatShortDate(endsAt) : 'No end')],
  ])
  const notes = ['For door staff when no phone works. Keep it out of sight, and shred it when you print a newer one.']
  return { title: 'Ban list', subtitle: scope.subtitle, notes, tables: [table] }
}
