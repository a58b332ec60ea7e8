import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useCalendar, useClientState, useIsReadOnly } from '../../session/client'
import { Banner } from '../../ui/controls'
import { SignOutButton } from '../settings/sign-out-button'

export function StatusBanners(): ReactNode {
  const calendar = useCalendar()
  // One by one, since the rest of `sync` changes at every entry.
  const connection = useClientState(({ sync }) => sync.connection)
  const syncedAt = useClientState(({ sync }) => sync.syncedAt)
  const isClockWrong = useClientState(({ sync }) => sync.clockWarning !== null)
  const isReadOnly = useIsReadOnly()
  const isDoorOnly = useClientState(({ session }) => session.status === 'signed-in' && session.mode === 'door-only')
  return (
    <>
      <Banner>
        {connection === 'offline' &&
          `Offline. ${syncedAt ? `Last synced ${formatInstant(calendar, syncedAt)}` : 'Not synced yet'}`}
      </Banner>
      <Banner tone="caution">
        {connection === 'app-too-old' && 'Update the app to sync. Everything is kept meanwhile.'}
      </Banner>
      <Banner tone="caution">{isClockWrong && "This phone's clock is wrong. Check its date and time."}</Banner>
      <Banner>{isDoorOnly && 'Door work only, until the server has confirmed your PIN.'}</Banner>
      <Banner tone="stop">{isReadOnly && 'Read-only: your session has ended.'}</Banner>
      {isReadOnly && <SignOutButton label="Sign in again" />}
    </>
  )
}
