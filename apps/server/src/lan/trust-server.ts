import { X509Certificate } from 'node:crypto'
import type { AddressInfo } from 'node:net'
import Fastify from 'fastify'
import helmet from 'helmet'
import type { Authority } from './authority'
import { CERTIFICATE_PATH, type TrustDetails, trustPage } from './trust-page'

export interface TrustServer extends TrustDetails {
  close(): Promise<void>
}

/** Plain HTTP, since a new phone trusts nothing yet. So it serves the public certificate and its page, and no more. */
export async function startTrustServer(
  { name, cert }: Authority,
  { host, port, appUrl }: { host: string; port: number; appUrl: string },
): Promise<TrustServer> {
  const certificate = new X509Certificate(cert)
  const app = Fastify({ requestTimeout: 10_000, forceCloseConnections: true })
  const details = (): TrustDetails => ({
    name,
    appUrl,
    pageUrl: `http://${name}:${(app.server.address() as AddressInfo).port}`,
    fingerprint: certificate.fingerprint256.replaceAll(':', ' '),
  })
  const directives = { defaultSrc: ["'none'"], styleSrc: ["'unsafe-inline'"], frameAncestors: ["'none'"] }
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  })
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()))
  app.get('/', async (_request, reply) => reply.type('text/html; charset=utf-8').send(await trustPage(details())))
  app.get(CERTIFICATE_PATH, (request, reply) => {
    // iOS offers to install this type. Android no longer installs from a browser, and must save it as a file.
    const isAndroid = request.headers['user-agent']?.includes('Android')
    return reply.type(isAndroid ? 'application/octet-stream' : 'application/x-x509-ca-cert').send(certificate.raw)
  })
  await app.listen({ host, port })
  return { ...details(), close: () => app.close() }
}
