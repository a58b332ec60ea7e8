import { randomUUID } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'
import type { Db } from '../../db/tables'

/** Keyboards differ in how they encode the same accented letter. */
const normalised = (password: string): string => password.normalize('NFKC')

/** Argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password), { memoryCost: 19_456, timeCost: 2, parallelism: 1 })
}

let decoyHash: Promise<string> | undefined

/** Takes as long with no hash, so that the time taken does not tell which e-mail addresses have accounts. */
export async function isRightPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID())
  return verify(passwordHash ?? (await decoyHash), normalised(password))
}

/** Ends every session of the account. Upload credentials live on, so no phone's unsent records are stranded. */
export async function setPasswordHash(db: Db, accountId: string, passwordHash: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set((account) => ({ passwordHash, tokenGeneration: account('tokenGeneration', '+', 1) }))
    .where('id', '=', accountId)
    .execute()
}
