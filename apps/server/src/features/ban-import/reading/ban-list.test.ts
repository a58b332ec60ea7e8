import fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { describe, expect, test } from 'vitest'
import { readBanList } from './ban-list'

const read = (file, choices) =>
  readBanList(typeof file === 'string' ? Buffer.from(file) : file, { today: '2027-01-06', ...choices })
const essentials = ({ rows }) =>
  rows.map(({ patronName, patronDob, idNumber, endsAt }) => [patronName, patronDob, idNumber, endsAt])

const BANS = [
  ['Nell Harrow', '1997-05-11', '00318842', '2030-08-31'],
  ['Zoë D’Arcy', '1994-10-03', null, null],
  ['Kit Lorne', '1998-02-09', 'IO7719004', '2032-03-14'],
]
const CLEAN =
  'name,dob,idNumber,endsAt\nNell Harrow,1997-05-11,00318842,2030-08-31\nZoë D’Arcy,1994-10-03,,\nKit Lorne,1998-02-09,IO7719004,2032-03-14\n'
const withDates = (...dates) => CLEAN.replace(/\d{4}-\d\d-\d\d/g, () => dates.shift())

function workbook(sheets) {
  const cell = (value, column, row) => {
    const at = `r="${'ABCDEF'[column]}${row + 1}"`
    if (value === null) return ''
    return typeof value === 'number'
      ? `<c ${at} s="1"><v>${value}</v></c>`
      : `<c ${at} t="inlineStr"><is><t>${value}</t></is></c>`
  }
  const rowsXml = (rows) =>
    rows
      .map((cells, row) =>
        cells.length
          ? `<row r="${row + 1}">${cells.map((value, column) => cell(value, column, row)).join('')}</row>`
          : '',
      )
      .join('')
  const names = Object.keys(sheets)
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, n) => `<Relationship Id="r${n}" Type="${relations}/worksheet" Target="worksheets/sheet${n}.xml"/>`).join('')}<Relationship Id="s" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/worksheets/sheet${n}.xml`,
        `<worksheet><sheetData>${rowsXml(sheets[name])}</sheetData></worksheet>`,
      ]),
    ),
  }
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])))
}

describe('case 30: one list, however it is saved', () => {
  test.each([
    ['clean', CLEAN],
    ['semicolons, a byte-order mark and CRLF', `\ufeffsep=;\r\n${CLEAN.replaceAll(',', ';').replaceAll('\n', '\r\n')}`],
    ['tabs in UTF-16', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1')],
    ['separate accents and no-break spaces', CLEAN.normalize('NFD').replaceAll(' ', '\u00a0')],
    ['quoted and padded', CLEAN.replace(/[^,\n]+/g, ' "$&"')],
    ['a title and empty rows', `Barred list,,,\nName:,Security,,\n,,,\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`],
    ['other headings', CLEAN.replace(/.*/, "PATRON'S NAME , D.O.B. ,Driver's Licence #,Banned Until")],
    ['words for nothing', CLEAN.replace('03,,', '03,N/A,Life')],
    ['a number kept as text', CLEAN.replace('00318842', '="00318842"')],
    ['day first', withDates('11/05/1997', '31.08.2030', '3-10-94', '09021998', '14/3/32 00:00')],
    ['month first, shown by another column', withDates('5/11/1997', '8/31/2030', '10/3/1994', '2/9/1998', '3/14/2032')],
    ['months in words', withDates('11-May-97', '31st August 2030', '"Oct 3, 1994"', 'Monday 9 Feb 1998', '14MAR32')],
    ['serial numbers and year first', withDates('35561', '2030/8/31', '19941003', '1998-02-09T00:00:00Z', '48287')],
    [
      'split names beside a row number',
      'ID,Surname,First name,Born,ID #,Until\n1,Harrow,Nell,11/5/1997,00318842,31/8/2030\n2,D’Arcy,Zoë,3/10/1994\n3,Lorne,Kit,9/2/1998,IO7719004,14/3/2032',
    ],
    [
      'a workbook with a cover sheet',
      workbook({
        About: [['Kept by security']],
        Barred: [
          ['Barred list'],
          [],
          ['Name', 'Date of birth', 'Licence number', 'Expires'],
          ['Nell Harrow', 35561, '00318842', 47726],
          ['Zoë D’Arcy', 34610],
          ['Kit Lorne', 35835, 'IO7719004', 48287],
        ],
      }),
    ],
  ])('%s', async (_, file) => {
    const list = await read(file)
    expect(list.problems).toEqual([])
    expect(essentials(list)).toEqual(BANS)
  })

  test('each bad row is named with its cause, and the rest are kept', async () => {
    const list = await read(
      [
        'name,dob,id number,ends,status',
        'Nell Harrow,11/05/1997,1',
        '',
        'A One,31/02/1990,2',
        'B Two,,4.51278E+11',
        'C Three,,none',
        ',1/1/1990,5',
        'D Four,1/1/2040,6',
        'E Five,,7,6 months',
        'F Six,,8,,Lifted',
        `${'x'.repeat(201)},,9`,
        'Seven, G,1/1/1990,10,,active',
        'H Eight,,11,########',
      ].join('\n'),
    )
    expect(list.rows).toHaveLength(1)
    const causes = [
      /31\/02\/1990.*not a real date/,
      /damaged by a spreadsheet/,
      /never match/,
      /name is missing/,
      /not in the past/,
      /6 months/,
      /Lifted/,
      /Name.*200/,
      /more cells/,
      /####/,
    ]
    expect(list.problems).toEqual(
      causes.map((cause, index) => ({ row: index + 4, message: expect.stringMatching(cause) })),
    )
  })

  test('a reason outside the categories becomes the description', async () => {
    const { rows } = await read('name,id no,reason,notes\nA One,1,FAKE ID,\nB Two,2,Climbed the bar,Twice')
    expect(rows).toMatchObject([
      { reasonCategory: 'fake_id', description: '' },
      { reasonCategory: 'other', description: 'Climbed the bar\nTwice' },
    ])
  })
})

describe('day and month', () => {
  const births = async (heading, dates, choices) => {
    const { rows, problems } = await read(
      `name,${heading}\n${dates.map((date) => `A One,${date}`).join('\n')}`,
      choices,
    )
    return [...rows.map((row) => row.patronDob), ...problems.map((problem) => problem.message)]
  }

  test('are day first, unless the heading or the supervisor says otherwise', async () => {
    expect(await births('DOB', ['03/07/1998'])).toEqual(['1998-07-03'])
    expect(await births('DOB (mm/dd/yyyy)', ['03/07/1998'])).toEqual(['1998-03-07'])
    expect(await births('DOB', ['03/07/1998'], { dateOrder: 'month-first' })).toEqual(['1998-03-07'])
  })

  test('are never guessed in a column that has both orders', async () => {
    expect(await births('DOB', ['25/07/1998', '07/26/1998', '03/07/1998'])).toEqual([
      '1998-07-25',
      '1998-07-26',
      expect.stringContaining('Choose the date order'),
    ])
  })
})

test('a file with no headings loses no row once its columns are chosen', async () => {
  const file = CLEAN.replace(/.*\n/, '')
  expect((await read(file)).problems).toEqual([{ row: 1, message: expect.stringContaining('No column of names') }])
  expect(essentials(await read(file, { columns: ['name', 'dob', 'idNumber', 'endsAt'] }))).toEqual(BANS)
})

test.each([
  ['an empty file', '', /no rows/],
  ['an open quotation', 'name,dob\nA One,1/1/1990\n"B Two,1/1/1990\n', /Row 3.*quotation/],
  ['a broken workbook', 'PK\x03\x04 and no more', /cannot be opened/],
  ['a PDF', '%PDF-1.7', /Save it as CSV/],
  ['too many rows', `name,id\n${'A,1\n'.repeat(50_001)}`, /50,000 rows/],
])('%s is refused with its cause', async (_, file, message) => {
  await expect(read(file)).rejects.toMatchObject({ name: 'Refusal', message: expect.stringMatching(message) })
})

test('any row becomes a ban or a problem', async () => {
  const cell = fc
    .oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9/. -]{1,12}$/))
    .map((text) => `"${text.replace(/["\0]/g, '')}"`)
  await fc.assert(
    fc.asyncProperty(fc.tuple(cell, cell, cell), async (cells) => {
      const { rows, problems } = await read(`name,dob,id number,until\nA One,${cells.join(',')}`)
      expect(rows.length + problems.length).toBe(1)
    }),
    { seed: 7, numRuns: 300 },
  )
})
