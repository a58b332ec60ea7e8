import { PHRASES } from '../documents/labels'
import { type DocumentKind, type FieldName, type IdReading, type ReadOptions, readingOf } from '../reading'
import { Card } from './card'
import { type CardDate, findCardDates } from './card-dates'
import { type Cell, cutCells } from './cells'
import { findBirthDate, findExpiry } from './find-dates'
import { findGender } from './find-gender'
import { findIssuer } from './find-issuer'
import { findName } from './find-name'
import { findNumber } from './find-number'
import type { Line } from './lines'
import { birthDateInUkNumber } from './uk-number'

/** A birth date that another copy contradicts is kept only when it was read this surely. */
const CERTAIN = 0.95

export interface CardReading {
  reading: IdReading
  dates: CardDate[]
  /** What each field was read from. */
  cells: Record<FieldName, Cell[]>
}

function kindOf(card: Card): DocumentKind {
  const headings = new Set(card.cells.map(({ documentKind }) => documentKind))
  const named = PHRASES.find(({ documentKind }) => documentKind && headings.has(documentKind))?.documentKind
  const hasLicenceLabel = card.labels('number').some(({ text }) => /^(?:LIC|DL|4D|5)/.test(text))
  return named ?? (hasLicenceLabel ? 'licence' : 'unknown')
}

function notPrintedOn(card: Card, { fields, documentKind }: IdReading): FieldName[] {
  const isEuropeanLicence = documentKind === 'licence' && !card.issuer?.numbering
  const omitsGender = documentKind === 'proof_of_age' || isEuropeanLicence || card.issuer?.omitsGender
  // New Zealand's licences have carried their expiry on the back.
  const omitsExpiry = documentKind === 'proof_of_age' || card.issuer?.id === 'NZ'
  const notPrinted: FieldName[] = []
  if (!fields.gender && omitsGender && card.labels('gender').length === 0) notPrinted.push('gender')
  if (!fields.idExpiry && omitsExpiry && card.labels('expiry').length === 0) notPrinted.push('idExpiry')
  return notPrinted
}

/** The fields in a card's ordinary print. */
export function readCard(lines: readonly Line[], options: ReadOptions): CardReading {
  const issuer = findIssuer(lines)
  const card = new Card(cutCells(lines, issuer?.numbering ?? 'european'), issuer)
  const documentKind = kindOf(card)
  const dates = findCardDates(card, options)
  const { date: dob, rival } = findBirthDate(card, dates, options.today)
  const expiry = findExpiry(dates, dob?.value, options.today)
  const name = findName(card, dob?.cell)
  const number = findNumber(card, documentKind, { dob, fullName: name?.value })
  const gender = findGender(card)
  const reading = readingOf(
    'print',
    {
      // Words with neither a date nor a number near them are not an ID's.
      fullName:
        dates.length > 0 || number || card.labels('name', 'familyName').length > 0 ? (name?.value ?? null) : null,
      dob: dob?.value ?? null,
      gender: gender?.value ?? null,
      idNumber: number?.value ?? null,
      idExpiry: expiry?.value ?? null,
    },
    { documentKind, issuer: issuer?.id ?? null },
  )
  const otherDob = dob && (rival ?? birthDateInUkNumber(number?.value ?? '', dob.value))
  if (dob && otherDob && otherDob !== dob.value) {
    reading.disagreements.push({ field: 'dob', values: [dob.value, otherDob] })
    if (dob.label !== 'dob' || (dob.confidence ?? 0) < CERTAIN) reading.fields.dob = null
  }
  if (reading.fields.dob && dob?.alternative) reading.alternatives.dob = dob.alternative
  // The alternative stays, so that the guard is asked which comes first and does not copy the digits.
  if (dob?.isOrderDoubted) reading.fields.dob = null
  if (expiry?.alternative) reading.alternatives.idExpiry = expiry.alternative
  reading.notPrinted = notPrintedOn(card, reading)
  const cells = {
    fullName: name?.cells ?? [],
    dob: dob ? [dob.cell] : [],
    gender: gender?.cells ?? [],
    idNumber: number?.cells ?? [],
    idExpiry: expiry ? [expiry.cell] : [],
  }
  return { reading, dates, cells }
}
