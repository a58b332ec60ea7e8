import { MESSAGES, Refusal } from '@venue-door/protocol'
import { shiftEventRoute, shiftsRoute } from '@venue-door/protocol/routes/shifts'
import { nightsPeriod } from '@venue-door/rules'
import { found } from '../../db/found'
import { readPage } from '../../db/paging'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import type { Caller } from '../accounts/caller'
import { correctionsOf } from '../corrections/trail'
import { venueCalendar } from '../venue/calendar'
import { selectShiftEvents, selectStarts, withFinishes } from './queries'
import { confirmShiftEvent, correctShiftEvent, declineRequest } from './supervise'

function requireOwnOrSupervisor(caller: Caller, guardId: string | undefined): void {
  if (!caller.isSupervisor && guardId !== caller.guardId) throw new Refusal('forbidden', MESSAGES.forbidden)
}

const list = route(shiftsRoute, async ({ context: { db, now }, caller, query }) => {
  const { night, cursor, guardId = caller.isSupervisor ? undefined : caller.guardId } = query
  requireOwnOrSupervisor(caller, guardId)
  const starts = selectStarts(
    db,
    caller.venueId,
    night ? nightsPeriod(venueCalendar(caller, now()), night, night) : undefined,
  )
  const page = await readPage(guardId ? starts.where('guardId', '=', guardId) : starts, {
    by: ['at', 'sequence'],
    cursor,
  })
  return { ...page, items: await withFinishes(db, page.items) }
})

const detail = route(shiftEventRoute, async ({ context: { db }, caller, params: { id } }) => {
  const event = await found('shift event', selectShiftEvents(db, caller.venueId).where('id', '=', id))
  requireOwnOrSupervisor(caller, event.guardId)
  return { ...event, corrections: await correctionsOf(db, caller.venueId, id) }
})

export const shifts: Feature = { routes: [list, detail, confirmShiftEvent, declineRequest, correctShiftEvent] }
