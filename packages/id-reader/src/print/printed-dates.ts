import { MONTH_STEMS } from '../documents/words'
import { asDigits, asLetters, countDigits } from '../text'

/** A date as printed, before anything is decided about its order or century. */
export interface PrintedDate {
  start: number
  end: number
  /** As printed: two digits or four. */
  year: string
  /** The month and the day or, where `isOrderOpen`, the middle and the first number. */
  month: number
  day: number
  isOrderOpen: boolean
  hasDots: boolean
}

const DIGIT = '[0-9OIL]'
const YEAR = `(?:[1I]9|2[0O])${DIGIT}{2}`
const PAIR = `${DIGIT}{2}`
const MARK = String.raw` ?[/.,\-–] ?`
const GAP = String.raw`[ /.,\-–]{0,3}`
const MONTH_WORD = '[A-Z0][A-Z015]{1,7}[A-Z]'
const MONTH_WORDS = `(?<words>${MONTH_WORD}(?:[ .]?/ ?${MONTH_WORD})?)`

/** Days and months have two digits on every card, so a single one means that the other was lost. */
const FORMS = [
  `(?<day>${PAIR})${GAP}${MONTH_WORDS}${GAP}(?<year>${YEAR})`,
  `(?<year>${YEAR})${GAP}${MONTH_WORDS}${GAP}(?<day>${PAIR})`,
  `(?<![A-Z])${MONTH_WORDS}${GAP}(?<day>${PAIR})[ ,.]{1,2}(?<year>${YEAR})`,
  `(?<year>${YEAR})${MARK}(?<month>${PAIR})${MARK}(?<day>${PAIR})`,
  `(?<day>${PAIR})(?:${MARK}| )(?<middle>${PAIR})(?:${MARK}| )?(?<year>${YEAR})`,
  `(?<!\\d)(?<day>${PAIR})(?<middle>${PAIR})(?:${MARK}| )(?<year>${YEAR})`,
  // One of the slashes, read as a 1.
  `(?<day>\\d\\d)(?=/...\\d{4}|1../)[/1](?<middle>\\d\\d)[/1](?<year>${YEAR})`,
  `(?<year>${YEAR}) (?<month>${PAIR}) (?<day>${PAIR})`,
  `(?<day>${PAIR})${GAP}${MONTH_WORDS}${GAP}(?<year>\\d\\d)`,
  `(?<day>\\d\\d)(?<mark>[/.-])(?<middle>\\d\\d)\\k<mark>(?<year>\\d\\d)`,
].map((form) => new RegExp(form, 'g'))

/** A date may touch a field's number, a long ID number or another date, but a stray digit makes it doubtful. */
const CLEAR_BEFORE = /(?:^|[^\d/-]|\D[/-]|^ ?[378]|D[O0]8|\d{5}|\d\d[/.-]\d\d[/.-]\d\d)$/
const CLEAR_AFTER = /^(?:$|[^\d/.-]|[/.-](?!\d)|4[A-D]|\d\d?[A-Z]{3}|\d\d[/.-]\d\d[/.-]\d\d)/

function monthIn(words: string): number {
  const months = asLetters(words)
    .split(/[ ./]+/)
    .map((word) => MONTH_STEMS.findIndex((stems) => stems.some((stem) => word.startsWith(stem))) + 1)
    .filter((month) => month > 0)
  return new Set(months).size === 1 ? (months[0] ?? 0) : 0
}

function dateAt(match: RegExpExecArray, text: string): PrintedDate | null {
  const { day = '', month, middle, words, year = '' } = match.groups ?? {}
  const [start, end] = [match.index, match.index + match[0].length]
  const numbers = day + (month ?? middle ?? '') + year
  const monthNumber = words ? monthIn(words) : Number(asDigits(month ?? middle ?? ''))
  if (monthNumber === 0 || monthNumber > 31 || countDigits(numbers) < numbers.length - 2) return null
  if (!CLEAR_BEFORE.test(text.slice(0, start)) || !CLEAR_AFTER.test(text.slice(end))) return null
  // In "JUL1/02/1990" or "DOB O1/02/1990" the letter may be a word's or the date's.
  if (/[A-Z]/.test(text.charAt(start)) && /[A-Z]/.test(text.charAt(start - 1)) && !/DOB$/.test(text.slice(0, start)))
    return null
  const [isOrderOpen, hasDots] = [middle !== undefined, /\..*\./.test(match[0])]
  return { start, end, year: asDigits(year), month: monthNumber, day: Number(asDigits(day)), isOrderOpen, hasDots }
}

/** Everything in a line of plain capitals that has the form of a date, whether or not the calendar has that day. */
export function findDates(text: string): PrintedDate[] {
  const dates: PrintedDate[] = []
  for (const form of FORMS) {
    form.lastIndex = 0
    for (let match = form.exec(text); match; match = form.exec(text)) {
      const date = dateAt(match, text)
      if (date && dates.every(({ start, end }) => date.end <= start || date.start >= end)) dates.push(date)
      else form.lastIndex = match.index + 1
    }
  }
  return dates
}
