import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { z } from 'zod'
import { FormField } from './fields'
import { FormDialog, useTypedForm } from './form'
import { Text } from './text'

interface PromptProps<Value>
  extends Pick<TextInputProps, 'inputMode' | 'multiline' | 'secureTextEntry' | 'defaultValue'> {
  title: string
  detail?: string
  label: string
  schema: z.ZodType<Value, string>
  submitLabel: string
  onSubmit(value: Value): Promise<unknown>
  onClose(): void
}

/** A dialog that asks for one value. */
export function Prompt<Value>({
  title,
  detail,
  schema,
  submitLabel,
  onSubmit,
  onClose,
  defaultValue = '',
  ...field
}: PromptProps<Value>): ReactNode {
  const form = useTypedForm(z.object({ value: schema }) as z.ZodType<{ value: Value }, { value: string }>, {
    value: defaultValue,
  })
  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={({ value }) => onSubmit(value)}
      onClose={onClose}
    >
      {detail && <Text>{detail}</Text>}
      <FormField {...field} control={form.control} name="value" autoFocus />
    </FormDialog>
  )
}
