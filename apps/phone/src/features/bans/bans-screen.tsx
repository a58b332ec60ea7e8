import type { RouteProp } from '@react-navigation/native'
import { type BanRecord, REASON_LABELS } from '@venue-door/protocol'
import { formatShortDate } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import { type BanSegment, type Routes, useGo } from '../../navigation/routes'
import { useView } from '../../session/client'
import { Button, Row } from '../../ui/controls'
import { StoredPhoto } from '../../ui/photo'
import { Empty, Screen } from '../../ui/screen'
import { layout } from '../../ui/theme'

const WHEN_EMPTY: Record<BanSegment, string> = {
  Active: 'No active bans',
  Pending: 'No pending requests',
  Warnings: 'No warnings',
}

function segmentOf({ kind, status }: BanRecord): BanSegment {
  if (kind === 'warning') return 'Warnings'
  return status === 'pending' ? 'Pending' : 'Active'
}

export function BansScreen({ route: { params } }: { route: RouteProp<Routes, 'Bans'> }): ReactNode {
  const go = useGo()
  const bans = useView().bans.filter((ban) => segmentOf(ban) === params.segment)
  return (
    <Screen title="Bans">
      <View style={[layout.row, layout.stack, layout.ruled, { gap: 4 }]}>
        {(Object.keys(WHEN_EMPTY) as BanSegment[]).map((segment) => (
          <Button
            key={segment}
            label={segment}
            tone={segment === params.segment ? 'sign' : 'plain'}
            onPress={() => go.navigate('Bans', { segment })}
            style={layout.fill}
          />
        ))}
      </View>
      <FlatList
        data={bans}
        ListEmptyComponent={<Empty>{WHEN_EMPTY[params.segment]}</Empty>}
        renderItem={({ item: ban }) => (
          <Row
            lead={<StoredPhoto path={ban.patronPhotoPath} label={ban.patronName} style={{ width: 56, height: 56 }} />}
            title={ban.patronName}
            onPress={() => go.navigate('Ban', { id: ban.id })}
            detail={`${REASON_LABELS[ban.reasonCategory]} · ${ban.endsAt ? `until ${formatShortDate(ban.endsAt)}` : 'no end'}`}
          />
        )}
      />
      <Button label="New" tone="sign" onPress={() => go.navigate('New ban', {})} style={{ margin: 12 }} />
    </Screen>
  )
}
