import { describeBytes } from '@venue-door/protocol'
import { type ExportRequest, exportLinkRoute } from '@venue-door/protocol/routes/exports'
import Download from 'lucide-react-native/icons/download'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { files } from '../../platform/files'
import { useClient } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { SHARE_ROW } from '../../ui/screen'
import type { Tone } from '../../ui/theme'

export function ExportButton({
  label,
  request,
  tone,
}: {
  label: string
  request: ExportRequest
  tone?: Tone
}): ReactNode {
  const client = useClient()
  const [progress, setProgress] = useState('')
  const { run, isBusy, error } = useAction()
  async function download(): Promise<void> {
    setProgress('0 KB')
    // Not `changesNothing`: this phone's own unsent records go first, so that they are in the file.
    const { url, fileName } = await client.call(exportLinkRoute, { body: request })
    await files.download(`${client.getState().serverUrl}${url}`, fileName, (bytes) => setProgress(describeBytes(bytes)))
  }
  return (
    <View style={SHARE_ROW}>
      <Button label={label} icon={Download} tone={tone} disabled={isBusy} onPress={() => run(download)} />
      <Banner>{isBusy && `Exporting: ${progress} so far`}</Banner>
      <Banner tone="stop">{error}</Banner>
    </View>
  )
}
