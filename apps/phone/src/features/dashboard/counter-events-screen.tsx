import type { CounterEvent } from '@venue-door/protocol'
import { localTime } from '@venue-door/rules'
import type { ReactNode } from 'react'

import { guardName, useView } from '../../session/client'
import { Row } from '../../ui/controls'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'

function describe({ setTo, delta, entryId }: CounterEvent): string {
  if (setTo !== null) return `Set to ${setTo}`
  if (delta < 0) return 'Exit'
  return entryId ? 'Entry, checked' : 'Entry, counted'
}

export function CounterEventsScreen(): ReactNode {
  const view = useView()
  return (
    <Screen title="Inside now">
      <List
        of={view.counterEvents.filter(({ night }) => night === view.night)}
        whenEmpty="Nobody has been counted tonight"
      >
        {(item) => (
          <Row
            lead={<Text>{localTime(view.calendar, item.at)}</Text>}
            title={describe(item)}
            detail={guardName(view, item.guardId)}
          />
        )}
      </List>
    </Screen>
  )
}
