import QRCode from 'qrcode'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { inFrame } from '../../bench/read/specimens'
import { openNodeReader } from '../../scripts/node-reader'

const options = { today: '2026-05-01' }
const LINES = [
  'NEW ZEALAND DRIVER LICENCE',
  '1. QUILL',
  '2. MARA JUNE',
  '3. 03-07-1998',
  '4a. 01-02-2020',
  '4b. 01-02-2030',
  '5a. DK447190',
]
const FIELDS = { fullName: 'MARA JUNE QUILL', dob: '1998-07-03', idNumber: 'DK447190', idExpiry: '2030-02-01' }
const card = () =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="856" height="540" font-family="sans-serif" font-size="36">
      <rect width="856" height="540" fill="#dde8f0"/>
      ${LINES.map((text, row) => `<text x="60" y="${80 + row * 62}">${text}</text>`).join('')}</svg>`),
  ).png()

const read = await openNodeReader()

test.each([0, 90, 180, 270])('case 15: reads real pixels turned by %i degrees', async (degrees) => {
  expect((await read(await card().rotate(degrees).toBuffer(), options)).reading.fields).toMatchObject(FIELDS)
})

test('reads a tilted card that is small in the frame', async () => {
  expect((await read(await inFrame(await card().toBuffer(), 1), options)).reading.fields).toMatchObject(FIELDS)
})

test("reads a zone that stands far below the other print on a card's back", async () => {
  const zone = ['I<UTOD231458907<<<<<<<<<<<<<<<', '7408122F1204159UTO<<<<<<<<<<<6', 'ERIKSSON<<ANNA<MARIA<<<<<<<<<<']
  const notes = ['PLACE OF BIRTH', 'ZENITH', 'DATE OF ISSUE', '15.04.2002']
  const back = `<svg xmlns="http://www.w3.org/2000/svg" width="856" height="540">
    <rect width="856" height="540" fill="#dde8f0"/>
    ${notes.map((text, row) => `<text x="50" y="${40 + row * 24}" font-family="sans-serif" font-size="18">${text}</text>`).join('')}
    ${zone.map((text, row) => `<text x="40" y="${400 + row * 54}" font-family="monospace" font-size="42">${text.replaceAll('<', '&lt;')}</text>`).join('')}</svg>`
  const { reading } = await read(await sharp(Buffer.from(back)).png().toBuffer(), options)
  expect(reading.fields).toMatchObject({ fullName: 'ANNA MARIA ERIKSSON', dob: '1974-08-12', idNumber: 'D23145890' })
})

test('says why an unreadable photo is unreadable', async () => {
  expect((await read(await card().blur(12).toBuffer(), options)).quality).toBe('blurred')
  expect((await read(await card().blur(12).linear(0.1, 0).toBuffer(), options)).quality).toBe('too_dark')
})

test('finds a code in a still', async () => {
  const code = await QRCode.toBuffer(JSON.stringify({ name: 'Seán Quill', dob: '1998-07-03', idNumber: 'X1' }), {
    scale: 8,
  })
  expect((await read(code, options)).reading).toMatchObject({ source: 'qr', fields: { fullName: 'Seán Quill' } })
})
