import type { NightFigures } from '@venue-door/protocol/routes/reports'
import { localTime } from '@venue-door/rules'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import Svg, { G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg'
import { useCalendar } from '../../session/client'
import { Text } from '../../ui/text'
import { colors, fonts, layout } from '../../ui/theme'

type Slots = NightFigures['slots']

const HEIGHT = 220
const [LEFT, RIGHT, TOP, BOTTOM] = [40, 18, 12, 22]
const FEWEST_SLOTS = 8
const LABEL = { fill: colors.quiet, fontFamily: fonts.regular, fontSize: 12 }
const LEGEND = {
  '▮ Arrivals each half hour': colors.sign,
  '━ Inside': colors.ink,
  '┅ Inside a week before': colors.quiet,
  '━ Capacity': colors.caution,
}

/** The half hours in which either night had a door open. */
function busyRange(nights: Slots[]): { first: number; count: number } {
  const busy = nights.flatMap((slots) =>
    slots.flatMap(({ arrivals, inside }, index) =>
      arrivals > 0 || inside !== (slots[index - 1]?.inside ?? 0) ? index : [],
    ),
  )
  const first = Math.min(...busy)
  return busy.length > 0
    ? { first, count: Math.max(FEWEST_SLOTS, Math.max(...busy) - first + 1) }
    : { first: 0, count: 0 }
}

export function NightChart({ figures, weekBefore }: { figures: NightFigures; weekBefore: NightFigures }): ReactNode {
  const calendar = useCalendar()
  const [width, setWidth] = useState(300)
  const { first, count } = busyRange([figures.slots, weekBefore.slots])
  if (count === 0) return null
  const [now, before] = [figures, weekBefore].map(({ slots }) => slots.slice(first, first + count)) as [Slots, Slots]
  const most = Math.max(
    figures.capacity,
    figures.peakOccupancy,
    weekBefore.peakOccupancy,
    ...now.map(({ arrivals }) => arrivals),
  )
  const step = (width - LEFT - RIGHT) / count
  const x = (index: number): number => LEFT + index * step
  const y = (people: number): number => HEIGHT - BOTTOM - (people / most) * (HEIGHT - TOP - BOTTOM)
  const points = (slots: Slots): string =>
    [`${x(0)},${y(0)}`, ...slots.map(({ inside }, index) => `${x(index + 1)},${y(inside)}`)].join(' ')
  const labelEvery = 2 * Math.ceil(28 / step)
  const summary = `Arrivals and people inside through the night. At most ${figures.peakOccupancy} were inside, of a capacity of ${figures.capacity}.`
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View role="img" aria-label={summary}>
        <Svg width={width} height={HEIGHT}>
          {[0, Math.round(most / 2), most].map((people) => (
            <G key={people}>
              <Line x1={LEFT} x2={x(count)} y1={y(people)} y2={y(people)} stroke={colors.rule} />
              <SvgText {...LABEL} x={LEFT - 6} y={y(people) + 4} textAnchor="end">
                {people}
              </SvgText>
            </G>
          ))}
          {now.map(({ startsAt, arrivals }, index) => (
            <Rect
              key={startsAt}
              x={x(index) + 1}
              y={y(arrivals)}
              width={step - 2}
              height={y(0) - y(arrivals)}
              fill={colors.sign}
            />
          ))}
          <Line
            x1={LEFT}
            x2={x(count)}
            y1={y(figures.capacity)}
            y2={y(figures.capacity)}
            stroke={colors.caution}
            strokeWidth={2}
          />
          <Polyline points={points(before)} fill="none" stroke={colors.quiet} strokeWidth={2} strokeDasharray="5 4" />
          <Polyline points={points(now)} fill="none" stroke={colors.ink} strokeWidth={3} />
          {(now.length >= before.length ? now : before).map(
            ({ startsAt }, index) =>
              index % labelEvery === 0 && (
                <SvgText key={startsAt} {...LABEL} x={x(index)} y={HEIGHT - 4} textAnchor="middle">
                  {localTime(calendar, startsAt)}
                </SvgText>
              ),
          )}
        </Svg>
      </View>
      <View style={[layout.wrap, { columnGap: 16, rowGap: 2, paddingTop: 6 }]}>
        {Object.entries(LEGEND).map(([words, color]) => (
          <Text key={words} kind="quiet" color={color}>
            {words}
          </Text>
        ))}
      </View>
    </View>
  )
}
