import * as SecureStore from 'expo-secure-store'
import { createTokenStorage } from '@/services/token-storage/create-token-storage'

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key: string) => items.delete(key),
  }
})

describe('createTokenStorage', () => {
  it('returns the saved token after a restart', async () => {
    await createTokenStorage().saveToken('secret')
    expect(await createTokenStorage().getToken()).toBe('secret')
  })

  it('returns null after the token is removed', async () => {
    const tokenStorage = createTokenStorage()
    await tokenStorage.saveToken('secret')
    await tokenStorage.removeToken()
    expect(await tokenStorage.getToken()).toBeNull()
  })

  it('binds the token to this device', async () => {
    await createTokenStorage().saveToken('secret')
    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'secret', { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
  })
})
