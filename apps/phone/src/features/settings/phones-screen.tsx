import { LIMITS, text } from '@venue-door/protocol'
import { changePhoneRoute, type Phone, phoneName, phonesRoute } from '@venue-door/protocol/routes/devices'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { guardName, useClient, useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { ConfirmButton, DialogButton } from '../../ui/dialog'
import { Prompt } from '../../ui/prompt'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

const REVOKE = {
  label: 'Revoke',
  detail:
    'Nobody can sign in on it, and it wipes its synced patron data at its next contact. Its unsent records still arrive, marked.',
  action: 'Revoke phone',
}
const ALLOW = { label: 'Allow again', detail: 'Guards will be able to sign in on it.', action: 'Allow phone' }

function PhoneRow({ phone }: { phone: Phone }): ReactNode {
  const client = useClient()
  const view = useView()
  const { id, doorName, lastPullAt, revokedAt } = phone
  const isThis = id === client.deviceId
  const change = (body: { doorName?: string; isRevoked?: boolean }): Promise<Phone> =>
    client.call(changePhoneRoute, { params: { id }, body })
  const words = revokedAt ? ALLOW : REVOKE
  return (
    <View role="group" aria-label={phoneName(phone)} style={[layout.stack, layout.ruled, { gap: 4 }]}>
      <Text kind="strong">
        {phoneName(phone)}
        {isThis && ' (this one)'}
      </Text>
      {revokedAt && <Text color={colors.stopInk}>Revoked {formatInstant(view.calendar, revokedAt)}</Text>}
      <Text kind="quiet">
        {guardName(view, phone.lastGuardId)} ·{' '}
        {lastPullAt ? `synced ${formatInstant(view.calendar, lastPullAt)}` : 'never synced'} · {phone.unsentCount}{' '}
        unsent
      </Text>
      <View style={layout.wrap}>
        <DialogButton label="Name its door">
          {(close) => (
            <Prompt
              title={phoneName(phone)}
              label="Door"
              defaultValue={doorName}
              schema={text(LIMITS.shortTextLength)}
              submitLabel="Save"
              onSubmit={(name) => change({ doorName: name })}
              onClose={close}
            />
          )}
        </DialogButton>
        {!isThis && (
          <ConfirmButton
            {...words}
            title={`${words.label}: ${phoneName(phone)}?`}
            onConfirm={() => change({ isRevoked: !revokedAt })}
          />
        )}
      </View>
    </View>
  )
}

export function PhonesScreen(): ReactNode {
  return (
    <Screen title="Phones">
      <List of={useRemoteList(phonesRoute, {})} whenEmpty="No phone has signed in">
        {(phone) => <PhoneRow phone={phone} />}
      </List>
    </Screen>
  )
}
