import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { STORED_PHOTO, type Still } from './types'

export async function stillFromFile(uri: string, width: number, height: number, size = STORED_PHOTO): Promise<Still> {
  const scale = Math.min(1, size.longSidePixels / Math.max(width, height))
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(width * scale) })
    .renderAsync()
  const copy = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress: size.quality })).uri)
  const jpeg = await copy.bytes()
  copy.delete()
  const original = new File(uri)
  return { uri, width, height, jpeg, release: () => original.exists && original.delete() }
}
