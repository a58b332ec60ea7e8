import { type Access, MESSAGES, PROTOCOL_HEADER, PROTOCOL_VERSION, Refusal } from '@venue-door/protocol'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Context } from '../context'
import { identifyCaller } from '../features/accounts/caller'
import type { CallerFor } from './route'
import { readLink } from './signed-links'
import { isNavigation } from './web-app'

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access
  }
  interface FastifyRequest {
    caller: CallerFor<Access>
  }
}

function checkProtocol(request: FastifyRequest): void {
  const version = Number(request.headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION)
  if (version < PROTOCOL_VERSION) {
    throw new Refusal('app_too_old', 'This app is too old for the server. Update it: unsent records are kept')
  }
  // A newer app's commands could be misread or refused here, so it waits, as it would for a server that is down.
  if (version > PROTOCOL_VERSION) throw new Refusal('busy', 'The server is older than this app, and needs updating')
}

async function authorise(context: Context, request: FastifyRequest, access: Access): Promise<CallerFor<Access>> {
  if (access === 'public') return null
  if (access === 'signed-link') {
    const target = { method: request.method, path: request.routeOptions.url ?? '' }
    return readLink(context, target, (request.query as { token?: unknown }).token)
  }
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  const caller = await identifyCaller(context, token)
  const mayCall =
    caller.credential === 'upload' ? access === 'uploader' : access !== 'supervisor' || caller.isSupervisor
  if (!mayCall) throw new Refusal('forbidden', MESSAGES.forbidden)
  return caller
}

/** Checks each call against its route's `config.access`, before the body is read. */
export function enforceAccess(app: FastifyInstance, context: Context): void {
  app.decorateRequest('caller', null)
  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it`)
  })
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config
    if (!access) return
    // A browser that opens /entries means the app's screen: navigations carry no token.
    const needsToken = access !== 'public' && access !== 'signed-link'
    if (needsToken && isNavigation(request)) {
      reply.callNotFound()
      return reply
    }
    checkProtocol(request)
    request.caller = await authorise(context, request, access)
  })
}
