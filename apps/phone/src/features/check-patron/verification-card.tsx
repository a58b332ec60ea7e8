/** Each part is memoised, so that the face photo is all that is left to render at the shutter. */
import { FLAG_LABELS } from '@venue-door/protocol'
import { FLAG_GATES, formatDate, formatInstant, type Gate } from '@venue-door/rules'
import Ban from 'lucide-react-native/icons/ban'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactNode, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import type { Still } from '../../platform/camera/types'
import { useCalendar, useClient, useClientState } from '../../session/client'
import { Banner, Button } from '../../ui/controls'
import { AfterDoubleTap, Dialog } from '../../ui/dialog'
import { StillPhoto } from '../../ui/photo'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { useHoldAnnouncements } from '../dashboard/use-announcements'
import { type Check, type Details, disagreementIn, type Verdict } from './check'
import { DenyButton } from './deny-dialog'
import { Findings } from './findings'
import { useVerdict } from './use-verdict'
import { VerdictBanner } from './verdict-banner'

export type CardAction = 'edit' | 'addIdPhoto' | 'retakeFace' | 'ban' | 'discard' | 'deny' | 'allow'

interface Part {
  details: Details
  act(action: CardAction): void
}

const PHOTO = { flex: 1, height: 112 }
const CONTENT = [layout.stack, { gap: 6, paddingTop: 8, paddingBottom: 0 }]

const toConfirm = ({ flags }: Verdict): string =>
  flags
    .filter(({ kind }) => FLAG_GATES[kind] === 'confirm')
    .map(({ kind }) => FLAG_LABELS[kind])
    .join(', ')

const IdPhoto = memo(function IdPhoto({ still, act }: Pick<Part, 'act'> & { still: Still | null }): ReactNode {
  if (still) return <StillPhoto still={still} label="ID photo" style={PHOTO} />
  return <Button label="Add ID photo" style={PHOTO} onPress={() => act('addIdPhoto')} />
})

const Particulars = memo(function Particulars({
  details,
  isExpired,
  isUnverified,
  act,
}: Part & { isExpired: boolean; isUnverified: boolean }): ReactNode {
  const calendar = useCalendar()
  const syncedAt = useClientState(({ sync }) => sync.syncedAt)
  return (
    <>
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
          <Button label="Edit details" icon={Pencil} hidesLabel onPress={() => act('edit')} />
          <Button label="Start again" icon={X} hidesLabel onPress={() => act('discard')} />
        </View>
      </View>
      <Banner tone="caution">{!syncedAt && 'This phone does not have the whole ban list.'}</Banner>
      <View style={layout.row}>
        <Text kind="quiet" style={layout.fill}>
          {isUnverified && 'QR details are unverified.\n'}
          {syncedAt && `Ban list as of ${formatInstant(calendar, syncedAt)}`}
        </Text>
        <Button label="Ban or warn" icon={Ban} hidesLabel onPress={() => act('ban')} />
      </View>
    </>
  )
})

const Decision = memo(function Decision({ details, gate, act }: Part & { gate: Gate }): ReactNode {
  const client = useClient()
  const [asked, setAsked] = useState<{ flags: string } | null>(null)
  /** Judged again at the tap: midnight may have passed, or a ban arrived. Only what was confirmed passes. */
  function allow(confirmed: string): void {
    const latest = client.assess(details)
    const flags = toConfirm(latest)
    if (latest.gate !== 'blocked' && (flags === '' || flags === confirmed)) act('allow')
    else setAsked({ flags })
  }
  return (
    <>
      <AfterDoubleTap>
        <View style={[layout.doorActions, { gap: 56 }]}>
          <DenyButton act={act} />
          <Button
            label="Allow entry"
            tone={gate === 'open' ? 'clear' : 'caution'}
            isDoorSize
            style={layout.fill}
            disabled={gate === 'blocked'}
            onPress={() => allow('')}
          />
        </View>
      </AfterDoubleTap>
      {asked && gate !== 'blocked' && asked.flags !== '' && (
        <Dialog key={asked.flags} title={`${asked.flags}. Allow anyway?`} onClose={() => setAsked(null)}>
          <Text>The entry will record that you overrode this.</Text>
          <Button
            label="Allow anyway"
            tone="caution"
            isDoorSize
            onPress={() => {
              setAsked(null)
              allow(asked.flags)
            }}
          />
        </Dialog>
      )}
    </>
  )
})

export function VerificationCard({ check, details, act }: Part & { check: Check }): ReactNode {
  const verdict = useVerdict(check.localId, details)
  // This patron's own entry must not bring the warning up.
  const isFull = useClientState(
    ({ view }) =>
      view !== null && view.venue.occupancy - Number(view.unsentIds.has(check.localId)) >= view.venue.capacity,
  )
  useHoldAnnouncements()
  return (
    <>
      <VerdictBanner verdict={verdict} />
      <ScrollView contentContainerStyle={CONTENT}>
        <Banner tone="caution">{disagreementIn(check.reading)}</Banner>
        <Banner tone="caution">{isFull && 'The venue is at capacity'}</Banner>
        <Findings flags={verdict.flags} patron={details} />
        <View style={layout.row}>
          <IdPhoto still={check.idPhoto} act={act} />
          <Pressable
            role="button"
            aria-label={check.facePhoto ? 'Retake face photo' : 'Add face photo'}
            style={layout.fill}
            onPress={() => act('retakeFace')}
          >
            <StillPhoto still={check.facePhoto} label="Face photo" style={{ height: PHOTO.height }} />
          </Pressable>
        </View>
        <Particulars
          details={details}
          isExpired={verdict.flags.some(({ kind }) => kind === 'expired')}
          isUnverified={check.reading.source === 'qr'}
          act={act}
        />
      </ScrollView>
      <Decision details={details} gate={verdict.gate} act={act} />
    </>
  )
}
