import { type ReactNode, useEffect, useState } from 'react'
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useBrowserBack } from '../navigation/use-browser-back'
import { useAction } from '../session/use-action'
import { Banner, Button } from './controls'
import { Text } from './text'
import { colors, layout } from './theme'

const DOUBLE_TAP_MS = 400

/** Takes no taps at first: they would be the second half of a double tap meant for what was there before. */
export function AfterDoubleTap({ step, children }: { step?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {children}
      <Shield key={step} />
    </View>
  )
}

function Shield(): ReactNode {
  const [isUp, setIsUp] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS)
    return () => {
      clearTimeout(timer)
      // For a card that is hidden, and then shown again.
      setIsUp(true)
    }
  }, [])
  // Phones drop a view that has nothing but a position, unless told not to.
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />
}

interface DialogProps {
  title: string
  closeLabel?: string
  onClose(): void
  /** While something typed would be lost, only the dialog's own button closes it. */
  isHeldOpen?: boolean
  children: ReactNode
}

export function Dialog({ title, closeLabel = 'Go back', onClose, isHeldOpen, children }: DialogProps): ReactNode {
  const dismiss = (): void => void (isHeldOpen || onClose())
  useBrowserBack(dismiss)
  const sheet = { flexGrow: 0, maxWidth: 520, backgroundColor: colors.ground, borderWidth: 1, borderColor: colors.rule }
  return (
    <Modal transparent aria-label={title} onRequestClose={dismiss}>
      <SafeAreaView style={[layout.fill, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, { justifyContent: 'center' }]}>
          {/* It takes the first focus, so that a second press of Enter lands on no button. */}
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={[layout.column, sheet]}>
            <AfterDoubleTap>
              <View style={layout.stack}>
                <Text role="heading" kind="title">
                  {title}
                </Text>
                {children}
                <Button label={closeLabel} isDoorSize onPress={onClose} />
              </View>
            </AfterDoubleTap>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Modal>
  )
}

interface ConfirmProps {
  title: string
  detail: string
  action: string
  onConfirm(): Promise<unknown>
}

export function ConfirmDialog({
  title,
  detail,
  action,
  onConfirm,
  onClose,
}: ConfirmProps & { onClose(): void }): ReactNode {
  const { run, isBusy, error } = useAction()
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{detail}</Text>
      <Banner tone="stop">{error}</Banner>
      <Button
        label={action}
        tone="stop"
        isDoorSize
        disabled={isBusy}
        onPress={() => run(() => onConfirm().then(onClose))}
      />
    </Dialog>
  )
}

type OpenerProps = Omit<Parameters<typeof Button>[0], 'onPress'>

/** A button, and the dialog that it opens. */
export function DialogButton({
  children,
  ...button
}: OpenerProps & { children(close: () => void): ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Button {...button} onPress={() => setIsOpen(true)} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  )
}

export function ConfirmButton({ label, ...confirm }: ConfirmProps & { label: string }): ReactNode {
  return <DialogButton label={label}>{(close) => <ConfirmDialog {...confirm} onClose={close} />}</DialogButton>
}
