/** What an export says, apart from how a PDF or a spreadsheet shows it. */

export interface Column {
  heading: string
  /** A share of the page's width. */
  width: number
}

/** A photo is loaded only when its row is drawn. Spreadsheets have none. */
export type Cell = string | { loadPhoto(): Promise<Buffer | null> }

export interface Table {
  title: string
  columns: Column[]
  /** Rows come in batches. */
  rows: AsyncIterable<Cell[][]> | Iterable<Cell[][]>
}

export interface Document {
  title: string
  subtitle: string
  /** Large and upright, for a wall. */
  isPoster?: boolean
  notes: string[]
  tables: Table[]
}

type ColumnOf<Row> = [heading: string, width: number, cell: (row: Row) => Cell | null]

export function tableOf<Row>(title: string, batches: AsyncIterable<Row[]> | Row[][], columns: ColumnOf<Row>[]): Table {
  async function* rows(): AsyncGenerator<Cell[][]> {
    for await (const batch of batches) yield batch.map((row) => columns.map(([, , cell]) => cell(row) ?? ''))
  }
  return { title, columns: columns.map(([heading, width]) => ({ heading, width })), rows: rows() }
}
