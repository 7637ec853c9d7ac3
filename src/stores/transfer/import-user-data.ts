import type { DocumentDefinition } from '../document-storage'
import type { TransferStores } from './get-local-data'
import type { UserData } from '@/domain/transfer/export-format'
import type { LocalData } from '@/domain/transfer/local-data'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { userDataSchema } from '@/domain/transfer/export-format'
import { planImport } from '@/domain/transfer/plan-import'
import { loadDocument, saveDocument } from '../document-storage'
import { getLocalData } from './get-local-data'

/**
 * An import writes three documents in two storages. This one exists from before the first write until after the
 * last, so that the next start can finish an interrupted import. It holds health values and belongs in their storage.
 */
const PENDING_IMPORT_DOCUMENT: DocumentDefinition<UserData> = { key: 'pending-import', schema: userDataSchema, migrations: [] }

/** The theme goes first: once the logbook is written, a repeated plan no longer replaces it. */
function saveThemeAndLogbook(stores: TransferStores, { theme, logbook }: LocalData): void {
  if (theme !== getLocalData(stores).theme)
    stores.preferences.getState().savePreferences({ theme })
  stores.logbook.getState().updateLogbook(() => logbook)
}

/** Health values go last because they cannot be rolled back. */
function saveImport(stores: TransferStores, userData: UserData): void {
  saveThemeAndLogbook(stores, planImport(getLocalData(stores), userData, Date.now()).merged)
  stores.health.getState().importDays(userData.healthDays)
}

/**
 * Merges `userData` into the stores, all or nothing. When a write fails it rolls back and throws.
 * When the rollback fails too, the pending document stays and the next start finishes the import.
 */
export function importUserData(stores: TransferStores, healthStorage: KeyValueStorage, userData: UserData): void {
  const previous = getLocalData(stores)
  saveDocument(healthStorage, PENDING_IMPORT_DOCUMENT, userData)
  try {
    saveImport(stores, userData)
  }
  catch (error) {
    saveThemeAndLogbook(stores, previous)
    healthStorage.remove(PENDING_IMPORT_DOCUMENT.key)
    throw error
  }
  healthStorage.remove(PENDING_IMPORT_DOCUMENT.key)
}

/** Finishes an import that an earlier process began. Call it once, after creating the stores. */
export function resumePendingImport(stores: TransferStores, healthStorage: KeyValueStorage): void {
  const userData = loadDocument(healthStorage, PENDING_IMPORT_DOCUMENT)
  if (!userData)
    return
  try {
    saveImport(stores, userData)
    healthStorage.remove(PENDING_IMPORT_DOCUMENT.key)
  }
  catch {
    // The app must start on a full disk. The document stays, and the next start tries again.
  }
}
