import type { Ref } from 'react'

export interface Still {
  /** At full size, for reading and showing: a file's URI on phones, and pixels in a browser. */
  source: string | Promise<ImageBitmap>
  /** The smaller copy that is stored. The card does not wait for it. */
  jpeg: Promise<Uint8Array>
  release(): void
}

export const STORED_PHOTO = { longSidePixels: 1_280, quality: 0.75 }

export const FRAME = { longSidePixels: 640, quality: 0.8 }

export interface CameraHandle {
  takeStill(): Promise<Still>
  /** A small JPEG, for the face check. */
  takeFrame(): Promise<Uint8Array>
}

export interface CameraProps {
  ref?: Ref<CameraHandle>
  isFront?: boolean
  isTorchOn?: boolean
  /** Frames are searched for codes only while this is given. */
  onCode?: (text: string) => void
  onStatus(status: 'ready' | 'denied'): void
}

export interface StillImageProps {
  still: Still
  label: string
}
