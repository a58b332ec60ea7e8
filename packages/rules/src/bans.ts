import { type Calendar, localDate, tradingNight } from './calendar'
import { isRealDate, swapDayAndMonth } from './dates'
import { idNumberKey, lookAlikeKey } from './id-numbers'
import { nearlySameName, sameName, shareWordAndInitial } from './names'
import { type Person, sameIdNumber, sameNameAndDob, samePerson } from './people'
import { RecordIndex } from './record-index'

export const BAN_STATUSES = ['pending', 'active', 'rejected', 'lifted', 'expired'] as const
export type BanStatus = (typeof BAN_STATUSES)[number]

/** What the rules need of a ban record. */
export interface BanFacts {
  kind: 'ban' | 'warning'
  status: BanStatus
  patronName: string
  patronDob?: string | null
  idNumber?: string | null
  startsAt: string
  endsAt?: string | null
  /** IDs that a supervisor found to be "not this person". */
  clearances?: readonly Person[]
}

export type BanIndex<B extends BanFacts = BanFacts> = RecordIndex<B>
export type BanMatch = 'same' | 'near'

export function indexBans<B extends BanFacts>(records: Iterable<B>): BanIndex<B> {
  return new RecordIndex(records, (ban) => ban.patronDob)
}

export function bannedPerson(ban: Pick<BanFacts, 'patronName' | 'patronDob' | 'idNumber'>): Person {
  return { fullName: ban.patronName, dob: ban.patronDob, idNumber: ban.idNumber }
}

export function couldEverMatch(ban: Pick<BanFacts, 'patronDob' | 'idNumber'>): boolean {
  return Boolean(ban.patronDob) || idNumberKey(ban.idNumber) !== null
}

/** A ban lasts until 06:00 on the morning after `endsAt`, which is the end of that trading night. */
export function hasEnded(ban: Pick<BanFacts, 'endsAt'>, night: string): boolean {
  return Boolean(ban.endsAt && ban.endsAt < night)
}

/** The stored status, or `expired` once an active ban has ended, so that bans expire offline too. */
export function statusOnNight(ban: Pick<BanFacts, 'status' | 'endsAt'>, night: string): BanStatus {
  return ban.status === 'active' && hasEnded(ban, night) ? 'expired' : ban.status
}

export function coversInstant(ban: Pick<BanFacts, 'startsAt' | 'endsAt'>, calendar: Calendar, at: string): boolean {
  return ban.startsAt <= localDate(calendar, at) && !hasEnded(ban, tradingNight(calendar, at))
}

function nearlySamePerson(patron: Person, banned: Person): boolean {
  const bannedNumber = idNumberKey(banned.idNumber)
  const lookAlike = lookAlikeKey(bannedNumber)
  if (lookAlike !== null && lookAlike === lookAlikeKey(idNumberKey(patron.idNumber))) return true
  if (!patron.dob || !banned.dob) return false
  const names = [patron.fullName ?? '', banned.fullName ?? ''] as const
  if (patron.dob !== banned.dob) return swapDayAndMonth(patron.dob) === banned.dob && sameName(...names)
  return nearlySameName(...names) || (bannedNumber === null && shareWordAndInitial(...names))
}

/** A clearance needs the whole ID to agree: on the number alone, it would also free a banned holder of that number. */
function isCleared(patron: Person, ban: BanFacts): boolean {
  return Boolean(ban.clearances?.some((cleared) => sameIdNumber(patron, cleared) && sameNameAndDob(patron, cleared)))
}

/** How a patron matches a ban's details, whatever its status and dates. */
export function matchBan(patron: Person, ban: BanFacts): BanMatch | null {
  if (isCleared(patron, ban)) return null
  const banned = bannedPerson(ban)
  if (samePerson(patron, banned)) return 'same'
  return nearlySamePerson(patron, banned) ? 'near' : null
}

export function banCandidates<B extends BanFacts>(index: BanIndex<B>, patron: Person): B[] {
  const swappedDob = patron.dob && swapDayAndMonth(patron.dob)
  return index.candidates(patron, { dob: swappedDob && isRealDate(swappedDob) ? swappedDob : null })
}
