import { expect, test } from 'vitest'
import { PageLine } from './page-lines'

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
