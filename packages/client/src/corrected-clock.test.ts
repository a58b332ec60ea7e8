import { DAY_MS, HOUR_MS, MINUTE_MS } from '@venue-door/rules'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { CorrectedClock, toInstant } from './corrected-clock'

/** A phone that has just synced. */
function phone(errorMs = 0) {
  const time = { trueMs: Date.parse('2026-07-20T12:00:00Z'), errorMs, awakeMs: 0 }
  const port = { wallMs: () => time.trueMs + time.errorMs, monotonicMs: () => time.awakeMs }
  const device = {
    time,
    clock: new CorrectedClock(port),
    pass(ms) {
      time.trueMs += ms
      time.awakeMs += ms
    },
    sync: () => device.clock.learn(toInstant(time.trueMs), device.clock.nowMs()),
    restart(changeWhileOff = () => undefined) {
      const saved = device.clock.toSave()
      changeWhileOff()
      device.clock = new CorrectedClock(port)
      device.clock.resume(saved, 0)
    },
    reading: () => [device.clock.nowMs() - time.trueMs, device.clock.warning()],
  }
  device.sync()
  return device
}

test.each([
  [2 * MINUTE_MS, null],
  [2 * MINUTE_MS + 1, 'off'],
  [-DAY_MS, 'off'],
])('a clock that is out by %i ms is corrected, also after a restart, with the warning %s', (errorMs, warning) => {
  const device = phone(errorMs)
  device.restart(() => device.pass(HOUR_MS))
  expect(device.reading()).toEqual([0, warning])
})

test.each([DAY_MS, -DAY_MS])('putting right a clock that was out by %i ms does not move the time', (errorMs) => {
  const device = phone(errorMs)
  device.time.errorMs = 0
  expect(device.reading()).toEqual([0, 'jumped'])
  device.sync()
  expect(device.reading()).toEqual([0, null])
})

test('a clock put back while the app is closed goes on from the last known time', () => {
  const device = phone()
  device.restart(() => {
    device.time.errorMs = -DAY_MS
  })
  device.pass(MINUTE_MS)
  expect(device.reading()).toEqual([0, 'jumped'])
})

test('sleep is time that passes, and only a long one is doubted', () => {
  const device = phone()
  device.time.trueMs += 30 * MINUTE_MS
  expect(device.reading()).toEqual([0, null])
  device.time.trueMs += HOUR_MS
  expect(device.reading()).toEqual([0, 'jumped'])
})

test('a slow reply does not spoil a good offset', () => {
  const device = phone(HOUR_MS)
  const [askedAtMs, serverTime] = [device.clock.nowMs(), toInstant(device.time.trueMs)]
  device.pass(50_000)
  device.clock.learn(serverTime, askedAtMs)
  expect(device.reading()[0]).toBe(0)
})

test('between syncs the time never runs backwards, and a sync always puts it right', () => {
  const step = fc.record({
    passMs: fc.nat(HOUR_MS),
    errorMs: fc.oneof(fc.integer({ min: -2_000, max: 2_000 }), fc.integer({ min: -DAY_MS, max: DAY_MS })),
    restarts: fc.boolean(),
  })
  const property = fc.property(fc.array(step), (steps) => {
    const device = phone()
    for (const { passMs, errorMs, restarts } of steps) {
      const beforeMs = device.clock.nowMs()
      const change = () => {
        device.pass(passMs)
        device.time.errorMs = errorMs
      }
      if (restarts) device.restart(change)
      else change()
      expect(device.clock.nowMs()).toBeGreaterThanOrEqual(beforeMs)
    }
    device.sync()
    expect(device.reading()[0]).toBe(0)
  })
  fc.assert(property, { seed: 1 })
})
