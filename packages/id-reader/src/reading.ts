export type Gender = 'F' | 'M' | 'X'

/** What a document says of its holder. Null is "unread": nothing is ever guessed. Dates are YYYY-MM-DD. */
export interface IdFields {
  fullName: string | null
  dob: string | null
  gender: Gender | null
  idNumber: string | null
  idExpiry: string | null
}

export type FieldName = keyof IdFields
export type DateFieldName = 'dob' | 'idExpiry'
export type ReadingSource = 'qr' | 'barcode' | 'mrz' | 'print'
export type DocumentKind = 'licence' | 'proof_of_age' | 'passport' | 'id_card' | 'unknown'

/** The document gives a field twice, and the copies differ: a misread, or an altered card. */
export interface Disagreement {
  field: FieldName
  values: [string, string]
}

export interface IdReading {
  source: ReadingSource
  fields: IdFields
  /** Empty fields that this document does not print, so the guard is not asked for them. */
  notPrinted: FieldName[]
  documentKind: DocumentKind
  /** An ISO 3166 country or subdivision, such as `NZ` or `AU-VIC`. */
  issuer: string | null
  disagreements: Disagreement[]
  /** Where the document does not settle day and month order: the other date that the field could be. */
  alternatives: Partial<Record<DateFieldName, string>>
}

export interface ReadOptions {
  /** The venue's calendar date. */
  today: string
}

/** Anything but `ok` explains why fields are missing, and is worth a retake. */
export type PhotoQuality = 'ok' | 'too_dark' | 'blurred' | 'unclear'

export interface PhotoReading {
  reading: IdReading
  quality: PhotoQuality
}

/** Upright bounds in the photo's pixels. */
export interface Box {
  x: number
  y: number
  width: number
  height: number
}

/** A run of recognised text. Without boxes, lines are taken to stand one below another. */
export interface PrintLine {
  text: string
  box?: Box
  /** How sure the recogniser was of each character, from 0 to 1. ML Kit does not say. */
  confidences?: readonly number[]
}

/** A reading with whatever is not given left empty. */
export function readingOf(
  source: ReadingSource,
  fields: Partial<IdFields> = {},
  rest: Partial<Omit<IdReading, 'source' | 'fields'>> = {},
): IdReading {
  return {
    source,
    fields: { fullName: null, dob: null, gender: null, idNumber: null, idExpiry: null, ...fields },
    notPrinted: [],
    documentKind: 'unknown',
    issuer: null,
    disagreements: [],
    alternatives: {},
    ...rest,
  }
}

/** Whether the three fields that a check cannot do without were all read. */
export function hasEssentials({ fields }: IdReading): boolean {
  return fields.fullName !== null && fields.dob !== null && fields.idNumber !== null
}
