/** A real server with a new venue for each test: a guard's phone at the `door`, and a supervisor in the `office`. */
import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { samplesOn } from '../../apps/server/src/demo/samples'
import { fixedScoreMatcher } from '../../apps/server/src/faces/fixed-score-matcher'
import { startTestServer } from '../../apps/server/test/harness'
import { browserUser } from './browser-user'

export const SAMPLES = samplesOn(new Date().toISOString().slice(0, 10))
export const DESK = { width: 1280, height: 800 }

const withoutPrintReader = (context) => context.route('**/reader/photo.worker.js', (route) => route.abort())

export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const faceMatcher = fixedScoreMatcher(0)
      const webDir = join(import.meta.dirname, '../../dist/web')
      const server = await startTestServer({ port: 0, clock: { nowMs: Date.now }, webDir, faceMatcher })
      await use({ ...server, setFaceScore: (score) => Object.assign(faceMatcher, fixedScoreMatcher(score)) })
      await server.close()
    },
    { scope: 'worker' },
  ],

  staff: async ({ server }, use) => {
    const supervisor = await server.addVenue()
    const guard = await server.addGuard(supervisor)
    for (const member of [supervisor, guard]) await server.updateGuard(member, { onDuty: true })
    await use({ supervisor, guard, held: async (collection) => (await supervisor.pull()).changes[collection].rows })
  },

  /** Loading the print reader and filling the offline cache take seconds, so only the tests that need them do. */
  loadsEverything: [false, { option: true }],
  serviceWorkers: ({ loadsEverything }, use) => use(loadsEverything ? 'allow' : 'block'),

  door: async ({ page, context, server, staff, loadsEverything }, use) => {
    if (!loadsEverything) await withoutPrintReader(context)
    const user = await browserUser(page, server, staff.guard)
    await use({ ...user, ...staff, entries: async () => (await staff.supervisor.call(entriesRoute)).items })
    expect(user.faults).toEqual([])
  },

  /** Already signed in. */
  office: async ({ browser, server, staff }, use) => {
    const context = await browser.newContext({ serviceWorkers: 'block' })
    await withoutPrintReader(context)
    const user = await browserUser(await context.newPage(), server, staff.supervisor)
    await user.signIn()
    await user.see('Check Patron')
    await use(user)
    await context.close()
    expect(user.faults).toEqual([])
  },
})
