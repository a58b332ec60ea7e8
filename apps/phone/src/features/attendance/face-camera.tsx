import { useKeepAwake } from 'expo-keep-awake'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { Camera } from '../../platform/camera'
import type { CameraProps } from '../../platform/camera/types'
import { system } from '../../platform/system'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'

/** The front camera on a white screen, which is the only light at many doors. */
export function FaceCamera({
  advice,
  score,
  ...camera
}: Pick<CameraProps, 'ref' | 'onStatus'> & { advice: string; score?: string }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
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
        <Camera {...camera} isFront />
      </View>
      {score && (
        <Text kind="numeral" testID="score" color={colors.ground} style={{ fontSize: 48, lineHeight: 52 }}>
          {score}
        </Text>
      )}
      <Text role="status" kind="strong" color={colors.ground} style={{ minHeight: 48, textAlign: 'center' }}>
        {advice}
      </Text>
    </View>
  )
}
