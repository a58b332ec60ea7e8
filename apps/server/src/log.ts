import { type DestinationStream, type Logger, pino } from 'pino'

/** An error's message can quote whatever it failed on, so only its kind, code and stack frames are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  const { code, constraint, syscall } = error as { code?: unknown; constraint?: unknown; syscall?: unknown }
  const afterMessage = (error.stack ?? '').split('\n').slice(error.message.split('\n').length)
  const frames = afterMessage.filter((line) => line.startsWith('    at ')).map((line) => line.trim())
  return { type: error.constructor.name, code, constraint, syscall, frames }
}

export type LogLevel = 'debug' | 'info' | 'warn' | 'error' | 'silent'

/** Requests are logged by their route's pattern, since a real URL holds search text and signed links. */
export function createLogger(level: LogLevel, stream?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: describeError,
        req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
        res: (reply) => ({ status: reply.statusCode }),
      },
      hooks: {
        // pino and Fastify both fall back on the error's own message as the line's text.
        logMethod([first, message], write) {
          const fields = first instanceof Error ? { err: first } : first
          const error = (fields as { err?: Error } | undefined)?.err
          const quotesError = error && (message === undefined || message === error.message)
          write.call(this, fields, quotesError ? 'error' : message)
        },
      },
    },
    stream,
  )
}
