import { expect, test } from 'vitest'
import { PageLine } from './page-lines'
import { withWholeZoneRows } from './zone-rows'

async function settled(...texts) {
  const line = new PageLine({ x: 0, y: 0, width: 9, height: 1, angle: 0 }, 0, async () => {
    const text = texts.shift()
    return { text, confidences: [...text].map(() => 0.95) }
  })
  while (texts.length > 0) await line.lookAgain()
  return line.read
}

test('three looks that each differ vote on each character', async () => {
  const { text, confidences } = await settled('EXPIRY 25/01/2030', 'EXP1RY 25/01/2030', 'EXP1RY 25/0172030')
  expect([text.slice(7), Math.min(...confidences)]).toEqual(['25/01/2030', 0.95])
})

test('a digit that one sure look reads as another stays in doubt', async () => {
  const { confidences } = await settled('DOB 1/2/2003', 'D0B 1/2/2003', 'DOB 1/2/2008')
  expect(confidences.at(-1)).toBe(0.5)
})

test.each([
  [['MARAJUNE', 'MARA JUNE'], 'MARA JUNE'],
  [['MARAJ', 'MARA J'], 'MARA J'],
  [['QUILLKKMARAKKK', 'QUILL<<MARA<<<'], 'QUILL<<MARA<<<'],
  [['QUILL<<<UNE<<', 'QUILL<<JUNE<<', '0UILL<<<UNE<<'], 'QUILL<<JUNE<<'],
])('the looks %j settle as %s', async (looks, text) => {
  expect((await settled(...looks)).text).toBe(text)
})

test("a zone's broken rows are made whole, and other lines are kept", async () => {
  const piece = (text, left, right, y) =>
    new PageLine({ x: (left + right) / 2, y, width: right - left, height: 20, angle: 0 }, 0, async () => ({
      text,
      confidences: [...text].map(() => 1),
    }))
  const lines = [
    piece('QUILL', 100, 200, 0),
    piece('P<UTOQUILL<<MA', 0, 200, 100),
    piece('L898902C36UTO', 0, 180, 130),
    piece('26B<<<<<10', 450, 600, 130),
  ]
  await Promise.all(lines.map((line) => line.lookAgain()))
  expect(withWholeZoneRows(lines).map(({ box }) => [box.x, box.width])).toEqual([
    [100, 100],
    [0, 600],
    [0, 600],
  ])
})
