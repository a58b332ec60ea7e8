import { z } from 'zod'
import { BanDetails, checkBanDates } from '../commands'
import { ById, CorrectionReason, DateString, Paged, pageOf, requiredText, text } from '../fields'
import { LIMITS } from '../limits'
import { BanRecord, Correction } from '../records'
import { defineRoute } from '../route'

export const BanDecision = z.enum(['approve', 'reject', 'lift'])
export type BanDecision = z.infer<typeof BanDecision>

export const decideBanRoute = defineRoute({
  method: 'POST',
  path: '/bans/:id/decision',
  summary: 'Approve or reject a request, or lift a ban. Rejecting needs a note, and the first decision wins',
  access: 'supervisor',
  params: ById,
  body: z.object({ decision: BanDecision, note: text(LIMITS.longTextLength).default('') }),
  response: BanRecord,
})

export const pastBansRoute = defineRoute({
  method: 'GET',
  path: '/past-bans',
  summary: 'Bans and warnings that were rejected or lifted, or have ended, newest first',
  access: 'guard',
  query: Paged.extend({ q: text(LIMITS.nameLength).optional() }),
  response: pageOf(BanRecord),
})

export const banRoute = defineRoute({
  method: 'GET',
  path: '/bans/:id',
  summary: 'One ban or warning, with its edit trail',
  access: 'guard',
  params: ById,
  response: BanRecord.extend({ corrections: z.array(Correction) }),
})

export const correctBanRoute = defineRoute({
  method: 'POST',
  path: '/bans/:id/correction',
  summary: 'Replace the details of a pending or active ban',
  access: 'supervisor',
  params: ById,
  body: BanDetails.extend({ reason: CorrectionReason }).superRefine(checkBanDates),
  response: BanRecord,
})

export const clearNamesakeRoute = defineRoute({
  method: 'POST',
  path: '/bans/:id/clearances',
  summary: 'Record that one ID is "not this person", so that this ban no longer flags it',
  access: 'supervisor',
  params: ById,
  body: z.object({
    fullName: requiredText(LIMITS.nameLength, 'Enter the name'),
    dob: DateString,
    idNumber: requiredText(LIMITS.idNumberLength, 'Enter the ID number'),
  }),
  response: BanRecord,
})
