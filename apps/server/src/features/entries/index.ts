import { entriesRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { found } from '../../db/found'
import { readPage } from '../../db/paging'
import { matchesQuery } from '../../db/search'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { correctionsOf } from '../corrections/trail'
import { currentNight } from '../venue/calendar'
import { correctEntry } from './correct'
import { doorCommands } from './door-commands'
import { requireReadableNight, selectEntries } from './queries'

const list = route(entriesRoute, async ({ context, caller, query }) => {
  const { db } = context
  const { venueId, guardId } = caller
  const now = context.now()
  const tonight = currentNight(caller, now)
  const { night = tonight, q, cursor } = query
  requireReadableNight(caller, night, now)
  if (q && night < tonight && !cursor) {
    await recordAudit({ db, venueId, now }, { guardId, action: 'entries.search', details: { night } })
  }
  const matching = selectEntries(db, venueId).where('night', '=', night).where(matchesQuery(q))
  return readPage(matching, { by: ['at', 'sequence'], cursor })
})

const detail = route(entryRoute, async ({ context: { db, now }, caller, params }) => {
  const entry = await found('entry', selectEntries(db, caller.venueId).where('id', '=', params.id))
  requireReadableNight(caller, entry.night, now())
  return { ...entry, corrections: await correctionsOf(db, caller.venueId, entry.id) }
})

export const entries: Feature = { routes: [list, detail, correctEntry], commands: [doorCommands] }
