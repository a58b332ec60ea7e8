import { stringify } from 'csv-stringify/sync'
import type { Table } from './document'

// A cell that begins like a formula gets an apostrophe, so that a spreadsheet shows it and never runs it.
const OPTIONS = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\n;\t]/ } as const

export async function* toCsv({ columns, rows }: Table): AsyncGenerator<string> {
  // Without the mark, Excel misreads accents.
  yield stringify([columns.map(({ heading }) => heading)], { ...OPTIONS, bom: true })
  for await (const batch of rows) yield stringify(batch, OPTIONS)
}
