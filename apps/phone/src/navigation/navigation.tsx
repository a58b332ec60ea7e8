import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { LucideIcon } from 'lucide-react-native'
import Ban from 'lucide-react-native/icons/ban'
import Gauge from 'lucide-react-native/icons/gauge'
import List from 'lucide-react-native/icons/list'
import ScanLine from 'lucide-react-native/icons/scan-line'
import Settings from 'lucide-react-native/icons/settings'
import { type ReactNode, useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { BanFormScreen } from '../features/bans/ban-form-screen'
import { BanScreen } from '../features/bans/ban-screen'
import { BansScreen } from '../features/bans/bans-screen'
import { CheckPatronScreen } from '../features/check-patron/check-patron-screen'
import { CounterEventsScreen } from '../features/dashboard/counter-events-screen'
import { DashboardScreen } from '../features/dashboard/dashboard-screen'
import { EntryLogScreen } from '../features/entry-log/entry-log-screen'
import { EntryScreen } from '../features/entry-log/entry-screen'
import { NeedsAttentionScreen } from '../features/needs-attention/needs-attention-screen'
import { SettingsScreen } from '../features/settings/settings-screen'
import { idReader } from '../platform/id-reading'
import { colors, fonts } from '../ui/theme'
import type { Routes } from './routes'

const Tab = createBottomTabNavigator<Routes>()
const Stack = createNativeStackNavigator<Routes>()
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
const DESK_WIDTH = 900

function tab(Icon: LucideIcon, tabBarLabel: string): BottomTabNavigationOptions {
  return { tabBarLabel, tabBarIcon: ({ color }) => <Icon color={color} size={24} /> }
}

function Tabs(): ReactNode {
  const isDesk = useWindowDimensions().width >= DESK_WIDTH
  const { bottom } = useSafeAreaInsets()
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarPosition: isDesk ? 'left' : 'bottom',
    tabBarActiveTintColor: colors.ground,
    tabBarActiveBackgroundColor: colors.sign,
    tabBarInactiveTintColor: colors.quiet,
    tabBarLabelStyle: { fontFamily: fonts.bold, fontSize: isDesk ? 16 : 11 },
    tabBarStyle: isDesk ? { minWidth: 220 } : { height: 56 + bottom },
  }
  return (
    <Tab.Navigator screenOptions={options}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={tab(Gauge, 'Dashboard')} />
      <Tab.Screen name="Entry Log" component={EntryLogScreen} options={tab(List, 'Entry Log')} />
      <Tab.Screen name="Check Patron" component={CheckPatronScreen} options={tab(ScanLine, 'Check')} />
      <Tab.Screen name="Bans" component={BansScreen} initialParams={{ segment: 'Active' }} options={tab(Ban, 'Bans')} />
      <Tab.Screen name="Settings" component={SettingsScreen} options={tab(Settings, 'Settings')} />
    </Tab.Navigator>
  )
}

export function Navigation(): ReactNode {
  useEffect(() => idReader.warmUp(), [])
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="Ban" component={BanScreen} />
        <Stack.Screen name="New ban" component={BanFormScreen} />
        <Stack.Screen name="Inside now" component={CounterEventsScreen} />
        <Stack.Screen name="Needs attention" component={NeedsAttentionScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
