/** Records as the server sends them. Text is cleaned and limited on the way in, by the commands and routes. */
import { BAN_STATUSES, FLAG_KINDS } from '@venue-door/rules'
import { z } from 'zod'

const id = z.string()
const date = z.string().meta({ format: 'date' })
const instant = z.string().meta({ format: 'date-time' })
const path = z.string()

export const Role = z.enum(['guard', 'supervisor'])
export const Gender = z.enum(['F', 'M', 'X', 'unknown'])
export const EntryMethod = z.enum(['qr', 'barcode', 'photo', 'manual'])
export const Outcome = z.enum(['allowed', 'denied'])
export const DocumentKind = z.enum(['licence', 'proof_of_age', 'passport', 'id_card', 'unknown'])
export const FlagKind = z.enum(FLAG_KINDS)
export const BanKind = z.enum(['ban', 'warning'])
export const ReasonCategory = z.enum(
  ['violence', 'drugs', 'fake_id', 'harassment', 'theft', 'other'],
  'Choose a reason',
)
export const IncidentKind = z.enum(
  ['removal', 'refusal', 'injury', 'use_of_force', 'seized_id', 'police_call'],
  'Choose the kind of incident',
)

/** Circumstances that the phone knows of when it makes a record. */
export const PhoneMark = z.enum([
  'not_clocked_on',
  'offline_takeover',
  'no_photo',
  'ban_list_incomplete',
  'clock_suspect',
])
/** With those that the server finds when the record arrives. */
export const Mark = z.enum([
  ...PhoneMark.options,
  'guard_disabled',
  'sent_on_behalf',
  'device_revoked',
  'old_password',
  'admitted_while_banned',
])

export const Venue = z.object({
  id,
  name: z.string(),
  state: z.string(),
  timeZone: z.string(),
  minAge: z.int(),
  capacity: z.int(),
  /** Of the current trading night. */
  occupancy: z.int(),
  photoRetentionDays: z.int(),
  /** After this, entries lose name, birth date and number. `null` keeps them. */
  detailsRetentionDays: z.int().nullable(),
  requireHeadTurn: z.boolean(),
  /** Set by a restore, and cleared once a supervisor has looked. Retention waits meanwhile. */
  restoredAt: instant.nullable(),
  createdAt: instant,
})

export const Guard = z.object({
  id,
  venueId: id,
  displayName: z.string(),
  role: Role,
  licenceNo: z.string(),
  licenceExpiry: date.nullable(),
  securityFirm: z.string(),
  /** The number that the guard usually wears. */
  numberWorn: z.string(),
  active: z.boolean(),
  faceRefPaths: z.array(path),
  faceConsent: z.enum(['given', 'declined']).nullable(),
  onDuty: z.boolean(),
  lastShiftEventAt: instant.nullable(),
  lastMatchScore: z.int().nullable(),
  /** Set while the guard waits for a supervisor to confirm a clock-on or clock-off. */
  askedSupervisorAt: instant.nullable(),
})

export const ShiftEvent = z.object({
  id,
  guardId: id,
  venueId: id,
  type: z.enum(['on', 'off']),
  matchScore: z.int(),
  selfiePath: path.nullable(),
  at: instant,
  deviceId: z.string(),
  note: z.string().nullable(),
  confirmedBy: id.nullable(),
  headTurnSeen: z.boolean(),
  /** As they were at the time, so that a renewed licence does not rewrite the register. */
  ...Guard.pick({ licenceNo: true, licenceExpiry: true, securityFirm: true, numberWorn: true }).shape,
  correctedAt: instant.nullable(),
})

/** What every record that came through a phone's outbox has. */
const queued = { id, venueId: id, receivedAt: instant, marks: z.array(Mark) }
/** Photos that the record names, but that the server has not received: "photo pending". */
const pendingPhotoPaths = z.array(path)

