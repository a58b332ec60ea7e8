import { describeBytes, ERROR_STATUS, type ErrorBody, Refusal } from '@venue-door/protocol'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod'
import { isOutOfSpace } from '../db/errors'

function toRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation
    const field = issue?.instancePath.slice(1).replaceAll('/', '.')
    return new Refusal('invalid', issue?.message ?? 'The request is not valid', field || undefined)
  }
  if (isOutOfSpace(error)) return new Refusal('out_of_space', 'The server is out of disk space')
  const { statusCode = 500 } = error as FastifyError
  if (statusCode === 413) {
    return new Refusal('too_large', `That is over the limit of ${describeBytes(request.routeOptions.bodyLimit)}`)
  }
  if (statusCode === 415 || String((error as FastifyError).code).includes('JSON_BODY')) {
    return new Refusal('invalid', 'The body must be valid JSON, sent as application/json')
  }
  if (statusCode < 500) return new Refusal('invalid', 'The request could not be read')
  return new Refusal('server_error', 'Something went wrong on the server')
}

/** Every failure leaves as an `ErrorBody`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, field } = toRefusal(error, request)
  if (ERROR_STATUS[code] >= 500 && !(error instanceof Refusal))
    request.log.error({ req: request, err: error }, 'failed')
  const body: ErrorBody = { error: code, message, field }
  reply.code(ERROR_STATUS[code]).type('application/json').header('cache-control', 'no-store').send(body)
}
