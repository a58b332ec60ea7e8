import { createReadStream, existsSync } from 'node:fs'
import { stat } from 'node:fs/promises'
import { LOST_BY_RESTORE } from '@venue-door/protocol/routes/backups'
import { formatInstant } from '@venue-door/rules'
import { encrypt, makeRecoveryKey } from '../backup/encryption'
import { type Restored, restoreBackup } from '../backup/restore'
import { writeFileAtomically } from '../data-folder/atomic-write'
import { requireFormat } from '../data-folder/format'
import { venueCalendar } from '../features/venue/calendar'
import { type DataOption, locationOf, setting } from './location'
import { runTask } from './run-task'

interface Options extends DataOption {
  replace?: boolean
}

function passphrase(purpose: string): string {
  const value = setting('BACKUP_PASSPHRASE')
  if (!value) throw new Error(`Set BACKUP_PASSPHRASE to ${purpose}.`)
  return value
}

export async function backup(file: string, options: Options): Promise<void> {
  const seal = { passphrase: passphrase('a long phrase that will open this backup') }
  if (existsSync(file) && !options.replace)
    throw new Error(`${file} already exists. Choose another name, or add --replace.`)
  await runTask(locationOf(options), { task: 'snapshot' }, (archive) =>
    writeFileAtomically(file, encrypt(archive, seal)),
  )
  console.log(`Backed up to ${file} (${Math.ceil((await stat(file)).size / 1e5) / 10} MB).`)
}

function describeRestore({ takenAt, restoredAt, venues, entryCount, photoCount }: Restored): string {
  const timeZone = venues[0]?.timeZone ?? 'UTC'
  const [from, to] = [takenAt, restoredAt].map((at) => formatInstant(venueCalendar({ timeZone }, at), at))
  return [
    `Restored. Venues: ${venues.length}. Entries: ${entryCount}. Photos: ${photoCount}.`,
    `Decisions made between ${from} and ${to} (${timeZone}) are lost: ${LOST_BY_RESTORE}.`,
    'Once the server is started, phones send their records of the last 72 hours again.',
    'Nothing is deleted for its age until a supervisor has reviewed the restore in Settings.',
  ].join('\n')
}

export async function restore(file: string, options: Options): Promise<void> {
  const secret = passphrase("the backup's passphrase, or to the recovery key for a nightly backup")
  if (!existsSync(file) || (await stat(file)).isDirectory()) throw new Error(`There is no file at ${file}.`)
  const target = {
    ...locationOf(options),
    secret,
    replace: options.replace ?? false,
    now: () => new Date().toISOString(),
  }
  console.log(describeRestore(await restoreBackup(createReadStream(file), target)))
}

export async function newRecoveryKey(options: DataOption): Promise<void> {
  const { dataDir } = locationOf(options)
  await requireFormat(dataDir)
  const key = await makeRecoveryKey(dataDir)
  console.log(
    `Nightly backups from now on open with this key. Earlier ones still need the old one.\nKeep it away from this computer, since it is not shown again:\n  ${key}`,
  )
}
