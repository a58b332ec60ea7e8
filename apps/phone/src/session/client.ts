import type { ClientState, DoorClient, VenueView } from '@venue-door/client'
import type { Guard } from '@venue-door/protocol'
import type { Calendar } from '@venue-door/rules'
import { createContext, useCallback, useContext, useEffect, useRef, useState, useSyncExternalStore } from 'react'

export const ClientContext = createContext<DoorClient | null>(null)
/** False for a screen that is mounted but out of sight. It stops following the store, and so never slows the door. */
export const ShownContext = createContext(true)

export function useClient(): DoorClient {
  return useContext(ClientContext) as DoorClient
}

/** `select` must return a part of the state, or a plain value. */
export function useClientState<T>(select: (state: ClientState) => T): T {
  const client = useClient()
  const isShown = useContext(ShownContext)
  const subscribe = useCallback(
    (listener: () => void) => (isShown ? client.subscribe(listener) : () => undefined),
    [client, isShown],
  )
  return useSyncExternalStore(subscribe, () => select(client.getState()))
}

/** The state, a frame late: for what must not come between a tap and the screen that answers it. */
export function useStateAfterFrame(): ClientState {
  const client = useClient()
  const isShown = useContext(ShownContext)
  const [state, setState] = useState(client.getState)
  useEffect(() => {
    if (!isShown) return
    const catchUp = (): void => setState((last) => (client.getState().view ? client.getState() : last))
    catchUp()
    return client.subscribe(() => requestAnimationFrame(() => setTimeout(catchUp, 4)))
  }, [client, isShown])
  return state
}

/** For signed-in screens. At sign-out it keeps the last value for the instant before they unmount. */
function useSignedIn<T>(select: (state: ClientState) => T | null): T {
  const value = useClientState(select)
  const last = useRef(value)
  last.current = value ?? last.current
  return last.current as T
}

export function useView(): VenueView {
  return useSignedIn(({ view }) => view)
}

/** For what would otherwise render again at every entry. */
export function useCalendar(): Calendar {
  return useSignedIn(({ view }) => view?.calendar ?? null)
}

export function useMe(): Guard {
  return useSignedIn(({ session }) => (session.status === 'signed-in' ? session.guard : null))
}

export function useIsSupervisor(): boolean {
  return useMe().role === 'supervisor'
}

export function useIsReadOnly(): boolean {
  return useClientState(({ session }) => session.status !== 'signed-in' || session.mode === 'read-only')
}

export function guardName({ guards }: VenueView, guardId: string): string {
  return guards.find(({ id }) => id === guardId)?.displayName ?? 'Unknown guard'
}
