import { newCounterEvent, newEntry } from '@venue-door/protocol'
import { insertRows } from '../../db/insert-rows'
import { personKeys } from '../../db/person-keys'
import { markIfBanned } from '../bans/admitted-while-banned'
import { occupancyAfter } from '../occupancy/occupancy'
import { pendingPhotoRows } from '../photos/rows'
import { handleRun } from '../sync/command-handler'

/** Checks and counts share a handler, so that a night's backlog of both is stored by one statement. */
export const doorCommands = handleRun(['entry.record', 'counter.change', 'counter.set'], async (write, arrivals) => {
  const { db, version } = write
  const checks = arrivals.flatMap(({ command, origin }) =>
    command.type === 'entry.record' ? newEntry(command, origin) : [],
  )
  const rows = checks.map((entry) => ({ ...entry, ...personKeys(entry), version }))
  const events = arrivals.flatMap(({ command, origin }) => newCounterEvent(command, origin) ?? [])
  await insertRows(db, {
    entries: await markIfBanned(write, rows),
    counterEvents: events.map((event) => ({ ...event, version })),
    nightOccupancy: await occupancyAfter(write, events),
    photos: checks.flatMap((entry) => pendingPhotoRows('entries', entry, entry.guardId)),
  })
})
