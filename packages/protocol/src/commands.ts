/** What a phone queues. `localId` is the id of the record that a command makes; a later command names it in `data`. */
import { z } from 'zod'
import { DateString, Id, Instant, PhotoCount, requiredText, text } from './fields'
import { LIMITS } from './limits'
import {
  BanKind,
  DocumentKind,
  EntryMethod,
  FlagKind,
  Gender,
  IncidentKind,
  Outcome,
  PhoneMark,
  ReasonCategory,
} from './records'
import type { Access } from './route'

const { nameLength, idNumberLength, shortTextLength, longTextLength } = LIMITS
const marks = z.array(PhoneMark).max(PhoneMark.options.length).default([])
const flags = z.array(FlagKind).max(FlagKind.options.length).default([])

export const EntryData = z
  .object({
    method: EntryMethod.default('manual'),
    fullName: text(nameLength).default(''),
    dob: DateString.nullable().default(null),
    gender: Gender.default('unknown'),
    idNumber: text(idNumberLength).default(''),
    idExpiry: DateString.nullable().default(null),
    documentKind: DocumentKind.default('unknown'),
    issuer: text(64).nullable().default(null),
    hasIdPhoto: z.boolean().default(false),
    hasFacePhoto: z.boolean().default(false),
    ocrEdited: z.boolean().default(false),
    outcome: Outcome,
    denyReason: text(shortTextLength).nullable().default(null),
    matchedBanId: Id.nullable().default(null),
    flags,
    overridden: flags,
    editedAwayBanIds: z.array(Id).max(100).default([]),
    checkMs: z.int32().min(0).nullable().default(null),
    marks,
  })
  .superRefine((entry, context) => {
    // A denial that names its patron is still a record worth keeping, even with no reason given.
    const whenDenied = entry.fullName ? [] : (['denyReason'] as const)
    const needed = entry.outcome === 'allowed' ? (['fullName', 'dob', 'idNumber'] as const) : whenDenied
    for (const field of needed) {
      if (!entry[field]) context.addIssue({ code: 'custom', path: [field], message: `Needed when ${entry.outcome}` })
    }
  })

/** The part of a ban that forms, corrections and imports share. */
export const BanDetails = z.object({
  patronName: requiredText(nameLength, "Enter the patron's name"),
  patronDob: DateString.nullable().default(null),
  idNumber: text(idNumberLength).nullable().default(null),
  reasonCategory: ReasonCategory,
  description: text(longTextLength).default(''),
  club: text(shortTextLength).default(''),
  state: text(shortTextLength).default(''),
  startsAt: DateString,
  endsAt: DateString.nullable().default(null),
})

export function checkBanDates(ban: { startsAt: string; endsAt: string | null }, context: z.RefinementCtx): void {
  if (ban.endsAt !== null && ban.endsAt < ban.startsAt) {
    context.addIssue({ code: 'custom', path: ['endsAt'], message: 'The end is before the start' })
  }
}

export const BanData = BanDetails.extend({
  kind: BanKind,
  /** The first photo is the one shown at the door. */
  photoCount: PhotoCount.min(1, 'Add at least one photo'),
  marks,
}).superRefine(checkBanDates)

export const InspectionData = z.object({
  visitedAt: Instant,
  agency: requiredText(shortTextLength, 'Enter the agency'),
  officerName: requiredText(nameLength, "Enter the officer's name"),
  purpose: requiredText(shortTextLength, 'Enter the purpose of the visit'),
  outcome: text(longTextLength).default(''),
  photoCount: PhotoCount.default(0),
  marks,
})

export const IncidentData = z.object({
  kind: IncidentKind,
  happenedAt: Instant,
  place: requiredText(shortTextLength, 'Say where it happened'),
  patrons: z
    .array(z.object({ entryId: Id.nullable(), fullName: text(nameLength) }))
    .max(LIMITS.peoplePerIncident)
    .default([]),
  involvedGuardIds: z.array(Id).max(LIMITS.peoplePerIncident).default([]),
  description: requiredText(longTextLength, 'Say what happened'),
  actionTaken: requiredText(longTextLength, 'Say what was done'),
  photoCount: PhotoCount.default(0),
  marks,
})

export const COMMAND_DATA = {
  'entry.record': EntryData,
  'counter.change': z.object({ delta: z.literal([1, -1]) }),
  /** A reset or a head count. */
  'counter.set': z.object({ setTo: z.int().min(0).max(LIMITS.capacity) }),
  'ban.raise': BanData,
  'warning.delete': z.object({ recordId: Id }),
  'inspection.record': InspectionData,
  'inspection.delete': z.object({ recordId: Id }),
  'incident.record': IncidentData,
  'incident.note': z.object({ recordId: Id, text: requiredText(longTextLength, 'Write the note') }),
  'incident.signOff': z.object({ recordId: Id }),
} as const

export type CommandType = keyof typeof COMMAND_DATA
export const COMMAND_TYPES = Object.keys(COMMAND_DATA) as CommandType[]

/**
 * `uploader` commands are facts, stored even from a disabled guard or a revoked phone, and marked. The others take
 * something away, so they need an author in good standing.
 */
export const COMMAND_ACCESS: Record<CommandType, Extract<Access, 'uploader' | 'guard' | 'supervisor'>> = {
  'entry.record': 'uploader',
  'counter.change': 'uploader',
  'counter.set': 'supervisor',
  'ban.raise': 'uploader',
  'warning.delete': 'guard',
  'inspection.record': 'uploader',
  'inspection.delete': 'guard',
  'incident.record': 'uploader',
  'incident.note': 'uploader',
  'incident.signOff': 'uploader',
}

export type CommandInput<T extends CommandType> = z.input<(typeof COMMAND_DATA)[T]>
export type CommandData<T extends CommandType> = z.output<(typeof COMMAND_DATA)[T]>
export type Command<T extends CommandType = CommandType> = {
  [Type in T]: { localId: string; type: Type; at: string; data: CommandData<Type> }
}[T]

const Envelope = z.object({
  localId: Id,
  type: z.enum(COMMAND_TYPES, 'Unknown command'),
  at: Instant,
  data: z.unknown(),
})

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ')
}

/** Commands are validated one by one, so that a bad one blocks no other. */
export function parseCommand(input: unknown): { command: Command } | { problem: string } {
  const envelope = Envelope.safeParse(input)
  if (!envelope.success) return { problem: describeIssues(envelope.error) }
  const data = COMMAND_DATA[envelope.data.type].safeParse(envelope.data.data)
  if (!data.success) return { problem: describeIssues(data.error) }
  return { command: { ...envelope.data, at: new Date(envelope.data.at).toISOString(), data: data.data } as Command }
}
