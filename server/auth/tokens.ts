import type { RawBuilder } from 'kysely'
import type { Account } from '../accounts'
import type { Database } from '../database/schema'
import { sql } from 'kysely'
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

/**
 * Returns the account of `token` and extends the token's life, or throws `unauthorized`.
 * `subquery` may refer to `accounts.id`. It runs in the same statement, which saves a round trip.
 */
export async function authenticateToken<Result = null>(
  database: Database,
  token: string,
  nowMs: number,
  subquery: RawBuilder<Result> = sql`null`,
): Promise<{ account: Account, subqueryResult: Result }> {
  const tokenHash = hashSha256(token)
  const { rows: [match] } = await sql<Account & { expiresAt: Date, subqueryResult: Result }>`
    select id, last_sync_at as "lastSyncAt", live_row_count as "liveRowCount", row_count as "rowCount",
      checksum, expires_at as "expiresAt", (${subquery}) as "subqueryResult"
    from tokens join accounts on accounts.id = tokens.account_id
    where token_hash = ${tokenHash}
  `.execute(database)
  if (!match || match.expiresAt.getTime() <= nowMs)
    throw new ApiError('unauthorized', 'The bearer token is unknown, expired or revoked.')

  const { expiresAt, subqueryResult, ...account } = match
  const renewedExpiryMs = nowMs + TOKEN_IDLE_LIFETIME_MS
  if (renewedExpiryMs - expiresAt.getTime() >= RENEWAL_INTERVAL_MS)
    await database.updateTable('tokens').set({ expires_at: new Date(renewedExpiryMs) }).where('token_hash', '=', tokenHash).execute()
  return { account, subqueryResult }
}

export async function revokeToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('tokens').where('token_hash', '=', hashSha256(token)).execute()
}
