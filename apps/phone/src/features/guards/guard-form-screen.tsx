import { Email } from '@venue-door/protocol'
import { changeGuardRoute, GuardDetails, inviteGuardRoute, type PasswordCode } from '@venue-door/protocol/routes/roster'
import { type ReactNode, useState } from 'react'
import { z } from 'zod'
import type { Routes } from '../../navigation/routes'
import { useClient, useView } from '../../session/client'
import { ChoiceField, DateField, FormField, SideBySide } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Screen, Scroll } from '../../ui/screen'
import { dateAsTyped, OptionalDate } from '../../ui/typed'
import { CodeCard } from './code-card'

/** Invites a guard, or with an id changes one. */
export function GuardFormScreen({ id }: Routes['Guard form']): ReactNode {
  const client = useClient()
  const guard = useView().guards.find((other) => other.id === id)
  const [invite, setInvite] = useState<PasswordCode | null>(null)
  const schema = GuardDetails.extend({ licenceExpiry: OptionalDate, email: id ? z.string() : Email })
  const form = useTypedForm(schema, {
    ...{ displayName: '', email: '', role: 'guard', licenceNo: '', securityFirm: '', numberWorn: '' },
    ...guard,
    licenceExpiry: dateAsTyped(guard?.licenceExpiry),
  })
  const { control } = form
  async function save({ email, ...body }: z.output<typeof schema>): Promise<unknown> {
    if (id) return client.call(changeGuardRoute, { params: { id }, body })
    setInvite(await client.call(inviteGuardRoute, { body: { ...body, email } }))
    return 'stay'
  }
  if (invite) {
    return (
      <Screen title="Invite">
        <Scroll>
          <CodeCard {...invite} />
        </Scroll>
      </Screen>
    )
  }
  return (
    <FormScreen
      title={guard?.displayName ?? 'Invite a guard'}
      form={form}
      submitLabel={id ? 'Save' : 'Create invite'}
      onSubmit={save}
    >
      <FormField control={control} name="displayName" label="Name" />
      {!id && <FormField control={control} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />}
      <ChoiceField control={control} name="role" label="Role" choices={{ guard: 'Guard', supervisor: 'Supervisor' }} />
      <SideBySide>
        <FormField control={control} name="licenceNo" label="Licence number" autoCapitalize="characters" />
        <DateField control={control} name="licenceExpiry" label="Licence expiry" />
      </SideBySide>
      <FormField control={control} name="securityFirm" label="Security firm" />
      <FormField control={control} name="numberWorn" label="Number worn" />
    </FormScreen>
  )
}
