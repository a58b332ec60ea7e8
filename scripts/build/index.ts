/** Builds the server and the web app into dist/, each only when its sources have changed. */
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { dependencies } from '../../package.json'
import { copyFonts } from './fonts'
import { buildWeb } from './web'

const SHARED_INPUTS = ['packages', 'scripts/build', 'package-lock.json']
const NOT_INPUT = /^(node_modules|\.expo|android|ios|dist)$|\.(test\.ts|tsbuildinfo)$/

function filesIn(path: string): string[] {
  if (path.endsWith('.json')) return [path]
  return readdirSync(path, { withFileTypes: true })
    .filter(({ name }) => !NOT_INPUT.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(path, entry.name)) : [join(path, entry.name)]))
}

async function buildIfStale(name: string, source: string, make: (outDir: string) => Promise<unknown>): Promise<void> {
  const hash = createHash('sha256')
  for (const file of [source, ...SHARED_INPUTS].flatMap(filesIn)) hash.update(file).update(readFileSync(file))
  const [outDir, stampFile, stamp] = [join('dist', name), join('dist', `${name}.stamp`), hash.digest('hex')]
  if (existsSync(outDir) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return
  console.error(`Building ${outDir}…`)
  for (const path of [stampFile, outDir]) rmSync(path, { recursive: true, force: true })
  await make(outDir)
  writeFileSync(stampFile, stamp)
}

await buildIfStale('server', 'apps/server/src', async (outdir) => {
  await build({
    entryPoints: { cli: 'apps/server/src/cli.ts', 'face-worker': 'apps/server/src/faces/worker/face-worker.ts' },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  })
  await copyFonts(outdir)
})
await buildIfStale('web', 'apps/phone', buildWeb)
