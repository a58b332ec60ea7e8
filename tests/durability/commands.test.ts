import { once } from 'node:events'
import { readFile, stat, writeFile } from 'node:fs/promises'
import { get } from 'node:https'
import { join } from 'node:path'
import { loginRoute, redeemCodeRoute } from '@venue-door/protocol/routes/auth'
import { afterEach, expect, test } from 'vitest'
import { createAuthority, issueServerCertificate } from '../../apps/server/src/lan/authority'
import { call, killLeftovers, runCli, serve, setUpVenue } from '../../apps/server/test/cli'
import { scratchPaths } from '../../apps/server/test/folders'
import { postgresDatabases } from './databases'
import { openDoor } from './door'

const newPath = scratchPaths()
const newDatabase = await postgresDatabases()
afterEach(killLeftovers)

const failure = (reason: RegExp) => ({ code: 1, output: expect.stringMatching(reason) })

async function healthOverHttps(url: string, ca: string): Promise<number> {
  const [reply] = await once(get(`${url}/health`, { ca, agent: false }), 'response')
  return reply.resume().statusCode
}

test('an owner runs a venue, backs it up while it serves, moves it to PostgreSQL, and comes back by the nightly backup', async () => {
  const dataDir = newPath()
  const file = newPath()
  const env = { BACKUP_PASSPHRASE: 'four wet umbrellas' }
  const run = (args: string[], more = {}) => runCli([...args, '--data', dataDir], { env: { ...env, ...more } })
  const first = await serve(dataDir)
  const session = await setUpVenue(first.output())
  const door = openDoor(session)

  const control = join(dataDir, 'control.json')
  const stranger = await fetch(`http://127.0.0.1:${JSON.parse(await readFile(control, 'utf8')).port}`, {
    method: 'POST',
  })
  expect([stranger.status, (await stat(control)).mode & 0o777]).toEqual([403, 0o600])

  const [second, reset, another] = await Promise.all([
    run(['serve', '--port', '0']),
    run(['reset-password', 'Sam@example.test']),
    run(['add-venue']),
  ])
  expect(second).toEqual(failure(/Another Venue Door process/))
  expect(await setUpVenue(another.output, 'bea@example.test')).toMatchObject({ recoveryKey: null })

  const finish = door.rush(() => first.url)
  await door.untilMore(10)
  const beforeBackup = door.promised()
  const backedUp = run(['backup', file])
  await door.untilMore(150)
  expect((await backedUp).code).toBe(0)
  await finish()
  expect((await first.stop()).code).toBe(0)

  const onPostgres = { DATABASE_URL: await newDatabase() }
  expect(await run(['restore', file], onPostgres)).toEqual(failure(/already holds data/))
  expect((await run(['restore', file, '--replace'], onPostgres)).output).toMatch(/Decisions made between .* are lost/)
  const moved = await serve(dataDir, [], { env: onPostgres })
  await door.expectKept(moved.url, beforeBackup)
  await expect.poll(moved.output, { timeout: 30_000 }).toContain('backup made')
  await moved.stop()

  const nightly = /"path":"([^"]+)"/.exec(moved.output())?.[1] ?? ''
  const newComputer = newPath()
  const byKey = { env: { BACKUP_PASSPHRASE: session.recoveryKey ?? '' } }
  expect((await runCli(['restore', nightly, '--data', newComputer], byKey)).code).toBe(0)
  const last = await serve(newComputer)
  await door.expectKept(last.url, beforeBackup)
  const body = { code: reset.output.trim().split(/\s/).at(-1) ?? '', password: 'a new long password', deviceId: 'desk' }
  expect(await call(last.url, '', redeemCodeRoute, { body })).toMatchObject({ email: 'sam@example.test' })
})

test('the server contacts nothing but its database', async () => {
  const nodeOptions = ['--import', join(import.meta.dirname, 'watch-network.mjs')]
  const databaseUrl = await newDatabase()
  const server = await serve(newPath(), [], { nodeOptions, env: { DATABASE_URL: databaseUrl } })
  const door = openDoor(await setUpVenue(server.output()))
  await door.signInAgain(server.url)
  await door.upload(server.url, await door.push(server.url))
  await door.expectKept(server.url)
  const { output } = await server.stop()
  const places = new Set([...output.matchAll(/^contacted (.*)/gm)].map(([, place]) => place))
  expect(places).toEqual(new Set([new URL(databaseUrl).hostname, '127.0.0.1']))
})

test("the demo leaves DATABASE_URL alone, and HTTPS works from the built-in authority and from the venue's own", async () => {
  const dataDir = newPath()
  const env = { DATABASE_URL: 'never opened', DEMO_PASSWORD: 'a demo password' }
  const demo = await serve(dataDir, ['--demo'], { env })
  const body = { email: 'guard@demo.example', password: env.DEMO_PASSWORD, deviceId: 'phone' }
  expect((await call(demo.url, '', loginRoute, { body })).guard).toMatchObject({ role: 'guard', onDuty: true })
  await demo.stop()

  const lan = await serve(dataDir, ['--lan', '127.0.0.1', '--host', '127.0.0.1'])
  const { cert } = JSON.parse(await readFile(join(dataDir, 'keys/authority.json'), 'utf8'))
  expect(await healthOverHttps(lan.url, cert)).toBe(200)
  expect((await lan.stop()).code).toBe(0)

  const issuer = await createAuthority('127.0.0.1', Date.now())
  const pair = await issueServerCertificate(issuer, Date.now())
  const [certFile, keyFile] = [newPath(), newPath()]
  await Promise.all([writeFile(certFile, pair.cert), writeFile(keyFile, pair.key)])
  const own = await serve(dataDir, ['--cert', certFile, '--key', keyFile, '--host', '127.0.0.1'])
  expect(await healthOverHttps(own.url, issuer.cert)).toBe(200)
})

test('a backup folder that cannot be written to is reported at the start, and the door opens all the same', async () => {
  const file = newPath()
  await writeFile(file, '')
  const server = await serve(newPath(), ['--backups', join(file, 'backups')])
  expect(server.output()).toContain('No nightly backup can be made')
  expect((await fetch(`${server.url}/health`)).status).toBe(200)
})
