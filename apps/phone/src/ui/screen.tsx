import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { type ReactNode, useEffect, useState } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from './controls'
import { Text } from './text'
import { colors, layout } from './theme'

export function Screen({
  title,
  onBack,
  children,
}: {
  title?: string
  onBack?(): void
  children: ReactNode
}): ReactNode {
  return (
    <SafeAreaView
      edges={onBack ? undefined : ['top', 'left', 'right']}
      style={[layout.fill, { backgroundColor: colors.ground }]}
    >
      {title && (
        <View
          style={[
            layout.row,
            { backgroundColor: colors.sign, minHeight: 56, gap: 0, paddingHorizontal: onBack ? 0 : 12 },
          ]}
        >
          {onBack && <Button label="Back" icon={ArrowLeft} hidesLabel tone="sign" onPress={onBack} />}
          <Text role="heading" kind="title" color={colors.ground} numberOfLines={1}>
            {title}
          </Text>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.column]}>
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

export function Scroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
      {children}
    </ScrollView>
  )
}

export function Empty({ children }: { children: string }): ReactNode {
  return (
    <Text color={colors.quiet} style={{ padding: 32, textAlign: 'center' }}>
      {children}
    </Text>
  )
}

const DOUBLE_TAP_MS = 400

/** Takes no taps at first: they would be the second half of a double tap meant for what was there before. */
export function AfterDoubleTap({ children }: { children: ReactNode }): ReactNode {
  const [isArmed, setIsArmed] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return (
    <View>
      <View style={layout.stack}>{children}</View>
      {!isArmed && <View style={{ position: 'absolute', inset: 0 }} />}
    </View>
  )
}

export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string
  onClose(): void
  children: ReactNode
}): ReactNode {
  return (
    <Modal transparent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.fill, { backgroundColor: colors.scrim, justifyContent: 'center' }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[
            layout.column,
            { flexGrow: 0, backgroundColor: colors.ground, borderWidth: 1, borderColor: colors.rule },
          ]}
        >
          <AfterDoubleTap>
            <Text role="heading" kind="title">
              {title}
            </Text>
            {children}
            <Button label="Go back" isDoorSize onPress={onClose} />
          </AfterDoubleTap>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}
