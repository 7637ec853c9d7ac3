import type { ApiFailure, ApiResult } from './backup-api'

export class ApiError extends Error {
  readonly failure: ApiFailure

  constructor(failure: ApiFailure) {
    super(`Backup request failed with code=${failure.code}`)
    this.name = 'ApiError'
    this.failure = failure
  }
}

/** Returns the data of `result`, or throws its failure as an `ApiError`. */
export function unwrapResult<Data>(result: ApiResult<Data>): Data {
  if (!result.ok)
    throw new ApiError(result.failure)
  return result.data
}

/** `device`: the phone's storage or keychain failed, not the request. */
export type BackupFailure = ApiFailure | { code: 'device' }

export function toBackupFailure(error: unknown): BackupFailure {
  return error instanceof ApiError ? error.failure : { code: 'device' }
}
