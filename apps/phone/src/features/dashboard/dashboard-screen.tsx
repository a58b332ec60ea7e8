import { reviewRoute } from '@venue-door/protocol/routes/review'
import { formatNight } from '@venue-door/rules'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useClient, useClientState, useIsSupervisor, useMe, useView } from '../../session/client'
import { useRemote } from '../../session/use-remote'
import { Button, Row } from '../../ui/controls'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { concernsAbout } from '../guards/concerns'
import { awaitsSignOff } from '../incidents/sign-off'
import { Counter } from './counter'
import { StatusBanners } from './status-banners'

interface TileProps {
  title: string
  detail?: string
  count: number | string
  onPress(): void
}

function Numeral({ count }: Pick<TileProps, 'count'>): ReactNode {
  return (
    <Text kind="numeral" color={colors.sign} style={{ fontSize: 40, lineHeight: 44 }}>
      {count}
    </Text>
  )
}

function Tile({ count, ...row }: TileProps): ReactNode {
  return <Row {...row} end={<Numeral count={count} />} />
}

/** The four figures that a guard reads at a glance. */
function Board({ title, detail, count, onPress }: TileProps): ReactNode {
  const cell = {
    flexBasis: '50%',
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRightWidth: 1,
  } as const
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cell, layout.ruled, pressed && { backgroundColor: colors.raised }]}
    >
      <Text>{title}</Text>
      <View style={[layout.wrap, { alignItems: 'baseline', rowGap: 0 }]}>
        <Numeral count={count} />
        {detail && <Text kind="quiet">{detail}</Text>}
      </View>
    </Pressable>
  )
}

function SupervisorRows(): ReactNode {
  const go = useGo()
  const { data } = useRemote(reviewRoute, { query: {} }, { reloadGapMs: 10_000 })
  return (
    <>
      <Tile
        title="Review"
        count={data ? `${data.items.length}${data.next ? '+' : ''}` : ''}
        onPress={() => go.to('Review')}
      />
      <Row title="Night report" onPress={() => go.to('Night report')} />
      <Row title="Registers and exports" onPress={() => go.to('Exports')} />
    </>
  )
}

export function DashboardScreen(): ReactNode {
  const client = useClient()
  const go = useGo()
  const me = useMe()
  const isSupervisor = useIsSupervisor()
  const { venue, counts, night, guards, incidents } = useView()
  const attentionCount = useClientState(({ attention }) => attention.length)
  const concernCount = isSupervisor
    ? guards.filter((guard) => concernsAbout(guard, client.now(), night).length > 0).length
    : 0
  const unsignedCount = incidents.filter((incident) => awaitsSignOff(incident, me.id)).length
  return (
    <Screen title={venue.name}>
      <StatusBanners />
      <ScrollView>
        {attentionCount > 0 && (
          <Tile title="Needs attention" count={attentionCount} onPress={() => go.to('Needs attention')} />
        )}
        {isSupervisor && venue.restoredAt && (
          <Row title="A backup was restored" detail="See what was lost" onPress={() => go.to('Backups')} />
        )}
        <View style={[layout.wrap, { gap: 0 }]}>
          <Board
            title="Today's entries"
            detail={formatNight(night)}
            count={counts.entries}
            onPress={() => go.toTab('Entry Log', { resetAt: client.now() })}
          />
          <Board title="Inside now" count={venue.occupancy} onPress={() => go.to('Inside now')} />
          <Board
            title="Active bans"
            count={counts.activeBans}
            onPress={() => go.toTab('Bans', { segment: 'Active' })}
          />
          <Board
            title="Pending ban requests"
            count={counts.pendingBans}
            onPress={() => go.toTab('Bans', { segment: 'Pending' })}
          />
        </View>
        <Tile
          title="Guard Portal"
          detail={concernCount > 0 ? `${concernCount} to look at` : 'On duty now'}
          count={guards.filter(({ onDuty }) => onDuty).length}
          onPress={() => go.to('Guard Portal')}
        />
        <Row
          title="Incidents"
          detail={unsignedCount > 0 ? `${unsignedCount} to sign off` : undefined}
          onPress={() => go.to('Incidents')}
        />
        <Row title="Inspections" onPress={() => go.to('Inspections')} />
        {isSupervisor && <SupervisorRows />}
        <Row title={me.onDuty ? 'Clock off' : 'Clock on'} detail={me.displayName} onPress={() => go.to('Attendance')} />
      </ScrollView>
      <Button
        label="Check Patron"
        icon={ArrowRight}
        tone="sign"
        isDoorSize
        onPress={() => go.toTab('Check Patron')}
        style={{ marginHorizontal: 12, marginVertical: 6 }}
      />
      <Counter />
    </Screen>
  )
}
