import type { FastifyInstance } from 'fastify'
import type { Context } from './context'
import type { CommandHandler } from './features/sync/command-handler'
import type { ServedRoute } from './http/route'
import type { Job } from './jobs/scheduler'

export interface Feature {
  routes?: readonly ServedRoute[]
  commands?: readonly CommandHandler[]
  jobs?: readonly Job[]
  /** For what a protocol route cannot express, such as a socket or a page. Its routes state `config.access` too. */
  plugin?(app: FastifyInstance, context: Context): void | Promise<void>
  close?(): void | Promise<void>
}
