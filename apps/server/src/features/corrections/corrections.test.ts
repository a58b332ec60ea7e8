import {
  banRoute,
  clearNamesakeRoute,
  correctBanRoute,
  decideBanRoute,
  pastBansRoute,
} from '@venue-door/protocol/routes/bans'
import { incidentRoute } from '@venue-door/protocol/routes/earlier'
import { correctEntryRoute, entriesRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { markReviewedRoute, reviewRoute } from '@venue-door/protocol/routes/review'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { matchBan } from '@venue-door/rules'
import { afterAll, expect, test } from 'vitest'
import { BAN, PATRON, startTestServer } from '../../../test/harness'
import { INCIDENT, INSPECTION } from '../../../test/samples'

const server = await startTestServer()
afterAll(() => server.close())

test('a corrected entry is found by its new name, keeps its trail, and recounts its night', async () => {
  const supervisor = await server.addVenue()
  const entry = server.entry()
  const params = { id: entry.localId }
  await supervisor.push(entry)
  const correct = (body) => supervisor.call(correctEntryRoute, { params, body: { reason: 'Misread', ...body } })
  const inside = async () => (await supervisor.call(venueRoute)).occupancy
  await expect(correct({ fullName: PATRON.fullName })).rejects.toThrow('Nothing was changed')
  await expect(correct({ dob: null })).rejects.toMatchObject({ field: 'dob' })
  await correct({ fullName: 'Jordan Gale' })
  expect((await supervisor.call(entriesRoute, { query: { q: 'gale' } })).items).toHaveLength(1)

  const { cursor } = await supervisor.pull()
  await correct({ outcome: 'denied', denyReason: 'Tapped by mistake' })
  expect(await inside()).toBe(0)
  expect((await supervisor.pull(cursor)).changes.counterEvents.removedIds).toEqual([entry.localId])
  await correct({ outcome: 'allowed' })
  expect(await inside()).toBe(1)
  expect((await supervisor.pull(cursor)).changes.counterEvents).toMatchObject({ rows: [{ delta: 1 }], removedIds: [] })

  const { corrections } = await supervisor.call(entryRoute, { params })
  expect(corrections).toHaveLength(3)
  expect(corrections[0]).toMatchObject({
    correctedBy: supervisor.id,
    reason: 'Misread',
    changes: [{ field: 'fullName', from: 'Jordan Vale', to: 'Jordan Gale' }],
  })
})

test.each(['entries', 'shiftEvents', 'corrections'])('the database itself refuses to delete from %s', async (table) => {
  await expect(server.db.deleteFrom(table).execute()).rejects.toThrow('not allowed')
})

test('"not this person" frees one ID from one ban, and never the banned ID itself', async () => {
  const supervisor = await server.addVenue()
  const { id } = await server.addBan(supervisor)
  const clear = (body) => supervisor.call(clearNamesakeRoute, { params: { id }, body })
  const banned = { fullName: 'RORY FLINT', dob: BAN.patronDob, idNumber: 'a-123' }
  await expect(clear(banned)).rejects.toThrow('own ID')
  await expect(clear(PATRON)).rejects.toThrow('does not flag')
  const namesake = { ...banned, idNumber: 'Z900' }
  const ban = await clear(namesake)
  expect([namesake, banned, { ...banned, idNumber: 'Z901' }].map((patron) => matchBan(patron, ban))).toEqual([
    null,
    'same',
    'same',
  ])
})

test('a corrected ban reaches phones, and stays findable once lifted or ended', async () => {
  const supervisor = await server.addVenue()
  const ban = await server.addBan(supervisor)
  await server.addBan(supervisor, { patronName: 'Kit Lorne', endsAt: '2026-07-19' })
  const params = { id: ban.id }
  const { cursor } = await supervisor.pull()
  const correct = (changes) =>
    supervisor.call(correctBanRoute, { params, body: { ...ban, reason: 'Typo', ...changes } })
  await expect(correct({ endsAt: '2025-01-01' })).rejects.toMatchObject({ field: 'endsAt' })
  await correct({ idNumber: 'B456' })
  expect((await supervisor.pull(cursor)).changes.bans.rows).toMatchObject([{ idNumber: 'B456' }])
  await supervisor.call(decideBanRoute, { params, body: { decision: 'lift' } })
  await expect(correct({ idNumber: 'C7' })).rejects.toThrow('already lifted')
  const past = async (q) => (await supervisor.call(pastBansRoute, { query: { q } })).items.map(({ status }) => status)
  expect([await past('b456'), await past('lorne')]).toEqual([['lifted'], ['expired']])
  expect((await supervisor.call(banRoute, { params })).corrections).toHaveLength(1)
})

test('Review lists each cause and nothing else, and a new cause brings a record back', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const override = server.entry({ flags: ['expired'], overridden: ['expired'] })
  const other = { fullName: 'Mara Quill', idNumber: 'Q1' }
  await guard.push(override, server.entry(other), server.entry({ ...other, editedAwayBanIds: [crypto.randomUUID()] }))
  await server.updateGuard(guard, { active: false })
  await guard.uploader.push(
    server.entry(other),
    server.command('counter.change', { delta: -1 }),
    server.command('inspection.record', INSPECTION),
  )
  const listed = async () =>
    (await supervisor.call(reviewRoute)).items.map(({ kind, causes }) => `${kind} ${causes}`).sort()
  const rest = ['count guard_disabled', 'entry edited_away', 'entry guard_disabled', 'inspection guard_disabled']
  expect(await listed()).toEqual([...rest, 'entry overridden'].sort())
  await supervisor.call(markReviewedRoute, { params: { id: override.localId } })
  expect(await listed()).toEqual(rest)
  await supervisor.push(server.command('ban.raise', { ...BAN, idNumber: PATRON.idNumber }, '2026-07-20T11:00:00Z'))
  expect(await listed()).toContain('entry overridden,admitted_while_banned')
})

test('a correction that turns an admission into a banned one puts it in Review', async () => {
  const supervisor = await server.addVenue()
  const ban = await server.addBan(supervisor)
  const misread = server.entry({ fullName: 'Kit Lorne', idNumber: 'K1' })
  await supervisor.push(server.entry(), misread)
  await supervisor.call(correctEntryRoute, {
    params: { id: misread.localId },
    body: { idNumber: BAN.idNumber, reason: 'Misread' },
  })
  await supervisor.call(correctBanRoute, { params: ban, body: { ...ban, idNumber: PATRON.idNumber, reason: 'Typo' } })
  expect((await supervisor.call(reviewRoute)).items.map(({ causes }) => causes)).toEqual([
    ['admitted_while_banned'],
    ['admitted_while_banned'],
  ])
})

test("a disabled guard's note on an incident is marked, and its Review item opens the incident", async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  const incident = server.command('incident.record', INCIDENT)
  await guard.push(incident)
  await server.updateGuard(guard, { active: false })
  await guard.uploader.push(server.command('incident.note', { recordId: incident.localId, text: 'He started it' }))
  const [{ recordId: id }] = (await supervisor.call(reviewRoute)).items
  expect((await supervisor.call(incidentRoute, { params: { id } })).additions).toMatchObject([
    { marks: ['guard_disabled'] },
  ])
})
