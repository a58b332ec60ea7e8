import type { RouteProp } from '@react-navigation/native'
import { REASON_LABELS } from '@venue-door/protocol'
import { type BanDecision, decideBanRoute } from '@venue-door/protocol/routes/bans'
import { formatDate } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { type Routes, useGo } from '../../navigation/routes'
import { guardName, useClient, useClientState, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { Facts } from '../../ui/facts'
import { Field } from '../../ui/fields'
import { StoredPhoto } from '../../ui/photo'
import { Empty, Screen, Scroll } from '../../ui/screen'
import { layout } from '../../ui/theme'

export function BanScreen({ route: { params } }: { route: RouteProp<Routes, 'Ban'> }): ReactNode {
  const client = useClient()
  const go = useGo()
  const view = useView()
  const isSupervisor = useClientState(
    ({ session }) => session.status === 'signed-in' && session.guard.role === 'supervisor',
  )
  const [note, setNote] = useState('')
  const { run, error } = useAction()
  const ban = view.bans.find(({ id }) => id === params.id)
  const decide = (decision: BanDecision): Promise<void> =>
    run(() => client.call(decideBanRoute, { params, body: { decision, note } }).then(go.goBack))
  if (!ban)
    return (
      <Screen title="Ban" onBack={go.goBack}>
        <Empty>This has been rejected or lifted, or has ended</Empty>
      </Screen>
    )
  const facts = {
    Status: `${ban.status} ${ban.kind}`,
    Born: ban.patronDob && formatDate(ban.patronDob),
    'ID number': ban.idNumber,
    Reason: REASON_LABELS[ban.reasonCategory],
    Description: ban.description,
    Club: [ban.club, ban.state].filter(Boolean).join(', '),
    Until: ban.endsAt ? formatDate(ban.endsAt) : 'No end',
    'Raised by': guardName(view, ban.raisedBy),
  }
  return (
    <Screen title={ban.patronName} onBack={go.goBack}>
      <Scroll>
        {ban.evidencePaths.map((path) => (
          <StoredPhoto key={path} path={path} size="full" label="Evidence" style={{ height: 200 }} />
        ))}
        <Facts facts={facts} />
        {isSupervisor && <Field label="Note" value={note} onChangeText={setNote} />}
      </Scroll>
      <Banner tone="stop">{error}</Banner>
      {isSupervisor && (
        <View style={[layout.row, layout.stack]}>
          {ban.status === 'pending' ? (
            <>
              <Button label="Reject" style={layout.fill} onPress={() => decide('reject')} />
              <Button label="Approve" tone="sign" style={layout.fill} onPress={() => decide('approve')} />
            </>
          ) : (
            <Button label={`Lift ${ban.kind}`} style={layout.fill} onPress={() => decide('lift')} />
          )}
        </View>
      )}
    </Screen>
  )
}
