import { z } from 'zod'
import { ById, CorrectionReason, DateString, Paged, pageOf, text } from '../fields'
import { LIMITS } from '../limits'
import { Correction, Gender, Outcome, PatronEntry } from '../records'
import { defineRoute } from '../route'

export const entriesRoute = defineRoute({
  method: 'GET',
  path: '/entries',
  summary: "A trading night's entries, newest first. Guards read the last seven nights",
  access: 'guard',
  query: Paged.extend({ night: DateString.optional(), q: text(LIMITS.nameLength).optional() }),
  response: pageOf(PatronEntry),
})

export const entryRoute = defineRoute({
  method: 'GET',
  path: '/entries/:id',
  summary: 'One entry, with its edit trail',
  access: 'guard',
  params: ById,
  response: PatronEntry.extend({ corrections: z.array(Correction) }),
})

export const correctEntryRoute = defineRoute({
  method: 'POST',
  path: '/entries/:id/correction',
  summary: "Correct an entry. A changed outcome changes that night's occupancy too",
  access: 'supervisor',
  params: ById,
  body: z.object({
    fullName: text(LIMITS.nameLength).optional(),
    dob: DateString.nullable().optional(),
    gender: Gender.optional(),
    idNumber: text(LIMITS.idNumberLength).optional(),
    idExpiry: DateString.nullable().optional(),
    outcome: Outcome.optional(),
    denyReason: text(LIMITS.shortTextLength).nullable().optional(),
    reason: CorrectionReason,
  }),
  response: PatronEntry,
})
