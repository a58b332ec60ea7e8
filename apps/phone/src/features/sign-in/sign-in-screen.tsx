import type { KnownGuard } from '@venue-door/client'
import { MESSAGES } from '@venue-door/protocol'
import { type ReactNode, useState } from 'react'
import { z } from 'zod'
import { device } from '../../platform/device'
import { useClient, useClientState } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button, Row, Section } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { Prompt } from '../../ui/prompt'
import { Rows, Screen, Scroll } from '../../ui/screen'

const REASONS = { account_disabled: MESSAGES.accountDisabled, device_revoked: MESSAGES.deviceRevoked }
const TypedPin = z.string().trim().min(1, 'Enter your PIN')

function Takeover(): ReactNode {
  const client = useClient()
  const guards = useClientState(({ knownGuards }) => knownGuards)
  const [chosen, setChosen] = useState<KnownGuard | null>(null)
  if (guards.length === 0) return null
  return (
    <>
      <Section title="Take over with your PIN" />
      <Rows>
        {guards.map((guard) => (
          <Row
            key={guard.guardId}
            title={guard.displayName}
            detail={guard.isLocked ? 'Locked: sign in with your password' : undefined}
            onPress={guard.isLocked ? undefined : () => setChosen(guard)}
          />
        ))}
      </Rows>
      {chosen && (
        <Prompt
          title={chosen.displayName}
          label="PIN"
          inputMode="numeric"
          secureTextEntry
          schema={TypedPin}
          submitLabel="Take over"
          onSubmit={(pin) => client.takeOver(chosen.guardId, pin)}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  )
}

export function SignInScreen({ onJoin }: { onJoin(): void }): ReactNode {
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
        <Takeover />
        <Section title="Sign in with your guard account" />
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
        <Button label="I have an invite or reset code" onPress={onJoin} />
      </Scroll>
    </Screen>
  )
}
