import BarcodeScanning from '@react-native-ml-kit/barcode-scanning'
import TextRecognition from '@react-native-ml-kit/text-recognition'
import { fuller, hasEssentials, type IdReading, type ReadOptions, readCode, readPrint } from '@venue-door/id-reader'
import { File } from 'expo-file-system'
import { ImageManipulator } from 'expo-image-manipulator'
import { levelLines } from './ml-kit-lines'
import type { IdReader, ReaderStatus } from './types'

/** ML Kit's models are part of the app, so there is nothing to wait for. */
const READY: ReaderStatus = { state: 'ready' }
const RETRY_DEGREES = [90, 270, 180]

async function readText(uri: string, options: ReadOptions): Promise<IdReading> {
  const { blocks } = await TextRecognition.recognize(uri)
  return readPrint(levelLines(blocks.flatMap((block) => block.lines)), options)
}

async function readTurned(uri: string, degrees: number, options: ReadOptions): Promise<IdReading> {
  const image = await ImageManipulator.manipulate(uri).rotate(degrees).renderAsync()
  const turned = await image.saveAsync({ compress: 0.9 }).finally(() => image.release())
  // The copy lies outside the encrypted store, so it must not outlive the reading.
  return readText(turned.uri, options).finally(() => new File(turned.uri).delete())
}

export const idReader: IdReader = {
  warmUp() {},
  getStatus: () => READY,
  subscribe: () => () => {},
  async readPhoto({ uri }, options) {
    // The print can still be read where the code scanner fails.
    const [codes, upright] = await Promise.all([BarcodeScanning.scan(uri).catch(() => []), readText(uri, options)])
    const fromCode = codes
      .map(({ value }) => readCode(value ?? '', options))
      .find((found) => found && hasEssentials(found))
    // Anyone can make a QR, so one stuck on a card must not speak over the card's own print.
    if (fromCode && (fromCode.source === 'barcode' || !upright.fields.dob)) return { reading: fromCode, quality: 'ok' }
    let reading = upright
    for (const degrees of RETRY_DEGREES) {
      if (reading.fields.dob || reading.fields.idNumber) break
      reading = fuller(reading, await readTurned(uri, degrees, options))
    }
    // ML Kit gives no pixels and no confidence to judge the light or the focus by.
    return { reading, quality: 'ok' }
  },
}
