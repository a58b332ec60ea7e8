import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useClient, useClientState, useIsReadOnly, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

/** Inside and capacity, +Entry and −Exit, and the number of unsent records. */
export function Counter({ isDoorSize }: { isDoorSize?: boolean }): ReactNode {
  const client = useClient()
  const { occupancy, capacity } = useView().venue
  const unsentCount = useClientState(({ sync }) => sync.unsentCount)
  const isReadOnly = useIsReadOnly()
  const { run, error } = useAction()
  // Saving starts outside `run`, so that quick taps for a group all count.
  const count = (delta: 1 | -1): void =>
    void client
      .submit({ localId: client.newId(), type: 'counter.change', data: { delta } })
      .catch((failure) => run(() => Promise.reject(failure)))
  const isFull = occupancy >= capacity
  return (
    <View style={layout.ruled}>
      <View style={[layout.row, { paddingHorizontal: 12, paddingVertical: 6, gap: 8 }]}>
        <Button
          label="−Exit"
          isDoorSize={isDoorSize}
          disabled={isReadOnly}
          onPress={() => count(-1)}
          style={{ minWidth: 84 }}
        />
        <View style={[layout.fill, { alignItems: 'center' }]}>
          <Text kind="title" testID="occupancy" color={isFull ? colors.caution : undefined}>
            {occupancy} / {capacity}
          </Text>
          <Text kind="quiet" color={isFull ? colors.caution : undefined}>
            {isFull ? 'At capacity' : 'inside'} · {unsentCount} unsent
          </Text>
        </View>
        <Button
          label="+Entry"
          isDoorSize={isDoorSize}
          disabled={isReadOnly}
          onPress={() => count(1)}
          style={{ minWidth: 84 }}
        />
      </View>
      <Banner tone="stop">{error}</Banner>
    </View>
  )
}
