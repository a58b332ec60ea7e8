import { asLetters } from '../text'

/** Recognisers take the filler `<` for these. */
const FILLER_LIKE = /[KCSLXE]/

/** Mends a misread filler or a lost letter, where the printed page shows the word. */
function asPrinted(word: string, printed: ReadonlySet<string>): string[] {
  if (printed.has(word)) return [word]
  for (let at = 0; at < word.length; at++) {
    if (!FILLER_LIKE.test(word.charAt(at))) continue
    const parts = [word.slice(0, at), word.slice(at + 1)].filter(Boolean)
    if (parts.length > 0 && parts.every((part) => part.length > 1 && printed.has(part))) return parts
  }
  const lostLetter = (whole: string) => [...whole].some((_, at) => whole.slice(0, at) + whole.slice(at + 1) === word)
  return [[...printed].find((whole) => word.length > 2 && /^[A-Z]+$/.test(whole) && lostLetter(whole)) ?? word]
}

/** `FAMILY<NAME<<GIVEN<NAMES<<<<` as "GIVEN NAMES FAMILY NAME". */
export function nameInZone(field: string, printedWords: readonly string[]): string | null {
  const name = asLetters(field)
    .replace(/^<+/, '')
    .replace(/<<<.*|(?:<+[KC]+)*<*K{3,}.*/, '')
    .replace(/(<<.+?)<<.*/, '$1')
  if (!/^[A-Z][A-Z<]+$/.test(name)) return null
  const printed = new Set(printedWords)
  const [family = '', given = ''] = name.includes('<<') ? name.split('<<') : name.split(/<(.*)/)
  const words = `${given}<${family}`.split('<').filter(Boolean)
  return words.flatMap((word) => asPrinted(word, printed)).join(' ')
}
