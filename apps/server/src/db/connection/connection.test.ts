import fs from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { afterAll, expect, onTestFinished, test, vi } from 'vitest'
import { openTestDatabase } from '../../../test/database'
import { scratchPaths } from '../../../test/folders'
import { openDatabase } from '.'
import { CHECKPOINT_MS } from './upkeep'

const newPath = scratchPaths()
const dataDir = newPath()
vi.useFakeTimers({ toFake: ['setInterval'] })
const { db, close } = await openDatabase({ dataDir })
afterAll(() => close().finally(vi.useRealTimers))
await sql`create table notes (text text)`.execute(db)

const first = async (query, on = db) => (await query.execute(on)).rows[0]

test('dates, instants and big integers come back as plain values', async () => {
  const database = await openTestDatabase()
  onTestFinished(database.close)
  const query = sql`select '2008-02-29'::date as born_on, '2026-07-20 22:00+10'::timestamptz as at, 5000000000::int8 as big`
  expect(await first(query, database.db)).toEqual({ bornOn: '2008-02-29', at: '2026-07-20T12:00:00.000Z', big: 5e9 })
})

test('each commit flushes the log to the disk before it is acknowledged', async () => {
  const { name } = await first(sql`select pg_walfile_name(pg_current_wal_insert_lsn()) as name`)
  const log = fs.statSync(join(dataDir, 'database/pg_wal', name)).ino
  const { fsyncSync } = fs
  let logFlushes = 0
  vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    if (fs.fstatSync(fd).ino === log) logFlushes++
    fsyncSync(fd)
  })
  for (let commits = 1; commits <= 10; commits++) {
    await sql`insert into notes values ('kept')`.execute(db)
    expect(logFlushes).toBeGreaterThanOrEqual(commits)
  }
})

test('a value that reads like a failure of the database is only a failed query', async () => {
  await expect(sql`select ${'\nPANIC:  no'}::text::integer`.execute(db)).rejects.toMatchObject({ code: '22P02' })
  expect(await first(sql`select 1 as one`)).toEqual({ one: 1 })
})

test('vacuums and checkpoints run by themselves', async () => {
  await sql`insert into notes select 'old' from generate_series(1, 20000)`.execute(db)
  await sql`delete from notes`.execute(db)
  const state = () => first(sql`select pg_relation_size('notes') as bytes, redo_lsn::text from pg_control_checkpoint()`)
  const before = await state()
  vi.advanceTimersByTime(CHECKPOINT_MS)
  vi.useRealTimers()
  await expect.poll(async () => (await state()).redoLsn, { timeout: 30_000 }).not.toBe(before.redoLsn)
  expect([before.bytes > 0, (await state()).bytes]).toEqual([true, 0])
})

test('what is left of a damaged database is not built over', async () => {
  const damaged = newPath()
  fs.mkdirSync(join(damaged, 'database/base'), { recursive: true })
  await expect(openDatabase({ dataDir: damaged })).rejects.toThrow(/damaged/)
})

test('a DATABASE_URL that is not one is refused without being quoted', async () => {
  await expect(openDatabase({ dataDir, databaseUrl: 'mysql://user:secret@db' })).rejects.toThrow(
    /^(?!.*secret).*must look like/,
  )
})
