import { type BanFacts, type BanIndex, banCandidates, coversInstant, matchBan } from './bans'
import { type Calendar, localDate, tradingNight } from './calendar'
import { ageOn, isRealDate } from './dates'
import { type Happening, inOrderOfHappening } from './occupancy'
import { type Person, samePerson } from './people'
import { RecordIndex } from './record-index'

/** Gravest first, which is also the order of an assessment's flags. */
export const FLAG_KINDS = [
  'banned',
  'possible_ban',
  'pending_ban',
  'underage',
  'expired',
  'denied_tonight',
  'seen_tonight',
  'warning',
  'expiry_unknown',
] as const
export type FlagKind = (typeof FLAG_KINDS)[number]
export type Gate = 'open' | 'confirm' | 'blocked'

export const FLAG_GATES: Record<FlagKind, Gate> = {
  banned: 'blocked',
  possible_ban: 'confirm',
  pending_ban: 'confirm',
  underage: 'confirm',
  expired: 'confirm',
  denied_tonight: 'confirm',
  seen_tonight: 'open',
  warning: 'open',
  expiry_unknown: 'open',
}

const BAN_FLAG_KINDS = ['banned', 'possible_ban', 'pending_ban', 'warning'] as const
type BanFlagKind = (typeof BAN_FLAG_KINDS)[number]

export interface EntryFacts extends Person, Happening {
  outcome: 'allowed' | 'denied'
}
export type EntryIndex<E extends EntryFacts = EntryFacts> = RecordIndex<E>

export type Flag<B extends BanFacts = BanFacts, E extends EntryFacts = EntryFacts> =
  | { kind: BanFlagKind; bans: B[] }
  /** The latest denial, or the first admission: its face is the one that a passed-back ID belongs to. */
  | { kind: 'denied_tonight' | 'seen_tonight'; entry: E }
  | { kind: 'underage' | 'expired' | 'expiry_unknown' }

export interface Patron {
  fullName: string
  dob: string
  idNumber: string
  idExpiry: string | null
}

export interface Assessment<B extends BanFacts = BanFacts, E extends EntryFacts = EntryFacts> {
  age: number
  flags: Flag<B, E>[]
  gate: Gate
}

export interface AssessmentInput<B extends BanFacts, E extends EntryFacts> {
  patron: Patron
  bans: BanIndex<B>
  tonight: EntryIndex<E>
  minAge: number
  calendar: Calendar
  now: string
  /** The phone's uncorrected clock. Either clock may be the wrong one, so the stricter verdict stands. */
  deviceNow?: string
}

export function indexEntries<E extends EntryFacts>(entries: Iterable<E>): EntryIndex<E> {
  return new RecordIndex(entries, (entry) => entry.dob)
}

function banFlagKind(patron: Person, ban: BanFacts): BanFlagKind | null {
  if (ban.status !== 'active' && ban.status !== 'pending') return null
  const match = matchBan(patron, ban)
  if (match === null) return null
  if (ban.kind === 'warning') return match === 'same' ? 'warning' : null
  if (ban.status === 'pending') return 'pending_ban'
  return match === 'same' ? 'banned' : 'possible_ban'
}

function banFlags<B extends BanFacts>(patron: Person, inForce: B[]): Flag<B, never>[] {
  const kinds = inForce.map((ban) => banFlagKind(patron, ban))
  return BAN_FLAG_KINDS.filter((kind) => kinds.includes(kind)).map((kind) => ({
    kind,
    bans: inForce.filter((_, index) => kinds[index] === kind),
  }))
}

function visitFlags<E extends EntryFacts>(visits: E[]): Flag<never, E>[] {
  const flags: Flag<never, E>[] = []
  const latest = visits.at(-1)
  if (latest?.outcome === 'denied') flags.push({ kind: 'denied_tonight', entry: latest })
  const firstAllowed = visits.find((entry) => entry.outcome === 'allowed')
  if (firstAllowed) flags.push({ kind: 'seen_tonight', entry: firstAllowed })
  return flags
}

export function gateFor(flags: readonly { kind: FlagKind }[]): Gate {
  const gates = flags.map((flag) => FLAG_GATES[flag.kind])
  if (gates.includes('blocked')) return 'blocked'
  return gates.includes('confirm') ? 'confirm' : 'open'
}

export function assessPatron<B extends BanFacts, E extends EntryFacts>(input: AssessmentInput<B, E>): Assessment<B, E> {
  const { patron, calendar, now } = input
  const { dob, idExpiry } = patron
  const clocks = input.deviceNow ? [now, input.deviceNow] : [now]
  const dates = clocks.map((instant) => localDate(calendar, instant))
  const night = tradingNight(calendar, now)

  const inForce = banCandidates(input.bans, patron).filter((ban) =>
    clocks.some((at) => coversInstant(ban, calendar, at)),
  )
  const visits = input.tonight
    .candidates(patron)
    .filter((entry) => tradingNight(calendar, entry.at) === night && samePerson(patron, entry))
    .sort(inOrderOfHappening)
  const flags: Flag<B, E>[] = [...banFlags(patron, inForce), ...visitFlags(visits)]

  // A birth date that is not a date proves no age.
  const age = isRealDate(dob) ? Math.max(0, Math.min(...dates.map((date) => ageOn(dob, date)))) : 0
  if (age < input.minAge) flags.push({ kind: 'underage' })
  if (!idExpiry) flags.push({ kind: 'expiry_unknown' })
  else if (dates.some((date) => idExpiry < date)) flags.push({ kind: 'expired' })

  flags.sort((a, b) => FLAG_KINDS.indexOf(a.kind) - FLAG_KINDS.indexOf(b.kind))
  return { age, flags, gate: gateFor(flags) }
}
