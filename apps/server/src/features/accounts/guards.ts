import { randomUUID } from 'node:crypto'
import { type Guard, Refusal } from '@venue-door/protocol'
import type { Selectable } from 'kysely'
import { found } from '../../db/found'
import type { Db, Tables } from '../../db/tables'
import { afterPosition, type PullSource } from '../sync/pull-source'
import type { VenueWrite } from '../venue/write-venue'

export type GuardRow = Selectable<Tables['guards']>

export interface NewGuard
  extends Pick<Guard, 'displayName' | 'role'>,
    Partial<Pick<Guard, 'licenceNo' | 'licenceExpiry' | 'securityFirm' | 'numberWorn'>> {
  email: string
  /** From `hashPassword`. An invited guard has none until they redeem their code. */
  passwordHash?: string
}

export async function addGuard(
  { db, venueId, version }: VenueWrite,
  { email, passwordHash, ...details }: NewGuard,
): Promise<Guard> {
  const id = randomUUID()
  const account = await db
    .insertInto('accounts')
    .values({ id, email: email.toLowerCase(), passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!account) throw new Refusal('conflict', 'That e-mail address already has an account', 'email')
  return db
    .insertInto('guards')
    .values({ ...details, id, accountId: id, venueId, version })
    .returningAll()
    .executeTakeFirstOrThrow()
}

export function readGuard(db: Db, guardId: string): Promise<GuardRow> {
  return db.selectFrom('guards').selectAll().where('id', '=', guardId).executeTakeFirstOrThrow()
}

export function requireGuard(db: Db, venueId: string, guardId: string): Promise<GuardRow> {
  return found('guard', db.selectFrom('guards').selectAll().where('venueId', '=', venueId).where('id', '=', guardId))
}

export function updateGuard(
  { db, version }: VenueWrite,
  guardId: string,
  changes: Partial<GuardRow>,
): Promise<GuardRow> {
  return db
    .updateTable('guards')
    .set({ ...changes, version })
    .where('id', '=', guardId)
    .returningAll()
    .executeTakeFirstOrThrow()
}

export async function emailOf(db: Db, { accountId }: GuardRow): Promise<string> {
  return (await db.selectFrom('accounts').select('email').where('id', '=', accountId).executeTakeFirstOrThrow()).email
}

export const guardSource: PullSource<'guards'> = {
  rows: (scope) => afterPosition(scope.db.selectFrom('guards').selectAll(), scope).execute(),
}
