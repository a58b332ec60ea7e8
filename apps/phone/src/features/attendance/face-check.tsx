import { LIMITS, text } from '@venue-door/protocol'
import { ATTENDANCE, FACE_ADVICE, type FrameResult } from '@venue-door/protocol/routes/attendance'
import { useMachine } from '@xstate/react'
import { type ReactNode, useRef, useState } from 'react'
import { View } from 'react-native'
import type { CameraHandle } from '../../platform/camera/types'
import { useClient, useMe } from '../../session/client'
import { Banner, Button } from '../../ui/controls'
import { DialogButton } from '../../ui/dialog'
import { Prompt } from '../../ui/prompt'
import { SHARE_ROW } from '../../ui/screen'
import { layout } from '../../ui/theme'
import { useSteady } from '../../ui/use-steady'
import { FaceCamera, type LentCamera } from './face-camera'
import { attendanceMachine } from './machine'

function adviceFor(result: FrameResult | null, hasHeld: boolean): string {
  if (!result) return 'Look straight at the camera'
  if (hasHeld) return result.headTurnSeen ? 'Matched. Press Confirm' : 'Matched. Now turn your head to one side'
  if (result.problem) return FACE_ADVICE[result.problem]
  return (result.score ?? 0) >= ATTENDANCE.passScore
    ? 'Hold still'
    : `It needs ${ATTENDANCE.passScore}. Face the light, and take off any cap`
}

interface Props {
  camera: LentCamera
  askButton: ReactNode
  wayOut: ReactNode
}

export function FaceCheck({ camera, askButton, wayOut }: Props): ReactNode {
  const client = useClient()
  const me = useMe()
  const lens = useRef<CameraHandle>(null)
  const [numberWorn, setNumberWorn] = useState(me.numberWorn)
  const takeFrame = async (): Promise<Uint8Array> => (lens.current as CameraHandle).takeFrame()
  const [state, send] = useMachine(attendanceMachine, { input: { client, takeFrame } })
  // Straight after enrolment `camera.status` is still that of its camera, so this one's own word starts the attempt.
  const onStatus = useSteady((status: 'ready' | 'denied') => {
    camera.onStatus(status)
    if (status === 'ready') send({ type: 'start' })
  })
  const { result, selfie, failureCount, error } = state.context
  const isStuck = error !== null || camera.status === 'silent'
  const isPaused = state.matches('failed') || state.matches('lapsed') || state.matches('unavailable')
  const attempt = failureCount > 0 && !selfie ? ` (attempt ${failureCount + 1})` : ''
  const advice = isPaused
    ? state.matches('failed')
      ? 'Your face did not match'
      : 'Paused'
    : adviceFor(result, selfie !== null) + attempt
  return (
    <>
      <FaceCamera ref={lens} camera={{ ...camera, onStatus }} advice={advice} score={String(result?.score ?? '–')} />
      <Banner tone="stop">{error}</Banner>
      <View style={[layout.stack, { gap: 8 }]}>
        {(failureCount >= ATTENDANCE.attemptsBeforeHelp || isStuck) && askButton}
        <View style={layout.wrap}>
          {isPaused && <Button label="Try again" isDoorSize onPress={() => send({ type: 'start' })} />}
          {!isPaused && !me.onDuty && (
            <DialogButton label={numberWorn ? `No. ${numberWorn}` : 'Number worn'} isDoorSize>
              {(close) => (
                <Prompt
                  title="The number you wear tonight"
                  label="Number worn"
                  defaultValue={numberWorn}
                  schema={text(LIMITS.idNumberLength)}
                  submitLabel="Use this number"
                  onSubmit={async (typed) => setNumberWorn(typed)}
                  onClose={close}
                />
              )}
            </DialogButton>
          )}
          <Button
            label="Confirm"
            tone="sign"
            isDoorSize
            style={SHARE_ROW}
            disabled={!state.can({ type: 'confirm', numberWorn })}
            onPress={() => send({ type: 'confirm', numberWorn })}
          />
        </View>
        {isStuck && wayOut}
      </View>
    </>
  )
}
