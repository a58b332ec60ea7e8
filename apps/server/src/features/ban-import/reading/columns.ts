import type { ImportField } from '@venue-door/protocol/routes/ban-import'
import { nameWords } from '@venue-door/rules'

export const HEADING_SEARCH_ROWS = 30

const WHO = '(patron|person|customer|guest|offender|member|banned|barred)?s?'
const BAN = '(ban|banned|bar|barred|barring|exclusion|excluded)?'
const NUMBER = '(number|num|nr|no)'
const DOCUMENT = '((drivers?|driving)?licen[cs]e|lic|dl|passport|document|doc|identification|photoid|idcard)'

/** Matched against a heading's letters. Earlier patterns are surer, and win where two columns could be one field. */
const USUAL_HEADINGS: [ImportField, string][] = [
  ['name', `${WHO}(full|legal)?name(infull|of${WHO})?|(surname|lastname)(firstname|givennames?)`],
  ['givenName', `${WHO}((first|given|christian|fore|f)names?|first|given)`],
  ['middleName', 'middle(names?)?'],
  ['familyName', `${WHO}((sur|last|family|l)name|last|family)`],
  ['dob', `${WHO}(dob|dateofbirth|birthdate|birthday|born|birth|dateborn|dateofbirthdob)`],
  ['idNumber', `${WHO}(${DOCUMENT}(or)?(id|${DOCUMENT})?${NUMBER}?|id(or)?(${DOCUMENT}${NUMBER}?|${NUMBER}))`],
  ['reason', `${BAN}(reasons?(category|for${BAN}|forbanning)?|category|offen[cs]e|cause|why)`],
  ['description', 'description|details?|notes?|comments?|remarks?|incident(details)?'],
  ['club', 'club|venue|premises|(club|venue)name'],
  ['state', 'state|territory|region'],
  [
    'startsAt',
    `${BAN}(starts?(at|on|date)?|from|since|effective(date|from)?)|date(of)?(ban|banned|barred|issued)|(ban|banned|barred)(on|date)`,
  ],
  [
    'endsAt',
    `${BAN}(ends?(at|on|date)?|until|untill?date|till?|to|expir(es|y|ation)(date|on|at)?|validuntil)|endofban`,
  ],
  ['kind', `${BAN}(type|kind)`],
  ['status', `${BAN}status`],
  ['name', 'patron|person|customer|offender|who'],
  ['idNumber', 'id'],
]
const PATTERNS = USUAL_HEADINGS.map(([field, pattern]) => ({ field, pattern: new RegExp(`^(${pattern})$`) }))

/** A heading's letters, without a remark in brackets or a date pattern. */
function headingKey(heading: string): string {
  return nameWords(
    heading.slice(0, 100).replace(/\((?!s\)).*\)|\[.*\]|\b[dmy]{1,4}[/.-][dm]{1,3}[/.-][dmy]{1,4}\b/gi, ''),
  ).join('')
}

export function recogniseColumns(headings: readonly string[]): ImportField[] {
  const keys = headings.map(headingKey)
  const fields: ImportField[] = keys.map(() => 'ignore')
  for (const { field, pattern } of PATTERNS) {
    // A bare "ID" is as often the row's own number, so it yields to "ID #".
    const matches = keys.flatMap((key, index) => (fields[index] === 'ignore' && pattern.test(key) ? [index] : []))
    const column = matches.find((index) => headings[index]?.includes('#')) ?? matches[0]
    if (column !== undefined && !fields.includes(field)) fields[column] = field
  }
  return fields
}

/** The row that has most known headings; -1 when none has any. */
export function findHeadings(rows: readonly string[][]): { index: number; knownCount: number } {
  const counts = rows
    .slice(0, HEADING_SEARCH_ROWS)
    .map((row) => recogniseColumns(row).filter((field) => field !== 'ignore').length)
  const knownCount = Math.max(0, ...counts)
  return { index: knownCount > 0 ? counts.indexOf(knownCount) : -1, knownCount }
}
