/** Sentences about records, shared by screens, PDFs and spreadsheets. */
import { type Calendar, formatInstant, formatShortDate, isRealDate, MINUTE_MS } from '@venue-door/rules'
import { FIELD_LABELS, MARK_LABELS } from './labels'
import type { Correction, Incident, IncidentAddition, Mark, PatronEntry, ShiftEvent } from './records'

export function entryName({ fullName, detailsErasedAt }: Pick<PatronEntry, 'fullName' | 'detailsErasedAt'>): string {
  return fullName || (detailsErasedAt ? 'Details erased' : 'No ID')
}

export function describeOutcome({ outcome, denyReason }: PatronEntry): string {
  return outcome === 'allowed' ? 'Allowed' : `Denied: ${denyReason ?? 'no reason given'}`
}

export const describeMarks = (marks: readonly Mark[]): string => marks.map((mark) => MARK_LABELS[mark]).join('. ')

/** Follows a note or a sign-off that arrived in an unusual way. */
export const markedAs = ({ marks }: IncidentAddition): string => (marks.length > 0 ? ` (${describeMarks(marks)})` : '')

export function describeChanges(calendar: Calendar, { changes }: Correction): string {
  const inWords = (field: string, value: string | null): string => {
    if (!value) return 'empty'
    if (field === 'at') return formatInstant(calendar, value)
    return isRealDate(value) ? formatShortDate(value) : value
  }
  const steps = changes.map(({ field, from, to }) => {
    const change = from === to ? 'erased' : `${inWords(field, from)} to ${inWords(field, to)}`
    return `${FIELD_LABELS[field] ?? field}: ${change}`
  })
  return steps.join('\n')
}

/** How the guard's identity was settled. */
export function describeShiftCheck(event: ShiftEvent, nameOf: (guardId: string) => string): string {
  if (!event.confirmedBy) return `Face match ${event.matchScore}${event.headTurnSeen ? '' : ', no head turn'}`
  return `${event.confirmedBy === event.guardId ? 'Self-confirmed' : `Confirmed by ${nameOf(event.confirmedBy)}`}: ${event.note}`
}

export function describeDuration(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS)
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`
}

export function describeBytes(bytes: number): string {
  if (bytes >= 2 ** 30) return `${Number((bytes / 2 ** 30).toFixed(1))} GB`
  return bytes >= 2 ** 20 ? `${Number((bytes / 2 ** 20).toFixed(1))} MB` : `${Math.floor(bytes / 2 ** 10)} KB`
}

/** The guards who must sign an incident off: its author, and those whom it names. */
export function involvedIn({ guardId, involvedGuardIds }: Pick<Incident, 'guardId' | 'involvedGuardIds'>): string[] {
  return [...new Set([guardId, ...involvedGuardIds])]
}

export function signOffBy({ additions }: Incident, guardId: string): IncidentAddition | undefined {
  return additions.find((addition) => addition.kind === 'sign_off' && addition.guardId === guardId)
}
