import { type PhotoAddress, photoPath, Refusal } from '@venue-door/protocol'
import { sql } from 'kysely'
import type { Context } from '../../context'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { removePhotoFile, writePhotoFile } from './files'
import { selectPhotos, type UploadedKind } from './rows'

/** The file comes first, so a row never says `stored` of a photo that a crash lost. A repeat changes nothing. */
export async function storeUpload(context: Context, path: string, bytes: Uint8Array): Promise<void> {
  const photo = await selectPhotos(context.db, [path]).executeTakeFirst()
  // A link can outlive its row across a restore. Failing makes the phone ask for a link again.
  if (!photo) throw new Refusal('unauthenticated', 'This link is no longer valid')
  if (photo.status !== 'pending') return
  await writePhotoFile(context, path, bytes)
  const isKept = await writeVenue(context, photo.venueId, async ({ db, version }) => {
    const stored = await db
      .updateTable('photos')
      .set({ status: 'stored' })
      .where('path', '=', path)
      .where('status', '<>', 'removed')
      .returning('path')
      .executeTakeFirst()
    await db
      .updateTable(photo.kind as UploadedKind)
      .set({ pendingPhotoPaths: sql`array_remove(pending_photo_paths, ${path})`, version })
      .where('id', '=', photo.recordId)
      .execute()
    return stored !== undefined
  })
  if (!isKept) await removePhotoFile(context, path)
}

/**
 * Stores a photo that the server itself keeps, such as a selfie, and returns its path. Call it before the venue write
 * that names the path: image work is slow, and must not hold the venue's lock. The row comes before the file, so
 * retention finds the file whatever fails afterwards.
 */
export async function storeServerPhoto(
  context: Context,
  { guardId, ...address }: PhotoAddress & { guardId: string },
  bytes: Uint8Array,
): Promise<string> {
  const { venueId, kind, recordId } = address
  const path = photoPath(address)
  await context.db
    .insertInto('photos')
    .values({ path, venueId, kind, recordId, guardId, status: 'stored', createdAt: context.now() })
    .execute()
  await writePhotoFile(context, path, bytes)
  return path
}

/**
 * The caller clears the record's own fields in the same write. The files go before the commit, so a crash leaves rows
 * that the next try will find, and never a file that no row knows of.
 */
export async function removePhotos(
  context: Context,
  { db, venueId }: VenueWrite,
  paths: readonly string[],
): Promise<void> {
  const removed = await db
    .updateTable('photos')
    .set({ status: 'removed' })
    .where('venueId', '=', venueId)
    .where(sql<boolean>`path = any(${paths}::text[])`)
    .returning('path')
    .execute()
  for (const { path } of removed) await removePhotoFile(context, path)
}
