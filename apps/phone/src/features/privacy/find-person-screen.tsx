import type { RouteOutput } from '@venue-door/protocol'
import { findPeopleRoute, MAX_PEOPLE_FOUND } from '@venue-door/protocol/routes/privacy'
import { formatDate } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useClient } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { Field } from '../../ui/fields'
import { List, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { layout } from '../../ui/theme'
import { ExportButton } from '../reports/export-button'

const SEARCH = { changesNothing: true, timeoutMs: 60_000 }

export function FindPersonScreen(): ReactNode {
  const client = useClient()
  const [q, setQ] = useState('')
  const [found, setFound] = useState<RouteOutput<typeof findPeopleRoute> | null>(null)
  const { run, isBusy, error } = useAction()
  const search = (): Promise<void> => run(() => client.call(findPeopleRoute, { body: { q } }, SEARCH).then(setFound))
  return (
    <Screen title="Find a person">
      <View style={[layout.stack, layout.ruled]}>
        <Field label="Name or ID number" value={q} onChangeText={setQ} onSubmitEditing={search} />
        <Button label={isBusy ? 'Searching…' : 'Search all records'} tone="sign" disabled={isBusy} onPress={search} />
      </View>
      <Banner tone="stop">{error}</Banner>
      <Banner>
        {found?.items.length === MAX_PEOPLE_FOUND && `Only ${MAX_PEOPLE_FOUND} are shown. Type more to narrow it.`}
      </Banner>
      <List
        of={found?.items ?? []}
        keyOf={({ personRef }) => personRef}
        whenEmpty={found ? 'Nothing is held on anyone like that' : 'Each search and export is in the audit log'}
      >
        {({ personRef, fullName, dob, idNumber }) => (
          <View role="group" aria-label={fullName} style={[layout.stack, layout.ruled, { gap: 4 }]}>
            <Text kind="strong">{fullName}</Text>
            <Text kind="quiet">
              {[dob && `Born ${formatDate(dob)}`, idNumber].filter(Boolean).join(' · ') || 'Named only'}
            </Text>
            <ExportButton label="Export their records" request={{ kind: 'person-pdf', personRef }} />
          </View>
        )}
      </List>
    </Screen>
  )
}
