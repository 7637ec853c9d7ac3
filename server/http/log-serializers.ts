import type { FastifyLoggerOptions } from 'fastify'

/**
 * Fastify's defaults log the client's address, the raw URL and error messages. SMTP and PostgreSQL
 * quote mail addresses and row values in their messages, so only codes and stack frames are kept.
 */
export const LOG_SERIALIZERS: FastifyLoggerOptions['serializers'] = {
  req: request => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: Error & { code?: string, responseCode?: number }) => ({
    type: error.constructor.name,
    code: error.code,
    smtpResponseCode: error.responseCode,
    message: '[redacted]',
    stack: (error.stack ?? '').replace(error.message, '').split('\n').slice(1).join('\n'),
  }),
}
