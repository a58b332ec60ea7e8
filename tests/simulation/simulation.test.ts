/** `SEEDS=200` runs more seeds, and `SEED=17` one alone. */
import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { Outbox } from '../../packages/client/src/outbox/outbox'
import { Site } from '../../packages/client/src/site/site'
import { checkOutcome, checkScreens } from './checks'
import { startHost } from './host'
import { Night } from './night'

const STEPS = 100
const { SEED, SEEDS = '20' } = process.env
const seeds = SEED ? [Number(SEED)] : Array.from({ length: Number(SEEDS) }, (_, index) => index + 1)

const host = await startHost()
afterAll(() => host.close())
afterEach(() => vi.restoreAllMocks())

async function simulate(seed, steps = STEPS) {
  const night = new Night(host, seed)
  try {
    await night.open()
    for (let step = 0; step < steps; step++) {
      await night.step(step, steps)
      checkScreens(night)
    }
    await night.heal()
    await checkOutcome(night)
    return night
  } catch (error) {
    if (SEED) console.log(night.log.join('\n'))
    error.message = `Seed ${seed} failed. To see each step: SEED=${seed} npm run simulate\n${error.message}`
    throw error
  } finally {
    night.close()
  }
}

test.each(seeds)('seed %i: nothing is lost, and all phones agree', async (seed) => {
  const { deeds } = await simulate(seed)
  expect(deeds.filter(({ outcome }) => outcome === 'saved').length).toBeGreaterThan(10)
})

test('a seed gives the same night each time', async () => {
  expect((await simulate(1, 40)).log).toEqual((await simulate(1, 40)).log)
})

async function firstFailure() {
  for (const seed of [1, 2, 3, 4, 5]) await simulate(seed)
}

test('it catches a planted bug: phones that send nothing again after a restore', async () => {
  vi.spyOn(Outbox.prototype, 'sendAgain').mockResolvedValue()
  await expect(firstFailure()).rejects.toThrow(/^Seed \d failed.*\n.*(is lost|does not show|lacks its photos)/)
})

test('it catches a planted bug: sending with the credential of whoever has the phone now', async () => {
  const { readToken } = Site.prototype
  vi.spyOn(Site.prototype, 'readToken').mockImplementation(function (use, guardId) {
    return readToken.call(this, use, use === 'upload' ? this.state.lastGuardId : guardId)
  })
  await expect(firstFailure()).rejects.toThrow(/^Seed \d failed.*\n.*(wrong author|lacks its photos)/)
})
