import { type BanRecord, Refusal } from '@venue-door/protocol'
import { clearNamesakeRoute, correctBanRoute } from '@venue-door/protocol/routes/bans'
import { bannedPerson, idNumberKey, matchBan, sameIdNumber, sameName } from '@venue-door/rules'
import type { Updateable } from 'kysely'
import { personKeys } from '../../db/person-keys'
import type { Tables } from '../../db/tables'
import { route } from '../../http/route'
import { recordAudit } from '../audit/record-audit'
import { recordCorrection } from '../corrections/trail'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { markAdmittedSince } from './admitted-while-banned'
import { requireBan } from './queries'

async function requireLiveBan({ db, venueId }: VenueWrite, id: string): Promise<BanRecord> {
  const ban = await requireBan(db, venueId, id)
  if (ban.status === 'pending' || ban.status === 'active') return ban
  throw new Refusal('conflict', `Nothing was changed: it is already ${ban.status}`)
}

function updateBan({ db, version }: VenueWrite, id: string, changes: Updateable<Tables['bans']>): Promise<BanRecord> {
  return db
    .updateTable('bans')
    .set({ ...changes, version })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
}

export const correctBan = route(correctBanRoute, ({ context, caller, params: { id }, body: { reason, ...after } }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const before = await requireLiveBan(write, id)
    await recordCorrection(write, { before, after, reason, correctedBy: caller.guardId })
    const ban = await updateBan(write, id, { ...after, ...personKeys(bannedPerson(after)) })
    await markAdmittedSince(write, ban)
    return ban
  }),
)

export const clearNamesake = route(clearNamesakeRoute, ({ context, caller, params: { id }, body: patron }) =>
  writeVenue(context, caller.venueId, async (write) => {
    const ban = await requireLiveBan(write, id)
    if (idNumberKey(patron.idNumber) === null) throw new Refusal('invalid', 'Enter the ID number', 'idNumber')
    if (!matchBan(patron, ban)) throw new Refusal('invalid', 'This ban does not flag that ID')
    if (sameIdNumber(patron, bannedPerson(ban)) && sameName(patron.fullName, ban.patronName)) {
      throw new Refusal('invalid', "That is the banned person's own ID. Lift or correct the ban instead")
    }
    await recordAudit(write, { guardId: caller.guardId, action: 'ban.clear_namesake', recordId: id })
    const clearance = { ...patron, clearedBy: caller.guardId, at: write.now }
    return updateBan(write, id, { clearances: JSON.stringify([...ban.clearances, clearance]) })
  }),
)
