import { setImmediate as nextTurn } from 'node:timers/promises'
import {
  describeMarks,
  describeShiftCheck,
  entryName,
  FLAG_LABELS,
  INCIDENT_LABELS,
  type Incident,
  involvedIn,
  METHOD_LABELS,
  markedAs,
  signOffBy,
} from '@venue-door/protocol'
import { REGISTER_LABELS, type Register } from '@venue-door/protocol/routes/exports'
import { addDays, HOUR_MS, nightsPeriod, type Slot } from '@venue-door/rules'
import { readBatches } from '../../db/paging'
import { type Table, tableOf } from '../../documents/document'

import { selectIncidents, withAdditions } from '../incidents/queries'
import { selectInspections } from '../inspections'
import { nightSlots } from '../reports/night-slots'
import { selectStarts, withFinishes } from '../shifts/queries'
import type { ExportScope } from './scope'

export interface Nights {
  from: string
  to: string
}

async function* mapBatches<Row, Mapped>(
  batches: AsyncIterable<Row[]>,
  map: (batch: Row[]) => Promise<Mapped[]>,
): AsyncGenerator<Mapped[]> {
  for await (const batch of batches) yield map(batch)
}

function guards({ db, venueId, calendar, nameOf, time }: ExportScope, { from, to }: Nights): Table {
  const starts = readBatches(selectStarts(db, venueId, nightsPeriod(calendar, from, to)), ['at', 'sequence'])
  return tableOf(
    REGISTER_LABELS.guards,
    mapBatches(starts, (batch) => withFinishes(db, batch)),
    [
      ['Guard', 3, ({ on }) => nameOf(on.guardId)],
      ['Licence', 2, ({ on }) => on.licenceNo],
      ['Licence expiry', 2, ({ on }) => on.licenceExpiry],
      ['Number worn', 1.5, ({ on }) => on.numberWorn],
      ['Security firm', 3, ({ on }) => on.securityFirm],
      ['Start', 2.5, ({ on }) => time(on.at)],
      ['Finish', 2.5, ({ off }) => (off ? time(off.at) : 'Not clocked off')],
      ['Hours', 1.2, ({ on, off }) => off && ((Date.parse(off.at) - Date.parse(on.at)) / HOUR_MS).toFixed(2)],
      [
        'Checked by',
        5,
        ({ on, off }) =>
          [on, ...(off ? [off] : [])]
            .map(
              (event) =>
                `${event.type}: ${describeShiftCheck(event, nameOf)}${event.correctedAt ? ' (corrected)' : ''}`,
            )
            .join('\n'),
      ],
    ],
  )
}

export function incidentTable({ nameOf, time }: ExportScope, batches: AsyncIterable<Incident[]> | Incident[][]): Table {
  function signOffs(incident: Incident): string {
    const lines = involvedIn(incident).map((id) => {
      const signOff = signOffBy(incident, id)
      return `${nameOf(id)}: ${signOff ? `signed ${time(signOff.at)}${markedAs(signOff)}` : 'not signed'}`
    })
    return lines.join('\n')
  }
  const notes = ({ additions }: Incident): string =>
    additions
      .filter(({ kind }) => kind === 'note')
      .map((note) => `${time(note.at)} ${nameOf(note.guardId)}${markedAs(note)}: ${note.text}`)
      .join('\n')
  return tableOf(REGISTER_LABELS.incidents, batches, [
    ['No.', 1, ({ number }) => String(number)],
    ['Time', 2, ({ happenedAt }) => time(happenedAt)],
    ['Kind', 2, ({ kind }) => INCIDENT_LABELS[kind]],
    ['Place', 2, ({ place }) => place],
    ['Patrons', 3, ({ patrons }) => patrons.map(({ fullName }) => fullName).join('\n')],
    ['What happened', 6, ({ description }) => description],
    ['Action taken', 4, ({ actionTaken }) => actionTaken],
    ['Guards', 3, signOffs],
    ['Added later', 3, notes],
  ])
}

function incidents(scope: ExportScope, { from, to }: Nights): Table {
  const { db, venueId, calendar } = scope
  const { fromAt, toAt } = nightsPeriod(calendar, from, to)
  const rows = selectIncidents(db, venueId).where('happenedAt', '>=', fromAt).where('happenedAt', '<', toAt)
  return incidentTable(
    scope,
    mapBatches(readBatches(rows, ['number']), (batch) => withAdditions(db, batch)),
  )
}

