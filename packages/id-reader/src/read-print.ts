import { parseTypedDate } from './dates'
import { type IdReading, type PrintLine, type ReadOptions, readingOf } from './reading'

/** The fields in a photo's recognised text. */
export function readPrint(lines: readonly PrintLine[], _options: ReadOptions): IdReading {
  const after = (label: RegExp) => lines.map(({ text }) => label.exec(text)?.[1]).find(Boolean) ?? null
  return readingOf('print', {
    fullName: after(/^NAME\s*(.+)/),
    dob: parseTypedDate(after(/^DOB\s*(.+)/) ?? ''),
    idNumber: after(/^LICENCE NO\s*(.+)/),
    idExpiry: parseTypedDate(after(/^EXPIRY\s*(.+)/) ?? ''),
  })
}
