import type { Account } from '../accounts'
import type { KeyedRow, StoredRow } from './keyed-rows'
import { updateChecksum } from '../../contracts/checksum'
import { compareRowVersions } from '../../contracts/last-write-wins'
import { MAX_LIVE_ROWS_PER_ACCOUNT, MAX_ROWS_PER_ACCOUNT } from '../limits'
import { getRowKey } from './keyed-rows'

export interface WritePlan {
  /** The uploaded rows to store. */
  winners: StoredRow[]
  /** The account once `winners` are stored. */
  nextAccount: Account
  /** Whether a new live row was left out because the account is full. */
  isOverLimit: boolean
}

function countLive(row: KeyedRow | undefined): number {
  return row && !row.content.deleted ? 1 : 0
}

/**
 * Decides which of `uploadedRows` replace their `storedVersions`, by last write wins. Each winner gets
 * its own `syncedAt`, which is later than the account's cursor even when `nowMs` is not.
 */
export function planWrite(account: Account, uploadedRows: KeyedRow[], storedVersions: KeyedRow[], nowMs: number): WritePlan {
  const storedByKey = new Map(storedVersions.map(row => [getRowKey(row), row]))
  const plan: WritePlan = { winners: [], nextAccount: account, isOverLimit: false }
  // Deletes go first, because they make room for the other rows.
  const orderedRows = [...uploadedRows].sort((left, right) => countLive(left) - countLive(right))

  for (const row of orderedRows) {
    const stored = storedByKey.get(getRowKey(row))
    if (stored && compareRowVersions(row.content, stored.content) <= 0)
      continue

    const liveRowCount = plan.nextAccount.liveRowCount + countLive(row) - countLive(stored)
    const rowCount = plan.nextAccount.rowCount + (stored ? 0 : 1)
    if (liveRowCount > MAX_LIVE_ROWS_PER_ACCOUNT || rowCount > MAX_ROWS_PER_ACCOUNT) {
      // A tombstone that does not fit deletes no stored row, so it is acknowledged and dropped.
      plan.isOverLimit ||= !row.content.deleted
      continue
    }

    const syncedAt = new Date(Math.max(nowMs, plan.nextAccount.lastSyncAt.getTime() + 1))
    const checksum = updateChecksum(plan.nextAccount.checksum, row.content, stored?.content)
    plan.winners.push({ ...row, syncedAt })
    plan.nextAccount = { id: account.id, lastSyncAt: syncedAt, liveRowCount, rowCount, checksum }
  }
  return plan
}
