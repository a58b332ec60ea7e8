import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { expect } from '@playwright/test'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer'
import { createSetupToken } from '../../apps/server/src/features/accounts/setup'
import { jpeg, PASSWORD } from '../../apps/server/test/harness'
import { SAMPLES, test } from './door'

const WRITER_WASM = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm')
const { clean, underage } = SAMPLES

test('AC1 a venue that was just set up shows zeros and an empty log', async ({ page, server, door }) => {
  await page.goto(`${server.url}/setup#${await createSetupToken(server.context)}`)
  const typed = {
    'Venue name': 'The Cellar',
    'State or region': 'VIC',
    Capacity: '120',
    'Your name': 'Bea Lund',
    'E-mail': 'bea@example.test',
    Password: PASSWORD,
  }
  for (const [label, value] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(value)
  await door.look('set-up')
  await door.tap('Create venue')
  for (const name of ["Today's entries", 'Inside now', 'Active bans', 'Pending ban requests']) {
    await expect(page.getByRole('button', { name }).getByText('0', { exact: true })).toBeVisible()
  }
  await page.getByRole('button', { name: "Today's entries" }).click()
  await door.see('No entries yet today')
  await door.look('entry-log')
})

test('a wrong password is named', async ({ door }) => {
  await door.signIn('not the password')
  await door.see('Incorrect e-mail or password')
})

test('AC3 a QR, a face photo and Allow save an entry, and the same ID is then seen tonight (case 11)', async ({
  page,
  door,
}) => {
  await door.open()
  await door.scan(clean)
  await door.see('CLEAR')
  await door.look('card-clear')
  await door.tap('Allow entry')
  await expect
    .poll(door.entries)
    .toMatchObject([{ method: 'qr', fullName: clean.name, ocrEdited: false, pendingPhotoPaths: [] }])
  expect((await door.supervisor.call(venueRoute)).occupancy).toBe(1)
  await door.scan({ ...clean, gender: 'X' })
  await door.see('SEEN TONIGHT')
  await expect(page.getByRole('img', { name: 'Photo: Seen tonight' }).first()).toBeVisible()
})

test('AC4 a QR that is not JSON opens ID Photo, and a good one then reads (case 12)', async ({ door }) => {
  await door.open()
  await door.showCode('hello')
  await door.see('QR not recognised')
  await expect(door.button('Take ID photo')).toBeVisible()
  await door.tap('Start again')
  await door.scan(clean)
})

test('AC6 an underage patron needs a second confirmation', async ({ door }) => {
  await door.open()
  await door.scan(underage)
  await door.see('UNDERAGE')
  await door.button('Allow entry').dblclick()
  await expect(door.button('Allow anyway')).toBeVisible()
  expect(await door.entries()).toEqual([])
  await door.tap('Allow anyway')
  await expect.poll(door.entries).toMatchObject([{ outcome: 'allowed', overridden: ['underage'] }])
})

test('AC7 a banned ID cannot be allowed, and the denial keeps the ban', async ({ server, door }) => {
  const ban = await server.addBan(door.supervisor, { idNumber: 'A123' })
  await door.open()
  await door.scan({ ...clean, idNumber: 'A123' })
  await door.see('BANNED')
  await expect(door.button('Allow entry')).toBeDisabled()
  await door.tap('Deny')
  await door.tap('Banned')
  await expect.poll(door.entries).toMatchObject([{ outcome: 'denied', denyReason: 'Banned', matchedBanId: ban.id }])
})

test('AC9 an exit at 0 leaves occupancy at 0', async ({ page, door }) => {
  await door.signIn()
  await door.tap('−Exit')
  await expect.poll(async () => (await door.supervisor.pull()).changes.counterEvents.rows).toHaveLength(1)
  await expect(page.getByTestId('occupancy')).toHaveText('0 / 300')
  await door.tap('+Entry')
  await expect.poll(async () => (await door.supervisor.call(venueRoute)).occupancy).toBe(1)
})

test('case 13: another code leaves an open card alone, a double tap is one entry, and other tabs do not scan', async ({
  page,
  door,
}) => {
  await door.open()
  await door.scan(clean)
  await door.showCode(underage)
  await door.see(clean.name)
  await door.showCard(clean)
  await door.button('Allow entry').dblclick()
  await door.see('Scan a code')
  await door.tab('Entry Log')
  await door.see(clean.name)
  await expect(page.locator('video')).toHaveCount(0)
  await expect.poll(door.entries).toHaveLength(1)
})

test('with the camera denied, Manual Entry takes its photo from the system picker', async ({ page, door }) => {
  await page.addInitScript(() => Object.assign(window, { isCameraDenied: true }))
  await door.open()
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), door.tap('Manual Entry')])
  await chooser.setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer: await jpeg(640, 480) })
  for (const [label, value] of Object.entries({ Name: 'Mara Quill', 'Date of birth': '3/7/1998', 'ID number': 'Q1' })) {
    await page.getByLabel(label, { exact: true }).fill(value, { timeout: 60_000 })
  }
  await door.tap('Continue')
  await door.see('Expiry unknown')
  await door.tap('Allow entry')
  await expect
    .poll(door.entries)
    .toMatchObject([{ method: 'manual', dob: '1998-07-03', facePhotoPath: null, idPhotoPath: expect.any(String) }])
})

