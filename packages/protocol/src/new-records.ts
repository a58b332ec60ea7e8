/** The record that each command makes: the server stores it, and the phone shows it until the server's copy arrives. */
import type { Command } from './commands'
import { FACE_PHOTO_NUMBER, ID_PHOTO_NUMBER, numberedPhotoPaths, photoPath } from './photo-paths'
import type { BanRecord, CounterEvent, Incident, IncidentAddition, Inspection, Mark, PatronEntry } from './records'

export interface Origin {
  venueId: string
  guardId: string
  deviceId: string
  receivedAt: string
  /** The trading night of the command's `at`. */
  night: string
  sequence: number
  /** Added to those that the command carries. */
  marks: readonly Mark[]
}

function queued(
  { localId, data }: { localId: string; data: { marks: readonly Mark[] } },
  { venueId, receivedAt, marks }: Origin,
): Pick<PatronEntry, 'id' | 'venueId' | 'receivedAt' | 'marks'> {
  return { id: localId, venueId, receivedAt, marks: [...new Set([...data.marks, ...marks])] }
}

export function newEntry(command: Command<'entry.record'>, origin: Origin): PatronEntry {
  const { localId, at } = command
  const { hasIdPhoto, hasFacePhoto, ...fields } = command.data
  const { venueId, guardId, deviceId, night, sequence } = origin
  const pathOf = (number: number): string => photoPath({ venueId, kind: 'entries', recordId: localId, number })
  const idPhotoPath = hasIdPhoto ? pathOf(ID_PHOTO_NUMBER) : null
  const facePhotoPath = hasFacePhoto ? pathOf(FACE_PHOTO_NUMBER) : null
  return {
    ...fields,
    ...queued(command, origin),
    localId,
    guardId,
    deviceId,
    at,
    night,
    sequence,
    idPhotoPath,
    facePhotoPath,
    pendingPhotoPaths: [idPhotoPath, facePhotoPath].filter((path) => path !== null),
    correctedAt: null,
    detailsErasedAt: null,
  }
}

/** `null` for a denial, which counts nobody. */
export function newCounterEvent(
  command: Command<'entry.record' | 'counter.change' | 'counter.set'>,
  { venueId, guardId, night, sequence }: Origin,
): CounterEvent | null {
  const event = { id: command.localId, venueId, guardId, at: command.at, night, sequence, setTo: null, entryId: null }
  switch (command.type) {
    case 'entry.record':
      return command.data.outcome === 'allowed' ? { ...event, delta: 1, entryId: command.localId } : null
    case 'counter.change':
      return { ...event, delta: command.data.delta }
    case 'counter.set':
      return { ...event, delta: 0, setTo: command.data.setTo }
  }
}

export function newBan(command: Command<'ban.raise'>, origin: Origin): BanRecord {
  const { photoCount, ...fields } = command.data
  const paths = numberedPhotoPaths({ venueId: origin.venueId, kind: 'bans', recordId: command.localId }, photoCount)
  return {
    ...fields,
    ...queued(command, origin),
    status: fields.kind === 'warning' ? 'active' : 'pending',
    patronPhotoPath: paths[0] ?? null,
    evidencePaths: paths,
    pendingPhotoPaths: paths,
    raisedBy: origin.guardId,
    decidedBy: null,
    decidedAt: null,
    decisionNote: null,
    clearances: [],
    importId: null,
    createdAt: command.at,
  }
}

function report(
  command: Command<'inspection.record' | 'incident.record'>,
  origin: Origin,
  kind: 'inspections' | 'incidents',
): Pick<Inspection, keyof Inspection & keyof Incident> {
  const paths = numberedPhotoPaths(
    { venueId: origin.venueId, kind, recordId: command.localId },
    command.data.photoCount,
  )
  return {
    ...queued(command, origin),
    guardId: origin.guardId,
    photoPaths: paths,
    pendingPhotoPaths: paths,
    createdAt: command.at,
  }
}

export function newInspection(command: Command<'inspection.record'>, origin: Origin): Inspection {
  const { photoCount: _, ...fields } = command.data
  return { ...fields, ...report(command, origin, 'inspections') }
}

export function newIncident(command: Command<'incident.record'>, origin: Origin): Incident {
  const { photoCount: _, ...fields } = command.data
  return { ...fields, ...report(command, origin, 'incidents'), number: null, additions: [] }
}

export function newIncidentAddition(
  command: Command<'incident.note' | 'incident.signOff'>,
  { guardId, marks }: Origin,
): IncidentAddition {
  const addition = { id: command.localId, guardId, at: command.at, marks: [...marks] }
  return command.type === 'incident.note'
    ? { ...addition, kind: 'note', text: command.data.text }
    : { ...addition, kind: 'sign_off', text: '' }
}
