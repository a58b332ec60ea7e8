import { describeDuration, describeShiftCheck, type ShiftEvent } from '@venue-door/protocol'
import type { Shift } from '@venue-door/protocol/routes/shifts'
import { formatInstant, formatNight, formatShortDate, tradingNight } from '@venue-door/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useGo } from '../../navigation/routes'
import { guardName, useView } from '../../session/client'
import { Row } from '../../ui/controls'
import { Text } from '../../ui/text'
import { colors } from '../../ui/theme'

export function describeLicence({ licenceNo, licenceExpiry, securityFirm, numberWorn }: ShiftEvent): string {
  return [
    numberWorn && `No. ${numberWorn}`,
    licenceNo && `licence ${licenceNo}`,
    licenceExpiry && `to ${formatShortDate(licenceExpiry)}`,
    securityFirm,
  ]
    .filter(Boolean)
    .join(' · ')
}

/** Headed by its night, or in the register by its guard. */
export function ShiftRows({ shift: { on, off }, isInRegister }: { shift: Shift; isInRegister?: boolean }): ReactNode {
  const go = useGo()
  const view = useView()
  const heading = isInRegister ? guardName(view, on.guardId) : formatNight(tradingNight(view.calendar, on.at))
  return (
    <>
      <View style={{ backgroundColor: colors.raised, paddingHorizontal: 12, paddingVertical: 6 }}>
        <Text kind="strong">
          {heading} · {off ? describeDuration(Date.parse(off.at) - Date.parse(on.at)) : 'still on'}
        </Text>
        {isInRegister && <Text kind="quiet">{describeLicence(on) || 'No licence recorded'}</Text>}
      </View>
      {[on, ...(off ? [off] : [])].map((event) => (
        <Row
          key={event.id}
          title={`${event.type === 'on' ? 'On' : 'Off'} ${formatInstant(view.calendar, event.at)}`}
          detail={describeShiftCheck(event, (id) => guardName(view, id)) + (event.correctedAt ? ' · corrected' : '')}
          onPress={() => go.to('Shift event', { id: event.id })}
        />
      ))}
    </>
  )
}
