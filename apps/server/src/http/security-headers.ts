import type { FastifyInstance } from 'fastify'
import helmet from 'helmet'

const SELF = "'self'"
const NONE = "'none'"

export function sendSecurityHeaders(app: FastifyInstance): void {
  // Fastify's plug-in would build these again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        // Expo starts SQLite's worker through a blob on a cross-origin isolated page.
        workerSrc: [SELF, 'blob:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // With the default opener policy, this gives the ID reader its threads.
    crossOriginEmbedderPolicy: true,
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
  })
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()')
    if (request.protocol === 'https') reply.header('strict-transport-security', 'max-age=15552000')
    setHeaders(request.raw, reply.raw, () => done())
  })
}
