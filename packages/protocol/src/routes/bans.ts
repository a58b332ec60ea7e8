import { z } from 'zod'
import { ById, text } from '../fields'
import { LIMITS } from '../limits'
import { BanRecord } from '../records'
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
