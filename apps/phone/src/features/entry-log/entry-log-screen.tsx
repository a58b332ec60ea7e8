import { entryName, type PatronEntry } from '@venue-door/protocol'
import { localTime } from '@venue-door/rules'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import ListIcon from 'lucide-react-native/icons/list'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { type Tabs, useGo } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { Button, Row } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { NightPicker, useNight } from '../../ui/night-picker'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { PhotoGrid } from './photo-grid'
import { useEntries } from './use-entries'

function EntryRow({ entry }: { entry: PatronEntry }): ReactNode {
  const go = useGo()
  const view = useView()
  const isAllowed = entry.outcome === 'allowed'
  return (
    <Row
      lead={<Text>{localTime(view.calendar, entry.at)}</Text>}
      title={entryName(entry)}
      detail={guardName(view, entry.guardId) + (entry.pendingPhotoPaths.length > 0 ? ' · photo pending' : '')}
      end={<Text color={isAllowed ? colors.clear : colors.stopInk}>{isAllowed ? 'Allowed' : 'Denied'}</Text>}
      onPress={() => go.to('Entry', { id: entry.id })}
    />
  )
}

export function EntryLogScreen({ resetAt }: Tabs['Entry Log']): ReactNode {
  return <EntryLog key={resetAt} />
}

function EntryLog(): ReactNode {
  const tonight = useView().night
  const picker = useNight()
  const [query, setQuery] = useState('')
  const [prefersGrid, setPrefersGrid] = useState(false)
  const entries = useEntries(picker.night, query)
  const held = 'items' in entries ? null : entries
  const whenEmpty = query
    ? 'No entries match'
    : picker.night < tonight
      ? 'No entries that night'
      : 'No entries yet today'
  return (
    <Screen title="Entry Log">
      <View style={[layout.stack, layout.ruled, { gap: 6 }]}>
        <NightPicker {...picker} />
        <View style={[layout.row, { alignItems: 'flex-end', gap: 4 }]}>
          <View style={layout.fill}>
            <Field label="Search by name or ID number" value={query} onChangeText={setQuery} />
          </View>
          {held && (
            <Button
              label={prefersGrid ? 'List' : 'Faces'}
              icon={prefersGrid ? ListIcon : LayoutGrid}
              onPress={() => setPrefersGrid(!prefersGrid)}
            />
          )}
        </View>
      </View>
      {held && prefersGrid ? (
        <PhotoGrid key={picker.night} entries={held} whenEmpty={whenEmpty} />
      ) : (
        <List of={entries} whenEmpty={whenEmpty}>
          {(entry) => <EntryRow entry={entry} />}
        </List>
      )}
    </Screen>
  )
}
