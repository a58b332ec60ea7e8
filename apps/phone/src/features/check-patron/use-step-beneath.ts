import { useEffect, useRef, useState } from 'react'
import type { CameraStepName } from './camera-step'
import type { Check } from './check'

/** After the card and its photo are drawn, and before it takes a tap. */
const NEXT_SCAN_AFTER_MS = 300

interface StepBeneath {
  step: CameraStepName
  maySkip: boolean
  uncoverCount: number
}

export const coversCamera = (step: string): boolean => step === 'details' || step === 'card'

/**
 * The form and the card cover the camera, which stays warm beneath them, as it last was. Under a card the next scan is
 * then laid out, so that Allow has only to lift the cover.
 */
export function useStepBeneath(step: string, { localId, method, facePhoto }: Check): StepBeneath {
  const beneath = useRef<StepBeneath>({ step: 'scan', maySkip: false, uncoverCount: 0 })
  const coverCount = useRef(0)
  const [settledId, setSettledId] = useState<string | null>(null)
  useEffect(() => {
    if (step !== 'card') return
    const timer = setTimeout(() => setSettledId(localId), NEXT_SCAN_AFTER_MS)
    return () => clearTimeout(timer)
  }, [step, localId])

  if (coversCamera(step)) {
    coverCount.current++
    return settledId === localId ? { ...beneath.current, step: 'scan', maySkip: false } : beneath.current
  }
  const maySkip = step === 'idCopy' || (step === 'face' && (facePhoto !== null || method === 'manual'))
  beneath.current = { step: step as CameraStepName, maySkip, uncoverCount: coverCount.current }
  return beneath.current
}
