import { nameWords } from './names'
import type { Person } from './people'

/** What a record is found by: its name and its number, each run together. */
export function searchText({ fullName, idNumber }: Person): string {
  return `${nameWords(fullName ?? '').join('')} ${nameWords(idNumber ?? '').join('')}`
}

/** A record is found when its search text holds every term. Terms hold only letters and digits. */
export function searchTerms(query: string): string[] {
  return nameWords(query)
}

export function matchesSearch(text: string, terms: readonly string[]): boolean {
  return terms.every((term) => text.includes(term))
}
