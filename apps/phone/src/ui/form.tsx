import { zodResolver } from '@hookform/resolvers/zod'
import { Refusal } from '@venue-door/protocol'
import { type ReactNode, useContext, useEffect, useState } from 'react'
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  type UseFormReturn,
  useForm,
  useFormState,
} from 'react-hook-form'
import type { z } from 'zod'
import { GoContext } from '../navigation/routes'
import { system } from '../platform/system'
import { useIsReadOnly } from '../session/client'
import { useAction } from '../session/use-action'
import { Banner, Button } from './controls'
import { Dialog } from './dialog'
import { LabelsContext } from './fields'
import { Screen, Scroll, SHARE_ROW } from './screen'

export function useTypedForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema as never) as never, defaultValues })
}

interface FormProps<Typed extends FieldValues, Parsed> {
  title: string
  form: UseFormReturn<Typed, unknown, Parsed>
  submitLabel: string
  /** The form closes after it, unless it resolves to `'stay'`. */
  onSubmit(values: Parsed): Promise<unknown>
  children: ReactNode
}

/** A refusal that names a field is shown beside that field, and what was typed stays. */
function useSubmission<Typed extends FieldValues, Parsed>(
  { form, onSubmit }: FormProps<Typed, Parsed>,
  onDone: () => void,
) {
  const [labels] = useState(() => new Map<string, string>())
  const { run, isBusy, error } = useAction()
  const { errors, isDirty } = useFormState({ control: form.control })
  async function send(values: Parsed): Promise<void> {
    try {
      if ((await onSubmit(values)) !== 'stay') onDone()
    } catch (failure) {
      const field =
        failure instanceof Refusal && [failure.field, `${failure.field}.time`].find((name) => labels.has(name ?? ''))
      if (!field) throw failure
      form.setError(field as Path<Typed>, { message: failure.message })
    }
  }
  const atFault = [...labels].filter(([name]) => get(errors, `${name}.message`)).map(([, label]) => label)
  return {
    labels,
    isBusy,
    isDirty,
    problem: atFault.length > 0 ? `Check: ${atFault.join(', ')}` : error,
    submit: () => void run(form.handleSubmit(send)),
  }
}

export function FormScreen<Typed extends FieldValues, Parsed>({
  onBack,
  ...props
}: FormProps<Typed, Parsed> & { onBack?(): void }): ReactNode {
  const go = useContext(GoContext)
  const [leaving, setLeaving] = useState<{ leave(): void } | null>(null)
  function leaveBy(leave: (() => void) | null | undefined): void {
    go?.guardLeaving(null)
    leave?.()
  }
  const { labels, isBusy, isDirty, problem, submit } = useSubmission(props, () => leaveBy(go?.back))
  useEffect(() => {
    go?.guardLeaving(isDirty ? (leave) => setLeaving({ leave }) : null)
    return () => go?.guardLeaving(null)
  }, [go, isDirty])
  useEffect(() => (isDirty ? system.askBeforeUnload() : undefined), [isDirty])
  const isReadOnly = useIsReadOnly() && go !== null
  return (
    <Screen
      title={props.title}
      onBack={onBack}
      actions={
        <Button label={props.submitLabel} tone="sign" isDoorSize disabled={isBusy} style={SHARE_ROW} onPress={submit} />
      }
    >
      <Scroll>
        <LabelsContext value={labels}>{props.children}</LabelsContext>
      </Scroll>
      <Banner tone="stop">{isReadOnly ? 'Read-only: nothing can be saved until you sign in again' : problem}</Banner>
      {leaving && (
        <Dialog title="Discard what you entered?" closeLabel="Keep editing" onClose={() => setLeaving(null)}>
          <Button label="Discard" tone="stop" isDoorSize onPress={() => leaveBy(leaving.leave)} />
        </Dialog>
      )}
    </Screen>
  )
}

export function FormDialog<Typed extends FieldValues, Parsed>({
  onClose,
  ...props
}: FormProps<Typed, Parsed> & { onClose(): void }): ReactNode {
  const { labels, isBusy, isDirty, problem, submit } = useSubmission(props, onClose)
  return (
    <Dialog title={props.title} closeLabel="Cancel" isHeldOpen={isDirty} onClose={onClose}>
      <LabelsContext value={labels}>{props.children}</LabelsContext>
      <Banner tone="stop">{problem}</Banner>
      <Button label={props.submitLabel} tone="sign" isDoorSize disabled={isBusy} onPress={submit} />
    </Dialog>
  )
}
