import { entryName, type PatronEntry } from '@venue-door/protocol'
import { localTime } from '@venue-door/rules'
import { type ReactNode, useMemo, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useView } from '../../session/client'
import { Button, Choices } from '../../ui/controls'
import { StoredPhoto } from '../../ui/photo'
import { List, SHARE_ROW } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { patronOf } from '../bans/patron-of'

const TILE_WIDTH = 170
const OUTCOMES = { all: 'All', allowed: 'Allowed', denied: 'Denied' }
const ALL_NIGHT = 'All night'

function Face({ entry, columnCount }: { entry: PatronEntry; columnCount: number }): ReactNode {
  const go = useGo()
  const { calendar } = useView()
  const name = entryName(entry)
  const path = entry.facePhotoPath ?? entry.idPhotoPath
  return (
    <View role="group" aria-label={name} style={{ width: `${100 / columnCount}%`, padding: 4, gap: 2 }}>
      <Pressable
        role="button"
        onPress={() => go.to('Entry', { id: entry.id })}
        style={({ pressed }) => pressed && { opacity: 0.7 }}
      >
        <StoredPhoto key={entry.pendingPhotoPaths.length} path={path} label={`Face: ${name}`} style={{ height: 128 }} />
        <Text numberOfLines={1} color={entry.outcome === 'denied' ? colors.stopInk : undefined}>
          {localTime(calendar, entry.at)} {entry.outcome === 'denied' && 'Denied '}
          {name}
        </Text>
      </Pressable>
      <View style={[layout.wrap, { gap: 2 }]}>
        <Button label="Ban" style={SHARE_ROW} onPress={() => go.to('New ban', { patron: patronOf(entry) })} />
        <Button label="Incident" style={SHARE_ROW} onPress={() => go.to('New incident', { entryId: entry.id })} />
      </View>
    </View>
  )
}

/** Staff remember a face, and not a name. */
export function PhotoGrid({ entries, whenEmpty }: { entries: readonly PatronEntry[]; whenEmpty: string }): ReactNode {
  const { calendar } = useView()
  const [outcome, setOutcome] = useState<keyof typeof OUTCOMES>('all')
  const [hour, setHour] = useState(ALL_NIGHT)
  const [columnCount, setColumnCount] = useState(2)
  const hours = useMemo(() => entries.map(({ at }) => `${localTime(calendar, at).slice(0, 2)}:00`), [entries, calendar])
  const shown = entries.filter(
    (entry, index) => (outcome === 'all' || entry.outcome === outcome) && (hour === ALL_NIGHT || hours[index] === hour),
  )
  const filters = (
    <View style={{ padding: 4, gap: 4 }}>
      <Choices label="Outcome" choices={OUTCOMES} chosen={outcome} onChoose={setOutcome} />
      <ScrollView horizontal>
        <Choices
          label="Hour"
          choices={Object.fromEntries([...new Set([ALL_NIGHT, ...hours])].map((words) => [words, words]))}
          chosen={hour}
          onChoose={setHour}
        />
      </ScrollView>
    </View>
  )
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setColumnCount(Math.max(2, Math.floor(nativeEvent.layout.width / TILE_WIDTH)))}
    >
      <List
        key={columnCount}
        of={shown}
        numColumns={columnCount}
        ListHeaderComponent={filters}
        whenEmpty={entries.length > 0 ? 'No entries match' : whenEmpty}
      >
        {(entry) => <Face entry={entry} columnCount={columnCount} />}
      </List>
    </View>
  )
}
