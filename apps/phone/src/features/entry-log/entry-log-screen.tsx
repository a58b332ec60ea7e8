import { parseTypedDate } from '@venue-door/id-reader'
import { addDays, formatNight, localTime } from '@venue-door/rules'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { FlatList, View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { Banner, Button, Row } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { Dialog, Empty, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { useEntries } from './use-entries'

function NightDialog({ onChoose, onClose }: { onChoose(night: string): void; onClose(): void }): ReactNode {
  const [typed, setTyped] = useState('')
  const night = parseTypedDate(typed)
  return (
    <Dialog title="Go to a night" onClose={onClose}>
      <Field label="Date" placeholder="DD/MM/YYYY" value={typed} onChangeText={setTyped} />
      <Button
        label={night ? formatNight(night) : 'Type a date'}
        tone="sign"
        disabled={!night}
        onPress={() => night && onChoose(night)}
      />
    </Dialog>
  )
}

export function EntryLogScreen(): ReactNode {
  const go = useGo()
  const view = useView()
  // Null follows tonight across 06:00.
  const [chosen, setChosen] = useState<string | null>(null)
  const [isChoosing, setIsChoosing] = useState(false)
  const [query, setQuery] = useState('')
  const night = chosen ?? view.night
  const { entries, isLoading, error, loadMore } = useEntries(night, query)
  const choose = (date: string): void => {
    setChosen(date < view.night ? date : null)
    setIsChoosing(false)
  }
  const whenNone = query ? 'No entries match' : chosen ? 'No entries that night' : 'No entries yet today'
  return (
    <Screen title="Entry Log">
      <View style={[layout.stack, layout.ruled]}>
        <View style={layout.row}>
          <Button label="Night before" icon={ChevronLeft} hidesLabel onPress={() => choose(addDays(night, -1))} />
          <Button label={formatNight(night)} onPress={() => setIsChoosing(true)} style={layout.fill} />
          <Button
            label="Night after"
            icon={ChevronRight}
            hidesLabel
            disabled={!chosen}
            onPress={() => choose(addDays(night, 1))}
          />
        </View>
        <Field label="Search by name or ID number" value={query} onChangeText={setQuery} />
      </View>
      <Banner tone="caution">{error}</Banner>
      <FlatList
        data={entries}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={error ? null : <Empty>{isLoading ? 'Loading…' : whenNone}</Empty>}
        renderItem={({ item: entry }) => (
          <Row
            lead={<Text>{localTime(view.calendar, entry.at)}</Text>}
            title={entry.fullName || 'No ID'}
            detail={guardName(view, entry.guardId) + (entry.pendingPhotoPaths.length > 0 ? ' · photo pending' : '')}
            end={
              entry.outcome === 'allowed' ? (
                <Text color={colors.clear}>Allowed</Text>
              ) : (
                <Text color={colors.stopInk}>Denied</Text>
              )
            }
            onPress={() => go.navigate('Entry', { entry })}
          />
        )}
      />
      {isChoosing && <NightDialog onChoose={choose} onClose={() => setIsChoosing(false)} />}
    </Screen>
  )
}
