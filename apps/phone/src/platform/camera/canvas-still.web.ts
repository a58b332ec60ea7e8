import { FRAME, STORED_PHOTO, type Still } from './types'

function encode(image: ImageBitmap, longSidePixels: number, quality: number): Promise<Blob> {
  const scale = Math.min(1, longSidePixels / Math.max(image.width, image.height))
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale))
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.convertToBlob({ type: 'image/jpeg', quality })
}

export async function stillFromImage(source: ImageBitmapSource): Promise<Still> {
  const image = await createImageBitmap(source)
  const { width, height } = image
  const [full, stored] = await Promise.all([
    encode(image, Math.max(width, height), 0.95),
    encode(image, STORED_PHOTO.longSidePixels, STORED_PHOTO.quality),
  ])
  image.close()
  const uri = URL.createObjectURL(full)
  return {
    uri,
    width,
    height,
    jpeg: new Uint8Array(await stored.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  }
}

export async function frameFromImage(source: ImageBitmapSource): Promise<Uint8Array> {
  const image = await createImageBitmap(source)
  const jpeg = await encode(image, FRAME.longSidePixels, FRAME.quality)
  image.close()
  return new Uint8Array(await jpeg.arrayBuffer())
}
