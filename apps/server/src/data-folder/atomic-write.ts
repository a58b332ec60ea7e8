import { randomUUID } from 'node:crypto'
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'

export const DRAFT_SUFFIX = '.tmp'

type Contents = Uint8Array | string | AsyncIterable<Uint8Array>

async function flush(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags)
  await handle.sync().finally(() => handle.close())
}

export async function flushFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals renames itself.
  if (process.platform !== 'win32') await flush(path, 'r')
}

export async function flushTree(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name)
    await (entry.isDirectory() ? flushTree(path) : flush(path, 'r+'))
  }
  await flushFolder(folder)
}

async function writeFlushed(path: string, contents: Contents): Promise<void> {
  const file = await open(path, 'wx', 0o600)
  try {
    await writeFile(file, contents)
    await file.sync()
  } finally {
    await file.close()
  }
}

/** After a power cut the file is whole or absent, and once this resolves it is there. Only its owner can read it. */
export async function writeFileAtomically(path: string, contents: Contents): Promise<void> {
  const folder = dirname(resolve(path))
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 })
  const draft = `${path}.${randomUUID()}${DRAFT_SUFFIX}`
  try {
    await writeFlushed(draft, contents)
    await rename(draft, path)
  } catch (error) {
    await rm(draft, { force: true })
    throw error
  }
  await flushFolder(folder)
  // A new folder is itself an entry in its parent.
  for (let made = folder; firstMade && made.startsWith(firstMade); made = dirname(made))
    await flushFolder(dirname(made))
}
