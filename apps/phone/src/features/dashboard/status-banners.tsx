import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useCalendar, useClientState, useIsReadOnly } from '../../session/client'
import { Banner } from '../../ui/controls'
import { SignOutButton } from '../settings/sign-out-button'

export function StatusBanners(): ReactNode {
  const calendar = useCalendar()
  const { connection, syncedAt, clockWarning } = useClientState(({ sync }) => sync)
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
      <Banner tone="caution">{clockWarning !== null && "This phone's clock is wrong. Check its date and time."}</Banner>
      <Banner>{isDoorOnly && 'Door work only, until the server has confirmed your PIN.'}</Banner>
      <Banner tone="stop">{isReadOnly && 'Read-only: your session has ended.'}</Banner>
      {isReadOnly && <SignOutButton label="Sign in again" />}
    </>
  )
}
