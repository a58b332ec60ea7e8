import * as SecureStore from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'
import { filesLeft, putFile } from '../../../test/files'
import { device } from './index'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('react-native-device-info', () => ({ getUniqueId: async () => 'phone-1' }))
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (count: number) => jest.requireActual('node:crypto').randomBytes(count),
}))
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}))

const DATABASE_FILES = ['document/SQLite/door.db', 'document/SQLite/door.db-wal']
const keychain = new Map<string, string>()

function expectOpening({ hasCipher = true } = {}) {
  const statements: string[] = []
  const database = {
    execAsync: async (sql: string) => void statements.push(sql),
    getFirstAsync: async (sql: string) =>
      hasCipher && sql === 'PRAGMA cipher_version' ? { cipher_version: '4' } : null,
    closeAsync: jest.fn(),
  }
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never)
  return { statements, database }
}

async function firstStatement(): Promise<string | undefined> {
  const { statements } = expectOpening()
  await device.openDatabase()
  return statements[0]
}

beforeEach(() => {
  keychain.clear()
  jest.mocked(SecureStore.getItemAsync).mockImplementation(async (name) => keychain.get(name) ?? null)
  jest.mocked(SecureStore.setItemAsync).mockImplementation(async (name, value) => void keychain.set(name, value))
})

test('the database is keyed before anything else, with a key that stays on this phone', async () => {
  const statement = await firstStatement()
  const key = /^PRAGMA key = "x'([0-9a-f]{64})'"$/.exec(statement ?? '')?.[1]
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('database-key', key, {
    keychainAccessible: 'this device only',
  })
})

test('a later start uses the same key, keeps the database and sweeps photos', async () => {
  const first = await firstStatement()
  for (const path of [...DATABASE_FILES, 'cache/Camera/left-by-a-crash.jpg']) putFile(path)
  expect(await firstStatement()).toBe(first)
  expect(filesLeft()).toEqual(DATABASE_FILES)
})

test('a database whose key is lost makes way for a new one', async () => {
  const first = await firstStatement()
  for (const path of DATABASE_FILES) putFile(path)
  keychain.clear()
  expect(await firstStatement()).not.toBe(first)
  expect(filesLeft()).toEqual([])
})

test('a keychain that cannot be read just now costs neither the key nor the database', async () => {
  const first = await firstStatement()
  for (const path of DATABASE_FILES) putFile(path)
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Locked'))
  await expect(device.openDatabase()).rejects.toThrow('Locked')
  expect(await firstStatement()).toBe(first)
  expect(filesLeft()).toEqual(DATABASE_FILES)
})

test('a build without SQLCipher stores nothing', async () => {
  const { database } = expectOpening({ hasCipher: false })
  await expect(device.openDatabase()).rejects.toThrow('cannot encrypt')
  expect(database.closeAsync).toHaveBeenCalled()
})

test('a photo of full size is shown from memory', () => {
  const jpeg = Uint8Array.from({ length: 400_000 }, (_, index) => index)
  expect(device.showable(jpeg).uri).toBe(`data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`)
  expect(filesLeft()).toEqual([])
})
