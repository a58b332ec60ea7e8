import { notAnImage, openImage } from '../features/photos/images'

/** Upright RGB, three bytes a pixel. */
export interface Frame {
  pixels: Uint8Array
  width: number
  height: number
}

const LONGEST_SIDE_PX = 640

export async function decodeFrame(bytes: Uint8Array): Promise<Frame> {
  const image = await openImage(bytes, LONGEST_SIDE_PX)
  const { data, info } = await image
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAnImage)
  return { pixels: data, width: info.width, height: info.height }
}
