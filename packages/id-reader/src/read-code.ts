import { readAamva } from './codes/aamva'
import { readQr } from './codes/qr'
import { readMrz } from './mrz/read-mrz'
import type { IdReading, ReadOptions } from './reading'

/** More than any QR or PDF417 code can hold. */
const MOST_CODE_CHARACTERS = 8000

/** The fields in a code's text (a JSON QR, a licence's PDF417 or a machine-readable zone), or null where it is none. */
export function readCode(text: string, options: ReadOptions): IdReading | null {
  if (text.length > MOST_CODE_CHARACTERS) return null
  if (text.trimStart().startsWith('{')) return readQr(text, options)
  return readAamva(text, options) ?? readMrz(text.split(/[\r\n]+/), options)
}
