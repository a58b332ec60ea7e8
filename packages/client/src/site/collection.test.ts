import fc from 'fast-check'
import { expect, test } from 'vitest'
import { Collection } from './collection'

const order = (a, b) => a.rank - b.rank || a.id.localeCompare(b.id)
const id = fc.constantFrom(...'abcdef')
const row = fc.record({ id, rank: fc.nat(5) })
const change = fc.oneof(
  fc.record({ rows: fc.array(row), removedIds: fc.array(id) }),
  fc.record({ unsent: row, effect: fc.constantFrom('add', 'hide', 'none') }),
)

test('after any changes, the rows and the index are what starting from nothing would give', () => {
  const property = fc.property(fc.array(change), (changes) => {
    const [synced, outbox, indexed] = [new Map(), new Map(), new Set()]
    const layOver = (key, serversRow) => {
      const { unsent, effect } = outbox.get(key) ?? {}
      if (effect === 'hide') return undefined
      return serversRow ?? (effect === 'add' ? { ...unsent } : undefined)
    }
    const collection = new Collection(order, layOver, { add: (r) => indexed.add(r), remove: (r) => indexed.delete(r) })
    for (const next of changes) {
      if (next.unsent) {
        outbox.set(next.unsent.id, next)
        collection.refresh([next.unsent.id])
      } else {
        for (const key of next.removedIds) synced.delete(key)
        for (const added of next.rows) synced.set(added.id, added)
        collection.sync(next.rows, next.removedIds)
      }
      const expected = [...'abcdef'].flatMap((key) => layOver(key, synced.get(key)) ?? []).sort(order)
      expect(collection.rows).toEqual(expected)
      expect([...indexed].sort(order)).toEqual(expected)
    }
  })
  fc.assert(property, { seed: 1 })
})
