import { boundsAlong, type Look, type Page, type RecognisedText, type Region, rotate, turned } from '@venue-door/ocr'
import type { PrintLine } from '../reading'
import { lettersAndDigits, plainCapitals } from '../text'

/** A quick look first. The later ones cost more, and are kept for lines that matter. */
const LOOKS: readonly Look[] = [
  { model: 'skim', heightPx: 32, stretch: 1.15, margin: 0.05, crop: 1 },
  { model: 'recognise', heightPx: 32, stretch: 1.5, margin: 0.15, crop: 0.92 },
  { model: 'recognise', heightPx: 48, stretch: 1.45, margin: 0.1, crop: 0.8 },
]
/** The confidence left in a character that two equally good looks read differently. */
const DISPUTED = 0.5
/** How sure a look must be of another digit to dispute one. */
const RIVAL = 0.7

export type Recognise = (line: Region, look: Look) => Promise<RecognisedText>

const keyOf = ({ text }: RecognisedText): string => lettersAndDigits(plainCapitals(text))

export function meanConfidence({ confidences }: RecognisedText): number {
  return confidences.reduce((sum, confidence) => sum + confidence, 0) / Math.max(1, confidences.length)
}

const countNameGaps = ({ text }: RecognisedText): number => text.split(/(?<=[A-Z]{3}) (?=[A-Z]{3}|[A-Z](?: |$))/).length

/** Three looks of one length vote on each character. */
function outvoted(best: RecognisedText, second: RecognisedText, third: RecognisedText): RecognisedText {
  const votes = best.confidences.map((_, at) => {
    // A filler may stand in for a letter that was lost.
    const isLostLetter = second.text[at] === '<' && /[^KCSZ]/.test(best.text.charAt(at))
    const winner = second.text[at] === third.text[at] && !isLostLetter ? second : best
    const character = winner.text.charAt(at)
    const backers = [best, second, third].filter(({ text }) => text[at] === character)
    const hasRivalDigit = [best, second, third].some(
      ({ text, confidences }) => text[at] !== character && /\d/.test(text.charAt(at)) && (confidences[at] ?? 0) > RIVAL,
    )
    const isDisputed = backers.length === 1 || (/\d/.test(character) && hasRivalDigit)
    return {
      character,
      confidence: isDisputed ? DISPUTED : Math.max(...backers.map(({ confidences }) => confidences[at] ?? 0)),
    }
  })
  return {
    text: votes.map(({ character }) => character).join(''),
    confidences: votes.map(({ confidence }) => confidence),
  }
}

/** The reading that most looks agree on or, without agreement, the surest and fullest. */
function settle(all: readonly RecognisedText[]): RecognisedText {
  // A zone's fillers are often read as letters, so a look that saw them is the better one.
  const withFillers = all.filter(({ text }) => text.includes('<<'))
  const looks = withFillers.length > 0 ? withFillers : all
  const votes = (look: RecognisedText) => looks.filter((other) => keyOf(look) && keyOf(other) === keyOf(look)).length
  const longest = Math.max(1, ...looks.map((look) => keyOf(look).length))
  const merit = (look: RecognisedText) => meanConfidence(look) + (0.5 * keyOf(look).length) / longest
  const score = (look: RecognisedText) => votes(look) + merit(look) + (look === all[0] ? 0 : 0.03)
  const best = looks.reduce((a, b) => (score(b) > score(a) ? b : a))
  if (votes(best) > 1) {
    // A space between names is lost far more often than invented.
    const spaced =
      looks.find((look) => keyOf(look) === keyOf(best) && countNameGaps(look) > countNameGaps(best)) ?? best
    return { ...spaced, confidences: spaced.confidences.map(Math.sqrt) }
  }
  const rivals = looks.filter((look) => look !== best && look.text.length === best.text.length)
  const [second, third] = rivals
  if (second && third) return outvoted(best, second, third)
  const isDisputed = (at: number) =>
    /\d/.test(best.text.charAt(at)) &&
    rivals.some(
      ({ text, confidences }) =>
        /\d/.test(text.charAt(at)) && text[at] !== best.text[at] && (confidences[at] ?? 0) > RIVAL,
    )
  // A character that another look read the same way is as sure as the surer of them.
  const surest = (confidence: number, at: number): number =>
    Math.max(
      confidence,
      ...rivals.map(({ text, confidences }) => (text[at] === best.text[at] ? (confidences[at] ?? 0) : 0)),
    )
  return {
    ...best,
    confidences: best.confidences.map((confidence, at) => (isDisputed(at) ? DISPUTED : surest(confidence, at))),
  }
}

