import fc from 'fast-check'
import { expect, test } from 'vitest'
import { readPrint } from './index'

const options = { today: '2026-05-01' }
const read = (...texts) =>
  readPrint(
    texts.map((text) => ({ text })),
    options,
  )

/** A card drawn as text: two or more spaces part its lines. `split` parts them at every word, as ML Kit may. */
const drawn = (card, split = false) =>
  card.split('\n').flatMap((row, y) =>
    [...row.matchAll(split ? /\S+/g : /\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      box: { x: index * 12, y: y * 24, width: text.length * 12, height: 20 },
    })),
  )

// Everyone here is Mara June Quill, born on 3 July 1998.
const LAYOUTS = [
  [
    'AU-VIC',
    'licence',
    '044719021',
    `DRIVER LICENCE
VICTORIA AUSTRALIA
MARA JUNE QUILL               LICENCE NO.
                              044719021
7 WATTLE ST
KEW VIC 3101
LICENCE EXPIRY    DATE OF BIRTH
01-02-2030        03-07-1998`,
  ],
  [
    'AU-NT',
    'licence',
    '4471902',
    `NORTHERN TERRITORY DRIVER LICENCE
1. QUILL
2. MARA JUNE
3. 4471902
7. 03/07/1998     8. 01/02/2030`,
  ],
  [
    'AU-NSW',
    'proof_of_age',
    '4471902',
    `Photo Card
New South Wales, Australia
Mara June QUILL            Card Number
                           4471902
7 WATTLE ST
GLEBE NSW 2037
Date of Birth     Expiry Date
03 JUL 1998       01 FEB 2030`,
  ],
  [
    'NZ',
    'licence',
    'DK447190',
    `NEW ZEALAND DRIVER LICENCE
1. QUILL
2. MARA JUNE
3. 03-07-1998
4a. 01-02-2020    4b. 01-02-2030
5a. DK447190      5b. 214`,
  ],
  [
    'GB',
    'licence',
    'QUILL957038MJ9AB',
    `DRIVING LICENCE
1. QUILL
2. MISS MARA JUNE
3. 03.07.1998 UNITED KINGDOM
4a. 01.02.2020 4c. DVLA
4b. 01.02.2030
5. QUILL957038MJ9AB 12`,
  ],
  [
    'DE',
    'licence',
    'B072RRE2I55',
    `FÜHRERSCHEIN BUNDESREPUBLIK DEUTSCHLAND
1. Quill
2. Mara June
3. 03.07.98 Berlin
4a. 01.02.15     4c. Landratsamt
4b. 01.02.30
5. B072RRE2I55`,
  ],
  [
    'NL',
    'id_card',
    'SPECI4471',
    `KONINKRIJK DER NEDERLANDEN IDENTITY CARD
naam / surname                documentnummer
Quill                         SPECI4471
voornamen / given names
Mara June
geboortedatum / date of birth
03 JUL/JUL 1998
geldig tot / date of expiry
01 FEB/FEB 2030`,
  ],
  [
    'CA-ON',
    'licence',
    'Q44719021985703',
    `Ontario    Driver's Licence
1,2 NAME/ NOM
QUILL,
MARA JUNE
8 7 MAPLE AVE
TORONTO, ON, M5H 2N2
4d NUMBER/NUMÉRO Q4471 - 90219 - 85703
4a ISS/DÉL 2025/02/01    4b EXP/EXP 2030/02/01
5 DD/RÉF AB1234567
3 DOB/DDN 1998/07/03`,
  ],
  [
    'CA-BC',
    'licence',
    '4471902',
    `DRIVER'S LICENCE    British Columbia
QUILL,                    DL:4471902
MARA JUNE
Issued: 2025-Feb-01       DOB: 1998-Jul-03
Expires: 2030-Feb-01`,
  ],
  [
    'US-TX',
    'licence',
    '44719021',
    `Texas    DRIVER LICENSE
4d DL 44719021      9 Class C
4a Iss 02/01/2022   4b Exp 02/01/2030
3 DOB 07/03/1998
1 QUILL
2 MARA JUNE
8 7 ELM STREET
AUSTIN TX 78701
UNDER 21 UNTIL 07/03/2019`,
  ],
]

test.each(LAYOUTS)('reads %s %s, also split into words and shuffled', (issuer, documentKind, idNumber, card) => {
  const fields = { fullName: 'MARA JUNE QUILL', dob: '1998-07-03', idNumber, idExpiry: '2030-02-01' }
  const expected = { issuer, documentKind, fields, disagreements: [], alternatives: {} }
  expect(readPrint(drawn(card), options)).toMatchObject(expected)
  const words = drawn(card, true)
  const shuffled = fc.shuffledSubarray(words, { minLength: words.length })
  fc.assert(
    fc.property(shuffled, (lines) => void expect(readPrint(lines, options)).toMatchObject(expected)),
    { seed: 5, numRuns: 3 },
  )
})

