/** PDFKit sets a string in one font, left to right. Names need a font for each script, and some run the other way. */
import { BOLD, type Font, fontFile, OTHER_SCRIPTS, REGULAR } from './fonts'

export interface Style {
  size: number
  isBold?: boolean
}

interface Run {
  text: string
  font: Font
  width: number
}

export type Line = Run[]

const LINE_SPACING = 1.4
const BASELINE = 1.05
const GRAPHEMES = new Intl.Segmenter()
const graphemesOf = (text: string): string[] => Array.from(GRAPHEMES.segment(text), ({ segment }) => segment)
const widthOf = (runs: Run[]): number => runs.reduce((sum, { width }) => sum + width, 0)

export const lineHeight = ({ size }: Style): number => size * LINE_SPACING

/** A character that no font has is printed as its code, so that nothing is silently lost. */
function byFont(word: string, base: Font): Omit<Run, 'width'>[] {
  if (/^[ -~]*$/.test(word)) return [{ text: word, font: base }]
  const runs: Omit<Run, 'width'>[] = []
  for (const grapheme of graphemesOf(word)) {
    const code = grapheme.codePointAt(0) ?? 0
    const known = [base, ...OTHER_SCRIPTS].find(({ script }) => script.test(String.fromCodePoint(code)))
    const text = known
      ? grapheme
      : [...grapheme].map((part) => `[U+${part.codePointAt(0)?.toString(16).toUpperCase()}]`).join('')
    const [last, font] = [runs.at(-1), known ?? base]
    if (last?.font === font) last.text += text
    else runs.push({ text, font })
  }
  return runs
}

/** Reverses each stretch of right-to-left words, with the spaces and hyphens between them. */
function inDrawingOrder(line: Line): Line {
  const kinds = line
    .map(({ font, text }) => (font.isRightToLeft ? 'r' : /[\p{L}\p{N}]/u.test(text) ? 'l' : '-'))
    .join('')
  const ordered = [...line]
  for (const { index, 0: stretch } of kinds.matchAll(/r[r-]*r/g)) {
    ordered.splice(index, stretch.length, ...line.slice(index, index + stretch.length).reverse())
  }
  return ordered
}

export class Typesetter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  wrap(text: string, width: number, style: Style): Line[] {
    return text.split('\n').flatMap((paragraph) => {
      const lines: Line[] = [[]]
      for (const word of paragraph.replace(/\s+/g, ' ').split(/( )/)) {
        const whole = this.measure(word, style)
        const pieces = widthOf(whole) > width ? graphemesOf(word).map((part) => this.measure(part, style)) : [whole]
        for (const piece of pieces) {
          const line = lines.at(-1) as Line
          if (word === ' ' || widthOf(line) + widthOf(piece) <= width) line.push(...piece)
          else lines.push(piece)
        }
      }
      return lines
    })
  }

  draw(lines: Line[], left: number, top: number, style: Style): void {
    for (const [index, line] of lines.entries()) {
      const y = top + index * lineHeight(style) + style.size * BASELINE
      let x = left
      for (const { text, font, width } of inDrawingOrder(line)) {
        if (text.trim()) this.use(font, style).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' })
        x += width
      }
    }
  }

  private measure(word: string, style: Style): Run[] {
    return byFont(word, style.isBold ? BOLD : REGULAR).map((run) => ({
      ...run,
      width: this.use(run.font, style).widthOfString(run.text),
    }))
  }

  private use(font: Font, { size }: Style): PDFKit.PDFDocument {
    return this.pdf.font(fontFile(font)).fontSize(size)
  }
}
