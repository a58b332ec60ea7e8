import { z } from 'zod'
import { Paged, pageOf } from '../fields'
import { defineRoute } from '../route'

export const AUDIT_LABELS = {
  'attendance.confirm': 'Confirmed attendance',
  'ban.approve': 'Approved a ban',
  'ban.clear_namesake': 'Recorded "not this person"',
  'ban.lift': 'Lifted a ban',
  'ban.reject': 'Rejected a ban',
  'bans.import': 'Imported bans',
  'bans.undo_import': 'Undid an import',
  'device.change': 'Changed a phone',
  'entries.search': 'Searched a past night',
  'export.download': 'Exported',
  'face.consent': 'Answered the face check consent',
  'guard.change': 'Changed a guard',
  'guard.change_password': 'Changed their password',
  'guard.invite': 'Invited a guard',
  'guard.reset_face': 'Reset a face enrolment',
  'guard.reset_password': 'Issued a password code',
  'hold.place': 'Placed a legal hold',
  'hold.release': 'Released a legal hold',
  'inspection.delete': 'Deleted an inspection',
  'people.search': 'Searched all records for a person',
  'record.correct': 'Corrected a record',
  'retention.run': 'Removed data past its period',
  'venue.change': 'Changed settings',
  'venue.restore': 'Restored a backup',
  'venue.review_restore': 'Reviewed a restore',
  'warning.delete': 'Deleted a warning',
} as const
export type AuditAction = keyof typeof AUDIT_LABELS

export const AuditRow = z.object({
  id: z.string(),
  /** Null for the server's own jobs and its command line. */
  guardId: z.string().nullable(),
  action: z.enum(Object.keys(AUDIT_LABELS) as AuditAction[]),
  recordId: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  at: z.string(),
})
export type AuditRow = z.infer<typeof AuditRow>

export const auditRoute = defineRoute({
  method: 'GET',
  path: '/audit',
  summary: 'The audit log, newest first',
  access: 'supervisor',
  query: Paged,
  response: pageOf(AuditRow),
})
