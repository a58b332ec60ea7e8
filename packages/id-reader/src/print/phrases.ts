import { PHRASES, type Phrase } from '../documents/labels'
import { lettersAndDigits } from '../text'

export interface Span {
  start: number
  end: number
}

export interface FoundPhrase extends Span {
  phrase: Phrase
}

const LOOK_ALIKES: Record<string, string> = { 0: 'O', 1: 'I', L: 'I', 5: 'S', 8: 'B' }

/** Text without spaces or punctuation and with look-alikes made equal, since recognisers confuse all three. */
export const skeletonOf = (text: string): string =>
  lettersAndDigits(text).replace(/[01L58]/g, (character) => LOOK_ALIKES[character] ?? character)

const allowedErrors = (length: number): number => (length < 7 ? 0 : length < 11 ? 1 : length < 15 ? 2 : 3)

/** Where `wanted` ends if it starts at `start`, allowing longer phrases a few wrong, lost or extra letters. */
export function matchAt(skeleton: string, start: number, wanted: string): { end: number; errors: number } | null {
  if (skeleton.startsWith(wanted, start)) return { end: start + wanted.length, errors: 0 }
  const allowed = allowedErrors(wanted.length)
  const opensAlike = skeleton[start] === wanted[0] || skeleton[start + 1] === wanted[1] || skeleton[start] === wanted[1]
  if (allowed === 0 || !opensAlike || skeleton.length - start < wanted.length - allowed) return null
  const read = skeleton.slice(start, start + wanted.length + allowed)
  let lacking = 0
  for (const letter of wanted) if (!read.includes(letter) && ++lacking > allowed) return null
  let edits = Array.from({ length: read.length + 1 }, (_, at) => at)
  for (const letter of wanted) {
    const next = [(edits[0] ?? 0) + 1]
    for (let at = 0; at < read.length; at++) {
      const swap = (edits[at] ?? 0) + Number(read[at] !== letter)
      next.push(Math.min(swap, (edits[at + 1] ?? 0) + 1, (next[at] ?? 0) + 1))
    }
    if (Math.min(...next) > allowed) return null
    edits = next
  }
  const errors = Math.min(...edits)
  return { end: start + edits.indexOf(errors), errors }
}

const SKELETONS = PHRASES.map((phrase) => ({ phrase, wanted: skeletonOf(phrase.text) }))

/** A label starts a word, or follows a field's number as in "4bEXP" and "15SEX". */
const WORD_START = /(?:^|[^A-Z\d'])(?:\d\d?|\d ?[A-D]|\d{4,})?$/
/** A short label ends its word, or runs into a value that no name could hold: "SEXF", "EYESBRO", "DLB1234567". */
const WORD_END = /^(?:$|[^A-Z']|[A-Z]\d|NONE|(?:BR[ON]|BL[UKN]|GR[NY]|HAZ)\b)/
const TAKES_ONE_LETTER = /^(?:SEX|CLASS)$/
const SHORT_LABEL = 8

/** "NO. MY142866" does not start with the label NOM, and neither "28LD51455" nor "44719021D" holds ID. */
function takesFromNumber(label: string, before: string, read: string, after: string): boolean {
  const runsIntoDigits = /^[A-Z]?\d/.test(after)
  if (label.length > 2) return runsIntoDigits && /\. [A-Z]$/.test(read) && label !== 'DOB'
  // 16 and 17 are the field numbers of HT and WT.
  const followsDigits = /(?!1[67])\d\d$/.test(before)
  if (/\d/.test(read)) return followsDigits
  return runsIntoDigits && (followsDigits || (/^[A-Z]+$/.test(read) && read !== label))
}

function standsAlone({ text: label }: Phrase, line: string, { start, end }: Span): boolean {
  const read = line.slice(start, end)
  if (read.replace(/[^A-Z]/g, '').length < lettersAndDigits(label).length / 2) return false
  if (label.length >= SHORT_LABEL + 2) return true
  // "A NO" and "N O'NEIL" are not the label "NO", but "DL N 123" is DLN.
  if (
    label.length <= 3 &&
    line.charAt(end) !== ':' &&
    !(label.length === 3 && /^ \d/.test(line.slice(end))) &&
    /[A-Z\d] +[A-Z\d]/.test(read) &&
    /^[A-Z]+$/.test(lettersAndDigits(read))
  )
    return false
  const after = line.slice(end)
  if (takesFromNumber(label, line.slice(0, start), read, after)) return false
  if (/\d$/.test(read) && /^\d/.test(after) && !/\d/.test(label)) return false
  const endsWord = WORD_END.test(after) || (TAKES_ONE_LETTER.test(label) && /^[A-Z]\b/.test(after))
  return WORD_START.test(line.slice(0, start)) && (endsWord || label.length >= SHORT_LABEL)
}

/** The labels and headings in a line, outside the spans already `taken`. Longer phrases win over those inside them. */
export function findPhrases(line: string, taken: readonly Span[]): FoundPhrase[] {
  const positions = [...line.matchAll(/[A-Z\d]/g)].map(({ index }) => index)
  const skeleton = skeletonOf(line)
  const candidates: (FoundPhrase & { score: number })[] = []
  positions.forEach((start, at) => {
    const startsWord = WORD_START.test(line.slice(0, start))
    for (const { phrase, wanted } of SKELETONS) {
      const match = (startsWord || skeleton.startsWith(wanted, at)) && matchAt(skeleton, at, wanted)
      if (!match) continue
      const span = { start, end: (positions[match.end - 1] ?? start) + 1 }
      // "DRIVER LICENCE NO" is first of all a label.
      const score = wanted.length - 2.5 * match.errors + (phrase.meaning === 'number' && !match.errors ? 6 : 0)
      if (standsAlone(phrase, line, span)) candidates.push({ ...span, phrase, score })
    }
  })
  const found: FoundPhrase[] = []
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    const isFree = ({ start, end }: Span) => candidate.end <= start || candidate.start >= end
    if (taken.every(isFree) && found.every(isFree)) found.push(candidate)
  }
  return found
}
