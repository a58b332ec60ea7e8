import { type Incident, involvedIn, newIncident, newIncidentAddition, Refusal } from '@venue-door/protocol'
import { incidentRoute, incidentsRoute } from '@venue-door/protocol/routes/earlier'
import { found } from '../../db/found'
import { insertRows } from '../../db/insert-rows'
import { readPage } from '../../db/paging'
import type { Feature } from '../../feature'
import { route } from '../../http/route'
import { pendingPhotoRows } from '../photos/rows'
import { type Arrival, handleEach } from '../sync/command-handler'
import type { VenueWrite } from '../venue/write-venue'
import { selectIncidents, withAdditions } from './queries'

/** The venue's writes run one at a time and a failed one rolls back, so the numbers have no gaps. */
const record = handleEach('incident.record', async ({ db, venueId, version }, { command, origin }) => {
  const incident = newIncident(command, origin)
  const { last } = await db
    .selectFrom('incidents')
    .select((row) => row.fn.max<number | null>('number').as('last'))
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow()
  await insertRows(db, {
    incidents: [{ ...incident, number: (last ?? 0) + 1, version }],
    photos: pendingPhotoRows('incidents', incident, incident.guardId),
  })
})

async function addTo(
  { db, venueId, version }: VenueWrite,
  { command, origin }: Arrival<'incident.note' | 'incident.signOff'>,
): Promise<void> {
  const incident = await db
    .updateTable('incidents')
    .set({ version })
    .where((row) => row.and({ id: command.data.recordId, venueId }))
    .returning(['id', 'guardId', 'involvedGuardIds'])
    .executeTakeFirst()
  if (!incident) throw new Refusal('not_found', 'The server has no such incident')
  if (command.type === 'incident.signOff') {
    const isInvolved = involvedIn(incident).includes(origin.guardId)
    if (!isInvolved || origin.marks.includes('sent_on_behalf')) {
      throw new Refusal('forbidden', 'Only a guard who was involved can sign off, from their own account')
    }
  }
  await db
    .insertInto('incidentAdditions')
    .values({ ...newIncidentAddition(command, origin), incidentId: incident.id, sequence: origin.sequence })
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

const list = route(incidentsRoute, async ({ context: { db }, caller, query: { cursor } }) => {
  const page = await readPage(selectIncidents(db, caller.venueId), { by: ['number'], cursor })
  return { ...page, items: await withAdditions(db, page.items) }
})

const detail = route(incidentRoute, async ({ context: { db }, caller, params: { id } }) => {
  const incident = await found('incident', selectIncidents(db, caller.venueId).where('id', '=', id))
  return (await withAdditions(db, [incident]))[0] as Incident
})

export const incidents: Feature = {
  routes: [list, detail],
  commands: [record, handleEach('incident.note', addTo), handleEach('incident.signOff', addTo)],
}
