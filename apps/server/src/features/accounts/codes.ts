import { createHash, randomInt } from 'node:crypto'
import { CODE_HOURS, Refusal } from '@venue-door/protocol'
import type { Session } from '@venue-door/protocol/routes/auth'
import { HOUR_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import type { Db, Tables } from '../../db/tables'
import { recordAudit } from '../audit/record-audit'
import { writeVenue } from '../venue/write-venue'
import { readGuard } from './guards'
import { hashPassword, setPasswordHash } from './passwords'
import { startSession } from './sessions'
import { forgetFailures } from './throttle'

export interface IssuedCode {
  code: string
  expiresAt: string
}

type CodeRow = Tables['oneTimeCodes']

/** No 0, O, 1, I or L, since codes are read aloud and typed. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789'

function hashOf(code: string): string {
  const bare = code.toUpperCase().replace(/[^A-Z0-9]/g, '')
  return createHash('sha256').update(bare).digest('base64url')
}

export async function issueCode(
  { db, now }: { db: Db; now: string },
  use: Pick<CodeRow, 'purpose' | 'accountId'>,
  groupCount: number,
): Promise<IssuedCode> {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('')
  const code = Array.from({ length: groupCount }, group).join('-')
  const expiresAt = instantAfter(now, CODE_HOURS * HOUR_MS)
  await db
    .insertInto('oneTimeCodes')
    .values({ ...use, hash: hashOf(code), expiresAt })
    .execute()
  return { code, expiresAt }
}

export function findCode(context: Context, code: string): Promise<CodeRow | undefined> {
  return context.db
    .selectFrom('oneTimeCodes')
    .selectAll()
    .where('hash', '=', hashOf(code))
    .where('expiresAt', '>', context.now())
    .executeTakeFirst()
}

/** An invite, or a password reset. It replaces the guard's earlier code. */
export async function issuePasswordCode(write: { db: Db; now: string }, guardId: string): Promise<IssuedCode> {
  const { accountId } = await readGuard(write.db, guardId)
  await write.db.deleteFrom('oneTimeCodes').where('accountId', '=', accountId).execute()
  return issueCode(write, { purpose: 'password', accountId }, 3)
}

/** For the command line, where whoever owns the server rescues a locked-out supervisor. */
export async function issueResetCodeByEmail(context: Context, email: string): Promise<IssuedCode> {
  const guard = await context.db
    .selectFrom('guards')
    .innerJoin('accounts', 'accounts.id', 'guards.accountId')
    .select(['guards.id', 'venueId', 'active'])
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst()
  if (!guard) throw new Refusal('not_found', 'No account has that e-mail address', 'email')
  if (!guard.active) throw new Refusal('account_disabled', 'That account is disabled. A supervisor can enable it')
  return writeVenue(context, guard.venueId, async (write) => {
    await recordAudit(write, { guardId: null, action: 'guard.reset_password', recordId: guard.id })
    return issuePasswordCode(write, guard.id)
  })
}

export async function redeemCode(
  context: Context,
  { code, password, deviceId }: { code: string; password: string; deviceId: string },
): Promise<Session & { email: string }> {
  const unusable = new Refusal('invalid', 'That code is wrong, used or expired. Ask for a new one', 'code')
  const { hash, accountId } = (await findCode(context, code)) ?? {}
  if (!hash || !accountId) throw unusable
  const passwordHash = await hashPassword(password)
  return context.db.transaction().execute(async (db) => {
    const used = await db.deleteFrom('oneTimeCodes').where('hash', '=', hash).returning('hash').executeTakeFirst()
    if (!used) throw unusable
    const { guardId, email } = await db
      .selectFrom('accounts')
      .innerJoin('guards', 'guards.accountId', 'accounts.id')
      .select(['guards.id as guardId', 'email'])
      .where('accounts.id', '=', accountId)
      .executeTakeFirstOrThrow()
    await setPasswordHash(db, accountId, passwordHash)
    await forgetFailures({ db }, email)
    return { ...(await startSession(context, guardId, deviceId, db)), email }
  })
}
