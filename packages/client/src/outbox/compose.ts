import {
  COMMAND_ACCESS,
  type CommandType,
  type Guard,
  LIMITS,
  MESSAGES,
  type PhoneMark,
  type PhotoKind,
  parseCommand,
  photoPath,
  Refusal,
} from '@venue-door/protocol'
import type { SignedIn, Submission } from '../door-client'
import type { NewItem } from './outbox'

export interface Circumstances {
  guard: Guard
  mode: SignedIn['mode']
  at: string
  isClockSuspect: boolean
  isBanListComplete: boolean
}

/** The commands that make a record with photos and marks. */
const PHOTO_KINDS: Partial<Record<CommandType, PhotoKind>> = {
  'entry.record': 'entries',
  'ban.raise': 'bans',
  'inspection.record': 'inspections',
  'incident.record': 'incidents',
}

function requireAllowed(type: CommandType, { guard, mode }: Circumstances): void {
  if (mode === 'read-only') throw new Refusal('unauthenticated', 'Sign in again to save this')
  const isDoorWork = type === 'counter.change' || type in PHOTO_KINDS
  if (mode === 'door-only' && !isDoorWork) {
    throw new Refusal('forbidden', 'This has to wait until the server has confirmed your PIN')
  }
  if (COMMAND_ACCESS[type] === 'supervisor' && guard.role !== 'supervisor') {
    throw new Refusal('forbidden', MESSAGES.forbidden)
  }
}

function marksFor(type: CommandType, { guard, mode, isClockSuspect, isBanListComplete }: Circumstances): PhoneMark[] {
  const marks: PhoneMark[] = []
  if (type === 'entry.record' && !guard.onDuty) marks.push('not_clocked_on')
  if (type === 'entry.record' && !isBanListComplete) marks.push('ban_list_incomplete')
  if (mode === 'door-only') marks.push('offline_takeover')
  if (isClockSuspect) marks.push('clock_suspect')
  return marks
}

/** Checks a submission as the server will. A record names exactly the photos that come with it. */
export function compose(submission: Submission<CommandType>, circumstances: Circumstances): NewItem {
  const { localId, type, photos = [] } = submission
  const { guard, at } = circumstances
  requireAllowed(type, circumstances)

  const kind = PHOTO_KINDS[type]
  const isEntry = type === 'entry.record'
  const slots = isEntry ? photos.slice(0, 2) : photos.filter((bytes) => bytes !== null)
  if (slots.some((bytes) => bytes && bytes.length > LIMITS.photoBytes)) {
    throw new Refusal('too_large', `A photo is over the limit of ${LIMITS.photoBytes / 2 ** 20} MB`, 'photos')
  }
  const { marks = [] } = submission.data as { marks?: PhoneMark[] }
  const additions = kind && {
    ...(isEntry ? { hasIdPhoto: Boolean(slots[0]), hasFacePhoto: Boolean(slots[1]) } : { photoCount: slots.length }),
    marks: [...new Set([...marks, ...marksFor(type, circumstances)])],
  }
  const parsed = parseCommand({ localId, type, at, data: { ...submission.data, ...additions } })
  if ('problem' in parsed) throw new Refusal('invalid', parsed.problem)

  const { command } = parsed
  const record = kind && { venueId: guard.venueId, kind, recordId: command.localId }
  return {
    authorId: guard.id,
    command,
    photos: slots.flatMap((bytes, index) =>
      record && bytes ? { path: photoPath({ ...record, number: index + 1 }), bytes } : [],
    ),
  }
}
