import BarcodeScanning from '@react-native-ml-kit/barcode-scanning'
import TextRecognition from '@react-native-ml-kit/text-recognition'
import { File } from 'expo-file-system'
import { filesLeft, putFile } from '../../../test/files'
import { manipulator } from '../../../test/manipulator'
import { idReader } from './id-reader'

jest.mock('@react-native-ml-kit/barcode-scanning', () => ({ scan: jest.fn() }))
jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }))

const PHOTO = 'cache/Camera/id.jpg'
const PRINT = ['DRIVER LICENCE', 'Name: Mara Quill', 'Licence No: 044719021', 'Date of birth: 23/07/1998']
const QR = JSON.stringify({ name: 'Ivo Marsh', dob: '1980-01-02', gender: 'M', idNumber: 'X447', expiry: '2030-02-01' })
const BARCODE =
  '@\n\u001e\rANSI 636000090002DL00410278ZV03190008DLDAQT6423-5789\nDCSQUILL\nDACMARA\nDBB01021990\nDBA02012030\nDBC2\r'

/** The print is legible in one picture only: `upright`, or a copy such as `jpeg turned 90`. */
function show({ printIn, code }: { printIn?: string; code?: string }): void {
  jest.mocked(BarcodeScanning.scan).mockResolvedValue(code ? [{ value: code, format: 0 }] : [])
  jest.mocked(TextRecognition.recognize).mockImplementation(async (uri) => {
    const lines = (await new File(uri).text()) === printIn ? PRINT.map((text) => ({ text })) : []
    return { blocks: [{ lines }] } as never
  })
}

async function read() {
  const photo = putFile(PHOTO, 'upright')
  return (await idReader.readPhoto(photo, { today: '2026-05-01' })).reading
}

test.each([
  ['upright', 0],
  ['jpeg turned 90', 1],
  ['jpeg turned 270', 2],
  ['jpeg turned 180', 3],
])('print is read from "%s" with %i copies, and none is left', async (printIn, copies) => {
  show({ printIn })
  expect((await read()).fields).toMatchObject({ dob: '1998-07-23', idNumber: '044719021' })
  expect(manipulator).toMatchObject({ copies, heldBitmaps: 0 })
  expect(filesLeft()).toEqual([PHOTO])
})

test('an unreadable card gives empty fields', async () => {
  show({})
  expect((await read()).fields).toMatchObject({ fullName: null, dob: null })
})

test("a licence's barcode is preferred to its print", async () => {
  show({ printIn: 'upright', code: BARCODE })
  expect(await read()).toMatchObject({ source: 'barcode', fields: { dob: '1990-01-02' } })
})

test.each(['upright', 'jpeg turned 180'])('a QR does not speak over print that is %s', async (printIn) => {
  show({ printIn, code: QR })
  expect(await read()).toMatchObject({ source: 'print', fields: { dob: '1998-07-23' } })
})

test('a QR is read where there is no print', async () => {
  show({ code: QR })
  expect(await read()).toMatchObject({ source: 'qr', fields: { dob: '1980-01-02' } })
})

test('print is read when the code scanner fails', async () => {
  show({ printIn: 'upright' })
  jest.mocked(BarcodeScanning.scan).mockRejectedValue(new Error('No scanner'))
  expect((await read()).fields.dob).toBe('1998-07-23')
})

test('a recogniser that fails on a turned copy leaves no copy', async () => {
  show({})
  jest
    .mocked(TextRecognition.recognize)
    .mockResolvedValueOnce({ text: '', blocks: [] })
    .mockRejectedValueOnce(new Error('No model'))
  await expect(read()).rejects.toThrow('No model')
  expect(filesLeft()).toEqual([PHOTO])
})
