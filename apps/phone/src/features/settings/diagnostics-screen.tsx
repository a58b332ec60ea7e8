import { phoneName } from '@venue-door/protocol/routes/devices'
import { type ErrorReport, errorReportsRoute } from '@venue-door/protocol/routes/diagnostics'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { version } from '../../../package.json'
import { useCalendar, useClient, useClientState, useIsSupervisor } from '../../session/client'
import { useAction } from '../../session/use-action'
import { useRemoteList } from '../../session/use-remote'
import { Button, Row, Section } from '../../ui/controls'
import { Facts } from '../../ui/facts'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { layout } from '../../ui/theme'

const KINDS: Record<ErrorReport['kind'], string> = {
  crash: 'Crash',
  text_recognition: 'Text recognition failed',
  sync: 'Sync failed',
  upload: 'Upload failed',
  storage: 'Storage failed',
  camera: 'Camera failed',
}

export function DiagnosticsScreen(): ReactNode {
  const client = useClient()
  const calendar = useCalendar()
  const { serverUrl, sync } = useClientState((state) => state)
  const isSupervisor = useIsSupervisor()
  const reports = useRemoteList(errorReportsRoute, {}, { enabled: isSupervisor })
  const { run, isBusy } = useAction()
  const facts = {
    Server: `${serverUrl} (${sync.connection})`,
    'Last sync': sync.syncedAt ? formatInstant(calendar, sync.syncedAt) : 'Never',
    Waiting: `${sync.unsentCount} records, ${sync.pendingPhotoCount} photos`,
    'This phone': `${phoneName({ id: client.deviceId, doorName: '' })}, app ${version}`,
  }
  const header = (
    <View style={layout.stack}>
      <Facts facts={facts} />
      <Section title="Error reports" />
    </View>
  )
  const syncNow = (): Promise<void> => run(() => client.syncNow().then(() => isSupervisor && reports.reload()))
  return (
    <Screen
      title="Diagnostics"
      actions={<Button label="Sync now" disabled={isBusy} style={SHARE_ROW} onPress={syncNow} />}
    >
      <List
        of={reports}
        ListHeaderComponent={header}
        whenEmpty={isSupervisor ? 'No errors in the last 30 days' : 'Supervisors see error reports here'}
      >
        {({ kind, errorName, code, at, deviceId, platform, appVersion, frames }) => (
          <Row
            title={`${KINDS[kind]}: ${code ?? errorName}`}
            detail={`${formatInstant(calendar, at)} · ${phoneName({ id: deviceId, doorName: '' })} · ${platform} ${appVersion}\n${frames.map(({ line, column }) => `${line}:${column}`).join(' ')}`}
          />
        )}
      </List>
    </Screen>
  )
}
