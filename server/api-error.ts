import type { ErrorCode } from '../contracts/api'

/** A refusal whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly retryAfterSeconds?: number

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAfterSeconds?: number } = {}) {
    super(message, options)
    this.code = code
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}
