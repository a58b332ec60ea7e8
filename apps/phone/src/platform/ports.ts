import type { NetworkPort, Ports } from '@venue-door/client'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'
import { version } from '../../package.json'
import { device } from './device'
import { sqlPortOf } from './sql-port'

const network: NetworkPort = {
  async request({ url, method, headers, body, timeoutMs }) {
    const abort = new AbortController()
    const timer = setTimeout(() => abort.abort(), timeoutMs)
    try {
      const response = await fetch(url, { method, headers, body: body as BodyInit, signal: abort.signal })
      const bytes = new Uint8Array(await response.arrayBuffer())
      return { status: response.status, bytes: async () => bytes, text: async () => new TextDecoder().decode(bytes) }
    } finally {
      clearTimeout(timer)
    }
  },
  listen(url, greeting, { onMessage, onClose }) {
    const socket = new WebSocket(url)
    socket.onopen = () => socket.send(greeting)
    socket.onmessage = onMessage
    socket.onclose = onClose
    return () => socket.close()
  },
}

export async function openPorts(): Promise<Ports> {
  return {
    sql: sqlPortOf(await device.openDatabase()),
    secrets: device.secrets,
    network,
    clock: {
      wallMs: () => Date.now(),
      monotonicMs: () => performance.now(),
      after(delayMs, callback) {
        const timer = setTimeout(callback, delayMs)
        return () => clearTimeout(timer)
      },
    },
    newId: randomUUID,
    deviceId: await device.id(),
    platform: Platform.OS as Ports['platform'],
    appVersion: version,
  }
}
