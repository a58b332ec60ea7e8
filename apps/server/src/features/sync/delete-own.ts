import { DELETE_OWN_WITHIN_HOURS, Refusal } from '@venue-door/protocol'
import { HOUR_MS } from '@venue-door/rules'
import { recordAudit } from '../audit/record-audit'
import type { VenueWrite } from '../venue/write-venue'
import type { Arrival } from './command-handler'

interface OwnRecord {
  authorId: string
  createdAt: string
  deletedAt: string | null
}

/** Hides a record and leaves an audit row. The time limit is judged by when the guard asked, perhaps offline. */
export async function deleteOwn(
  write: VenueWrite,
  { command, origin: { guardId } }: Arrival<'warning.delete' | 'inspection.delete'>,
  table: 'bans' | 'inspections',
  record: OwnRecord | undefined,
): Promise<void> {
  if (!record) throw new Refusal('not_found', 'The server has no such record')
  if (record.authorId !== guardId) throw new Refusal('forbidden', 'Only its author can delete this')
  if (record.deletedAt) return
  if (Date.parse(command.at) - Date.parse(record.createdAt) > DELETE_OWN_WITHIN_HOURS * HOUR_MS) {
    throw new Refusal('forbidden', `This can only be deleted within ${DELETE_OWN_WITHIN_HOURS} hours`)
  }
  const { recordId } = command.data
  await write.db
    .updateTable(table)
    .set({ deletedAt: write.now, version: write.version })
    .where('id', '=', recordId)
    .execute()
  await recordAudit(write, { guardId, action: command.type, recordId })
}
