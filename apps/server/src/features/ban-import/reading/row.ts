import { BanDetails, cleanText, REASON_LABELS, ReasonCategory } from '@venue-door/protocol'
import {
  type DateOrder,
  IMPORT_FIELD_LABELS,
  type ImportedBan,
  type ImportField,
} from '@venue-door/protocol/routes/ban-import'
import { couldEverMatch, dateParts, idNumberKey, nameWords } from '@venue-door/rules'
import { type DateReadings, readDate } from './dates'

export const DATE_FIELDS = ['dob', 'startsAt', 'endsAt'] as const
export type DateField = (typeof DATE_FIELDS)[number]
export type Cells = (field: ImportField) => string

export interface RowContext {
  today: string
  orders: Record<DateField, DateOrder | 'mixed'>
}

export class RowProblem extends Error {}

const NOT_KNOWN = /^(|na|nil|none|null|unknown|notknown)$/
const NO_END =
  /^((for)?life(time)?(ban)?|perm(anent(ly)?)?(ban)?|indef(inite(ly)?)?|never|forever|ongoing|noend(date)?|noexpiry|untilfurthernotice)$/
const NOT_IN_FORCE = /^(lifted|rejected|revoked|cancell?ed|removed|inactive|pending|expired)$/
const DAMAGED_NUMBER = /^\d([.,]\d+e\+?|e\+)\d+$|^#+$|^#[a-z/0]+[!?]$/i

const letters = (cell: string): string => nameWords(cell).join('')
const quoted = (cell: string): string => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`

/** Also undoes the two ways of keeping a spreadsheet from computing a cell: `'=1+1` and `="0045"`. */
export function tidyCell(cell: string): string {
  return cleanText(cell)
    .normalize('NFC')
    .replace(/^'(?=[=+\-@\uff1d\uff0b\uff0d\uff20]|\d+$)/, '')
    .replace(/^="([^"]*)"$/, '$1')
}

export function readDateCell(field: DateField, cell: string, today: string): DateReadings {
  const yearsAhead = { dob: 0, startsAt: 5, endsAt: 74 }[field]
  return readDate(cell, dateParts(today).year + yearsAhead)
}

function dateIn(field: DateField, cells: Cells, { today, orders }: RowContext): string | null {
  const cell = cells(field)
  const word = letters(cell)
  const isOverflow = cell.startsWith('##')
  if (!isOverflow && (NOT_KNOWN.test(word) || (field === 'endsAt' && NO_END.test(word)))) return null
  const readings = readDateCell(field, cell, today)
  const possible = [...new Set(Object.values(readings))].filter((date) => date !== null)
  const order = orders[field]
  const subject = `${IMPORT_FIELD_LABELS[field]} ${quoted(cell)}`
  if (order === 'mixed' && possible.length > 1) {
    throw new RowProblem(`${subject} could be day first or month first, and the file has both. Choose the date order.`)
  }
  const date = order === 'mixed' ? possible[0] : readings[order]
  if (date) return date
  if (possible.length > 0) throw new RowProblem(`${subject} is not a real date when read ${order.replace('-', ' ')}.`)
  throw new RowProblem(`${subject} is not a real date. Write it like 30 Jun 2031.`)
}

function nameIn(cells: Cells): string {
  const [whole, given, middle, family] = [cells('name'), cells('givenName'), cells('middleName'), cells('familyName')]
  // Beside "Surname", a column headed "Name" holds given names, unless it repeats the surname.
  const isWhole = whole !== '' && letters(whole).includes(letters(family)) && letters(whole).includes(letters(given))
  const parts = isWhole ? [whole] : [given || whole, middle, family || (given && whole)]
  return parts.join(' ').replace(/\s+/g, ' ').trim()
}

function idNumberIn(cells: Cells): string | null {
  const cell = cells('idNumber')
  if (DAMAGED_NUMBER.test(cell)) {
    throw new RowProblem(
      `ID number ${quoted(cell)} has been damaged by a spreadsheet. Format the column as text, and type the number again.`,
    )
  }
  return idNumberKey(cell) === null ? null : cell.replace(/^(\d+)\.0$/, '$1')
}

const CATEGORY_BY_LETTERS = new Map(
  ReasonCategory.options.map((category) => [letters(REASON_LABELS[category]), category]),
)

function reasonIn(cells: Cells): Pick<ImportedBan, 'reasonCategory' | 'description'> {
  const category = CATEGORY_BY_LETTERS.get(letters(cells('reason')))
  const words = [category ? '' : cells('reason'), cells('description')].filter(Boolean)
  return { reasonCategory: category ?? 'other', description: words.join('\n') }
}

const DETAIL_LABELS: Record<string, string> = { ...IMPORT_FIELD_LABELS, patronName: IMPORT_FIELD_LABELS.name }

/** Throws a `RowProblem` that names the cause. */
export function readRow(cells: Cells, context: RowContext): ImportedBan {
  const { today } = context
  if (NOT_IN_FORCE.test(letters(cells('status'))))
    throw new RowProblem(`Status ${quoted(cells('status'))} is not that of a ban in force.`)
  const patronName = nameIn(cells)
  if (!patronName) throw new RowProblem('The name is missing.')
  const patronDob = dateIn('dob', cells, context)
  if (patronDob && patronDob >= today) throw new RowProblem(`Date of birth ${quoted(cells('dob'))} is not in the past.`)
  const idNumber = idNumberIn(cells)
  if (!couldEverMatch({ patronDob, idNumber })) {
    throw new RowProblem('This ban has neither an ID number nor a date of birth, so it could never match anyone.')
  }
  const endsAt = dateIn('endsAt', cells, context)
  const startsAt = dateIn('startsAt', cells, context) ?? (endsAt && endsAt < today ? endsAt : today)
  if (endsAt && endsAt < startsAt) throw new RowProblem('The ban ends before it starts.')

  const details = BanDetails.safeParse({
    patronName,
    patronDob,
    idNumber,
    ...reasonIn(cells),
    club: cells('club'),
    state: cells('state'),
    startsAt,
    endsAt,
  })
  if (details.success) return { kind: /^warn/.test(letters(cells('kind'))) ? 'warning' : 'ban', ...details.data }
  throw new RowProblem(
    details.error.issues.map(({ path, message }) => `${DETAIL_LABELS[String(path[0])]}: ${message}.`).join(' '),
  )
}
