import { LIMITS, Refusal } from '@venue-door/protocol'
import sharp, { type Sharp } from 'sharp'

const LONGEST_SIDE_PX = 2_560
const THUMBNAIL_SIDE_PX = 320
const FORMATS = ['jpeg', 'png', 'webp']

// Each photo is seen once, so a cache would only hold memory. Photos run side by side, on a thread each.
sharp.cache(false)
sharp.concurrency(1)

const within = (sidePx: number) => ({ width: sidePx, height: sidePx, fit: 'inside', withoutEnlargement: true }) as const

export function notAnImage(): never {
  throw new Refusal('invalid', 'That is not a whole JPEG, PNG or WebP image')
}

/** Upright, and fitted within `sidePx`. Damage past its header shows only on decoding, so catch that with `notAnImage`. */
export async function openImage(bytes: Uint8Array, sidePx: number): Promise<Sharp> {
  if (bytes.length === 0) notAnImage()
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' })
  const { format, width, height } = await image.metadata().catch(notAnImage)
  if (!FORMATS.includes(format)) notAnImage()
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal('too_large', `That photo is over the limit of ${LIMITS.photoPixels / 1e6} megapixels`)
  }
  return image.rotate().resize(within(sidePx))
}

/** Decodes the whole image and writes a new, upright JPEG, so nothing but its pixels is kept. */
export async function toCleanJpeg(bytes: Uint8Array): Promise<Buffer> {
  return (await openImage(bytes, LONGEST_SIDE_PX))
    .jpeg({ quality: 85, optimiseCoding: false })
    .toBuffer()
    .catch(notAnImage)
}

export function toThumbnail(jpeg: Uint8Array): Promise<Buffer> {
  return sharp(jpeg).resize(within(THUMBNAIL_SIDE_PX)).jpeg({ quality: 75 }).toBuffer()
}
