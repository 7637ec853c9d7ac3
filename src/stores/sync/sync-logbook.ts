import type { SyncRequest, SyncResponse } from '@contracts/api'
import type { RowSet } from '@contracts/records'
import type { LogbookStore } from '@/stores/logbook-store'
import { toBackupFailure } from '@/api/api-error'
import { listRowIds } from '@/domain/logbook/put-rows'
import { applySyncResponse } from '@/domain/sync/apply-sync-response'
import { computeChecksum, resetSyncState } from '@/domain/sync/divergence'
import { joinAccount } from '@/domain/sync/join-account'
import { NO_ROWS, selectUploadPage } from '@/domain/sync/unsent-rows'

export interface SyncContext {
  logbookStore: LogbookStore
  userId: string
  createId: () => string
  /** Rejects with an `ApiError`. */
  sendRequest: (request: SyncRequest) => Promise<SyncResponse>
  /** Throws once the sync is cancelled. It is called between each response and its write. */
  assertActive: () => void
}

/** Downloads the whole backup before any upload and merges it in one write, so an interrupted restore leaves no trace. */
async function restoreBackup({ logbookStore, userId, createId, sendRequest, assertActive }: SyncContext): Promise<void> {
  const pages: SyncResponse[] = []
  do {
    pages.push(await sendRequest({ lastSyncAt: pages.at(-1)?.lastSyncAt ?? null, ...NO_ROWS }))
    assertActive()
  } while (pages.at(-1)?.hasMore)
  logbookStore.getState().updateLogbook(logbook => joinAccount(logbook, { userId, pages }, { nowMs: Date.now(), createId }))
}

/** Sends one request, then more until the server has no further page and `selectRows` returns no row. Returns the last response. */
async function exchangePages({ logbookStore, sendRequest, assertActive }: SyncContext, selectRows: () => RowSet): Promise<SyncResponse> {
  let rows = selectRows()
  let response: SyncResponse
  do {
    response = await sendRequest({ lastSyncAt: logbookStore.getState().logbook.account?.lastSyncAt ?? null, ...rows })
    assertActive()
    const { logbook, updateLogbook } = logbookStore.getState()
    const nextLogbook = applySyncResponse(logbook, rows, response)
    updateLogbook(() => nextLogbook)
    rows = selectRows()
  } while (response.hasMore || listRowIds(rows).length > 0)
  return response
}

/** Exchanges the changed rows, and then every row if the two sides still differ, as after a database restore. */
async function reconcileRows(context: SyncContext): Promise<void> {
  const { logbookStore, assertActive } = context
  const selectUnsentRows = (): RowSet => selectUploadPage(logbookStore.getState().logbook)
  const { checksum } = await exchangePages(context, selectUnsentRows)
  assertActive()
  if (checksum === computeChecksum(logbookStore.getState().logbook))
    return
  logbookStore.getState().updateLogbook(resetSyncState)
  await exchangePages(context, selectUnsentRows)
}

/** Brings the logbook and the account's backup to the same rows. A failure keeps the pages that completed. */
export async function syncLogbook(context: SyncContext): Promise<void> {
  const { logbookStore, userId } = context
  if (logbookStore.getState().logbook.account?.userId !== userId)
    await restoreBackup(context)
  try {
    await reconcileRows(context)
  }
  catch (error) {
    // A refused upload must not hold back the other devices' changes.
    if (toBackupFailure(error).code === 'account_full')
      await exchangePages(context, () => NO_ROWS)
    throw error
  }
}
