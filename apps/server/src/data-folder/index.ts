import { randomBytes } from 'node:crypto'
import { chmod, mkdir, readdir } from 'node:fs/promises'
import { type Format, type Location, newFormat, readFormat, requireFormat, requireUsable } from './format'
import { pathIn } from './layout'
import { lockFile, readOrCreate, type Unlock } from './lock'

export class FolderInUse extends Error {
  constructor(dataDir: string) {
    super(`Another Venue Door process is using ${dataDir}. Stop it first.`)
  }
}

/** Makes the folder where there is none, and says what it holds. */
export async function prepareFolder(location: Location, isDemo: boolean): Promise<Format> {
  const { dataDir } = location
  const format = await readFormat(dataDir)
  if (format) return format
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  // A folder with someone's other files in it keeps its permissions. Each thing made inside is owner-only anyway.
  if ((await readdir(dataDir)).length === 0) await chmod(dataDir, 0o700)
  await readOrCreate(dataDir, 'format', () => JSON.stringify(newFormat(location, isDemo)))
  return requireFormat(dataDir)
}

export async function lockFolder(dataDir: string, { shared }: { shared: boolean }): Promise<Unlock> {
  const unlock = await lockFile(pathIn(dataDir, 'lock'), { shared })
  if (!unlock) throw new FolderInUse(dataDir)
  return unlock
}

/** Processes on one PostgreSQL server share their folder. The embedded database allows only one. */
export async function holdFolder(location: Location, isDemo: boolean): Promise<Unlock> {
  const format = await prepareFolder(location, isDemo)
  if (isDemo && !format.isDemo) {
    throw new Error(`${location.dataDir} is a real venue's folder. Give the demo one of its own.`)
  }
  requireUsable(format, location)
  return lockFolder(location.dataDir, { shared: Boolean(location.databaseUrl) })
}

export async function readSigningSecret(dataDir: string): Promise<Uint8Array> {
  const secret = Buffer.from(await readOrCreate(dataDir, 'signingSecret', () => randomBytes(32).toString('hex')), 'hex')
  if (secret.length >= 32) return secret
  throw new Error(`${pathIn(dataDir, 'signingSecret')} is damaged. Delete it for a new one, which signs everyone out.`)
}
