import { StyleSheet, useWindowDimensions } from 'react-native'

export const colors = {
  ground: '#0b0c0e',
  raised: '#1c1e23',
  rule: '#3b3f47',
  ink: '#f6f6f3',
  quiet: '#a9aeb8',
  sign: '#ffd400',
  clear: '#35d07f',
  caution: '#ff9d2e',
  stop: '#cf1f2e',
  stopInk: '#ff8a8f',
  /** Lights a guard's face for the front camera. */
  light: '#ffffff',
  scrim: '#000000cc',
}
export const fonts = { regular: 'Sign-Regular', bold: 'Sign-Bold' }

/** Ground and ink for buttons and banners. */
export const tones = {
  plain: { ground: colors.raised, ink: colors.ink },
  sign: { ground: colors.sign, ink: colors.ground },
  clear: { ground: colors.clear, ink: colors.ground },
  caution: { ground: colors.caution, ink: colors.ground },
  stop: { ground: colors.stop, ink: '#ffffff' },
}
export type Tone = keyof typeof tones

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stack: { gap: 12, padding: 12 },
  doorActions: { flexDirection: 'row', gap: 12, paddingHorizontal: 12, paddingVertical: 6 },
  column: { width: '100%', maxWidth: 720, alignSelf: 'center' },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
})

const DESK_WIDTH = 900

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH
}
