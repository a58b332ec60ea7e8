import { getRandomBytes } from 'expo-crypto'
import * as SecureStore from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'
import { getUniqueId } from 'react-native-device-info'
import type { Device } from './types'

const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
const KEY_NAME = 'database-key'

export const device: Device = {
  secrets: {
    get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
    set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
    remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
  },
  async openDatabase() {
    let key = await device.secrets.get(KEY_NAME)
    if (!key) {
      key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('')
      await device.secrets.set(KEY_NAME, key)
    }
    const database = await openDatabaseAsync('door.db')
    await database.execAsync(`PRAGMA key = "x'${key}'"; PRAGMA journal_mode = WAL`)
    return database
  },
  id: getUniqueId,
  ownServerUrl: null,
  setupToken: () => null,
  forgetSetupToken: () => undefined,
  showable(jpeg) {
    const base64 = btoa(Array.from(jpeg, (byte) => String.fromCharCode(byte)).join(''))
    return { uri: `data:image/jpeg;base64,${base64}`, release: () => undefined }
  },
}