/** A line of the page, and what each look at it has read. */
export class PageLine {
  readonly looks: RecognisedText[] = []
  private nextLook: Promise<RecognisedText> | undefined

  constructor(
    readonly region: Region,
    private readonly pageAngle: number,
    private readonly recognise: Recognise,
  ) {}

  get aspect(): number {
    return this.region.width / this.region.height
  }

  get box(): NonNullable<PrintLine['box']> {
    return boundsAlong(this.region, this.pageAngle)
  }

  get read(): RecognisedText {
    return this.looks.length > 0 ? settle(this.looks) : { text: '', confidences: [] }
  }

  get isAgreed(): boolean {
    return new Set(this.looks.map(keyOf)).size < this.looks.length
  }

  /** The same row from `left` to `right`, not yet read. */
  spanning(left: number, right: number): PageLine {
    const { x, width } = this.box
    const shift = rotate((left + right) / 2 - x - width / 2, 0, this.region.angle)
    const region = { ...this.region, x: this.region.x + shift.x, y: this.region.y + shift.y, width: right - left }
    return new PageLine(region, this.pageAngle, this.recognise)
  }

  /** Gives a core that would stand idle a head start. The look counts only once `lookAgain` asks for it. */
  lookAhead(): void {
    const look = LOOKS[this.looks.length]
    this.nextLook ??= look && this.recognise(this.region, look)
    // Nobody may ever ask.
    this.nextLook?.catch(() => undefined)
  }

  async lookAgain(): Promise<void> {
    this.lookAhead()
    if (this.nextLook) this.looks.push(await this.nextLook)
    this.nextLook = undefined
  }
}

const LINES_AHEAD = 2

export function lookAt(lines: readonly PageLine[], likelyNext: readonly PageLine[] = []): Promise<unknown> {
  // Longest first, so that the cores finish together.
  const looks = [...lines].sort((a, b) => b.aspect - a.aspect).map((line) => line.lookAgain())
  for (const line of likelyNext.slice(0, LINES_AHEAD)) line.lookAhead()
  return Promise.all(looks)
}

const SAMPLE_LINES = 4
const CLEARLY_UPRIGHT = 0.88

/** The page's lines from top to bottom, the right way up. A few are read to tell which way that is. */
export async function uprightLines(page: Page, recognise: Recognise): Promise<PageLine[]> {
  const tryOut = async (regions: Region[], angle: number) => {
    const lines = regions.map((region) => new PageLine(region, angle, recognise))
    const sample = lines
      .filter(({ aspect }) => aspect > 3.5 && aspect < 14)
      .sort((a, b) => b.region.height - a.region.height)
      .slice(0, SAMPLE_LINES)
    lines.sort((a, b) => a.box.y - b.box.y)
    await lookAt(
      sample,
      lines.filter((line) => line.aspect > 2 && !sample.includes(line)),
    )
    const confidence = sample.reduce((sum, line) => sum + meanConfidence(line.read), 0) / Math.max(1, sample.length)
    return { lines, confidence }
  }
  const asFound = await tryOut(page.lines, page.angle)
  if (asFound.confidence > CLEARLY_UPRIGHT) return asFound.lines
  const turnedOver = await tryOut(page.lines.map(turned), page.angle + Math.PI)
  return turnedOver.confidence > asFound.confidence ? turnedOver.lines : asFound.lines
}
