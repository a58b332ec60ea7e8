import type { Guard } from '@venue-door/protocol'
import { confirmShiftEventRoute } from '@venue-door/protocol/routes/shifts'
import type { ReactNode } from 'react'
import { useCalendar, useClient } from '../../session/client'
import { FormField, MomentField } from '../../ui/fields'
import { FormDialog, useTypedForm } from '../../ui/form'
import { Text } from '../../ui/text'
import { instantAsTyped, typedInstant } from '../../ui/typed'

export function ConfirmShiftDialog({ guard, onClose }: { guard: Guard; onClose(): void }): ReactNode {
  const client = useClient()
  const calendar = useCalendar()
  const { id, displayName, onDuty, askedSupervisorAt, lastShiftEventAt } = guard
  const type = onDuty ? 'off' : 'on'
  const asked = instantAsTyped(calendar, askedSupervisorAt ?? lastShiftEventAt ?? client.now())
  const form = useTypedForm(confirmShiftEventRoute.body.extend({ at: typedInstant(calendar) }), {
    type,
    note: '',
    // Only the supervisor knows when a guard who forgot really left.
    at: askedSupervisorAt ? asked : { ...asked, time: '' },
  })
  const isRetimed = Boolean(form.formState.dirtyFields.at)
  return (
    <FormDialog
      title={`Clock ${displayName} ${type}`}
      form={form}
      submitLabel={`Clock ${type}`}
      onSubmit={({ at, ...body }) =>
        client.call(confirmShiftEventRoute, { params: { id }, body: isRetimed ? { ...body, at } : body })
      }
      onClose={onClose}
    >
      <Text>It is stored with a match score of 0, your name and your note.</Text>
      <MomentField control={form.control} name="at" label={onDuty ? 'Finish' : 'Start'} />
      <FormField control={form.control} name="note" label="Note" />
    </FormDialog>
  )
}
