/** The product as a venue installs it: from `npm pack`'s tarball, outside the checkout, with no install scripts. */
import { type ChildProcess, execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { loginRoute } from '@venue-door/protocol/routes/auth'
import { exportLinkRoute } from '@venue-door/protocol/routes/exports'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { DEMO_SUPERVISOR } from '../../apps/server/src/demo'
import { SAMPLES_PATH } from '../../apps/server/src/demo/samples-page'
import { call } from '../../apps/server/test/cli'
import { version } from '../../package.json'

const ROOT = join(import.meta.dirname, '../..')
const PASSWORD = 'a made-up password'
const home = mkdtempSync(join(tmpdir(), 'venue-door-package-'))
// npm and Vitest point these at the checkout, whose modules would hide any that the package lacks.
const inherited = Object.entries(process.env).filter(
  ([name]) => !/^(NODE_PATH|NODE_ENV|WEB_DIR|VENUE_DOOR_DATA|DATABASE_URL|npm_config_local_prefix)$/.test(name),
)
const env = { ...Object.fromEntries(inherited), DEMO_PASSWORD: PASSWORD, BACKUP_PASSPHRASE: PASSWORD }
let server: ChildProcess | undefined
let url: string

async function run(cwd: string, command: string, ...args: string[]): Promise<string> {
  return (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout
}

function serveDemo(): Promise<string> {
  // In a process group of its own, since npx puts a shell between itself and the server.
  const child = spawn('npx', ['--no', 'venue-door', 'serve', '--demo', '--port', '0'], {
    cwd: home,
    env,
    detached: true,
  })
  server = child
  return new Promise((resolve, reject) => {
    let output = ''
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk
        const printed = /running at (\S+)\n/.exec(output)?.[1]
        if (printed) resolve(printed)
      })
    }
    child.on('close', () => {
      server = undefined
      reject(new Error(`The server did not start: ${output}`))
    })
  })
}

async function get(path: string): Promise<string> {
  const reply = await fetch(new URL(path, url))
  expect(reply.status, path).toBe(200)
  return reply.text()
}

beforeAll(async () => {
  await run(ROOT, 'npm', 'run', '-s', 'build')
  await run(ROOT, 'npm', 'pack', '--ignore-scripts', '--pack-destination', home)
  const [tarball] = readdirSync(home)
  writeFileSync(join(home, 'package.json'), '{}')
  await run(home, 'npm', 'install', '--ignore-scripts', '--no-audit', '--fetch-retries=5', `./${tarball}`)
  url = await serveDemo()
})

afterAll(async () => {
  if (server?.pid) await Promise.all([once(server, 'close'), process.kill(-server.pid, 'SIGKILL')])
  rmSync(home, { recursive: true, force: true })
})

test('it is healthy', async () => {
  expect(JSON.parse(await get('/health'))).toEqual({ status: 'ok' })
})

test('it serves every file of the web app', async () => {
  const linked = [...(await get('/')).matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path]) => path)
  const icons = JSON.parse(await get('/manifest.json')).icons.map(({ src }) => src)
  const offline = [...(await get('/service-worker.js')).matchAll(/\burl"?:\s*"([^"]+)"/g)].map(([, path]) => path)
  for (const kind of [/\.js$/, /\.ttf$/, /\.wasm$/]) expect(offline).toContainEqual(expect.stringMatching(kind))
  for (const path of new Set([...linked, ...icons, ...offline])) await get(path)
})

test("the demo's supervisor signs in and exports a PDF, and the sample IDs are drawn", async () => {
  const body = { email: DEMO_SUPERVISOR, password: PASSWORD, deviceId: 'desk' }
  const { accessToken } = await call(url, '', loginRoute, { body })
  expect(JSON.stringify(await call(url, accessToken, venueRoute))).toContain('The Lantern Room')
  const pdf = await call(url, accessToken, exportLinkRoute, { body: { kind: 'bans-pdf' } })
  expect(await get(pdf.url)).toMatch(/^%PDF-.*%%EOF/s)
  expect(await get(SAMPLES_PATH)).toMatch(/<(img|svg)/)
})

test('its other commands reach the running server', async () => {
  await run(home, 'npx', '--no', 'venue-door', 'backup', 'demo.age', '--data', 'data-demo')
  expect(readdirSync(home)).toContain('demo.age')
})

test('it knows its version', async () => {
  expect(await run(home, 'npx', '--no', '--', 'venue-door', '--version')).toBe(`${version}\n`)
})
