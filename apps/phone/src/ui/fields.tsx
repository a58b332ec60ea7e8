import { createContext, type ReactNode, useContext } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'
import { TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native'
import { Choices } from './controls'
import { Text } from './text'
import { colors, fonts, layout } from './theme'

type FieldProps = TextInputProps & { label: string; error?: string; highlight?: string }

export interface InForm<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>
  name: Path<Values>
  label: string
}

/** Each field leaves its label here by name, so that its form can say which ones need mending. */
export const LabelsContext = createContext<Map<string, string> | null>(null)

export function useFormField<Values extends FieldValues, Parsed>({ control, name, label }: InForm<Values, Parsed>) {
  useContext(LabelsContext)?.set(name, label)
  const { field, fieldState } = useController({ control, name })
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message }
}

export function Labelled({
  label,
  error,
  highlight,
  children,
}: Pick<FieldProps, 'label' | 'error' | 'highlight' | 'children'>): ReactNode {
  return (
    <View style={{ gap: 2 }}>
      <Text kind="quiet">{label}</Text>
      {children}
      {Boolean(error ?? highlight) && (
        <Text kind="quiet" color={error ? colors.stopInk : colors.caution}>
          {error ?? highlight}
        </Text>
      )}
    </View>
  )
}

export function Field({ label, error, highlight, ...input }: FieldProps): ReactNode {
  const borderColor = error ? colors.stopInk : highlight ? colors.caution : colors.rule
  const box = {
    minHeight: input.multiline ? 96 : 48,
    padding: 10,
    borderWidth: 2,
    borderColor,
    backgroundColor: colors.raised,
  }
  return (
    <Labelled label={label} error={error} highlight={highlight}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colors.quiet}
        textAlignVertical="top"
        {...input}
        style={[box, { color: colors.ink, fontFamily: fonts.regular, fontSize: 18 }]}
      />
    </Labelled>
  )
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  highlight,
  ...props
}: FieldProps & InForm<Values, Parsed>): ReactNode {
  const { value, onChange, error } = useFormField({ control, name, label: props.label })
  return (
    <Field {...props} value={value} onChangeText={onChange} error={error} highlight={value ? undefined : highlight} />
  )
}

export function DateField<Values extends FieldValues, Parsed>(props: FieldProps & InForm<Values, Parsed>): ReactNode {
  return <FormField placeholder="DD/MM/YYYY" keyboardType="numbers-and-punctuation" {...props} />
}

export function SideBySide({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  // With large text, half the width would cut off a date's year.
  if (useWindowDimensions().fontScale > 1.2)
    return (
      <>
        {children[0]}
        {children[1]}
      </>
    )
  return (
    <View style={[layout.row, { alignItems: 'flex-start' }]}>
      <View style={layout.fill}>{children[0]}</View>
      <View style={layout.fill}>{children[1]}</View>
    </View>
  )
}

/** For a `typedInstant`. `label` comes before "date" and "time". */
export function MomentField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
}: InForm<Values, Parsed>): ReactNode {
  const part = (which: string): InForm<Values, Parsed> => ({
    control,
    name: `${name}.${which}` as Path<Values>,
    label: `${label} ${which}`,
  })
  return (
    <SideBySide>
      <DateField {...part('date')} />
      <FormField {...part('time')} placeholder="HH:MM" keyboardType="numbers-and-punctuation" />
    </SideBySide>
  )
}

/** A field whose value is a list takes several choices. */
export function ChoiceField<Values extends FieldValues, Parsed>({
  choices,
  ...field
}: InForm<Values, Parsed> & { choices: Record<string, string> }): ReactNode {
  const { value, onChange, error } = useFormField(field)
  const chosen: string | string[] = value
  function choose(choice: string): void {
    if (!Array.isArray(chosen)) onChange(choice)
    else onChange(chosen.includes(choice) ? chosen.filter((other) => other !== choice) : [...chosen, choice])
  }
  return (
    <Labelled label={field.label} error={error}>
      <Choices label={field.label} choices={choices} chosen={chosen} onChoose={choose} />
    </Labelled>
  )
}
