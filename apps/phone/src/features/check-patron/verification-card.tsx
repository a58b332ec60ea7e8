import { FLAG_LABELS } from '@venue-door/protocol'
import { FLAG_GATES, formatDate, formatInstant } from '@venue-door/rules'
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics'
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import OctagonX from 'lucide-react-native/icons/octagon-x'
import Pencil from 'lucide-react-native/icons/pencil'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useEffect, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useCalendar, useClient, useClientState } from '../../session/client'
import { Banner, Button } from '../../ui/controls'
import { AfterDoubleTap, Dialog } from '../../ui/dialog'
import { StillPhoto } from '../../ui/photo'
import { Text } from '../../ui/text'
import { colors, layout, tones } from '../../ui/theme'
import { useHoldAnnouncements } from '../dashboard/use-announcements'
import { type Check, type Details, disagreementIn, type Verdict } from './check'
import { Findings } from './findings'
import { useVerdict } from './use-verdict'

const SIGNALS = {
  clear: { Icon: CircleCheck, vibration: NotificationFeedbackType.Success },
  caution: { Icon: TriangleAlert, vibration: NotificationFeedbackType.Warning },
  stop: { Icon: OctagonX, vibration: NotificationFeedbackType.Error },
}
const PHOTO = { flex: 1, height: 112 }

function headline({ flags }: Verdict, hasBanList: boolean): { tone: keyof typeof SIGNALS; word: string } {
  const kinds = flags.map(({ kind }) => kind).filter((kind) => kind !== 'expiry_unknown')
  const stops = kinds.filter((kind) => kind === 'banned' || kind === 'underage')
  if (stops.length > 0) return { tone: 'stop', word: stops.join('\n').toUpperCase() }
  if (kinds[0])
    return { tone: 'caution', word: (kinds[0] === 'expired' ? kinds[0] : FLAG_LABELS[kinds[0]]).toUpperCase() }
  return hasBanList ? { tone: 'clear', word: 'CLEAR' } : { tone: 'caution', word: 'BANS UNKNOWN' }
}

const toConfirm = ({ flags }: Verdict): string =>
  flags
    .filter(({ kind }) => FLAG_GATES[kind] === 'confirm')
    .map(({ kind }) => FLAG_LABELS[kind])
    .join(', ')

interface Props {
  check: Check
  details: Details
  /** The Deny button. */
  children: ReactNode
  onEdit(): void
  onAddIdPhoto(): void
  onRetakeFace(): void
  onAllow(): void
  onDiscard(): void
}

export function VerificationCard({
  check,
  details,
  children,
  onEdit,
  onAddIdPhoto,
  onRetakeFace,
  onAllow,
  onDiscard,
}: Props): ReactNode {
  const client = useClient()
  const go = useGo()
  const calendar = useCalendar()
  const syncedAt = useClientState(({ sync }) => sync.syncedAt)
  // As the card opened: this patron's own entry must not bring the warning up.
  const [isFull] = useState(() => {
    const venue = client.getState().view?.venue
    return venue !== undefined && venue.occupancy >= venue.capacity
  })
  useHoldAnnouncements()
  const [asked, setAsked] = useState<{ flags: string } | null>(null)
  const verdict = useVerdict(check.localId, details)
  const { tone, word } = headline(verdict, syncedAt !== null)
  const { Icon, vibration } = SIGNALS[tone]
  const { ground, ink } = tones[tone]
  const isExpired = verdict.flags.some(({ kind }) => kind === 'expired')
  useEffect(() => void notificationAsync(vibration).catch(() => undefined), [vibration])

  /** Judged again at the tap: midnight may have passed, or a ban arrived. Only what was confirmed passes. */
  function allow(confirmed: string): void {
    const latest = client.assess(details)
    const flags = toConfirm(latest)
    if (latest.gate !== 'blocked' && (flags === '' || flags === confirmed)) onAllow()
    else setAsked({ flags })
  }

  return (
    <>
      <View role="status" style={[layout.row, { backgroundColor: ground, paddingHorizontal: 12, paddingVertical: 6 }]}>
        <Icon color={ink} size={44} />
        <Text kind="title" color={ink} style={layout.fill}>
          {word}
        </Text>
        <Text color={ink}>age</Text>
        <Text kind="numeral" color={ink}>
          {verdict.age}
        </Text>
      </View>
      <ScrollView contentContainerStyle={[layout.stack, { gap: 6, paddingTop: 8, paddingBottom: 0 }]}>
        <Banner tone="caution">{disagreementIn(check.reading)}</Banner>
        <Banner tone="caution">{isFull && 'The venue is at capacity'}</Banner>
        <Findings flags={verdict.flags} patron={details} />
        <View style={layout.row}>
          {check.idPhoto ? (
            <StillPhoto still={check.idPhoto} label="ID photo" style={PHOTO} />
          ) : (
            <Button label="Add ID photo" style={PHOTO} onPress={onAddIdPhoto} />
          )}
          {check.facePhoto ? (
            <Pressable role="button" aria-label="Retake face photo" style={layout.fill} onPress={onRetakeFace}>
              <StillPhoto still={check.facePhoto} label="Face photo" style={{ height: PHOTO.height }} />
            </Pressable>
          ) : (
            <Button label="Add face photo" style={PHOTO} onPress={onRetakeFace} />
          )}
        </View>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text kind="title">{details.fullName}</Text>
            <Text>
              Born {formatDate(details.dob)}
              {details.gender !== 'unknown' && ` · ${details.gender}`}
            </Text>
            <Text>ID {details.idNumber}</Text>
            <Text color={isExpired ? colors.caution : undefined}>
              {details.idExpiry
                ? `${isExpired ? 'EXPIRED' : 'Expires'} ${formatDate(details.idExpiry)}`
                : 'Expiry unknown'}
            </Text>
          </View>
          <View style={{ gap: 4 }}>
            <Button label="Edit details" icon={Pencil} hidesLabel onPress={onEdit} />
            <Button label="Start again" icon={X} hidesLabel onPress={onDiscard} />
          </View>
        </View>
        <Banner tone="caution">{!syncedAt && 'This phone does not have the whole ban list.'}</Banner>
        <View style={layout.row}>
          <Text kind="quiet" style={layout.fill}>
            {check.reading.source === 'qr' && 'QR details are unverified.\n'}
            {syncedAt && `Ban list as of ${formatInstant(calendar, syncedAt)}`}
          </Text>
          <Button
            label="Ban or warn"
            icon={Ban}
            hidesLabel
            onPress={() =>
              go.to('New ban', { patron: { ...details, photos: [check.facePhoto?.jpeg, check.idPhoto?.jpeg] } })
            }
          />
        </View>
      </ScrollView>
      <AfterDoubleTap>
        <View style={[layout.doorActions, { gap: 56 }]}>
          {children}
          <Button
            label="Allow entry"
            tone={verdict.gate === 'open' ? 'clear' : 'caution'}
            isDoorSize
            style={layout.fill}
            disabled={verdict.gate === 'blocked'}
            onPress={() => allow('')}
          />
        </View>
      </AfterDoubleTap>
      {asked && verdict.gate === 'confirm' && (
        <Dialog key={asked.flags} title={`${asked.flags}. Allow anyway?`} onClose={() => setAsked(null)}>
          <Text>The entry will record that you overrode this.</Text>
          <Button label="Allow anyway" tone="caution" isDoorSize onPress={() => allow(asked.flags)} />
        </Dialog>
      )}
    </>
  )
}
