import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular'
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold'
import { type DoorClient, openDoorClient } from '@venue-door/client'
import { useFonts } from 'expo-font'
import { addNetworkStateListener } from 'expo-network'
import { StatusBar } from 'expo-status-bar'
import { type ComponentType, type ReactNode, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { openPorts } from './platform/ports'
import { system } from './platform/system'
import { toasts } from './platform/toasts'
import { ClientContext } from './session/client'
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

export function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
    [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
  })
  const [opened, setOpened] = useState<{ client: DoorClient; Root: ComponentType } | null>(null)
  const [failure, setFailure] = useState<string | null>(null)
  useEffect(() => {
    // The screens load while the database opens on its own thread.
    Promise.all([openClient(), import('./root')]).then(
      ([client, { Root }]) => setOpened({ client, Root }),
      (error: Error) => setFailure(error.message),
    )
  }, [])
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <toasts.Host>
        {opened && (areFontsLoaded || fontError) ? (
          <ClientContext value={opened.client}>
            <CrashBoundary client={opened.client}>
              <opened.Root />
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
