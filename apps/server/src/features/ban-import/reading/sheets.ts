import { isUtf8 } from 'node:buffer'
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import { Refusal } from '@venue-door/protocol'
import { IMPORT_LIMITS } from '@venue-door/protocol/routes/ban-import'
import { CsvError, parse } from 'csv-parse/sync'
import { unzipSync } from 'fflate'
import readWorkbook from 'read-excel-file/node'
import { findHeadings, HEADING_SEARCH_ROWS } from './columns'

export interface Sheet {
  name: string | null
  /** Empty rows stay, so that positions are the row numbers that a spreadsheet shows. */
  rows: string[][]
}

const DELIMITERS = [',', ';', '\t', '|']
const SAVE_AS = 'Save it as CSV or as an Excel workbook (.xlsx) with no password.'
/** Room for a title and for empty rows. The limit on bans is applied to the rows that hold something. */
const MAX_LINES = IMPORT_LIMITS.rows * 4

export function tooManyRows(): Refusal {
  return new Refusal('too_large', `The file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows. Split it.`)
}

function splitText(text: string, delimiter: string, maxRows: number): string[][] {
  return parse(text, {
    delimiter,
    to: maxRows,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  })
}

function likeliestDelimiter(text: string): string {
  const opening = text.slice(0, 50_000).replaceAll('"', '')
  const scores = DELIMITERS.map((delimiter) => {
    const rows = splitText(opening, delimiter, HEADING_SEARCH_ROWS)
    return findHeadings(rows).knownCount * 1e6 + rows.flat().length
  })
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ','
}

function readText(bytes: Uint8Array): Sheet {
  // Excel on Windows saves plain "CSV" as Windows-1252.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
  if (text.startsWith('%PDF') || text.slice(0, 1_000).includes('\0\0\0\0')) {
    throw new Refusal('invalid', `This file is not a table that can be read. ${SAVE_AS}`)
  }
  try {
    return { name: null, rows: splitText(text, likeliestDelimiter(text), MAX_LINES + 1) }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw new Refusal('invalid', `Row ${Number(error.records) + 1} has a quotation mark that is never closed.`)
  }
}

async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  let unpackedBytes = 0
  const measure = ({ originalSize }: { originalSize: number }): boolean => {
    unpackedBytes += originalSize
    return false
  }
  try {
    unzipSync(bytes, { filter: measure })
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw tooManyRows()
    // Numbers stay as written, since a long ID number does not survive being a float.
    const sheets = await readWorkbook(Buffer.from(bytes), { parseNumber: String })
    const toText = (cell: unknown): string =>
      cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '')
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toText)) }))
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', `This workbook cannot be opened. ${SAVE_AS}`)
  }
}

export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const isZip = Buffer.from(bytes.subarray(0, 4)).equals(Buffer.from('PK\x03\x04'))
  const sheets = isZip ? await readXlsx(bytes) : [readText(bytes)]
  if (sheets.some(({ rows }) => rows.length > MAX_LINES)) throw tooManyRows()
  return sheets
}
