import type { Guard } from '@venue-door/protocol'
import { type Calendar, formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useGo } from '../../navigation/routes'
import { useClient, useIsSupervisor, useMe, useView } from '../../session/client'
import { Banner, Button, Row } from '../../ui/controls'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors } from '../../ui/theme'
import { StatusBanners } from '../dashboard/status-banners'
import { concernsAbout } from './concerns'

export function describeDuty(calendar: Calendar, { onDuty, lastShiftEventAt, lastMatchScore }: Guard): string {
  if (!lastShiftEventAt) return 'No shifts yet'
  const match = lastMatchScore ? `Face match ${lastMatchScore}` : 'Confirmed by a supervisor'
  return `Clocked ${onDuty ? 'on' : 'off'} ${formatInstant(calendar, lastShiftEventAt)}\n${match}`
}

const rank = ({ askedSupervisorAt, onDuty, active }: Guard): number =>
  [askedSupervisorAt, onDuty, active, true].findIndex(Boolean)

export function GuardPortalScreen(): ReactNode {
  const client = useClient()
  const go = useGo()
  const me = useMe()
  const isSupervisor = useIsSupervisor()
  const { guards, calendar, night } = useView()
  const sorted = [...guards].sort((a, b) => rank(a) - rank(b) || a.displayName.localeCompare(b.displayName))
  const actions = isSupervisor && (
    <>
      <Button label="Register" style={SHARE_ROW} onPress={() => go.to('Guard register')} />
      <Button label="Invite a guard" tone="sign" style={SHARE_ROW} onPress={() => go.to('Guard form')} />
    </>
  )
  return (
    <Screen title="Guard Portal" actions={actions}>
      <StatusBanners />
      <List of={isSupervisor ? sorted : sorted.filter(({ active }) => active)} whenEmpty="No guards yet">
        {(guard) => (
          <>
            <Row
              title={guard.displayName}
              detail={describeDuty(calendar, guard)}
              end={
                <Text color={guard.onDuty && guard.active ? colors.clear : colors.quiet}>
                  {!guard.active ? 'Disabled' : guard.onDuty ? 'On duty' : 'Off duty'}
                </Text>
              }
              onPress={isSupervisor || guard.id === me.id ? () => go.to('Guard', { id: guard.id }) : undefined}
            />
            <Banner tone="caution">{isSupervisor && concernsAbout(guard, client.now(), night).join('. ')}</Banner>
          </>
        )}
      </List>
    </Screen>
  )
}
