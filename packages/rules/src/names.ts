/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
}
const PASSPORT_SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' }

const APOSTROPHES = /['`´‘’ʻʼ′]/g
// Accents, Hebrew and Arabic vowel points, and invisible formatting. Other scripts' marks are letters of the name.
const IGNORED_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u0640|\p{Cf}/gu
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/u

/** Trying word orders is exponential, and no real name needs more. */
const MAX_WORDS_TO_REORDER = 8
const MAX_WORDS_TO_REORDER_WITH_TYPO = 5

function respell(text: string, spellings: Record<string, string>): string {
  return text.replace(/[^ -~]/g, (letter) => spellings[letter] ?? letter)
}

/** A name's words, without case, accents or punctuation. */
export function nameWords(name: string): string[] {
  const bare = name.replace(APOSTROPHES, '').normalize('NFKD').toLowerCase().replace(IGNORED_MARKS, '')
  return respell(bare, PLAIN_LETTERS).normalize('NFC').split(SEPARATORS).filter(Boolean)
}

function passportWords(name: string): string[] {
  return nameWords(respell(name.normalize('NFC').toLowerCase(), PASSPORT_SPELLINGS))
}

const without = (words: readonly string[], index: number): string[] => words.filter((_, other) => other !== index)

/** Whether `ahead` followed by `leading` can spell the same as `trailing`, each list in any order. */
function spellAlike(ahead: string, leading: readonly string[], trailing: readonly string[]): boolean {
  if (trailing.length === 0) return ahead === '' && leading.length === 0
  return trailing.some((word, index) => {
    if (trailing.indexOf(word) < index) return false
    if (ahead.startsWith(word)) return spellAlike(ahead.slice(word.length), leading, without(trailing, index))
    return word.startsWith(ahead) && spellAlike(word.slice(ahead.length), without(trailing, index), leading)
  })
}

function sameWords(a: readonly string[], b: readonly string[]): boolean {
  if (a.length === 0 || b.length === 0) return false
  if (a.join('') === b.join('')) return true
  if (Math.max(a.length, b.length) <= MAX_WORDS_TO_REORDER) return spellAlike('', a, b)
  return [...a].sort().join(' ') === [...b].sort().join(' ')
}

/** Ignores case, accents, punctuation, spacing and word order. Anagrams are different names. */
export function sameName(a: string, b: string): boolean {
  return sameWords(nameWords(a), nameWords(b))
}

function hasOneMoreWord(longer: readonly string[], shorter: readonly string[]): boolean {
  return longer.length > 2 && longer.some((_, index) => sameWords(without(longer, index), shorter))
}

/** One letter changed, added, dropped or swapped with its neighbour. */
function oneTypoApart(a: string, b: string): boolean {
  let at = 0
  while (at < a.length && a[at] === b[at]) at++
  const restAlike = (skipA: number, skipB: number): boolean => a.slice(at + skipA) === b.slice(at + skipB)
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && restAlike(2, 2)
  return restAlike(1, 1) || restAlike(1, 0) || restAlike(0, 1) || swapped
}

function spellings(words: readonly string[]): string[] {
  if (words.length < 2 || words.length > MAX_WORDS_TO_REORDER_WITH_TYPO) return [words.join('')]
  return words.flatMap((word, index) => spellings(without(words, index)).map((rest) => word + rest))
}

function hasTypoOf(a: readonly string[], b: readonly string[]): boolean {
  const target = b.join('')
  return spellings(a).some((spelling) => oneTypoApart(spelling, target))
}

/** A word added or dropped with two still shared, one typo, or a passport's spelling. */
export function nearlySameName(first: string, second: string): boolean {
  const [a, b] = [nameWords(first), nameWords(second)]
  if (a.length === 0 || b.length === 0) return false
  return (
    hasOneMoreWord(a, b) ||
    hasOneMoreWord(b, a) ||
    hasTypoOf(a, b) ||
    hasTypoOf(b, a) ||
    sameWords(passportWords(first), passportWords(second))
  )
}

/** Tom Brisk and Thomas Brisk. */
export function shareWordAndInitial(first: string, second: string): boolean {
  const [a, b] = [nameWords(first), nameWords(second)]
  return a.some((shared, index) => {
    if (shared.length < 2 || !b.includes(shared)) return false
    const initials = without(b, b.indexOf(shared)).map((word) => word.codePointAt(0))
    return without(a, index).some((word) => initials.includes(word.codePointAt(0)))
  })
}
