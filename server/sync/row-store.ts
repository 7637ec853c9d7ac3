import type { Account } from '../accounts'
import type { KeyedRow, StoredRow } from './keyed-rows'
import type { WritePlan } from './plan-write'

/** The storage that `syncAccount` needs. */
export interface RowStore {
  /** Returns the account of `token`, and its version of each of `rows` that it has. Throws `unauthorized` for an invalid token. */
  readSnapshot: (token: string, rows: KeyedRow[], nowMs: number) => Promise<{ account: Account, storedVersions: KeyedRow[] }>
  /** Returns the first `limit` rows with `after < syncedAt <= account.lastSyncAt`, in ascending order. */
  listChangedRows: (account: Account, after: Date, limit: number) => Promise<StoredRow[]>
  /** Applies `plan` atomically. Returns false and writes nothing when the stored cursor is no longer `account.lastSyncAt`. */
  commitWrite: (account: Account, plan: WritePlan) => Promise<boolean>
}
