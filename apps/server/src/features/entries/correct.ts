import { type PatronEntry, Refusal } from '@venue-door/protocol'
import { correctEntryRoute } from '@venue-door/protocol/routes/entries'
import { found } from '../../db/found'
import { insertRows } from '../../db/insert-rows'
import { personKeys } from '../../db/person-keys'
import { route } from '../../http/route'
import { markIfBanned } from '../bans/admitted-while-banned'
import { recordCorrection } from '../corrections/trail'
import { refoldNight } from '../occupancy/occupancy'
import { addTombstones } from '../sync/pull-source'
import { type VenueWrite, writeVenue } from '../venue/write-venue'
import { selectEntries } from './queries'

/** An allowed entry has a counter event of the same id, and a denied one has none. */
async function recount(write: VenueWrite, { id, guardId, at, night, sequence, outcome }: PatronEntry): Promise<void> {
  const { db, venueId, version } = write
  if (outcome === 'allowed') {
    const event = { id, venueId, guardId, at, night, sequence, version, delta: 1, setTo: null, entryId: id }
    await insertRows(db, { counterEvents: [event] })
  } else {
    await db.deleteFrom('counterEvents').where('id', '=', id).execute()
    await addTombstones(write, 'counterEvents', [id])
  }
  await insertRows(db, { nightOccupancy: [await refoldNight(write, night)] })
}

function requireWhole(entry: PatronEntry): void {
  const needed = entry.outcome === 'allowed' ? (['fullName', 'dob', 'idNumber'] as const) : (['denyReason'] as const)
  const missing = needed.find((field) => !entry[field])
  if (missing) throw new Refusal('invalid', `Needed when ${entry.outcome}`, missing)
}

export const correctEntry = route(
  correctEntryRoute,
  ({ context, caller, params: { id }, body: { reason, ...typed } }) =>
    writeVenue(context, caller.venueId, async (write) => {
      const { db, venueId, version, now } = write
      const before = await found('entry', selectEntries(db, venueId).where('id', '=', id))
      if (before.detailsErasedAt) throw new Refusal('conflict', "This entry's details have been erased")
      const after = (typed.outcome ?? before.outcome) === 'allowed' ? { ...typed, denyReason: null } : typed
      const corrected = { ...before, ...after, correctedAt: now }
      const [{ marks } = before] = await markIfBanned(write, [{ ...corrected, ...personKeys(corrected) }])
      const entry = { ...corrected, marks }
      requireWhole(entry)
      await recordCorrection<PatronEntry>(write, { before, after, reason, correctedBy: caller.guardId })
      await db
        .updateTable('entries')
        .set({ ...after, ...personKeys(entry), marks, correctedAt: now, version })
        .where('id', '=', id)
        .execute()
      if (entry.outcome !== before.outcome) await recount(write, entry)
      return entry
    }),
)
