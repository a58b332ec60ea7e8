import { readQr } from './codes/qr'
import type { IdReading, ReadOptions } from './reading'

/** The fields in a scanned code's text, or null where it is not an ID's code. */
export function readCode(text: string, options: ReadOptions): IdReading | null {
  return readQr(text, options)
}
