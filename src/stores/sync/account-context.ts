import type { Account } from './account-document'
import type { BackupApi } from '@/api/backup-api'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { TokenStorage } from '@/services/token-storage/token-storage'
import type { LogbookStore } from '@/stores/logbook-store'
import { ApiError } from '@/api/api-error'

export interface AccountDependencies {
  storage: KeyValueStorage
  /** Null in a build without a backup server. */
  api: BackupApi | null
  tokenStorage: TokenStorage
  logbookStore: LogbookStore
  createId: () => string
}

/** What the parts of the account store share. */
export interface AccountContext extends AccountDependencies {
  getAccount: () => Account
  /** Writes the document, then sets the state. Throws when the write fails. */
  updateAccount: (changes: Partial<Account>) => void
}

export function requireApi({ api }: AccountContext): BackupApi {
  if (!api)
    throw new ApiError({ code: 'unavailable' })
  return api
}

/** A phone restored from a system backup has the account document and no token, which counts as an expired one. */
export async function requireToken({ tokenStorage }: AccountContext): Promise<string> {
  const token = await tokenStorage.getToken()
  if (token === null)
    throw new ApiError({ code: 'unauthorized' })
  return token
}
