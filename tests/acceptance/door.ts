/** A guard's browser on the real server, with a camera that shows whatever the test holds up. */
import { join } from 'node:path'
import { test as base, expect } from '@playwright/test'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { cardSvg, faceSvg, qrSvg, samplesOn } from '../../apps/server/src/demo/samples'
import { PASSWORD, startTestServer } from '../../apps/server/test/harness'

export const SAMPLES = samplesOn(new Date().toISOString().slice(0, 10))

function installCamera() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 })
  const pen = canvas.getContext('2d')
  let picture = null
  function draw() {
    pen.fillStyle = '#444'
    pen.fillRect(0, 0, 1280, 720)
    const scale = picture && Math.min(1100 / picture.width, 620 / picture.height)
    if (picture)
      pen.drawImage(
        picture,
        640 - (picture.width * scale) / 2,
        360 - (picture.height * scale) / 2,
        picture.width * scale,
        picture.height * scale,
      )
  }
  setInterval(draw, 100)
  window.holdUp = async (src) => {
    const image = Object.assign(new Image(), { src })
    await image.decode()
    picture = image
    // Lets the picture reach the video element.
    await new Promise((resolve) => setTimeout(resolve, 400))
  }
  navigator.mediaDevices.getUserMedia = async () => {
    if (window.isCameraDenied) throw new DOMException('Denied', 'NotAllowedError')
    return canvas.captureStream()
  }
}

export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer({
        port: 0,
        clock: { nowMs: Date.now },
        webDir: join(import.meta.dirname, '../../dist/web'),
      })
      await use(server)
      await server.close()
    },
    { scope: 'worker' },
  ],

  door: async ({ page, context, server }, use) => {
    const faults = []
    page.on('pageerror', (error) => faults.push(error.message))
    context.on(
      'request',
      (request) => /^http/.test(request.url()) && !request.url().startsWith(server.url) && faults.push(request.url()),
    )
    await page.addInitScript(installCamera)
    const supervisor = await server.addVenue()
    const guard = await server.addGuard(supervisor)
    const button = (name) => page.getByRole('button', { name, exact: true })
    const show = (svg) => page.evaluate((src) => window.holdUp(src), `data:image/svg+xml,${encodeURIComponent(svg)}`)
    const door = {
      supervisor,
      guard,
      button,
      tap: (name) => button(name).click(),
      tab: (name) => page.getByRole('tablist').getByText(name, { exact: true }).click(),
      see: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
      showCode: async (content) => show(await qrSvg(typeof content === 'string' ? content : JSON.stringify(content))),
      showCard: (sample) => show(cardSvg(sample)),
      entries: async () => (await supervisor.call(entriesRoute)).items,
      async signIn(password = PASSWORD, email = guard.email) {
        await page.goto(server.url)
        await page.getByLabel('E-mail').fill(email)
        await page.getByLabel('Password').fill(password)
        await door.tap('Sign in')
      },
      async open() {
        await door.signIn()
        await door.tap('Check Patron')
      },
      async openOffline() {
        await door.open()
        await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 })
        await context.setOffline(true)
        await page.reload()
        await door.tap('Check Patron')
      },
      async takeFace() {
        await expect(button('Take face photo')).toBeVisible()
        await show(faceSvg(1))
        await door.tap('Take face photo')
        await expect(button('Allow entry')).toBeVisible()
      },
      async scan(sample) {
        await door.see('Scan a code')
        await door.showCode(sample)
        await door.takeFace()
      },
    }
    await use(door)
    expect(faults).toEqual([])
  },
})
