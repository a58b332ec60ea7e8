import { readdir, readFile, rm, rmdir } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import { PhotoPath, Refusal } from '@venue-door/protocol'
import type { PhotoSize } from '@venue-door/protocol/routes/photos'
import type { Context } from '../../context'
import { writeFileAtomically } from '../../data-folder/atomic-write'
import { isLowOnSpace } from '../../data-folder/free-space'
import { toCleanJpeg, toThumbnail } from './images'

type Folder = Pick<Context, 'dataDir'>

export function photoFile({ dataDir }: Folder, path: string): string {
  return join(dataDir, 'photos', PhotoPath.parse(path))
}

/** On the disk, whole, by the time it resolves. Photos are refused while the database still has room for records. */
export async function writePhotoFile(folder: Folder, path: string, bytes: Uint8Array): Promise<void> {
  if (await isLowOnSpace(folder.dataDir)) {
    throw new Refusal('out_of_space', 'The server is nearly out of disk space, so it is not taking photos')
  }
  await writeFileAtomically(photoFile(folder, path), await toCleanJpeg(bytes))
}

/** `null` where there is no such file. Thumbnails are made when asked for, so a photo is only ever one file. */
export async function readPhotoFile(folder: Folder, path: string, size: PhotoSize = 'full'): Promise<Buffer | null> {
  try {
    const jpeg = await readFile(photoFile(folder, path))
    return size === 'thumbnail' ? await toThumbnail(jpeg) : jpeg
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null
    throw error
  }
}

export async function removePhotoFile(folder: Folder, path: string): Promise<void> {
  const file = photoFile(folder, path)
  const parent = dirname(file)
  // A crash during an upload can leave a draft of it, under a longer name.
  const drafts = (await readdir(parent).catch(() => [])).filter((name) => name.startsWith(`${basename(file)}.`))
  for (const name of [basename(file), ...drafts]) await rm(join(parent, name), { force: true })
  // The record's folder goes with its last photo.
  await rmdir(parent).catch(() => undefined)
}
