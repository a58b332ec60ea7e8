/** The real matcher behind the real routes, on a folder of real people that is never part of the project. */
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { enrol, startAttempt } from '../../apps/server/test/faces'
import { startTestServer } from '../../apps/server/test/harness'

const server = await startTestServer()
afterAll(() => server.close())

const photo = (person: string, number: number) =>
  readFileSync(join(process.env.FACES as string, person, `${number}.jpg`))
const [OWN, OTHER] = ['lfw-008', 'lfw-012']

async function hold(guard, frame) {
  const attempt = await startAttempt(server, guard)
  const results = [await attempt.show(frame), await attempt.show(frame, 600), await attempt.show(frame, 600)]
  return { ...attempt, last: results[2] }
}

test('an enrolled guard clocks on with a photo that was not enrolled, and another person cannot', async () => {
  const guard = await server.addVenue()
  const results = await enrol(guard, [photo(OWN, 1), photo(OTHER, 1), photo(OWN, 2), photo(OWN, 3)])
  expect(results.map(({ problem }) => problem)).toEqual([null, 'other_person', null, null])

  const impostor = await hold(guard, photo(OTHER, 1))
  expect(impostor.last).toMatchObject({ problem: null, canConfirm: false })
  expect(impostor.last.score).toBeLessThan(80)
  await expect(impostor.confirm(photo(OTHER, 1))).rejects.toThrow('not passed')

  const event = await (await hold(guard, photo(OWN, 4))).confirm(photo(OWN, 4))
  expect(event.type).toBe('on')
  expect(event.matchScore).toBeGreaterThanOrEqual(80)
})
