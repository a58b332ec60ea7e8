import fc from 'fast-check'
import { expect, test } from 'vitest'
import { foldOccupancy } from './index'

const timed = (changes) =>
  changes.map((change, sequence) => ({
    delta: 0,
    ...change,
    sequence,
    at: new Date(Math.floor(sequence / 3) * 1000).toISOString(),
  }))
const times = (count, delta) => Array.from({ length: count }, () => ({ delta }))

test('case 19: exits at 0 are not owed later', () => {
  expect(foldOccupancy(timed(times(3, -1)))).toBe(0)
  expect(foldOccupancy(timed([...times(3, -1), { delta: 1 }]))).toBe(1)
})

test('a head count sets the value', () => {
  expect(foldOccupancy(timed([...times(9, 1), { setTo: 0 }, { delta: 1 }, { setTo: 40 }, { delta: -1 }]))).toBe(39)
})

test('the order of arrival never matters', () => {
  const events = fc
    .array(fc.oneof(fc.constantFrom({ delta: 1 }, { delta: -1 }), fc.record({ setTo: fc.nat(5) })))
    .map(timed)
  const withShuffle = events.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  )
  fc.assert(
    fc.property(
      withShuffle,
      ([list, shuffled]) => foldOccupancy(list) === foldOccupancy(shuffled) && foldOccupancy(list) >= 0,
    ),
    { seed: 5 },
  )
})
