import type { Database } from './database/schema'

/** An account's sync state at one moment. */
export interface Account {
  id: string
  /** The account's cursor. Every write to its rows increases it. */
  lastSyncAt: Date
  liveRowCount: number
  /** Live rows plus tombstones. */
  rowCount: number
  /** Of all its rows, by `updateChecksum`. */
  checksum: number
}

/** Returns the account's id. */
export async function findOrCreateAccount(database: Database, email: string, nowMs: number): Promise<string> {
  const account = await database.insertInto('accounts')
    .values({ email, last_sync_at: new Date(nowMs) })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow()
  return account.id
}

/** Also deletes a pending sign-in code, which holds the address. Rows and tokens follow by cascade. */
export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  const selectEmail = database.selectFrom('accounts').select('email').where('id', '=', accountId)
  await database.deleteFrom('sign_in_codes').where('email', '=', selectEmail).execute()
  await database.deleteFrom('accounts').where('id', '=', accountId).execute()
}
