/** The SQLSTATE of a database error. Its text is never shown or logged, since it quotes the data. */
export function sqlState(error: unknown): string | null {
  const isFromDatabase = error instanceof Error && 'severity' in error && 'code' in error
  return isFromDatabase ? String(error.code) : null
}

/** A bad value, a broken constraint or an oversized row: trying again would change nothing. */
export function isDataError(error: unknown): boolean {
  return /^(22|23|54)/.test(sqlState(error) ?? '')
}

export function isOutOfSpace(error: unknown): boolean {
  return error instanceof Error && 'code' in error && ['53100', 'ENOSPC', 'EDQUOT'].includes(String(error.code))
}
