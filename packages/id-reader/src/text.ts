import type { Gender } from './reading'

/** One line of plain text: no control characters, single spaces. */
export function tidy(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim()
}

const GENDERS = new Map<string, Gender>([
  ['F', 'F'],
  ['FEMALE', 'F'],
  ['M', 'M'],
  ['MALE', 'M'],
  ['X', 'X'],
])

export function genderNamed(text: string): Gender | null {
  return GENDERS.get(text.trim().toUpperCase()) ?? null
}

/** Capitals without accents, one character for each of the original's, so that positions carry over. */
export function plainCapitals(text: string): string {
  return text.replace(/[^ -`]/g, (character) => character.toUpperCase().normalize('NFKD').charAt(0))
}

const DIGIT_FOR: Record<string, string> = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' }
const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' }

/** For text that can only be digits: each letter becomes the digit that it looks like. */
export const asDigits = (text: string): string => text.replace(/[A-Z]/g, (letter) => DIGIT_FOR[letter] ?? letter)

/** For text that can only be letters. */
export const asLetters = (text: string): string => text.replace(/\d/g, (digit) => LETTER_FOR[digit] ?? digit)

export const countDigits = (text: string): number => text.replace(/\D/g, '').length

export const lettersAndDigits = (text: string): string => text.replace(/[^A-Z\d]/g, '')

/** Splits a list written as `ONE, TWO`, which may run over several lines. */
export const listed = (list: string): string[] => list.trim().split(/\s*,\s*/)
