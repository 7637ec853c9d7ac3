import type { Account } from '../accounts'
import type { KeyedRow, StoredRow } from './keyed-rows'
import type { WritePlan } from './plan-write'

/** The storage that `syncAccount` needs. */
export interface RowStore {
  findAccount: (accountId: string) => Promise<Account | undefined>
  /** Returns the stored row for each key of `rows` that has one. */
  findStoredVersions: (account: Account, rows: KeyedRow[]) => Promise<StoredRow[]>
  /** Returns the first `limit` rows with `after < syncedAt <= account.lastSyncAt`, in ascending order. */
  listChangedRows: (account: Account, after: Date, limit: number) => Promise<StoredRow[]>
  /** Applies `plan` atomically. Returns false and writes nothing when the stored cursor is no longer `account.lastSyncAt`. */
  commitWrite: (account: Account, plan: WritePlan) => Promise<boolean>
}
