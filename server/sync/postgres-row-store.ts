import type { Database } from '../database/schema'
import type { KeyedRow, StoredRow } from './keyed-rows'
import type { RowStore } from './row-store'
import { sql } from 'kysely'
import { authenticateToken } from '../auth/tokens'

export function createPostgresRowStore(database: Database): RowStore {
  return {
    async readSnapshot(token, rows, nowMs) {
      const { account, subqueryResult } = await authenticateToken(database, token, nowMs, sql<KeyedRow[] | null>`
        select json_agg(json_build_object('kind', kind, 'id', id, 'content', content))
        from unnest(${rows.map(row => row.kind)}::text[], ${rows.map(row => row.id)}::uuid[]) as uploaded (kind, id)
        join account_rows using (kind, id)
        where account_rows.account_id = accounts.id
      `)
      return { account, storedVersions: subqueryResult ?? [] }
    },

    async listChangedRows(account, after, limit) {
      const result = await sql<StoredRow>`
        select kind, id, content, synced_at as "syncedAt"
        from account_rows
        where account_id = ${account.id} and synced_at > ${after} and synced_at <= ${account.lastSyncAt}
        order by synced_at
        limit ${limit}
      `.execute(database)
      return result.rows
    },

    async commitWrite(account, { winners, nextAccount }) {
      // One statement is one transaction. When the update matches no account, the insert gets no rows.
      const result = await sql`
        with updated_account as (
          update accounts
          set last_sync_at = ${nextAccount.lastSyncAt}, checksum = ${nextAccount.checksum},
            live_row_count = ${nextAccount.liveRowCount}, row_count = ${nextAccount.rowCount}
          where id = ${account.id} and last_sync_at = ${account.lastSyncAt}
          returning id
        )
        insert into account_rows (account_id, kind, id, synced_at, content)
        select updated_account.id, winner.*
        from updated_account, unnest(
          ${winners.map(row => row.kind)}::text[],
          ${winners.map(row => row.id)}::uuid[],
          ${winners.map(row => row.syncedAt)}::timestamptz[],
          ${winners.map(row => JSON.stringify(row.content))}::json[]
        ) as winner
        on conflict (account_id, kind, id) do update set synced_at = excluded.synced_at, content = excluded.content
      `.execute(database)
      return result.numAffectedRows !== 0n
    },
  }
}
