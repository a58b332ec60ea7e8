import { entriesRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { pushRoute } from '@venue-door/protocol/routes/sync'
import { venueRoute } from '@venue-door/protocol/routes/venue'
import { foldOccupancy } from '@venue-door/rules'
import fc from 'fast-check'
import { sql } from 'kysely'
import { afterAll, beforeEach, describe, expect, test } from 'vitest'
import { BAN, START, startTestServer, type TestGuard } from '../../../test/harness'
import { INCIDENT, INSPECTION } from '../../../test/samples'
import { instantAfter } from '../../context'
import { recordCorrection } from '../corrections/trail'
import { writeVenue } from '../venue/write-venue'

const server = await startTestServer()
const { command, entry, db } = server
afterAll(() => server.close())

let supervisor: TestGuard
let guard: TestGuard
beforeEach(async () => {
  server.setTime(START)
  supervisor = await server.addVenue()
  guard = await server.addGuard(supervisor)
})

const minutes = (count) => instantAfter(START, count * 60_000)
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))
const exit = (at) => command('counter.change', { delta: -1 }, at)
const inside = async () => (await supervisor.call(venueRoute)).occupancy
const statuses = async (...commands) => (await guard.push(...commands)).results.map(({ status }) => status)
const held = async (name) => (await supervisor.pull()).changes[name].rows

async function log(query = {}, reader = supervisor) {
  const { items, next } = await reader.call(entriesRoute, { query })
  return next ? [...items, ...(await log({ ...query, cursor: next }, reader))] : items
}

describe('occupancy', () => {
  test('case 5: the night the clocks go back is one night, in order', async () => {
    const instants = ['15:30', '16:30', '19:30'].map((time) => `2026-04-04T${time}:00.000Z`)
    server.setTime('2026-04-04T19:59:59Z')
    await guard.push(...instants.map((at) => entry({}, at)))
    expect((await log({ night: '2026-04-04' })).map(({ at }) => at)).toEqual(instants.toReversed())
    expect(await inside()).toBe(3)
    server.setTime('2026-04-04T20:00:00Z')
    expect(await inside()).toBe(0)
  })

  test("case 18: exits that arrive before another door's entries still count", async () => {
    await supervisor.push(command('counter.set', { setTo: 50 }, minutes(-60)))
    await supervisor.push(...times(120, () => exit(minutes(-10))))
    await guard.push(...times(300, () => entry({}, minutes(-30))))
    expect(await inside()).toBe(230)
  })

  test('case 19: exits at 0 are applied and owe nothing', async () => {
    expect(await statuses(exit(), exit(), exit())).toEqual(['applied', 'applied', 'applied'])
    expect(await inside()).toBe(0)
    await guard.push(entry())
    expect(await inside()).toBe(1)
  })

  test('case 20: a spare phone and midnight change nothing', async () => {
    const entries = times(700, () => entry())
    await guard.push(...entries.slice(0, 500))
    await guard.push(...entries.slice(500))
    server.setTime(minutes(60))
    expect((await (await server.signIn(guard)).pull()).venue.occupancy).toBe(700)
    server.setTime(minutes(150))
    expect(await inside()).toBe(700)
    expect((await log()).map(({ id }) => id)).toEqual(entries.map(({ localId }) => localId).toReversed())
  })

  test('case 21: a late upload lands in its own night', async () => {
    server.setTime('2026-07-20T20:20:00Z')
    await guard.push(entry({}, '2026-07-21T05:50:00+10:00'))
    const stored = { at: '2026-07-20T19:50:00.000Z', receivedAt: '2026-07-20T20:20:00.000Z' }
    expect(await log({ night: '2026-07-20' })).toMatchObject([stored])
    expect([await log(), await inside()]).toEqual([[], 0])
  })

  test('equals a fold of the events, however they arrive', async () => {
    const event = fc.record({ minute: fc.integer({ min: -6, max: 0 }), change: fc.constantFrom(1, 1, -1, -1, 3) })
    const pushes = fc.array(fc.array(event, { maxLength: 5 }), { maxLength: 5 })
    const holds = fc.asyncProperty(pushes, async (batches) => {
      supervisor = await server.addVenue()
      const sent = []
      for (const batch of batches) {
        const commands = batch.map(({ minute, change }) =>
          change === 3
            ? command('counter.set', { setTo: 3 }, minutes(minute))
            : command('counter.change', { delta: change }, minutes(minute)),
        )
        await supervisor.push(...commands)
        sent.push(...commands)
      }
      expect(await inside()).toBe(foldOccupancy(sent.map(({ at, data }, sequence) => ({ at, sequence, ...data }))))
    })
    await fc.assert(holds, { seed: 1, numRuns: 15 })
  })
})

