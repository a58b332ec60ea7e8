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
