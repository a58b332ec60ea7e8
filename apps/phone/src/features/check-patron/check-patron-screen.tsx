import type { VenueView } from '@venue-door/client'
import { readCode } from '@venue-door/id-reader'
import { localDate } from '@venue-door/rules'
import { useMachine } from '@xstate/react'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useContext, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CameraHandle } from '../../platform/camera/types'
import { pickPhoto } from '../../platform/photo-picker'
import { ShownContext, useClient, useIsReadOnly } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { AfterDoubleTap } from '../../ui/dialog'
import { Empty, Screen } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { Counter } from '../dashboard/counter'
import { StatusBanners } from '../dashboard/status-banners'
import { saveCheck } from './check'
import { DenyButton } from './deny-button'
import { DetailsForm } from './details-form'
import { checkMachine } from './machine'
import { StorageWarning } from './storage-warning'
import { useTorch } from './use-torch'
import { VerificationCard } from './verification-card'
import { Viewfinder } from './viewfinder'

const TITLES = { scan: 'Scan a code', idPhoto: 'ID Photo', reading: 'Reading the ID…', face: 'Face photo' }
/** The last patron's code is ignored until it has been out of view this long. */
const CODE_REST_MS = 2_000

// Made once, so that React passes over them at each step. They follow the store themselves.
const BANNERS = <StatusBanners />
const COUNTER = <Counter />

export function CheckPatronScreen(): ReactNode {
  const client = useClient()
  const [{ calendar }] = useState(() => client.getState().view as VenueView)
  const today = (): string => localDate(client.getState().view?.calendar ?? calendar, client.now())
  const [{ value: step, context: check }, send] = useMachine(checkMachine, { input: { client, today } })
  const camera = useRef<CameraHandle>(null)
  const lastCode = useRef({ text: '', seenMs: 0 })
  const [cameraStatus, setCameraStatus] = useState<'ready' | 'denied'>()
  const torch = useTorch()
  const { run, isBusy, error } = useAction({ busyAfterMs: 250 })
  const isFocused = useContext(ShownContext)
  const isReadOnly = useIsReadOnly()
  const isDenied = cameraStatus === 'denied'

  function onCode(text: string): void {
    const isRepeat = text === lastCode.current.text && performance.now() - lastCode.current.seenMs < CODE_REST_MS
    lastCode.current = { text, seenMs: performance.now() }
    if (!isRepeat) send({ type: 'code', reading: readCode(text, { today: today() }) })
  }
  function finish(): void {
    lastCode.current.seenMs = performance.now()
    send({ type: 'finish' })
  }
  const save = (denyReason: string | null): Promise<void> =>
    run(() => saveCheck(client, check, denyReason).then(finish))
  const shoot = (): Promise<void> =>
    run(async () => camera.current && send({ type: 'photo', photo: await camera.current.takeStill() }))
  const enterManually = (): Promise<void> =>
    run(async () => {
      const photo = await pickPhoto()
      if (photo !== 'cancelled') send({ type: 'manual', photo: photo === 'refused' ? null : photo })
    })

  function mainAction(): { label: string; onPress(): void; disabled?: boolean } {
    if (step === 'reading') return { label: 'Type instead', onPress: () => send({ type: 'edit' }) }
    if (isDenied) return { label: 'Manual Entry', onPress: enterManually }
    if (step === 'scan') return { label: 'Capture ID instead', onPress: () => send({ type: 'captureId' }) }
    return {
      label: step === 'face' ? 'Take face photo' : 'Take ID photo',
      onPress: shoot,
      disabled: isBusy || !cameraStatus,
    }
  }

  if (isReadOnly)
    return (
      <Screen title="Check Patron">
        <StatusBanners />
      </Screen>
    )
  const deny = <DenyButton key={check.localId} onDeny={save} />
  const isCovered = step === 'details' || step === 'card'
  return (
    <Screen>
      {BANNERS}
      <StorageWarning isShown={step === 'scan'} />
      <Banner tone="caution">{check.notice}</Banner>
      <Banner tone="stop">{error}</Banner>
      <View style={layout.fill}>
        {/* The form and the card cover the camera, which stays warm beneath them. */}
        <View style={layout.fill} aria-hidden={isCovered}>
          <View style={[layout.row, { paddingLeft: 12, minHeight: 48 }]}>
            <Text role="heading" kind="title" style={layout.fill}>
              {TITLES[step as keyof typeof TITLES]}
            </Text>
            {step !== 'scan' && !isCovered && <Button label="Start again" icon={X} hidesLabel onPress={finish} />}
          </View>
          <View style={layout.fill}>
            {isDenied && (
              <Empty>
                The camera is not available. Allow it in the settings and reopen the app, or use Manual Entry.
              </Empty>
            )}
            {isFocused && !isDenied && (
              <Viewfinder
                ref={camera}
                {...torch}
                onStatus={setCameraStatus}
                onCode={step === 'scan' ? onCode : undefined}
                outline={step === 'scan' || step === 'idPhoto' || step === 'face' ? step : undefined}
              />
            )}
          </View>
          {!isCovered && (
            <AfterDoubleTap step={step}>
              <View style={layout.doorActions}>
                {deny}
                <Button {...mainAction()} tone="sign" isDoorSize style={layout.fill} />
              </View>
            </AfterDoubleTap>
          )}
        </View>
        {isCovered && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}>
            {step === 'card' && check.details ? (
              <VerificationCard
                check={check}
                details={check.details}
                onEdit={() => send({ type: 'edit' })}
                onDiscard={finish}
                onAllow={() => save(null)}
              >
                {deny}
              </VerificationCard>
            ) : (
              <DetailsForm
                check={check}
                today={today()}
                onRetake={isDenied ? undefined : () => send({ type: 'captureId' })}
                onDone={(details) => send({ type: 'details', details })}
              >
                {deny}
              </DetailsForm>
            )}
          </View>
        )}
      </View>
      {COUNTER}
    </Screen>
  )
}
