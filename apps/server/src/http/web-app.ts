import fastifyStatic from '@fastify/static'
import { Refusal } from '@venue-door/protocol'
import type { FastifyInstance, FastifyRequest } from 'fastify'

const HAS_CONTENT_HASH = /[.-][0-9a-f]{16,}[.@]/

export function isNavigation({ method, headers }: FastifyRequest): boolean {
  return method === 'GET' && !headers.authorization && (headers.accept?.includes('text/html') ?? false)
}

/** Serves the built web app's files, and its page for any other address that a browser opens. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      serve: false,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const isImmutable = HAS_CONTENT_HASH.test(path.slice(webDir.length))
        response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache')
        response.setHeader('vary', 'accept-encoding')
      },
    })
    app.route<{ Params: { '*': string } }>({
      method: ['GET', 'HEAD'],
      url: '/*',
      config: { access: 'public' },
      handler(request, reply) {
        reply.sendFile(encodeURI(request.params['*']) || 'index.html')
      },
    })
  }
  app.setNotFoundHandler((request, reply) => {
    if (!webDir || !isNavigation(request)) throw new Refusal('not_found', 'There is nothing at this address')
    reply.code(200).sendFile('index.html')
  })
}
