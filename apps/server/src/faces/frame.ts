import { LIMITS, Refusal } from '@venue-door/protocol'
import sharp from 'sharp'

/** Upright RGB, three bytes a pixel. */
export interface Frame {
  pixels: Uint8Array
  width: number
  height: number
}

const LONGEST_SIDE_PX = 640
const FORMATS = ['jpeg', 'png', 'webp']

function notAnImage(): never {
  throw new Refusal('invalid', 'That is not a whole JPEG, PNG or WebP image')
}

export async function decodeFrame(bytes: Uint8Array): Promise<Frame> {
  if (bytes.length === 0) notAnImage()
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' })
  const { format, width, height } = await image.metadata().catch(notAnImage)
  if (!FORMATS.includes(format)) notAnImage()
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', `That photo is over the limit of ${LIMITS.photoPixels / 1e6} megapixels`)
  }
  const { data, info } = await image
    .rotate()
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAnImage)
  return { pixels: data, width: info.width, height: info.height }
}
