import type { Context } from '../../context'
import type { Caller } from '../accounts/caller'
import { mayReadNight } from '../entries/queries'
import { selectPhotos } from './rows'

/** Supervisors see every stored photo. Guards see those of records that they may read, and of their own face. */
export async function visiblePaths(context: Context, caller: Caller, paths: readonly string[]): Promise<Set<string>> {
  const stored = await selectPhotos(context.db, paths)
    .leftJoin('entries', 'entries.id', 'photos.recordId')
    .leftJoin('bans', (join) => join.onRef('bans.id', '=', 'photos.recordId').on('photos.kind', '=', 'bans'))
    .leftJoin('inspections', (join) =>
      join.onRef('inspections.id', '=', 'photos.recordId').on('photos.kind', '=', 'inspections'),
    )
    .select((row) => ['entries.night', row.fn.coalesce('bans.deletedAt', 'inspections.deletedAt').as('deletedAt')])
    .where('photos.venueId', '=', caller.venueId)
    .where('photos.status', '=', 'stored')
    .execute()
  const visible = stored.filter(({ kind, guardId, night, deletedAt }) => {
    if (caller.isSupervisor) return true
    if (kind === 'shifts' || kind === 'faces') return guardId === caller.guardId
    if (kind === 'entries') return night !== null && mayReadNight(caller, night, context.now())
    return deletedAt === null
  })
  return new Set(visible.map(({ path }) => path))
}
