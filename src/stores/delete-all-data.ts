import type { Stores } from './create-stores'
import type { Services } from '@/services/services'

/**
 * Erases everything that the app keeps on this phone and, with `deletesBackup`, the account first.
 * Rejects with an `ApiError`, having erased nothing, unless the server confirms that deletion.
 */
export async function deleteAllData(
  stores: Stores,
  { storage, healthStorage, fileExchange }: Pick<Services, 'storage' | 'healthStorage' | 'fileExchange'>,
  { deletesBackup }: { deletesBackup: boolean },
): Promise<void> {
  const { account, logbook, ...otherStores } = stores
  if (deletesBackup)
    await account.getState().deleteAccount()

  // Nothing below awaits, so no sync response or health read can arrive between two steps.
  account.getState().reset()
  for (const store of Object.values(otherStores))
    store.getState().reset()
  fileExchange.deleteTemporaryFiles()
  // clearAll also removes the documents that no store owns: unreadable ones and a pending import.
  healthStorage.clearAll()
  storage.clearAll()
  // The logbook goes last, so onboarding appears only when nothing else is left.
  logbook.getState().reset()
}
