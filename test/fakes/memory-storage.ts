import type { KeyValueStorage } from '@/services/storage/key-value-storage'

export interface MemoryStorage extends KeyValueStorage {
  /** After this many more writes every write throws, as on a full disk or in a killed process. */
  remainingWriteCount: number
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries))
  const storage: MemoryStorage = {
    remainingWriteCount: Infinity,
    getString: key => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => runWrite(() => entries.set(key, value)),
    remove: key => runWrite(() => entries.delete(key)),
    clearAll: () => runWrite(() => entries.clear()),
  }

  function runWrite(write: () => void) {
    if (storage.remainingWriteCount <= 0)
      throw new Error('Storage write failed')
    storage.remainingWriteCount -= 1
    write()
  }

  return storage
}
