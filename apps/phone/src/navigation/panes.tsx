/** A screen's place in the app. On a phone it opens others over itself, and at a desk beside itself. */
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native'
import { type ComponentType, type ReactNode, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { View } from 'react-native'
import { ShownContext } from '../session/client'
import { colors, layout, useIsDesk } from '../ui/theme'
import { type Go, GoContext } from './routes'
import { type Place, SCREENS } from './screens'

type Ask = Parameters<Go['guardLeaving']>[0]

export function PlacedScreen({ name, params }: Place): ReactNode {
  const Component = SCREENS[name] as ComponentType<object>
  return <Component {...params} />
}

/** A save can finish after its screen has closed, and must not then close whichever screen has taken its place. */
function useWhileOpen(go: Go): Go {
  const isOpen = useRef(true)
  useLayoutEffect(() => {
    isOpen.current = true
    return () => {
      isOpen.current = false
      go.guardLeaving(null)
    }
  }, [go])
  return useMemo(
    () => ({
      ...go,
      back: go.back && (() => isOpen.current && go.back?.()),
      guardLeaving: (ask) => isOpen.current && go.guardLeaving(ask),
    }),
    [go],
  )
}

function Pane({
  go,
  isShown,
  isInView,
  children,
}: {
  go: Go
  isShown: boolean
  isInView: boolean
  children: ReactNode
}): ReactNode {
  return (
    <View style={isInView ? layout.fill : { display: 'none' }}>
      <GoContext value={useWhileOpen(go)}>
        <ShownContext value={isShown && isInView}>{children}</ShownContext>
      </GoContext>
    </View>
  )
}

export function Panes({ isTab = false, children }: { isTab?: boolean; children: ReactNode }): ReactNode {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const isDesk = useIsDesk()
  const [opened, setOpened] = useState<(Place & { key: number })[]>([])
  const nextKey = useRef(0)
  /** By depth: this screen's own is at 0. */
  const asks = useRef<Ask[]>([])

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const [ask] = asks.current
        if (!ask) return
        event.preventDefault()
        ask(() => navigation.dispatch(event.data.action))
      }),
    [navigation],
  )

  const gos = useMemo(() => {
    function keep(depth: number, added: Place[]): void {
      const change = (): void =>
        setOpened((places) => [
          ...places.slice(0, depth),
          ...added.map((place) => ({ ...place, key: nextKey.current++ })),
        ])
      const ask = asks.current.slice(depth + 1).find(Boolean)
      if (ask) ask(change)
      else change()
    }
    const goAt = (depth: number): Go => ({
      to(name, ...[params = {}]) {
        if (depth > 0 || (isDesk && isTab)) keep(depth, [{ name, params }])
        else navigation.dispatch(StackActions.push('Screen', { name, params }))
      },
      toTab: (screen, params) => navigation.dispatch(StackActions.popTo('Tabs', { screen, params })),
      back: depth > 0 ? () => keep(depth - 1, []) : isTab ? null : () => navigation.goBack(),
      guardLeaving(ask) {
        asks.current[depth] = ask
      },
    })
    const made: Go[] = []
    return (depth: number): Go => (made[depth] ??= goAt(depth))
  }, [navigation, isDesk, isTab])

  const firstInView = opened.length - (isDesk ? 1 : 0)
  const screens = [
    { key: -1, screen: children },
    ...opened.map(({ key, ...place }) => ({ key, screen: <PlacedScreen {...place} /> })),
  ]
  return (
    <View style={[layout.fill, { flexDirection: 'row', gap: 2, backgroundColor: colors.rule }]}>
      {screens.map(({ key, screen }, depth) => (
        <Pane key={key} go={gos(depth)} isShown={isFocused} isInView={depth >= firstInView}>
          {screen}
        </Pane>
      ))}
    </View>
  )
}
