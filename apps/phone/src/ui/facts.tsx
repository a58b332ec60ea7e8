import { type Correction, describeChanges } from '@venue-door/protocol'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { guardName, useView } from '../session/client'
import { Section } from './controls'
import { Text } from './text'
import { layout } from './theme'

/** Labelled values, leaving out the empty ones. */
export function Facts({ facts }: { facts: Record<string, string | false | null | undefined> }): ReactNode {
  return Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <View key={label} style={[layout.row, layout.ruled, { paddingBottom: 10 }]}>
        <Text kind="quiet" style={{ width: '28%' }}>
          {label}
        </Text>
        <Text selectable style={layout.fill}>
          {value}
        </Text>
      </View>
    ))
}

/** Something that a guard said or did, with who and when. */
export function Signed({ guardId, at, children }: { guardId: string; at: string; children: string }): ReactNode {
  const view = useView()
  return (
    <View style={[layout.ruled, { paddingBottom: 10 }]}>
      <Text>{children}</Text>
      <Text kind="quiet">
        {guardName(view, guardId)}, {formatInstant(view.calendar, at)}
      </Text>
    </View>
  )
}

export function Trail({ corrections = [] }: { corrections?: readonly Correction[] }): ReactNode {
  const { calendar } = useView()
  if (corrections.length === 0) return null
  return (
    <>
      <Section title="Corrections" />
      {corrections.map((correction) => (
        <Signed key={correction.id} guardId={correction.correctedBy} at={correction.at}>
          {`${describeChanges(calendar, correction)}\nWhy: ${correction.reason}`}
        </Signed>
      ))}
    </>
  )
}
