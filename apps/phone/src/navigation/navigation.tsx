import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DarkTheme, NavigationContainer, type RouteProp } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import Gauge from 'lucide-react-native/icons/gauge'
import List from 'lucide-react-native/icons/list'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import { type ComponentType, type ReactNode, useEffect, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BansScreen } from '../features/bans/bans-screen'
import { CheckPatronScreen } from '../features/check-patron/check-patron-screen'
import { DashboardScreen } from '../features/dashboard/dashboard-screen'
import { useAnnouncements } from '../features/dashboard/use-announcements'
import { EntryLogScreen } from '../features/entry-log/entry-log-screen'
import { SettingsScreen } from '../features/settings/settings-screen'
import { idReader } from '../platform/id-reading'
import { useClient } from '../session/client'
import { colors, fonts, useIsDesk } from '../ui/theme'
import { Panes, PlacedScreen } from './panes'
import type { Tabs } from './routes'
import type { Place } from './screens'

type StackRoutes = { Tabs: undefined; Screen: Place }

const Tab = createBottomTabNavigator()
const Stack = createNativeStackNavigator<StackRoutes>()
const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.sign,
    background: colors.ground,
    card: colors.ground,
    border: colors.rule,
  },
}
const QUERY_DEFAULTS = {
  queries: { retry: false, networkMode: 'always', gcTime: 0, refetchOnWindowFocus: false },
} as const

function tab(
  name: keyof Tabs,
  Component: ComponentType<object>,
  Icon: LucideIcon,
  tabBarLabel: string = name,
): ReactNode {
  const options: BottomTabNavigationOptions = {
    tabBarLabel,
    tabBarIcon: ({ color }) => <Icon color={color} size={24} />,
  }
  return (
    <Tab.Screen key={name} name={name} options={options}>
      {({ route }) => (
        <Panes isTab>
          <Component {...route.params} />
        </Panes>
      )}
    </Tab.Screen>
  )
}

const TABS = [
  tab('Dashboard', DashboardScreen, Gauge),
  tab('Entry Log', EntryLogScreen, List),
  tab('Check Patron', CheckPatronScreen, ScanLine, 'Check'),
  tab('Bans', BansScreen, Ban),
  tab('Settings', SettingsScreen, Settings),
]

function TabsScreen(): ReactNode {
  const isDesk = useIsDesk()
  const { bottom } = useSafeAreaInsets()
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarItemStyle: { borderRadius: 2 },
    tabBarPosition: isDesk ? 'left' : 'bottom',
    tabBarActiveTintColor: colors.ground,
    tabBarActiveBackgroundColor: colors.sign,
    tabBarInactiveTintColor: colors.quiet,
    tabBarLabelStyle: { fontFamily: fonts.bold, fontSize: isDesk ? 16 : 11 },
    tabBarStyle: isDesk ? { minWidth: 200 } : { height: 56 + bottom },
  }
  return <Tab.Navigator screenOptions={options}>{TABS}</Tab.Navigator>
}

function StackScreen({ route }: { route: RouteProp<StackRoutes, 'Screen'> }): ReactNode {
  return (
    <Panes>
      <PlacedScreen {...route.params} />
    </Panes>
  )
}

export function Navigation({ skipsAttendance }: { skipsAttendance: boolean }): ReactNode {
  const client = useClient()
  // It goes with this guard's screens, so nothing that they loaded reaches the next guard.
  const [queries] = useState(() => new QueryClient({ defaultOptions: QUERY_DEFAULTS }))
  const [routes] = useState(() => {
    const { session } = client.getState()
    const needsToClockOn = session.status === 'signed-in' && !session.guard.onDuty && !skipsAttendance
    return [
      { name: 'Tabs' },
      ...(needsToClockOn ? [{ name: 'Screen', params: { name: 'Attendance', params: {} } }] : []),
    ]
  })
  useEffect(() => idReader.warmUp(), [])
  useAnnouncements()
  return (
    <QueryClientProvider client={queries}>
      <NavigationContainer theme={THEME} initialState={{ routes }} documentTitle={{ enabled: false }}>
        {/* A swipe back cannot be held while a form asks whether to discard what was typed. */}
        <Stack.Navigator screenOptions={{ headerShown: false, gestureEnabled: false }}>
          <Stack.Screen name="Tabs" component={TabsScreen} />
          <Stack.Screen name="Screen" component={StackScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  )
}
