/** Expo's own tools, which work with no native SDK. */
import { execFile } from 'node:child_process'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const MODULES = join(import.meta.dirname, '../../node_modules')
export const APP = join(import.meta.dirname, '../../apps/phone')

export async function runTool(name: string, args: string[], cwd: string): Promise<string> {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  return (await promisify(execFile)(join(MODULES, '.bin', name), args, { cwd, env })).stdout
}

/** The packages whose native code a build for the platform would include. */
export async function linkedPackages(platform: 'android' | 'ios'): Promise<string[]> {
  const ask = async (command: string, name: string) =>
    JSON.parse(await runTool('expo-modules-autolinking', [command, '--platform', name, '--json'], APP))
  const { modules } = await ask('resolve', platform === 'ios' ? 'apple' : platform)
  const { dependencies } = await ask('react-native-config', platform)
  return [
    ...modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
  ]
}
