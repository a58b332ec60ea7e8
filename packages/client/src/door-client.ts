/** A phone without a screen: all that the app may ask of it. */
import type {
  BanRecord,
  CommandInput,
  CommandType,
  CounterEvent,
  Guard,
  Incident,
  Inspection,
  PatronEntry,
  Route,
  RouteInput,
  RouteOutput,
  Venue,
} from '@venue-door/protocol'
import type { changePasswordRoute, redeemCodeRoute, setupRoute } from '@venue-door/protocol/routes/auth'
import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'
import type { PhotoSize } from '@venue-door/protocol/routes/photos'
import type { Assessment, Calendar, Patron } from '@venue-door/rules'

/** Thrown where a call needs the server and gets no answer from it. The server's own refusals throw `Refusal`. */
export class Unreachable extends Error {
  constructor() {
    super('This needs a connection to the server')
    this.name = 'Unreachable'
  }
}

/** Thrown on opening a database that a later version of the app has written. Nothing in it is touched. */
export class NewerFormat extends Error {
  constructor(found: number, known: number) {
    super(
      `The records on this phone were saved by a newer version of the app (format ${found}; this one reads up to ` +
        `${known}). Update the app: nothing has been lost`,
    )
    this.name = 'NewerFormat'
  }
}

export interface SignedIn {
  status: 'signed-in'
  guard: Guard
  /**
   * `door-only` follows an offline PIN takeover, until the server confirms it.
   * `read-only` follows a refresh that the server rejected: cached data shows, and nothing can be submitted.
   */
  mode: 'full' | 'door-only' | 'read-only'
  hasPin: boolean
}

export interface SignedOut {
  status: 'signed-out'
  /** Why the last session ended, where the guard did not end it. */
  reason: 'account_disabled' | 'device_revoked' | null
}

/** A guard who can take this phone over with a PIN. */
export interface KnownGuard {
  guardId: string
  displayName: string
  isLocked: boolean
}

export interface SyncStatus {
  connection: 'connecting' | 'online' | 'offline' | 'app-too-old'
  /** "Ban list as of": the end of the last complete pull. `null` means that the ban list is incomplete. */
  syncedAt: string | null
  /** The server's version at the last pull. Online-only lists load again when it changes. */
  version: number
  /** Commands that the server has not acknowledged, of every author on this phone. */
  unsentCount: number
  pendingPhotoCount: number
  /** The phone's clock is over two minutes off, or has jumped. */
  clockWarning: 'off' | 'jumped' | null
}

export interface AttentionItem {
  localId: string
  type: CommandType
  at: string
  authorId: string
  /** `stranded`: its author's credential is dead, so only a supervisor can send it. */
  cause: 'refused' | 'keeps-failing' | 'stranded' | 'photo-refused'
  message: string
  data: unknown
  photoPaths: string[]
  /** Later commands on the same record, which wait with it. */
  dependantCount: number
  /** A refused photo, deletion, head count or sign-off can be given up on. A record never can. */
  canDismiss: boolean
}

/** Synced rows with unsent ones laid over them. Each part keeps its identity until it changes. */
export interface VenueView {
  /** `occupancy` includes this phone's unsent counts. */
  venue: Venue
  calendar: Calendar
  /** The current trading night. */
  night: string
  guards: readonly Guard[]
  /** Pending and active bans and warnings that have not ended, newest first. */
  bans: readonly BanRecord[]
  /** The last two nights, newest first. */
  entries: readonly PatronEntry[]
  /** Newest first, of the nights that the phone holds. */
  counterEvents: readonly CounterEvent[]
  inspections: readonly Inspection[]
  incidents: readonly Incident[]
  /** Tonight's allowed checks. Ban counts leave warnings out. */
  counts: { entries: number; activeBans: number; pendingBans: number }
  /** Records that the server does not have yet. */
  unsentIds: ReadonlySet<string>
}

export interface ClientState {
  serverUrl: string | null
  session: SignedIn | SignedOut
  knownGuards: readonly KnownGuard[]
  /** `null` when signed out. Signing in resolves only once the venue is known. */
  view: VenueView | null
  sync: SyncStatus
  attention: readonly AttentionItem[]
}

export interface Submission<T extends CommandType> {
  /** Made when the check or form starts, so that a double tap is one record. */
  localId: string
  type: T
  data: CommandInput<T>
  /** JPEG bytes, by photo number from 1: an entry's are `[idPhoto, facePhoto]`, either of which may be null. */
  photos?: readonly (Uint8Array | null)[]
}

export interface CallOptions {
  /** For a POST that only asks, such as scoring a frame: no push comes before it, and no pull after. */
  changesNothing?: boolean
  timeoutMs?: number
}

type BodyOf<R extends Route> = RouteInput<R> extends { body: infer Body } ? Omit<Body, 'deviceId'> : never

export interface DoorClient {
  getState(): ClientState
  subscribe(listener: () => void): () => void

  signIn(serverUrl: string, credentials: { email: string; password: string }): Promise<void>
  setUp(serverUrl: string, body: BodyOf<typeof setupRoute>): Promise<{ recoveryKey: string | null }>
  redeemCode(serverUrl: string, body: BodyOf<typeof redeemCodeRoute>): Promise<{ email: string }>
  /** Ends the guard's other sessions, and keeps this one. */
  changePassword(body: BodyOf<typeof changePasswordRoute>): Promise<void>
  /** Never drops or re-attributes unsent records. */
  signOut(): Promise<void>
  /** Needs a connection. The PIN must pass `NewPin`, and is for this phone only. */
  setPin(pin: string): Promise<void>
  /** Works offline. Throws a `Refusal` for a wrong or locked PIN. */
  takeOver(guardId: string, pin: string): Promise<void>

  /** The time, corrected by the offset last learned from the server. */
  now(): string
  newId(): string
  readonly deviceId: string
  /** The verdict at this instant, from indexes that are kept warm. */
  assess(patron: Patron): Assessment<BanRecord, PatronEntry>
  /**
   * Saves a command and its photos in one local transaction, and never waits for the network. The client adds the
   * marks that it knows of, and counts the photos itself. Invalid data throws a `Refusal`; a `localId` that was already
   * saved changes nothing.
   */
  submit<T extends CommandType>(submission: Submission<T>): Promise<void>
  /** Sends a "Needs attention" item again; a supervisor sends a stranded one on its author's behalf. */
  retry(localId: string): Promise<void>
  /** Gives up on an item that `canDismiss`. For its author or a supervisor. */
  dismiss(localId: string): Promise<void>
  /** Pushes, pulls and uploads now, as on reconnection. It resolves when each has been tried, and never rejects. */
  syncNow(): Promise<void>

  /** A call that needs a connection. After one that writes, the view is up to date by the time it resolves. */
  call<R extends Route>(route: R, input: RouteInput<R>, options?: CallOptions): Promise<RouteOutput<R>>
  /** From the outbox, the cache or the server; `null` where none of them has it. Offline, the size may differ. */
  loadPhoto(path: string, size: PhotoSize): Promise<Uint8Array | null>
  /** Queues a report made of safe fields only. */
  reportError(kind: ErrorReport['kind'], error: unknown): void

  close(): Promise<void>
}
