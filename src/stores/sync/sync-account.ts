import type { AccountContext } from './account-context'
import { toBackupFailure, unwrapResult } from '@/api/api-error'
import { toInstant } from '@/domain/dates'
import { requireApi, requireToken } from './account-context'
import { syncLogbook } from './sync-logbook'

/** Syncs the signed-in account once, and records the backup time or the token's expiry. */
export async function syncAccount(context: AccountContext, assertActive: () => void): Promise<void> {
  const { logbookStore, createId, getAccount, updateAccount } = context
  const { userId, isExpired } = getAccount()
  if (userId === null || isExpired)
    return
  try {
    const token = await requireToken(context)
    assertActive()
    await syncLogbook({
      logbookStore,
      userId,
      createId,
      assertActive,
      sendRequest: async request => unwrapResult(await requireApi(context).syncRows(token, request)),
    })
    assertActive()
    updateAccount({ lastBackupAt: toInstant(Date.now()) })
  }
  catch (error) {
    assertActive()
    // A retry cannot repair a refused token, so it is a state of the account and not a sync failure.
    if (toBackupFailure(error).code !== 'unauthorized')
      throw error
    updateAccount({ isExpired: true })
  }
}
