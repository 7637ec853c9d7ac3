import type { Account } from '../accounts'
import type { Database } from '../database/schema'
import { ACCOUNT_COLUMNS } from '../accounts'
import { ApiError } from '../api-error'
import { HOUR_MS, TOKEN_IDLE_LIFETIME_MS } from '../limits'
import { generateToken, hashSha256 } from './secrets'

/** A token's expiry moves at most once in this interval, which spares most requests a write. */
const RENEWAL_INTERVAL_MS = HOUR_MS

export async function issueToken(database: Database, accountId: string, nowMs: number): Promise<string> {
  const token = generateToken()
  await database.insertInto('tokens').values({ token_hash: hashSha256(token), account_id: accountId, expires_at: new Date(nowMs + TOKEN_IDLE_LIFETIME_MS) }).execute()
  return token
}

/** Returns the account of `token` and extends the token's life, or throws `unauthorized`. */
export async function authenticateToken(database: Database, token: string, nowMs: number): Promise<Account> {
  const tokenHash = hashSha256(token)
  const match = await database.selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.account_id')
    .select([...ACCOUNT_COLUMNS, 'expires_at as expiresAt'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst()
  if (!match || match.expiresAt.getTime() <= nowMs)
    throw new ApiError('unauthorized', 'The bearer token is unknown, expired or revoked.')

  const { expiresAt, ...account } = match
  const renewedExpiryMs = nowMs + TOKEN_IDLE_LIFETIME_MS
  if (renewedExpiryMs - expiresAt.getTime() >= RENEWAL_INTERVAL_MS)
    await database.updateTable('tokens').set({ expires_at: new Date(renewedExpiryMs) }).where('token_hash', '=', tokenHash).execute()
  return account
}

export async function revokeToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('tokens').where('token_hash', '=', hashSha256(token)).execute()
}
