import type { ErrorCode, SyncRequest, SyncResponse, VerifyResponse } from '@contracts/api'

/** `offline`: no response arrived, so the server may or may not have applied the request. */
export type ApiFailure
  = | { code: 'rate_limited', retryAfterSeconds: number }
    | { code: 'offline' | Exclude<ErrorCode, 'rate_limited'> }

export type ApiResult<Data = undefined> = { ok: true, data: Data } | { ok: false, failure: ApiFailure }

/** The backup server's endpoints. A method never rejects: every failure is a result. */
export interface BackupApi {
  requestCode: (email: string) => Promise<ApiResult>
  verifyCode: (email: string, code: string) => Promise<ApiResult<VerifyResponse>>
  syncRows: (token: string, request: SyncRequest) => Promise<ApiResult<SyncResponse>>
  signOut: (token: string) => Promise<ApiResult>
  deleteAccount: (token: string) => Promise<ApiResult>
}
