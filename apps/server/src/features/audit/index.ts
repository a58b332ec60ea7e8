import { auditRoute } from '@venue-door/protocol/routes/audit'
import { readPage } from '../../db/paging'
import type { Feature } from '../../feature'
import { route } from '../../http/route'

export const audit: Feature = {
  routes: [
    route(auditRoute, ({ context: { db }, caller, query: { cursor } }) =>
      readPage(db.selectFrom('auditLog').selectAll().where('venueId', '=', caller.venueId), {
        by: ['at', 'id'],
        cursor,
      }),
    ),
  ],
}
