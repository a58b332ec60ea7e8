import { Refusal } from '@venue-door/protocol'
import {
  changeGuardRoute,
  inviteGuardRoute,
  passwordCodeRoute,
  resetFaceRoute,
} from '@venue-door/protocol/routes/roster'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { issuePasswordCode } from '../accounts/codes'
import { addGuard, emailOf, requireGuard, updateGuard } from '../accounts/guards'
import { forgetFace } from '../attendance/references'
import { changedFields, recordAudit } from '../audit/record-audit'
import { type VenueWrite, writeVenue } from '../venue/write-venue'

/** An invited supervisor who has no password yet could not sign in, so does not count. */
async function requireASupervisor({ db, venueId }: VenueWrite): Promise<void> {
  const supervisor = await db
    .selectFrom('guards')
    .innerJoin('accounts', 'accounts.id', 'guards.accountId')
    .select('guards.id')
    .where((guard) => guard.and({ venueId, role: 'supervisor', active: true }))
    .where('passwordHash', 'is not', null)
    .executeTakeFirst()
  if (!supervisor) throw new Refusal('conflict', 'The last supervisor cannot be disabled or demoted')
}

const invite = route(inviteGuardRoute, ({ context, caller: { venueId, guardId }, body }) =>
  writeVenue(context, venueId, async (write) => {
    const guard = await addGuard(write, body)
    await recordAudit(write, { guardId, action: 'guard.invite', recordId: guard.id, details: { role: guard.role } })
    return { ...(await issuePasswordCode(write, guard.id)), email: body.email, guard }
  }),
)

const change = route(changeGuardRoute, ({ context, caller: { venueId, guardId }, params: { id }, body }) =>
  writeVenue(context, venueId, async (write) => {
    const before = await requireGuard(write.db, venueId, id)
    const guard = await updateGuard(write, id, body)
    await requireASupervisor(write)
    await recordAudit(write, { guardId, action: 'guard.change', recordId: id, details: changedFields(before, body) })
    if (guard.active) return guard
    await write.db.deleteFrom('oneTimeCodes').where('accountId', '=', guard.accountId).execute()
    await forgetFace(context, write, id)
    return updateGuard(write, id, { askedSupervisorAt: null })
  }),
)

const resetFace = route(resetFaceRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async (write) => {
    await requireGuard(write.db, venueId, id)
    await recordAudit(write, { guardId, action: 'guard.reset_face', recordId: id })
    return forgetFace(context, write, id)
  }),
)

const passwordCode = route(passwordCodeRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async (write) => {
    const guard = await requireGuard(write.db, venueId, id)
    if (!guard.active) throw new Refusal('conflict', 'Enable this guard first')
    await recordAudit(write, { guardId, action: 'guard.reset_password', recordId: id })
    return { ...(await issuePasswordCode(write, id)), email: await emailOf(write.db, guard) }
  }),
)

export const roster: Feature = { routes: [invite, change, resetFace, passwordCode] }