describe('a push', () => {
  test('changes nothing when it is replayed, in the same push or later', async () => {
    const check = entry()
    const first = await guard.push(check, check)
    expect(await guard.push(check, check)).toEqual(first)
    expect(await statuses({ ...exit(), localId: check.localId }, check, entry())).toEqual([
      'refused',
      'applied',
      'applied',
    ])
    expect([(await log()).length, await inside()]).toEqual([2, 2])
  })

  test('never dates a record after its arrival, and keeps the order', async () => {
    await guard.push(entry({ fullName: 'First' }, minutes(2_000)), entry({ fullName: 'Second' }, minutes(1_000)))
    expect(await log()).toMatchObject([
      { fullName: 'Second', at: START },
      { fullName: 'First', at: START },
    ])
  })

  test.each([
    ['a NUL', { fullName: 'Nu\u0000l \ud800' }, 'applied'],
    ['a 3,000-character name', { fullName: 'x'.repeat(3_000) }, 'refused'],
    ['a birth in year 0', { dob: '0000-01-01' }, 'refused'],
    ['what the database refuses', { fullName: 'Unstorable' }, 'refused'],
  ])('case 22: %s blocks no other command', async (_, data, status) => {
    await sql`alter table entries drop constraint if exists odd, add constraint odd check (full_name <> 'Unstorable')`.execute(
      db,
    )
    const { results } = await guard.push(entry({ fullName: 'A' }), entry(data), null, entry({ fullName: 'C' }))
    expect(results.map((result) => result.status)).toEqual(['applied', status, 'refused', 'applied'])
    expect(JSON.stringify(results)).not.toContain('Unstorable')
    const names = status === 'applied' ? ['C', 'Nul', 'A'] : ['C', 'A']
    expect([(await log()).map(({ fullName }) => fullName), await inside()]).toEqual([names, names.length])
  })

  test('stays applied when it is replayed by an author who has since lost the right', async () => {
    const headCount = command('counter.set', { setTo: 40 })
    await supervisor.push(headCount)
    await server.updateGuard(supervisor, { role: 'guard' })
    const { results } = await supervisor.push(headCount, command('counter.set', { setTo: 0 }))
    expect(results).toMatchObject([{ status: 'applied' }, { status: 'refused', message: 'Not allowed for your role' }])
  })

  test('can try a refused command again', async () => {
    const inspection = command('inspection.record', INSPECTION)
    const deletion = command('inspection.delete', { recordId: inspection.localId })
    expect(await statuses(deletion)).toEqual(['refused'])
    expect(await statuses(inspection, deletion)).toEqual(['applied', 'applied'])
    expect(await held('inspections')).toEqual([])
  })

  test("case 25: a disabled guard's entries are stored once, in his name, marked", async () => {
    const entries = times(37, () => entry())
    await server.updateGuard(guard, { active: false })
    await expect(guard.push(...entries)).rejects.toThrow('Account disabled – contact your supervisor')
    await guard.uploader.push(...entries)
    await guard.uploader.push(...entries)
    expect(await log()).toMatchObject(times(37, () => ({ guardId: guard.id, marks: ['guard_disabled'] })))
  })

  test("carries a guard's records when a signed-in supervisor sends them, marked", async () => {
    const body = { commands: [entry({ marks: ['not_clocked_on'] })], onBehalfOf: guard.id }
    await expect(supervisor.uploader.call(pushRoute, { body })).rejects.toMatchObject({ code: 'forbidden' })
    await supervisor.call(pushRoute, { body })
    expect(await log()).toMatchObject([{ guardId: guard.id, marks: ['not_clocked_on', 'sent_on_behalf'] }])
  })
})

describe('admitted while banned', () => {
  const rory = (at, data) => entry({ fullName: 'FLINT, RORY', dob: BAN.patronDob, ...data }, at)
  const marks = async () => (await log()).map((row) => row.marks.join())

  test('marks an admission that an active ban matches, and nothing less', async () => {
    await server.addBan(supervisor, { endsAt: '2026-07-20' })
    await server.addBan(supervisor, { idNumber: 'W1', patronDob: null, kind: 'warning' })
    await server.addBan(supervisor, { idNumber: 'E1', patronDob: null, endsAt: '2026-07-19' })
    const others = ['W1', 'E1', 'AI23'].map((idNumber) => entry({ idNumber }))
    await guard.push(...others, rory(START, { outcome: 'denied' }), entry({ idNumber: 'a 12-3' }), rory())
    expect(await marks()).toEqual(['admitted_while_banned', 'admitted_while_banned', '', '', '', ''])
  })

  test.each(['request', 'entries'])('marks admissions after a request, when the %s came first', async (first) => {
    const request = [command('ban.raise', BAN, minutes(-20))]
    const entries = [rory(minutes(-30)), rory(minutes(-10)), rory(minutes(-5), { flags: ['pending_ban'] })]
    for (const batch of first === 'request' ? [request, entries] : [entries, request]) await guard.push(...batch)
    expect(await marks()).toEqual(['', 'admitted_while_banned', ''])
  })
})

