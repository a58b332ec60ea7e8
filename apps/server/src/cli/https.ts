import { readFile } from 'node:fs/promises'
import type { Server as TlsServer } from 'node:https'
import { createSecureContext } from 'node:tls'
import { HOUR_MS } from '@venue-door/rules'
import type { KeyPair } from '../lan/authority'
import type { Server } from '../server'

export async function readOwnCertificate(certFile: string, keyFile: string): Promise<KeyPair> {
  try {
    const pair = { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') }
    createSecureContext(pair)
    return pair
  } catch (error) {
    throw new Error(`--cert and --key must be a matching pair of PEM files: ${(error as Error).message}`)
  }
}

/** Takes up a renewed certificate with no restart. Returns a function that stops. */
export function keepCertificateFresh({ app, context }: Server, current: () => Promise<KeyPair>): () => void {
  const timer = setInterval(() => {
    current()
      .then((pair) => (app.server as TlsServer).setSecureContext(pair))
      .catch((error: unknown) => context.log.error({ err: error }, 'the certificate could not be renewed'))
  }, HOUR_MS).unref()
  return () => clearInterval(timer)
}
