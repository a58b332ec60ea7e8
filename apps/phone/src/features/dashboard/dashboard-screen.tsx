import { formatNight } from '@venue-door/rules'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useClientState, useView } from '../../session/client'
import { Button, Row } from '../../ui/controls'
import { Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors } from '../../ui/theme'
import { Counter } from './counter'
import { StatusBanners } from './status-banners'

function Tile({ count, ...row }: { title: string; detail?: string; count: number; onPress(): void }): ReactNode {
  return (
    <Row
      {...row}
      end={
        <Text kind="numeral" color={colors.sign} style={{ fontSize: 44 }}>
          {count}
        </Text>
      }
    />
  )
}

export function DashboardScreen(): ReactNode {
  const go = useGo()
  const { venue, counts, night } = useView()
  const attentionCount = useClientState(({ attention }) => attention.length)
  return (
    <Screen title={venue.name}>
      <StatusBanners />
      <ScrollView>
        {attentionCount > 0 && (
          <Tile title="Needs attention" count={attentionCount} onPress={() => go.navigate('Needs attention')} />
        )}
        <Tile
          title="Today's entries"
          detail={formatNight(night)}
          count={counts.entries}
          onPress={() => go.navigate('Entry Log')}
        />
        <Tile title="Inside now" count={venue.occupancy} onPress={() => go.navigate('Inside now')} />
        <Tile
          title="Active bans"
          count={counts.activeBans}
          onPress={() => go.navigate('Bans', { segment: 'Active' })}
        />
        <Tile
          title="Pending ban requests"
          count={counts.pendingBans}
          onPress={() => go.navigate('Bans', { segment: 'Pending' })}
        />
      </ScrollView>
      <Counter isDoorSize />
      <Button
        label="Check Patron"
        icon={ArrowRight}
        tone="sign"
        isDoorSize
        onPress={() => go.navigate('Check Patron')}
        style={{ margin: 12 }}
      />
    </Screen>
  )
}
