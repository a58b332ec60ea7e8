import type { z } from 'zod'

/**
 * Who may call a route:
 * - `public`: anyone
 * - `signed-link`: the holder of a link that the server signed
 * - `uploader`: an upload credential (even a disabled guard's), or an active guard
 * - `guard`: an active guard or supervisor
 * - `supervisor`: an active supervisor
 */
export type Access = 'public' | 'signed-link' | 'uploader' | 'guard' | 'supervisor'

/** One HTTP route, declared once for the server, the client and OpenAPI. `bytes` is a raw body or a file. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** With `:name` for each of `params`. */
  path: string
  summary: string
  access: Access
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType | 'bytes'
  /** For a body whose limit is not `LIMITS.jsonBodyBytes`. */
  maxBodyBytes?: number
  /** For each guard, or each address where nobody is signed in. Door work has no such limit. */
  maxPerMinute?: number
  response: z.ZodType | 'bytes'
}

export function defineRoute<const R extends Route>(route: R): R {
  return route
}

type Part = 'params' | 'query' | 'body'
type Sent<Schema> = Schema extends z.ZodType ? z.input<Schema> : Uint8Array
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : Uint8Array

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: Sent<R[P]> }
/** What a handler receives. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: Parsed<R[P]> }
export type RouteOutput<R extends Route> = Parsed<R['response']>
