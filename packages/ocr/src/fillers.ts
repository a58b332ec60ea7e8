import { type Glyph, pitchOf } from './word-gaps'

/** The letters that a filler is read as, and the odds of a filler above which they are one. */
const LIKELY_FILLER: Record<string, number> = { K: 0.05, C: 0.15, S: 0.15, Z: 0.15 }
/** Letters this many pitches apart have lost a character between them. */
const WIDEST_STEP = 1.65

/**
 * A machine-readable zone's row with its fillers put back. The recogniser drops `<` or reads it as a letter, but
 * the row's fixed pitch shows where one is missing.
 */
export function withFillers(read: readonly Glyph[]): Glyph[] {
  const pitch = pitchOf(read)
  const glyphs = read.map((glyph) =>
    glyph.filler > (LIKELY_FILLER[glyph.character] ?? 1) ? { ...glyph, character: '<' } : glyph,
  )
  return glyphs.flatMap((glyph, at) => {
    const previous = glyphs[at - 1]
    const steps =
      previous && /^[A-Z<]{2}$/.test(previous.character + glyph.character) ? (glyph.x - previous.x) / pitch : 0
    const lost = Math.max(0, Math.ceil(steps - WIDEST_STEP))
    return [...Array.from({ length: lost }, () => ({ ...glyph, character: '<' })), glyph]
  })
}
