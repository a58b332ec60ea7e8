import { expect, test } from 'vitest'
import { withFillers } from './fillers'

/** A dot is a place that the recogniser skipped, and a small letter is one that it thought might be a filler. */
const glyphsOf = (row) =>
  [...row]
    .map((read, at) => ({ character: read.toUpperCase(), x: at * 24, filler: /[a-z]/.test(read) ? 0.2 : 0 }))
    .filter(({ character }) => character !== '.')

test.each([
  ['DE.VRIES..KIM<<', 'DE<VRIES<<KIM<<'],
  ['QUILL<<KIMk<<', 'QUILL<<KIM<<<'],
  ['QUiLL<<KIM<<', 'QUILL<<KIM<<'],
  ['740.122F<<', '740122F<<'],
])('mends the row %s as %s', (row, mended) => {
  expect(withFillers(glyphsOf(row)).map(({ character }) => character)).toEqual([...mended])
})
