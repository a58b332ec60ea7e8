import { countryOf, ISSUERS, type Issuer, subdivisionIssuer } from '../documents/issuers'
import { STREET_LINE } from '../documents/words'
import { lettersAndDigits } from '../text'
import type { Line } from './lines'
import { matchAt, skeletonOf } from './phrases'

/** The last line of an address, with the state's code in the first group that matched. */
const ADDRESS_ENDS: Record<string, RegExp> = {
  US: /[A-Z][ ,.]*([A-Z]{2})[ ,.]*\d{5}(?:[ -]?\d{4})?$/,
  AU: /(?:^|[A-Z][ ,.]*)(ACT|NSW|NT|QLD|SA|TAS|VIC|WA)[ ,.]*\d{4}$|\d{4} ?(ACT|NSW|NT|QLD|SA|TAS|VIC|WA)$/,
  CA: /([A-Z]{2})[ ,.)]*[A-Z]\d[A-Z] ?\d[A-Z]\d$/,
}

/** Wording that only one country's cards have. Each counts once. */
const US_WORDING = [/LICENSE/, /\d ?[LI1]BS?\b|\bWGT|\bWT\b/, /\d['’] ?-? ?\d\d?["”]/, /DLN\b|\dEYES|\d EYES/]

/** Anything less could be a person called Georgia, or a street. */
const ENOUGH_EVIDENCE = 3
/** No holder's name stands at the top, this much larger than the rest. */
const TITLE_SIZE = 1.6
const NAME_SKELETONS = ISSUERS.flatMap((issuer) => issuer.names.map((name) => ({ issuer, wanted: skeletonOf(name) })))
const HEADING_WORDS =
  /STATE|COMMONWEALTH|REINO|KONINKRIJK|GOVERNMENT|REPUBLI|DRIVER|DRIVING|LICEN|AUSTRALIA|USA|CARD|DVLA/
const HOLDERS_NAME = /^(?:[12]\W*[A-Z]|[LF]N)/

/** The issuers that a line names. "WEST VIRGINIA" does not also name Virginia. */
export function issuersNamedIn(text: string): { issuer: Issuer; length: number }[] {
  const skeleton = skeletonOf(text)
  const words = text.split(/[^A-Z]+/).map(skeletonOf)
  const found = NAME_SKELETONS.filter(({ wanted }) => {
    if (wanted.length < 6) return words.includes(wanted)
    // Short names differ from each other, and from people's, by a letter.
    if (wanted.length < 9) return skeleton.includes(wanted) || matchAt(skeleton, 0, wanted)?.end === skeleton.length
    return [...skeleton].some((_, start) => matchAt(skeleton, start, wanted))
  })
  const exact = found.filter(({ wanted }) => skeleton.includes(wanted))
  const best = exact.length > 0 && exact.some(({ wanted }) => wanted.length > skeleton.length - 3) ? exact : found
  return best
    .filter(({ wanted }) => !best.some((other) => other.wanted !== wanted && other.wanted.includes(wanted)))
    .map(({ issuer, wanted }) => ({ issuer, length: wanted.length }))
}

function evidenceIn(lines: readonly Line[]): Map<string, number> {
  const named = new Map<string, number>()
  const addressed = new Set<string>()
  const usualHeight = lines.map(({ box }) => box.height).sort((a, b) => a - b)[lines.length >> 1] ?? 0
  for (const [row, { text, box }] of lines.entries()) {
    const address = Object.entries(ADDRESS_ENDS).flatMap(([country, pattern]) => {
      const [, code, otherCode] = pattern.exec(text.trim()) ?? []
      return /\d{6}.*\d{4}|^(?:\d+[A-D]? ?)?(?:DL|ID|NO|LIC)/.test(text)
        ? []
        : (subdivisionIssuer([country], code ?? otherCode ?? '') ?? [])
    })
    for (const id of address) addressed.add(id)
    if (address.length > 0 || (STREET_LINE.test(text) && !/^\d[A-D]?\.|(?:19|20)\d\d.*(?:KINGDO|DVL?A)/.test(text)))
      continue
    if (HOLDERS_NAME.test(text)) continue
    for (const { issuer, length } of issuersNamedIn(text)) {
      const isAlone = lettersAndDigits(text).length < length + 3
      const isHeading = HEADING_WORDS.test(text) || (length > 8 && isAlone)
      const isTitle = isAlone && length > 3 && row < lines.length / 4 && box.height > TITLE_SIZE * usualHeight
      const weight = isTitle ? 4 : isHeading ? 3 : isAlone ? 2 : 1
      named.set(issuer.id, Math.max(weight, named.get(issuer.id) ?? 0))
    }
  }
  for (const id of addressed) named.set(id, (named.get(id) ?? 0) + 2)
  const wording = US_WORDING.filter((pattern) => lines.some(({ text }) => pattern.test(text))).length
  return named.set('US', (named.get('US') ?? 0) + wording)
}

/** Who issued the card, from its headings, its address and its wording; null where those are few or conflict. */
export function findIssuer(lines: readonly Line[]): Issuer | null {
  const evidence = evidenceIn(lines)
  const isSpeltLicence = lines.some(({ text }) => text.includes('LICENCE'))
  const ranked = ISSUERS.map((issuer) => {
    const country = countryOf(issuer.id)
    const own = evidence.get(issuer.id) ?? 0
    const shared = own > 0 && country !== issuer.id ? (evidence.get(country) ?? 0) : 0
    const spelling = own > 0 && isSpeltLicence ? (country === 'US' ? -2 : 1) : 0
    return { issuer, country, score: own + shared + spelling }
  }).sort((a, b) => b.score - a.score)
  const [best] = ranked
  const rival = ranked.find(({ country }) => country !== best?.country)
  return best && best.score >= ENOUGH_EVIDENCE && best.score > (rival?.score ?? 0) ? best.issuer : null
}
