import { ErrorBody, LIMITS, type Route } from '@venue-door/protocol'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema, RouteOptions } from 'fastify'
import type { Context } from '../context'
import type { FileReply, ServedRoute } from './route'

function schemaOf({ summary, access, params, query, body, response }: Route): FastifySchema {
  const needsToken = access !== 'public' && access !== 'signed-link'
  return {
    summary,
    description: `Access: ${access}`,
    security: needsToken ? [{ bearer: [] }] : [],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && body !== 'bytes' && { body }),
    response: { ...(response !== 'bytes' && { 200: response }), default: ErrorBody },
  }
}

/** Anonymous callers are counted by address, and guards one by one, since a whole venue shares an address. */
function rateLimitOf({ access, method, maxPerMinute }: Route): object | false {
  const max = maxPerMinute ?? (access === 'public' && method !== 'GET' ? LIMITS.anonymousCallsPerMinute : null)
  const keyGenerator = ({ caller, ip }: FastifyRequest): string => caller?.guardId ?? ip
  return max === null ? false : { max, timeWindow: '1 minute', keyGenerator }
}

function sendFile(reply: FastifyReply, { contentType, body, fileName }: FileReply): FastifyReply {
  if (fileName) reply.header('content-disposition', `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`)
  return reply.type(contentType).send(body)
}

export function serveRoute(app: FastifyInstance, context: Context, { route, handle }: ServedRoute): void {
  const options: RouteOptions = {
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes ?? LIMITS.jsonBodyBytes,
    schema: schemaOf(route),
    config: { access: route.access, route, rateLimit: rateLimitOf(route) },
    preValidation(request, _reply, done) {
      if (route.body) request.body ??= route.body === 'bytes' ? Buffer.alloc(0) : {}
      // `?night=` means the same as no `night`.
      request.query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''))
      done()
    },
    async handler({ caller, params, query, body, ip }, reply) {
      const result = await handle({ context, caller, params, query, body, address: ip } as never)
      reply.header('cache-control', 'no-store')
      return route.response === 'bytes' ? sendFile(reply, result as FileReply) : result
    },
  }
  if (route.body !== 'bytes') {
    app.route(options)
    return
  }
  app.register(async (scope) => {
    scope.removeAllContentTypeParsers()
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes))
    scope.route(options)
  })
}
