import { parseTypedDate } from '@venue-door/id-reader'
import type { ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { TextInput, type TextInputProps, View } from 'react-native'
import { z } from 'zod'
import { Button } from './controls'
import { Text } from './text'
import { colors, fonts, layout } from './theme'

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

export const DATE_HINT = 'Type a real date, like 29/07/1983'
export const OptionalDate = z
  .string()
  .trim()
  .refine((typed) => !typed || parseTypedDate(typed), DATE_HINT)
  .transform(parseTypedDate)

export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  choices,
}: {
  control: Control<Values, unknown, Parsed>
  name: Path<Values>
  label: string
  choices: Record<string, string>
}): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <View style={{ gap: 2 }}>
      <Text kind="quiet">{label}</Text>
      <View style={[layout.row, { flexWrap: 'wrap', gap: 4 }]}>
        {Object.entries(choices).map(([value, words]) => (
          <Button
            key={value}
            label={words}
            tone={value === field.value ? 'sign' : 'plain'}
            style={{ flexGrow: 1 }}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
      {fieldState.error && (
        <Text kind="quiet" color={colors.stopInk}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  )
}
