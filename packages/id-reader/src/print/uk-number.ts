import { isoDate, yearOf } from '../dates'
import { asDigits, asLetters, plainCapitals } from '../text'

/** Five letters of the family name, the birth date as six shuffled digits, two initials, a digit and two check letters. */
export const UK_NUMBER = /^[A-Z][A-Z9]{4}(\d)([0156]\d)(\d\d)(\d)[A-Z][A-Z9]\d[A-Z]{2}$/
const WOMENS_MONTH_OFFSET = 50

/** Settles look-alikes by their place in a British driver number, and drops the issue number printed after it. */
export function mendUkNumber(read: string, fullName = ''): string {
  const start = asLetters(read.slice(0, 5))
  const words = plainCapitals(fullName).match(/[A-Z]{3,}/g) ?? []
  const number =
    words.some((word) => start.startsWith(word.slice(0, 4))) && read.length >= 16
      ? start + asDigits(read.slice(5, 11)) + read.slice(11)
      : read
  if (!/^.{16}(?:\d\d)?$/.test(number)) return number
  const tail = asLetters(number.slice(11, 13)) + asDigits(number.charAt(13)) + asLetters(number.slice(14, 16))
  const mended = start + asDigits(number.slice(5, 11)) + tail
  return UK_NUMBER.test(mended) ? mended : number
}

/** The birth date inside a British driver number, in the same century as `printedDob`. */
export function birthDateInUkNumber(number: string, printedDob: string): string | null {
  const [, decade, month, day, year] = UK_NUMBER.exec(number) ?? []
  const century = Math.floor(yearOf(printedDob) / 100)
  return isoDate(Number(`${century}${decade}${year}`), Number(month) % WOMENS_MONTH_OFFSET, Number(day))
}
