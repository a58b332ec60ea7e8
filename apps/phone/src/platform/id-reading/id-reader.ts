import BarcodeScanning from '@react-native-ml-kit/barcode-scanning'
import TextRecognition from '@react-native-ml-kit/text-recognition'
import { fuller, hasEssentials, type IdReading, type ReadOptions, readCode, readPrint } from '@venue-door/id-reader'
import { withEditedCopy } from '../camera/still'
import { levelLines } from './ml-kit-lines'
import type { IdReader, ReaderStatus } from './types'

/** ML Kit's models are part of the app, so there is nothing to wait for. */
const READY: ReaderStatus = { state: 'ready' }
const RETRY_DEGREES = [90, 270, 180]
const TURNED_QUALITY = 0.9

async function readText(uri: string, options: ReadOptions): Promise<IdReading> {
  const { blocks } = await TextRecognition.recognize(uri)
  return readPrint(levelLines(blocks.flatMap((block) => block.lines)), options)
}

function readTurned(uri: string, degrees: number, options: ReadOptions): Promise<IdReading> {
  return withEditedCopy(
    uri,
    (photo) => photo.rotate(degrees),
    TURNED_QUALITY,
    (copy) => readText(copy.uri, options),
  )
}

export const idReader: IdReader = {
  warmUp() {},
  getStatus: () => READY,
  subscribe: () => () => {},
  async readPhoto(photo, options) {
    const uri = photo as string
    // The print can still be read where the code scanner fails.
    const [codes, upright] = await Promise.all([BarcodeScanning.scan(uri).catch(() => []), readText(uri, options)])
    const fromCode = codes
      .map(({ value }) => readCode(value ?? '', options))
      .find((found) => found && hasEssentials(found))
    if (fromCode?.source === 'barcode') return { reading: fromCode, quality: 'ok' }
    let reading = upright
    for (const degrees of RETRY_DEGREES) {
      if (reading.fields.dob || reading.fields.idNumber) break
      reading = fuller(reading, await readTurned(uri, degrees, options))
    }
    // Anyone can make a QR, so one stuck on a card must not speak over the card's own print, whichever way up it is.
    if (fromCode && !reading.fields.dob) reading = fromCode
    // ML Kit gives no pixels and no confidence to judge the light or the focus by.
    return { reading, quality: hasEssentials(reading) ? 'ok' : 'unclear' }
  },
}