test("a licence's barcode is read live, and with large text the verdict and both buttons stay in view", async ({
  page,
  door,
}) => {
  const payload =
    '@\n\u001e\rANSI 636014080102DL00410100ZC01410010DLDAQD1234567\nDCSQUILL\nDACMARA\nDBB07031998\nDBA07032035\nDBC2\nDAJCA\nDCGUSA\r'
  await prepareZXingModule({ overrides: { wasmBinary: readFileSync(WRITER_WASM) }, fireImmediately: true })
  const { svg } = await writeBarcode(payload, { format: 'PDF417', scale: 4 })
  await door.open()
  await door.show(svg)
  await door.takeFace()
  await door.enlargeText()
  await door.see('Born 3 July 1998')
  for (const part of [
    page.getByText('CLEAR', { exact: true }),
    door.button('Deny'),
    door.button('Allow entry'),
    door.button('+Entry'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 })
  }
  await door.tap('Allow entry')
  await expect
    .poll(door.entries)
    .toMatchObject([{ method: 'barcode', idNumber: 'D1234567', gender: 'F', issuer: 'US-CA' }])
})

test('a ban hit stays on the entry when it was typed and then edited away, and Enter twice passes no confirmation', async ({
  page,
  server,
  door,
}) => {
  const ban = await server.addBan(door.supervisor)
  await door.open()
  await door.scan(underage)
  for (const [idNumber, verdict] of [
    ['A123', 'BANNED'],
    ['A124', 'UNDERAGE'],
  ]) {
    await door.tap('Edit details')
    await door.fill({ 'ID number': idNumber })
    await door.tap('Continue')
    await door.see(verdict)
  }
  await door.tap('Add ID photo')
  await door.tap('Take ID photo')
  await door.button('Allow entry').press('Enter')
  await expect(door.button('Allow anyway')).toBeVisible()
  await page.keyboard.press('Enter')
  await door.tap('Allow anyway')
  await expect
    .poll(door.entries)
    .toMatchObject([{ method: 'qr', idPhotoPath: expect.any(String), editedAwayBanIds: [ban.id] }])
})

test("a denial keeps what was typed, and never takes the next patron's code", async ({ page, door }) => {
  await door.open()
  await door.tap('Deny')
  await door.showCode(clean)
  // A slow disk, so that the code is in view while the denial is being saved.
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message?.data?.source !== 'commit') return postMessage.call(this, message, ...rest)
      setTimeout(() => postMessage.call(this, message, ...rest), 500)
    }
  })
  await door.tap('No ID')
  await door.takeFace()
  await door.tap('Edit details')
  await door.fill({ Name: 'Mara Quill', Expiry: 'soon' })
  await door.tap('Deny')
  await page.goBack()
  await door.miss('Why is entry denied?')
  await door.tap('Deny')
  await door.tap('Behaviour')
  await expect.poll(door.entries).toMatchObject([
    { fullName: 'Mara Quill', dob: clean.dob, idExpiry: null },
    { fullName: '', denyReason: 'No ID' },
  ])
})

test('a camera that fails once can be tried again, and one that never answers leaves Manual Entry', async ({
  page,
  door,
}) => {
  await page.addInitScript(() => Object.assign(window, { isCameraDenied: true }))
  await door.open()
  await door.see('The camera is not available')
  await page.evaluate(() => Object.assign(window, { isCameraDenied: false }))
  await door.tap('Try the camera again')
  await door.scan(clean)
  await door.tap('Start again')
  await door.tab('Bans')
  await page.evaluate(() => Object.assign(navigator.mediaDevices, { getUserMedia: () => new Promise(() => undefined) }))
  await door.tab('Check')
  await expect(door.button('Manual Entry')).toBeVisible()
})
