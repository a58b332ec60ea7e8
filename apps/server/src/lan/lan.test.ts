import { X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import { checkServerIdentity, connect, createServer } from 'node:tls'
import { expect, onTestFinished, test } from 'vitest'
import { scratchPaths } from '../../test/folders'
import { createAuthority, issueServerCertificate } from './authority'
import { chooseAddress, pinnedAuthority } from './pinned-name'
import { startTrustServer } from './trust-server'

const newPath = scratchPaths()

/** A real handshake on loopback, by a client that trusts the authority and believes that it is calling `name`. */
async function handshake(authority, name) {
  const server = createServer(await issueServerCertificate({ ...authority, name }, Date.now())).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const socket = connect({
    host: '127.0.0.1',
    port: server.address().port,
    ca: authority.cert,
    checkServerIdentity: (_host, certificate) => checkServerIdentity(name, certificate),
  })
  const outcome = await once(socket, 'secureConnect').then(
    () => 'trusted',
    (error) => error.message,
  )
  socket.destroy()
  server.close()
  return outcome
}

test.each(['192.168.1.20', 'door.local'])(
  'an authority for %s vouches for that, and for nothing else',
  async (name) => {
    const authority = await createAuthority(name, Date.now())
    expect(await handshake(authority, name)).toBe('trusted')
    for (const other of ['bank.example', 'printer.local', '192.168.1.21']) {
      expect(await handshake(authority, other)).toMatch(/subtree violation/)
    }
  },
)

test('the first name is pinned, and a change is refused with the way out', async () => {
  const dataDir = newPath()
  await mkdir(dataDir)
  for (const name of ['local', 'https://door.local', '<b>.local', '192.168.1', '::1']) {
    await expect(pinnedAuthority(dataDir, name)).rejects.toThrow(/--lan needs/)
  }
  const first = await pinnedAuthority(dataDir, 'Door.local')
  expect(await pinnedAuthority(dataDir, undefined)).toEqual(first)
  await expect(pinnedAuthority(dataDir, '10.0.0.2')).rejects.toThrow(/know this server as door.local.*authority.json/)
})

test('the address is chosen only where there is no doubt', () => {
  const on = (...addresses) => addresses.map((address) => ({ address }))
  const usual = { lo: on('127.0.0.1'), docker0: on('172.17.0.1'), eth0: on('fe80::1', '192.168.1.20') }
  expect(chooseAddress(usual)).toBe('192.168.1.20')
  expect(() => chooseAddress({ ...usual, wlan0: on('10.0.0.2') })).toThrow(/192.168.1.20, 10.0.0.2/)
  expect(() => chooseAddress({ eth0: on('203.0.113.5') })).toThrow(/no address on a private network/)
})

test('the set-up page offers the certificate and the app, and nothing else', async () => {
  const authority = await createAuthority('127.0.0.1', Date.now())
  const trust = await startTrustServer(authority, { host: '127.0.0.1', port: 0, appUrl: 'https://127.0.0.1:8080' })
  onTestFinished(trust.close)
  const page = await (await fetch(trust.pageUrl)).text()
  const bytes = Buffer.from(await (await fetch(`${trust.pageUrl}/venue-door.crt`)).arrayBuffer())
  expect(bytes).toEqual(new X509Certificate(authority.cert).raw)
  expect(page).toContain(new X509Certificate(bytes).fingerprint256.replaceAll(':', ' '))
  expect(page).toContain('href="https://127.0.0.1:8080"')
  expect((await fetch(`${trust.pageUrl}/health`)).status).toBe(404)
})
