import type { VenueView } from '@venue-door/client'
import { readCode } from '@venue-door/id-reader'
import { localDate } from '@venue-door/rules'
import { useMachine } from '@xstate/react'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useContext, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CameraHandle } from '../../platform/camera/types'
import { useCameraStatus } from '../../platform/camera/use-camera-status'
import { pickPhoto } from '../../platform/photo-picker'
import { ShownContext, useClient, useIsReadOnly } from '../../session/client'
import { useAction } from '../../session/use-action'
import { CameraRemedies } from '../../ui/camera-remedies'
import { Banner, Button } from '../../ui/controls'
import { AfterDoubleTap } from '../../ui/dialog'
import { Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { colors, layout } from '../../ui/theme'
import { Counter } from '../dashboard/counter'
import { StatusBanners } from '../dashboard/status-banners'
import { type Details, saveCheck } from './check'
import { DenyDialog } from './deny-dialog'
import { DetailsForm } from './details-form'
import { checkMachine } from './machine'
import { StorageWarning } from './storage-warning'
import { useFreshCodes } from './use-fresh-codes'
import { useTorch } from './use-torch'
import { VerificationCard } from './verification-card'
import { Viewfinder } from './viewfinder'

const STEPS: Record<string, { title: string; outline?: 'scan' | 'idPhoto' | 'face' }> = {
  scan: { title: 'Scan a code', outline: 'scan' },
  idPhoto: { title: 'ID Photo', outline: 'idPhoto' },
  idCopy: { title: 'ID Photo', outline: 'idPhoto' },
  reading: { title: 'Reading the ID…' },
  face: { title: 'Face photo', outline: 'face' },
}

// Made once, so that React passes over them at each step. They follow the store themselves.
const BANNERS = <StatusBanners />
const COUNTER = <Counter />

export function CheckPatronScreen(): ReactNode {
  const client = useClient()
  const [{ calendar }] = useState(() => client.getState().view as VenueView)
  const today = (): string => localDate(client.getState().view?.calendar ?? calendar, client.now())
  const [{ value: step, context: check }, send] = useMachine(checkMachine, { input: { client, today } })
  const camera = useRef<CameraHandle>(null)
  const draft = useRef<() => Details>(null)
  const codes = useFreshCodes()
  const torch = useTorch()
  const [isDenying, setIsDenying] = useState(false)
  const { run, isBusy, error } = useAction({ busyAfterMs: 250 })
  const isReadOnly = useIsReadOnly()
  const isShown = useContext(ShownContext) && !isReadOnly
  const { status, onStatus, retry } = useCameraStatus(isShown)
  // A camera that failed gets another try each time the guard comes back to this tab.
  useEffect(() => (isShown ? retry : undefined), [isShown, retry])
  const hasNoCamera = status === 'denied' || status === 'silent'

  function onCode(text: string): void {
    if (codes.isFresh(text)) send({ type: 'code', reading: readCode(text, { today: today() }) })
  }
  function finish(isSaved: boolean): void {
    // After "Start again" a good code is read again, and one that was not recognised is left alone.
    codes.rest(isSaved || !check.details)
    send({ type: 'finish' })
  }
  const discard = (): Promise<void> => run(async () => finish(false))
  function save(denyReason: string | null): void {
    const details = draft.current?.() ?? check.details
    setIsDenying(false)
    void run(() => saveCheck(client, { ...check, details }, denyReason).then(() => finish(true)))
  }
  const shoot = (): Promise<void> =>
    run(async () => camera.current && send({ type: 'photo', photo: await camera.current.takeStill() }))
  const pickFor = (type: 'manual' | 'photo'): Promise<void> =>
    run(async () => {
      const photo = await pickPhoto()
      if (photo !== 'cancelled') send({ type, photo: photo === 'refused' ? null : photo })
    })

  function mainAction(): { label: string; onPress(): void; disabled?: boolean } {
    const label = step === 'face' ? 'Take face photo' : 'Take ID photo'
    if (step === 'reading') return { label: 'Type instead', onPress: () => send({ type: 'edit' }) }
    if (hasNoCamera && (step === 'face' || step === 'idCopy'))
      return { label: 'Use the system camera', onPress: () => pickFor('photo') }
    if (hasNoCamera) return { label: 'Manual Entry', onPress: () => pickFor('manual') }
    if (step === 'scan') return { label: 'Capture ID instead', onPress: () => send({ type: 'captureId' }) }
    return { label, onPress: shoot, disabled: isBusy || status !== 'ready' }
  }

  if (isReadOnly) return <Screen title="Check Patron">{BANNERS}</Screen>
  const deny = (
    <Button label="Deny" tone="stop" isDoorSize style={{ minWidth: 100 }} onPress={() => setIsDenying(true)} />
  )
  const isCovered = step === 'details' || step === 'card'
  const isPhotoOptional =
    step === 'idCopy' || (step === 'face' && (check.facePhoto !== null || check.method === 'manual'))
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
              {STEPS[step]?.title}
            </Text>
            {isPhotoOptional && <Button label="Skip" onPress={() => send({ type: 'photo', photo: null })} />}
            {step !== 'scan' && !isCovered && <Button label="Start again" icon={X} hidesLabel onPress={discard} />}
          </View>
          <View style={layout.fill}>
            {status === 'denied' && !isCovered && (
              <Scroll>
                <Text>The camera is not available. Use Manual Entry meanwhile.</Text>
                <CameraRemedies onRetry={retry} />
              </Scroll>
            )}
            {isShown && status !== 'denied' && (
              <Viewfinder
                ref={camera}
                {...torch}
                onStatus={onStatus}
                // Behind the Deny dialog, the next patron's code would put their name on this denial.
                onCode={step === 'scan' && !isDenying ? onCode : undefined}
                outline={STEPS[step]?.outline}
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
                onAddIdPhoto={() => send({ type: 'addIdPhoto' })}
                onRetakeFace={() => send({ type: 'retakeFace' })}
                onDiscard={discard}
                onAllow={() => save(null)}
              >
                {deny}
              </VerificationCard>
            ) : (
              <DetailsForm
                check={check}
                today={today()}
                draft={draft}
                onRetake={hasNoCamera ? undefined : () => send({ type: 'captureId' })}
                onDiscard={discard}
                onDone={(details) => send({ type: 'details', details })}
              >
                {deny}
              </DetailsForm>
            )}
          </View>
        )}
      </View>
      {COUNTER}
      {isDenying && <DenyDialog onDeny={save} onClose={() => setIsDenying(false)} />}
    </Screen>
  )
}
