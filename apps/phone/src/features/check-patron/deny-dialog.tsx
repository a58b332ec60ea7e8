import { LIMITS, USUAL_DENY_REASONS } from '@venue-door/protocol'
import { memo, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../ui/controls'
import { Dialog } from '../../ui/dialog'
import { Field } from '../../ui/fields'
import { layout } from '../../ui/theme'

interface Props {
  act(action: 'deny'): void
  disabled?: boolean
}

export const DenyButton = memo(function DenyButton({ act, disabled }: Props): ReactNode {
  return (
    <Button
      label="Deny"
      tone="stop"
      isDoorSize
      disabled={disabled}
      style={{ minWidth: 100 }}
      onPress={() => act('deny')}
    />
  )
})

export function DenyDialog({ onDeny, onClose }: { onDeny(reason: string): void; onClose(): void }): ReactNode {
  const [typed, setTyped] = useState('')
  return (
    <Dialog title="Why is entry denied?" onClose={onClose}>
      <View style={[layout.wrap, { gap: 12 }]}>
        {USUAL_DENY_REASONS.map((reason) => (
          <Button
            key={reason}
            label={reason}
            isDoorSize
            style={{ flexBasis: '45%', flexGrow: 1 }}
            onPress={() => onDeny(reason)}
          />
        ))}
      </View>
      <Field label="Another reason" maxLength={LIMITS.shortTextLength} value={typed} onChangeText={setTyped} />
      <Button label="Deny for this reason" tone="stop" disabled={!typed.trim()} onPress={() => onDeny(typed.trim())} />
    </Dialog>
  )
}
