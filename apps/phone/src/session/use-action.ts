import { useRef, useState } from 'react'

export function messageOf(failure: unknown): string {
  return failure instanceof Error ? failure.message : 'That did not work. Try again.'
}

export interface Action {
  /** Ignored while another is running, so a double tap acts once. */
  run(work: () => Promise<unknown>): Promise<void>
  isBusy: boolean
  error: string | null
}

export function useAction(): Action {
  const isRunning = useRef(false)
  const [isBusy, setIsBusy] = useState(false)
  const [error, setError] = useState<string | null>(null)
  async function run(work: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return
    isRunning.current = true
    setIsBusy(true)
    setError(null)
    try {
      await work()
    } catch (failure) {
      setError(messageOf(failure))
    }
    isRunning.current = false
    setIsBusy(false)
  }
  return { run, isBusy, error }
}
