import { z } from 'zod'
import { DateString, Id } from '../fields'
import { defineRoute } from '../route'

export const MAX_EXPORT_NIGHTS = 3_660

export const REGISTER_LABELS = {
  guards: 'Guard register',
  incidents: 'Incidents',
  refusals: 'Refusals',
  inspections: 'Inspections',
  'head-counts': 'Hourly head counts',
  entries: 'All entries',
} as const
export type Register = keyof typeof REGISTER_LABELS

const nights = { from: DateString, to: DateString }

export const ExportRequest = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pack-pdf'), ...nights }),
  z.object({
    kind: z.literal('register-csv'),
    register: z.enum(Object.keys(REGISTER_LABELS) as Register[]),
    ...nights,
  }),
  z.object({ kind: z.enum(['bans-pdf', 'bans-csv', 'privacy-notice-pdf']) }),
  z.object({ kind: z.literal('police-pdf'), requestId: Id }),
  z.object({ kind: z.literal('person-pdf'), personRef: z.string().max(100) }),
])
export type ExportRequest = z.infer<typeof ExportRequest>

export const exportLinkRoute = defineRoute({
  method: 'POST',
  path: '/exports',
  summary: 'A signed link to a PDF or CSV export',
  access: 'supervisor',
  body: ExportRequest,
  response: z.object({ url: z.string(), fileName: z.string() }),
})

export const downloadExportRoute = defineRoute({
  method: 'GET',
  path: '/exports/file',
  summary: "An export's bytes, streamed. Each download is in the audit log",
  access: 'signed-link',
  query: z.object({ token: z.string().max(2_000) }),
  response: 'bytes',
})
