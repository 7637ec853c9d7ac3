import type { TokenStorage } from './token-storage'
import * as SecureStore from 'expo-secure-store'

const TOKEN_KEY = 'backup-token'

/** Readable while the phone lies locked outside the cabin, and never copied to another device. */
const OPTIONS: SecureStore.SecureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export function createTokenStorage(): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    saveToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  }
}
