import type { ReactNode } from 'react'
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native'
import { colors, fonts } from './theme'

const base = StyleSheet.create({ text: { color: colors.ink } })
const kinds = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 16 },
  quiet: { fontFamily: fonts.regular, fontSize: 14, color: colors.quiet },
  strong: { fontFamily: fonts.bold, fontSize: 18 },
  title: { fontFamily: fonts.bold, fontSize: 26 },
  numeral: { fontFamily: fonts.bold, fontSize: 60, lineHeight: 66 },
})

export function Text({
  kind = 'body',
  color,
  style,
  ...props
}: TextProps & { kind?: keyof typeof kinds; color?: string }): ReactNode {
  // Already large, and a phone's text size would push the age off the card.
  const isLarge = kind === 'title' || kind === 'numeral'
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1 : 2}
      {...props}
      style={[base.text, kinds[kind], color ? { color } : null, style]}
    />
  )
}
