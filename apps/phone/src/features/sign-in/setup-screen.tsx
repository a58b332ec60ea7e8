import { Refusal } from '@venue-door/protocol'
import { setupRoute } from '@venue-door/protocol/routes/auth'
import { type ReactNode, useState } from 'react'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { device } from '../../platform/device'
import { useClient } from '../../session/client'
import { Button, Section } from '../../ui/controls'
import { FormField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { type TypedVenue, VenueFields, VenueForm } from '../settings/venue-fields'

const SetupForm = VenueForm.extend(setupRoute.body.pick({ displayName: true, email: true, password: true }).shape)

export function SetupScreen({
  token,
  onDone,
}: {
  token: string
  onDone(supervisorId: string | null): void
}): ReactNode {
  const client = useClient()
  const [recoveryKey, setRecoveryKey] = useState<string | null>(null)
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const form = useTypedForm(SetupForm, {
    ...{
      name: '',
      state: '',
      timeZone,
      capacity: '',
      minAge: '18',
      photoRetentionDays: '90',
      detailsRetentionDays: '',
    },
    ...{ displayName: '', email: '', password: '' },
  })
  const { control } = form
  function finish(): void {
    const { session } = client.getState()
    onDone(session.status === 'signed-in' ? session.guard.id : null)
  }
  async function create({ displayName, email, password, ...venue }: z.output<typeof SetupForm>): Promise<void> {
    const result = await client
      .setUp(device.ownServerUrl ?? '', { token, venue, displayName, email, password })
      .catch((error: unknown) => {
        throw error instanceof Refusal
          ? new Refusal(error.code, error.message, error.field?.replace('venue.', ''))
          : error
      })
    device.forgetSetupToken()
    if (result.recoveryKey) setRecoveryKey(result.recoveryKey)
    else finish()
  }
  if (recoveryKey) {
    return (
      <Screen title="Your recovery key">
        <Scroll>
          <Text>
            Nightly backups open only with this key, and it is shown only now. Keep it away from this computer.
          </Text>
          <Text kind="strong" selectable>
            {recoveryKey}
          </Text>
          <Button label="I have saved it" tone="sign" isDoorSize onPress={finish} />
        </Scroll>
      </Screen>
    )
  }
  return (
    <FormScreen title="Set up your venue" form={form} submitLabel="Create venue" onSubmit={create}>
      <VenueFields control={control as unknown as Control<TypedVenue>} />
      <Section title="Your supervisor account" />
      <FormField control={control} name="displayName" label="Your name" />
      <FormField control={control} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
      <FormField control={control} name="password" label="Password" secureTextEntry autoComplete="new-password" />
    </FormScreen>
  )
}
