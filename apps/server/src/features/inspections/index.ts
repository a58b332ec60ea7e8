import { newInspection } from '@venue-door/protocol'
import { inspectionRoute, inspectionsRoute } from '@venue-door/protocol/routes/earlier'
import type { SelectQueryBuilder } from 'kysely'
import { found } from '../../db/found'
import { insertRows } from '../../db/insert-rows'
import { readPage } from '../../db/paging'
import type { Db, Tables } from '../../db/tables'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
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

export function selectInspections(
  db: Db,
  venueId: string,
): SelectQueryBuilder<Tables, 'inspections', Tables['inspections']> {
  return db.selectFrom('inspections').selectAll().where('venueId', '=', venueId).where('deletedAt', 'is', null)
}

const list = route(inspectionsRoute, ({ context: { db }, caller, query: { cursor } }) =>
  readPage(selectInspections(db, caller.venueId), { by: ['visitedAt', 'id'], cursor }),
)

const detail = route(inspectionRoute, ({ context: { db }, caller, params: { id } }) =>
  found('inspection', selectInspections(db, caller.venueId).where('id', '=', id)),
)

export const inspections: Feature = { routes: [list, detail], commands: [record, remove] }
