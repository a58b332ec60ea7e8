import { CorrectionReason } from '@venue-door/protocol'
import { correctBanRoute } from '@venue-door/protocol/routes/bans'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import type { Routes } from '../../navigation/routes'
import { useClient, useView } from '../../session/client'
import { DateField, FormField, SideBySide } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { dateAsTyped, OptionalDate, RequiredDate } from '../../ui/typed'
import { BanFields, BanFieldsForm, type TypedBan } from './ban-fields'

const CorrectionForm = BanFieldsForm.extend({ startsAt: RequiredDate, endsAt: OptionalDate, reason: CorrectionReason })

export function CorrectBanScreen({ id }: Routes['Correct ban']): ReactNode {
  const client = useClient()
  const ban = useView().bans.find((other) => other.id === id)
  const dates = {
    patronDob: dateAsTyped(ban?.patronDob),
    startsAt: dateAsTyped(ban?.startsAt),
    endsAt: dateAsTyped(ban?.endsAt),
  }
  const form = useTypedForm(CorrectionForm, { ...ban, ...dates, idNumber: ban?.idNumber ?? '', reason: '' })
  const { control } = form
  return (
    <FormScreen
      title="Correct details"
      form={form}
      submitLabel="Save correction"
      onSubmit={(body) => client.call(correctBanRoute, { params: { id }, body })}
    >
      <BanFields control={control as unknown as Control<TypedBan>} />
      <SideBySide>
        <DateField control={control} name="startsAt" label="First day" />
        <DateField control={control} name="endsAt" label="Last day" placeholder="No end" />
      </SideBySide>
      <FormField control={control} name="reason" label="Why it is being corrected" />
    </FormScreen>
  )
}
