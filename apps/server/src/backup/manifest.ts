import { z } from 'zod'
import { refuseNewerSchema } from '../db/migrate'

export const BACKUP_VERSION = 1
export const MANIFEST_NAME = 'manifest.json'

/** The first file of a backup. After it come `keys/NAME`, `rows/TABLE/N.json.gz` and `photos/PATH`, in that order. */
const Manifest = z.object({
  version: z.int(),
  /** The instant of the snapshot: whatever was acknowledged before it is in the backup. */
  takenAt: z.iso.datetime(),
  isDemo: z.boolean(),
  migrations: z.array(z.string()),
  tables: z.record(z.string(), z.object({ columns: z.array(z.string()), rowCount: z.int() })),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
})
export type Manifest = z.infer<typeof Manifest>

export function parseManifest(bytes: Buffer): Manifest {
  const json: unknown = JSON.parse(bytes.toString())
  const { version } = Manifest.pick({ version: true }).parse(json)
  if (version > BACKUP_VERSION) {
    throw new Error(
      `The backup is from a newer Venue Door (format ${version}; this one reads ${BACKUP_VERSION}). Upgrade to restore it.`,
    )
  }
  const manifest = Manifest.parse(json)
  refuseNewerSchema('The backup', manifest.migrations)
  return manifest
}
