/** What a command does to a row on the phone, until the server's copy shows it. Doing it twice changes nothing. */
import {
  type Command,
  newBan,
  newCounterEvent,
  newEntry,
  newIncident,
  newIncidentAddition,
  newInspection,
  type Origin,
} from '@venue-door/protocol'
import type { CollectionName, RecordOf } from '@venue-door/protocol/routes/sync'
import { isFact, type OutboxItem } from '../outbox/item'

type Effect<Row> = (row: Row | undefined, command: Command, origin: () => Origin) => Row | undefined

/** Above any that the server gives, since an unsent record will arrive after all that it has. */
export const FIRST_UNSENT_SEQUENCE = 2 ** 50

export function isOverlaid({ status, command }: OutboxItem): boolean {
  return status !== 'pulled' && (status !== 'refused' || isFact(command))
}

export const EFFECTS: { [Name in CollectionName]: Effect<RecordOf<Name>> } = {
  guards: (row) => row,

  entries: (row, command, origin) => row ?? (command.type === 'entry.record' ? newEntry(command, origin()) : undefined),

  counterEvents(row, command, origin) {
    const counts =
      command.type === 'entry.record' || command.type === 'counter.change' || command.type === 'counter.set'
    return row ?? (counts ? (newCounterEvent(command, origin()) ?? undefined) : undefined)
  },

  bans(row, command, origin) {
    if (command.type === 'warning.delete' && row?.kind === 'warning') return undefined
    return row ?? (command.type === 'ban.raise' ? newBan(command, origin()) : undefined)
  },

  inspections(row, command, origin) {
    if (command.type === 'inspection.delete') return undefined
    return row ?? (command.type === 'inspection.record' ? newInspection(command, origin()) : undefined)
  },

  incidents(row, command, origin) {
    if (command.type === 'incident.record') return row ?? newIncident(command, origin())
    if (!row || (command.type !== 'incident.note' && command.type !== 'incident.signOff')) return row
    const addition = newIncidentAddition(command, origin())
    const isThere = row.additions.some(
      ({ id, kind, guardId }) =>
        id === addition.id || (kind === 'sign_off' && kind === addition.kind && guardId === addition.guardId),
    )
    return isThere ? row : { ...row, additions: [...row.additions, addition] }
  },
}
