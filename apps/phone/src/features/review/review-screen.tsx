import { markReviewedRoute, REVIEW_LABELS, type ReviewItem, reviewRoute } from '@venue-door/protocol/routes/review'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { guardName, useClient, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { useRemoteList } from '../../session/use-remote'
import { Banner, Button } from '../../ui/controls'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

const SCREEN_FOR = {
  entry: 'Entry',
  ban: 'Ban',
  inspection: 'Inspection',
  incident: 'Incident',
  shift: 'Shift event',
} as const

function Item({
  item: { id, recordId, kind, title, causes, guardId, at },
  onReviewed,
}: {
  item: ReviewItem
  onReviewed(): void
}): ReactNode {
  const client = useClient()
  const go = useGo()
  const view = useView()
  const { run, isBusy, error } = useAction()
  return (
    <View role="group" aria-label={title} style={[layout.stack, layout.ruled, { gap: 4 }]}>
      <Text kind="strong">{title}</Text>
      <Text color={colors.caution}>{causes.map((cause) => REVIEW_LABELS[cause]).join('. ')}</Text>
      <Text kind="quiet">
        {guardName(view, guardId)}, {formatInstant(view.calendar, at)}
      </Text>
      <Banner tone="stop">{error}</Banner>
      <View style={layout.wrap}>
        {kind !== 'count' && <Button label="Open" onPress={() => go.to(SCREEN_FOR[kind], { id: recordId })} />}
        <Button
          label="Mark as seen"
          disabled={isBusy}
          onPress={() => run(() => client.call(markReviewedRoute, { params: { id } }).then(onReviewed))}
        />
      </View>
    </View>
  )
}

export function ReviewScreen(): ReactNode {
  const items = useRemoteList(reviewRoute, {})
  return (
    <Screen title="Review">
      <List of={items} whenEmpty="Nothing needs a look">
        {(item) => <Item item={item} onReviewed={items.reload} />}
      </List>
    </Screen>
  )
}
