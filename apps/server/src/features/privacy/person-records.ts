import type { BanRecord, Clearance, Incident, PatronEntry } from '@venue-door/protocol'
import { bannedPerson, idNumberKey, type Person, sameName, samePerson } from '@venue-door/rules'
import { sql } from 'kysely'
import type { Db } from '../../db/tables'
import { selectIncidents, withAdditions } from '../incidents/queries'
import { type TrailStep, trailSteps } from './former-details'
import { scanEntries } from './people'

export interface PersonRecords {
  entries: PatronEntry[]
  bans: BanRecord[]
  clearances: Clearance[]
  /** Without the other patrons' names. */
  incidents: Incident[]
  corrections: (TrailStep & { isAllTheirs: boolean; wasTheirs: boolean })[]
}

/** Where a record has only a name, the name is all that there is to go on. */
function isThem(person: Person, other: Person): boolean {
  const hasOnlyName = !other.dob && !idNumberKey(other.idNumber)
  return samePerson(person, other) || (hasOnlyName && sameName(person.fullName ?? '', other.fullName ?? ''))
}

/** A patron who was picked from the log is that entry's person, and no namesake, for as long as the entry says who. */
async function incidentsOf(db: Db, venueId: string, person: Person, entryIds: Set<string>): Promise<Incident[]> {
  const all = await selectIncidents(db, venueId).orderBy('number').execute()
  const linkedIds = all.flatMap(({ patrons }) => patrons.flatMap(({ entryId }) => entryId ?? []))
  const known = await db
    .selectFrom('entries')
    .select('id')
    .where(sql<boolean>`id = any(${linkedIds}::uuid[])`)
    .where('detailsErasedAt', 'is', null)
    .execute()
  const knownIds = new Set(known.map(({ id }) => id))
  const theirs = all.flatMap((incident) => {
    const patrons = incident.patrons.filter(({ entryId, fullName }) =>
      entryId && knownIds.has(entryId) ? entryIds.has(entryId) : isThem(person, { fullName }),
    )
    return patrons.length > 0 ? { ...incident, patrons } : []
  })
  return withAdditions(db, theirs)
}

export async function recordsOf(db: Db, venueId: string, person: Person): Promise<PersonRecords> {
  const entries: PatronEntry[] = []
  const isLikely = sql<boolean>`(id_key = ${idNumberKey(person.idNumber)} or dob = ${person.dob} or (dob is null and full_name <> ''))`
  for await (const entry of scanEntries(db, venueId, isLikely)) if (isThem(person, entry)) entries.push(entry)
  const bans = await db.selectFrom('bans').selectAll().where('venueId', '=', venueId).execute()
  const corrections = (await trailSteps(db, venueId)).flatMap((step) => {
    const [wasTheirs, isTheirs] = [isThem(person, step.before), isThem(person, step.after)]
    return wasTheirs || isTheirs ? { ...step, wasTheirs, isAllTheirs: wasTheirs && isTheirs } : []
  })
  return {
    entries,
    corrections,
    bans: bans.filter((ban) => isThem(person, bannedPerson(ban))),
    clearances: bans.flatMap((ban) => ban.clearances).filter((cleared) => isThem(person, cleared)),
    incidents: await incidentsOf(db, venueId, person, new Set(entries.map(({ id }) => id))),
  }
}
