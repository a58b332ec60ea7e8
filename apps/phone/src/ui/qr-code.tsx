import { create } from 'qrcode'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { colors } from './theme'

const QUIET_ZONE = 4

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { size, data } = create(text).modules
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  )
  return (
    <View role="img" aria-label={label} style={{ alignSelf: 'center', backgroundColor: colors.light }}>
      <Svg
        width={220}
        height={220}
        viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${size + 2 * QUIET_ZONE} ${size + 2 * QUIET_ZONE}`}
      >
        <Path d={squares.join('')} fill={colors.ground} />
      </Svg>
    </View>
  )
}
