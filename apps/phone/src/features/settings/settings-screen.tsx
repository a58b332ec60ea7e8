import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useClient, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button, Row } from '../../ui/controls'
import { Screen } from '../../ui/screen'

export function SettingsScreen(): ReactNode {
  const client = useClient()
  const { venue } = useView()
  const { run, error } = useAction()
  return (
    <Screen title="Settings">
      <ScrollView>
        <Row title={venue.name} detail={`${venue.state} · ${venue.timeZone}`} />
        <Row title={String(venue.minAge)} detail="Minimum age" />
        <Row title={String(venue.capacity)} detail="Capacity" />
        <Banner>
          Signing out keeps unsent records on this phone, and still sends them. Signing in needs a connection.
        </Banner>
        <Banner tone="stop">{error}</Banner>
        <Button label="Sign out" isDoorSize onPress={() => run(() => client.signOut())} style={{ margin: 12 }} />
      </ScrollView>
    </Screen>
  )
}
