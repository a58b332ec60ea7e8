import type { ReactNode } from 'react'
import { View } from 'react-native'
import { toasts } from '../../platform/toasts'
import { useClient, useClientState, useIsReadOnly, useView } from '../../session/client'
import { messageOf } from '../../session/use-action'
import { Button } from '../../ui/controls'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

/** Inside and capacity, +Entry and −Exit, and the number of unsent records. */
export function Counter(): ReactNode {
  const client = useClient()
  const { occupancy, capacity } = useView().venue
  const unsentCount = useClientState(({ sync }) => sync.unsentCount)
  const isReadOnly = useIsReadOnly()
  const count = (delta: 1 | -1): void =>
    void client
      .submit({ localId: client.newId(), type: 'counter.change', data: { delta } })
      .catch((failure) => toasts.showError(`Not counted: ${messageOf(failure)}`))
  const color = occupancy >= capacity ? colors.caution : undefined
  const button = { isDoorSize: true, disabled: isReadOnly, style: { minWidth: 84 } }
  return (
    <View
      style={[
        layout.row,
        { paddingHorizontal: 12, paddingVertical: 4, gap: 8, borderTopWidth: 1, borderColor: colors.rule },
      ]}
    >
      <Button {...button} label="−Exit" onPress={() => count(-1)} />
      <View style={[layout.fill, { alignItems: 'center' }]}>
        <Text kind="title" testID="occupancy" color={color}>
          {occupancy} / {capacity}
        </Text>
        <Text kind="quiet" color={color}>
          {color ? 'At capacity' : 'inside'} · {unsentCount} unsent
        </Text>
      </View>
      <Button {...button} label="+Entry" onPress={() => count(1)} />
    </View>
  )
}
