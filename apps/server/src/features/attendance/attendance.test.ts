import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import {
  askSupervisorRoute,
  confirmAttemptRoute,
  enrolPhotoRoute,
  startAttemptRoute,
} from '@venue-door/protocol/routes/attendance'
import { reviewRoute } from '@venue-door/protocol/routes/review'
import { changeGuardRoute, resetFaceRoute } from '@venue-door/protocol/routes/roster'
import {
  confirmShiftEventRoute,
  correctShiftEventRoute,
  shiftEventRoute,
  shiftsRoute,
} from '@venue-door/protocol/routes/shifts'
import sharp from 'sharp'
import { afterAll, beforeEach, expect, test } from 'vitest'
import { enrol, startAttempt } from '../../../test/faces'
import { jpeg, START, startTestServer } from '../../../test/harness'
import { downloadUrl } from '../../../test/photos'
import { photoFile } from '../photos/files'
import { attendance } from '.'

// A picture's width says who it shows, and its height how: each pixel of difference costs a point.
const POSES = { 10: null, 11: 'turned', 12: 'too_dark' }
const face = (who, pose = 10) => jpeg(who, pose)
const faceMatcher = {
  async read(image) {
    const { width, height } = await sharp(image).metadata()
    return { problem: POSES[height], isHeadTurn: height === 11, vector: [width], track: null }
  },
  score: ([probe], [[reference]]) => Math.max(0, 100 - Math.abs(probe - reference)),
  close: async () => undefined,
}
const server = await startTestServer({ faceMatcher })
afterAll(() => server.close())
beforeEach(() => server.setTime(START))

const [own, at80, at79, turned, dark, stranger, strangerTurned] = await Promise.all([
  face(100),
  face(120),
  face(121),
  face(130, 11),
  face(100, 12),
  face(300),
  face(300, 11),
])

async function enrolled(settings) {
  const supervisor = await server.addVenue(settings)
  const guard = await server.addGuard(supervisor, { licenceNo: 'L1' })
  await enrol(guard, [own, own, own])
  return { supervisor, guard }
}
async function passed(guard) {
  const attempt = await startAttempt(server, guard)
  await attempt.show(own)
  await attempt.show(own, 1_000)
  return attempt
}
const rowOf = async (guard) => (await guard.pull()).changes.guards.rows.find(({ id }) => id === guard.id)

test('enrolment needs consent and three good photos of one person, and happens once until a reset', async () => {
  const supervisor = await server.addVenue()
  const guard = await server.addGuard(supervisor)
  await expect(guard.call(enrolPhotoRoute, { body: own })).rejects.toThrow('consent')
  const results = await enrol(guard, [own, dark, stranger, turned, own])
  expect(results.map(({ problem }) => problem)).toEqual([null, 'too_dark', 'other_person', 'turned', null])
  await expect(guard.call(startAttemptRoute)).rejects.toThrow('Enrol')
  await guard.call(enrolPhotoRoute, { body: own })
  await expect(enrol(guard, [stranger])).rejects.toThrow('is enrolled')
  expect(readdirSync(join(server.context.dataDir, 'photos', guard.venueId, 'faces'))).toHaveLength(3)

  for (const [route, body] of [[resetFaceRoute], [changeGuardRoute, { active: false }]]) {
    const { faceRefPaths } = await rowOf(guard)
    expect(await downloadUrl(await server.addGuard(supervisor), faceRefPaths[0])).toBeNull()
    expect(await supervisor.call(route, { params: guard, body })).toMatchObject({ faceRefPaths: [], faceConsent: null })
    expect(faceRefPaths.map((path) => existsSync(photoFile(server.context, path)))).toEqual([false, false, false])
    if (!body) await enrol(guard, [own, own, own])
  }
})

test('the score must be 80 or more for frames in a row that span a second', async () => {
  const { guard } = await enrolled()
  const attempt = await startAttempt(server, guard)
  const frames = [
    [at79, 0],
    [at79, 1_500],
    [at80, 100],
    [at80, 999],
    [dark, 1],
    [at80, 1],
    [at79, 600],
    [at80, 600],
    [own, 999],
  ]
  for (const [frame, afterMs] of frames) expect((await attempt.show(frame, afterMs)).canConfirm).toBe(false)
  await expect(attempt.confirm(own)).rejects.toThrow('not passed')
  expect(await attempt.show(at80, 1)).toMatchObject({ score: 80, canConfirm: true, isSelfie: true })
  await expect(attempt.confirm(stranger)).rejects.toThrow('not passed')
  const event = await attempt.confirm(at80, { numberWorn: '7' })
  expect(event).toMatchObject({
    type: 'on',
    matchScore: 80,
    headTurnSeen: false,
    numberWorn: '7',
    deviceId: guard.deviceId,
  })
  expect(await rowOf(guard)).toMatchObject({ onDuty: true, lastMatchScore: 80, lastShiftEventAt: event.at })
  expect(readdirSync(join(server.context.dataDir, 'photos', guard.venueId, 'shifts'))).toEqual([event.id])
})

