import type { PatronEntry } from '@venue-door/protocol'
import { correctEntryRoute } from '@venue-door/protocol/routes/entries'
import type { ReactNode } from 'react'
import { useClient } from '../../session/client'
import { ChoiceField, DateField, FormField, SideBySide } from '../../ui/fields'
import { FormDialog, useTypedForm } from '../../ui/form'
import { dateAsTyped, OptionalDate } from '../../ui/typed'

const CorrectionForm = correctEntryRoute.body.extend({ dob: OptionalDate, idExpiry: OptionalDate })

export function CorrectEntryDialog({ entry, onClose }: { entry: PatronEntry; onClose(): void }): ReactNode {
  const client = useClient()
  const { id, dob, idExpiry, denyReason } = entry
  const form = useTypedForm(CorrectionForm, {
    ...entry,
    dob: dateAsTyped(dob),
    idExpiry: dateAsTyped(idExpiry),
    denyReason: denyReason ?? '',
    reason: '',
  })
  const { control } = form
  return (
    <FormDialog
      title="Correct this entry"
      form={form}
      submitLabel="Save correction"
      onSubmit={(body) => client.call(correctEntryRoute, { params: { id }, body })}
      onClose={onClose}
    >
      <FormField control={control} name="fullName" label="Name" />
      <SideBySide>
        <DateField control={control} name="dob" label="Date of birth" />
        <DateField control={control} name="idExpiry" label="Expiry" />
      </SideBySide>
      <FormField control={control} name="idNumber" label="ID number" autoCapitalize="characters" />
      <ChoiceField
        control={control}
        name="gender"
        label="Gender"
        choices={{ F: 'F', M: 'M', X: 'X', unknown: 'Unknown' }}
      />
      <ChoiceField
        control={control}
        name="outcome"
        label="Outcome"
        choices={{ allowed: 'Allowed', denied: 'Denied' }}
      />
      {form.watch('outcome') === 'denied' && (
        <FormField control={control} name="denyReason" label="Reason for denial" />
      )}
      <FormField control={control} name="reason" label="Why it is being corrected" />
    </FormDialog>
  )
}
