import { resolve } from 'node:path'
import type { Location } from '../data-folder/format'

export interface DataOption {
  data?: string
}

/** An empty variable, as a compose file or a unit leaves one, is an unset one. */
export function setting(name: string): string | undefined {
  return process.env[name] || undefined
}

/** The demo ignores DATABASE_URL, and by default has a folder beside the real one. */
export function locationOf({ data, demo }: DataOption & { demo?: boolean }): Location {
  const usual = resolve(setting('VENUE_DOOR_DATA') ?? 'data')
  if (demo) return { dataDir: resolve(data ?? `${usual}-demo`) }
  return { dataDir: resolve(data ?? usual), databaseUrl: setting('DATABASE_URL') }
}
