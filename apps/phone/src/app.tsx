import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular'
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold'
import { type DoorClient, openDoorClient } from '@venue-door/client'
import { useFonts } from 'expo-font'
import { addNetworkStateListener } from 'expo-network'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { JoinScreen } from './features/sign-in/join-screen'
import { SetupScreen } from './features/sign-in/setup-screen'
import { SignInScreen } from './features/sign-in/sign-in-screen'
import { Navigation } from './navigation/navigation'
import { device } from './platform/device'
import { openPorts } from './platform/ports'
import { system } from './platform/system'
import { toasts } from './platform/toasts'
import { ClientContext, useClientState } from './session/client'
import { CrashBoundary } from './session/crash-boundary'
import { Empty, Screen } from './ui/screen'
import { fonts } from './ui/theme'

async function openClient(): Promise<DoorClient> {
  const client = await openDoorClient(await openPorts())
  system.onCrash((error) => client.reportError('crash', error))
  addNetworkStateListener(() => void client.syncNow())
  AppState.addEventListener('change', (state) => state === 'active' && void client.syncNow())
  return client
}

function Root(): ReactNode {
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

export function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
    [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
  })
  const [client, setClient] = useState<DoorClient | null>(null)
  const [failure, setFailure] = useState<string | null>(null)
  useEffect(() => {
    openClient().then(setClient, (error: Error) => setFailure(error.message))
  }, [])
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <toasts.Host>
        {client && (areFontsLoaded || fontError) ? (
          <ClientContext value={client}>
            <CrashBoundary client={client}>
              <Root />
            </CrashBoundary>
          </ClientContext>
        ) : (
          <Screen>
            <Empty>{failure ?? 'Opening…'}</Empty>
          </Screen>
        )}
      </toasts.Host>
    </SafeAreaProvider>
  )
}
