import type { ServerOptions as TlsOptions } from 'node:https'
import rateLimit from '@fastify/rate-limit'
import websocket from '@fastify/websocket'
import { LIMITS, Refusal } from '@venue-door/protocol'
import { MINUTE_MS } from '@venue-door/rules'
import Fastify, { type FastifyInstance, LogController } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import type { z } from 'zod'
import type { Context } from '../context'
import type { Feature } from '../feature'
import { enforceAccess } from './access'
import { sendError } from './errors'
import { describeRoutes } from './openapi'
import { sendSecurityHeaders } from './security-headers'
import { serveRoute } from './serve-route'
import { serveWebApp } from './web-app'

export interface HttpOptions {
  https?: TlsOptions
  /** The addresses of proxies whose `X-Forwarded-*` headers are believed. */
  trustProxy?: boolean | string | string[]
  /** The built web app. */
  webDir?: string
}

const SOCKET_MESSAGE_BYTES = 4_096

export async function createApp(
  context: Context,
  features: readonly Feature[],
  { https, trustProxy = false, webDir }: HttpOptions,
): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    ...(https && { https }),
    trustProxy,
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: 5 * MINUTE_MS,
    exposeHeadRoutes: false,
    // Fastify's own 503 is not an ErrorBody. The connection still closes after its reply.
    return503OnClosing: false,
    frameworkErrors: sendError,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  )
  app.setErrorHandler(sendError)
  app.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= 400 ? 'info' : 'debug'
    request.log[level]({ req: request, res: reply, ms: Math.round(reply.elapsedTime) }, 'request')
    done()
  })

  sendSecurityHeaders(app)
  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_BYTES } })
  enforceAccess(app, context)
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) => new Refusal('slow_down', `Too many requests. Try again in ${after}`),
  })
  await describeRoutes(app)
  await serveWebApp(app, webDir)
  for (const feature of features) {
    for (const served of feature.routes ?? []) serveRoute(app, context, served)
    await feature.plugin?.(app, context)
  }
  return app
}
