import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useCallback, useEffect, useId, useState } from 'react'
import { AppState } from 'react-native'

const SILENT_AFTER_MS = 4_000

export interface CameraStatus {
  /** `silent`: it has neither started nor failed, as when a permission prompt goes unanswered. It may still start. */
  status: 'starting' | 'silent' | 'ready' | 'denied'
  onStatus(status: 'ready' | 'denied'): void
  retry(): void
}

const ignore = (): undefined => undefined

/** For a camera that is mounted while `isOn` and not denied. The screen stays awake meanwhile. */
export function useCameraStatus(isOn: boolean): CameraStatus {
  const [status, setStatus] = useState<CameraStatus['status']>('starting')
  const retry = useCallback(() => setStatus((last) => (last === 'denied' ? 'starting' : last)), [])
  const tag = useId()
  useEffect(() => {
    // Leaving the app can cost it the camera, and in a browser the wake lock too.
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return
      retry()
      if (isOn) activateKeepAwakeAsync(tag).catch(ignore)
    })
    return () => listener.remove()
  }, [isOn, retry, tag])
  useEffect(() => {
    if (!isOn) return
    activateKeepAwakeAsync(tag).catch(ignore)
    return () => {
      deactivateKeepAwake(tag).catch(ignore)
      setStatus((last) => (last === 'denied' ? last : 'starting'))
    }
  }, [isOn, tag])
  useEffect(() => {
    if (!isOn || status !== 'starting') return
    const timer = setTimeout(() => setStatus('silent'), SILENT_AFTER_MS)
    return () => clearTimeout(timer)
  }, [isOn, status])
  return { status, onStatus: setStatus, retry }
}
