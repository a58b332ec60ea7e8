import X from 'lucide-react-native/icons/x'
import { memo, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'
import type { CameraHandle } from '../../platform/camera/types'
import type { CameraStatus } from '../../platform/camera/use-camera-status'
import { CameraRemedies } from '../../ui/camera-remedies'
import { Button } from '../../ui/controls'
import { AfterDoubleTap } from '../../ui/dialog'
import { Scroll } from '../../ui/screen'
import { Text } from '../../ui/text'
import { layout } from '../../ui/theme'
import { DenyButton } from './deny-dialog'
import { Viewfinder } from './viewfinder'

export type CameraStepName = 'scan' | 'idPhoto' | 'idCopy' | 'reading' | 'face'

export type CameraAction = 'captureId' | 'edit' | 'shoot' | 'pick' | 'manual' | 'skip' | 'discard' | 'deny'

const STEPS = {
  scan: { title: 'Scan a code', outline: 'scan', label: 'Capture ID instead', action: 'captureId' },
  idPhoto: { title: 'ID Photo', outline: 'idPhoto', label: 'Take ID photo', action: 'shoot' },
  idCopy: { title: 'ID Photo', outline: 'idPhoto', label: 'Take ID photo', action: 'shoot' },
  reading: { title: 'Reading the ID…', outline: undefined, label: 'Type instead', action: 'edit' },
  face: { title: 'Face photo', outline: 'face', label: 'Take face photo', action: 'shoot' },
} as const

function mainAction(step: CameraStepName, hasCamera: boolean): { label: string; action: CameraAction } {
  if (hasCamera || step === 'reading') return STEPS[step]
  return step === 'face' || step === 'idCopy'
    ? { label: 'Use the system camera', action: 'pick' }
    : { label: 'Manual Entry', action: 'manual' }
}

interface Props extends CameraStatus {
  ref: Ref<CameraHandle>
  step: CameraStepName
  isShown: boolean
  isBusy: boolean
  maySkip: boolean
  /** Changes when a form or a card above has gone, which is a new step even where its name is the same. */
  uncoverCount: number
  onCode?(text: string): void
  act(action: CameraAction): void
}

const Heading = memo(function Heading({ step, maySkip, act }: Pick<Props, 'step' | 'maySkip' | 'act'>): ReactNode {
  return (
    <View style={[layout.row, { paddingLeft: 12, minHeight: 48 }]}>
      <Text role="heading" kind="title" style={layout.fill}>
        {STEPS[step].title}
      </Text>
      {maySkip && <Button label="Skip" onPress={() => act('skip')} />}
      {step !== 'scan' && <Button label="Start again" icon={X} hidesLabel onPress={() => act('discard')} />}
    </View>
  )
})

const Actions = memo(function Actions({
  step,
  status,
  isBusy,
  act,
}: Pick<Props, 'step' | 'status' | 'isBusy' | 'act'>): ReactNode {
  const { label, action } = mainAction(step, status === 'starting' || status === 'ready')
  return (
    <View style={layout.doorActions}>
      <DenyButton act={act} disabled={isBusy} />
      <Button
        label={label}
        tone="sign"
        isDoorSize
        style={layout.fill}
        disabled={action === 'shoot' && (isBusy || status !== 'ready')}
        onPress={() => act(action)}
      />
    </View>
  )
})

export const CameraStep = memo(function CameraStep({
  ref,
  step,
  status,
  onStatus,
  retry,
  isShown,
  isBusy,
  maySkip,
  uncoverCount,
  onCode,
  act,
}: Props): ReactNode {
  return (
    <>
      <Heading step={step} maySkip={maySkip} act={act} />
      <View style={layout.fill}>
        {status === 'denied' ? (
          <Scroll>
            <Text>The camera is not available. Use Manual Entry meanwhile.</Text>
            <CameraRemedies onRetry={retry} />
          </Scroll>
        ) : (
          isShown && <Viewfinder ref={ref} onStatus={onStatus} onCode={onCode} outline={STEPS[step].outline} />
        )}
      </View>
      <AfterDoubleTap step={`${step} ${uncoverCount}`}>
        <Actions step={step} status={status} isBusy={isBusy} act={act} />
      </AfterDoubleTap>
    </>
  )
})
