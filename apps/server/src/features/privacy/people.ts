/** The people that a venue's records name. A `personRef` is a record's id and a place among the people in it. */
import { setImmediate as nextTurn } from 'node:timers/promises'
import { type BanRecord, Id, Refusal } from '@venue-door/protocol'
import { MAX_PEOPLE_FOUND } from '@venue-door/protocol/routes/privacy'
import { addDays, bannedPerson, matchesSearch, type Person, searchTerms, searchText } from '@venue-door/rules'
import { type RawBuilder, sql } from 'kysely'
import { matchesQuery } from '../../db/search'
import type { Db } from '../../db/tables'
import type { EntryRow } from '../../db/tables/door'
import { selectEntries } from '../entries/queries'

import { selectIncidents } from '../incidents/queries'
import { trailSteps } from './former-details'

const NIGHTS_PER_QUERY = 14

export interface FoundPerson {
  personRef: string
  fullName: string
  dob: string | null
  idNumber: string
}

const peopleOnBan = (ban: BanRecord): Person[] => [bannedPerson(ban), ...ban.clearances]

function named(recordId: string, people: Person[]): FoundPerson[] {
  return people.map(({ fullName, dob, idNumber }, place) => ({
    personRef: `${recordId}/${place}`,
    fullName: fullName ?? '',
    dob: dob ?? null,
    idNumber: idNumber ?? '',
  }))
}

/** Newest nights first. No index orders entries by person, so it reads a few nights at a time and the door runs between. */
export async function* scanEntries(
  db: Db,
  venueId: string,
  condition: RawBuilder<boolean>,
): AsyncGenerator<EntryRow & { localId: string }> {
  const nights = db
    .selectFrom('entries')
    .select('night')
    .where('venueId', '=', venueId)
    .orderBy('night', 'desc')
    .limit(1)
  for (let last = await nights.executeTakeFirst(); last; ) {
    const first = addDays(last.night, -NIGHTS_PER_QUERY)
    const { night } = last
    yield* await selectEntries(db, venueId)
      .where((row) => row.between('night', first, night))
      .where(condition)
      .orderBy('at', 'desc')
      .execute()
    await nextTurn()
    last = await nights.where('night', '<', first).executeTakeFirst()
  }
}

/** Deleted warnings count: they are hidden, but still held. */
async function* everyoneLike(db: Db, venueId: string, query: string): AsyncGenerator<FoundPerson> {
  const isLikely = sql<boolean>`(${matchesQuery(query)} or clearances <> '[]')`
  for (const ban of await db.selectFrom('bans').selectAll().where('venueId', '=', venueId).where(isLikely).execute()) {
    yield* named(ban.id, peopleOnBan(ban))
  }
  for await (const entry of scanEntries(db, venueId, matchesQuery(query))) yield* named(entry.id, [entry])
  for (const { correction, before } of await trailSteps(db, venueId)) yield* named(correction.id, [before])
  for (const { id, patrons } of await selectIncidents(db, venueId).execute()) {
    yield* named(id, patrons)
  }
}

export async function findPeople(db: Db, venueId: string, query: string): Promise<FoundPerson[]> {
  const terms = searchTerms(query)
  if (terms.length === 0) throw new Refusal('invalid', 'Enter a name or an ID number', 'q')
  const people = new Map<string, FoundPerson>()
  for await (const person of everyoneLike(db, venueId, query)) {
    const text = searchText(person)
    const isKnownInFull = !person.dob && !person.idNumber && [...people.keys()].some((key) => key.startsWith(text))
    const key = `${text} ${person.dob}`
    if (matchesSearch(text, terms) && !isKnownInFull && !people.has(key)) people.set(key, person)
    if (people.size === MAX_PEOPLE_FOUND) break
  }
  return [...people.values()]
}

export async function personAt(db: Db, venueId: string, personRef: string): Promise<FoundPerson> {
  const id = Id.safeParse(personRef.split('/')[0]).data
  const isIt = sql<boolean>`venue_id = ${venueId} and id = ${id ?? null}`
  const entries = await db.selectFrom('entries').selectAll().where(isIt).execute()
  const bans = await db.selectFrom('bans').selectAll().where(isIt).execute()
  const incidents = await db.selectFrom('incidents').select('patrons').where(isIt).execute()
  const formerly = (await trailSteps(db, venueId))
    .filter(({ correction }) => correction.id === id)
    .map(({ before }) => before)
  const people = [...entries, ...formerly, ...bans.flatMap(peopleOnBan), ...incidents.flatMap(({ patrons }) => patrons)]
  const person = named(id ?? '', people).find((candidate) => candidate.personRef === personRef)
  if (!person) throw new Refusal('not_found', 'There is no such person')
  return person
}
