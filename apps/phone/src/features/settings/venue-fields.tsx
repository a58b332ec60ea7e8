import { changeSettingsRoute } from '@venue-door/protocol/routes/venue'
import type { ReactNode } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { Section } from '../../ui/controls'
import { FormField, SideBySide } from '../../ui/fields'
import { TypedNumber } from '../../ui/typed'

const { shape } = changeSettingsRoute.body

export const VenueForm = changeSettingsRoute.body.omit({ requireHeadTurn: true }).extend({
  capacity: TypedNumber.pipe(shape.capacity),
  minAge: TypedNumber.pipe(shape.minAge),
  photoRetentionDays: TypedNumber.pipe(shape.photoRetentionDays),
  detailsRetentionDays: TypedNumber.pipe(shape.detailsRetentionDays),
})
export type TypedVenue = z.input<typeof VenueForm>

export function VenueFields({ control }: { control: Control<TypedVenue> }): ReactNode {
  return (
    <>
      <FormField control={control} name="name" label="Venue name" />
      <FormField control={control} name="state" label="State or region" />
      <FormField
        control={control}
        name="timeZone"
        label="Time zone"
        placeholder="Australia/Sydney"
        autoCapitalize="none"
      />
      <SideBySide>
        <FormField control={control} name="capacity" label="Capacity" inputMode="numeric" />
        <FormField control={control} name="minAge" label="Minimum age" inputMode="numeric" />
      </SideBySide>
      <Section title="How long to keep patrons' data" />
      <FormField control={control} name="photoRetentionDays" label="Days to keep photos" inputMode="numeric" />
      <FormField
        control={control}
        name="detailsRetentionDays"
        label="Days to keep name, birth date and ID number"
        placeholder="Leave empty to keep them"
        inputMode="numeric"
      />
    </>
  )
}
