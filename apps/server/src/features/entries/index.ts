import { Refusal } from '@venue-door/protocol'
import { entriesRoute, entryRoute } from '@venue-door/protocol/routes/entries'
import { readPage } from '../../db/paging'
import { matchesQuery } from '../../db/search'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { correctionsOf } from '../corrections/trail'
import { currentNight } from '../venue/calendar'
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
  const found = selectEntries(db, venueId).where('night', '=', night).where(matchesQuery(q))
  return readPage(found, { by: ['at', 'sequence'], cursor })
})

const detail = route(entryRoute, async ({ context: { db, now }, caller, params }) => {
  const entry = await selectEntries(db, caller.venueId).where('id', '=', params.id).executeTakeFirst()
  if (!entry) throw new Refusal('not_found', 'There is no such entry')
  requireReadableNight(caller, entry.night, now())
  return { ...entry, corrections: await correctionsOf(db, caller.venueId, entry.id) }
})

export const entries: Feature = { routes: [list, detail], commands: [doorCommands] }
