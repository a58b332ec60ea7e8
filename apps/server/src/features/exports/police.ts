import { entryName } from '@venue-door/protocol'
import { phoneName } from '@venue-door/protocol/routes/devices'
import { addDays, counted, formatInstant, tradingNight } from '@venue-door/rules'
import { sql } from 'kysely'
import { found } from '../../db/found'
import { readBatches } from '../../db/paging'
import { type Document, tableOf } from '../../documents/document'
import { listPhones } from '../devices/devices'
import { selectEntries } from '../entries/queries'
import { ENTRY_ORDER } from './registers'
import type { ExportScope } from './scope'

async function unsyncedPhones({ db, venueId, calendar, nameOf }: ExportScope, toAt: string): Promise<string> {
  const behind = (await listPhones(db, venueId)).filter(
    ({ firstSeenAt, lastPullAt, oldestUnsentAt }) =>
      firstSeenAt <= toAt && (!lastPullAt || lastPullAt < toAt || (oldestUnsentAt !== null && oldestUnsentAt <= toAt)),
  )
  if (behind.length === 0) return 'Every phone had synced since the end of the window.'
  const lines = behind.map((phone) => {
    const synced = phone.lastPullAt ? `last synced ${formatInstant(calendar, phone.lastPullAt)}` : 'never synced'
    return `${phoneName(phone)} (${nameOf(phone.lastGuardId)}): ${synced}, with ${phone.unsentCount} unsent`
  })
  return ['These phones had not synced, so entries from them may be missing:', ...lines].join('\n')
}

export async function policeExport(scope: ExportScope, requestId: string): Promise<Document> {
  const { db, venueId, calendar, time, photo, nameOf } = scope
  const requests = db.selectFrom('policeRequests').selectAll()
  const request = await found(
    'police request',
    requests.where((row) => row.and({ venueId, id: requestId })),
  )
  const { fromAt, toAt } = request
  // A night either side, for entries from before a change of time zone.
  const [first, last] = [addDays(tradingNight(calendar, fromAt), -1), addDays(tradingNight(calendar, toAt), 1)]
  const admitted = selectEntries(db, venueId)
    .where((entry) => entry.between('night', first, last))
    .where((entry) => entry.between('at', fromAt, toAt))
    .where('outcome', '=', 'allowed')
  const table = tableOf('People admitted', readBatches(admitted, ENTRY_ORDER), [
    ['Time', 2, ({ at }) => time(at)],
    ['Face', 3, (entry) => photo(entry, entry.facePhotoPath)],
    ['ID', 3, (entry) => photo(entry, entry.idPhotoPath)],
    ['Name', 3, (entry) => entryName(entry) + (entry.correctedAt ? ' (corrected)' : '')],
    ['Date of birth', 2, ({ dob }) => dob],
    ['ID number', 2, ({ idNumber }) => idNumber],
    ['Guard', 2, ({ guardId }) => nameOf(guardId)],
  ])
  const pending = await admitted.clearSelect().select('id').where(sql<boolean>`pending_photo_paths <> '{}'`).execute()
  const notes = [
    `Requested by ${request.requester}. Reference ${request.reference}. Recorded by ${nameOf(request.placedBy)}.`,
    `Admitted from ${formatInstant(calendar, fromAt)} to ${formatInstant(calendar, toAt)}.`,
    'Exits are anonymous, so this does not show who was inside at any time. People counted in without a check are not named. Details read from a QR code are unverified.',
    ...(toAt > scope.now ? ['The window is not over yet, so more people may still be admitted in it.'] : []),
    ...(pending.length > 0
      ? [
          `Photos of ${counted(pending.length, 'entry', 'entries')} are still on a phone. Export again once they have arrived.`,
        ]
      : []),
    await unsyncedPhones(scope, toAt),
  ]
  return { title: 'Police request', subtitle: scope.subtitle, notes, tables: [table] }
}
