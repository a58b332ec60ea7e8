import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { FlatList } from 'react-native'
import { useGo } from '../../navigation/routes'
import { guardName, useClient, useClientState, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button, Row } from '../../ui/controls'
import { Empty, Screen } from '../../ui/screen'

export function NeedsAttentionScreen(): ReactNode {
  const client = useClient()
  const view = useView()
  const items = useClientState(({ attention }) => attention)
  const { run, isBusy, error } = useAction()
  return (
    <Screen title="Needs attention" onBack={useGo().goBack}>
      <Banner tone="stop">{error}</Banner>
      <FlatList
        data={items}
        keyExtractor={({ localId }) => localId}
        ListEmptyComponent={<Empty>Nothing needs attention</Empty>}
        renderItem={({ item }) => (
          <Row
            title={item.message}
            detail={`Kept on this phone. ${guardName(view, item.authorId)}, ${formatInstant(view.calendar, item.at)}`}
            end={<Button label="Try again" disabled={isBusy} onPress={() => run(() => client.retry(item.localId))} />}
          />
        )}
      />
    </Screen>
  )
}
