import { addDays, addMonths, dateParts, formatDate, formatNight, MONTH_NAMES, utcMidnightMs } from '@venue-door/rules'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'
import { useView } from '../session/client'
import { Button } from './controls'
import { Dialog, DialogButton } from './dialog'
import { Text } from './text'
import { colors, layout } from './theme'

const WEEKDAYS = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ')
const CELL = { width: `${100 / 7}%`, alignItems: 'center', justifyContent: 'center' } as const

interface PickerProps {
  night: string
  onChoose(night: string): void
}

function Stepper({
  unit,
  canGoOn,
  onStep,
  children,
}: {
  unit: string
  canGoOn: boolean
  onStep(by: number): void
  children: ReactNode
}): ReactNode {
  return (
    <View style={[layout.row, { gap: 4 }]}>
      <Button label={`${unit} before`} icon={ChevronLeft} hidesLabel onPress={() => onStep(-1)} />
      {children}
      <Button label={`${unit} after`} icon={ChevronRight} hidesLabel disabled={!canGoOn} onPress={() => onStep(1)} />
    </View>
  )
}

function CalendarDialog({ night, onChoose, onClose }: PickerProps & { onClose(): void }): ReactNode {
  const tonight = useView().night
  const [first, setFirst] = useState(`${night.slice(0, 8)}01`)
  const { year, month } = dateParts(first)
  const blankCount = (new Date(utcMidnightMs(first)).getUTCDay() + 6) % 7
  const dates = Array.from({ length: 42 }, (_, index) => addDays(first, index - blankCount)).filter(
    (date) => date < addMonths(first, 1),
  )
  function choose(date: string): void {
    onChoose(date)
    onClose()
  }
  return (
    <Dialog title="Choose a night" onClose={onClose}>
      <Stepper unit="Month" canGoOn={addMonths(first, 1) <= tonight} onStep={(by) => setFirst(addMonths(first, by))}>
        <Text kind="strong" style={{ flex: 1, textAlign: 'center' }}>
          {MONTH_NAMES[month - 1]} {year}
        </Text>
      </Stepper>
      <View style={[layout.wrap, { gap: 0 }]}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={CELL}>
            <Text kind="quiet">{weekday}</Text>
          </View>
        ))}
        {dates.map((date) =>
          date < first ? (
            <View key={date} style={CELL} />
          ) : (
            <Pressable
              key={date}
              role="button"
              aria-label={formatDate(date)}
              disabled={date > tonight}
              style={({ pressed }) => [
                CELL,
                { minHeight: 48, opacity: date > tonight ? 0.35 : pressed ? 0.7 : 1 },
                date === night && { backgroundColor: colors.sign },
              ]}
              onPress={() => choose(date)}
            >
              <Text kind="strong" color={date === night ? colors.ground : undefined}>
                {dateParts(date).day}
              </Text>
            </Pressable>
          ),
        )}
      </View>
    </Dialog>
  )
}

/** Follows tonight across 06:00, until another night is chosen. */
export function useNight(): PickerProps {
  const tonight = useView().night
  const [chosen, setChosen] = useState<string | null>(null)
  return { night: chosen ?? tonight, onChoose: (night) => setChosen(night < tonight ? night : null) }
}

export function NightPicker({ night, onChoose }: PickerProps): ReactNode {
  return (
    <Stepper unit="Night" canGoOn={night < useView().night} onStep={(by) => onChoose(addDays(night, by))}>
      <DialogButton label={formatNight(night)} style={layout.fill}>
        {(close) => <CalendarDialog night={night} onChoose={onChoose} onClose={close} />}
      </DialogButton>
    </Stepper>
  )
}
