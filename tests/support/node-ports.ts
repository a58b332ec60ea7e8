/** The client's ports on Node, for tests and benchmarks. */
import { randomUUID } from 'node:crypto'
import type { ClockPort, NetworkPort, Ports, SecretsPort, SqlPort } from '@venue-door/client'
import sqlite from 'node-sqlite3-wasm'
import WebSocket from 'ws'

export type Sqlite = InstanceType<typeof sqlite.Database>

/** In memory, unless a file is named. */
export function openSqlite(file?: string): Sqlite {
  return new sqlite.Database(file)
}

export function sqlPort(db: Sqlite): SqlPort {
  return {
    exec: async (sql) => db.exec(sql),
    run: async (sql, params) => void db.run(sql, params),
    all: async (sql, params) => db.all(sql, params) as never,
  }
}

export function secretsPort(values = new Map<string, string>()): SecretsPort {
  return {
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      if (!/^[\w.-]+$/.test(key) || value.length > 2_000) throw new Error(`A phone's keychain would refuse ${key}`)
      values.set(key, value)
    },
    remove: async (key) => void values.delete(key),
  }
}

export const realClock: ClockPort = {
  wallMs: () => Date.now(),
  monotonicMs: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs)
    return () => clearTimeout(timer)
  },
}

export function responseOf(status: number, body: Uint8Array | string): Awaited<ReturnType<NetworkPort['request']>> {
  const bytes = Buffer.from(body)
  return { status, text: async () => bytes.toString(), bytes: async () => new Uint8Array(bytes) }
}

export const realNetwork: NetworkPort = {
  async request({ url, method, headers, body, timeoutMs }) {
    const response = await fetch(url, {
      method,
      headers,
      body: body as BodyInit,
      signal: AbortSignal.timeout(timeoutMs),
    })
    return responseOf(response.status, new Uint8Array(await response.arrayBuffer()))
  },
  listen(url, greeting, { onMessage, onClose }) {
    const socket = new WebSocket(url)
    socket.on('open', () => socket.send(greeting))
    socket.on('message', onMessage).on('close', onClose)
    // A close always follows.
    socket.on('error', () => undefined)
    return () => socket.terminate()
  },
}

export function nodePorts(ports: Partial<Ports> & Pick<Ports, 'sql'>): Ports {
  const device = { newId: randomUUID, deviceId: randomUUID(), platform: 'web', appVersion: '0.1.0' } as const
  return { secrets: secretsPort(), network: realNetwork, clock: realClock, ...device, ...ports }
}
