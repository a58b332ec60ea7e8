import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { type ReactNode, useContext } from 'react'
import { FlatList, type FlatListProps, KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { GoContext } from '../navigation/routes'
import { useBrowserBack } from '../navigation/use-browser-back'
import type { Loading, RemoteList } from '../session/use-remote'
import { Banner, Button } from './controls'
import { Text } from './text'
import { colors, layout } from './theme'

interface ScreenProps {
  title?: string
  /** In place of going back a screen; `null` for no way back. */
  onBack?: (() => void) | null
  /** Buttons that stay at the bottom. */
  actions?: ReactNode
  children: ReactNode
}

export function Screen({ title, onBack, actions, children }: ScreenProps): ReactNode {
  const go = useContext(GoContext)
  const back = onBack === undefined ? go?.back : onBack
  useBrowserBack(back)
  const isTab = go?.back === null
  const band = { backgroundColor: colors.sign, minHeight: 56, gap: 0, paddingLeft: back ? 0 : 12, paddingRight: 12 }
  return (
    <SafeAreaView
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={[layout.fill, { backgroundColor: colors.ground }]}
    >
      {title && (
        <View style={[layout.row, band]}>
          {back && <Button label="Back" icon={ArrowLeft} hidesLabel tone="sign" onPress={back} />}
          <Text role="heading" kind="title" color={colors.ground} numberOfLines={2} style={layout.fill}>
            {title}
          </Text>
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, layout.column]}>
        <View style={layout.fill}>{children}</View>
        {actions && <View style={[layout.wrap, { padding: 12 }]}>{actions}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

/** For a button among a screen's `actions`. */
export const SHARE_ROW = { flexGrow: 1, maxWidth: '100%' } as const

export function Scroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={layout.stack}>
      {children}
    </ScrollView>
  )
}

/** Ruled rows that run from edge to edge of a `Scroll`. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ marginHorizontal: -12 }}>{children}</View>
}

export function Empty({ children }: { children: string }): ReactNode {
  return (
    <Text color={colors.quiet} style={{ padding: 32, textAlign: 'center' }}>
      {children}
    </Text>
  )
}

export function LoadStatus({ of: { isLoading, error, reload } }: { of: Loading }): ReactNode {
  if (isLoading) return <Empty>Loading…</Empty>
  if (!error) return null
  return (
    <View style={layout.stack}>
      <Banner tone="caution">{error}</Banner>
      <Button label="Try again" onPress={reload} />
    </View>
  )
}

interface ListProps<Item>
  extends Pick<FlatListProps<Item>, 'ListHeaderComponent' | 'ListFooterComponent' | 'numColumns'> {
  /** The phone's own rows, or a list that loads from the server. */
  of: readonly Item[] | RemoteList<Item>
  whenEmpty: string
  keyOf?(item: Item): string
  children(item: Item): ReactNode
}

export function List<Item>({ of, whenEmpty, keyOf, children, ...list }: ListProps<Item>): ReactNode {
  const remote = 'items' in of ? of : null
  return (
    <>
      {remote && <LoadStatus of={remote} />}
      <FlatList
        {...list}
        tabIndex={0}
        data={'items' in of ? of.items : of}
        keyExtractor={keyOf}
        windowSize={5}
        onEndReached={remote?.loadMore}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={remote?.isLoading || remote?.error ? null : <Empty>{whenEmpty}</Empty>}
        renderItem={({ item }) => <>{children(item)}</>}
      />
    </>
  )
}
