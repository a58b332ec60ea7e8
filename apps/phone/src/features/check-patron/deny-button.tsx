import { LIMITS } from '@venue-door/protocol'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../ui/controls'
import { Dialog } from '../../ui/dialog'
import { Field } from '../../ui/fields'
import { layout } from '../../ui/theme'

const USUAL_REASONS = ['No ID', 'Underage', 'Intoxicated', 'Banned', 'ID not accepted', 'Behaviour']

export function DenyButton({ onDeny }: { onDeny(reason: string): void }): ReactNode {
  const [isAsking, setIsAsking] = useState(false)
  const [typed, setTyped] = useState('')
  function deny(reason: string): void {
    setIsAsking(false)
    onDeny(reason)
  }
  return (
    <>
      <Button label="Deny" tone="stop" isDoorSize style={{ minWidth: 100 }} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Dialog title="Why is entry denied?" onClose={() => setIsAsking(false)}>
          <View style={[layout.row, { flexWrap: 'wrap' }]}>
            {USUAL_REASONS.map((reason) => (
              <Button
                key={reason}
                label={reason}
                isDoorSize
                style={{ flexBasis: '45%', flexGrow: 1 }}
                onPress={() => deny(reason)}
              />
            ))}
          </View>
          <Field label="Another reason" maxLength={LIMITS.shortTextLength} value={typed} onChangeText={setTyped} />
          <Button
            label="Deny for this reason"
            tone="stop"
            disabled={!typed.trim()}
            onPress={() => deny(typed.trim())}
          />
        </Dialog>
      )}
    </>
  )
}
