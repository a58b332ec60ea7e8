import type { Feature } from '../feature'
import type { ServerOptions } from '../server'
import { accounts } from './accounts'
import { backups } from './backups'
import { banImport } from './ban-import'
import { bans } from './bans'
import { diagnostics } from './diagnostics'
import { entries } from './entries'
import { incidents } from './incidents'
import { inspections } from './inspections'
import { photos } from './photos'
import { sync } from './sync'
import { takeover } from './takeover'
import { venue } from './venue'

export function createFeatures(options: ServerOptions): Feature[] {
  const features = [
    accounts(options.recoveryKey),
    backups(options.backups),
    bans,
    banImport,
    diagnostics,
    entries,
    incidents,
    inspections,
    photos,
    takeover,
    venue,
    ...(options.features ?? []),
  ]
  return [...features, sync(features.flatMap((feature) => feature.commands ?? []))]
}
