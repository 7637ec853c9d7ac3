import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import type { TokenStorage } from '@/services/token-storage/token-storage'

const TOKEN_KEY = 'dev/backup-token'

/** Keeps the token in plain `storage`, since a browser has no keychain. */
export function createDevTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: async () => storage.getString(TOKEN_KEY) ?? null,
    saveToken: async token => storage.set(TOKEN_KEY, token),
    removeToken: async () => storage.remove(TOKEN_KEY),
  }
}
