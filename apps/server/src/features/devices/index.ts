import { Refusal } from '@venue-door/protocol'
import { changePhoneRoute, phonesRoute } from '@venue-door/protocol/routes/devices'
import { found } from '../../db/found'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { writeVenue } from '../venue/write-venue'
import { listPhones } from './devices'

const change = route(changePhoneRoute, ({ context, caller, params: { id }, body }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const { db, venueId, now } = write
    const { doorName, isRevoked } = body
    if (isRevoked && id === caller.deviceId) throw new Refusal('conflict', 'Revoke this phone from another one')
    const revokedAt = isRevoked === undefined ? undefined : isRevoked ? now : null
    const changing = db
      .updateTable('devices')
      .set({ id, doorName, revokedAt })
      .where((row) => row.and({ venueId, id }))
    const phone = await found('phone', changing.returningAll())
    await recordAudit(write, { guardId: caller.guardId, action: 'device.change', recordId: id, details: body })
    return phone
  }),
)

export const devices: Feature = {
  routes: [
    route(phonesRoute, async ({ context, caller }) => ({ items: await listPhones(context.db, caller.venueId) })),
    change,
  ],
}
