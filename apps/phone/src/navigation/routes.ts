import { type NavigationProp, useNavigation } from '@react-navigation/native'
import type { PatronEntry } from '@venue-door/protocol'

export type BanSegment = 'Active' | 'Pending' | 'Warnings'

export type Routes = {
  Tabs: undefined
  Dashboard: undefined
  'Entry Log': undefined
  'Check Patron': undefined
  Bans: { segment: BanSegment }
  Ban: { id: string }
  'New ban': { entry?: PatronEntry }
  Settings: undefined
  Entry: { entry: PatronEntry }
  'Inside now': undefined
  'Needs attention': undefined
}

export function useGo(): NavigationProp<Routes> {
  return useNavigation<NavigationProp<Routes>>()
}
