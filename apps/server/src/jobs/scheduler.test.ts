import { pullRoute } from '@venue-door/protocol/routes/sync'
import { DAY_MS } from '@venue-door/rules'
import { afterAll, beforeEach, expect, test, vi } from 'vitest'
import { START, startTestServer } from '../../test/harness'
import { createScheduler } from './scheduler'

const server = await startTestServer({ logLevel: 'silent' })
afterAll(() => server.close())

const run = vi.fn(async () => undefined)
const schedulers = [1, 2].map(() => createScheduler(server.context, [{ name: 'test', everyMs: DAY_MS, run }]))

/** How many times the job ran when two processes looked at once. */
async function runsAt(instant) {
  server.setTime(instant)
  run.mockClear()
  await Promise.all(schedulers.map((scheduler) => scheduler.runDue()))
  return run.mock.calls.length
}

beforeEach(async () => {
  for (const table of ['jobs', 'trustedTime']) await server.db.deleteFrom(table).execute()
})

test('a job runs once each period across processes, and sooner after a failure', async () => {
  expect([await runsAt(START), await runsAt('2026-07-21T11:59:00Z')]).toEqual([1, 0])
  run.mockRejectedValueOnce(new Error('Disk'))
  const instants = ['12:00', '12:05', '12:10', '12:30'].map((time) => `2026-07-21T${time}:00Z`)
  const counts = []
  for (const instant of instants) counts.push(await runsAt(instant))
  expect(counts).toEqual([1, 0, 1, 0])
})

test.each(['2035-01-01T00:00:00Z', '2001-01-01T00:00:00Z'])(
  "at %s, jobs wait until a phone's own clock agrees",
  async (jumpedTo) => {
    await runsAt(START)
    expect(await runsAt(jumpedTo)).toBe(0)
    for (const [ownTime, runs] of [
      [START, 0],
      [jumpedTo, 1],
    ]) {
      const phone = await server.addVenue()
      await phone.call(pullRoute, { body: { device: { unsentCount: 0, oldestUnsentAt: null, ownTime } } })
      expect(await runsAt(jumpedTo)).toBe(runs)
    }
  },
)

test("every feature's job runs", async () => {
  const failed = vi.spyOn(server.context.log, 'error')
  await server.runDueJobs()
  expect(failed).not.toHaveBeenCalled()
  expect(await server.db.selectFrom('jobs').select('name').execute()).toContainEqual({ name: 'bans.expire' })
})
