import type { SecretsPort } from '@venue-door/client'
import type { SQLiteDatabase } from 'expo-sqlite'

export interface Device {
  secrets: SecretsPort
  openDatabase(): Promise<SQLiteDatabase>
  id(): Promise<string>
  /** On the web, the server that served the app. A phone asks for the address. */
  ownServerUrl: string | null
  /** From the one-time set-up link, where the app was opened by it. */
  setupToken(): string | null
  forgetSetupToken(): void
  /** An address for showing JPEG bytes, which is never a file. */
  showable(jpeg: Uint8Array): { uri: string; release(): void }
}
