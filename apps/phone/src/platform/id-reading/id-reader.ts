import TextRecognition from '@react-native-ml-kit/text-recognition'
import { readPrint } from '@venue-door/id-reader'
import type { IdReader, ReaderStatus } from './types'

/** ML Kit's models are part of the app, so there is nothing to wait for. */
const READY: ReaderStatus = { state: 'ready' }

export const idReader: IdReader = {
  warmUp() {},
  getStatus: () => READY,
  subscribe: () => () => {},
  async readPhoto({ uri }, options) {
    const { blocks } = await TextRecognition.recognize(uri)
    const lines = blocks.flatMap((block) => block.lines)
    return { reading: readPrint(lines, options), quality: 'ok' }
  },
}
