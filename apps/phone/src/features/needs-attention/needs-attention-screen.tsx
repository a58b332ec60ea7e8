import type { AttentionItem } from '@venue-door/client'
import type { CommandType } from '@venue-door/protocol'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { guardName, useClient, useClientState, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { ConfirmButton } from '../../ui/dialog'
import { Gallery, numbered } from '../../ui/gallery'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

const SUBJECTS: Record<CommandType, string> = {
  'entry.record': 'Entry',
  'counter.change': 'Count',
  'counter.set': 'Head count',
  'ban.raise': 'Ban or warning',
  'warning.delete': 'Deleting a warning',
  'inspection.record': 'Inspection',
  'inspection.delete': 'Deleting an inspection',
  'incident.record': 'Incident',
  'incident.note': 'Note on an incident',
  'incident.signOff': 'Sign-off',
}

function Item({ item }: { item: AttentionItem }): ReactNode {
  const client = useClient()
  const view = useView()
  const { run, isBusy, error } = useAction()
  const { fullName, patronName } = item.data as Partial<Record<string, string>>
  return (
    <View style={[layout.stack, layout.ruled, { gap: 6 }]}>
      <Text kind="strong">{[SUBJECTS[item.type], fullName ?? patronName].filter(Boolean).join(': ')}</Text>
      <Text color={colors.caution}>{item.message}</Text>
      <Text kind="quiet">
        Kept on this phone. {guardName(view, item.authorId)}, {formatInstant(view.calendar, item.at)}
      </Text>
      <Gallery photos={numbered(item.photoPaths)} />
      <Banner tone="stop">{error}</Banner>
      <View style={layout.wrap}>
        <Button
          label={item.cause === 'stranded' ? 'Send on their behalf' : 'Try again'}
          disabled={isBusy}
          onPress={() => run(() => client.retry(item.localId))}
        />
        {item.canDismiss && (
          <ConfirmButton
            label="Give up"
            title="Give up on this?"
            detail="It will never be sent."
            action="Give it up"
            onConfirm={() => client.dismiss(item.localId)}
          />
        )}
      </View>
    </View>
  )
}

export function NeedsAttentionScreen(): ReactNode {
  return (
    <Screen title="Needs attention">
      <List
        of={useClientState(({ attention }) => attention)}
        keyOf={({ localId }) => localId}
        whenEmpty="Nothing needs attention"
      >
        {(item) => <Item item={item} />}
      </List>
    </Screen>
  )
}
