import type { PasswordCode } from '@venue-door/protocol/routes/roster'
import { formatInstant } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { useCalendar, useClientState } from '../../session/client'
import { QrCode } from '../../ui/qr-code'
import { Text } from '../../ui/text'
import { inviteLink } from '../sign-in/invite-link'

export function CodeCard({ code, email, expiresAt }: PasswordCode): ReactNode {
  const serverUrl = useClientState((state) => state.serverUrl) ?? ''
  const calendar = useCalendar()
  return (
    <>
      <QrCode text={inviteLink(serverUrl, code)} label="QR code of the invite" />
      <Text kind="title" selectable testID="code" style={{ textAlign: 'center' }}>
        {code}
      </Text>
      <Text selectable>
        The guard scans this, or opens {serverUrl} and types the code, to set the password for {email}. It works once,
        until {formatInstant(calendar, expiresAt)}, and is not shown again.
      </Text>
    </>
  )
}
