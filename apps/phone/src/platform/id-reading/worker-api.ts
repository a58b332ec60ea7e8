import type { PhotoReading, ReadOptions } from '@venue-door/id-reader'

/** What the build puts under /reader/. */
export const READER_FILES = {
  photoWorker: 'photo.worker.js',
  codeWorker: 'code.worker.js',
  modelWorker: 'model.worker.js',
  detector: 'detector.onnx',
  recogniser: 'recogniser.onnx',
  skimmer: 'skimmer.onnx',
  runtime: 'onnxruntime.wasm',
  codeDecoder: 'zxing.wasm',
} as const

export interface PhotoWorkerApi {
  load(onProgress: (progress: number) => void): Promise<void>
  read(photo: ImageBitmap, options: ReadOptions): Promise<PhotoReading>
}

export interface CodeWorkerApi {
  decode(frame: ImageBitmap): Promise<string | null>
}
