import { describeChanges, describeOutcome, FLAG_LABELS, REASON_LABELS } from '@venue-door/protocol'
import { bannedPerson, formatDate, type Person } from '@venue-door/rules'
import { type Document, type Table, tableOf } from '../../documents/document'
import { personAt } from '../privacy/people'
import { type PersonRecords, recordsOf } from '../privacy/person-records'
import { incidentTable } from './registers'
import type { ExportScope } from './scope'

const lines = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join('\n')

function describe({ fullName, dob, idNumber }: Person): string {
  return [fullName, dob && `born ${formatDate(dob)}`, idNumber && `ID ${idNumber}`].filter(Boolean).join(', ')
}

function tablesOf(scope: ExportScope, { entries, bans, clearances, incidents, corrections }: PersonRecords): Table[] {
  const { calendar, time, photo, nameOf } = scope
  const evidence = [
    ...bans.flatMap((ban) =>
      ban.evidencePaths.map((path) => ({ cell: photo(ban, path), from: `The ${ban.kind} of ${time(ban.createdAt)}` })),
    ),
    ...incidents.flatMap((incident) =>
      incident.photoPaths.map((path) => ({ cell: photo(incident, path), from: `Incident ${incident.number}` })),
    ),
  ]
  function change({ correction, before, wasTheirs, isAllTheirs }: PersonRecords['corrections'][number]): string {
    if (isAllTheirs) return lines(describeChanges(calendar, correction), correction.reason)
    return wasTheirs
      ? `A record named ${describe(before)} until it was corrected to someone else`
      : "A record held someone else's details until it was corrected"
  }
  return [
    tableOf(
      'Checks at the door',
      [entries],
      [
        ['Time', 2, ({ at }) => time(at)],
        ['Face', 3, (entry) => photo(entry, entry.facePhotoPath)],
        ['ID', 3, (entry) => photo(entry, entry.idPhotoPath)],
        [
          'Details',
          4,
          (entry) => lines(describe(entry), `Gender ${entry.gender}`, `Expiry ${entry.idExpiry ?? 'unknown'}`),
        ],
        ['Outcome', 3, describeOutcome],
        ['Flags', 2, ({ flags }) => lines(...flags.map((kind) => FLAG_LABELS[kind]))],
        ['Guard', 2, ({ guardId }) => nameOf(guardId)],
      ],
    ),
    tableOf(
      'Bans and warnings',
      [bans],
      [
        ['Raised', 2, ({ createdAt }) => time(createdAt)],
        ['Status', 2, ({ status, kind }) => `${status} ${kind}`],
        ['Details', 3, (ban) => describe(bannedPerson(ban))],
        ['Reason', 6, (ban) => lines(REASON_LABELS[ban.reasonCategory], ban.description, ban.decisionNote)],
        ['Period', 2, ({ startsAt, endsAt }) => `${startsAt} to ${endsAt ?? 'no end'}`],
      ],
    ),
    tableOf(
      'Found not to be a banned person',
      [clearances],
      [
        ['Time', 1, ({ at }) => time(at)],
        ['Details', 4, describe],
      ],
    ),
    incidentTable(scope, [incidents]),
    tableOf(
      'Evidence photos',
      [evidence],
      [
        ['Photo', 1, ({ cell }) => cell],
        ['From', 4, ({ from }) => from],
      ],
    ),
    tableOf(
      'Corrections',
      [corrections],
      [
        ['Time', 1, ({ correction }) => time(correction.at)],
        ['Change', 6, change],
      ],
    ),
  ]
}

export async function personExport(scope: ExportScope, personRef: string): Promise<Document> {
  const { db, venueId, subtitle } = scope
  const person = await personAt(db, venueId, personRef)
  const notes = [
    describe(person),
    'Records with the same ID number, or the same name and date of birth. Those that hold only this name are here too, and may be of a namesake. Before handing this over, check those, and that descriptions and photos show nobody else.',
  ]
  return {
    title: 'Records held on one person',
    subtitle,
    notes,
    tables: tablesOf(scope, await recordsOf(db, venueId, person)),
  }
}
