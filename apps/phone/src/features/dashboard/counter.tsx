import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { toasts } from '../../platform/toasts'
import { useClient, useIsReadOnly, useStateAfterFrame } from '../../session/client'
import { messageOf } from '../../session/use-action'
import { Button } from '../../ui/controls'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

const CountButton = memo(function CountButton({ label, delta }: { label: string; delta: 1 | -1 }): ReactNode {
  const client = useClient()
  const count = (): void =>
    void client
      .submit({ localId: client.newId(), type: 'counter.change', data: { delta } })
      .catch((failure) => toasts.showError(`Not counted: ${messageOf(failure)}`))
  return <Button label={label} isDoorSize disabled={useIsReadOnly()} style={{ minWidth: 84 }} onPress={count} />
})

/** Inside and capacity, +Entry and −Exit, and the number of unsent records. */
export function Counter(): ReactNode {
  const {
    view,
    sync: { unsentCount },
  } = useStateAfterFrame()
  if (!view) return null
  const { occupancy, capacity } = view.venue
  const color = occupancy >= capacity ? colors.caution : undefined

  return (
    <View
      style={[
        layout.row,
        { paddingHorizontal: 12, paddingVertical: 4, gap: 8, borderTopWidth: 1, borderColor: colors.rule },
      ]}
    >
      <CountButton label="−Exit" delta={-1} />
      <View style={[layout.fill, { alignItems: 'center' }]}>
        <Text kind="title" testID="occupancy" color={color}>
          {occupancy} / {capacity}
        </Text>
        <Text kind="quiet" color={color} style={{ textAlign: 'center' }}>
          {color ? 'At capacity' : 'inside'} · {unsentCount} unsent
        </Text>
      </View>
      <CountButton label="+Entry" delta={1} />
    </View>
  )
}
