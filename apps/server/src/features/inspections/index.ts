import { newInspection } from '@venue-door/protocol'
import { insertRows } from '../../db/insert-rows'
import type { Feature } from '../../feature'
import { pendingPhotoRows } from '../photos/rows'
import { handleEach } from '../sync/command-handler'
import { deleteOwn } from '../sync/delete-own'
import { afterPosition, type PullSource } from '../sync/pull-source'

const record = handleEach('inspection.record', ({ db, version }, { command, origin }) => {
  const inspection = newInspection(command, origin)
  return insertRows(db, {
    inspections: [{ ...inspection, deletedAt: null, version }],
    photos: pendingPhotoRows('inspections', inspection, inspection.guardId),
  })
})

const remove = handleEach('inspection.delete', async (write, arrival) => {
  const inspection = await write.db
    .selectFrom('inspections')
    .select(['guardId as authorId', 'createdAt', 'deletedAt'])
    .where((row) => row.and({ id: arrival.command.data.recordId, venueId: write.venueId }))
    .executeTakeFirst()
  await deleteOwn(write, arrival, 'inspections', inspection)
})

export const inspectionSource: PullSource<'inspections'> = {
  rows: (scope) =>
    afterPosition(scope.db.selectFrom('inspections').selectAll(), scope)
      .where('deletedAt', 'is', null)
      .where('createdAt', '>=', scope.reportsSince)
      .execute(),
  departures: (db, venueId, sinceVersion) =>
    db
      .selectFrom('inspections')
      .select('id')
      .where('venueId', '=', venueId)
      .where('version', '>', sinceVersion)
      .where('deletedAt', 'is not', null)
      .execute(),
}

export const inspections: Feature = { commands: [record, remove] }
