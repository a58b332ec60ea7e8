import { inspectionsRoute } from '@venue-door/protocol/routes/earlier'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { Button, Row } from '../../ui/controls'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { useEarlier } from '../reports/use-earlier'

export function InspectionsScreen(): ReactNode {
  const go = useGo()
  const { inspections, calendar } = useView()
  const { showsAll, footer } = useEarlier()
  const all = useRemoteList(inspectionsRoute, {}, { enabled: showsAll })
  return (
    <Screen
      title="Inspections"
      actions={<Button label="New inspection" tone="sign" style={SHARE_ROW} onPress={() => go.to('New inspection')} />}
    >
      <List of={showsAll ? all : inspections} whenEmpty="No inspections recorded" ListFooterComponent={footer}>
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
