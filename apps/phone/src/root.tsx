import { type ReactNode, useState } from 'react'
import { JoinScreen } from './features/sign-in/join-screen'
import { SetupScreen } from './features/sign-in/setup-screen'
import { SignInScreen } from './features/sign-in/sign-in-screen'
import { Navigation } from './navigation/navigation'
import { device } from './platform/device'
import { system } from './platform/system'
import { useClientState } from './session/client'

export function Root(): ReactNode {
  const [setupToken, setSetupToken] = useState(device.setupToken)
  const [inviteCode, setInviteCode] = useState(system.takeInviteCode)
  const [founderId, setFounderId] = useState<string | null>(null)
  const guardId = useClientState(({ session, view }) =>
    view && session.status === 'signed-in' ? session.guard.id : null,
  )
  function finishSetup(supervisorId: string | null): void {
    setFounderId(supervisorId)
    setSetupToken(null)
  }
  if (setupToken) return <SetupScreen token={setupToken} onDone={finishSetup} />
  if (inviteCode !== null) return <JoinScreen code={inviteCode} onClose={() => setInviteCode(null)} />
  if (!guardId) return <SignInScreen onJoin={() => setInviteCode('')} />
  // Keyed by guard, so that the next one sees nothing half-done of the last.
  return <Navigation key={guardId} skipsAttendance={guardId === founderId} />
}
