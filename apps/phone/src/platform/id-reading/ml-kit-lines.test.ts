import { readPrint } from '@venue-door/id-reader'
import { expect, test } from 'vitest'
import { levelLines } from './ml-kit-lines'

test.each([0, 20, 90, 180, 270])('labels keep their values on a card turned by %i degrees', (degrees) => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)]
  const line = (text, left, top) => ({
    text,
    cornerPoints: [
      [left, top],
      [left + 150, top],
      [left + 150, top + 20],
      [left, top + 20],
    ].map(([x, y]) => ({ x: x * cos - y * sin, y: x * sin + y * cos })),
  })
  const lines = [
    line('29-07-2009', 300, 25),
    line('EXPIRY DATE', 0, 0),
    line('20-05-2021', 0, 25),
    line('DATE OF BIRTH', 300, 0),
  ]
  expect(readPrint(levelLines(lines), { today: '2026-05-01' }).fields).toMatchObject({
    dob: '2009-07-29',
    idExpiry: '2021-05-20',
  })
})
