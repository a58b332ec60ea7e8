import { findPeopleRoute } from '@venue-door/protocol/routes/privacy'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { findPeople } from './people'
import { policeRequestRoutes } from './police-requests'

const search = route(findPeopleRoute, async ({ context: { db, now }, caller: { venueId, guardId }, body: { q } }) => {
  const items = await findPeople(db, venueId, q)
  await recordAudit({ db, venueId, now: now() }, { guardId, action: 'people.search', details: { found: items.length } })
  return { items }
})

export const privacy: Feature = { routes: [search, ...policeRequestRoutes] }
