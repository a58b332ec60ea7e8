import { askSupervisorRoute } from '@venue-door/protocol/routes/attendance'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useCameraStatus } from '../../platform/camera/use-camera-status'
import { toasts } from '../../platform/toasts'
import { useClient, useClientState, useIsSupervisor, useMe } from '../../session/client'
import { useAction } from '../../session/use-action'
import { CameraRemedies } from '../../ui/camera-remedies'
import { Banner, Button } from '../../ui/controls'
import { DialogButton } from '../../ui/dialog'
import { Screen, Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { SignOutButton } from '../settings/sign-out-button'
import { ConfirmShiftDialog } from '../shifts/confirm-shift-dialog'
import { Enrolment } from './enrolment'
import { FaceCheck } from './face-check'

function Notice({ title, detail, children }: { title: string; detail: string; children: ReactNode }): ReactNode {
  return (
    <Scroll>
      <Text kind="title">{title}</Text>
      <Text>{detail}</Text>
      {children}
    </Scroll>
  )
}

/** Leaves as soon as the guard's duty changes, whether by their face or by a supervisor. */
function useLeaveWhenClocked(): boolean {
  const go = useGo()
  const { onDuty } = useMe()
  const [wasOnDuty] = useState(onDuty)
  const leave = useEffectEvent(() => {
    toasts.show(onDuty ? 'Clocked on' : 'Clocked off')
    go.back?.()
  })
  useEffect(() => {
    if (onDuty !== wasOnDuty) leave()
  }, [onDuty, wasOnDuty])
  return wasOnDuty
}

export function AttendanceScreen(): ReactNode {
  const client = useClient()
  const go = useGo()
  const me = useMe()
  const isSupervisor = useIsSupervisor()
  const isClockingOff = useLeaveWhenClocked()
  const isCutOff = useClientState(
    ({ sync, session }) =>
      !['online', 'connecting'].includes(sync.connection) ||
      (session.status === 'signed-in' && session.mode !== 'full'),
  )
  const [isCameraOn, setIsCameraOn] = useState(false)
  const camera = useCameraStatus(isCameraOn)
  const [wantsFace, setWantsFace] = useState(false)

  const { run, isBusy, error } = useAction()

  const wayOut = !isClockingOff && (
    <Button label="Continue without clocking on" isDoorSize onPress={() => go.back?.()} />
  )
  const ask = (): Promise<void> =>
    run(() => client.call(askSupervisorRoute, { body: {} }).then(() => setWantsFace(false)))
  const askButton = <Button label="Ask supervisor" tone="sign" isDoorSize disabled={isBusy} onPress={ask} />
  const faceButton = <Button label="Use the face check" onPress={() => setWantsFace(true)} />
  const isEnrolled = me.faceRefPaths.length > 0
  const isEnrolling = !isEnrolled && (wantsFace || (me.faceConsent !== 'declined' && !me.askedSupervisorAt))

  const lent = { status: camera.status, onStatus: camera.onStatus, onShown: setIsCameraOn }

  function body(): ReactNode {
    if (isCutOff) {
      return (
        <Notice
          title="Attendance needs a connection"
          detail="The door works without one. Entries that you log before clocking on are marked."
        >
          {wayOut}
          <Button label="Try again" disabled={isBusy} onPress={() => run(client.syncNow)} />
        </Notice>
      )
    }
    if (me.askedSupervisorAt && !wantsFace) {
      return (
        <Notice
          title="Waiting for a supervisor"
          detail="Your request is in their Guard Portal. It counts from when you asked."
        >
          {isSupervisor && (
            <DialogButton label="Confirm it yourself">
              {(close) => <ConfirmShiftDialog guard={me} onClose={close} />}
            </DialogButton>
          )}
          {wayOut}
          {faceButton}
        </Notice>
      )
    }
    if (camera.status === 'denied') {
      return (
        <Notice
          title="The camera is not available"
          detail="Attendance compares your face with your enrolled photos, so it needs the front camera."
        >
          <CameraRemedies onRetry={camera.retry} />
          {askButton}
          {wayOut}
        </Notice>
      )
    }
    if (isEnrolled) return <FaceCheck camera={lent} askButton={askButton} wayOut={wayOut} />
    if (isEnrolling) return <Enrolment camera={lent} onDeclined={() => setWantsFace(false)} wayOut={wayOut} />
    return (
      <Notice title="A supervisor confirms your shifts" detail="You have declined the face check.">
        {askButton}
        {faceButton}
      </Notice>
    )
  }

  // Supervisors also sign in at a desk, where they are not starting a shift.
  const mayGoBack = isClockingOff || isSupervisor
  return (
    <Screen
      title={isEnrolling ? 'Face Enrolment' : `Clock ${isClockingOff ? 'off' : 'on'}`}
      onBack={mayGoBack ? undefined : null}
    >
      {body()}
      <Banner tone="stop">{error}</Banner>
      {!mayGoBack && (
        <View style={{ paddingHorizontal: 12, paddingBottom: 12 }}>
          <SignOutButton />
        </View>
      )}
    </Screen>
  )
}
