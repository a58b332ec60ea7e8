import { describeBytes, type RouteOutput } from '@venue-door/protocol'
import {
  banImportsRoute,
  IMPORT_LIMITS,
  importBansRoute,
  undoImportRoute,
} from '@venue-door/protocol/routes/ban-import'
import { counted, formatInstant } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { files } from '../../platform/files'
import { toasts } from '../../platform/toasts'
import { guardName, useClient, useView } from '../../session/client'
import { useAction } from '../../session/use-action'
import { useRemoteList } from '../../session/use-remote'
import { Banner, Button, Row } from '../../ui/controls'
import { ConfirmButton } from '../../ui/dialog'
import { List, Screen, Scroll, SHARE_ROW } from '../../ui/screen'
import { Text } from '../../ui/text'
import { layout } from '../../ui/theme'
import { type ImportOptions, ImportPreview } from './import-preview'

interface Draft {
  name: string
  bytes: Uint8Array
  options: ImportOptions
  list: RouteOutput<typeof importBansRoute>
}

function PastImports(): ReactNode {
  const client = useClient()
  const view = useView()
  const intro = (
    <Text style={layout.stack}>
      Choose a CSV or XLSX file with a row of headings. You see what it holds before anything is added.
    </Text>
  )
  return (
    <List of={useRemoteList(banImportsRoute, {})} ListHeaderComponent={intro} whenEmpty="Nothing has been imported">
      {({ id, banCount, guardId, at }) => (
        <Row
          title={`${counted(banCount, 'ban')} imported`}
          detail={`${guardName(view, guardId)}, ${formatInstant(view.calendar, at)}`}
          end={
            <ConfirmButton
              label="Undo"
              title="Undo this import?"
              detail={`Its ${counted(banCount, 'ban')} will leave every door.`}
              action="Undo import"
              onConfirm={() => client.call(undoImportRoute, { params: { id } })}
            />
          }
        />
      )}
    </List>
  )
}

export function ImportScreen(): ReactNode {
  const client = useClient()
  const [draft, setDraft] = useState<Draft | null>(null)
  const { run, isBusy, error } = useAction()
  async function preview(file: Pick<Draft, 'name' | 'bytes'>, options: ImportOptions): Promise<void> {
    const list = await client.call(
      importBansRoute,
      { query: { ...options, dryRun: 'true' }, body: file.bytes },
      { changesNothing: true },
    )
    setDraft({ ...file, options, list })
  }
  async function choose(): Promise<void> {
    const file = await files.chooseFile()
    if (!file) return
    setDraft(null)
    if (file.size > IMPORT_LIMITS.fileBytes)
      throw new Error(`That file is over the limit of ${describeBytes(IMPORT_LIMITS.fileBytes)}`)
    await preview({ name: file.name, bytes: await file.bytes() }, {})
  }
  async function add({ options, bytes }: Draft): Promise<void> {
    const { newCount } = await client.call(importBansRoute, { query: options, body: bytes })
    toasts.show(`${counted(newCount, 'ban')} added`)
    setDraft(null)
  }
  const actions = (
    <>
      <Button
        label="Choose a file"
        tone={draft ? 'plain' : 'sign'}
        disabled={isBusy}
        style={SHARE_ROW}
        onPress={() => run(choose)}
      />
      {draft && (
        <Button
          label={`Import ${counted(draft.list.newCount, 'ban')}`}
          tone="sign"
          disabled={isBusy || draft.list.newCount === 0}
          style={SHARE_ROW}
          onPress={() => run(() => add(draft))}
        />
      )}
    </>
  )
  return (
    <Screen title="Import bans" actions={actions}>
      <Banner>{isBusy && 'Working…'}</Banner>
      <Banner tone="stop">{error}</Banner>
      {draft ? (
        <Scroll>
          <Text kind="strong">
            {draft.name}: {counted(draft.list.rows.length, 'row')} read, {draft.list.newCount} new
          </Text>
          <View style={[{ gap: 12 }, isBusy && { opacity: 0.5, pointerEvents: 'none' }]}>
            <ImportPreview {...draft} onChange={(options) => run(() => preview(draft, options))} />
          </View>
        </Scroll>
      ) : (
        <PastImports />
      )}
    </Screen>
  )
}
