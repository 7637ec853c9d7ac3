import type { SampleHistory } from './generate-samples'
import type { HealthPermission, HealthSource } from '@/services/health/health-source'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { generateSamples } from './generate-samples'

interface GeneratedSourceOptions {
  name: string
  history: SampleHistory
  /** A request changes `undetermined` to `granted` and leaves the other values. */
  permission: HealthPermission
  /** Keeps a grant across reloads, as a phone does. */
  storage?: KeyValueStorage
}

export function createGeneratedHealthSource({ name, history, permission, storage }: GeneratedSourceOptions): HealthSource {
  const grantKey = `dev/granted/${history.wearable.sourceId}`
  let currentPermission = storage?.getString(grantKey) ? 'granted' : permission

  return {
    name,
    getPermission: async () => currentPermission,
    requestPermission: async () => {
      if (currentPermission === 'undetermined') {
        storage?.set(grantKey, 'true')
        currentPermission = 'granted'
      }
      return currentPermission
    },
    readSamples: async range => currentPermission === 'granted' ? generateSamples(history, range) : [],
  }
}
