import { AUDIT_LABELS, type AuditRow, auditRoute } from '@venue-door/protocol/routes/audit'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { guardName, useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { Row } from '../../ui/controls'
import { List, Screen } from '../../ui/screen'

const inWords = (field: string): string => field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)

export function AuditScreen(): ReactNode {
  const view = useView()
  function row({ action, guardId, recordId, details, at }: AuditRow): ReactNode {
    const subject = view.guards.find(({ id }) => id === recordId)
    const lines = [
      `${guardId ? guardName(view, guardId) : 'The server'}, ${formatInstant(view.calendar, at)}`,
      ...Object.entries(details).map(([field, value]) => `${inWords(field)}: ${value}`),
    ]
    return <Row title={AUDIT_LABELS[action] + (subject ? `: ${subject.displayName}` : '')} detail={lines.join('\n')} />
  }
  return (
    <Screen title="Audit log">
      <List of={useRemoteList(auditRoute, {})} whenEmpty="Nothing has been logged">
        {row}
      </List>
    </Screen>
  )
}
