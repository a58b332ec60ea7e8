import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { listIfPresent } from '../../data-folder/files'

export interface KeptBackup {
  path: string
  takenAt: string
}

const NAME = /^nightly-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.age$/

/** With no colon, which Windows and USB sticks refuse. */
export function nightlyPath(folder: string, takenAt: string): string {
  return join(folder, `nightly-${takenAt.slice(0, 19).replaceAll(':', '')}Z.age`)
}

/** Newest first. Other files in the folder are someone else's, and are never touched. */
export async function listNightly(folder: string): Promise<KeptBackup[]> {
  const names = (await listIfPresent(folder)).filter((name) => NAME.test(name))
  return names
    .sort()
    .reverse()
    .map((name) => ({ path: join(folder, name), takenAt: name.replace(NAME, '$1:$2:$3.000Z') }))
}

export async function sizeOf(backup: KeptBackup | undefined): Promise<number> {
  return backup ? (await stat(backup.path)).size : 0
}
