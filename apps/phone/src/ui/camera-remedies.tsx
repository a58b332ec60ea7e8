import type { ReactNode } from 'react'
import { system } from '../platform/system'
import { Button } from './controls'
import { Text } from './text'

export function CameraRemedies({ onRetry }: { onRetry(): void }): ReactNode {
  return (
    <>
      {system.openSettings ? (
        <Button label="Open settings" onPress={system.openSettings} />
      ) : (
        <Text>Allow it in the browser's settings for this site, behind the icon beside its address.</Text>
      )}
      <Button label="Try the camera again" onPress={onRetry} />
    </>
  )
}
