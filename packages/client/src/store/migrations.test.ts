import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { nodePorts, openSqlite, sqlPort } from '../../../../tests/support/node-ports'
import { NewerFormat, openDoorClient } from '..'
import { MIGRATIONS, migrate } from './migrations'

test('a newer format is refused with the reason, and its file is untouched', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'venue-door-phone-'))
  const file = join(folder, 'phone.db')
  const db = openSqlite(file)
  onTestFinished(() => {
    db.close()
    rmSync(folder, { recursive: true })
  })
  await migrate(sqlPort(db), [...MIGRATIONS, 'create table later (id)'])
  const before = readFileSync(file)
  const opening = openDoorClient(nodePorts({ sql: sqlPort(db) }))
  await expect(opening).rejects.toThrow(NewerFormat)
  await expect(opening).rejects.toThrow('saved by a newer version of the app')
  expect(readFileSync(file).equals(before)).toBe(true)
})

test('a step that fails changes nothing, and is done whole the next time', async () => {
  const db = openSqlite()
  await migrate(sqlPort(db))
  db.run("insert into settings values ('kept', '1')")
  await expect(migrate(sqlPort(db), [...MIGRATIONS, 'create table later (id); not sql'])).rejects.toThrow()
  await migrate(sqlPort(db), [...MIGRATIONS, 'create table later (id)'])
  expect(db.get('pragma user_version')).toEqual({ user_version: MIGRATIONS.length + 1 })
  expect(db.all('select key from settings')).toEqual([{ key: 'kept' }])
})