export const PatronEntry = z.object({
  ...queued,
  localId: id,
  guardId: id,
  deviceId: z.string(),
  at: instant,
  night: date,
  /** Order of arrival, which breaks ties in `at`. */
  sequence: z.number(),
  method: EntryMethod,
  /** Name and number are empty, and the birth date null, on a denial with no ID, and once details are erased. */
  fullName: z.string(),
  dob: date.nullable(),
  gender: Gender,
  idNumber: z.string(),
  idExpiry: date.nullable(),
  documentKind: DocumentKind,
  issuer: z.string().nullable(),
  idPhotoPath: path.nullable(),
  facePhotoPath: path.nullable(),
  pendingPhotoPaths,
  ocrEdited: z.boolean(),
  outcome: Outcome,
  denyReason: z.string().nullable(),
  matchedBanId: id.nullable(),
  flags: z.array(FlagKind),
  overridden: z.array(FlagKind),
  /** Bans that matched what was read, but not what the guard changed it to. */
  editedAwayBanIds: z.array(id),
  checkMs: z.int().nullable(),
  correctedAt: instant.nullable(),
  detailsErasedAt: instant.nullable(),
})

export const CounterEvent = z.object({
  id,
  venueId: id,
  guardId: id,
  /** 1 or -1; 0 when `setTo` gives the value. */
  delta: z.int(),
  setTo: z.int().nullable(),
  /** An allowed entry's event has that entry's id as its own id too. */
  entryId: id.nullable(),
  at: instant,
  night: date,
  sequence: z.number(),
})

export const Clearance = z.object({ fullName: z.string(), dob: date, idNumber: z.string(), clearedBy: id, at: instant })

export const BanRecord = z.object({
  ...queued,
  kind: BanKind,
  status: z.enum(BAN_STATUSES),
  patronName: z.string(),
  patronDob: date.nullable(),
  idNumber: z.string().nullable(),
  /** One of `evidencePaths`. */
  patronPhotoPath: path.nullable(),
  evidencePaths: z.array(path),
  pendingPhotoPaths,
  reasonCategory: ReasonCategory,
  description: z.string(),
  club: z.string(),
  state: z.string(),
  startsAt: date,
  endsAt: date.nullable(),
  raisedBy: id,
  decidedBy: id.nullable(),
  decidedAt: instant.nullable(),
  decisionNote: z.string().nullable(),
  clearances: z.array(Clearance),
  importId: id.nullable(),
  createdAt: instant,
})

export const Inspection = z.object({
  ...queued,
  guardId: id,
  visitedAt: instant,
  agency: z.string(),
  officerName: z.string(),
  purpose: z.string(),
  outcome: z.string(),
  photoPaths: z.array(path),
  pendingPhotoPaths,
  createdAt: instant,
})

export const IncidentAddition = z.object({
  id,
  guardId: id,
  kind: z.enum(['note', 'sign_off']),
  text: z.string(),
  at: instant,
  marks: z.array(Mark),
})

export const Incident = z.object({
  ...queued,
  /** Given by the server, without gaps; `null` on a phone until then. */
  number: z.int().nullable(),
  guardId: id,
  kind: IncidentKind,
  happenedAt: instant,
  place: z.string(),
  patrons: z.array(z.object({ entryId: id.nullable(), fullName: z.string() })),
  involvedGuardIds: z.array(id),
  description: z.string(),
  actionTaken: z.string(),
  photoPaths: z.array(path),
  pendingPhotoPaths,
  additions: z.array(IncidentAddition),
  createdAt: instant,
})

/** One step of a record's edit trail. */
export const Correction = z.object({
  id,
  recordId: id,
  correctedBy: id,
  at: instant,
  reason: z.string(),
  changes: z.array(z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() })),
})

export type Role = z.infer<typeof Role>
export type Gender = z.infer<typeof Gender>
export type EntryMethod = z.infer<typeof EntryMethod>
export type Outcome = z.infer<typeof Outcome>
export type DocumentKind = z.infer<typeof DocumentKind>
export type FlagKind = z.infer<typeof FlagKind>
export type BanKind = z.infer<typeof BanKind>
export type ReasonCategory = z.infer<typeof ReasonCategory>
export type IncidentKind = z.infer<typeof IncidentKind>
export type PhoneMark = z.infer<typeof PhoneMark>
export type Mark = z.infer<typeof Mark>
export type Venue = z.infer<typeof Venue>
export type Guard = z.infer<typeof Guard>
export type ShiftEvent = z.infer<typeof ShiftEvent>
export type PatronEntry = z.infer<typeof PatronEntry>
export type CounterEvent = z.infer<typeof CounterEvent>
export type Clearance = z.infer<typeof Clearance>
export type BanRecord = z.infer<typeof BanRecord>
export type Inspection = z.infer<typeof Inspection>
export type IncidentAddition = z.infer<typeof IncidentAddition>
export type Incident = z.infer<typeof Incident>
export type Correction = z.infer<typeof Correction>
