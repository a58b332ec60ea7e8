import { type BanRecord, REASON_LABELS } from '@venue-door/protocol'
import { pastBansRoute } from '@venue-door/protocol/routes/bans'
import { bannedPerson, formatShortDate } from '@venue-door/rules'
import { type ReactNode, useMemo, useState } from 'react'
import { View } from 'react-native'
import { type BanSegment, type Tabs, useGo } from '../../navigation/routes'
import { useIsSupervisor, useView } from '../../session/client'
import { useRemoteList, useSettled } from '../../session/use-remote'
import { useSearch } from '../../session/use-search'
import { Button, Choices, Row } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { StoredPhoto } from '../../ui/photo'
import { List, Screen, SHARE_ROW } from '../../ui/screen'
import { layout } from '../../ui/theme'
import { describeStatus } from './ban-screen'

const SEGMENTS = { Active: 'Active', Pending: 'Pending', Warnings: 'Warnings', Past: 'Past' }
const WHEN_EMPTY: Record<BanSegment, string> = {
  Active: 'No active bans',
  Pending: 'No pending requests',
  Warnings: 'No warnings',
  Past: 'No past bans',
}

function segmentOf({ kind, status }: BanRecord): BanSegment {
  if (kind === 'warning') return 'Warnings'
  return status === 'pending' ? 'Pending' : 'Active'
}

const describeEnd = ({ endsAt }: BanRecord): string => (endsAt ? `until ${formatShortDate(endsAt)}` : 'no end')

export function BansScreen({ segment = 'Active' }: Tabs['Bans']): ReactNode {
  const go = useGo()
  const { bans } = useView()
  const isSupervisor = useIsSupervisor()
  const [query, setQuery] = useState('')
  const isPast = segment === 'Past'
  const live = useSearch(
    useMemo(() => bans.filter((ban) => segmentOf(ban) === segment), [bans, segment]),
    query,
    bannedPerson,
  )
  const past = useRemoteList(pastBansRoute, { q: useSettled(query) }, { enabled: isPast })
  const actions = (
    <>
      {isSupervisor && <Button label="Import" style={SHARE_ROW} onPress={() => go.to('Import bans')} />}
      <Button label="New" tone="sign" style={SHARE_ROW} onPress={() => go.to('New ban')} />
    </>
  )
  return (
    <Screen title="Bans" actions={actions}>
      <View style={[layout.stack, layout.ruled, { gap: 6 }]}>
        <Choices
          label="Which bans"
          choices={SEGMENTS}
          chosen={segment}
          onChoose={(chosen) => go.toTab('Bans', { segment: chosen })}
        />
        <Field label="Search bans by name or ID number" value={query} onChangeText={setQuery} />
      </View>
      <List
        of={isPast ? past : live}
        whenEmpty={query ? 'Nobody here matches. Try the other lists' : WHEN_EMPTY[segment]}
      >
        {(ban) => (
          <Row
            lead={
              <StoredPhoto
                key={ban.pendingPhotoPaths.length}
                path={ban.patronPhotoPath}
                label="Photo"
                style={{ width: 56, height: 56 }}
              />
            }
            title={ban.patronName}
            detail={`${REASON_LABELS[ban.reasonCategory]} · ${isPast ? describeStatus(ban) : describeEnd(ban)}`}
            onPress={() => go.to('Ban', { id: ban.id })}
          />
        )}
      </List>
    </Screen>
  )
}
