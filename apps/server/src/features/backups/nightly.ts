import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { MINUTE_MS } from '@venue-door/rules'
import type { Bytes } from '../../backup/archive'
import { encrypt } from '../../backup/encryption'
import { snapshotArchive } from '../../backup/snapshot'
import type { Context } from '../../context'
import { DRAFT_SUFFIX, writeFileAtomically } from '../../data-folder/atomic-write'
import { listIfPresent, readTextIfPresent } from '../../data-folder/files'
import { freeBytes, RESERVE_BYTES } from '../../data-folder/free-space'
import { pathIn } from '../../data-folder/layout'
import { lockFile } from '../../data-folder/lock'
import type { Job } from '../../jobs/scheduler'
import { currentNight } from '../venue/calendar'
import { listNightly, nightlyPath, sizeOf } from './shelf'

export interface BackupSettings {
  /** The data folder's own by default. */
  folder?: string | undefined
  /** How many nightly backups are kept. With 0, none is made. */
  keep: number
}

export const DEFAULT_BACKUPS: BackupSettings = { keep: 7 }

/** Backups leave room for a night's photos as well as for the database: the door comes first. */
const LEAVE_FREE_BYTES = 2 * RESERVE_BYTES
const CHECK_SPACE_EVERY_BYTES = 8 * 1024 * 1024

export function backupFolder({ dataDir }: Context, settings: BackupSettings): string {
  return settings.folder ?? pathIn(dataDir, 'backups')
}

/** Whether there is room for another like the newest, once the older ones have gone. */
export async function hasRoomForBackup(folder: string): Promise<boolean> {
  const [newest = 0, ...older] = await Promise.all((await listNightly(folder)).map(sizeOf))
  return older.reduce((sum, size) => sum + size, await freeBytes(folder)) >= newest + LEAVE_FREE_BYTES
}

/** Once in each trading night of the first venue, so just after 06:00, when its door is shut. */
async function isDue(context: Context, folder: string): Promise<boolean> {
  const venue = await context.db.selectFrom('venues').select('timeZone').orderBy('createdAt').executeTakeFirst()
  if (!venue) return false
  const tonight = currentNight(venue, context.now())
  return !(await listNightly(folder)).some(({ takenAt }) => currentNight(venue, takenAt) === tonight)
}

/** The oldest backups give way to the new one as the disk fills. The newest whole one never does. */
async function makeRoom(folder: string): Promise<void> {
  const spare = (await listNightly(folder)).slice(1)
  while ((await freeBytes(folder)) < LEAVE_FREE_BYTES) {
    const oldest = spare.pop()
    if (!oldest) throw Object.assign(new Error('There is no room for a backup'), { code: 'ENOSPC' })
    await rm(oldest.path)
  }
}

async function* minding(folder: string, stopping: AbortSignal, backup: Bytes): Bytes {
  let uncheckedBytes = CHECK_SPACE_EVERY_BYTES
  for await (const chunk of backup) {
    stopping.throwIfAborted()
    if (uncheckedBytes >= CHECK_SPACE_EVERY_BYTES) {
      await makeRoom(folder)
      uncheckedBytes = 0
    }
    uncheckedBytes += chunk.length
    yield chunk
  }
}

async function backUp(context: Context, folder: string, keep: number, stopping: AbortSignal): Promise<void> {
  const recipient = await readTextIfPresent(pathIn(context.dataDir, 'backupRecipient'))
  if (!recipient || !(await isDue(context, folder))) return
  for (const name of await listIfPresent(folder)) {
    if (name.startsWith('nightly-') && name.endsWith(DRAFT_SUFFIX)) await rm(join(folder, name))
  }
  if (!(await hasRoomForBackup(folder))) return context.log.error({}, 'There is no room for the nightly backup')
  const path = nightlyPath(folder, context.now())
  await writeFileAtomically(path, minding(folder, stopping, encrypt(snapshotArchive(context), { recipient })))
  // The new one is spared by name, since one made under a wrong date can look newer.
  const others = (await listNightly(folder)).filter((backup) => backup.path !== path)
  for (const old of others.slice(keep - 1)) await rm(old.path)
  context.log.info({ path }, 'backup made')
}

export function nightlyBackup(settings: BackupSettings): Job {
  return {
    name: 'backups.nightly',
    everyMs: 10 * MINUTE_MS,
    async run(context, stopping) {
      const folder = backupFolder(context, settings)
      await mkdir(folder, { recursive: true, mode: 0o700 })
      // A large backup can outlast the job's claim.
      const unlock = await lockFile(join(folder, 'nightly.lock'))
      try {
        if (unlock) await backUp(context, folder, settings.keep, stopping)
      } catch (error) {
        if (!stopping.aborted) throw error
      } finally {
        await unlock?.()
      }
    },
  }
}
