import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'

export interface Font {
  /** Within its npm package. The build copies each into `fonts/` beside the server. */
  source: string
  script: RegExp
  isRightToLeft?: boolean
}

function noto(family: string, script: RegExp, style = '400Regular'): Font {
  const packageName = `noto-sans${family && `-${family.toLowerCase()}`}`
  return { source: `@expo-google-fonts/${packageName}/${style}/NotoSans${family}_${style}.ttf`, script }
}

const WESTERN = /[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Inherited}\u0020-\u036f\u2000-\u214f]/u
export const REGULAR = noto('', WESTERN)
export const BOLD = noto('', WESTERN, '700Bold')
export const OTHER_SCRIPTS: Font[] = [
  noto('SC', /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\uff00-\uffef]/u),
  noto('KR', /\p{sc=Hangul}/u),
  { ...noto('Arabic', /\p{scx=Arabic}/u), isRightToLeft: true },
  { ...noto('Hebrew', /\p{sc=Hebrew}/u), isRightToLeft: true },
  ...'Devanagari Bengali Gurmukhi Gujarati Tamil Telugu Kannada Malayalam Sinhala Thai Lao Khmer Myanmar Armenian Georgian Ethiopic'
    .split(' ')
    .map((script) => noto(script, new RegExp(`\\p{sc=${script}}`, 'u'))),
]

const files = new Map<Font, string>()

export function fontFile(font: Font): string {
  if (!files.has(font)) {
    const built = fileURLToPath(new URL(`fonts/${basename(font.source)}`, import.meta.url))
    files.set(font, existsSync(built) ? built : createRequire(import.meta.url).resolve(font.source))
  }
  return files.get(font) as string
}
