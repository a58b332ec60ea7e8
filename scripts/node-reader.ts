import { availableParallelism } from 'node:os'
import type { PhotoReading, ReadOptions } from '@venue-door/id-reader'
import { readPhoto } from '@venue-door/id-reader/photo'
import type { RunModel } from '@venue-door/ocr'
import * as runtime from 'onnxruntime-web'
import sharp from 'sharp'
import { findCode, loadCodeDecoder } from '../apps/phone/src/platform/id-reading/workers/find-code'
import { openModel } from '../apps/phone/src/platform/id-reading/workers/open-model'
import { LONGEST_SIDE_PX } from '../apps/phone/src/platform/id-reading/workers/pixels'
import { readerBinaries } from './build/reader-files'

const MOST_THREADS = 2

export type ReadImage = (image: Buffer, options: ReadOptions) => Promise<PhotoReading>

/** The web app's reading code and models, with sharp decoding images in the browser's place. */
export async function openNodeReader(): Promise<ReadImage> {
  const { detector, recogniser, skimmer, codeDecoder } = readerBinaries()
  runtime.env.wasm.numThreads = Math.min(MOST_THREADS, availableParallelism())
  await loadCodeDecoder(Uint8Array.from(codeDecoder).buffer)
  // The runtime's runs share one stack, so overlapping ones corrupt each other.
  let lastRun: Promise<unknown> = Promise.resolve()
  async function open(bytes: Uint8Array): Promise<RunModel> {
    const run = await openModel(runtime, bytes)
    return (input) => {
      const running = lastRun.then(() => run(input))
      lastRun = running.catch(() => undefined)
      return running
    }
  }
  const models = { detect: await open(detector), recognise: await open(recogniser), skim: await open(skimmer) }
  return async (image, options) => {
    const { data, info } = await sharp(image)
      .autoOrient()
      .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
    return readPhoto({ data, width: info.width, height: info.height }, { models, findCode }, options)
  }
}
