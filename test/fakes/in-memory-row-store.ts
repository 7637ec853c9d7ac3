import type { Account } from '../../server/accounts'
import type { StoredRow } from '../../server/sync/keyed-rows'
import type { RowStore } from '../../server/sync/row-store'
import { randomUUID } from 'node:crypto'
import { getRowKey } from '../../server/sync/keyed-rows'

/** `authenticateToken` returns the id of an existing account, or throws. */
export function createInMemoryRowStore(authenticateToken: (token: string) => string) {
  const entries = new Map<string, { account: Account, rows: Map<string, StoredRow> }>()
  const listRows = (account: Account) => [...entries.get(account.id)?.rows.values() ?? []]

  const store: RowStore = {
    async readSnapshot(token, uploadedRows) {
      const { account, rows } = entries.get(authenticateToken(token))!
      return { account, storedVersions: uploadedRows.flatMap(row => rows.get(getRowKey(row)) ?? []) }
    },
    listChangedRows: async (account, after, limit) => listRows(account)
      .filter(row => row.syncedAt > after && row.syncedAt <= account.lastSyncAt)
      .sort((left, right) => left.syncedAt.getTime() - right.syncedAt.getTime())
      .slice(0, limit),
    async commitWrite(account, { winners, nextAccount }) {
      const entry = entries.get(account.id)
      if (entry?.account.lastSyncAt.getTime() !== account.lastSyncAt.getTime())
        return false
      entry.account = nextAccount
      for (const row of winners)
        entry.rows.set(getRowKey(row), row)
      return true
    },
  }

  return {
    ...store,
    createAccount(nowMs: number): string {
      const id = randomUUID()
      entries.set(id, { account: { id, lastSyncAt: new Date(nowMs), liveRowCount: 0, rowCount: 0, checksum: 0 }, rows: new Map() })
      return id
    },
    deleteAccount: (accountId: string) => entries.delete(accountId),
  }
}
