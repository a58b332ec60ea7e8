import { randomUUID } from 'node:crypto'
import { Refusal } from '@venue-door/protocol'
import { policeRequestsRoute, recordPoliceRequestRoute, releaseHoldRoute } from '@venue-door/protocol/routes/privacy'
import { found } from '../../db/found'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { writeVenue } from '../venue/write-venue'

const record = route(recordPoliceRequestRoute, ({ context, caller: { venueId, guardId }, body }) =>
  writeVenue(context, venueId, async (write) => {
    if (Date.parse(body.toAt) <= Date.parse(body.fromAt))
      throw new Refusal('invalid', 'The end is not after the start', 'toAt')
    const id = randomUUID()
    await recordAudit(write, { guardId, action: 'hold.place', recordId: id, details: { reference: body.reference } })
    const request = { ...body, id, venueId, placedBy: guardId, placedAt: write.now }
    return write.db.insertInto('policeRequests').values(request).returningAll().executeTakeFirstOrThrow()
  }),
)

const list = route(policeRequestsRoute, async ({ context: { db }, caller: { venueId } }) => ({
  items: await db
    .selectFrom('policeRequests')
    .selectAll()
    .where('venueId', '=', venueId)
    .orderBy('placedAt', 'desc')
    .execute(),
}))

const release = route(releaseHoldRoute, ({ context, caller: { venueId, guardId }, params: { id } }) =>
  writeVenue(context, venueId, async (write) => {
    const releasing = write.db
      .updateTable('policeRequests')
      .set({ releasedAt: write.now })
      .where((row) => row.and({ venueId, id }))
      .where('releasedAt', 'is', null)
    const request = await found('hold, or it has been released', releasing.returningAll())
    await recordAudit(write, {
      guardId,
      action: 'hold.release',
      recordId: id,
      details: { reference: request.reference },
    })
    return request
  }),
)

export const policeRequestRoutes = [record, list, release]
