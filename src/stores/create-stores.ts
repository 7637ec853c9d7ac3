import type { AccountStore } from './account-store'
import type { EntitlementStore } from './entitlement-store'
import type { HealthStore } from './health-store'
import type { LogbookStore } from './logbook-store'
import type { PreferencesStore } from './preferences-store'
import type { TimerStore } from './timer-store'
import type { Services } from '@/services/services'
import { createAccountStore } from './account-store'
import { createEntitlementStore } from './entitlement-store'
import { createHealthStore } from './health-store'
import { createLogbookStore } from './logbook-store'
import { createPreferencesStore } from './preferences-store'
import { createTimerStore } from './timer-store'
import { resumePendingImport } from './transfer/import-user-data'

export interface Stores {
  logbook: LogbookStore
  preferences: PreferencesStore
  health: HealthStore
  timer: TimerStore
  entitlement: EntitlementStore
  account: AccountStore
}

export type StoreServices = Pick<Services, 'storage' | 'healthStorage' | 'tokenStorage' | 'healthSource' | 'ringSource' | 'notifier' | 'billing' | 'api' | 'createId'>

/** Loads and validates every stored document, and finishes an interrupted import. */
export function createStores({ storage, healthStorage, tokenStorage, healthSource, ringSource, notifier, billing, api, createId }: StoreServices): Stores {
  const logbookStore = createLogbookStore({ storage, createId })
  const stores: Stores = {
    logbook: logbookStore,
    preferences: createPreferencesStore({ storage }),
    health: createHealthStore({ storage: healthStorage, healthSource, ringSource, logbookStore }),
    timer: createTimerStore({ storage, notifier, logbookStore, createId }),
    entitlement: createEntitlementStore({ storage, billing }),
    account: createAccountStore({ storage, api, tokenStorage, logbookStore, createId }),
  }
  resumePendingImport(stores, healthStorage)
  return stores
}
