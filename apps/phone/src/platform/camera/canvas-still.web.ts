import { FRAME, STORED_PHOTO, type Still } from './types'

/** Well within the time for which the next step ignores taps. */
const ENCODE_AFTER_MS = 120

const afterDrawing = (): Promise<unknown> =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 4)))

async function encode(image: ImageBitmap, { longSidePixels, quality }: typeof FRAME): Promise<Uint8Array> {
  const scale = Math.min(1, longSidePixels / Math.max(image.width, image.height))
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale))
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height)
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer())
}

export function stillOf(source: Promise<ImageBitmap>): Still {
  const jpeg = source.then(async (image) => {
    await new Promise((resolve) => setTimeout(resolve, ENCODE_AFTER_MS))
    return encode(image, STORED_PHOTO)
  })
  const release = (): void => void jpeg.finally(() => afterDrawing().then(async () => (await source).close()))
  return { source, jpeg, release }
}

function requirePicture(video: HTMLVideoElement): void {
  if (video.readyState < video.HAVE_CURRENT_DATA) throw new Error('The camera is not ready yet. Try again.')
}

/** Copying a frame holds up the page, so the verdict is drawn first. A camera's picture lags by more than that wait. */
export function stillFromVideo(video: HTMLVideoElement): Still {
  requirePicture(video)
  return stillOf(afterDrawing().then(() => createImageBitmap(video)))
}

export async function frameFromVideo(video: HTMLVideoElement): Promise<Uint8Array> {
  requirePicture(video)
  const image = await createImageBitmap(video)
  return encode(image, FRAME).finally(() => image.close())
}
