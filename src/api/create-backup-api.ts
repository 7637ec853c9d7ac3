import type { AxiosRequestConfig } from 'axios'
import type { ApiFailure, ApiResult, BackupApi } from './backup-api'
import { errorResponseSchema, syncResponseSchema, verifyResponseSchema } from '@contracts/api'
import axios from 'axios'
import { z } from 'zod'

const REQUEST_TIMEOUT_MS = 30_000
const DEFAULT_RETRY_AFTER_SECONDS = 60

/** The empty body of a 204. A captive portal's 200 page does not pass for it. */
const noContentSchema = z.literal('').transform(() => undefined)

/** A body outside the contract comes from a proxy or a captive portal, so its status decides nothing. */
function parseFailure(body: unknown): ApiFailure {
  const { data: error } = errorResponseSchema.safeParse(body)
  if (!error)
    return { code: 'unavailable' }
  if (error.code === 'rate_limited')
    return { code: error.code, retryAfterSeconds: error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS }
  return { code: error.code }
}

function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` }
}

export function createBackupApi(baseUrl: string): BackupApi {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null })

  async function sendRequest<Data>(responseSchema: z.ZodType<Data>, config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    const response = await client.request<unknown>(config).catch(() => null)
    if (!response)
      return { ok: false, failure: { code: 'offline' } }
    const body = responseSchema.safeParse(response.data)
    return response.status < 300 && body.success ? { ok: true, data: body.data } : { ok: false, failure: parseFailure(response.data) }
  }

  return {
    requestCode: email => sendRequest(noContentSchema, { method: 'POST', url: '/auth/code', data: { email } }),
    verifyCode: (email, code) => sendRequest(verifyResponseSchema, { method: 'POST', url: '/auth/verify', data: { email, code } }),
    syncRows: (token, request) => sendRequest(syncResponseSchema, { method: 'POST', url: '/sync', data: request, headers: createAuthHeaders(token) }),
    signOut: token => sendRequest(noContentSchema, { method: 'POST', url: '/auth/sign-out', headers: createAuthHeaders(token) }),
    deleteAccount: token => sendRequest(noContentSchema, { method: 'DELETE', url: '/account', headers: createAuthHeaders(token) }),
  }
}
