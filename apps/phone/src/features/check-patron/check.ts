import type { DoorClient } from '@venue-door/client'
import { type IdReading, readingOf } from '@venue-door/id-reader'
import type { BanRecord, EntryMethod, Gender, PatronEntry } from '@venue-door/protocol'
import { type Assessment, FLAG_GATES, type Patron } from '@venue-door/rules'
import type { Still } from '../../platform/camera/types'

export type Details = Patron & { gender: Gender }
export type Verdict = Assessment<BanRecord, PatronEntry>

/** One patron's check, as far as it has got. */
export interface Check {
  localId: string
  startedAt: string | null
  method: EntryMethod
  reading: IdReading
  details: Details | null
  idPhoto: Still | null
  facePhoto: Still | null
  /** Every ban that any reading or typing of this check has matched, so that an edit or a retake cannot hide one. */
  hitBanIds: string[]
  notice: string | null
}

export function newCheck(localId: string): Check {
  return {
    localId,
    startedAt: null,
    method: 'manual',
    reading: readingOf('print'),
    details: null,
    idPhoto: null,
    facePhoto: null,
    hitBanIds: [],
    notice: null,
  }
}

export function detailsAsRead({ fields }: IdReading): Details {
  return {
    fullName: fields.fullName ?? '',
    dob: fields.dob ?? '',
    gender: fields.gender ?? 'unknown',
    idNumber: fields.idNumber ?? '',
    idExpiry: fields.idExpiry,
  }
}

const banIdsOf = ({ flags }: Verdict): string[] =>
  flags.flatMap((flag) => ('bans' in flag && flag.kind !== 'warning' ? flag.bans.map(({ id }) => id) : []))

export function withHits(client: DoorClient, { hitBanIds, details, reading }: Check): string[] {
  const hits = [detailsAsRead(reading), ...(details ? [details] : [])].flatMap((patron) =>
    banIdsOf(client.assess(patron)),
  )
  return [...new Set([...hitBanIds, ...hits])]
}

/** Empties each date whose day and month order changes the verdict, so that the guard is asked for it. */
export function withoutDoubtfulDates(client: DoorClient, reading: IdReading): IdReading {
  const asRead = detailsAsRead(reading)
  const flagsFor = (details: Details): string =>
    client
      .assess(details)
      .flags.map(({ kind }) => kind)
      .join()
  const fields = { ...reading.fields }
  for (const field of ['dob', 'idExpiry'] as const) {
    const other = reading.alternatives[field]
    if (other && flagsFor({ ...asRead, [field]: other }) !== flagsFor(asRead)) fields[field] = null
  }
  return { ...reading, fields }
}

/** Saves the entry, its count and its photos. With a `denyReason` it is a denial. */
export async function saveCheck(client: DoorClient, check: Check, denyReason: string | null): Promise<void> {
  const { localId, method, reading, idPhoto, facePhoto, startedAt } = check
  const asRead = detailsAsRead(reading)
  const details = check.details ?? asRead
  const verdict = client.assess(details)
  // With no birth date, age and expiry were never judged.
  const flags = verdict.flags
    .map(({ kind }) => kind)
    .filter((kind) => details.dob || (kind !== 'underage' && kind !== 'expiry_unknown'))
  const hits = banIdsOf(verdict)
  const editedAwayBanIds = check.hitBanIds.filter((id) => !hits.includes(id))
  // A photo that could not be encoded must not cost the entry.
  const photos = await Promise.all([idPhoto, facePhoto].map((still) => still?.jpeg.catch(() => null) ?? null))
  const lacksPhoto = method === 'manual' ? !photos[0] : !photos[1]
  return client.submit({
    localId,
    type: 'entry.record',
    photos,
    data: {
      ...details,
      dob: details.dob || null,
      method,
      documentKind: reading.documentKind,
      issuer: reading.issuer,
      ocrEdited: (Object.keys(asRead) as (keyof Details)[]).some((field) => details[field] !== asRead[field]),
      outcome: denyReason ? 'denied' : 'allowed',
      denyReason,
      flags,
      overridden: denyReason ? [] : flags.filter((kind) => FLAG_GATES[kind] === 'confirm'),
      matchedBanId: hits[0] ?? editedAwayBanIds[0] ?? null,
      editedAwayBanIds,
      checkMs: startedAt ? Math.max(0, Date.parse(client.now()) - Date.parse(startedAt)) : null,
      marks: lacksPhoto && !denyReason ? ['no_photo'] : [],
    },
  })
}

export function disagreementIn({ disagreements }: IdReading): string | null {
  const pairs = disagreements.map(({ values }) => values.join(' and '))
  return pairs.length > 0 ? `The ID disagrees with itself: ${pairs.join('; ')}` : null
}
