import type { VenueView } from '@venue-door/client'
import { readCode } from '@venue-door/id-reader'
import { localDate } from '@venue-door/rules'
import { useMachine } from '@xstate/react'
import { Activity, type ReactNode, useContext, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useGo } from '../../navigation/routes'
import type { CameraHandle } from '../../platform/camera/types'
import { useCameraStatus } from '../../platform/camera/use-camera-status'
import { pickPhoto } from '../../platform/photo-picker'
import { ShownContext, useClient, useIsReadOnly } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner } from '../../ui/controls'
import { Screen } from '../../ui/screen'
import { colors, layout } from '../../ui/theme'
import { useSteady } from '../../ui/use-steady'
import { Counter } from '../dashboard/counter'
import { StatusBanners } from '../dashboard/status-banners'
import { type CameraAction, CameraStep } from './camera-step'
import { type Details, saveCheck } from './check'
import { DenyButton, DenyDialog } from './deny-dialog'
import { DetailsForm } from './details-form'
import { checkMachine } from './machine'
import { useFreshCodes } from './use-fresh-codes'
import { coversCamera, useStepBeneath } from './use-step-beneath'
import { type CardAction, VerificationCard } from './verification-card'

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.ground, overflow: 'hidden' },
})
/** `inert` keeps a browser's keyboard off the covered buttons. */
const COVERED = { 'aria-hidden': true, inert: true }

function Steps(): ReactNode {
  const client = useClient()
  const go = useGo()
  const [{ calendar }] = useState(() => client.getState().view as VenueView)
  const today = (): string => localDate(client.getState().view?.calendar ?? calendar, client.now())
  const [{ value: step, context: check }, send] = useMachine(checkMachine, { input: { client, today } })
  const camera = useRef<CameraHandle>(null)
  const draft = useRef<() => Details>(null)
  const codes = useFreshCodes()
  const [isDenying, setIsDenying] = useState(false)
  const { run, isBusy, isRunning, error } = useAction({ busyAfterMs: 250 })
  const isReadOnly = useIsReadOnly()
  const isShown = useContext(ShownContext) && !isReadOnly
  const cameraStatus = useCameraStatus(isShown)
  const { status, retry } = cameraStatus
  // A camera that failed gets another try each time the guard comes back to this tab.
  useEffect(() => (isShown ? retry : undefined), [isShown, retry])

  function finish(isSaved: boolean): void {
    // After "Start again" a good code is read again, and one that was not recognised is left alone.
    codes.rest(isSaved || !check.details)
    send({ type: 'finish' })
  }
  function save(denyReason: string | null): Promise<void> {
    const details = draft.current?.() ?? check.details
    setIsDenying(false)
    return run(() => saveCheck(client, { ...check, details }, denyReason).then(() => finish(true)))
  }
  async function pickFor(type: 'manual' | 'photo'): Promise<void> {
    const photo = await pickPhoto()
    if (photo !== 'cancelled') send({ type, photo: photo === 'refused' ? null : photo })
  }
  const actions: Record<CameraAction | CardAction, () => unknown> = {
    captureId: () => send({ type: 'captureId' }),
    edit: () => send({ type: 'edit' }),
    addIdPhoto: () => send({ type: 'addIdPhoto' }),
    retakeFace: () => send({ type: 'retakeFace' }),
    skip: () => send({ type: 'photo', photo: null }),
    shoot: () => run(async () => camera.current && send({ type: 'photo', photo: await camera.current.takeStill() })),
    pick: () => run(() => pickFor('photo')),
    manual: () => run(() => pickFor('manual')),
    discard: () => run(async () => finish(false)),
    // Not during a save, or the reason would land on the next check.
    deny: () => isRunning() || setIsDenying(true),
    allow: () => save(null),
    ban: () =>
      check.details &&
      go.to('New ban', { patron: { ...check.details, photos: [check.facePhoto?.jpeg, check.idPhoto?.jpeg] } }),
  }
  const act = useSteady((action: CameraAction | CardAction) => actions[action]())
  // A code that was read while a denial is being saved would be thrown away with that check.
  const onCode = useSteady((text: string) => {
    if (!isRunning() && codes.isFresh(text)) send({ type: 'code', reading: readCode(text, { today: today() }) })
  })

  const beneath = useStepBeneath(step, check)

  if (isReadOnly) return null
  return (
    <>
      <Banner tone="caution">{check.notice}</Banner>
      <Banner tone="stop">{error}</Banner>
      <View style={layout.fill}>
        <View style={layout.fill} {...(coversCamera(step) && COVERED)}>
          <CameraStep
            {...cameraStatus}
            {...beneath}
            ref={camera}
            isShown={isShown}
            isBusy={isBusy}
            act={act}
            // Behind the Deny dialog, the next patron's code would put their name on this denial.
            onCode={step === 'scan' && !isDenying ? onCode : undefined}
          />
        </View>
        {step === 'details' && (
          <View style={styles.cover}>
            <DetailsForm
              check={check}
              today={today()}
              draft={draft}
              onRetake={status === 'ready' ? actions.captureId : undefined}
              onDiscard={actions.discard}
              onDone={(details) => send({ type: 'details', details })}
            >
              <DenyButton act={act} />
            </DetailsForm>
          </View>
        )}
        {/* The card is built while the guard frames the face, and taken down after the next scan has begun. */}
        <Activity mode={step === 'card' ? 'visible' : 'hidden'}>
          <View style={styles.cover}>
            {check.details && <VerificationCard key={check.localId} check={check} details={check.details} act={act} />}
          </View>
        </Activity>
      </View>
      {isDenying && <DenyDialog onDeny={save} onClose={() => setIsDenying(false)} />}
    </>
  )
}

export function CheckPatronScreen(): ReactNode {
  const isReadOnly = useIsReadOnly()
  return (
    <Screen title={isReadOnly ? 'Check Patron' : undefined}>
      <StatusBanners />
      <Steps />
      {!isReadOnly && <Counter />}
    </Screen>
  )
}
