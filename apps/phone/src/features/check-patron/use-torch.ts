import { useCallback, useEffect, useState } from 'react'
import { device } from '../../platform/device'

const KEY = 'torch'

/** Remembered across restarts, since a dark door stays dark. */
export function useTorch(): { isTorchOn: boolean; onTorch(): void } {
  const [isTorchOn, setIsTorchOn] = useState(false)
  useEffect(() => void device.secrets.get(KEY).then((saved) => setIsTorchOn(saved === 'on')), [])
  const onTorch = useCallback(() => {
    setIsTorchOn(!isTorchOn)
    void device.secrets.set(KEY, isTorchOn ? 'off' : 'on')
  }, [isTorchOn])
  return { isTorchOn, onTorch }
}
