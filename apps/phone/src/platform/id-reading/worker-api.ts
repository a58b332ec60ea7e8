import type { ReadOptions } from '@venue-door/id-reader'
import type { PhotoReading } from './types'

export const PHOTO_WORKER_FILE = 'photo.worker.js'
export const CODE_WORKER_FILE = 'code.worker.js'

export interface PhotoWorkerApi {
  load(onProgress: (progress: number) => void): Promise<void>
  read(photo: Blob, options: ReadOptions): Promise<PhotoReading>
}

export interface CodeWorkerApi {
  decode(frame: ImageBitmap): Promise<string | null>
}
