import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { brotliCompressSync } from 'node:zlib'
import { ErrorBody, LIMITS, PROTOCOL_HEADER } from '@venue-door/protocol'
import { loginRoute, logoutRoute } from '@venue-door/protocol/routes/auth'
import { reportErrorsRoute } from '@venue-door/protocol/routes/diagnostics'
import { entriesRoute } from '@venue-door/protocol/routes/entries'
import { sql } from 'kysely'
import { afterAll, describe, expect, test } from 'vitest'
import { jpeg, PASSWORD, START, startTestServer } from '../../test/harness'
import { uploadUrl } from '../../test/photos'
import { migrate } from '../db/migrate'

const webDir = await mkdtemp(join(tmpdir(), 'web-'))
const BUNDLE = '/js/app-0123456789abcdef0123456789abcdef.js'
await mkdir(join(webDir, 'js'))
await writeFile(join(webDir, 'index.html'), '<title>Door</title>')
await writeFile(join(webDir, BUNDLE), 'start()')
await writeFile(join(webDir, `${BUNDLE}.br`), brotliCompressSync('start()'))

let logged = ''
const logStream = { write: (line) => (logged += line) }
const server = await startTestServer({ webDir, logLevel: 'debug', logStream, trustProxy: true })
const { app } = server
const guard = await server.addVenue()
const authorization = `Bearer ${guard.session.accessToken}`
afterAll(() => Promise.all([server.close(), rm(webDir, { recursive: true })]))

describe('refusals', () => {
  const push = (payload, headers = {}) => ({
    method: 'POST',
    url: '/sync/push',
    payload,
    headers: { authorization, 'content-type': 'application/json', ...headers },
  })
  test.each([
    ['an unknown address', { url: '/nowhere' }, 404, /nothing at this address/],
    ['an unknown method', { method: 'DELETE', url: '/entries' }, 404, /nothing at this address/],
    ['a broken address', { url: '/entries/%E0%A4%A' }, 400, /could not be read/],
    ['broken JSON', push('{"commands": ['), 400, /valid JSON/],
    ['an empty body', push(''), 400, /valid JSON/],
    ['a form', push('a=b', { 'content-type': 'application/x-www-form-urlencoded' }), 400, /application\/json/],
    ['a huge body', push(' '.repeat(LIMITS.jsonBodyBytes + 1)), 413, /4 MB/],
    ['too many commands', push({ commands: Array(501).fill({}) }), 400, /at most 500/],
    ['an old app', push({ commands: [] }, { [PROTOCOL_HEADER]: '0' }), 426, /too old/],
    ['a newer app', push({ commands: [] }, { [PROTOCOL_HEADER]: '99' }), 503, /server is older/],
    ['a night that is no date', { url: '/entries?night=2026-02-30', headers: { authorization } }, 400, /real date/],
    ['a made-up cursor', { url: '/entries?cursor=WyJhIiwiYiJd', headers: { authorization } }, 400, /cursor/],
  ])('%s gets an error body that names the cause', async (_, request, status, message) => {
    const reply = await app.inject(request)
    expect(reply.statusCode).toBe(status)
    expect(ErrorBody.parse(reply.json()).message).toMatch(message)
  })

  test('invalid input names its field', async () => {
    const body = { email: guard.email, password: PASSWORD, deviceId: '' }
    await expect(server.nobody.call(loginRoute, { body })).rejects.toMatchObject({ code: 'invalid', field: 'deviceId' })
  })

  test('a flood from one address is slowed, while its door work goes on', async () => {
    const logout = () => server.nobody.send(logoutRoute, { body: { refreshToken: '' } })
    for (let count = 0; count < LIMITS.anonymousCallsPerMinute; count++) expect((await logout()).statusCode).toBe(200)
    const reply = await logout()
    expect([reply.statusCode, reply.json().error]).toEqual([429, 'slow_down'])
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0)
    expect((await guard.push(server.entry())).results[0].status).toBe('applied')
  })

  test('a database from a newer release is refused', async () => {
    await sql`insert into kysely_migration values ('999-future', ${START})`.execute(server.db)
    await expect(migrate(server.db)).rejects.toThrow(/newer Venue Door.*999-future/)
  })
})

