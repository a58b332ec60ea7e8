import { expect } from '@playwright/test'
import { SAMPLES, test } from './door'

const { clean, expired } = SAMPLES

test.use({ loadsEverything: true })

test('AC5 an unread name is typed, and the entry is marked as edited', async ({ page, door }) => {
  await door.open()
  await door.tap('Capture ID instead')
  await door.showCard({ ...clean, name: '' })
  await door.tap('Take ID photo')
  await expect(page.getByLabel('Date of birth')).toHaveValue('12 Apr 1999', { timeout: 60_000 })
  await door.tap('Continue')
  await door.see('Enter the name')
  await door.look('details')
  await page.getByLabel('Name', { exact: true }).fill('<img src=x>')
  await door.tap('Continue')
  await door.takeFace()
  await door.see('<img src=x>')
  await door.tap('Allow entry')
  await expect.poll(door.entries).toMatchObject([
    {
      method: 'photo',
      ocrEdited: true,
      idNumber: clean.idNumber,
      idPhotoPath: expect.any(String),
      pendingPhotoPaths: [],
    },
  ])
})

test('AC10 the app opens with no network, and two entries arrive once each, in order, with photos', async ({
  context,
  door,
}) => {
  await door.openOffline()
  await door.see('Offline')
  await door.scan(clean)
  await door.see('Ban list as of')
  await door.tap('Allow entry')
  await door.scan(expired)
  await door.see('EXPIRED')
  await door.tap('Allow entry')
  await door.tap('Allow anyway')
  await door.see('2 unsent')
  expect(await door.entries()).toEqual([])
  await context.setOffline(false)
  const stored = [expired, clean].map(({ name }) => ({
    fullName: name,
    facePhotoPath: expect.any(String),
    pendingPhotoPaths: [],
  }))
  await expect.poll(door.entries, { timeout: 40_000 }).toMatchObject(stored)
})

test('a photographed card is read after opening with no network, following the hint', async ({ page, door }) => {
  await door.openOffline()
  await door.see('No code found')
  await door.tap('Capture ID instead')
  await door.showCard(clean)
  await door.tap('Take ID photo')
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(clean.name, { timeout: 40_000 })
})
