import { asDigits, asLetters } from '../text'

const WEIGHTS = [7, 3, 1]

/** ICAO 9303's check digit: letters count from 10, and the filler as 0. */
export function checkDigit(text: string): string {
  const values = [...text].map((character, at) => (Number.parseInt(character, 36) || 0) * (WEIGHTS[at % 3] ?? 0))
  return String(values.reduce((sum, value) => sum + value, 0) % 10)
}

/** The six digits of a date that is followed by its check digit, or null where they do not add up. */
export function checkedDate(field: string): string | null {
  const digits = asDigits(field)
  return /^\d{7}$/.test(digits) && checkDigit(digits.slice(0, 6)) === digits[6] ? digits.slice(0, 6) : null
}

/**
 * A document number that agrees with its check digit. One look-alike (O and 0, B and 8) is mended where the printed
 * page, or else the check digit alone, points to a single answer.
 */
export function checkedNumber(read: string, digit: string, printedWords: readonly string[]): string | null {
  const addsUp = (number: string) => checkDigit(number) === asDigits(digit)
  const printed = printedWords.find((word) => asDigits(word) === asDigits(read) && addsUp(word))
  if (printed) return printed
  // Issuers avoid the letter O, so it is far more often a misread zero.
  const asRead = [read.replaceAll('O', '0'), read].find(addsUp)
  if (asRead) return asRead
  const mended = [...read]
    .map((old, at) => read.slice(0, at) + (/\d/.test(old) ? asLetters(old) : asDigits(old)) + read.slice(at + 1))
    .filter(addsUp)
  const lettersFirst = mended.filter((number) => /^[A-Z]*\d+$/.test(number))
  const likeliest = lettersFirst.length > 0 ? lettersFirst : mended
  return likeliest.length === 1 ? (likeliest[0] ?? null) : null
}