test('an attempt is used once, by its own guard, within a minute, and takes frames for 20 seconds', async () => {
  const { supervisor, guard } = await enrolled()
  const attempt = await passed(guard)
  await expect(supervisor.call(confirmAttemptRoute, { params: attempt.params, body: own })).rejects.toThrow(
    'no such face check',
  )
  const twice = await Promise.allSettled([attempt.confirm(own), attempt.confirm(own)])
  expect(twice.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
  const late = await passed(guard)
  await expect(late.show(own, 60_001)).rejects.toThrow('out of time')
  await expect(late.confirm(own)).rejects.toThrow('over a minute')
  expect((await (await passed(guard)).confirm(own)).type).toBe('off')
})

test('the guard must be the closest of those enrolled', async () => {
  const { supervisor, guard } = await enrolled()
  await enrol(supervisor, [at79, at79, at79])
  expect(await (await startAttempt(server, guard)).show(at80)).toMatchObject({ score: null, problem: 'other_guard' })
})

test('a venue can require a head turn, and it must be the same head', async () => {
  const attempt = await passed((await enrolled({ requireHeadTurn: true })).guard)
  expect((await attempt.show(strangerTurned)).canConfirm).toBe(false)
  await expect(attempt.confirm(own)).rejects.toThrow('not passed')
  expect(await attempt.show(turned)).toMatchObject({ score: null, canConfirm: true })
  expect((await attempt.confirm(own)).headTurnSeen).toBe(true)
})

test('a supervisor confirms a request once, settles a forgotten clock-off, and corrects it within its neighbours', async () => {
  const { supervisor, guard } = await enrolled()
  const confirm = (who, body) =>
    supervisor.call(confirmShiftEventRoute, { params: who, body: { note: 'Seen in person', ...body } })
  await expect(confirm(guard, { type: 'on' })).rejects.toThrow('has not asked')
  await guard.call(askSupervisorRoute, { body: {} })
  server.setTime('2026-07-20T12:10:00Z')
  const on = await confirm(guard, { type: 'on' })
  expect(on).toMatchObject({
    matchScore: 0,
    note: 'Seen in person',
    confirmedBy: supervisor.id,
    at: START,
    deviceId: guard.deviceId,
  })
  await expect(confirm(guard, { type: 'on' })).rejects.toThrow('already on duty')

  server.setTime('2026-07-21T09:00:00Z')
  await expect(confirm(guard, { type: 'off', at: '2026-07-20T11:00:00Z' })).rejects.toMatchObject({ field: 'at' })
  const off = await confirm(guard, { type: 'off', at: '2026-07-21T03:00:00+10:00' })
  const correct = (at) => supervisor.call(correctShiftEventRoute, { params: on, body: { at, reason: 'Came early' } })
  await expect(correct('2026-07-20T18:00:00Z')).rejects.toThrow('before 21 Jul 2026, 03:00')
  await correct('2026-07-20T11:00:00Z')
  await supervisor.call(changeGuardRoute, { params: guard, body: { licenceNo: 'L2' } })
  expect((await guard.call(shiftsRoute)).items).toMatchObject([
    { on: { at: '2026-07-20T11:00:00.000Z', licenceNo: 'L1' }, off: { id: off.id } },
  ])
  expect((await guard.call(shiftEventRoute, { params: on })).corrections).toHaveLength(1)
  const countOn = async (night) => (await supervisor.call(shiftsRoute, { query: { night } })).items.length
  expect([await countOn('2026-07-19'), await countOn('2026-07-20'), await countOn('2026-07-21')]).toEqual([0, 1, 0])

  await supervisor.call(askSupervisorRoute, { body: {} })
  const selfConfirmed = await confirm(supervisor, { type: 'on' })
  await (await passed(guard)).confirm(own)
  expect((await supervisor.call(reviewRoute)).items.map(({ causes }) => causes[0])).toEqual([
    'no_head_turn',
    'self_confirmed',
  ])
  await expect(guard.call(shiftEventRoute, { params: selfConfirmed })).rejects.toThrow('Not allowed for your role')
  await expect(guard.call(shiftsRoute, { query: { guardId: supervisor.id } })).rejects.toThrow(
    'Not allowed for your role',
  )
})

test('a guard who comes back to a forgotten clock-off leaves it in Review, and an old request lapses', async () => {
  const { supervisor, guard } = await enrolled()
  await (await passed(guard)).confirm(own)
  await supervisor.call(askSupervisorRoute, { body: {} })
  server.setTime('2026-07-21T11:00:00Z')
  await (await passed(guard)).confirm(own)
  expect((await supervisor.call(reviewRoute)).items[0].causes).toContain('long_shift')
  await attendance(faceMatcher).jobs[0].run(server.context)
  expect((await rowOf(supervisor)).askedSupervisorAt).toBeNull()
})
