import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness'
import { type ErrorUtils as GlobalErrors, Linking, Platform } from 'react-native'
import type { System } from './types'

declare const ErrorUtils: GlobalErrors

/** The default handler ends the app, so the report is given a moment to reach the disk. */
const SAVE_MS = 500

export const system: System = {
  onCrash(report) {
    const handle = ErrorUtils.getGlobalHandler()
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      report(error)
      setTimeout(() => handle(error, isFatal), SAVE_MS)
    })
  },
  keepsStorage: async () => true,
  openSettings: () => void Linking.openSettings(),
  async brighten() {
    const before = await getBrightnessAsync()
    await setBrightnessAsync(1)
    return () => void (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(before))
  },
  onBrowserBack: () => () => undefined,
  askBeforeUnload: () => () => undefined,
  takeInviteCode: () => null,
}
