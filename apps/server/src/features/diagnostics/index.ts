import { randomUUID } from 'node:crypto'
import { errorReportsRoute, reportErrorsRoute } from '@venue-door/protocol/routes/diagnostics'
import { DAY_MS } from '@venue-door/rules'
import { type Context, instantAfter } from '../../context'
import { insertRows } from '../../db/insert-rows'
import { readPage } from '../../db/paging'
import type { Feature } from '../../feature'
import { route } from '../../http/route'

const REPORTS_KEPT_MS = 30 * DAY_MS

async function forgetOldReports({ db, now }: Context): Promise<void> {
  await db.deleteFrom('errorReports').where('receivedAt', '<', instantAfter(now(), -REPORTS_KEPT_MS)).execute()
}

export const diagnostics: Feature = {
  routes: [
    route(reportErrorsRoute, async ({ context, caller: { venueId, deviceId }, body: { reports } }) => {
      const origin = { venueId, deviceId, receivedAt: context.now() }
      const errorReports = reports.map((report) => ({ ...report, ...origin, id: randomUUID() }))
      await insertRows(context.db, { errorReports })
      return { received: reports.length }
    }),
    route(errorReportsRoute, ({ context: { db }, caller: { venueId }, query: { cursor } }) =>
      readPage(db.selectFrom('errorReports').selectAll().where('venueId', '=', venueId), {
        by: ['receivedAt', 'id'],
        cursor,
      }),
    ),
  ],
  jobs: [{ name: 'diagnostics.forget-old-reports', everyMs: DAY_MS, run: forgetOldReports }],
}
