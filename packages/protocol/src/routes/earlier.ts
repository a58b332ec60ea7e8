/** Incidents and inspections of any age, for when they have left the phones. */
import { ById, Paged, pageOf } from '../fields'
import { Incident, Inspection } from '../records'
import { defineRoute } from '../route'

const read = { method: 'GET', access: 'supervisor' } as const

export const incidentsRoute = defineRoute({
  ...read,
  path: '/incidents',
  summary: 'The incident register, newest first',
  query: Paged,
  response: pageOf(Incident),
})
export const incidentRoute = defineRoute({
  ...read,
  path: '/incidents/:id',
  summary: 'One incident',
  params: ById,
  response: Incident,
})
export const inspectionsRoute = defineRoute({
  ...read,
  path: '/inspections',
  summary: 'Inspections, newest first',
  query: Paged,
  response: pageOf(Inspection),
})
export const inspectionRoute = defineRoute({
  ...read,
  path: '/inspections/:id',
  summary: 'One inspection',
  params: ById,
  response: Inspection,
})
