import {
  type BanRecord,
  describeChanges,
  describeOutcome,
  FLAG_LABELS,
  type PatronEntry,
  REASON_LABELS,
} from '@venue-door/protocol'
import { bannedPerson, formatDate, idNumberKey, type Person, sameName, samePerson } from '@venue-door/rules'
import { sql } from 'kysely'
import { type Document, tableOf } from '../../documents/document'
import { withAdditions } from '../incidents/queries'
import { personAt, scanEntries } from '../privacy/people'
import { incidentTable } from './registers'
import type { ExportScope } from './scope'

/** Where either side has only a name, the name is all that there is to go on. */
function isThem(person: Person, other: Person): boolean {
  const hasOnlyName = ({ dob, idNumber }: Person): boolean => !dob && !idNumberKey(idNumber)
  return samePerson(person, other) || (hasOnlyName(other) && sameName(person.fullName ?? '', other.fullName ?? ''))
}

export async function personExport(scope: ExportScope, personRef: string): Promise<Document> {
  const { db, venueId, calendar, time, photo, nameOf } = scope
  const person = await personAt(db, venueId, personRef)
  const entries: PatronEntry[] = []
  const isLikely = sql<boolean>`(id_key = ${idNumberKey(person.idNumber)} or dob = ${person.dob} or (dob is null and full_name <> ''))`
  for await (const entry of scanEntries(db, venueId, isLikely)) if (isThem(person, entry)) entries.push(entry)
  const allBans: BanRecord[] = await db.selectFrom('bans').selectAll().where('venueId', '=', venueId).execute()
  const bans = allBans.filter((ban) => isThem(person, bannedPerson(ban)))
  const clearances = allBans.flatMap((ban) => ban.clearances).filter((cleared) => isThem(person, cleared))
  const ids = new Set([...entries, ...bans].map(({ id }) => id))
  const allIncidents = await db
    .selectFrom('incidents')
    .selectAll()
    .where('venueId', '=', venueId)
    .orderBy('number')
    .execute()
  const incidents = allIncidents.flatMap((incident) => {
    // Other patrons' names are not theirs to see.
    const patrons = incident.patrons.filter(
      (patron) => (patron.entryId && ids.has(patron.entryId)) || isThem(person, patron),
    )
    return patrons.length > 0 ? { ...incident, patrons } : []
  })
  const corrections = await db
    .selectFrom('corrections')
    .selectAll()
    .where(sql<boolean>`record_id = any(${[...ids]}::uuid[])`)
    .orderBy('at')
    .execute()
  const evidence = [
    ...bans.flatMap(({ kind, createdAt, evidencePaths }) =>
      evidencePaths.map((path) => ({ path, of: `The ${kind} of ${time(createdAt)}` })),
    ),
    ...incidents.flatMap(({ number, photoPaths }) => photoPaths.map((path) => ({ path, of: `Incident ${number}` }))),
  ]

  const tables = [
    tableOf(
      'Checks at the door',
      [entries],
      [
        ['Time', 2, ({ at }) => time(at)],
        ['Face', 3, ({ facePhotoPath }) => photo(facePhotoPath)],
        ['ID', 3, ({ idPhotoPath }) => photo(idPhotoPath)],
        [
          'Details',
          4,
          (entry) =>
            [
              entry.fullName,
              `Born ${entry.dob ?? 'unknown'}`,
              `Gender ${entry.gender}`,
              `ID ${entry.idNumber}`,
              `Expiry ${entry.idExpiry ?? 'unknown'}`,
            ].join('\n'),
        ],
        ['Outcome', 3, describeOutcome],
        ['Flags', 2, ({ flags }) => flags.map((kind) => FLAG_LABELS[kind]).join('\n')],
        ['Guard', 2, ({ guardId }) => nameOf(guardId)],
      ],
    ),
    tableOf(
      'Bans and warnings',
      [bans],
      [
        ['Raised', 2, ({ createdAt }) => time(createdAt)],
        ['Status', 2, ({ status, kind }) => `${status} ${kind}`],
        ['Details', 3, (ban) => [ban.patronName, ban.patronDob, ban.idNumber].filter(Boolean).join('\n')],
        [
          'Reason',
          6,
          (ban) => [REASON_LABELS[ban.reasonCategory], ban.description, ban.decisionNote].filter(Boolean).join('\n'),
        ],
        ['Period', 2, ({ startsAt, endsAt }) => `${startsAt} to ${endsAt ?? 'no end'}`],
      ],
    ),
    tableOf(
      'Found not to be a banned person',
      [clearances],
      [
        ['Time', 1, ({ at }) => time(at)],
        ['Details', 4, ({ fullName, dob, idNumber }) => `${fullName}, ${dob}, ${idNumber}`],
      ],
    ),
    incidentTable(scope, [await withAdditions(db, incidents)]),
    tableOf(
      'Evidence photos',
      [evidence],
      [
        ['Photo', 1, ({ path }) => photo(path)],
        ['From', 4, (row) => row.of],
      ],
    ),
    tableOf(
      'Corrections',
      [corrections],
      [
        ['Time', 1, ({ at }) => time(at)],
        ['Change', 3, (correction) => describeChanges(calendar, correction)],
        ['Reason', 3, ({ reason }) => reason],
      ],
    ),
  ]
  const notes = [
    [person.fullName, person.dob && `born ${formatDate(person.dob)}`, person.idNumber && `ID ${person.idNumber}`]
      .filter(Boolean)
      .join(', '),
    'Records with the same ID number, or the same name and date of birth, and those that hold only this name. Before handing this over, check that descriptions and photos show nobody else.',
  ]
  return { title: 'Records held on one person', subtitle: scope.subtitle, notes, tables }
}
