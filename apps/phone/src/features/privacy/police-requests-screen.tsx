import {
  type PoliceRequest,
  policeRequestsRoute,
  recordPoliceRequestRoute,
  releaseHoldRoute,
} from '@venue-door/protocol/routes/privacy'
import { formatInstant, nightStart } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useClient, useView } from '../../session/client'
import { useRemoteList } from '../../session/use-remote'
import { ConfirmButton, DialogButton } from '../../ui/dialog'
import { FormField, MomentField } from '../../ui/fields'
import { FormDialog, useTypedForm } from '../../ui/form'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { instantAsTyped, typedInstant } from '../../ui/typed'
import { ExportButton } from '../reports/export-button'

function RequestDialog({ onClose }: { onClose(): void }): ReactNode {
  const client = useClient()
  const { calendar, night } = useView()
  // "Until 23:30" includes whoever was admitted at 23:30:40.
  const toAt = typedInstant(calendar).transform((at) => at.replace('00.000Z', '59.999Z'))
  const form = useTypedForm(recordPoliceRequestRoute.body.extend({ fromAt: typedInstant(calendar), toAt }), {
    requester: '',
    reference: '',
    fromAt: instantAsTyped(calendar, nightStart(calendar, night)),
    toAt: instantAsTyped(calendar, client.now()),
  })
  const { control } = form
  return (
    <FormDialog
      title="New police request"
      form={form}
      submitLabel="Record and hold"
      onSubmit={(body) => client.call(recordPoliceRequestRoute, { body })}
      onClose={onClose}
    >
      <FormField control={control} name="requester" label="Officer and station" />
      <FormField control={control} name="reference" label="Reference" />
      <MomentField control={control} name="fromAt" label="From" />
      <MomentField control={control} name="toAt" label="Until" />
    </FormDialog>
  )
}

function Request({
  request: { id, requester, reference, fromAt, toAt, releasedAt },
}: {
  request: PoliceRequest
}): ReactNode {
  const client = useClient()
  const { calendar } = useView()
  return (
    <View style={[layout.stack, layout.ruled, { gap: 4 }]}>
      <Text kind="strong">
        {reference}: {requester}
      </Text>
      <Text>
        {formatInstant(calendar, fromAt)} to {formatInstant(calendar, toAt)}
      </Text>
      <Text color={releasedAt ? colors.quiet : colors.caution}>
        {releasedAt ? `Hold released ${formatInstant(calendar, releasedAt)}` : 'Under a legal hold'}
      </Text>
      <View style={layout.wrap}>
        <ExportButton label="Export, PDF" request={{ kind: 'police-pdf', requestId: id }} />
        {!releasedAt && (
          <ConfirmButton
            label="Release"
            title="Release this hold?"
            detail="Its photos and details that are past the venue's periods will be removed within the hour."
            action="Release hold"
            onConfirm={() => client.call(releaseHoldRoute, { params: { id } })}
          />
        )}
      </View>
    </View>
  )
}

export function PoliceRequestsScreen(): ReactNode {
  const actions = (
    <DialogButton label="New request" tone="sign" style={SHARE_ROW}>
      {(close) => <RequestDialog onClose={close} />}
    </DialogButton>
  )
  return (
    <Screen title="Police requests" actions={actions}>
      <List of={useRemoteList(policeRequestsRoute, {})} whenEmpty="No police requests">
        {(request) => <Request request={request} />}
      </List>
    </Screen>
  )
}
