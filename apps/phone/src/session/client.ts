import type { ClientState, DoorClient, VenueView } from '@venue-door/client'
import { createContext, useContext, useRef, useSyncExternalStore } from 'react'

export const ClientContext = createContext<DoorClient | null>(null)

export function useClient(): DoorClient {
  return useContext(ClientContext) as DoorClient
}

/** `select` must return a part of the state, or a plain value. */
export function useClientState<T>(select: (state: ClientState) => T): T {
  const client = useClient()
  return useSyncExternalStore(
    (listener) => client.subscribe(listener),
    () => select(client.getState()),
  )
}

/** For signed-in screens. At sign-out it keeps the last view for the instant before they unmount. */
export function useView(): VenueView {
  const view = useClientState((state) => state.view)
  const last = useRef(view)
  last.current = view ?? last.current
  return last.current as VenueView
}

export function useIsReadOnly(): boolean {
  return useClientState(({ session }) => session.status !== 'signed-in' || session.mode === 'read-only')
}

export function guardName({ guards }: VenueView, guardId: string): string {
  return guards.find(({ id }) => id === guardId)?.displayName ?? 'Unknown guard'
}
