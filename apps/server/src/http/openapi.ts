import swagger from '@fastify/swagger'
import { COMMAND_DATA, COMMAND_TYPES, Id, Instant, PROTOCOL_VERSION, type Route } from '@venue-door/protocol'
import { pushRoute } from '@venue-door/protocol/routes/sync'
import type { FastifyInstance, FastifySchema } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route
  }
}

const BYTES = { content: { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } } }

/** The push route itself accepts anything, so that one bad command is refused alone. */
function describedPushBody(): z.ZodType {
  const commands = COMMAND_TYPES.map((type) =>
    z.object({ localId: Id, type: z.literal(type), at: Instant, data: COMMAND_DATA[type] }).meta({ title: type }),
  )
  return pushRoute.body.extend({ commands: z.array(z.union(commands)) })
}

export async function describeRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Venue Door Entry', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(input) {
      const route = input.route.config?.route
      if (!route) return { url: input.url, schema: { hide: true } }
      const declared = route === pushRoute ? { ...input.schema, body: describedPushBody() } : input.schema
      const schema: FastifySchema = jsonSchemaTransform({ ...input, schema: declared }).schema
      if (route.body === 'bytes') schema.body = BYTES
      if (route.response === 'bytes') schema.response = { ...(schema.response as object), 200: BYTES }
      return { url: input.url, schema }
    },
  })
  app.get('/openapi.json', { config: { access: 'public' } }, async () => app.swagger())
}
