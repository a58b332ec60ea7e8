import { execSync } from 'node:child_process'
import { join, relative } from 'node:path'
import { generateSW } from 'workbox-build'
import { buildReaderAssets } from './reader-assets'

const APP_DIR = 'apps/phone'

export async function buildWeb(outDir: string): Promise<void> {
  execSync(`npx expo export --platform web --output-dir ${relative(APP_DIR, outDir)}`, {
    cwd: APP_DIR,
    // Progress goes to stderr: `npm pack` prints its result on stdout.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  await buildReaderAssets(outDir)
  // A new version waits until the app is next opened, so it never reloads in the middle of a check.
  await generateSW({
    globDirectory: outDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo files the fonts and SQLite.
    globIgnores: [],
    swDest: join(outDir, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  })
}
