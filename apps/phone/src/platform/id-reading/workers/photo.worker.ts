import { readPhoto } from '@venue-door/id-reader/photo'
import type { Models } from '@venue-door/ocr'
import { expose } from 'comlink'
import { type PhotoWorkerApi, READER_FILES } from '../worker-api'
import { download } from './download'
import { findCode, loadCodeDecoder } from './find-code'
import { startModelPool } from './model-pool'
import { pixelsOf } from './pixels'

/** Set by the build, since a compressed response does not say how large it will become. */
declare const DOWNLOAD_BYTES: number
/** The rest of the bar is for starting the models. */
const DOWNLOAD_PERCENT = 90

let models: Models

expose({
  async load(onProgress) {
    let [bytes, shownPercent] = [0, 0]
    const get = (file: string) =>
      download(file, (count) => {
        bytes += count
        const percent = Math.floor((DOWNLOAD_PERCENT * bytes) / DOWNLOAD_BYTES)
        if (percent > shownPercent) onProgress(percent / 100)
        shownPercent = percent
      })
    const [wasm, detector, recogniser, skimmer] = await Promise.all([
      get(READER_FILES.runtime),
      get(READER_FILES.detector),
      get(READER_FILES.recogniser),
      get(READER_FILES.skimmer),
      get(READER_FILES.codeDecoder).then(loadCodeDecoder),
    ])
    models = await startModelPool(wasm, detector, recogniser, skimmer)
  },
  async read(photo, options) {
    return readPhoto(pixelsOf(photo), { models, findCode }, options)
  },
} satisfies PhotoWorkerApi)
