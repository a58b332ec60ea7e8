import { type ErrorBody, Refusal, type Route, type RouteInput, type RouteOutput } from '@venue-door/protocol'
import { pullRoute, pushRoute } from '@venue-door/protocol/routes/sync'
import type { FastifyInstance, LightMyRequestResponse } from 'fastify'

interface AnyInput {
  params?: Record<string, string>
  query?: Record<string, string>
  body?: object
}

/** Calls routes through the whole HTTP stack, with no socket. */
export function callerWith(app: FastifyInstance, token: () => Promise<string | null>) {
  async function send(route: Route, { params = {}, query, body }: AnyInput = {}): Promise<LightMyRequestResponse> {
    const bearer = await token()
    return app.inject({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name) => params[name] ?? ''),
      query: JSON.parse(JSON.stringify(query ?? {})),
      payload: body instanceof Uint8Array ? Buffer.from(body) : body,
      headers: bearer ? { authorization: `Bearer ${bearer}` } : {},
    })
  }

  /** Resolves to the reply, or throws the server's `Refusal`. */
  async function call<R extends Route>(route: R, input?: Partial<RouteInput<R>>): Promise<RouteOutput<R>> {
    const reply = await send(route, input as AnyInput)
    if (reply.statusCode === 200) return (route.response === 'bytes' ? reply.rawPayload : reply.json()) as never
    const { error, message, field } = reply.json<ErrorBody>()
    throw new Refusal(error, message, field)
  }

  return {
    send,
    call,
    push: (...commands: unknown[]) => call(pushRoute, { body: { commands } }),
    pull: (cursor: string | null = null, pushMark: string | null = null) =>
      call(pullRoute, { body: { cursor, pushMark } }),
  }
}

export type TestCaller = ReturnType<typeof callerWith>
