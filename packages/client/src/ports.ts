/** Everything that the client needs from the device it runs on. */
import type { ErrorReport } from '@venue-door/protocol/routes/diagnostics'

export type SqlValue = string | number | null | Uint8Array

/** One SQLite connection. The client runs one statement at a time, and issues BEGIN and COMMIT itself. */
export interface SqlPort {
  /** Statements with no parameters and no result. */
  exec(sql: string): Promise<void>
  run(sql: string, params: SqlValue[]): Promise<void>
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>
}

/** The keychain on phones. Values stay under 2,000 characters. */
export interface SecretsPort {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface HttpRequest {
  method: string
  url: string
  headers: Record<string, string>
  body?: string | Uint8Array
  timeoutMs: number
}

export interface HttpResponse {
  status: number
  text(): Promise<string>
  bytes(): Promise<Uint8Array>
}

export interface NetworkPort {
  /** Rejects when there is no answer, or no whole body, within the time-out. */
  request(request: HttpRequest): Promise<HttpResponse>
  /** Opens a WebSocket, sends `greeting`, and returns a function that closes it. */
  listen(url: string, greeting: string, events: { onMessage(): void; onClose(): void }): () => void
}

export interface ClockPort {
  /** The device's own time, which may be wrong or jump. */
  wallMs(): number
  /** Never jumps, but starts anew with the app and may stand still while the device sleeps. */
  monotonicMs(): number
  /** Returns a function that cancels the timer. */
  after(delayMs: number, callback: () => void): () => void
}

export interface Ports {
  sql: SqlPort
  secrets: SecretsPort
  network: NetworkPort
  clock: ClockPort
  /** A random UUID, from a secure source. */
  newId(): string
  deviceId: string
  platform: ErrorReport['platform']
  appVersion: string
}
