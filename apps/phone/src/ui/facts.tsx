import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'
import { layout } from './theme'

/** Labelled values, leaving out the empty ones. */
export function Facts({ facts }: { facts: Record<string, string | false | null> }): ReactNode {
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} style={[layout.row, layout.ruled, { paddingBottom: 10 }]}>
        <Text kind="quiet" style={{ width: 90 }}>
          {label}
        </Text>
        <Text style={layout.fill}>{value}</Text>
      </View>
    ))
}
