import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { useView } from '../../session/client'
import { Button, Row } from '../../ui/controls'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { OlderRecordsNote } from '../reports/older-records-note'

export function InspectionsScreen(): ReactNode {
  const go = useGo()
  const { inspections, calendar } = useView()
  return (
    <Screen
      title="Inspections"
      actions={<Button label="New inspection" tone="sign" style={SHARE_ROW} onPress={() => go.to('New inspection')} />}
    >
      <List of={inspections} whenEmpty="No inspections recorded" ListFooterComponent={OlderRecordsNote}>
        {({ id, agency, visitedAt, purpose }) => (
          <Row
            title={agency}
            detail={`${formatInstant(calendar, visitedAt)} · ${purpose}`}
            onPress={() => go.to('Inspection', { id })}
          />
        )}
      </List>
    </Screen>
  )
}
