import { Refusal } from '@venue-door/protocol'
import { decideBanRoute } from '@venue-door/protocol/routes/bans'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { writeVenue } from '../venue/write-venue'
import { markAdmittedSince } from './admitted-while-banned'
import { requireBan } from './queries'

const MOVES = {
  approve: { from: 'pending', to: 'active' },
  reject: { from: 'pending', to: 'rejected' },
  lift: { from: 'active', to: 'lifted' },
} as const

export const decideBan = route(decideBanRoute, ({ context, caller, params: { id }, body: { decision, note } }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const { db, venueId, now, version } = write
    const ban = await requireBan(db, venueId, id)
    if (decision === 'reject' && !note) throw new Refusal('invalid', 'Say why the request is rejected', 'note')
    const { from, to } = MOVES[decision]
    if (ban.status !== from) throw new Refusal('conflict', `Nothing was changed: it is already ${ban.status}`)
    const decided = await db
      .updateTable('bans')
      .set({ status: to, decidedBy: caller.guardId, decidedAt: now, decisionNote: note || null, version })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
    if (decision === 'approve') await markAdmittedSince(write, decided)
    await recordAudit(write, { guardId: caller.guardId, action: `ban.${decision}`, recordId: id })
    return decided
  }),
)
