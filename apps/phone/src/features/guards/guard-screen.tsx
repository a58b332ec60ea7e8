import type { Guard } from '@venue-door/protocol'
import { shiftsRoute } from '@venue-door/protocol/routes/shifts'
import { formatDate } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Routes } from '../../navigation/routes'
import { useClient, useIsSupervisor, useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { Banner, Section } from '../../ui/controls'
import { Facts } from '../../ui/facts'
import { StoredPhoto } from '../../ui/photo'
import { List, Screen } from '../../ui/screen'
import { layout } from '../../ui/theme'
import { ShiftRows } from '../shifts/shift-rows'
import { concernsAbout } from './concerns'
import { GuardActions } from './guard-actions'
import { describeDuty } from './guard-portal-screen'

function describeFace({ faceRefPaths, faceConsent }: Guard): string {
  if (faceRefPaths.length > 0) return 'Enrolled'
  return faceConsent === 'declined' ? 'Declined: a supervisor confirms attendance' : 'Not enrolled'
}

export function GuardScreen({ id }: Routes['Guard']): ReactNode {
  const client = useClient()
  const { guards, calendar, night } = useView()
  const isSupervisor = useIsSupervisor()
  const shifts = useRemoteList(shiftsRoute, { guardId: id })
  const guard = guards.find((other) => other.id === id)
  if (!guard) return null
  const facts = {
    Role: (guard.role === 'supervisor' ? 'Supervisor' : 'Guard') + (guard.active ? '' : ', disabled'),
    Duty: describeDuty(calendar, guard),
    Licence: [guard.licenceNo, guard.licenceExpiry && `expires ${formatDate(guard.licenceExpiry)}`]
      .filter(Boolean)
      .join(', '),
    Firm: guard.securityFirm,
    'Number worn': guard.numberWorn,
    Face: describeFace(guard),
  }
  const header = (
    <View style={layout.stack}>
      <Banner tone="caution">{isSupervisor && concernsAbout(guard, client.now(), night).join('. ')}</Banner>
      {isSupervisor && <GuardActions guard={guard} />}
      <Facts facts={facts} />
      <View style={layout.row}>
        {guard.faceRefPaths.map((path) => (
          <StoredPhoto key={path} path={path} label="Reference photo" style={{ flex: 1, height: 100 }} />
        ))}
      </View>
      <Section title="Shifts" />
    </View>
  )
  return (
    <Screen title={guard.displayName}>
      <List of={shifts} keyOf={({ on }) => on.id} ListHeaderComponent={header} whenEmpty="No shifts yet">
        {(shift) => <ShiftRows shift={shift} />}
      </List>
    </Screen>
  )
}
