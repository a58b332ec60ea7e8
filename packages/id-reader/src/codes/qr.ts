import { isPossibleBirthDate, parseTypedDate } from '../dates'
import { type IdReading, type ReadOptions, readingOf } from '../reading'
import { genderNamed, tidy } from '../text'

function parseObject(text: string): Record<string, unknown> {
  try {
    return { ...JSON.parse(text) }
  } catch {
    return {}
  }
}

const textOf = (value: unknown): string => (typeof value === 'string' ? tidy(value) : '')

/** A JSON object with a name, a real past date of birth and an ID number. Gender and expiry are optional. */
export function readQr(text: string, { today }: ReadOptions): IdReading | null {
  const json = parseObject(text.trim())
  const fullName = textOf(json.name)
  const dob = parseTypedDate(textOf(json.dob))
  const idNumber = Number.isSafeInteger(json.idNumber) ? String(json.idNumber) : textOf(json.idNumber)
  if (!fullName || !idNumber || !dob || !isPossibleBirthDate(dob, today)) return null
  const gender = genderNamed(textOf(json.gender))
  const idExpiry = parseTypedDate(textOf(json.expiry))
  const notPrinted: IdReading['notPrinted'] = []
  if (!gender) notPrinted.push('gender')
  if (!json.expiry) notPrinted.push('idExpiry')
  return readingOf('qr', { fullName, dob, gender, idNumber, idExpiry }, { notPrinted })
}
