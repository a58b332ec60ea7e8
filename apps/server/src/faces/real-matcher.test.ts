import { Worker } from 'node:worker_threads'
import sharp from 'sharp'
import { afterAll, describe, expect, it, vi } from 'vitest'
import { createRealMatcher, MOST_QUEUED_FRAMES } from './real-matcher'

const plain = (background: string, width = 480, height = 640) =>
  sharp({ create: { width, height, channels: 3, background } })

const wall = await plain('#b0a090').jpeg().toBuffer()
const matcher = createRealMatcher()
afterAll(() => matcher.close())

describe('reading frames', { timeout: 180_000 }, () => {
  it('finds no face on a wall, even where one was tracked', async () => {
    const nobody = { problem: 'no_face', isHeadTurn: false, vector: null, track: null }
    expect(await matcher.read(wall)).toEqual(nobody)
    expect(await matcher.read(wall, { x: 240, y: 320, side: 300, angle: 0, framesLeft: 2 })).toEqual(nobody)
  })

  it('says that a black frame is too dark', async () => {
    const reading = await matcher.read(await plain('#050505').jpeg().toBuffer())
    expect(reading).toMatchObject({ problem: 'too_dark', vector: null })
  })

  it('reads grey, transparent and one-pixel images', async () => {
    const images = [
      plain('#999').toColourspace('b-w').jpeg(),
      plain('#999').ensureAlpha().png(),
      plain('#999', 1, 1).png(),
    ]
    for (const image of images) expect((await matcher.read(await image.toBuffer())).vector).toBeNull()
  })

  it.each([
    ['nothing', new Uint8Array()],
    ['text', Buffer.from('not a picture')],
    ['half a JPEG', wall.subarray(0, wall.length / 2)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('refuses %s as invalid', async (_, bytes) => {
    await expect(matcher.read(bytes)).rejects.toMatchObject({ code: 'invalid' })
  })

  it('refuses a huge image', async () => {
    const huge = await plain('#fff', 7_000, 6_000).jpeg({ optimiseCoding: false }).toBuffer()
    await expect(matcher.read(huge)).rejects.toMatchObject({ code: 'too_large' })
  })

  it('refuses a frame while the queue is full, and takes one again afterwards', async () => {
    const queued = Array.from({ length: MOST_QUEUED_FRAMES }, () => matcher.read(wall))
    await expect(matcher.read(wall)).rejects.toMatchObject({ code: 'busy' })
    expect((await Promise.all(queued)).length).toBeGreaterThanOrEqual(10)
    expect((await matcher.read(wall)).problem).toBe('no_face')
  })

  it('replaces a worker that dies, and fails only the frame that it held', async () => {
    vi.spyOn(Worker.prototype, 'postMessage').mockImplementationOnce(function (this: Worker) {
      void this.terminate()
    })
    const [lost, next] = [matcher.read(wall), matcher.read(wall)]
    await expect(lost).rejects.toThrow('The face worker stopped')
    expect((await next).problem).toBe('no_face')
  })

  it('takes no frames once closed', async () => {
    const closed = createRealMatcher()
    await closed.close()
    await expect(closed.read(wall)).rejects.toMatchObject({ code: 'busy' })
  })
})

describe('scoring', () => {
  const at = (angle: number) => [Math.cos(angle), Math.sin(angle)]

  it('falls from 100 to 0 in whole numbers as the probe moves away', () => {
    const scores = Array.from({ length: 100 }, (_, step) => matcher.score(at(step / 100), [at(0)]))
    expect([scores[0], scores.at(-1)]).toEqual([100, 0])
    expect(scores).toEqual(scores.map(Math.round).sort((a, b) => b - a))
  })

  it("measures to the references' mean", () => {
    expect(matcher.score(at(0), [at(-0.2), at(0.2)])).toBe(100)
  })

  it('gives 0 without references, or against those of another matcher', () => {
    expect(matcher.score(at(0), [])).toBe(0)
    expect(matcher.score(at(0), [[1, 0, 0]])).toBe(0)
  })
})
