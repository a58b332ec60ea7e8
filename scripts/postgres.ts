/** A throwaway PostgreSQL server on loopback, for tests and benchmarks. */
import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { type AddressInfo, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { promisify } from 'node:util'

const run = promisify(execFile)
const DEBIAN_ROOT = '/usr/lib/postgresql'

export interface Postgres {
  url: string
  /** As after a crash: connections are cut, and the log is replayed. */
  restart(): Promise<void>
  stop(): Promise<void>
}

export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort((a, b) => Number(b) - Number(a)) : []
  const folders = [
    ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin')),
    ...(process.env.PATH ?? '').split(delimiter),
  ]
  const program = folders.map((folder) => join(folder, name)).find(existsSync)
  if (!program) throw new Error(`${name} was not found. Install PostgreSQL 15 or later`)
  return program
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), 'close')
  return port
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null
  const idOf = async (option: string): Promise<number> => Number((await run('id', [option, 'nobody'])).stdout)
  return { uid: await idOf('-u'), gid: await idOf('-g') }
}

export async function startPostgres(): Promise<Postgres> {
  const folder = await mkdtemp(join(tmpdir(), 'venue-door-postgres-'))
  const user = await unprivilegedUser()
  if (user) await chown(folder, user.uid, user.gid)
  const call = (name: string, ...options: string[]) =>
    run(postgresProgram(name), ['-D', 'data', ...options], { cwd: folder, ...user })

  const port = await freePort()
  await call('initdb', '--no-sync', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--locale=C')
  await call('pg_ctl', '--log=log', '--wait', '-o', `-h 127.0.0.1 -p ${port} -k ''`, 'start')
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart() {
      await call('pg_ctl', '--log=log', '--mode=immediate', '--wait', 'restart')
    },
    async stop() {
      await call('pg_ctl', '--mode=immediate', '--wait', 'stop')
      await rm(folder, { recursive: true })
    },
  }
}
