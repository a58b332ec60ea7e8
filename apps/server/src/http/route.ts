import type { Readable } from 'node:stream'
import type { Access, Route, RouteOutput, RouteRequest } from '@venue-door/protocol'
import type { Context } from '../context'
import type { Caller } from '../features/accounts/caller'
import type { LinkClaims } from './signed-links'

export type CallerFor<A extends Access> = A extends 'public' ? null : A extends 'signed-link' ? LinkClaims : Caller

export type Call<R extends Route> = RouteRequest<R> & {
  context: Context
  caller: CallerFor<R['access']>
  /** The caller's network address. */
  address: string
}

export interface FileReply {
  contentType: string
  body: Uint8Array | Readable
  /** Makes a browser save it. */
  fileName?: string
}

type Reply<R extends Route> = R['response'] extends 'bytes' ? FileReply : RouteOutput<R>

export interface ServedRoute {
  route: Route
  handle(call: never): Promise<unknown>
}

/**
 * Gives a protocol route its handler. By the time it runs, access is checked and the input parsed. What it returns is
 * cut down to the route's response schema, so a row's other columns never leave. It refuses by throwing a `Refusal`.
 */
export function route<R extends Route>(declared: R, handle: (call: Call<R>) => Promise<Reply<R>>): ServedRoute {
  return { route: declared, handle }
}
