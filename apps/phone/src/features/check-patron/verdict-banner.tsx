import { FLAG_LABELS } from '@venue-door/protocol'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import OctagonX from 'lucide-react-native/icons/octagon-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { useClientState } from '../../session/client'
import { Text } from '../../ui/text'
import { layout, tones } from '../../ui/theme'
import type { Verdict } from './check'

const SIGNALS = {
  clear: { Icon: CircleCheck, vibration: NotificationFeedbackType.Success },
  caution: { Icon: TriangleAlert, vibration: NotificationFeedbackType.Warning },
  stop: { Icon: OctagonX, vibration: NotificationFeedbackType.Error },
}

function headline({ flags }: Verdict, hasBanList: boolean): { tone: keyof typeof SIGNALS; word: string } {
  const kinds = flags.map(({ kind }) => kind).filter((kind) => kind !== 'expiry_unknown')
  const stops = kinds.filter((kind) => kind === 'banned' || kind === 'underage')
  if (stops.length > 0) return { tone: 'stop', word: stops.join('\n').toUpperCase() }
  if (kinds[0])
    return { tone: 'caution', word: (kinds[0] === 'expired' ? kinds[0] : FLAG_LABELS[kinds[0]]).toUpperCase() }
  return hasBanList ? { tone: 'clear', word: 'CLEAR' } : { tone: 'caution', word: 'BANS UNKNOWN' }
}

/** The verdict as word, icon, colour and vibration. */
export const VerdictBanner = memo(function VerdictBanner({ verdict }: { verdict: Verdict }): ReactNode {
  const { tone, word } = headline(
    verdict,
    useClientState(({ sync }) => sync.syncedAt !== null),
  )
  const { Icon, vibration } = SIGNALS[tone]
  const { ground, ink } = tones[tone]
  useEffect(() => void notificationAsync(vibration).catch(() => undefined), [vibration])
  return (
    <View
      role="status"
      style={[layout.row, { backgroundColor: ground, paddingHorizontal: 12, paddingVertical: 6, gap: 8 }]}
    >
      <Icon color={ink} size={44} />
      <Text kind="title" color={ink} style={layout.fill}>
        {word}
      </Text>
      <Text color={ink} maxFontSizeMultiplier={1}>
        age
      </Text>
      <Text kind="numeral" color={ink}>
        {verdict.age}
      </Text>
    </View>
  )
})
