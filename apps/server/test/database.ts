import { createHash, randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { PGlite } from '@electric-sql/pglite'
import pg from 'pg'
import { writeFileAtomically } from '../src/data-folder/atomic-write'
import { type Database, openMemoryDatabase, openPostgres } from '../src/db/connection'

export const postgresUrl = process.env.TEST_DATABASE_URL

/** Making a new PGlite database takes seconds, and loading a saved one a fraction of that. */
async function emptyDataDir(): Promise<Blob> {
  const root = join(import.meta.dirname, '../../..')
  const manifest = await readFile(join(root, 'node_modules/@electric-sql/pglite/package.json'))
  const file = join(root, 'node_modules/.cache', `pglite-${createHash('sha1').update(manifest).digest('hex')}.tar`)
  const saved = await readFile(file).catch(() => null)
  if (saved) return new Blob([saved])
  const pglite = await PGlite.create()
  const dump = await pglite.dumpDataDir('none')
  await pglite.close()
  await writeFileAtomically(file, new Uint8Array(await dump.arrayBuffer()))
  return dump
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A database of its own on a PostgreSQL server, dropped when it is closed. */
export async function openFreshPostgres(serverUrl: string): Promise<Database & { url: string }> {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(serverUrl, `create database ${name}`)
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href
  const database = openPostgres(url)
  const close = () => database.close().then(() => administer(serverUrl, `drop database ${name} with (force)`))
  return { ...database, url, close }
}

/** On PostgreSQL when TEST_DATABASE_URL is set, and otherwise in memory. */
export async function openTestDatabase(): Promise<Database> {
  return postgresUrl ? openFreshPostgres(postgresUrl) : openMemoryDatabase(await emptyDataDir())
}
