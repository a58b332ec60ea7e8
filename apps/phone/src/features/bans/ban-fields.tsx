import { parseTypedDate } from '@venue-door/id-reader'
import { BanDetails, LIMITS, REASON_LABELS, text } from '@venue-door/protocol'
import { couldEverMatch } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { type Control, useWatch } from 'react-hook-form'
import type { z } from 'zod'
import { Banner } from '../../ui/controls'
import { ChoiceField, DateField, FormField, SideBySide } from '../../ui/fields'
import { OptionalDate } from '../../ui/typed'

export const BanFieldsForm = BanDetails.omit({ startsAt: true, endsAt: true }).extend({
  patronDob: OptionalDate,
  idNumber: text(LIMITS.idNumberLength).transform((typed) => typed || null),
})
export type TypedBan = z.input<typeof BanFieldsForm>

/** What raising and correcting share. `children` stand between the patron and the reason. */
export function BanFields({ control, children }: { control: Control<TypedBan>; children?: ReactNode }): ReactNode {
  const [patronName, dob, idNumber] = useWatch({ control, name: ['patronName', 'patronDob', 'idNumber'] })
  const cannotMatch = patronName !== '' && !couldEverMatch({ patronDob: parseTypedDate(dob), idNumber })
  return (
    <>
      <FormField control={control} name="patronName" label="Patron's name" />
      <SideBySide>
        <DateField control={control} name="patronDob" label="Date of birth" />
        <FormField control={control} name="idNumber" label="ID number" autoCapitalize="characters" />
      </SideBySide>
      <Banner tone="caution">
        {cannotMatch && 'With no ID number or date of birth, this can never match at the door.'}
      </Banner>
      {children}
      <ChoiceField control={control} name="reasonCategory" label="Reason" choices={REASON_LABELS} />
      <FormField control={control} name="description" label="Description" multiline />
      <SideBySide>
        <FormField control={control} name="club" label="Club" />
        <FormField control={control} name="state" label="State" />
      </SideBySide>
    </>
  )
}
