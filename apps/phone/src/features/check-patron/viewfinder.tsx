import Flashlight from 'lucide-react-native/icons/flashlight'
import { type ReactNode, useSyncExternalStore } from 'react'
import { View } from 'react-native'
import { Camera } from '../../platform/camera'
import type { CameraProps } from '../../platform/camera/types'
import { idReader } from '../../platform/id-reading'
import { Banner, Button } from '../../ui/controls'
import { colors, layout } from '../../ui/theme'

const OUTLINES = {
  scan: { height: '70%', aspectRatio: 1 },
  idPhoto: { width: '88%', maxHeight: '90%', aspectRatio: 1.586, borderRadius: 12 },
  face: { height: '80%', aspectRatio: 0.75, borderRadius: 999 },
} as const

export function Viewfinder({
  outline,
  onTorch,
  ...camera
}: CameraProps & { outline?: keyof typeof OUTLINES; onTorch(): void }): ReactNode {
  const reader = useSyncExternalStore(idReader.subscribe, idReader.getStatus)
  return (
    <>
      <View style={[layout.fill, { alignItems: 'center', justifyContent: 'center' }]}>
        <Camera {...camera} />
        {outline && <View style={[OUTLINES[outline], { borderWidth: 3, borderColor: colors.sign }]} />}
        {outline && (
          <Button
            label="Torch"
            icon={Flashlight}
            hidesLabel
            tone={camera.isTorchOn ? 'sign' : 'plain'}
            onPress={onTorch}
            style={{ position: 'absolute', right: 8, bottom: 8 }}
          />
        )}
      </View>
      <Banner>{reader.state === 'loading' && `Loading the ID reader: ${Math.round(reader.progress * 100)}%`}</Banner>
    </>
  )
}
