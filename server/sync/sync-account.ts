import type { SyncRequest, SyncResponse } from '../../contracts/api'
import type { Account } from '../accounts'
import type { StoredRow } from './keyed-rows'
import type { RowStore } from './row-store'
import { SYNC_PAGE_SIZE } from '../../contracts/api'
import { ApiError } from '../api-error'
import { MAX_LIVE_ROWS_PER_ACCOUNT, MAX_ROWS_PER_ACCOUNT } from '../limits'
import { getRowKey, toKeyedRows, toRowSet } from './keyed-rows'
import { planWrite } from './plan-write'

const MAX_ATTEMPT_COUNT = 50

interface Page {
  rows: StoredRow[]
  /** The cursor that continues the listing, or undefined on the last page. */
  nextCursor?: Date
}

/**
 * Stores the request's winning rows and returns what the device lacks. It takes no lock: a write commits
 * only if the account's cursor is unchanged since it was read, and otherwise starts over. Rows
 * therefore become visible in cursor order, and no reader can pass one that is still being written.
 */
export async function syncAccount(store: RowStore, token: string, request: SyncRequest, nowMs: number): Promise<SyncResponse> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const response = await attemptSync(store, token, request, nowMs)
    if (response)
      return response
  }
  throw new ApiError('unavailable', `The write conflicted with another request of the account ${MAX_ATTEMPT_COUNT} times.`)
}

/** Returns null when another request wrote to the account first. */
async function attemptSync(store: RowStore, token: string, request: SyncRequest, nowMs: number): Promise<SyncResponse | null> {
  const uploadedRows = toKeyedRows(request)
  const { account, storedVersions } = await store.readSnapshot(token, uploadedRows, nowMs)
  const plan = planWrite(account, uploadedRows, storedVersions, nowMs)
  const page = await readPage(store, account, request.lastSyncAt)

  if (plan.winners.length > 0 && !await store.commitWrite(account, plan))
    return null
  if (plan.isOverLimit)
    throw new ApiError('account_full', `An account holds at most ${MAX_LIVE_ROWS_PER_ACCOUNT} live rows, and ${MAX_ROWS_PER_ACCOUNT} with tombstones. The request's edits and deletes were applied.`)

  const rowsByKey = new Map([...page.rows, ...storedVersions].map(row => [getRowKey(row), row]))
  for (const winner of plan.winners)
    rowsByKey.delete(getRowKey(winner))
  return {
    lastSyncAt: (page.nextCursor ?? plan.nextAccount.lastSyncAt).toISOString(),
    hasMore: page.nextCursor !== undefined,
    checksum: plan.nextAccount.checksum,
    ...toRowSet([...rowsByKey.values()]),
  }
}

async function readPage(store: RowStore, account: Account, lastSyncAt: string | null): Promise<Page> {
  const cursorMs = lastSyncAt === null ? 0 : Date.parse(lastSyncAt)
  // A cursor is ahead of its account after a database restore.
  if (cursorMs >= account.lastSyncAt.getTime())
    return { rows: [] }

  const changedRows = await store.listChangedRows(account, new Date(cursorMs), SYNC_PAGE_SIZE + 1)
  const rows = changedRows.slice(0, SYNC_PAGE_SIZE)
  return { rows, nextCursor: changedRows.length > rows.length ? rows.at(-1)?.syncedAt : undefined }
}
