import { zodResolver } from '@hookform/resolvers/zod'
import { setupRoute } from '@venue-door/protocol/routes/auth'
import { VenueSettings } from '@venue-door/protocol/routes/venue'
import { type ReactNode, useState } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { device } from '../../platform/device'
import { useClient } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { FormField } from '../../ui/fields'
import { Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'

const typedNumber = z.string().transform(Number)
const SetupForm = setupRoute.body.pick({ displayName: true, email: true, password: true }).extend({
  venue: VenueSettings.pick({ name: true, state: true, timeZone: true }).extend({
    capacity: typedNumber.pipe(VenueSettings.shape.capacity),
    minAge: typedNumber.pipe(VenueSettings.shape.minAge.unwrap()),
  }),
})

export function SetupScreen({ token, onDone }: { token: string; onDone(): void }): ReactNode {
  const client = useClient()
  const { run, isBusy, error } = useAction()
  const [recoveryKey, setRecoveryKey] = useState<string | null>(null)
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SetupForm),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      venue: { name: '', state: '', timeZone, capacity: '', minAge: '18' },
    },
  })
  const create = handleSubmit((values) =>
    run(async () => {
      const result = await client.setUp(device.ownServerUrl ?? '', { ...values, token })
      device.forgetSetupToken()
      if (result.recoveryKey) setRecoveryKey(result.recoveryKey)
      else onDone()
    }),
  )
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
          <Button label="I have saved it" tone="sign" isDoorSize onPress={onDone} />
        </Scroll>
      </Screen>
    )
  }
  return (
    <Screen title="Set up your venue">
      <Scroll>
        <FormField control={control} name="venue.name" label="Venue name" />
        <FormField control={control} name="venue.state" label="State or region" />
        <FormField control={control} name="venue.timeZone" label="Time zone" placeholder="Australia/Sydney" />
        <FormField control={control} name="venue.capacity" label="Capacity" inputMode="numeric" />
        <FormField control={control} name="venue.minAge" label="Minimum age" inputMode="numeric" />
        <FormField control={control} name="displayName" label="Your name" />
        <FormField control={control} name="email" label="E-mail" inputMode="email" autoCapitalize="none" />
        <FormField control={control} name="password" label="Password" secureTextEntry autoComplete="new-password" />
        <Banner tone="stop">{error}</Banner>
        <Button label="Create venue" tone="sign" isDoorSize disabled={isBusy} onPress={create} />
      </Scroll>
    </Screen>
  )
}
