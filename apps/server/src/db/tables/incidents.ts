import type { Incident, IncidentAddition } from '@venue-door/protocol'
import type { Json, Versioned } from './columns'

export interface IncidentTables {
  incidents: Omit<Incident, 'number' | 'patrons' | 'additions'> &
    Versioned & { number: number; patrons: Json<Incident['patrons']> }
  incidentAdditions: IncidentAddition & { incidentId: string; sequence: number }
}
