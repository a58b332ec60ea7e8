import { InspectionData } from '@venue-door/protocol'
import { type ReactNode, useState } from 'react'
import { useCalendar, useClient } from '../../session/client'
import { FormField, MomentField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Photos, PhotosField } from '../../ui/photos-field'
import { instantAsTyped, typedPastInstant } from '../../ui/typed'

export function NewInspectionScreen(): ReactNode {
  const client = useClient()
  const calendar = useCalendar()
  const [localId] = useState(() => client.newId())
  const form = useTypedForm(
    InspectionData.extend({ visitedAt: typedPastInstant(calendar, client.now), photos: Photos }),
    {
      visitedAt: instantAsTyped(calendar, client.now()),
      ...{ agency: '', officerName: '', purpose: '', outcome: '', photos: [] },
    },
  )
  const { control } = form
  return (
    <FormScreen
      title="New inspection"
      form={form}
      submitLabel="Save inspection"
      onSubmit={({ photos, ...data }) => client.submit({ localId, type: 'inspection.record', data, photos })}
    >
      <MomentField control={control} name="visitedAt" label="Visit" />
      <FormField control={control} name="agency" label="Agency" />
      <FormField control={control} name="officerName" label="Officer's name" />
      <FormField control={control} name="purpose" label="Purpose" />
      <FormField control={control} name="outcome" label="Outcome notes" multiline />
      <PhotosField control={control} name="photos" label="Photos (optional)" />
    </FormScreen>
  )
}
