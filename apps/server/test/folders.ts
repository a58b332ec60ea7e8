import { mkdtempSync } from 'node:fs'
import { readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll } from 'vitest'

/** Call at the top of a test file. The function that it returns names a new path each time. */
export function scratchPaths(): () => string {
  const root = mkdtempSync(join(tmpdir(), 'venue-door-test-'))
  let count = 0
  afterAll(() => rm(root, { recursive: true, force: true }))
  return () => join(root, String(count++))
}

/** Every file under a folder, to show that nothing in it has changed. */
export async function contentsOf(folder: string): Promise<Record<string, string>> {
  const contents: Record<string, string> = {}
  for (const name of await readdir(folder, { recursive: true })) {
    contents[name] = await readFile(join(folder, name), 'base64').catch(() => 'folder')
  }
  return contents
}
