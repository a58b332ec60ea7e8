/** What outside programs rely on, called as they would call it: over a socket, with nothing optional. */
import { randomUUID } from 'node:crypto'
import { decodeJwt } from 'jose'
import { afterAll, expect, test } from 'vitest'
import { PASSWORD, START, startTestServer } from '../../test/harness'

const server = await startTestServer({ port: 0 })
afterAll(() => server.close())

async function call(path, token?, body?) {
  const headers = { ...(token && { authorization: `Bearer ${token}` }), 'content-type': 'application/json' }
  const reply = await fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
  expect(reply.status).toBe(200)
  return reply.json()
}

test('sign in, push, and read the venue and the log', async () => {
  const { email, venueId } = await server.addVenue()
  await call('/health')
  const { accessToken } = await call('/auth/login', null, { email, password: PASSWORD, deviceId: 'door-1' })
  expect(decodeJwt(accessToken)).toMatchObject({ venueId, role: 'supervisor' })

  const patron = { method: 'photo', fullName: 'Jordan Vale', dob: '1999-04-12', idNumber: 'X4471902' }
  const commands = [
    { type: 'counter.change', data: { delta: -1 } },
    { type: 'entry.record', data: { ...patron, outcome: 'allowed' } },
    { type: 'entry.record', data: { outcome: 'denied', denyReason: 'No ID' } },
    { type: 'counter.change', data: { delta: 1 } },
  ].map((command) => ({ ...command, localId: randomUUID(), at: '2026-07-20T12:00:00Z' }))
  const { results } = await call('/sync/push', accessToken, { commands })
  expect(results).toEqual(commands.map(({ localId }) => ({ localId, status: 'applied' })))

  expect(await call('/venue', accessToken)).toMatchObject({ id: venueId, minAge: 18, occupancy: 2 })
  const allowed = { ...patron, localId: commands[1].localId, at: START, outcome: 'allowed' }
  expect(await call('/entries', accessToken)).toMatchObject({ items: [{ denyReason: 'No ID' }, allowed], next: null })
  expect((await call('/entries?night=2026-07-20&q=x447', accessToken)).items).toMatchObject([allowed])
  expect((await call('/entries?night=&q=&cursor=', accessToken)).items).toHaveLength(2)
  expect((await call('/entries?night=2026-07-19', accessToken)).items).toEqual([])
  expect((await call('/sync/pull', accessToken, {})).changes.entries.rows).toHaveLength(2)
})

test('/openapi.json describes every route and every command', async () => {
  const { paths } = await call('/openapi.json')
  for (const { path, method, summary } of server.routes) {
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
    expect(operation).toMatchObject({ summary, responses: { 200: {}, default: {} } })
  }
  const { commands } = paths['/sync/push'].post.requestBody.content['application/json'].schema.properties
  const entry = commands.items.anyOf.find(({ title }) => title === 'entry.record')
  expect(entry.properties.data.required).toEqual(['outcome'])
  expect(Object.keys(paths['/photos/file'].put.requestBody.content)).toEqual(['application/octet-stream'])
})
