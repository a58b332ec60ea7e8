import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native'
import { Text } from './text'
import { colors, layout, type Tone, tones } from './theme'

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 48,
    minWidth: 48,
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: 2,
  },
  doorSize: { minHeight: 64, minWidth: 64 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.35 },
  label: { flexShrink: 1, textAlign: 'center' },
})

interface ButtonProps {
  label: string
  onPress(): void
  tone?: Tone
  icon?: LucideIcon
  hidesLabel?: boolean
  isDoorSize?: boolean
  /** Makes it one of a set of choices. */
  choice?: { role: 'radio' | 'checkbox'; isChosen: boolean }
  disabled?: boolean
  style?: ViewStyle
}

export function Button({
  label,
  onPress,
  tone = 'plain',
  icon: Icon,
  hidesLabel,
  isDoorSize,
  choice,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const { ground, ink } = tones[choice?.isChosen ? 'sign' : tone]
  const shape = [styles.button, isDoorSize && styles.doorSize, { backgroundColor: ground }]
  return (
    <Pressable
      role={choice?.role ?? 'button'}
      aria-checked={choice?.isChosen}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [shape, pressed && styles.pressed, disabled && styles.disabled, style]}
    >
      {Icon && <Icon color={ink} size={24} />}
      {!hidesLabel && (
        <Text kind="strong" color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Pressable>
  )
}

interface RowProps {
  lead?: ReactNode
  title: string
  detail?: string
  end?: ReactNode
  onPress?(): void
}

export function Row({ lead, title, detail, end, onPress }: RowProps): ReactNode {
  const shape = [layout.row, layout.ruled, { minHeight: 60, paddingHorizontal: 12, paddingVertical: 8 }]
  const content = (
    <>
      {lead}
      <View style={layout.fill}>
        <Text kind="strong">{title}</Text>
        {detail ? <Text kind="quiet">{detail}</Text> : null}
      </View>
      {end}
    </>
  )
  if (!onPress) return <View style={shape}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [shape, pressed && { backgroundColor: colors.raised }]}
    >
      {content}
      <ChevronRight color={colors.quiet} size={20} />
    </Pressable>
  )
}

export function Banner({
  tone = 'plain',
  children,
}: {
  tone?: Tone
  children: string | null | false | undefined
}): ReactNode {
  if (!children) return null
  return (
    <Text
      role="alert"
      color={tones[tone].ink}
      style={{ backgroundColor: tones[tone].ground, paddingHorizontal: 12, paddingVertical: 6 }}
    >
      {children}
    </Text>
  )
}

interface ChoicesProps<Value extends string> {
  label: string
  choices: Partial<Record<Value, string>>
  /** A list lets several be chosen. */
  chosen: Value | readonly Value[] | undefined
  onChoose: (value: NoInfer<Value>) => void
}

export function Choices<Value extends string>({ label, choices, chosen, onChoose }: ChoicesProps<Value>): ReactNode {
  const isMultiple = Array.isArray(chosen)
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={[layout.wrap, { gap: 4 }]}>
      {(Object.entries(choices) as [Value, string][]).map(([value, words]) => (
        <Button
          key={value}
          label={words}
          choice={{
            role: isMultiple ? 'checkbox' : 'radio',
            isChosen: isMultiple ? chosen.includes(value) : value === chosen,
          }}
          style={{ flexGrow: 1, maxWidth: '100%', paddingHorizontal: 6 }}
          onPress={() => onChoose(value)}
        />
      ))}
    </View>
  )
}

export function Section({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} kind="strong" color={colors.sign} style={{ paddingTop: 8 }}>
      {title}
    </Text>
  )
}
