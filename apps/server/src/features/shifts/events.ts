import type { ShiftEvent } from '@venue-door/protocol'
import { readGuard, updateGuard } from '../accounts/guards'
import type { VenueWrite } from '../venue/write-venue'

type NewEvent = Pick<ShiftEvent, 'id' | 'at' | 'deviceId' | 'matchScore'> &
  Partial<Pick<ShiftEvent, 'selfiePath' | 'headTurnSeen' | 'note' | 'confirmedBy' | 'numberWorn'>>

/** Clocks the guard on, or off if on duty. It ends their face check and their request, so neither can act twice. */
export async function addShiftEvent(write: VenueWrite, guardId: string, event: NewEvent): Promise<ShiftEvent> {
  const { db, venueId, version } = write
  const guard = await readGuard(db, guardId)
  const { onDuty, licenceNo, licenceExpiry, securityFirm } = guard
  const numberWorn = event.numberWorn ?? guard.numberWorn
  await db.deleteFrom('attendanceAttempts').where('guardId', '=', guardId).execute()
  await updateGuard(write, guardId, {
    onDuty: !onDuty,
    lastShiftEventAt: event.at,
    lastMatchScore: event.matchScore,
    askedSupervisorAt: null,
    numberWorn,
  })
  const register = { licenceNo, licenceExpiry, securityFirm, numberWorn }
  return db
    .insertInto('shiftEvents')
    .values({
      headTurnSeen: false,
      ...event,
      ...register,
      venueId,
      guardId,
      type: onDuty ? 'off' : 'on',
      sequence: version,
      version,
    })
    .returningAll()
    .executeTakeFirstOrThrow()
}
