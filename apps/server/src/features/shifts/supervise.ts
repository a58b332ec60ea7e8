import { randomUUID } from 'node:crypto'
import { Refusal } from '@venue-door/protocol'
import { confirmShiftEventRoute, correctShiftEventRoute, declineRequestRoute } from '@venue-door/protocol/routes/shifts'
import { formatInstant } from '@venue-door/rules'
import { found } from '../../db/found'
import { route } from '../../http/route'
import { requireGuard, updateGuard } from '../accounts/guards'
import { recordAudit } from '../audit/record-audit'
import { recordCorrection } from '../corrections/trail'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { addShiftEvent } from './events'
import { selectShiftEvents } from './queries'

function timeBetween(
  { calendar, now }: VenueWrite,
  typed: string,
  earliest?: string | null,
  latest: string = now,
): string {
  const at = new Date(typed).toISOString()
  if (earliest && at < earliest)
    throw new Refusal('invalid', `It must be after ${formatInstant(calendar, earliest)}`, 'at')
  if (at > latest) throw new Refusal('invalid', `It must be before ${formatInstant(calendar, latest)}`, 'at')
  return at
}

export const confirmShiftEvent = route(confirmShiftEventRoute, ({ context, caller, params: { id }, body }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const { onDuty, askedSupervisorAt, askedDeviceId, lastShiftEventAt } = await requireGuard(
      write.db,
      write.venueId,
      id,
    )
    if (onDuty === (body.type === 'on')) throw new Refusal('conflict', `This guard is already ${body.type} duty`)
    if (!onDuty && !askedSupervisorAt) throw new Refusal('conflict', 'This guard has not asked to clock on')
    const event = await addShiftEvent(write, id, {
      id: randomUUID(),
      at: timeBetween(write, body.at ?? askedSupervisorAt ?? write.now, lastShiftEventAt),
      deviceId: (askedSupervisorAt && askedDeviceId) || caller.deviceId,
      matchScore: 0,
      note: body.note,
      confirmedBy: caller.guardId,
    })
    await recordAudit(write, { guardId: caller.guardId, action: 'attendance.confirm', recordId: id })
    return event
  }),
)

export const declineRequest = route(declineRequestRoute, ({ context, caller: { venueId }, params: { id } }) =>
  writeVenue(context, venueId, async (write) => {
    await requireGuard(write.db, venueId, id)
    await updateGuard(write, id, { askedSupervisorAt: null })
    return {}
  }),
)

export const correctShiftEvent = route(correctShiftEventRoute, ({ context, caller, params: { id }, body }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const { db, venueId, version, now } = write
    const before = await found('shift event', selectShiftEvents(db, venueId).where('id', '=', id))
    const own = selectShiftEvents(db, venueId).where('guardId', '=', before.guardId).limit(1)
    const previous = await own.where('sequence', '<', before.sequence).orderBy('sequence', 'desc').executeTakeFirst()
    const next = await own.where('sequence', '>', before.sequence).orderBy('sequence').executeTakeFirst()
    const at = body.at ? timeBetween(write, body.at, previous?.at, next?.at) : before.at
    const after = { at, numberWorn: body.numberWorn }
    await recordCorrection(write, { before, after, reason: body.reason, correctedBy: caller.guardId })
    if (!next) await updateGuard(write, before.guardId, { lastShiftEventAt: at })
    return db
      .updateTable('shiftEvents')
      .set({ ...after, correctedAt: now, version })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
  }),
)
