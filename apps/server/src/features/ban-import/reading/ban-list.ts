import { Refusal } from '@venue-door/protocol'
import { type BanList, type DateOrder, IMPORT_LIMITS, type ImportField } from '@venue-door/protocol/routes/ban-import'
import { findHeadings, recogniseColumns } from './columns'
import { orderInDates, orderInHeading } from './dates'
import {
  type Cells,
  DATE_FIELDS,
  type DateField,
  type RowContext,
  RowProblem,
  readDateCell,
  readRow,
  tidyCell,
} from './row'
import { readSheets, type Sheet, tooManyRows } from './sheets'

export interface ReadingChoices {
  today: string
  dateOrder?: DateOrder
  sheet?: string
  columns?: readonly ImportField[]
}

interface Line {
  row: number
  cells: string[]
}

const NAME_FIELDS: ImportField[] = ['name', 'givenName', 'familyName']

function chooseSheet(sheets: Sheet[], name: string | undefined): Sheet {
  const counts = sheets.map(({ rows }) => findHeadings(rows).knownCount)
  const sheet = name ? sheets.find((each) => each.name === name) : sheets[counts.indexOf(Math.max(...counts))]
  if (!sheet) throw new Refusal('invalid', 'The workbook has no such sheet.', 'sheet')
  return sheet
}

/** The supervisor's choice, else the column's heading, its own dates, the other columns' dates, and last, day first. */
function dateOrders(
  lines: Line[],
  columns: BanList['columns'],
  { today, dateOrder }: ReadingChoices,
): RowContext['orders'] {
  const columnOf = (field: DateField): number => columns.findIndex((column) => column.field === field)
  const dates = DATE_FIELDS.map((field) => {
    const column = columnOf(field)
    return lines.flatMap(({ cells }) => (cells[column] ? [readDateCell(field, cells[column], today)] : []))
  })
  const orderOf = (field: DateField): DateOrder | 'mixed' =>
    dateOrder ??
    orderInHeading(columns[columnOf(field)]?.heading ?? '') ??
    orderInDates(dates[DATE_FIELDS.indexOf(field)] ?? []) ??
    orderInDates(dates.flat()) ??
    'day-first'
  return { dob: orderOf('dob'), startsAt: orderOf('startsAt'), endsAt: orderOf('endsAt') }
}

function readLines(
  lines: Line[],
  columns: BanList['columns'],
  headingCount: number,
  context: RowContext,
): Pick<BanList, 'rows' | 'problems'> {
  const positions = new Map(columns.map(({ field }, index) => [field, index]))
  const list: Pick<BanList, 'rows' | 'problems'> = { rows: [], problems: [] }
  for (const { row, cells } of lines) {
    const cellOf: Cells = (field) => cells[positions.get(field) ?? -1] ?? ''
    try {
      if (cells.slice(headingCount).some(Boolean)) {
        throw new RowProblem(
          'The row has more cells than the headings. Put quotation marks round text that holds the separator.',
        )
      }
      list.rows.push(readRow(cellOf, context))
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error
      list.problems.push({ row, message: error.message })
    }
  }
  return list
}

/** A file that cannot be read at all is refused. Otherwise each row becomes a ban or a problem. */
export async function readBanList(bytes: Uint8Array, choices: ReadingChoices): Promise<BanList> {
  const sheets = await readSheets(bytes)
  const sheet = chooseSheet(sheets, choices.sheet)
  const { index, knownCount } = findHeadings(sheet.rows)
  // One familiar word among people's details is no row of headings, and that row must not be lost.
  const isHeadings = knownCount > 1 || (knownCount === 1 && !sheet.rows[index]?.some((cell) => /\d{3}/.test(cell)))
  const headings = isHeadings ? (sheet.rows[index] ?? []).map(tidyCell) : []
  const headingRow = isHeadings ? index + 1 : 0

  const lines = sheet.rows
    .map((cells, position) => ({ row: position + 1, cells: cells.map(tidyCell) }))
    .filter(({ row, cells }) => row > headingRow && cells.some(Boolean))
  if (lines.length === 0) throw new Refusal('invalid', 'The file has no rows to import.')
  if (lines.length > IMPORT_LIMITS.rows) throw tooManyRows()
  const width = headings.length || lines.reduce((widest, { cells }) => Math.max(widest, cells.length), 0)
  if (width > IMPORT_LIMITS.columns)
    throw new Refusal('too_large', `The file has more than ${IMPORT_LIMITS.columns} columns.`)

  const fields = choices.columns ?? recogniseColumns(headings)
  const repeated = fields.find((field, position) => field !== 'ignore' && fields.indexOf(field) < position)
  if (repeated) throw new Refusal('invalid', 'Two columns are set to the same field.', 'columns')
  const columns = Array.from({ length: width }, (_, position) => ({
    heading: headings[position] ?? '',
    example: lines.find(({ cells }) => cells[position])?.cells[position]?.slice(0, 60) ?? '',
    field: fields[position] ?? 'ignore',
  }))
  const source = { columns, sheets: sheets.flatMap(({ name }) => name ?? []), sheet: sheet.name }
  if (!fields.some((field) => NAME_FIELDS.includes(field))) {
    const message = 'No column of names was recognised. Head it "Name", or choose what each column holds.'
    return { ...source, rows: [], problems: [{ row: headingRow || 1, message }] }
  }
  return {
    ...source,
    ...readLines(lines, columns, width, { today: choices.today, orders: dateOrders(lines, columns, choices) }),
  }
}