test('a card that loses a character or a line never gives a wrong birth date', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LAYOUTS), fc.nat(), fc.nat(), fc.boolean(), ([, , , card], pick, at, losesLine) => {
      const lines = drawn(card)
      const line = lines[pick % lines.length]
      const cut = at % line.text.length
      line.text = losesLine ? '' : line.text.slice(0, cut) + line.text.slice(cut + 1)
      expect(['1998-07-03', null]).toContain(readPrint(lines, options).fields.dob)
    }),
    { seed: 5, numRuns: 500 },
  )
})

test('no text makes it throw', () => {
  const lines = fc.array(fc.record({ text: fc.string({ unit: 'binary' }) }))
  fc.assert(
    fc.property(lines, (some) => readPrint(some, options).fields.dob === null),
    { seed: 5 },
  )
})

test.each(['12/04/1999', '1999-04-12', '12 APR 1999'])('reads the date format %s', (date) => {
  expect(read('NAME MARA QUILL', `DOB ${date}`).fields.dob).toBe('1999-04-12')
})

test('case 14: an impossible birth date stays empty', () => {
  const { fields, notPrinted } = read('NAME MARA QUILL', 'DOB 31/02/2008', 'LICENCE NO X4471902')
  expect(fields).toMatchObject({ fullName: 'MARA QUILL', dob: null, idNumber: 'X4471902' })
  expect(notPrinted).not.toContain('dob')
})

test('case 15: dates keep their fields at four rotations and reversed', () => {
  let lines = drawn('DOB 12/04/2009\nISSUED 01/02/2025\nEXPIRY 01/02/2030')
  for (let turn = 0; turn < 4; turn++) {
    lines = lines.map(({ text, box }) => ({
      text,
      box: { x: -box.y - box.height, y: box.x, width: box.height, height: box.width },
    }))
    for (const order of [lines, [...lines].reverse()]) {
      expect(readPrint(order, options).fields).toMatchObject({ dob: '2009-04-12', idExpiry: '2030-02-01' })
    }
  }
  expect(read('01/02/2030', 'EXPIRY', '01/02/2025', 'ISSUED', '12/04/2009', 'DOB').fields.idExpiry).toBeNull()
})

test('case 16: the issuer settles day and month, and an unknown one leaves both', () => {
  expect(read('DRIVER LICENCE', 'SOUTH AUSTRALIA', 'DOB 03/07/2008').fields.dob).toBe('2008-07-03')
  expect(read('OHIO', 'DRIVER LICENSE', 'DOB 07/03/2008').fields.dob).toBe('2008-07-03')
  expect(read('DOB 03/07/2008')).toMatchObject({ fields: { dob: '2008-07-03' }, alternatives: { dob: '2008-03-07' } })
})

test('a holder called Georgia does not make the card American', () => {
  expect(read('Driver Licence', 'QUILL', 'GEORGIA', 'DOB 03/07/2008', 'Queensland Government')).toMatchObject({
    issuer: 'AU-QLD',
    fields: { fullName: 'GEORGIA QUILL', dob: '2008-07-03' },
  })
})

test('a date of issue is not taken for an unread birth date', () => {
  expect(read('MARA QUILL', '01.02.2008', '01.02.2023').fields.dob).toBeNull()
})

test('copies of a birth date that differ are reported', () => {
  const altered = readPrint(drawn(LAYOUTS[4][3].replace('03.07.1998', '03.07.1993')), options)
  expect(altered.disagreements).toEqual([{ field: 'dob', values: ['1993-07-03', '1998-07-03'] }])
  expect(altered.fields.dob).toBeNull()
  const zone = ['P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<', 'L898902C36UTO7408122F1204159ZE184226B<<<<<10']
  expect(read('Date of birth 12 AUG 1971', ...zone).disagreements).toEqual([
    { field: 'dob', values: ['1974-08-12', '1971-08-12'] },
  ])
})

test.each([
  ['a spaced dot after a field number', '1 . QUILL|2. MARA JUNE'],
  ['one number for both halves', 'OKLAHOMA|DRIVER LICENSE|1 2 QUILL, MARA JUNE'],
  ['a field letter', 'Name/Surname/Nom|a) QUILL|Vornamen/Given names/Prenon|MARA JUNE'],
  ['an unlisted translation before a label', 'SURNAME|QUILL|GIVEN NAME|MARA JUNE|SUGU / SEX'],
  ['unlisted words before a label', 'SURNAME|QUILL|GIVEN NAME|MARA JUNE|LUOGO E DATA DI NASCITA'],
  ['"Name" for the given names', 'SURNAME|QUILL|VARDAS / NAME|MARA JUNE'],
  ['one glued label, and one misread', 'W QUILL|FNMARA JUNE'],
  ['a 1 read as a letter', 'I QUILL|MARA JUNE|7 ELM STREET'],
  ['a lost space', 'QUILL, MaraJune|7 ELM STREET'],
  ['a signature above it', 'HAWAII|DRIVER LICENSE|Mara Quiil|QUILL, MARA JUNE|7 ELM STREET'],
])('reads a name with %s', (_, card) => {
  expect(read(...card.split('|'), 'DOB 1998-07-03').fields.fullName).toBe('MARA JUNE QUILL')
})

