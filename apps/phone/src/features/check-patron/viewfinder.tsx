import Flashlight from 'lucide-react-native/icons/flashlight'
import { type ReactNode, useMemo, useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'
import { Camera } from '../../platform/camera'
import type { CameraProps } from '../../platform/camera/types'
import { idReader } from '../../platform/id-reading'
import { Banner, Button } from '../../ui/controls'
import { colors } from '../../ui/theme'
import { useKeepsStorage } from './use-keeps-storage'
import { useTorch } from './use-torch'

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 3, borderColor: colors.sign },
  torch: { position: 'absolute', right: 8, bottom: 8 },
  notices: { position: 'absolute', top: 0, left: 0, right: 0 },
})
const OUTLINES = StyleSheet.create({
  scan: { height: '70%', aspectRatio: 1 },
  idPhoto: { width: '88%', maxHeight: '90%', aspectRatio: 1.586, borderRadius: 12 },
  face: { height: '80%', aspectRatio: 0.75, borderRadius: 999 },
})

export function Viewfinder({ outline, ...camera }: CameraProps & { outline?: keyof typeof OUTLINES }): ReactNode {
  const reader = useSyncExternalStore(idReader.subscribe, idReader.getStatus)
  const keepsStorage = useKeepsStorage()
  const { isTorchOn, onTorch } = useTorch()
  const torch = useMemo(
    () => (
      <Button
        label="Torch"
        icon={Flashlight}
        hidesLabel
        tone={isTorchOn ? 'sign' : 'plain'}
        onPress={onTorch}
        style={styles.torch}
      />
    ),
    [isTorchOn, onTorch],
  )
  return (
    <View style={styles.frame}>
      <Camera {...camera} isTorchOn={isTorchOn} />
      {outline && <View style={[styles.outline, OUTLINES[outline]]} />}
      {torch}
      <View style={styles.notices}>
        <Banner>
          {outline === 'scan' &&
            !keepsStorage &&
            'This browser may clear unsent records. Add the app to the home screen.'}
        </Banner>
        <Banner>{reader.state === 'loading' && `Loading the ID reader: ${Math.round(reader.progress * 100)}%`}</Banner>
      </View>
    </View>
  )
}
