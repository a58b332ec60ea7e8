import { INCIDENT_LABELS, type Incident } from '@venue-door/protocol'
import { incidentsRoute } from '@venue-door/protocol/routes/earlier'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { useMe, useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { Button, Row } from '../../ui/controls'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors } from '../../ui/theme'
import { useEarlier } from '../reports/use-earlier'
import { awaitsSignOff } from './sign-off'

export const incidentTitle = ({ number, kind }: Incident): string =>
  `${number === null ? 'Unsent' : `No. ${number}`}: ${INCIDENT_LABELS[kind]}`

export function IncidentsScreen(): ReactNode {
  const go = useGo()
  const me = useMe()
  const { incidents, calendar } = useView()
  const { showsAll, footer } = useEarlier()
  const all = useRemoteList(incidentsRoute, {}, { enabled: showsAll })
  return (
    <Screen
      title="Incidents"
      actions={<Button label="New incident" tone="sign" style={SHARE_ROW} onPress={() => go.to('New incident')} />}
    >
      <List of={showsAll ? all : incidents} whenEmpty="No incidents recorded" ListFooterComponent={footer}>
        {(incident) => (
          <Row
            title={incidentTitle(incident)}
            detail={`${formatInstant(calendar, incident.happenedAt)} · ${incident.place}`}
            end={awaitsSignOff(incident, me.id) && <Text color={colors.caution}>To sign</Text>}
            onPress={() => go.to('Incident', { id: incident.id })}
          />
        )}
      </List>
    </Screen>
  )
}
