import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { ErrorCode, ErrorResponse } from '../../contracts/api'
import { ApiError } from '../api-error'
import { isDatabaseUnavailable } from '../database/is-database-unavailable'

const STATUS_CODES: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  unauthorized: 401,
  not_found: 404,
  account_full: 409,
  request_too_large: 413,
  rate_limited: 429,
  internal: 500,
  mail_failed: 502,
  unavailable: 503,
}

function toErrorResponse(error: FastifyError | ApiError, request: FastifyRequest): ErrorResponse {
  if (error instanceof ApiError)
    return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds }

  const firstIssue = error.validation?.[0]
  if (firstIssue)
    return { code: 'invalid_request', message: `body${firstIssue.instancePath}: ${firstIssue.message}` }
  if (error.statusCode === 413)
    return { code: 'request_too_large', message: `Expected a body of at most ${request.routeOptions.bodyLimit} bytes.` }
  if (error.statusCode && error.statusCode < 500)
    return { code: 'invalid_request', message: error.message }
  if (isDatabaseUnavailable(error))
    return { code: 'unavailable', message: 'The database is unavailable.' }
  return { code: 'internal', message: 'The server failed to process the request.' }
}

/** Answers any failure in the shape of `errorResponseSchema`. */
export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const response = toErrorResponse(error, request)
  const statusCode = STATUS_CODES[response.code]
  if (statusCode >= 500)
    request.log.error({ err: error instanceof ApiError ? error.cause ?? error : error }, response.code)
  if (response.code === 'unauthorized')
    reply.header('www-authenticate', 'Bearer')
  if (response.retryAfterSeconds)
    reply.header('retry-after', response.retryAfterSeconds)
  reply.code(statusCode).send(response)
}
