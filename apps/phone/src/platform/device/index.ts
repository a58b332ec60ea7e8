import { getRandomBytesAsync } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'
import { getUniqueId } from 'react-native-device-info'
import { sweepTemporaryPhotos } from '../camera/still'
import type { Device } from './types'

const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
const KEY_NAME = 'database-key'
const DATABASE_NAME = 'door.db'

async function createDatabaseKey(): Promise<string> {
  // A database whose key the system has lost can never be read, and would stop every start.
  for (const suffix of ['', '-wal', '-shm']) {
    const file = new File(Paths.document, 'SQLite', DATABASE_NAME + suffix)
    if (file.exists) file.delete()
  }
  // The synchronous getRandomBytes can fall back to Math.random in a development build.
  const key = Array.from(await getRandomBytesAsync(32), (byte) => byte.toString(16).padStart(2, '0')).join('')
  await device.secrets.set(KEY_NAME, key)
  return key
}

export const device: Device = {
  secrets: {
    get: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
    set: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
    remove: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
  },
  async openDatabase() {
    sweepTemporaryPhotos()
    const key = (await device.secrets.get(KEY_NAME)) ?? (await createDatabaseKey())
    const database = await openDatabaseAsync(DATABASE_NAME)
    try {
      await database.execAsync(`PRAGMA key = "x'${key}'"`)
      // Plain SQLite, as in Expo Go, ignores the key without a word.
      if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
        throw new Error('This build of the app cannot encrypt its records. Install a build made with SQLCipher.')
      }
      await database.execAsync('PRAGMA journal_mode = WAL')
    } catch (error) {
      await database.closeAsync()
      throw error
    }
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
