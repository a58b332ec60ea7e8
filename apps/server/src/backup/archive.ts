import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import tar from 'tar-stream'

export interface ArchiveFile {
  name: string
  bytes: Buffer
}

export type Bytes = AsyncIterable<Uint8Array>

/** Takes the next file only once the reader has taken the last, so memory stays flat. */
export async function* packArchive(files: AsyncIterable<ArchiveFile>): Bytes {
  const pack = tar.pack()
  async function fill(): Promise<void> {
    for await (const { name, bytes } of files) {
      await new Promise<void>((resolve, reject) => {
        // The callback hears of each failure. Unheard on the entry too, one would end the process.
        pack.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject)
      })
    }
    pack.finalize()
  }
  const filled = fill().catch((error: Error) => pack.destroy(error))
  try {
    yield* pack as Bytes
  } finally {
    await filled
  }
}

/** Ends without an error only once all of `archive` has been read, which is when age has vouched for all of it. */
export async function* unpackArchive(archive: Bytes): AsyncGenerator<ArchiveFile> {
  const extract = tar.extract()
  const fed = pipeline(Readable.from(archive), extract as unknown as NodeJS.WritableStream).then(
    () => null,
    (error: Error) => error,
  )
  try {
    for await (const entry of extract) yield { name: entry.header.name, bytes: await buffer(entry as Bytes) }
    const failure = await fed
    if (failure) throw failure
  } catch (cause) {
    throw new Error('The backup is damaged or cut short.', { cause })
  }
}
