import { useRef, useState } from 'react'

export function messageOf(failure: unknown): string {
  return failure instanceof Error ? failure.message : 'That did not work. Try again.'
}

export interface Action {
  /** Ignored while another is running, so a double tap acts once. Whatever calls it should show `isBusy`. */
  run(work: () => Promise<unknown>): Promise<void>
  isBusy: boolean
  /** True from the first instant, where `isBusy` waits for `busyAfterMs` and a render. */
  isRunning(): boolean
  error: string | null
}

/** `busyAfterMs` spares work that is usually instant the two renders of showing it as busy. */
export function useAction({ busyAfterMs = 0 } = {}): Action {
  const isRunning = useRef(false)
  const [isBusy, setIsBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    const timer = busyAfterMs > 0 ? setTimeout(() => setIsBusy(true), busyAfterMs) : void setIsBusy(true)
    setError(null)
    try {
      await work()
    } catch (failure) {
      setError(messageOf(failure))
    }
    clearTimeout(timer)
    isRunning.current = false
    setIsBusy(false)
  }
  return { run, isBusy, isRunning: () => isRunning.current, error }
}
