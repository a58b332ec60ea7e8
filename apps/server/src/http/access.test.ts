/** Generated from the route table and the command list, so a new route or command is tried without being added here. */
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { COMMAND_ACCESS, COMMAND_TYPES } from '@venue-door/protocol'
import { sql } from 'kysely'
import { afterAll, describe, expect, test } from 'vitest'
import { BAN, jpeg, startTestServer } from '../../test/harness'
import { uploadPhoto } from '../../test/photos'
import { INCIDENT, INSPECTION, sampleCommands, sampleInput } from '../../test/samples'

const server = await startTestServer()
afterAll(() => server.close())

const SECRET = 'Quillfeather'
const ACCESS_ERRORS = ['unauthenticated', 'forbidden', 'account_disabled']

/** What each kind of caller is told, for each access rule; `null` is let through to the handler. */
const ANSWERS = {
  public: { nobody: null, guard: null, disabled: null, uploader: null, supervisor: null },
  uploader: { nobody: 'unauthenticated', guard: null, disabled: 'account_disabled', uploader: null, supervisor: null },
  guard: {
    nobody: 'unauthenticated',
    guard: null,
    disabled: 'account_disabled',
    uploader: 'forbidden',
    supervisor: null,
  },
  supervisor: {
    nobody: 'unauthenticated',
    guard: 'forbidden',
    disabled: 'account_disabled',
    uploader: 'forbidden',
    supervisor: null,
  },
  'signed-link': Object.fromEntries(
    ['nobody', 'guard', 'disabled', 'uploader', 'supervisor'].map((who) => [who, 'unauthenticated']),
  ),
}

async function staff() {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const disabled = await server.addGuard(supervisor, { role: 'supervisor' })
  await server.updateGuard(disabled, { active: false })
  return { nobody: server.nobody, guard, disabled, uploader: supervisor.uploader, supervisor }
}

async function ownRecords(author) {
  const records = {
    warning: server.command('ban.raise', { ...BAN, kind: 'warning', patronName: SECRET }),
    inspection: server.command('inspection.record', { ...INSPECTION, officerName: SECRET }),
    incident: server.command('incident.record', { ...INCIDENT, description: SECRET }),
    ban: server.command('ban.raise', { ...BAN, patronName: SECRET }),
    entry: server.entry({ fullName: SECRET, hasIdPhoto: true, hasFacePhoto: true }),
  }
  await author.push(...Object.values(records))
  return records
}

const owner = await server.addVenue({ name: SECRET })
const ownersGuard = await server.addGuard(owner, { displayName: SECRET })
const records = await ownRecords(ownersGuard)
const activeBan = await server.addBan(owner, { patronName: SECRET })
const [storedPath, pendingPath] = [1, 2].map((n) => `${owner.venueId}/entries/${records.entry.localId}/${n}.jpg`)
await uploadPhoto(server, ownersGuard, storedPath, await jpeg())
const ownedIds = [owner.venueId, ownersGuard.id, activeBan.id, ...Object.values(records).map(({ localId }) => localId)]
const targets = ownedIds.map((id, index) => ({ id, photoPath: index % 2 ? storedPath : pendingPath }))

/** Every row, in any table, that belongs to the venue. */
async function ownersRows() {
  const tables = await server.db.introspection.getTables()
  const selects = tables.map(({ name }) => sql`select to_jsonb(row) as row from ${sql.table(name)} as row`)
  const { rows } = await sql`select row::text from (${sql.join(selects, sql` union all `)}) as rows
    where coalesce(row->>'venue_id', row->>'account_id', row->>'incident_id', row->>'id') = any(${ownedIds}::text[])
    order by 1`.execute(server.db)
  return rows
}

describe.each(server.routes.map((route) => [`${route.method} ${route.path}`, route]))('%s', (_, route) => {
  test('lets in exactly whom its access rule names', async () => {
    for (const [who, caller] of Object.entries(await staff())) {
      const reply = await caller.send(route, { params: { id: crypto.randomUUID() }, body: route.body && {} })
      const error = reply.statusCode === 200 ? null : reply.json().error
      expect(ACCESS_ERRORS.includes(error) ? error : null, who).toBe(ANSWERS[route.access][who])
      expect(reply.statusCode, who).not.toBe(500)
    }
  })

  test("neither shows nor changes anything for another venue's supervisor", async () => {
    const stranger = await server.addVenue()
    const before = await ownersRows()
    expect(JSON.stringify(before)).toContain(SECRET)
    for (const target of targets) {
      const reply = await stranger.send(route, sampleInput(route, target))
      expect(reply.statusCode).not.toBe(500)
      expect(reply.body).not.toContain(SECRET)
      expect(reply.body).not.toContain('/photos/file')
    }
    expect(await ownersRows()).toEqual(before)
  })
})

describe.each(COMMAND_TYPES)('command %s', (type) => {
  test('is applied for exactly whom its access rule names', async () => {
    const { guard, disabled, supervisor } = await staff()
    async function isApplied(sender) {
      const recordId = (await ownRecords(sender))[type.split('.')[0]]?.localId
      const { results } = await sender.push(server.command(type, sampleCommands(recordId)[type]))
      return results[0].status === 'applied'
    }
    const access = COMMAND_ACCESS[type]
    expect(await isApplied(supervisor)).toBe(true)
    expect(await isApplied(guard)).toBe(access !== 'supervisor')
    expect(await isApplied(guard.uploader)).toBe(access !== 'supervisor')
    expect(await isApplied(disabled.uploader)).toBe(access === 'uploader')
  })

  test("changes nothing for another venue's supervisor", async () => {
    const stranger = await server.addVenue()
    const before = await ownersRows()
    for (const id of ownedIds) {
      const command = server.command(type, sampleCommands(id)[type])
      const { results } = await stranger.push(command, { ...command, localId: id })
      expect(results[0].status).toBe('recordId' in command.data ? 'refused' : 'applied')
    }
    expect(await ownersRows()).toEqual(before)
  })
})

test('every route is declared in the protocol', async () => {
  const folder = join(import.meta.dirname, '../../../../packages/protocol/src/routes')
  const modules = await Promise.all(readdirSync(folder).map((file) => import(join(folder, file))))
  const declared = modules.flatMap((module) => Object.values(module))
  expect(server.routes.filter((route) => !declared.includes(route))).toEqual([])
})

test('a route that does not say who may call it stops the server from starting', async () => {
  const features = [{ plugin: (app) => void app.get('/open-door', async () => 'hello') }]
  const { database, context } = server
  await expect(startTestServer({ database, dataDir: context.dataDir, features })).rejects.toThrow(
    'GET /open-door does not say who may call it',
  )
})
