import { once } from 'node:events'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { LIVE_PATH } from '@venue-door/protocol/routes/sync'
import { sql } from 'kysely'
import { afterEach, expect, onTestFinished, test } from 'vitest'
import WebSocket from 'ws'
import { openPostgres } from '../../apps/server/src/db/connection'
import { killLeftovers, serve, setUpVenue } from '../../apps/server/test/cli'
import { scratchPaths } from '../../apps/server/test/folders'
import { startPostgres } from '../../scripts/postgres'
import { openDoor } from './door'

const newPath = scratchPaths()
afterEach(killLeftovers)

test('two servers on one PostgreSQL behave as one, through racing writes and a restart of the database', async () => {
  // Its own, since it is restarted.
  const postgres = await startPostgres()
  const { db, close } = openPostgres(postgres.url)
  onTestFinished(() => close().finally(postgres.stop))
  const dataDir = newPath()
  const start = () => serve(dataDir, [], { env: { DATABASE_URL: postgres.url } })
  const [one, two] = await Promise.all([start(), start()])
  const session = await setUpVenue(one.output())
  await expect(setUpVenue(two.output(), 'other@example.test')).rejects.toThrow(/used or expired/)
  const door = openDoor(session)

  const socket = new WebSocket(two.url.replace('http', 'ws') + LIVE_PATH)
  await once(socket, 'open')
  socket.send(session.accessToken)
  await once(socket, 'message')
  const expectNudgeAcross = () => Promise.all([once(socket, 'message'), door.push(one.url)])
  await expectNudgeAcross()

  const sameChecks = Array.from({ length: 20 }, door.newCheck)
  await Promise.all([one, two, one, two].map(({ url }) => door.push(url, sameChecks)))

  let turn = 0
  const finish = door.rush(() => (turn++ % 3 ? one : two).url)
  await door.untilMore(30)
  await postgres.restart()
  await door.untilMore(30)
  await finish()
  await door.expectKept(one.url)
  await door.expectKept(two.url)
  const listeners = sql`select 1 from pg_stat_activity where query like 'listen %'`
  await expect.poll(async () => (await listeners.execute(db)).rows.length, { timeout: 30_000 }).toBe(2)
  await expectNudgeAcross()

  const stopped = await Promise.all([one.stop(), two.stop()])
  expect(stopped.map(({ code }) => code)).toEqual([0, 0])

  // Every job falls due, and both servers look for work as they start.
  const jobs = (await db.deleteFrom('jobs').returning('name').execute()).map(({ name }) => name).sort()
  await sql`
    create schema watch;
    create table watch.claims (name text);
    create function watch.note() returns trigger language plpgsql as
      'begin insert into watch.claims values (new.name); return null; end';
    create trigger noted after insert or update of claimed_at on jobs for each row execute function watch.note()`.execute(
    db,
  )
  const again = await Promise.all([start(), start()])
  const claims = async () => (await sql`select name from watch.claims`.execute(db)).rows.map(({ name }) => name).sort()
  const backups = async () => (await readdir(join(dataDir, 'backups'))).filter((name) => name.endsWith('.age'))
  await expect.poll(claims, { timeout: 30_000 }).toEqual(jobs)
  await expect.poll(backups, { timeout: 30_000 }).toHaveLength(1)
  await Promise.all(again.map((server) => server.stop()))
  expect([jobs.includes('backups.nightly'), await claims()]).toEqual([true, jobs])
})
