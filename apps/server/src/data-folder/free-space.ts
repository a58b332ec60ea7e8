import { statfs } from 'node:fs/promises'

/** Kept free for the database, which must never meet a full disk. */
export const RESERVE_BYTES = 200 * 1024 * 1024

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder)
  return bavail * bsize
}

export async function isLowOnSpace(folder: string): Promise<boolean> {
  return (await freeBytes(folder)) < RESERVE_BYTES
}
