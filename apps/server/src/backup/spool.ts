import { randomUUID } from 'node:crypto'
import { open, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { DRAFT_SUFFIX } from '../data-folder/atomic-write'
import type { ArchiveFile } from './archive'

export interface Spool {
  add(file: ArchiveFile): Promise<void>
  files(): AsyncIterable<ArchiveFile>
  close(): Promise<void>
}

/** Holds files on the disk under no name, so that even a crash leaves no copy of them behind. */
export async function openSpool(folder: string): Promise<Spool> {
  const path = join(folder, randomUUID() + DRAFT_SUFFIX)
  const handle = await open(path, 'ax+', 0o600)
  await rm(path)
  const sizes = new Map<string, number>()
  return {
    async add({ name, bytes }) {
      await handle.appendFile(bytes)
      sizes.set(name, bytes.length)
    },
    async *files() {
      let position = 0
      for (const [name, size] of sizes) {
        yield { name, bytes: (await handle.read(Buffer.alloc(size), 0, size, position)).buffer }
        position += size
      }
    },
    close: () => handle.close(),
  }
}
