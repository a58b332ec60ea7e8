#!/usr/bin/env node
// The installed command. Without it, an unbuilt install has no command, and npx looks for one in the registry instead.
import { existsSync } from 'node:fs'

const built = new URL('../dist/server/cli.js', import.meta.url)

if (existsSync(built)) {
  await import(built.href)
} else {
  console.error(
    'Venue Door is not built. In a checkout, run `npm run build`. An install from a git URL builds it only if npm ' +
      'may run scripts: install it again without --ignore-scripts, or install a tarball from `npm pack`.',
  )
  process.exitCode = 1
}
