/** Cameras hand over photos as files. Those lie outside the encrypted store, so none may outlive its use. */
import { Directory, File, Paths } from 'expo-file-system'
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator'
import { Platform } from 'react-native'
import { STORED_PHOTO, type Still } from './types'

const PHOTO_NAME = /\.(jpe?g|png)$/i
const ANDROID_PICKER_NAME = /^rn_image_picker_lib_temp_/

function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete()
  } catch {
    // The door must not stop for this. The next start's sweep tries again.
  }
}

/** Removes the photos that a crash left, and the last export. Call it at the start, before any photo is taken. */
export function sweepTemporaryPhotos(): void {
  for (const folder of ['Camera', 'ImageManipulator', 'exports']) discard(new Directory(Paths.cache, folder))
  // react-native-image-picker has no folder of its own.
  const [shared, name] =
    Platform.OS === 'ios'
      ? [new Directory(Paths.document.parentDirectory, 'tmp'), PHOTO_NAME]
      : [Paths.cache, ANDROID_PICKER_NAME]
  try {
    for (const entry of shared.list()) if (name.test(entry.name)) discard(entry)
  } catch {
    // The system may have removed the folder itself.
  }
}

/** Lends `use` an edited JPEG copy of a photo, and then deletes it. */
export async function withEditedCopy<Result>(
  uri: string,
  edit: (photo: ImageManipulatorContext) => ImageManipulatorContext,
  quality: number,
  use: (copy: File) => Promise<Result>,
): Promise<Result> {
  const photo = ImageManipulator.manipulate(uri)
  // Each holds a bitmap of tens of megabytes, which would otherwise wait for the garbage collector.
  const saved = await edit(photo)
    .renderAsync()
    .then((image) => image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release()))
    .finally(() => photo.release())
  const copy = new File(saved.uri)
  try {
    return await use(copy)
  } finally {
    discard(copy)
  }
}

/** Takes over the file at `uri`: it is deleted on `release`, or at once if this fails. */
export async function stillFromFile(uri: string, width: number, height: number, size = STORED_PHOTO): Promise<Still> {
  const release = (): void => discard(new File(uri))
  const scale = Math.min(1, size.longSidePixels / Math.max(width, height))
  try {
    if (width <= 0 || height <= 0) throw new Error('The camera took no photo. Try again.')
    const jpeg = await withEditedCopy(
      uri,
      (photo) => photo.resize({ width: Math.round(width * scale) }),
      size.quality,
      (copy) => copy.bytes(),
    )
    return { source: uri, jpeg: Promise.resolve(jpeg), release }
  } catch (error) {
    release()
    throw error
  }
}
