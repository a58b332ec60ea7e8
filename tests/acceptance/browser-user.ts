/** Somebody at a browser, in the words that the screens use. */
import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import axe from 'axe-core'
import { cardSvg, faceSvg, qrSvg } from '../../apps/server/src/demo/samples'
import { PASSWORD } from '../../apps/server/test/harness'
import { installCamera } from './camera'

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

export async function browserUser(page, server, account) {
  const context = page.context()
  const faults = []
  page.on('pageerror', (error) => faults.push(error.message))
  page.on('dialog', (dialog) => dialog.accept())
  context.on(
    'request',
    (request) => /^http/.test(request.url()) && !request.url().startsWith(server.url) && faults.push(request.url()),
  )
  await page.addInitScript(installCamera, { width: 1280, height: 720 })
  // The last, since a dialog or a pane opens after whatever else has that name.
  const shown = (locator) => locator.filter({ visible: true }).last()
  const button = (name) => shown(page.getByRole('button', { name, exact: true }))
  const field = (label) => shown(page.getByLabel(label, { exact: true }))
  const show = (svg) => page.evaluate((src) => window.holdUp(src), `data:image/svg+xml,${encodeURIComponent(svg)}`)
  const user = {
    page,
    context,
    faults,
    button,
    field,
    show,
    row: (name) => shown(page.getByRole('button', { name })),
    group: (name) => shown(page.getByRole('group', { name })),
    tap: (name) => button(name).click(),
    follow: (name) => user.row(name).click(),
    choose: (name) =>
      shown(page.getByRole('radio', { name, exact: true }).or(page.getByRole('checkbox', { name }))).click(),
    tab: (name) => page.getByRole('tablist').getByText(name, { exact: true }).click(),
    see: (text) => expect(shown(page.getByText(text))).toBeVisible(),
    miss: (text) => expect(page.getByText(text).filter({ visible: true })).toHaveCount(0),
    seeCount: (tile, count) => expect(user.row(tile).getByText(String(count), { exact: true })).toBeVisible(),
    showCode: async (content) => show(await qrSvg(typeof content === 'string' ? content : JSON.stringify(content))),
    showCard: (sample) => show(cardSvg(sample)),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value)
    },
    async pick(name, fileName, buffer) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.tap(name)])
      await chooser.setFiles({ name: fileName, mimeType: 'application/octet-stream', buffer })
    },
    async download(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), user.tap(name)])
      if (process.env.SCREENS) await download.saveAs(`${process.env.SCREENS}/${download.suggestedFilename()}`)
      return readFile(await download.path())
    },
    /** As a phone's largest ordinary text size would, which a browser has no setting for. */
    async enlargeText() {
      await page.evaluate(() => {
        // Titles, numerals and tab labels do not scale on a phone either.
        const scales = (text) =>
          Number.parseFloat(getComputedStyle(text).fontSize) < 26 && !text.closest('[role=tablist]')
        for (const text of document.querySelectorAll('div[dir=auto]')) text.toggleAttribute('data-scales', scales(text))
      })
      return page.addStyleTag({ content: '[data-scales] { zoom: 1.5 }' })
    },
    /** Checks the screen's accessibility. With SCREENS set to a folder, it leaves pictures there. */
    async look(name) {
      if (process.env.SCREENS) {
        await page.waitForTimeout(500)
        await page.screenshot({ path: `${process.env.SCREENS}/${name}.png` })
        const style = await user.enlargeText()
        await page.screenshot({ path: `${process.env.SCREENS}/${name}-large.png` })
        await style.evaluate((element) => element.remove())
      }
      if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
      // A toast is left out: caught half-way through its fade, it has half its contrast.
      const { violations } = await page.evaluate(
        (runOnly) => axe.run({ exclude: '[data-sonner-toaster]' }, { runOnly }),
        WCAG,
      )
      const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`))
      expect.soft(found, name).toEqual([])
    },
    async signIn(password = PASSWORD, email = account.email) {
      if (!page.url().startsWith(server.url)) await page.goto(server.url)
      await user.fill({ 'E-mail': email, Password: password })
      await user.tap('Sign in')
    },
    async open() {
      await user.signIn()
      await user.tap('Check Patron')
    },
    async openOffline() {
      await user.open()
      await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 })
      await context.setOffline(true)
      await page.reload()
      await user.tap('Check Patron')
    },
    async takeFace() {
      await expect(button('Take face photo')).toBeVisible()
      await show(faceSvg(1))
      await user.tap('Take face photo')
      await expect(button('Allow entry')).toBeVisible()
    },
    async scan(sample) {
      await user.see('Scan a code')
      await user.showCode(sample)
      await user.takeFace()
    },
  }
  return user
}
