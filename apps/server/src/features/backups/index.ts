import { existsSync } from 'node:fs'
import { type BackupStatus, backupStatusRoute, reviewRestoreRoute } from '@venue-door/protocol/routes/backups'
import { HOUR_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import { freeBytes, isLowOnSpace } from '../../data-folder/free-space'
import { pathIn } from '../../data-folder/layout'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { type BackupSettings, backupFolder, DEFAULT_BACKUPS, hasRoomForBackup, nightlyBackup } from './nightly'
import { markReviewed, unreviewedRestore } from './restore-review'
import { listNightly } from './shelf'

/** A day, a change of the clocks, and time for a large backup to finish. */
const OVERDUE_AFTER_MS = 28 * HOUR_MS

async function nightlyStatus(
  context: Context,
  settings: BackupSettings,
): Promise<Pick<BackupStatus, 'nightly' | 'lastBackupAt'>> {
  const folder = backupFolder(context, settings)
  const now = context.now()
  const lastBackupAt = (await listNightly(folder)).find(({ takenAt }) => takenAt <= now)?.takenAt ?? null
  if (settings.keep === 0) return { lastBackupAt, nightly: 'off' }
  if (!existsSync(pathIn(context.dataDir, 'backupRecipient'))) return { lastBackupAt, nightly: 'no_key' }
  if (existsSync(folder) && !(await hasRoomForBackup(folder))) return { lastBackupAt, nightly: 'no_room' }
  const first = await context.db.selectFrom('venues').select('createdAt').orderBy('createdAt').executeTakeFirstOrThrow()
  const isOverdue = instantAfter(lastBackupAt ?? first.createdAt, OVERDUE_AFTER_MS) < now
  return { lastBackupAt, nightly: isOverdue ? 'overdue' : 'on' }
}

export function backups(settings: BackupSettings = DEFAULT_BACKUPS): Feature {
  return {
    routes: [
      // A backup's size and place stay out of this: a server may hold several venues.
      route(backupStatusRoute, async ({ context, caller }) => ({
        ...(await nightlyStatus(context, settings)),
        freeBytes: await freeBytes(context.dataDir),
        isLowOnSpace: await isLowOnSpace(context.dataDir),
        restore: await unreviewedRestore(context.db, caller.venueId),
      })),
      route(reviewRestoreRoute, async ({ context, caller }) => {
        await markReviewed(context, caller)
        return {}
      }),
    ],
    jobs: settings.keep > 0 ? [nightlyBackup(settings)] : [],
  }
}
