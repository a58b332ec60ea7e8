import { z } from 'zod'
import { ById } from '../fields'
import { BanRecord } from '../records'
import { defineRoute } from '../route'

export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 60 * 1024 * 1024,
  rows: 50_000,
  columns: 100,
} as const

export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  givenName: 'First name',
  middleName: 'Middle name',
  familyName: 'Surname',
  dob: 'Date of birth',
  idNumber: 'ID number',
  reason: 'Reason',
  description: 'Description',
  club: 'Club',
  state: 'State',
  startsAt: 'Starts',
  endsAt: 'Ends',
  kind: 'Type',
  status: 'Status',
  ignore: 'Not imported',
} as const
export type ImportField = keyof typeof IMPORT_FIELD_LABELS
export const ImportField = z.enum(Object.keys(IMPORT_FIELD_LABELS) as ImportField[])

export const DateOrder = z.enum(['day-first', 'month-first'])
export type DateOrder = z.infer<typeof DateOrder>

export const ImportedBan = BanRecord.pick({
  kind: true,
  patronName: true,
  patronDob: true,
  idNumber: true,
  reasonCategory: true,
  description: true,
  club: true,
  state: true,
  startsAt: true,
  endsAt: true,
})
export type ImportedBan = z.infer<typeof ImportedBan>

export const BanList = z.object({
  rows: z.array(ImportedBan),
  /** Rows that are left out, numbered as a spreadsheet shows them. */
  problems: z.array(z.object({ row: z.int(), message: z.string() })),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), field: ImportField })),
  /** A workbook's sheets, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
})
export type BanList = z.infer<typeof BanList>

export const importBansRoute = defineRoute({
  method: 'POST',
  path: '/bans/import',
  summary: 'Import a CSV or XLSX ban list, or preview it with dryRun',
  access: 'supervisor',
  query: z.object({
    dryRun: z.enum(['true', 'false']).default('false'),
    dateOrder: DateOrder.optional(),
    sheet: z.string().max(200).optional(),
    columns: z
      .string()
      .refine((list) => list.split(',').every((field) => ImportField.safeParse(field).success), 'Unknown column')
      .meta({ description: `A field for each column, separated by commas: ${ImportField.options.join(', ')}` })
      .optional(),
  }),
  body: 'bytes',
  maxBodyBytes: IMPORT_LIMITS.fileBytes,
  response: BanList.extend({
    /** Rows that the venue does not have yet: the ones that were, or would be, added. */
    newCount: z.int(),
    importId: z.string().nullable(),
  }),
})

export const undoImportRoute = defineRoute({
  method: 'POST',
  path: '/ban-imports/:id/undo',
  summary: 'Remove the bans that an import added',
  access: 'supervisor',
  params: ById,
  response: z.object({ removedCount: z.int() }),
})

export const banImportsRoute = defineRoute({
  method: 'GET',
  path: '/ban-imports',
  summary: 'Imports that can be undone, newest first',
  access: 'supervisor',
  response: z.object({
    items: z.array(z.object({ id: z.string(), guardId: z.string(), at: z.string(), banCount: z.int() })),
  }),
})
