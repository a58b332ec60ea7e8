import { setImmediate as nextTurn } from 'node:timers/promises'
import PDFDocument from 'pdfkit'
import type { Cell, Document, Table } from './document'
import { lineHeight, type Style, Typesetter } from './typesetter'

const MARGIN = 36
const PADDING = 3
const PHOTO_HEIGHT = 84
const BODY: Style = { size: 8.5 }
const HEADING: Style = { size: 8.5, isBold: true }

/** Writes down the page, and turns it when it is full. */
class Pages {
  readonly pdf: PDFKit.PDFDocument
  private readonly type: Typesetter
  private y = MARGIN
  private pageCount = 0
  /** Its headings are repeated on each new page. */
  private table: Table | null = null

  constructor(private readonly document: Document) {
    const layout = document.isPoster ? 'portrait' : 'landscape'
    this.pdf = new PDFDocument({ size: 'A4', layout, margin: 0, autoFirstPage: false, info: { Title: document.title } })
    this.type = new Typesetter(this.pdf)
    this.turn()
  }

  paragraph(text: string, style: Style): void {
    for (const line of this.type.wrap(text, this.width, style)) {
      if (this.room < lineHeight(style)) this.turn()
      this.type.draw([line], MARGIN, this.y, style)
      this.y += lineHeight(style)
    }
    this.y += style.size / 2
  }

  startTable(table: Table): void {
    this.table = null
    this.y += 12
    if (this.room < PHOTO_HEIGHT + 60) this.turn()
    this.paragraph(table.title, { size: 13, isBold: true })
    this.table = table
    this.headings()
  }

  /** A row that is longer than a page goes on over the next. */
  row(cells: (string | Buffer)[], style: Style): void {
    const columns = this.table?.columns ?? []
    const share = this.width / columns.reduce((sum, { width }) => sum + width, 0)
    const widths = columns.map(({ width }) => width * share - 2 * PADDING)
    const texts = cells.map((cell, index) =>
      typeof cell === 'string' ? this.type.wrap(cell, widths[index] ?? 0, style) : [],
    )
    let photoHeight = cells.some((cell) => typeof cell !== 'string') ? PHOTO_HEIGHT : 0
    const heightLeft = (): number =>
      Math.max(photoHeight, ...texts.map(({ length }) => length * lineHeight(style))) + 2 * PADDING
    if (this.room < Math.min(heightLeft(), 2 * PHOTO_HEIGHT)) this.turn()
    for (;;) {
      const height = Math.min(heightLeft(), this.room)
      const lineCount = Math.floor((height - 2 * PADDING) / lineHeight(style) + 0.001)
      let x = MARGIN + PADDING
      for (const [index, cell] of cells.entries()) {
        const width = widths[index] ?? 0
        if (typeof cell !== 'string' && photoHeight)
          this.pdf.image(cell, x, this.y + PADDING, { fit: [width, photoHeight] })
        this.type.draw(texts[index]?.splice(0, lineCount) ?? [], x, this.y + PADDING, style)
        x += width + 2 * PADDING
      }
      this.y += height
      photoHeight = 0
      if (texts.every(({ length }) => length === 0)) break
      this.turn()
    }
    this.pdf
      .moveTo(MARGIN, this.y)
      .lineTo(MARGIN + this.width, this.y)
      .lineWidth(style.isBold ? 1 : 0.25)
      .stroke()
  }

  private get width(): number {
    return this.pdf.page.width - 2 * MARGIN
  }

  private get room(): number {
    return this.pdf.page.height - MARGIN - this.y
  }

  private headings(): void {
    if (this.table)
      this.row(
        this.table.columns.map(({ heading }) => heading),
        HEADING,
      )
  }

  private turn(): void {
    const { title, subtitle, isPoster } = this.document
    this.pdf.addPage()
    this.y = MARGIN
    const footer = this.type.wrap(`Page ${++this.pageCount} · ${title} · ${subtitle}`, this.width, BODY).slice(0, 1)
    if (!isPoster) this.type.draw(footer, MARGIN, this.pdf.page.height - MARGIN + 8, BODY)
    this.headings()
  }
}

async function loaded(cell: Cell): Promise<string | Buffer> {
  return typeof cell === 'string' ? cell : ((await cell.loadPhoto()) ?? 'No photo')
}

/** Makes a page only when the last has been taken, and lets the door's requests in between rows. */
export async function* toPdf(document: Document): AsyncGenerator<Buffer> {
  const pages = new Pages(document)
  const scale = document.isPoster ? 1.6 : 1
  pages.paragraph(document.title, { size: 20 * scale, isBold: true })
  pages.paragraph(document.subtitle, { size: 11 * scale, isBold: true })
  for (const note of document.notes) pages.paragraph(note, { size: 10 * scale })
  for (const table of document.tables) {
    pages.startTable(table)
    let rowCount = 0
    for await (const batch of table.rows) {
      for (const cells of batch) {
        pages.row(await Promise.all(cells.map(loaded)), BODY)
        rowCount++
        const written = pages.pdf.read() as Buffer | null
        if (written) yield written
        await nextTurn()
      }
    }
    if (rowCount === 0) pages.paragraph('None recorded', BODY)
  }
  pages.pdf.end()
  yield* pages.pdf as AsyncIterable<Buffer>
}
