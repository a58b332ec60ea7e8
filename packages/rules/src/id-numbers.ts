const PLACEHOLDER = /^(0*|NA|NIL|NONE|NULL|UNKNOWN)$/
const LOOK_ALIKES: Record<string, string> = { O: '0', I: '1', S: '5', B: '8', Z: '2' }

/** An ID number without case, spaces or punctuation; `null` for an empty one or a placeholder, which never match. */
export function idNumberKey(idNumber: string | null | undefined): string | null {
  const key = (idNumber ?? '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
  return PLACEHOLDER.test(key) ? null : key
}

/** Equal for number keys that differ only in look-alike characters or leading zeros. */
export function lookAlikeKey(numberKey: string | null): string | null {
  return numberKey?.replace(/[OISBZ]/g, (letter) => LOOK_ALIKES[letter] ?? letter).replace(/^0+/, '') || null
}
