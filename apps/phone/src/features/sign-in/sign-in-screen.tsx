import { MESSAGES } from '@venue-door/protocol'
import { type ReactNode, useState } from 'react'
import { device } from '../../platform/device'
import { useClient, useClientState } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'

const REASONS = { account_disabled: MESSAGES.accountDisabled, device_revoked: 'A supervisor has revoked this phone' }

export function SignInScreen(): ReactNode {
  const client = useClient()
  const reason = useClientState(({ session }) => (session.status === 'signed-out' ? session.reason : null))
  const [serverUrl, setServerUrl] = useState(device.ownServerUrl ?? client.getState().serverUrl ?? '')
  const [email, setEmail] = useState('')
  const [password, setPassword] = useState('')
  const { run, isBusy, error } = useAction()
  const signIn = (): Promise<void> => run(() => client.signIn(serverUrl, { email, password }))
  return (
    <Screen title="Venue Door">
      <Scroll>
        <Text kind="strong">Sign in with your guard account</Text>
        {!device.ownServerUrl && (
          <Field
            label="Server address"
            inputMode="url"
            autoCapitalize="none"
            value={serverUrl}
            onChangeText={setServerUrl}
          />
        )}
        <Field
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          value={email}
          onChangeText={setEmail}
        />
        <Field
          label="Password"
          secureTextEntry
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={signIn}
        />
        <Banner tone="stop">{error ?? (reason && REASONS[reason])}</Banner>
        <Button label="Sign in" tone="sign" isDoorSize disabled={isBusy} onPress={signIn} />
      </Scroll>
    </Screen>
  )
}
