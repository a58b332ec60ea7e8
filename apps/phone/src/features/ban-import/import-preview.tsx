import type { RouteInput } from '@venue-door/protocol'
import {
  type BanList,
  IMPORT_FIELD_LABELS,
  type ImportField,
  type importBansRoute,
} from '@venue-door/protocol/routes/ban-import'
import { counted, formatDate } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { Choices, Row, Section } from '../../ui/controls'
import { Dialog } from '../../ui/dialog'
import { Labelled } from '../../ui/fields'
import { Rows } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors } from '../../ui/theme'

export type ImportOptions = RouteInput<typeof importBansRoute>['query']

const ROWS_SHOWN = 20
const PROBLEMS_SHOWN = 200
const DATE_ORDERS = { auto: 'As the file suggests', 'day-first': 'Day first', 'month-first': 'Month first' }

interface Props {
  list: BanList
  options: ImportOptions
  onChange(options: ImportOptions): void
}

export function ImportPreview({
  list: { rows, problems, columns, sheets, sheet },
  options,
  onChange,
}: Props): ReactNode {
  const [mapping, setMapping] = useState<number | null>(null)
  const column = mapping === null ? undefined : columns[mapping]
  function map(chosen: ImportField): void {
    const fields = columns.map(({ field }, index) => (index === mapping ? chosen : field === chosen ? 'ignore' : field))
    setMapping(null)
    onChange({ ...options, columns: fields.join() })
  }
  return (
    <>
      {problems.length > 0 && <Section title={`${counted(problems.length, 'problem')}: these rows are left out`} />}
      {problems.slice(0, PROBLEMS_SHOWN).map(({ row, message }) => (
        <Text key={`${row} ${message}`} color={colors.caution}>
          Row {row}: {message}
        </Text>
      ))}
      {problems.length > PROBLEMS_SHOWN && <Text>And {problems.length - PROBLEMS_SHOWN} more.</Text>}
      {sheets.length > 1 && (
        <Labelled label="Sheet">
          <Choices
            label="Sheet"
            choices={Object.fromEntries(sheets.map((name) => [name, name]))}
            chosen={sheet ?? undefined}
            onChoose={(name) => onChange({ sheet: name })}
          />
        </Labelled>
      )}
      <Labelled label="Order of dates">
        <Choices
          label="Order of dates"
          choices={DATE_ORDERS}
          chosen={options.dateOrder ?? 'auto'}
          onChoose={(order) => onChange({ ...options, dateOrder: order === 'auto' ? undefined : order })}
        />
      </Labelled>
      <Section title="Columns" />
      <Rows>
        {columns.map(({ heading, example, field }, index) => (
          <Row
            // biome-ignore lint/suspicious/noArrayIndexKey: headings can repeat, and a column is its place.
            key={index}
            title={heading || `Column ${index + 1}`}
            detail={example}
            end={<Text color={field === 'ignore' ? colors.quiet : colors.sign}>{IMPORT_FIELD_LABELS[field]}</Text>}
            onPress={() => setMapping(index)}
          />
        ))}
      </Rows>
      {rows.length > 0 && <Section title={rows.length > ROWS_SHOWN ? `The first ${ROWS_SHOWN}, as read` : 'As read'} />}
      <Rows>
        {rows.slice(0, ROWS_SHOWN).map(({ patronName, patronDob, idNumber, endsAt }, index) => (
          <Row
            // biome-ignore lint/suspicious/noArrayIndexKey: rows can repeat.
            key={index}
            title={patronName}
            detail={[
              patronDob && `Born ${formatDate(patronDob)}`,
              idNumber,
              endsAt ? `until ${formatDate(endsAt)}` : 'no end',
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </Rows>
      {column && (
        <Dialog title={`What is in "${column.heading}"?`} onClose={() => setMapping(null)}>
          <Choices label="Field" choices={IMPORT_FIELD_LABELS} chosen={column.field} onChoose={map} />
        </Dialog>
      )}
    </>
  )
}
