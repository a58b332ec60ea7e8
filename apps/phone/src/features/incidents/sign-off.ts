import { type Incident, involvedIn, signOffBy } from '@venue-door/protocol'

export function awaitsSignOff(incident: Incident, guardId: string): boolean {
  return involvedIn(incident).includes(guardId) && !signOffBy(incident, guardId)
}
