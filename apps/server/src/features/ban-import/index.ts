import { randomUUID } from 'node:crypto'
import { Refusal } from '@venue-door/protocol'
import {
  banImportsRoute,
  type ImportedBan,
  type ImportField,
  importBansRoute,
  undoImportRoute,
} from '@venue-door/protocol/routes/ban-import'
import { idNumberKey, localDate, nameWords } from '@venue-door/rules'
import { insertRows } from '../../db/insert-rows'
import type { Db } from '../../db/tables'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { banRow } from '../bans/queries'
import { venueCalendar } from '../venue/calendar'
import { writeVenue } from '../venue/write-venue'
import { readBanList } from './reading/ban-list'

function keyOf({
  kind,
  patronName,
  patronDob,
  idNumber,
  endsAt,
}: Pick<ImportedBan, 'kind' | 'patronName' | 'patronDob' | 'idNumber' | 'endsAt'>): string {
  return [kind, nameWords(patronName).sort().join(' '), patronDob, idNumberKey(idNumber), endsAt].join('|')
}

/** A ban that was since lifted still counts as known, so importing an old list does not bring it back. */
async function unknownBans(db: Db, venueId: string, rows: ImportedBan[]): Promise<ImportedBan[]> {
  const known = await db
    .selectFrom('bans')
    .select(['kind', 'patronName', 'patronDob', 'idNumber', 'endsAt', 'importKey'])
    .where('venueId', '=', venueId)
    .where('deletedAt', 'is', null)
    .where('status', 'in', ['active', 'lifted', 'expired'])
    .execute()
  const byKey = new Map(rows.map((row) => [keyOf(row), row]))
  for (const ban of known) for (const key of [keyOf(ban), ban.importKey]) byKey.delete(key ?? '')
  return [...byKey.values()]
}

const importBans = route(importBansRoute, async ({ context, caller, query, body }) => {
  const { venueId, guardId } = caller
  const today = localDate(venueCalendar(caller, context.now()), context.now())
  const list = await readBanList(body, {
    ...query,
    today,
    columns: query.columns?.split(',') as ImportField[] | undefined,
  })
  if (query.dryRun === 'true')
    return { ...list, newCount: (await unknownBans(context.db, venueId, list.rows)).length, importId: null }

  return writeVenue(context, venueId, async (write) => {
    const { db, now, version } = write
    const added = await unknownBans(db, venueId, list.rows)
    if (added.length === 0) return { ...list, newCount: 0, importId: null }
    const importId = randomUUID()
    const origin = {
      venueId,
      importId,
      raisedBy: guardId,
      decidedBy: guardId,
      decidedAt: now,
      createdAt: now,
      receivedAt: now,
    }
    const empty = {
      patronPhotoPath: null,
      evidencePaths: [],
      pendingPhotoPaths: [],
      decisionNote: null,
      clearances: [],
      marks: [],
    }
    await insertRows(db, {
      bans: added.map((ban) => ({
        ...banRow({ ...ban, ...origin, ...empty, id: randomUUID(), status: 'active' }, version),
        importKey: keyOf(ban),
      })),
    })
    await recordAudit(write, { guardId, action: 'bans.import', recordId: importId, details: { count: added.length } })
    return { ...list, newCount: added.length, importId }
  })
})

const undoImport = route(undoImportRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async (write) => {
    const removed = await write.db
      .updateTable('bans')
      .set({ deletedAt: write.now, version: write.version })
      .where('venueId', '=', venueId)
      .where('importId', '=', id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .execute()
    if (removed.length === 0) throw new Refusal('not_found', 'There is no such import, or it has been undone')
    await recordAudit(write, { guardId, action: 'bans.undo_import', recordId: id })
    return { removedCount: removed.length }
  }),
)

const listImports = route(banImportsRoute, async ({ context: { db }, caller: { venueId } }) => ({
  items: await db
    .selectFrom('bans')
    .select((ban) => [
      'importId as id',
      'raisedBy as guardId',
      'createdAt as at',
      ban.fn.countAll<number>().as('banCount'),
    ])
    .where('venueId', '=', venueId)
    .where('importId', 'is not', null)
    .where('deletedAt', 'is', null)
    .groupBy(['importId', 'raisedBy', 'createdAt'])
    .orderBy('createdAt', 'desc')
    .$narrowType<{ id: string }>()
    .execute(),
}))

export const banImport: Feature = { routes: [importBans, listImports, undoImport] }