describe('the web app', () => {
  test.each(['/', '/setup', '/entries', '/bans/new'])('a browser that opens %s gets the page', async (url) => {
    const reply = await app.inject({ url, headers: { accept: 'text/html,*/*', 'accept-encoding': 'br, gzip' } })
    expect([reply.statusCode, reply.body]).toEqual([200, '<title>Door</title>'])
    expect(reply.headers['cache-control']).toBe('no-cache')
  })

  test('a hashed file is sent precompressed, and cached for good', async () => {
    const { headers } = await app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'gzip, br' } })
    expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') })
    expect(headers['content-type']).toContain('javascript')
    expect((await app.inject({ url: BUNDLE })).body).toBe('start()')
    expect((await app.inject({ url: '/js/gone.js' })).statusCode).toBe(404)
  })

  test('pages are isolated and confined to this server, and only HTTPS is pinned', async () => {
    const { headers } = await app.inject({ url: '/' })
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';")
    expect(headers['content-security-policy']).not.toMatch(/upgrade-insecure|https:|\*/)
    expect(headers['cross-origin-opener-policy']).toBe('same-origin')
    expect(headers['cross-origin-embedder-policy']).toBe('require-corp')
    expect(headers['strict-transport-security']).toBeUndefined()
    const proxied = await app.inject({ url: '/', headers: { 'x-forwarded-proto': 'https' } })
    expect(proxied.headers['strict-transport-security']).toMatch(/max-age/)
  })
})

test('logs and error reports hold no patron data, search text, tokens or links', async () => {
  const planted = { fullName: 'Zebedee Plantagenet', dob: '1987-06-05', idNumber: 'ZP998877' }
  const entry = server.entry({ ...planted, hasIdPhoto: true })
  await guard.push(entry)
  const url = await uploadUrl(guard, `${guard.venueId}/entries/${entry.localId}/1.jpg`)
  await app.inject({ method: 'PUT', url, payload: await jpeg() })
  await guard.call(entriesRoute, { query: { q: planted.fullName } })
  await app.inject({ url: `/${planted.idNumber}?q=${planted.dob}` })
  await app.inject({ url: `/${planted.idNumber}%` })
  await app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    payload: planted.fullName,
  })
  await server.nobody.send(loginRoute, { body: { email: guard.email, password: PASSWORD, deviceId: 'a' } })

  await sql`create function fail() returns trigger language plpgsql as
    $$ begin raise exception E'%\n    at %', new.full_name, new.id_number; end $$`.execute(server.db)
  await sql`create trigger fail before insert on entries for each row execute function fail()`.execute(server.db)
  await expect(guard.push(server.entry(planted))).rejects.toMatchObject({
    message: 'Something went wrong on the server',
  })
  server.context.log.error(new Error(planted.fullName))

  const report = { kind: 'crash', at: START, errorName: 'TypeError', code: null, frames: [{ line: 1, column: 2 }] }
  const reports = [{ ...report, platform: 'web', appVersion: '0.1.0', message: planted.fullName }]
  await guard.call(reportErrorsRoute, { body: { reports } })
  const stored = await server.db.selectFrom('errorReports').selectAll().execute()
  expect(stored).toMatchObject([{ ...report, deviceId: guard.deviceId }])

  expect(logged).toContain('"route":"/entries"')
  expect(logged).toContain('"code":"P0001"')
  for (const secret of [...Object.values(planted), 'Zebedee', 'eyJ', PASSWORD, guard.email]) {
    expect(logged + JSON.stringify(stored)).not.toContain(secret)
  }
})
