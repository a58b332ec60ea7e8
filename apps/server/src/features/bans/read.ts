import { banRoute, pastBansRoute } from '@venue-door/protocol/routes/bans'
import { statusOnNight } from '@venue-door/rules'
import { readPage } from '../../db/paging'
import { matchesQuery } from '../../db/search'
import { route } from '../../http/route'
import { correctionsOf } from '../corrections/trail'
import { currentNight } from '../venue/calendar'
import { IS_LIVE, requireBan, selectBans } from './queries'

export const pastBans = route(pastBansRoute, async ({ context: { db, now }, caller, query: { q, cursor } }) => {
  const tonight = currentNight(caller, now())
  const past = selectBans(db, caller.venueId)
    .where((ban) => ban.or([ban.not(IS_LIVE), ban('endsAt', '<', tonight)]))
    .where(matchesQuery(q))
  const { items, next } = await readPage(past, { by: ['createdAt', 'id'], cursor })
  return { items: items.map((ban) => ({ ...ban, status: statusOnNight(ban, tonight) })), next }
})

export const oneBan = route(banRoute, async ({ context: { db, now }, caller, params: { id } }) => {
  const ban = await requireBan(db, caller.venueId, id)
  const status = statusOnNight(ban, currentNight(caller, now()))
  return { ...ban, status, corrections: await correctionsOf(db, caller.venueId, id) }
})