function inspections({ db, venueId, calendar, nameOf, time }: ExportScope, { from, to }: Nights): Table {
  const { fromAt, toAt } = nightsPeriod(calendar, from, to)
  const rows = selectInspections(db, venueId).where('visitedAt', '>=', fromAt).where('visitedAt', '<', toAt)
  return tableOf(REGISTER_LABELS.inspections, readBatches(rows, ['visitedAt', 'id']), [
    ['Time', 2, ({ visitedAt }) => time(visitedAt)],
    ['Agency', 3, ({ agency }) => agency],
    ['Officer', 2, ({ officerName }) => officerName],
    ['Purpose', 3, ({ purpose }) => purpose],
    ['Outcome', 5, ({ outcome }) => outcome],
    ['Recorded by', 2, ({ guardId }) => nameOf(guardId)],
  ])
}

/** Only what is printed, since reading a row's columns is most of a long export's time. */
function entriesOn({ db, venueId }: ExportScope, { from, to }: Nights) {
  return db
    .selectFrom('entries')
    .select([...ENTRY_ORDER, 'fullName', 'dob', 'gender', 'idNumber', 'idExpiry', 'method', 'outcome', 'denyReason'])
    .select(['overridden', 'marks', 'guardId', 'correctedAt', 'detailsErasedAt'])
    .where('venueId', '=', venueId)
    .where((entry) => entry.between('night', from, to))
}

export const ENTRY_ORDER = ['night', 'at', 'sequence'] as const

function refusals(scope: ExportScope, nights: Nights): Table {
  const rows = entriesOn(scope, nights).where('outcome', '=', 'denied')
  return tableOf(REGISTER_LABELS.refusals, readBatches(rows, ENTRY_ORDER), [
    ['Time', 2, ({ at }) => scope.time(at)],
    ['Name', 4, entryName],
    ['Date of birth', 2, ({ dob }) => dob],
    ['Reason', 5, ({ denyReason }) => denyReason],
    ['Guard', 3, ({ guardId }) => scope.nameOf(guardId)],
  ])
}

function entries(scope: ExportScope, nights: Nights): Table {
  return tableOf(REGISTER_LABELS.entries, readBatches(entriesOn(scope, nights), ENTRY_ORDER), [
    ['Night', 1, ({ night }) => night],
    ['Time', 1, ({ at }) => scope.time(at)],
    ['Name', 1, entryName],
    ['Date of birth', 1, ({ dob }) => dob],
    ['Gender', 1, ({ gender }) => gender],
    ['ID number', 1, ({ idNumber }) => idNumber],
    ['ID expiry', 1, ({ idExpiry }) => idExpiry],
    ['Method', 1, ({ method }) => METHOD_LABELS[method]],
    ['Outcome', 1, ({ outcome }) => outcome],
    ['Reason', 1, ({ denyReason }) => denyReason],
    ['Overridden', 1, ({ overridden }) => overridden.map((kind) => FLAG_LABELS[kind]).join(', ')],
    ['Notes', 1, ({ marks }) => describeMarks(marks)],
    ['Guard', 1, ({ guardId }) => scope.nameOf(guardId)],
    ['Corrected', 1, ({ correctedAt }) => correctedAt && scope.time(correctedAt)],
  ])
}

function headCounts(scope: ExportScope, { from, to }: Nights): Table {
  /** From each night's first count to its last, since exits are often not counted at closing. */
  async function* tradingHours(): AsyncGenerator<Slot[]> {
    for (let night = from; night <= to; night = addDays(night, 1)) {
      const hours = await nightSlots(scope, night, HOUR_MS)
      const isBusy = hours.map(
        ({ arrivals, inside }, index) => arrivals > 0 || inside !== (hours[index - 1]?.inside ?? 0),
      )
      yield hours.slice(isBusy.indexOf(true), isBusy.lastIndexOf(true) + 1)
      await nextTurn()
    }
  }
  return tableOf(REGISTER_LABELS['head-counts'], tradingHours(), [
    ['Hour from', 1, ({ startsAt }) => scope.time(startsAt)],
    ['Arrivals', 1, ({ arrivals }) => String(arrivals)],
    ['Most inside', 1, ({ peak }) => String(peak)],
    ['Inside at its end', 1, ({ inside }) => String(inside)],
  ])
}

export const REGISTERS: Record<Register, (scope: ExportScope, nights: Nights) => Table> = {
  guards,
  incidents,
  refusals,
  inspections,
  'head-counts': headCounts,
  entries,
}
