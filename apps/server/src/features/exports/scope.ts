import type { PhotoSize } from '@venue-door/protocol/routes/photos'
import { formatInstant, localDate, localTime } from '@venue-door/rules'
import type { Context } from '../../context'
import type { VenueRow } from '../../db/tables/venues'
import type { Cell } from '../../documents/document'
import { readPhotoFile } from '../photos/files'
import type { ReportScope } from '../reports/night-slots'
import { venueCalendar } from '../venue/calendar'
import { readVenueRow } from '../venue/queries'

export interface ExportScope extends ReportScope {
  venue: VenueRow
  /** The venue, and when this was made. */
  subtitle: string
  nameOf(guardId: string): string
  /** `2026-07-20 22:14` on the venue's clocks, which sorts, and which spreadsheets read as a time. */
  time(instant: string): string
  /** At full size unless told otherwise, so that a reader can zoom in. */
  photo(record: { pendingPhotoPaths: string[] }, path: string | null, size?: PhotoSize): Cell
}

export async function exportScope(context: Context, venueId: string): Promise<ExportScope> {
  const { db } = context
  const now = context.now()
  const venue = await readVenueRow(db, venueId)
  const calendar = venueCalendar(venue, now)
  const guards = await db.selectFrom('guards').select(['id', 'displayName']).where('venueId', '=', venueId).execute()
  const names = new Map(guards.map(({ id, displayName }) => [id, displayName]))
  return {
    db,
    venueId,
    venue,
    calendar,
    now,
    subtitle: `${venue.name}, ${venue.state} · made ${formatInstant(calendar, now)} (${venue.timeZone})`,
    nameOf: (guardId) => names.get(guardId) ?? 'Unknown guard',
    time: (instant) => `${localDate(calendar, instant)} ${localTime(calendar, instant)}`,
    photo: ({ pendingPhotoPaths }, path, size) =>
      path && pendingPhotoPaths.includes(path)
        ? 'Photo pending: still on a phone'
        : { loadPhoto: async () => (path ? readPhotoFile(context, path, size) : null) },
  }
}
