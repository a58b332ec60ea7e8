import { parseTypedDate } from '@venue-door/id-reader'
import { BanKind, LIMITS, Refusal } from '@venue-door/protocol'
import { addMonths, localDate } from '@venue-door/rules'
import { type ReactNode, useEffect, useState } from 'react'
import type { Control } from 'react-hook-form'
import { z } from 'zod'
import type { Routes } from '../../navigation/routes'
import { toasts } from '../../platform/toasts'
import { useClient, useView } from '../../session/client'
import { ChoiceField, DateField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { FormPhoto, Photos, PhotosField } from '../../ui/photos-field'
import { dateAsTyped } from '../../ui/typed'
import { BanFields, BanFieldsForm, type TypedBan } from './ban-fields'

const KINDS = { ban: 'Ban request', warning: 'Warning' }
const LENGTHS = { 1: '1 month', 3: '3 months', 6: '6 months', 12: '12 months', date: 'Until a date', none: 'No end' }
const NewBanForm = BanFieldsForm.extend({
  kind: BanKind,
  photos: Photos.refine(({ length }) => length > 0, 'Add at least one photo'),
  length: z.string('Choose a length'),
  lastDay: z.string().transform(parseTypedDate),
})

export function NewBanScreen({ patron, description = '' }: Routes['New ban']): ReactNode {
  const client = useClient()
  const { venue, calendar, night } = useView()
  const [localId] = useState(() => client.newId())
  const form = useTypedForm(NewBanForm, {
    ...{ patronName: patron?.fullName ?? '', patronDob: dateAsTyped(patron?.dob), idNumber: patron?.idNumber ?? '' },
    ...{ kind: 'ban', photos: [], description, club: venue.name, state: venue.state, lastDay: '' },
  })
  const { control, getValues, setValue } = form
  useEffect(() => {
    const loading = (patron?.photos ?? []).map((photo) =>
      typeof photo === 'string' ? client.loadPhoto(photo, 'full') : photo,
    )
    void Promise.all(loading).then((copies) =>
      setValue(
        'photos',
        [...copies.flatMap((jpeg) => (jpeg ? new FormPhoto(() => jpeg) : [])), ...getValues('photos')].slice(
          0,
          LIMITS.photosPerRecord,
        ),
      ),
    )
  }, [client, patron, getValues, setValue])

  async function submit({ length, lastDay, photos, ...details }: z.output<typeof NewBanForm>): Promise<void> {
    const today = localDate(calendar, client.now())
    if (length === 'date' && (!lastDay || lastDay < night))
      throw new Refusal('invalid', 'Type tonight or a later date', 'lastDay')
    const endsAt = length === 'none' ? null : length === 'date' ? lastDay : addMonths(today, Number(length))
    // After midnight, a ban for the rest of the night ends on yesterday's date.
    const startsAt = endsAt && endsAt < today ? endsAt : today
    await client.submit({
      localId,
      type: 'ban.raise',
      photos,
      data: { ...details, startsAt, endsAt, photoCount: photos.length },
    })
    toasts.show(`${KINDS[details.kind]} saved`)
  }
  return (
    <FormScreen title="Ban or warning" form={form} submitLabel="Submit" onSubmit={submit}>
      <ChoiceField control={control} name="kind" label="Type" choices={KINDS} />
      <BanFields control={control as unknown as Control<TypedBan>}>
        <PhotosField control={control} name="photos" label="Photos (the first shows at the door)" />
      </BanFields>
      <ChoiceField control={control} name="length" label="Length" choices={LENGTHS} />
      {form.watch('length') === 'date' && <DateField control={control} name="lastDay" label="Last day" />}
    </FormScreen>
  )
}
