import { z } from 'zod'
import { Id, Instant } from '../fields'
import { LIMITS } from '../limits'
import { BanRecord, CounterEvent, Guard, Incident, Inspection, Mark, PatronEntry, Venue } from '../records'
import { defineRoute } from '../route'

/**
 * What a phone holds: the roster; pending and active bans and warnings; the last two nights' entries and counter
 * events; and recent inspections and incidents. Rows that leave by age are dropped by the phone itself, from
 * `windows`. Any other departure sends a tombstone.
 */
export const COLLECTIONS = {
  guards: Guard,
  bans: BanRecord,
  entries: PatronEntry,
  counterEvents: CounterEvent,
  inspections: Inspection,
  incidents: Incident,
} as const
export type CollectionName = keyof typeof COLLECTIONS
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]>
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[]

/** How long inspections and incidents stay on phones. */
export const REPORT_NIGHTS = 90

const Opaque = z.string().max(1_000)

export const PushResult = z.object({
  localId: z.string(),
  status: z.enum(['applied', 'refused']),
  /** Why it was refused. */
  message: z.string().optional(),
})
export type PushResult = z.infer<typeof PushResult>

export const pushRoute = defineRoute({
  method: 'POST',
  path: '/sync/push',
  summary: 'Apply queued commands, in order, once each',
  access: 'uploader',
  body: z.object({
    /** Each is `{localId, type, at, data}`, and is validated on its own. */
    commands: z
      .array(z.unknown())
      .max(LIMITS.commandsPerPush, `Push at most ${LIMITS.commandsPerPush} commands at a time`),
    /** For a supervisor who sends the records of a guard whose credential is dead. */
    onBehalfOf: Id.optional(),
    /** The last mark that no pull has carried yet. If that push is lost, the reply repeats its mark. */
    pushMark: Opaque.nullable().default(null),
  }),
  response: z.object({
    results: z.array(PushResult),
    /** A pull at this version or later includes what was applied. */
    version: z.number(),
    /** Sent back with the next pull, so that a server that has since lost this push can tell. */
    pushMark: z.string(),
    /** What this sender's records are marked with. It tells a signed-out phone that it has been revoked. */
    marks: z.array(Mark),
  }),
})

function changesOf<Row extends z.ZodType>(
  row: Row,
): z.ZodObject<{ rows: z.ZodArray<Row>; removedIds: z.ZodArray<z.ZodString> }> {
  return z.object({ rows: z.array(row), removedIds: z.array(z.string()) })
}

export const Pull = z.object({
  cursor: z.string(),
  /** Everything up to this version has now been sent. */
  version: z.number(),
  /** Another page follows. The ban list is complete only after a page with `more: false`. */
  more: z.boolean(),
  /**
   * The rows start afresh, and replace all that the phone holds. `rewound` means that the server has gone back in
   * time, so the phone also sends its kept records again.
   */
  reset: z.enum(['fresh', 'rewound']).nullable(),
  serverTime: z.string(),
  venue: Venue,
  calendar: z.object({
    timeZone: z.string(),
    offsets: z.array(z.object({ fromMs: z.number(), offsetMinutes: z.number() })),
  }),
  windows: z.object({
    /** Entries and counter events of earlier nights leave the phone. */
    firstNight: z.string(),
    /** Inspections and incidents created earlier leave the phone. */
    reportsSince: z.string(),
  }),
  changes: z.object({
    guards: changesOf(Guard),
    bans: changesOf(BanRecord),
    entries: changesOf(PatronEntry),
    counterEvents: changesOf(CounterEvent),
    inspections: changesOf(Inspection),
    incidents: changesOf(Incident),
  }),
})
export type Pull = z.infer<typeof Pull>

export const pullRoute = defineRoute({
  method: 'POST',
  path: '/sync/pull',
  summary: 'What has changed since a cursor, from one snapshot',
  access: 'guard',
  body: z.object({
    cursor: Opaque.nullable().default(null),
    pushMark: Opaque.nullable().default(null),
    /** For the supervisors' list of phones. */
    device: z
      .object({
        unsentCount: z.int32().min(0),
        oldestUnsentAt: Instant.nullable(),
        /** The phone's uncorrected clock. After the server's date jumps, its jobs wait for a phone to agree. */
        ownTime: Instant.optional(),
      })
      .optional(),
  }),
  response: Pull,
})

/**
 * A WebSocket. The phone's first message is its access token, which keeps the token out of URLs. From then on, every
 * message from the server means "pull now".
 */
export const LIVE_PATH = '/sync/live'
