import { shiftsRoute } from '@venue-door/protocol/routes/shifts'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRemoteList } from '../../session/use-remote'
import { NightPicker, useNight } from '../../ui/night-picker'
import { List, Screen } from '../../ui/screen'
import { layout } from '../../ui/theme'
import { ShiftRows } from './shift-rows'

export function GuardRegisterScreen(): ReactNode {
  const picker = useNight()
  return (
    <Screen title="Guard register">
      <View style={layout.stack}>
        <NightPicker {...picker} />
      </View>
      <List
        of={useRemoteList(shiftsRoute, { night: picker.night })}
        keyOf={({ on }) => on.id}
        whenEmpty="Nobody was on duty that night"
      >
        {(shift) => <ShiftRows shift={shift} isInRegister />}
      </List>
    </Screen>
  )
}
