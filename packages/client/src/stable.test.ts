import fc from 'fast-check'
import { expect, test } from 'vitest'
import { runningFold } from './stable'

test('a running fold equals a fresh one, however the list and the key change', () => {
  const change = fc.record({
    at: fc.nat(2),
    removed: fc.nat(1),
    added: fc.array(fc.nat(3), { maxLength: 2 }),
    key: fc.constantFrom('a', 'a', 'b'),
  })
  const property = fc.property(fc.array(change), (changes) => {
    const fold = runningFold()
    let rows = []
    for (const { at, removed, added, key } of changes) {
      rows = rows.toSpliced(at, removed, ...added)
      const step = (text, row) => `${text}${key}${row}`
      expect(fold(rows, key, '', step)).toBe(rows.reduceRight(step, ''))
    }
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})
