import type { ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { TextInput, type TextInputProps, View } from 'react-native'
import { Text } from './text'
import { colors, fonts } from './theme'

type FieldProps = TextInputProps & { label: string; error?: string; highlight?: string }

export function Field({ label, error, highlight, ...input }: FieldProps): ReactNode {
  const accent = error ? colors.stopInk : highlight ? colors.caution : null
  const box = {
    minHeight: 48,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: accent ?? colors.rule,
    backgroundColor: colors.raised,
  }
  return (
    <View style={{ gap: 2 }}>
      <Text kind="quiet">{label}</Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.quiet}
        {...input}
        style={[box, { color: colors.ink, fontFamily: fonts.regular, fontSize: 18 }]}
      />
      {accent && (
        <Text kind="quiet" color={accent}>
          {error ?? highlight}
        </Text>
      )}
    </View>
  )
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  highlight,
  ...props
}: FieldProps & { control: Control<Values, unknown, Parsed>; name: Path<Values> }): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      highlight={field.value ? undefined : highlight}
    />
  )
}
