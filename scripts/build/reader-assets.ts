import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import { READER_FILES } from '../../apps/phone/src/platform/id-reading/worker-api'
import { readerBinaries } from './reader-files'

const WORKERS_DIR = join(import.meta.dirname, '../../apps/phone/src/platform/id-reading/workers')

/** Writes all that the web app reads IDs with into `<outDir>/reader/`: its workers, models and WebAssembly. */
export async function buildReaderAssets(outDir: string): Promise<void> {
  const readerDir = join(outDir, 'reader')
  await mkdir(readerDir, { recursive: true })
  const binaries = Object.entries(readerBinaries())
  for (const [name, bytes] of binaries) {
    await writeFile(join(readerDir, READER_FILES[name as keyof typeof READER_FILES]), bytes)
  }
  const workers = [READER_FILES.photoWorker, READER_FILES.codeWorker, READER_FILES.modelWorker]
  await build({
    entryPoints: workers.map((file) => join(WORKERS_DIR, file.replace(/js$/, 'ts'))),
    outdir: readerDir,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    define: { DOWNLOAD_BYTES: String(binaries.reduce((sum, [, bytes]) => sum + bytes.length, 0)) },
    logLevel: 'error',
  })
}
