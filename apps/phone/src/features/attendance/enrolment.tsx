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
import { FaceCamera, type LentCamera } from './face-camera'

/** At a door too dark for any photo to pass, the guard must still be able to work. */
const PROBLEMS_BEFORE_WAY_OUT = 3

interface Props {
  camera: LentCamera
  onDeclined(): void
  /** "Continue without clocking on", for when the server fails. */
  wayOut: ReactNode
}

export function Enrolment({ camera, onDeclined, wayOut }: Props): ReactNode {
  const client = useClient()
  const lens = useRef<CameraHandle>(null)
  const [progress, setProgress] = useState<{ photoCount: number; problem: FaceProblem | null } | null>(null)
  const { run, isBusy, error } = useAction()
  const answer = (consent: 'given' | 'declined'): Promise<void> =>
    run(async () => {
      await client.call(faceConsentRoute, { body: { consent } })
      if (consent === 'given') setProgress({ photoCount: 0, problem: null })
      else onDeclined()
    })
  const [problemCount, setProblemCount] = useState(0)
  const shoot = (): Promise<void> =>
    run(async () => {
      if (!lens.current) return
      const result = await client.call(enrolPhotoRoute, { body: await lens.current.takeFrame() })
      setProgress(result)
      if (result.problem) setProblemCount(problemCount + 1)
    })

  const photoNumber = Math.min((progress?.photoCount ?? 0) + 1, ATTENDANCE.referenceCount)
  return (
    <>
      {progress ? (
        <FaceCamera
          ref={lens}
          camera={camera}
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
              disabled={isBusy || camera.status !== 'ready'}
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
        {(error || camera.status === 'silent' || problemCount >= PROBLEMS_BEFORE_WAY_OUT) && wayOut}
      </View>
    </>
  )
}
