import {
  ATTENDANCE,
  enrolPhotoRoute,
  FACE_ADVICE,
  type FaceProblem,
  faceConsentRoute,
} from '@venue-door/protocol/routes/attendance'
import { type ReactNode, useRef, useState } from 'react'
import { View } from 'react-native'
import type { CameraHandle } from '../../platform/camera/types'
import { useClient } from '../../session/client'
import { useAction } from '../../session/use-action'
import { Banner, Button } from '../../ui/controls'
import { Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { layout } from '../../ui/theme'
import { FaceCamera } from './face-camera'

interface Props {
  cameraStatus: 'ready' | 'denied' | undefined
  onCameraStatus(status: 'ready' | 'denied'): void
  onDeclined(): void
  /** "Continue without clocking on", for when the server fails. */
  wayOut: ReactNode
}

export function Enrolment({ cameraStatus, onCameraStatus, onDeclined, wayOut }: Props): ReactNode {
  const client = useClient()
  const camera = useRef<CameraHandle>(null)
  const [progress, setProgress] = useState<{ photoCount: number; problem: FaceProblem | null } | null>(null)
  const { run, isBusy, error } = useAction()
  const answer = (consent: 'given' | 'declined'): Promise<void> =>
    run(async () => {
      await client.call(faceConsentRoute, { body: { consent } })
      if (consent === 'given') setProgress({ photoCount: 0, problem: null })
      else onDeclined()
    })
  const shoot = (): Promise<void> =>
    run(
      async () =>
        camera.current && setProgress(await client.call(enrolPhotoRoute, { body: await camera.current.takeFrame() })),
    )

  const photoNumber = Math.min((progress?.photoCount ?? 0) + 1, ATTENDANCE.referenceCount)
  return (
    <>
      {progress ? (
        <FaceCamera
          ref={camera}
          onStatus={onCameraStatus}
          advice={progress.problem ? FACE_ADVICE[progress.problem] : 'Look straight at the camera, in good light'}
        />
      ) : (
        <Scroll>
          <Text kind="strong">May the venue check your face when you clock on and off?</Text>
          <Text>
            You take three photos. They, and measurements made from them, stay on the venue's own server, where you and
            supervisors can see them. Each clock-on and clock-off keeps one more photo.
          </Text>
          <Text>
            The three are removed when a supervisor resets them, which you can ask for at any time, or when you leave.
            If you decline, a supervisor confirms each shift instead.
          </Text>
        </Scroll>
      )}
      <Banner tone="stop">{error}</Banner>
      <View style={[layout.stack, { gap: 8 }]}>
        {progress ? (
          <>
            <Button
              label={`Take photo ${photoNumber} of ${ATTENDANCE.referenceCount}`}
              tone="sign"
              isDoorSize
              disabled={isBusy || cameraStatus !== 'ready'}
              onPress={shoot}
            />
            {progress.problem && <Button label="Start over" onPress={() => setProgress(null)} />}
          </>
        ) : (
          <>
            <Button label="I agree" tone="sign" isDoorSize disabled={isBusy} onPress={() => answer('given')} />
            <Button label="I decline" disabled={isBusy} onPress={() => answer('declined')} />
          </>
        )}
        {error && wayOut}
      </View>
    </>
  )
}
