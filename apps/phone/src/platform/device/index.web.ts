import { openDatabaseAsync } from 'expo-sqlite'
import type { Device } from './types'

const LOCK_WAIT_MS = 2_000

/** A second tab would break the database. The wait covers a reload, whose old page lets go a moment late. */
function becomeOnlyTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('venue-door', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Error('Venue Door is open in another tab. Use that one, or close it and reload.')))
  })
}

export const device: Device = {
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  async openDatabase() {
    if (!isSecureContext)
      throw new Error('Browsers allow the camera and storage only over HTTPS. Start the server with --lan.')
    await becomeOnlyTab()
    void navigator.storage.persist()
    navigator.serviceWorker?.register('/service-worker.js').catch(console.warn)
    return openDatabaseAsync('door.db')
  },
  async id() {
    const id = localStorage.getItem('device-id') ?? crypto.randomUUID()
    localStorage.setItem('device-id', id)
    return id
  },
  ownServerUrl: location.origin,
  setupToken: () => (location.pathname === '/setup' && location.hash.slice(1)) || null,
  forgetSetupToken: () => history.replaceState(null, '', '/'),
  showable(jpeg) {
    const uri = URL.createObjectURL(new Blob([jpeg as BlobPart], { type: 'image/jpeg' }))
    return { uri, release: () => URL.revokeObjectURL(uri) }
  },
}
