import type { z } from 'zod'
import type { ApiResult, BackupApi } from '@/api/backup-api'
import { codeRequestSchema, emailSchema, syncRequestSchema, verifyRequestSchema } from '@contracts/api'
import { ApiError } from '../../server/api-error'
import { assertWithinLimits } from '../../server/auth/rate-limits'
import { generateCode, generateToken } from '../../server/auth/secrets'
import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS, RATE_LIMITS, TOKEN_IDLE_LIFETIME_MS } from '../../server/limits'
import { assertRowCount } from '../../server/sync/assert-row-count'
import { syncAccount } from '../../server/sync/sync-account'
import { createInMemoryRowStore } from './in-memory-row-store'

export interface InMemoryServer extends BackupApi {
  readLatestCode: (email: string) => string
  /** Moves the server's clock, which expires codes, tokens and rate limits. */
  advanceClock: (durationMs: number) => void
  setMailFailing: (isFailing: boolean) => void
}

function copyAsJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value))
}

function parseBody<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(copyAsJson(body))
  if (!result.success)
    throw new ApiError('invalid_request', result.error.message)
  return result.data
}

/** Turns a handler that throws `ApiError` into a `BackupApi` method. */
function createEndpoint<Args extends unknown[], Data>(handler: (...args: Args) => Promise<Data>) {
  return async (...args: Args): Promise<ApiResult<Data>> => {
    try {
      return { ok: true, data: copyAsJson(await handler(...args)) }
    }
    catch (error) {
      if (!(error instanceof ApiError))
        throw error
      const { code, retryAfterSeconds = 0 } = error
      return { ok: false, failure: code === 'rate_limited' ? { code, retryAfterSeconds } : { code } }
    }
  }
}

/** The server without HTTP, PostgreSQL or SMTP. It has no limits per client or on body size. */
export function createInMemoryServer(): InMemoryServer {
  const rowStore = createInMemoryRowStore(authenticateToken)
  const accountIdsByEmail = new Map<string, string>()
  const mailsByEmail = new Map<string, { code: string, sentAtMs: number, attemptsLeft: number }[]>()
  const tokens = new Map<string, { email: string, accountId: string, usedAtMs: number }>()
  let clockOffsetMs = 0
  let isMailFailing = false
  const getNowMs = () => Date.now() + clockOffsetMs

  function authenticateToken(token: string): string {
    const entry = tokens.get(token)
    if (!entry || accountIdsByEmail.get(entry.email) !== entry.accountId || getNowMs() - entry.usedAtMs >= TOKEN_IDLE_LIFETIME_MS)
      throw new ApiError('unauthorized', 'Unknown or expired token')
    entry.usedAtMs = getNowMs()
    return entry.accountId
  }

  return {
    requestCode: createEndpoint(async (typedEmail: string) => {
      const { email } = parseBody(codeRequestSchema, { email: typedEmail })
      const mails = mailsByEmail.get(email) ?? []
      assertWithinLimits(RATE_LIMITS.codesPerEmail, mails.map(mail => mail.sentAtMs), getNowMs())
      if (isMailFailing)
        throw new ApiError('mail_failed', 'setMailFailing(true) is in effect')
      mailsByEmail.set(email, [...mails, { code: generateCode(), sentAtMs: getNowMs(), attemptsLeft: MAX_CODE_ATTEMPTS }])
      return undefined
    }),

    verifyCode: createEndpoint(async (typedEmail: string, typedCode: string) => {
      const { email, code } = parseBody(verifyRequestSchema, { email: typedEmail, code: typedCode })
      const mail = mailsByEmail.get(email)?.at(-1)
      if (!mail || mail.attemptsLeft <= 0 || getNowMs() - mail.sentAtMs >= CODE_LIFETIME_MS)
        throw new ApiError('invalid_code', 'No usable code')
      mail.attemptsLeft--
      if (mail.code !== code)
        throw new ApiError('invalid_code', 'Wrong code')
      mail.attemptsLeft = 0

      const userId = accountIdsByEmail.get(email) ?? rowStore.createAccount(getNowMs())
      accountIdsByEmail.set(email, userId)
      const token = generateToken()
      tokens.set(token, { email, accountId: userId, usedAtMs: getNowMs() })
      return { token, userId }
    }),

    syncRows: createEndpoint(async (token: string, request: unknown) => {
      assertRowCount(request)
      return syncAccount(rowStore, token, parseBody(syncRequestSchema, request), getNowMs())
    }),

    signOut: createEndpoint(async (token: string) => {
      tokens.delete(token)
      return undefined
    }),

    deleteAccount: createEndpoint(async (token: string) => {
      rowStore.deleteAccount(authenticateToken(token))
      accountIdsByEmail.delete(tokens.get(token)!.email)
      return undefined
    }),

    readLatestCode(email) {
      const mail = mailsByEmail.get(emailSchema.parse(email))?.at(-1)
      if (!mail)
        throw new Error(`No code was sent to ${email}`)
      return mail.code
    },
    advanceClock(durationMs) {
      clockOffsetMs += durationMs
    },
    setMailFailing(isFailing) {
      isMailFailing = isFailing
    },
  }
}
