import { type NightFigures, nightReportRoute } from '@venue-door/protocol/routes/reports'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRemote } from '../../session/use-remote'
import { NightPicker, useNight } from '../../ui/night-picker'
import { LoadStatus, Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { NightChart } from './night-chart'

const FIGURE = { width: '24%', textAlign: 'right' } as const

function Comparison({ figures, weekBefore }: { figures: NightFigures; weekBefore: NightFigures }): ReactNode {
  function line(label: string, read: (night: NightFigures) => string | number, isPart = false): ReactNode {
    return (
      <View
        key={label}
        role="group"
        aria-label={label}
        style={[layout.row, layout.ruled, { paddingVertical: 8, gap: 4 }]}
      >
        <Text kind={isPart ? 'body' : 'strong'} style={[layout.fill, isPart && { paddingLeft: 12 }]}>
          {label}
        </Text>
        <Text kind={isPart ? 'body' : 'strong'} style={FIGURE}>
          {read(figures)}
        </Text>
        <Text color={colors.quiet} style={FIGURE}>
          {read(weekBefore)}
        </Text>
      </View>
    )
  }
  function parts(tally: 'refusals' | 'overrides'): ReactNode {
    const labels = new Map([...weekBefore[tally], ...figures[tally]].map(({ label }) => [label.toLowerCase(), label]))
    const countOf = (night: NightFigures, key: string): number =>
      night[tally].find(({ label }) => label.toLowerCase() === key)?.count ?? 0
    return [...labels]
      .sort(([a], [b]) => countOf(figures, b) - countOf(figures, a))
      .map(([key, label]) => line(label, (night) => countOf(night, key), true))
  }
  return (
    <View>
      <View style={[layout.row, layout.ruled, { justifyContent: 'flex-end', gap: 4 }]}>
        <Text kind="quiet" style={FIGURE}>
          This night
        </Text>
        <Text kind="quiet" style={FIGURE}>
          Week before
        </Text>
      </View>
      {line('Entries', ({ allowedCount }) => allowedCount)}
      {line('Peak occupancy', ({ peakOccupancy }) => peakOccupancy)}
      {line('Median check', ({ medianCheckMs }) =>
        medianCheckMs === null ? '–' : `${(medianCheckMs / 1_000).toFixed(1)} s`,
      )}
      {line('Refusals', ({ deniedCount }) => deniedCount)}
      {parts('refusals')}
      {line('Overrides', ({ overrideCount }) => overrideCount)}
      {parts('overrides')}
    </View>
  )
}

export function NightReportScreen(): ReactNode {
  const picker = useNight()
  const report = useRemote(nightReportRoute, { query: { night: picker.night } })
  return (
    <Screen title="Night report">
      <Scroll>
        <NightPicker {...picker} />
        <LoadStatus of={report} />
        {report.data && (
          <>
            <NightChart {...report.data} />
            <Comparison {...report.data} />
          </>
        )}
      </Scroll>
    </Screen>
  )
}
