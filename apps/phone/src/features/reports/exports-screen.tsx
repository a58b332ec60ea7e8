import { REGISTER_LABELS, type Register } from '@venue-door/protocol/routes/exports'
import { addDays } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { useView } from '../../session/client'
import { Row, Section } from '../../ui/controls'
import { Labelled } from '../../ui/fields'
import { NightPicker, useNight } from '../../ui/night-picker'
import { Rows, Screen, Scroll } from '../../ui/screen'
import { layout } from '../../ui/theme'
import { ExportButton } from './export-button'

export function ExportsScreen(): ReactNode {
  const go = useGo()
  const [from, setFrom] = useState(addDays(useView().night, -6))
  const last = useNight()
  const nights = { from, to: last.night }
  return (
    <Screen title="Registers and exports">
      <Scroll>
        <Section title="Inspector's pack" />
        <Labelled label="First night">
          <NightPicker night={from} onChoose={setFrom} />
        </Labelled>
        <Labelled label="Last night">
          <NightPicker {...last} />
        </Labelled>
        <ExportButton label="Whole pack, PDF" tone="sign" request={{ kind: 'pack-pdf', ...nights }} />
        <View style={layout.wrap}>
          {(Object.keys(REGISTER_LABELS) as Register[]).map((register) => (
            <ExportButton
              key={register}
              label={`${REGISTER_LABELS[register]}, CSV`}
              request={{ kind: 'register-csv', register, ...nights }}
            />
          ))}
        </View>
        <Section title="For the door" />
        <View style={layout.wrap}>
          <ExportButton label="Ban list to print, PDF" request={{ kind: 'bans-pdf' }} />
          <ExportButton label="Ban list, CSV" request={{ kind: 'bans-csv' }} />
          <ExportButton label="Privacy notice, PDF" request={{ kind: 'privacy-notice-pdf' }} />
        </View>
        <Section title="Requests" />
        <Rows>
          <Row
            title="Police requests"
            detail="Who was admitted, with a legal hold"
            onPress={() => go.to('Police requests')}
          />
          <Row title="Find a person" detail="Everything held on one patron" onPress={() => go.to('Find a person')} />
        </Rows>
      </Scroll>
    </Screen>
  )
}