describe('registers', () => {
  test('an author deletes their own warning within 24 hours of making it, offline too', async () => {
    const raise = (kind) => command('ban.raise', { ...BAN, kind })
    const [kept, deleted, ban] = [raise('warning'), raise('warning'), raise('ban')]
    const remove = ({ localId }, at) => command('warning.delete', { recordId: localId }, at)
    await guard.push(kept, deleted, ban)
    expect((await supervisor.push(remove(kept))).results[0].message).toMatch(/author/)
    server.setTime(minutes(3_000))
    const tries = [remove(kept, minutes(1_441)), remove(ban, START), remove(deleted, minutes(1_439))]
    expect(await statuses(...tries)).toEqual(['refused', 'refused', 'applied'])
    expect((await held('bans')).map(({ id }) => id).toSorted()).toEqual([kept.localId, ban.localId].toSorted())
    const audit = await db.selectFrom('auditLog').selectAll().where('venueId', '=', guard.venueId).execute()
    expect(audit).toMatchObject([{ action: 'warning.delete', guardId: guard.id, recordId: deleted.localId }])
  })

  test('incidents are numbered without gaps, added to by anyone, and signed off once by those involved', async () => {
    const [first, second] = times(2, () => command('incident.record', INCIDENT))
    const signOff = () => command('incident.signOff', { recordId: first.localId })
    await guard.push(first, command('incident.signOff', { recordId: guard.id }), second, first, signOff(), signOff())
    const note = command('incident.note', { recordId: first.localId, text: 'Police attended' })
    expect((await supervisor.push(signOff(), note)).results).toMatchObject([
      { status: 'refused' },
      { status: 'applied' },
    ])
    expect((await held('incidents')).toSorted((a, b) => a.number - b.number)).toMatchObject([
      { number: 1, additions: [{ kind: 'sign_off', guardId: guard.id }, { text: 'Police attended' }] },
      { number: 2, additions: [] },
    ])
  })

  test.each([
    'delete from entries',
    'truncate entries',
    'delete from shift_events',
    'delete from corrections',
    'delete from incidents',
    "update incidents set description = 'Nothing happened'",
    "update incident_additions set text = ''",
  ])('the database refuses: %s', async (statement) => {
    await guard.push(command('incident.record', INCIDENT))
    await expect(sql.raw(statement).execute(db)).rejects.toThrow('is not allowed')
  })
})

describe('the log', () => {
  test('case 7: is searched by name or number, however they are written', async () => {
    const names = ['Seán O’Dwyer', "O'DWYER, SEAN", "SEAN PATRICK O'DWYER", 'Mara Quill']
    await guard.push(...names.map((fullName, index) => entry({ fullName, idNumber: `AB-${index}00` })))
    const counts = await Promise.all(
      ['odwyer', 'dwyer sean', 'ab 300', 'z_%'].map(async (q) => (await log({ q })).length),
    )
    expect(counts).toEqual([3, 3, 1, 0])
  })

  test('shows guards seven nights, and supervisors all', async () => {
    const [seventh, eighth] = [entry({}, minutes(-6 * 1_440)), entry({}, minutes(-7 * 1_440))]
    await guard.push(seventh, eighth)
    expect(await log({ night: '2026-07-14' }, guard)).toHaveLength(1)
    await expect(log({ night: '2026-07-13' }, guard)).rejects.toThrow('Not allowed for your role')
    await expect(guard.call(entryRoute, { params: { id: eighth.localId } })).rejects.toThrow('Not allowed')
    expect(await log({ night: '2026-07-13' })).toHaveLength(1)
  })

  test("shows an entry's edit trail, and none of its bookkeeping", async () => {
    await guard.push(entry())
    const [before] = await log()
    const edit = {
      before,
      after: { fullName: 'Jordan Vail', dob: before.dob },
      correctedBy: supervisor.id,
      reason: 'Typo',
    }
    await writeVenue(server.context, guard.venueId, (write) => recordCorrection(write, edit))
    const detail = await guard.call(entryRoute, { params: before })
    expect(detail.corrections).toMatchObject([
      { changes: [{ field: 'fullName', from: 'Jordan Vale', to: 'Jordan Vail' }] },
    ])
    expect(detail).not.toHaveProperty('searchText')
  })
})
