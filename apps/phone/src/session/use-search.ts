import { matchesSearch, type Person, searchTerms, searchText } from '@venue-door/rules'
import { useDeferredValue, useMemo } from 'react'

/** Folding ten thousand names takes longer than a keystroke, so each record's is kept. */
const texts = new WeakMap<object, string>()

export function useSearch<Row extends object>(
  rows: readonly Row[],
  typed: string,
  personOf: (row: Row) => Person,
): readonly Row[] {
  const query = useDeferredValue(typed)
  return useMemo(() => {
    const terms = searchTerms(query)
    if (terms.length === 0) return rows
    return rows.filter((row) => {
      const text = texts.get(row) ?? searchText(personOf(row))
      texts.set(row, text)
      return matchesSearch(text, terms)
    })
  }, [rows, query, personOf])
}
