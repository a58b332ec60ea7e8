import { createHash } from 'node:crypto'
import { LIMITS, Refusal } from '@venue-door/protocol'
import { DAY_MS, MINUTE_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'

const FIRST_WAIT_MS = 15_000
const LONGEST_WAIT_MS = 15 * MINUTE_MS
export const FAILURES_KEPT_MS = DAY_MS

/** Hashed, since people type passwords into the e-mail field. */
const keyOf = (...parts: string[]): string => createHash('sha256').update(parts.join('\n')).digest('base64url')

export async function forgetFailures({ db }: Pick<Context, 'db'>, email: string): Promise<void> {
  await db
    .deleteFrom('loginFailures')
    .where('key', 'like', `${keyOf(email).replaceAll('_', '\\_')}%`)
    .execute()
}

async function attempt(context: Context, email: string, address: string, check: () => Promise<boolean>) {
  const { db } = context
  const now = context.now()
  const freeTries = new Map<string, number>([
    [keyOf(email), LIMITS.wrongPasswordsPerAccount],
    [keyOf(email) + keyOf(address), LIMITS.wrongPasswordsPerAddress],
  ])
  const keys = [...freeTries.keys()]
  const failures = await db
    .selectFrom('loginFailures')
    .selectAll()
    .where('key', 'in', keys)
    .where('lastAt', '<=', instantAfter(now, MINUTE_MS))
    .execute()
  for (const { key, count, lastAt } of failures) {
    const excess = count - (freeTries.get(key) ?? 0)
    const waitMs = excess < 0 ? 0 : Math.min(FIRST_WAIT_MS * 2 ** excess, LONGEST_WAIT_MS)
    const seconds = Math.ceil((Date.parse(lastAt) + waitMs - Date.parse(now)) / 1_000)
    if (waitMs === 0 || seconds <= 0) continue
    const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} seconds`
    throw new Refusal('slow_down', `Too many wrong passwords. Try again in ${wait}`)
  }

  if (await check()) {
    if (failures.length > 0) await db.deleteFrom('loginFailures').where('key', 'in', keys).execute()
    return true
  }
  await db
    .insertInto('loginFailures')
    .values(keys.map((key) => ({ key, count: 1, lastAt: now })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ count: row('loginFailures.count', '+', 1), lastAt: now })),
    )
    .execute()
  return false
}

const lastAttempts = new Map<string, Promise<unknown>>()

/**
 * Runs a password check, unless the account has had too many wrong ones. Other accounts at the same address are never
 * slowed. An account's attempts take turns, so a burst of guesses cannot all start before the first is counted.
 */
export async function throttled(
  context: Context,
  { email, address }: { email: string; address: string },
  check: () => Promise<boolean>,
): Promise<boolean> {
  const run = (): Promise<boolean> => attempt(context, email, address, check)
  const turn = (lastAttempts.get(email) ?? Promise.resolve()).then(run, run)
  lastAttempts.set(email, turn)
  try {
    return await turn
  } finally {
    if (lastAttempts.get(email) === turn) lastAttempts.delete(email)
  }
}
