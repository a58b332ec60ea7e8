import { useCallback, useLayoutEffect, useRef } from 'react'

/** One function for the component's whole life, which calls the latest `handler`. It lets children skip rendering. */
export function useSteady<Argument>(handler: (argument: Argument) => unknown): (argument: Argument) => void {
  const latest = useRef(handler)
  useLayoutEffect(() => {
    latest.current = handler
  })
  return useCallback((argument) => void latest.current(argument), [])
}
