import type { ClientState } from '@venue-door/client'
import { counted } from '@venue-door/rules'
import { useEffect } from 'react'
import { toasts } from '../../platform/toasts'
import { useClient } from '../../session/client'

const askingCount = ({ view }: ClientState): number =>
  view?.guards.filter((guard) => guard.askedSupervisorAt).length ?? 0

/** No patron is named: whoever is at the door can see the screen. */
function announce(before: ClientState, after: ClientState): void {
  if (after.attention.length > before.attention.length) toasts.showError('A record needs attention. See the Dashboard')
  if (before.sync.connection === 'offline' && after.sync.connection === 'online') {
    const { unsentCount } = before.sync
    toasts.show(unsentCount > 0 ? `Back online. Sending ${counted(unsentCount, 'record')}` : 'Back online')
  }
  const { session, view } = after
  if (session.status !== 'signed-in' || session.guard.role !== 'supervisor' || !view || !before.view) return
  if (view.counts.pendingBans > before.view.counts.pendingBans && view.bans[0]?.raisedBy !== session.guard.id)
    toasts.show('New ban request')
  if (askingCount(after) > askingCount(before)) toasts.show('A guard is waiting in the Guard Portal')
}

let holdCount = 0

/** While a verdict is on the screen, no toast covers it. What changed meanwhile is announced afterwards. */
export function useHoldAnnouncements(): void {
  useEffect(() => {
    holdCount++
    return () => void holdCount--
  }, [])
}

export function useAnnouncements(): void {
  const client = useClient()
  useEffect(() => {
    let last = client.getState()
    return client.subscribe(() => {
      if (holdCount > 0) return
      const before = last
      last = client.getState()
      announce(before, last)
    })
  }, [client])
}
