import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { dependencies } from '../../apps/phone/package.json'
import { linkedPackages, MODULES } from './expo'

/** These predate Expo's modules, so they are the likeliest to be left out. */
const COMMUNITY_MODULES = [
  '@react-native-ml-kit/barcode-scanning',
  '@react-native-ml-kit/text-recognition',
  'react-native-device-info',
  'react-native-image-picker',
]

test.each(['android', 'ios'] as const)('every dependency with native code is linked on %s', async (platform) => {
  const native = Object.keys(dependencies).filter((name) => existsSync(join(MODULES, name, platform)))
  const linked = await linkedPackages(platform)
  expect([...COMMUNITY_MODULES, 'expo-sqlite', ...native].filter((name) => !linked.includes(name))).toEqual([])
})
