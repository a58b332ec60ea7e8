import type { RouteProp } from '@react-navigation/native'
import { FLAG_LABELS, MARK_LABELS, METHOD_LABELS } from '@venue-door/protocol'
import { formatDate, formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { type Routes, useGo } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { Banner, Button } from '../../ui/controls'
import { Facts } from '../../ui/facts'
import { StoredPhoto } from '../../ui/photo'
import { Screen, Scroll } from '../../ui/screen'
import { layout } from '../../ui/theme'

const PHOTO = { flex: 1, aspectRatio: 1 }

export function EntryScreen({ route }: { route: RouteProp<Routes, 'Entry'> }): ReactNode {
  const go = useGo()
  const view = useView()
  const entry = view.entries.find(({ id }) => id === route.params.entry.id) ?? route.params.entry
  const facts = {
    Outcome: entry.outcome === 'allowed' ? 'Allowed' : `Denied: ${entry.denyReason ?? 'no reason given'}`,
    Time: formatInstant(view.calendar, entry.at),
    Guard: guardName(view, entry.guardId),
    Born: entry.dob && formatDate(entry.dob),
    Gender: entry.gender !== 'unknown' && entry.gender,
    'ID number': entry.idNumber,
    Expiry: entry.idExpiry && formatDate(entry.idExpiry),
    Method: METHOD_LABELS[entry.method] + (entry.ocrEdited ? ', edited by hand' : ''),
    Flags: entry.flags.map((kind) => FLAG_LABELS[kind]).join(', '),
    Overridden: entry.overridden.map((kind) => FLAG_LABELS[kind]).join(', '),
    'Edited away': entry.editedAwayBanIds.length > 0 && 'A ban matched the details as first read',
    Notes: entry.marks.map((mark) => MARK_LABELS[mark]).join('. '),
  }
  return (
    <Screen title={entry.fullName || 'No ID'} onBack={go.goBack}>
      <Banner>{entry.pendingPhotoPaths.length > 0 && 'Photo pending'}</Banner>
      <Scroll>
        <View style={layout.row}>
          <StoredPhoto path={entry.idPhotoPath} size="full" label="ID photo" style={PHOTO} />
          <StoredPhoto path={entry.facePhotoPath} size="full" label="Face photo" style={PHOTO} />
        </View>
        <Facts facts={facts} />
      </Scroll>
      <Button label="Ban or warn" onPress={() => go.navigate('New ban', { entry })} style={{ margin: 12 }} />
    </Screen>
  )
}
