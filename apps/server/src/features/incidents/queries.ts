import type { IncidentAddition } from '@venue-door/protocol'
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely'
import type { Db, Tables } from '../../db/tables'
import { afterPosition, type PullSource } from '../sync/pull-source'

export function selectIncidents(
  db: Db,
  venueId: string,
): SelectQueryBuilder<Tables, 'incidents', Selectable<Tables['incidents']>> {
  return db.selectFrom('incidents').selectAll().where('venueId', '=', venueId)
}

/** Gives incident rows their notes and sign-offs, oldest first. */
export async function withAdditions<Row extends { id: string }>(
  db: Db,
  incidents: readonly Row[],
): Promise<(Row & { additions: IncidentAddition[] })[]> {
  const whole = incidents.map((incident) => ({ ...incident, additions: [] as IncidentAddition[] }))
  if (whole.length === 0) return whole
  const byId = new Map(whole.map((incident) => [incident.id, incident]))
  const additions = await db
    .selectFrom('incidentAdditions')
    .selectAll()
    .where(sql<boolean>`incident_id = any(${[...byId.keys()]}::uuid[])`)
    .orderBy('at')
    .orderBy('sequence')
    .execute()
  for (const addition of additions) byId.get(addition.incidentId)?.additions.push(addition)
  return whole
}

export const incidentSource: PullSource<'incidents'> = {
  async rows(scope) {
    const recent = scope.db.selectFrom('incidents').selectAll().where('createdAt', '>=', scope.reportsSince)
    return withAdditions(scope.db, await afterPosition(recent, scope).execute())
  },
}
