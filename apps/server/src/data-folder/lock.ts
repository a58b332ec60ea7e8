/** The operating system's own file locks: a dead process releases its lock, and a stalled one never loses it. */
import { open } from 'node:fs/promises'
import { tryLock, waitForLock } from 'fs-native-extensions'
import { writeFileAtomically } from './atomic-write'
import { readTextIfPresent } from './files'
import { type Entry, pathIn } from './layout'

export type Unlock = () => Promise<void>

/** `null` where someone else holds it. */
export async function lockFile(path: string, { shared = false } = {}): Promise<Unlock | null> {
  const file = await open(path, 'a+', 0o600)
  if (tryLock(file.fd, { shared })) return () => file.close()
  await file.close()
  return null
}

/** Processes that start together all get the text that the first of them made. */
export async function readOrCreate(
  dataDir: string,
  entry: Entry,
  make: () => string | Promise<string>,
): Promise<string> {
  const lock = await open(pathIn(dataDir, 'creationLock'), 'a+', 0o600)
  try {
    await waitForLock(lock.fd)
    const existing = await readTextIfPresent(pathIn(dataDir, entry))
    if (existing !== null) return existing
    const text = await make()
    await writeFileAtomically(pathIn(dataDir, entry), text)
    return text
  } finally {
    await lock.close()
  }
}
