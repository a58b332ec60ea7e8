import fc from 'fast-check'
import { parse } from 'mrz'
import { expect, test } from 'vitest'
import { parseTypedDate, readCode } from './index'
import { checkDigit } from './mrz/check-digit'

const options = { today: '2026-05-01' }
const seeded = { seed: 5, numRuns: 400 }
const qr = (dob) => JSON.stringify({ name: 'Mara Quill', dob, gender: 'F', idNumber: 'X4471902', expiry: '2030-02-01' })
const barcode = (dob) =>
  `@\n\u001e\rANSI 636000090002DL00410278ZV03190008DLDAQT6423-5789\nDCSQUILL\nDACMARA\nDADNONE\nDBB${dob}\nDBA02012030\nDBC2\nDAJVA\r`
const checked = (field) => field + checkDigit(field)
function passport(dob, expiry = '340425') {
  const [number, born, expires, optional] = ['PA4471902', dob, expiry, '<'.repeat(14)].map(checked)
  const whole = checkDigit(number + born + expires + optional)
  return `${'P<AUSQUILL<<MARA<JUNE'.padEnd(44, '<')}\n${number}AUS${born}F${expires}${optional}${whole}`
}
const birthDates = fc
  .date({ min: new Date('1930-01-01'), max: new Date('2015-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10))

test('case 12: only a JSON object with a name, a real past birth date and a number is a QR', () => {
  for (const text of ['hello', 'null', '[]', '{}', '{', qr('2001-02-30'), qr('2031-01-01')])
    expect(readCode(text, options)).toBeNull()
  expect(readCode(qr('2001-02-28'), options)).toMatchObject({
    source: 'qr',
    fields: { fullName: 'Mara Quill', dob: '2001-02-28', gender: 'F', idNumber: 'X4471902', idExpiry: '2030-02-01' },
  })
})

test.each(['07032008', '20080703'])('case 16: barcode DBB%s is 3 July 2008', (dob) => {
  expect(readCode(barcode(dob), options)).toMatchObject({
    source: 'barcode',
    issuer: 'US-VA',
    fields: { fullName: 'MARA QUILL', dob: '2008-07-03', gender: 'F', idNumber: 'T64235789', idExpiry: '2030-02-01' },
  })
})

test("case 17: a zone's two-digit years get their century", () => {
  expect(parse(passport('490522').split('\n')).valid).toBe(true)
  expect(readCode(passport('490522'), options).fields).toMatchObject({ dob: '1949-05-22', idExpiry: '2034-04-25' })
  expect(readCode(passport('090522'), options).fields.dob).toBe('2009-05-22')
})

test('a zone is mended where letters stand for digits and fillers are lost', () => {
  const misread = passport('900512')
    .replace('900512', '9OO5I2')
    .replace('PA4471902', 'PA44719O2')
    .replace(/<{8}/g, '<<<')
  expect(readCode(misread, options)).toMatchObject({
    documentKind: 'passport',
    issuer: 'AU',
    fields: { fullName: 'MARA JUNE QUILL', dob: '1990-05-12', idNumber: 'PA4471902' },
  })
})

test('one changed, lost or doubled character in a zone never gives a wrong birth date', () => {
  const damage = fc.constantFrom('', '$&$&', ...'0123456789OISB<')
  fc.assert(
    fc.property(birthDates, fc.integer({ min: 45, max: 88 }), damage, (dob, at, replacement) => {
      const whole = passport(dob.slice(2).replaceAll('-', ''))
      expect(readCode(whole, options).fields.dob).toBe(dob)
      const damaged = whole.slice(0, at) + whole[at].replace(/./, replacement) + whole.slice(at + 1)
      expect([dob, null]).toContain(readCode(damaged, options)?.fields.dob ?? null)
    }),
    { ...seeded, numRuns: 3000 },
  )
})

test('a barcode that lost a character, or its end, never gives a wrong birth date', () => {
  fc.assert(
    fc.property(birthDates, fc.nat(120), fc.constantFrom(1, 200), (dob, at, lost) => {
      const whole = barcode(dob.slice(5).replace('-', '') + dob.slice(0, 4))
      expect([dob, null]).toContain(readCode(whole.slice(0, at) + whole.slice(at + lost), options)?.fields.dob ?? null)
    }),
    seeded,
  )
})

test('typed dates are day first, and need their century', () => {
  for (const typed of ['03/07/2008', '3.7.2008', ' 03072008 ', '2008-07-03', '3 Jul 2008', '3rd July, 2008']) {
    expect(parseTypedDate(typed)).toBe('2008-07-03')
  }
  for (const typed of ['', '03/07/08', '31/02/2008', '3072008', '07/13/2008']) expect(parseTypedDate(typed)).toBeNull()
})
