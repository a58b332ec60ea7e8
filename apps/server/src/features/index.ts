import { createRealMatcher } from '../faces/real-matcher'
import type { Feature } from '../feature'
import type { ServerOptions } from '../server'
import { accounts } from './accounts'
import { attendance } from './attendance'
import { audit } from './audit'
import { backups } from './backups'
import { banImport } from './ban-import'
import { bans } from './bans'
import { devices } from './devices'
import { diagnostics } from './diagnostics'
import { entries } from './entries'
import { exportFiles } from './exports'
import { incidents } from './incidents'
import { inspections } from './inspections'
import { photos } from './photos'
import { privacy } from './privacy'
import { reports } from './reports'
import { retention } from './retention'
import { review } from './review'
import { roster } from './roster'
import { shifts } from './shifts'
import { sync } from './sync'
import { takeover } from './takeover'
import { venue } from './venue'

export function createFeatures(options: ServerOptions): Feature[] {
  const features = [
    accounts(options.recoveryKey),
    attendance(options.faceMatcher ?? createRealMatcher()),
    audit,
    backups(options.backups),
    bans,
    banImport,
    devices,
    diagnostics,
    entries,
    exportFiles,
    incidents,
    inspections,
    photos,
    privacy,
    reports,
    retention,
    review,
    roster,
    shifts,
    takeover,
    venue,
    ...(options.features ?? []),
  ]
  return [...features, sync(features.flatMap((feature) => feature.commands ?? []))]
}
