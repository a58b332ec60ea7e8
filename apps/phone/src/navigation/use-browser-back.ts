import { useContext, useEffect, useEffectEvent } from 'react'
import { system } from '../platform/system'
import { ShownContext } from '../session/client'

export function useBrowserBack(back: (() => void) | null | undefined): void {
  const isOn = useContext(ShownContext) && Boolean(back)
  const goBack = useEffectEvent(() => back?.())
  useEffect(() => (isOn ? system.onBrowserBack(goBack) : undefined), [isOn])
}
