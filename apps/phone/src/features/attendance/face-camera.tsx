import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { Camera } from '../../platform/camera'
import type { CameraProps } from '../../platform/camera/types'
import type { CameraStatus } from '../../platform/camera/use-camera-status'
import { system } from '../../platform/system'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

/** The attendance screen keeps the camera's status, since a denial replaces whatever was showing the camera. */
export type LentCamera = Pick<CameraStatus, 'status' | 'onStatus'> & { onShown(isShown: boolean): void }

interface Props extends Pick<CameraProps, 'ref'> {
  camera: LentCamera
  advice: string
  score?: string
}

/** The front camera on a white screen, which is the only light at many doors. */
export function FaceCamera({ ref, camera: { status, onStatus, onShown }, advice, score }: Props): ReactNode {
  useEffect(() => {
    onShown(true)
    return () => onShown(false)
  }, [onShown])

  useEffect(() => {
    const brightening = system.brighten()
    return () => void brightening.then((restore) => restore())
  }, [])
  return (
    <View style={[layout.fill, layout.stack, { backgroundColor: colors.light, alignItems: 'center', gap: 4 }]}>
      <View
        style={{
          flex: 1,
          maxHeight: 420,
          aspectRatio: 0.78,
          borderRadius: 999,
          overflow: 'hidden',
          backgroundColor: colors.raised,
        }}
      >
        <Camera ref={ref} onStatus={onStatus} isFront />
      </View>
      {score && (
        <Text kind="numeral" testID="score" color={colors.ground} style={{ fontSize: 48, lineHeight: 52 }}>
          {score}
        </Text>
      )}
      <Text role="status" kind="strong" color={colors.ground} style={{ minHeight: 48, textAlign: 'center' }}>
        {status === 'silent' ? 'The camera has not started. Allow it if you are asked' : advice}
      </Text>
    </View>
  )
}
