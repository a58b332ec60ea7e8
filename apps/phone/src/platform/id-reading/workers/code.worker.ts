import { expose } from 'comlink'
import { type CodeWorkerApi, READER_FILES } from '../worker-api'
import { download } from './download'
import { findCode, loadCodeDecoder } from './find-code'
import { pixelsOf } from './pixels'

let loaded: Promise<void> | undefined

expose({
  async decode(frame) {
    const pixels = pixelsOf(frame)
    // Begun by a call, so that a failed download has a caller to hear of it.
    loaded ??= download(READER_FILES.codeDecoder).then(loadCodeDecoder)
    await loaded
    // A phone in dark mode may show its QR light on dark, which no card does.
    return findCode(pixels, { tryInvert: true })
  },
} satisfies CodeWorkerApi)
