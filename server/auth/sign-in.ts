import type { VerifyResponse } from '../../contracts/api'
import type { Context } from '../context'
import { randomBytes, timingSafeEqual } from 'node:crypto'
import { findOrCreateAccount } from '../accounts'
import { ApiError } from '../api-error'
import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../limits'
import { consumeRateLimit, refundRateLimit } from './rate-limits'
import { generateCode, hashCode } from './secrets'
import { issueToken } from './tokens'

/**
 * Mails a code that replaces the previous one of `email`. It does not read the accounts table,
 * so neither its result nor its duration reveals whether an account exists.
 */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const eventId = await consumeRateLimit(context, 'codesPerEmail', email)
  const code = generateCode()
  const salt = randomBytes(16)
  const codeHash = await hashCode(code, salt)

  try {
    await context.mailer.sendCode(email, code)
  }
  catch (cause) {
    // An SMTP outage must not use up the address's codes for the day.
    await refundRateLimit(context, eventId)
    throw new ApiError('mail_failed', 'The SMTP server did not accept the message.', { cause })
  }

  const values = { salt, code_hash: codeHash, attempt_count: 0, expires_at: new Date(context.getNowMs() + CODE_LIFETIME_MS) }
  await context.database.insertInto('sign_in_codes').values({ email, ...values }).onConflict(conflict => conflict.column('email').doUpdateSet(values)).execute()
}

/** Exchanges a code for a token. The first sign-in of `email` creates its account. */
export async function verifySignInCode({ database, getNowMs }: Context, email: string, code: string): Promise<VerifyResponse> {
  const nowMs = getNowMs()
  // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
  const stored = await database.updateTable('sign_in_codes')
    .set(builder => ({ attempt_count: builder('attempt_count', '+', 1) }))
    .where('email', '=', email)
    .where('attempt_count', '<', MAX_CODE_ATTEMPTS)
    .where('expires_at', '>', new Date(nowMs))
    .returning(['salt', 'code_hash'])
    .executeTakeFirst()
  if (!stored || !timingSafeEqual(await hashCode(code, stored.salt), stored.code_hash))
    throw createInvalidCodeError()

  return database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction.deleteFrom('sign_in_codes').where('email', '=', email).where('code_hash', '=', stored.code_hash).executeTakeFirst()
    // A concurrent request has used or replaced the code.
    if (numDeletedRows === 0n)
      throw createInvalidCodeError()
    const userId = await findOrCreateAccount(transaction, email, nowMs)
    return { token: await issueToken(transaction, userId, nowMs), userId }
  })
}

function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_code', 'The code is wrong, expired, already used or out of attempts.')
}
