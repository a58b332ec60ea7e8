import { FRAME, STORED_PHOTO, type Still } from './types'

async function encode(image: ImageBitmap, { longSidePixels, quality }: typeof FRAME): Promise<Uint8Array> {
  const scale = Math.min(1, longSidePixels / Math.max(image.width, image.height))
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale))
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer())
}

/** Long enough for the next step to be drawn, and well within the time for which it ignores taps. */
const ENCODE_AFTER_MS = 120

export async function stillFromImage(source: ImageBitmapSource): Promise<Still> {
  const image = await createImageBitmap(source)
  const jpeg = new Promise((resolve) => setTimeout(resolve, ENCODE_AFTER_MS)).then(() => encode(image, STORED_PHOTO))
  return { source: image, jpeg, release: () => void jpeg.finally(() => image.close()) }
}

export async function frameFromImage(source: ImageBitmapSource): Promise<Uint8Array> {
  const image = await createImageBitmap(source)
  return encode(image, FRAME).finally(() => image.close())
}
