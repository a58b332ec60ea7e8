/** What the generated Android and iOS projects say. Nothing here compiles or runs them. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import plist from '@expo/plist'
import { XML } from 'expo/config-plugins.js'
import sharp from 'sharp'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { APP, linkedPackages, MODULES, runTool } from './expo'

const project = mkdtempSync(join(tmpdir(), 'venue-door-prebuild-'))
const read = (path: string): string => readFileSync(join(project, path), 'utf8')
const readXml = (path: string) => XML.parseXMLAsync(readFileSync(path, 'utf8'))

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    cpSync(join(APP, name), join(project, name), { recursive: true })
  }
  symlinkSync(MODULES, join(project, 'node_modules'))
  await runTool('expo', ['prebuild', '--no-install'], project)
})
afterAll(() => rmSync(project, { recursive: true, force: true }))

/** Expo's own placeholders have none of the sign's yellow. */
async function hasYellow(path: string): Promise<boolean> {
  const pixels = await sharp(join(project, path)).removeAlpha().raw().toBuffer()
  return pixels.includes(Buffer.from('ffd400'.repeat(8), 'hex'))
}

describe('Android', () => {
  const SOURCES = join(project, 'android/app/src')
  const MANIFEST = join(SOURCES, 'main/AndroidManifest.xml')
  const application = async () => (await readXml(MANIFEST)).manifest.application[0].$
  const resource = async (attribute: string, sourceSet = 'main') =>
    readXml(join(SOURCES, sourceSet, 'res', `${(await application())[attribute].slice(1)}.xml`))

  test('SQLCipher is built in', () => {
    expect(read('android/gradle.properties')).toMatch(/^expo\.sqlite\.useSQLCipher=true$/m)
  })

  test('nothing is backed up, or moved to a new phone', async () => {
    expect((await application())['android:allowBackup']).toBe('false')
    const rules = (await resource('android:dataExtractionRules'))['data-extraction-rules']
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }))
    expect(rules).toEqual({ 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] })
  })

  test.each([
    ['main', 'false'],
    ['debug', 'true'],
    ['debugOptimized', 'true'],
  ])("%s trusts the venue's authority, with plain HTTP %s", async (sourceSet, allowsHttp) => {
    expect((await resource('android:networkSecurityConfig', sourceSet))['network-security-config']).toEqual({
      'base-config': [
        {
          $: { cleartextTrafficPermitted: allowsHttp },
          'trust-anchors': [{ certificates: [{ $: { src: 'system' } }, { $: { src: 'user' } }] }],
        },
      ],
    })
  })

  test('the app and its linked packages ask only for the camera, the network and vibration', async () => {
    const libraries = (await linkedPackages('android')).map((name) =>
      join(MODULES, name, 'android/src/main/AndroidManifest.xml'),
    )
    const manifests = await Promise.all([MANIFEST, ...libraries].filter(existsSync).map(readXml))
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $)
    const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name'])
    const asked = new Set(entries.map((entry) => entry['android:name']).filter((name) => !removed.includes(name)))
    expect([...asked].sort()).toEqual(
      ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map((name) => `android.permission.${name}`),
    )
  })

  test.each(['mipmap-xxxhdpi/ic_launcher.webp', 'drawable-xxxhdpi/splashscreen_logo.png'])(
    '%s is the sign',
    async (file) => expect(await hasYellow(`android/app/src/main/res/${file}`)).toBe(true),
  )
})

describe('iOS', () => {
  const info = () => (plist.default ?? plist).parse(read('ios/VenueDoor/Info.plist'))

  test('SQLCipher is built in', () => {
    expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true')
  })

  test("expo-sqlite's folder is marked as not for backup before the app starts", () => {
    expect(readFileSync(join(MODULES, 'expo-sqlite/ios/SQLiteModule.swift'), 'utf8')).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    )
    expect(read('ios/VenueDoor/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*documentsDirectory\.appendingPathComponent\("SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    )
  })

  test('it asks only for the camera and the local network, in its own words', () => {
    expect(Object.fromEntries(Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription')))).toEqual({
      NSCameraUsageDescription: expect.stringContaining('IDs'),
      NSLocalNetworkUsageDescription: expect.stringContaining("venue's own server"),
    })
  })

  test('its files are not shared, and plain HTTP stops at the local network', () => {
    expect(info().UIFileSharingEnabled).toBeFalsy()
    expect(info().NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true })
  })

  test.each(['AppIcon.appiconset/App-Icon-1024x1024@1x.png', 'SplashScreenLogo.imageset/image@3x.png'])(
    '%s is the sign',
    async (file) => expect(await hasYellow(`ios/VenueDoor/Images.xcassets/${file}`)).toBe(true),
  )
})

test.each([
  ['expo-camera/android/src/main/java/expo/modules/camera/tasks/ResolveTakenPicture.kt', 'NAME = "Camera"'],
  ['expo-camera/ios/Current/CameraPhotoCapture.swift', 'in: "Camera"'],
  ['expo-image-manipulator/android/src/main/java/expo/modules/imagemanipulator/FileUtils.kt', '"ImageManipulator"'],
  ['expo-image-manipulator/ios/ImageManipulatorUtils.swift', '"ImageManipulator"'],
  ['react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java', '"rn_image_picker_lib_temp_"'],
  ['react-native-image-picker/ios/ImagePickerManager.mm', 'NSTemporaryDirectory()'],
])('%s still writes where the sweep of temporary photos looks', (file, place) => {
  expect(readFileSync(join(MODULES, file), 'utf8')).toContain(place)
})
