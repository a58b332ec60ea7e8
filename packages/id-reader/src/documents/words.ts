import { listed } from '../text'

const anyOf = (list: string): string => listed(list).join('|')

/** Words that cards print and nobody is called, even where the spaces around them are lost. */
const OFFICIAL_STEMS =
  anyOf(`GOVERNM, GOVERNOR, DEPARTM, TRANSPORT, COMMISSION, SECRETARY, DIRECTOR, REGISTRAR, REPUBLI, REPUBBLI,
  CONFEDERA, EIDGENOSS, MINISTER, MINISTRY, KONINKRIJK, NATIONAL, AUSTRALIA, TERRITORY, KINGDOM OF, COMMONWEALTH,
  FEDERAL, VETERAN, PROVISIONAL, PROBATION, COMMERCIAL, IDENTI, LICEN, DRIVING, VEHICLE, ENHANCED, TEMPORARY, LIMITED,
  ORGAN ?DONOR, PURPOSES, SAFELY, SAFETY, CORRECTIVE`)
const OFFICIAL_WORDS = anyOf(`USA, NONE, STATE, ORGAN, REGULAR, LEARNER, PERMIT, OPERATOR, CARD, OF, THE, FOR, NOT,
  AND, UNDER, VALID, ONLY, DRIVER'S, DRIVERS, HEAVY, RESTRICTED, OVER, ADULT PROOF, UNION, CAR, ROADS, REAL ID, FULL,
  REINO DE`)
export const OFFICIAL_WORDING = new RegExp(`${OFFICIAL_STEMS}|(?:^| )(?:${OFFICIAL_WORDS})(?: |$)`)

const STREET_WORDS = anyOf(`STREET, ST, ROAD, RD, AVENUE, AVE, AV, DRIVE, DR, PARADE, PDE, TERRACE, TCE, CRESCENT, CRES,
  BOULEVARD, BLVD, HIGHWAY, HWY, PLAZA, CIRCUIT, CCT, CIRCLE, CIR, PLACE, PL, CT, LN, PKWY, CLOSE, APARTMENTS, BUILDING`)
export const ENDS_AS_STREET = new RegExp(`. (?:${STREET_WORDS})\\.?$`)

/** The first line of an address: a house number and a street, or a flat or box. */
export const STREET_LINE =
  /^(?:\d[\d /,.-]*[A-Z]? ?[A-Z]{2}.*[A-Z]{2}|(?:UNIT|FLAT|APT|LOT|LEVEL|P\.? ?O\.? ?BOX)\W*\d)/

/** Any one of these is too little to name the issuer, but enough to doubt that the day comes first. */
export const NORTH_AMERICAN_WORDING =
  /LICENSE|(?<![A-Z])(?:USA|DLN|HGT|WGT|EYES|HAIR|RSTR|[I1]SS|VETERAN)(?![A-Z])|\d['’] ?-? ?\d\d|(?:, ?|[A-Z]{3} (?!N[OR]))[A-Z]{2} ?\d{5}(?:-\d{4})?$/

export const TITLES = /^(?:MR|MRS|MS|MISS|MX|DR|PROF|REV|SIR)\.? (?=\S)/

/** Month names in the languages of passports and licences, by their first letters. */
export const MONTH_STEMS: readonly (readonly string[])[] = [
  'JAN, ENE, GEN',
  'FEB, FEV',
  'MAR, MAA, MRT',
  'APR, AVR, ABR',
  'MAY, MAI, MEI, MAG, MAJ',
  'JUN, JUIN, GIU',
  'JUL, JUIL, LUG',
  'AUG, AOU, AGO',
  'SEP, SET',
  'OCT, OKT, OTT, OUT',
  'NOV',
  'DEC, DEZ, DIC, DES',
].map(listed)
