import { buffer } from 'node:stream/consumers'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { pdfText } from '../../test/exports'
import { tableOf } from './document'
import { OTHER_SCRIPTS } from './fonts'
import { toPdf } from './pdf'

const NAMES =
  'प्रिया শর্মা ਸਿੰਘ પટેલ செல்வி శ్రీనివాస్ ಕೃಷ್ಣ ലക്ഷ്മി ප්‍රසාද් สมชาย ສົມສັກ សុខា အောင် Արամ ნინო ሰላም محمد שרה 王小明 김민준'.split(' ')

const printed = async (names) =>
  pdfText(
    await buffer(
      toPdf({ title: 'T', subtitle: 'S', notes: [], tables: [tableOf('N', [names], [['Name', 1, (name) => name]])] }),
    ),
  )

test('each script is set in a font that has it, and a character that none has is printed as its code', async () => {
  const text = await printed([...NAMES, 'Ꮳ'])
  for (const { script } of OTHER_SCRIPTS) expect(text).toMatch(script)
  expect(text.match(/\[U\+\w+\]/g)).toEqual(['[U+13E3]'])
})

test('no jumble of letters and marks stops an export', async () => {
  const jumbles = NAMES.flatMap((name, seed) => {
    const first = name.codePointAt(0) & ~0x7f
    const unit = fc.integer({ min: first, max: first + 0x7f }).map((code) => String.fromCodePoint(code))
    return fc.sample(fc.string({ unit, minLength: 1, maxLength: 8 }), { seed, numRuns: 60 })
  })
  expect(await printed([...jumbles, 'The last row'])).toContain('Thelastrow')
})
