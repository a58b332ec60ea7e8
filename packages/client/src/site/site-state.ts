import type { Guard, Venue } from '@venue-door/protocol'
import type { Calendar } from '@venue-door/rules'
import type { PinCheck } from '../session/pins'

/** A guard who has signed in on this phone. */
export interface Member {
  guard: Guard
  /** With their password. */
  signedInAt: string
  pinCheck: PinCheck | null
  wrongPins: number
}

export interface SiteState {
  /** These two are `null` until the first pull. */
  venue: Venue | null
  calendar: Calendar | null
  cursor: string | null
  version: number
  firstNight: string | null
  /** The last push that no pull has yet vouched for. */
  pushMark: string | null
  /** The last page of any pull, and the last complete pull. */
  pulledAt: string | null
  syncedAt: string | null
  /** It rises when the server starts the rows afresh. The old ones stay until the new are all here. */
  generation: number
  hasOldGeneration: boolean
  /** From a wipe until the next pull. Meanwhile nothing that has been sent is kept. */
  isWiped: boolean
  members: Record<string, Member>
  lastGuardId: string | null
}

/** What is known of the synced rows, and so goes when they go. */
export const NOTHING_SYNCED = { cursor: null, firstNight: null, pulledAt: null, syncedAt: null } as const

export const NEW_SITE: SiteState = {
  ...NOTHING_SYNCED,
  venue: null,
  calendar: null,
  version: 0,
  pushMark: null,
  generation: 0,
  hasOldGeneration: false,
  isWiped: false,
  members: {},
  lastGuardId: null,
}
