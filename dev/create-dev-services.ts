import type { DevPlatform } from './dev-platform'
import type { Services } from '@/services/services'
import { randomUUID } from 'expo-crypto'
import { createMMKV } from 'react-native-mmkv'
import { createBackupApi } from '@/api/create-backup-api'
import { createLogbookStore } from '@/stores/logbook-store'
import { delayReads } from './fakes/delay-reads'
import { createDevTokenStorage } from './fakes/dev-token-storage'
import { applyHealthMode } from './fakes/health-modes'
import { createSandboxBilling } from './fakes/sandbox-billing'
import { DEV_SERVER_PORT } from './ports'
import { SCENARIOS } from './scenarios'

const SEEDED_KEY = 'seeded'

export function createDevServices({ options, hostname, services }: DevPlatform): Services {
  const scenario = SCENARIOS[options.scenario]
  const nowMs = Date.now()
  const storage = createMMKV({ id: `${options.scenario}.app` })
  // State outside the app, such as store purchases and permissions. "Delete all data" does not reach it.
  const systemStorage = createMMKV({ id: `${options.scenario}.system` })

  if (!systemStorage.contains(SEEDED_KEY)) {
    createLogbookStore({ storage, createId: randomUUID }).getState().updateLogbook(() => scenario.createLogbook(nowMs))
    systemStorage.set(SEEDED_KEY, true)
  }

  return {
    ...services,
    storage,
    healthStorage: createMMKV({ id: `${options.scenario}.health` }),
    tokenStorage: createDevTokenStorage(systemStorage),
    healthSource: delayReads(applyHealthMode(scenario.createHealthSource(nowMs, systemStorage), options.health)),
    ringSource: delayReads(scenario.createRingSource(nowMs, systemStorage)),
    billing: createSandboxBilling({ storage: systemStorage, mode: options.billing, isSubscribed: scenario.isSubscribed }),
    api: createBackupApi(options.apiUrl ?? `http://${hostname}:${DEV_SERVER_PORT}`),
    createId: randomUUID,
  }
}