test.each([
  ["10'LEARY|2 MARA", "MARA O'LEARY"],
  ['QUILL, DanieI|7 ELM STREET', 'DANIEL QUILL'],
  ['NEW YORK STATE|DRIVER LICENSE|McDonald|MARA JUNE|7 ELM STREET', 'MARA JUNE MCDONALD'],
  ['California|DRIVER LICENSE|LN WASHINGTON|FN MARA', 'MARA WASHINGTON'],
  ['California|DRIVER LICENSE|FN MARA JUNE|7 ELM STREET', null],
])('reads the name in %s as %s', (card, name) => {
  expect(read(...card.split('|'), 'DOB 1998-07-03').fields.fullName).toBe(name)
})

test.each([
  ['4d No. MY447190', 'MY447190'],
  ['5. 28LD44719', '28LD44719'],
  ['5 a DK447190', 'DK447190'],
  ['5. 04471/90/2113', '04471902113'],
  ['Licence No QU-IL-LM-J447HZ', 'QUILLMJ447HZ'],
  ['INDIANA|OPERATOR LICENSE|4d DL N 4471-90-2113', '4471902113'],
  ['California|DRIVER LICENSE|DLN4471902', 'N4471902'],
  ['REINO DE ESPANA|DN 44719021D|NUM SOPORTE CAA123456', '44719021D'],
  ['IDENTITY CARD|44719021130|123456|A44B71902', 'A44B71902'],
])('reads the number in %s', (card, number) => {
  expect(read(...card.split('|')).fields.idNumber).toBe(number)
})

test.each(['D0823/07/1998', 'DOB 23/0711998', 'DOB 23107/1998'])('reads the birth date in %s', (line) => {
  expect(read(line, 'EXPIRY 23/07/2030').fields.dob).toBe('1998-07-23')
})

test('doubt in a letter of the month matters only where it could be another month', () => {
  const unsureOf = (text, letter) =>
    readPrint([{ text, confidences: [...text].map((character) => (character === letter ? 0.5 : 1)) }], options)
  expect(unsureOf('DOB 23 OCT 1998', 'O').fields.dob).toBe('1998-10-23')
  expect(unsureOf('DOB 23 JUL 1998', 'L').fields.dob).toBeNull()
})

test.each([
  ['American wording and no issuer', 'DOB 03/07/2008|EYES BRO'],
  ['a state that may be a surname', 'RESIDENCE PERMIT|WASHINGTON|MARA|DOB 03/07/2008'],
  ['a date that contradicts the issuer', 'SOUTH AUSTRALIA|DOB 03/07/2008|EXPIRY 03/27/2030'],
  ['a given name that is a place', 'VICTORIA AUSTRALIA|DRIVER LICENSE|DOB 03/07/2008|EYES BRO'],
  ['a Canadian issuer', "NOVA SCOTIA|DRIVER'S LICENCE|DOB 03/07/2008"],
])('a birth date that reads both ways stays empty, and the guard is asked, with %s', (_, card) => {
  expect(read(...card.split('|'))).toMatchObject({ fields: { dob: null }, alternatives: { dob: expect.any(String) } })
})

test.each([
  ['VICTORIA AUSTRALIA|DOB ZO09 07 03', null],
  ['SOUTH AUSTRALIA|DATE OF BIRTH|Enquiries 13 10 84', null],
  ['SOUTH AUSTRALIA|DATE OF BIRTH 03/07/1998|Enquiries 13 10 84', '1998-07-03'],
  ['TEXAS USA|IDENTIFICATION CARD|3 DOB 07/03/1998|AUSTIN TX 78701', '1998-07-03'],
  ['Texas|IDENTIFICATION CARD|3 DOB 07/03/1998|AUSTIN TX 78701', '1998-07-03'],
])('the birth date in %s is %s', (card, dob) => {
  expect(read(...card.split('|')).fields.dob).toBe(dob)
})

test('a title names the issuer, over a surname or a street', () => {
  const title = { text: 'Florida', box: { x: 0, y: -60, width: 200, height: 50 } }
  const card = drawn('DRIVER LICENSE\nMARA\nWASHINGTON\n7 ELM STREET\nDOB 07/03/1998')
  expect(readPrint([title, ...card], options).issuer).toBe('US-FL')
  expect(read('DRIVING LICENCE', 'IRELAND', '8. 7 VICTORIA DRIVE, CORK').issuer).toBe('IE')
})

test("the print on a card's back does not supply the holder's name", () => {
  const zone = ['I<UTOD231458907<<<<<<<<<<<<<<<', '7408122F1204159UTO<<<<<<<<<<<6']
  expect(read('PARENTS', 'TOM QUILL', '01.02.2002', ...zone).fields).toMatchObject({
    fullName: null,
    dob: '1974-08-12',
  })
})
