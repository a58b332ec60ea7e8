import { redeemCodeRoute } from '@venue-door/protocol/routes/auth'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import { Camera } from '../../platform/camera'
import { device } from '../../platform/device'
import { toasts } from '../../platform/toasts'
import { useClient } from '../../session/client'
import { Banner } from '../../ui/controls'
import { Dialog, DialogButton } from '../../ui/dialog'
import { FormField } from '../../ui/fields'
import { FormScreen, useTypedForm } from '../../ui/form'
import { Text } from '../../ui/text'
import { readInviteLink } from './invite-link'

const JoinForm = redeemCodeRoute.body.omit({ deviceId: true }).extend({ serverUrl: z.string() })

function ScanDialog({
  onRead,
  onClose,
}: {
  onRead(invite: { serverUrl: string; code: string }): void
  onClose(): void
}): ReactNode {
  const [status, setStatus] = useState<'ready' | 'denied' | 'other_code'>()
  function read(text: string): void {
    const invite = readInviteLink(text)
    if (invite) {
      onRead(invite)
      onClose()
    } else setStatus('other_code')
  }
  return (
    <Dialog title="Scan the invite" onClose={onClose}>
      <View style={{ height: 280 }}>
        <Camera onCode={read} onStatus={setStatus} />
      </View>
      <Banner tone="caution">{status === 'denied' && 'The camera is not available. Type the code instead.'}</Banner>
      <Banner tone="caution">{status === 'other_code' && 'That is not an invite'}</Banner>
    </Dialog>
  )
}

export function JoinScreen({ code, onClose }: { code: string; onClose(): void }): ReactNode {
  const client = useClient()
  const form = useTypedForm(JoinForm, {
    code,
    password: '',
    serverUrl: device.ownServerUrl ?? client.getState().serverUrl ?? '',
  })
  const { control, setValue } = form
  async function join({ serverUrl, ...body }: z.output<typeof JoinForm>): Promise<void> {
    const { email } = await client.redeemCode(device.ownServerUrl ?? serverUrl, body)
    toasts.show(`Next time, sign in as ${email}`)
    onClose()
  }
  function fillIn(invite: { serverUrl: string; code: string }): void {
    setValue('serverUrl', invite.serverUrl)
    setValue('code', invite.code)
  }
  return (
    <FormScreen title="Set your password" form={form} submitLabel="Set password" onSubmit={join} onBack={onClose}>
      <Text>Your supervisor gives you the code. It works once, for 72 hours.</Text>
      {!code && (
        <DialogButton label="Scan the invite">{(close) => <ScanDialog onRead={fillIn} onClose={close} />}</DialogButton>
      )}
      {!device.ownServerUrl && (
        <FormField control={control} name="serverUrl" label="Server address" inputMode="url" autoCapitalize="none" />
      )}
      <FormField control={control} name="code" label="Code" autoCapitalize="characters" />
      <FormField control={control} name="password" label="New password" secureTextEntry autoComplete="new-password" />
    </FormScreen>
  )
}
