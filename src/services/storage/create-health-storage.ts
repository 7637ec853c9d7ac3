import type { KeyValueStorage } from './key-value-storage'
import { createNoBackupDirectory } from '@modules/health-privacy'
import { createMMKV } from 'react-native-mmkv'

const STORAGE_ID = 'health'

/** Health values stay on the device, so their MMKV instance lives outside iCloud and Android backups. */
export function createHealthStorage(): KeyValueStorage {
  return createMMKV({ id: STORAGE_ID, path: createNoBackupDirectory(STORAGE_ID) })
}
