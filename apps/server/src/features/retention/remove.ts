import { parsePhotoPath, USUAL_DENY_REASONS } from '@venue-door/protocol'
import { type RawBuilder, sql } from 'kysely'
import type { Context } from '../../context'
import { personKeys } from '../../db/person-keys'
import { removePhotos } from '../photos/store'
import type { VenueWrite } from '../venue/write-venue'

const PERSONAL_FIELDS = ['fullName', 'dob', 'idNumber', 'idExpiry', 'denyReason']

/** Removes the files, and takes their paths out of the records that name them. */
export async function dropPhotos(context: Context, write: VenueWrite, paths: string[]): Promise<void> {
  const { db, venueId, version } = write
  const isGone = (path: string): RawBuilder<boolean> => sql`${sql.ref(path)} = any(${paths}::text[])`
  const cleared = (column: string): RawBuilder<string | null> =>
    sql`case when not ${isGone(column)} then ${sql.ref(column)} end`
  const without = (column: string): RawBuilder<string[]> =>
    sql`array(select path from unnest(${sql.ref(column)}) as path where not ${isGone('path')})`
  const addresses = paths.map(parsePhotoPath)
  const owns = (kind: string): RawBuilder<boolean> => {
    const ids = addresses.flatMap((address) => (address?.kind === kind ? address.recordId : []))
    return sql`venue_id = ${venueId} and id = any(${ids}::uuid[])`
  }
  const queued = { pendingPhotoPaths: without('pendingPhotoPaths'), version }
  const updates = [
    db
      .updateTable('entries')
      .set({ ...queued, idPhotoPath: cleared('idPhotoPath'), facePhotoPath: cleared('facePhotoPath') })
      .where(owns('entries')),
    db
      .updateTable('bans')
      .set({ ...queued, patronPhotoPath: cleared('patronPhotoPath'), evidencePaths: without('evidencePaths') })
      .where(owns('bans')),
    db
      .updateTable('inspections')
      .set({ ...queued, photoPaths: without('photoPaths') })
      .where(owns('inspections')),
    db.updateTable('shiftEvents').set({ selfiePath: null, version }).where(owns('shifts')),
  ]
  for (const update of updates) await update.execute()
  await removePhotos(context, write, paths)
}

/** The ID photo shows the same details, and a typed reason often quotes them, so those go too. */
export async function eraseDetails(context: Context, write: VenueWrite, entryIds: string[]): Promise<void> {
  const { db, version, now } = write
  const denyReason = sql<
    string | null
  >`case when deny_reason <> all(${USUAL_DENY_REASONS}::text[]) then 'Other' else deny_reason end`
  const erased = await db
    .updateTable('entries')
    .set({
      fullName: '',
      dob: null,
      idNumber: '',
      idExpiry: null,
      denyReason,
      ...personKeys({}),
      detailsErasedAt: now,
      version,
    })
    .where('id', 'in', entryIds)
    .returning('idPhotoPath')
    .execute()
  const corrections = await db
    .selectFrom('corrections')
    .select(['id', 'changes'])
    .where('recordId', 'in', entryIds)
    .execute()
  for (const { id, changes } of corrections) {
    const kept = changes.map((change) =>
      PERSONAL_FIELDS.includes(change.field) ? { ...change, from: null, to: null } : change,
    )
    await db
      .updateTable('corrections')
      .set({ changes: JSON.stringify(kept), reason: 'Erased' })
      .where('id', '=', id)
      .execute()
  }
  await dropPhotos(
    context,
    write,
    erased.flatMap(({ idPhotoPath }) => idPhotoPath ?? []),
  )
}
