import { useRef } from 'react'

const REST_MS = 2_000

/** A camera sees one code many times a second, and the last patron's is often still in view. */
export function useFreshCodes(): { isFresh(text: string): boolean; rest(untilOutOfView: boolean): void } {
  const last = useRef({ text: '', sinceMs: 0, untilOutOfView: true })
  return {
    isFresh(text) {
      const nowMs = performance.now()
      const isResting = text === last.current.text && nowMs - last.current.sinceMs < REST_MS
      if (!isResting || last.current.untilOutOfView) last.current = { text, sinceMs: nowMs, untilOutOfView: true }
      return !isResting
    },
    rest(untilOutOfView) {
      last.current = { ...last.current, sinceMs: performance.now(), untilOutOfView }
    },
  }
}
