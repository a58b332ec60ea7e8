import { z } from 'zod'
import { Nothing } from '../fields'
import { defineRoute } from '../route'

/** Whatever was decided on the server between these two instants is lost. */
export const RestoreGap = z.object({ takenAt: z.string(), restoredAt: z.string() })
export type RestoreGap = z.infer<typeof RestoreGap>

export const LOST_BY_RESTORE =
  'ban approvals, rejections and lifts, imports, corrections, clock-ons, legal holds, erasures, sign-outs, revoked phones, and changes to guards, passwords and settings'

export const BackupStatus = z.object({
  nightly: z.enum(['on', 'off', 'no_key', 'no_room', 'overdue']),
  lastBackupAt: z.string().nullable(),
  freeBytes: z.number(),
  /** New photos are being refused, and wait on the phones. */
  isLowOnSpace: z.boolean(),
  /** A restore that no supervisor of this venue has looked at yet. */
  restore: RestoreGap.nullable(),
})
export type BackupStatus = z.infer<typeof BackupStatus>

export const backupStatusRoute = defineRoute({
  method: 'GET',
  path: '/backups/status',
  summary: "The last nightly backup, the server's free space, and any restore that awaits a supervisor",
  access: 'supervisor',
  response: BackupStatus,
})

export const reviewRestoreRoute = defineRoute({
  method: 'POST',
  path: '/backups/restore-review',
  summary: 'Say that what a restore lost has been looked at, which lets retention run again',
  access: 'supervisor',
  response: Nothing,
})
