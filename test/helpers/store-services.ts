import { randomUUID } from 'node:crypto'
import { createDevTokenStorage } from '../../dev/fakes/dev-token-storage'
import { createSandboxBilling } from '../../dev/fakes/sandbox-billing'
import { createFakeFileExchange } from '../fakes/fake-file-exchange'
import { createFakeHealthSource } from '../fakes/fake-health-source'
import { createFakeNotifier } from '../fakes/fake-notifier'
import { createMemoryStorage } from '../fakes/memory-storage'

/** The fake services that `createStores` needs, for tests of all stores together without a UI. */
export function createStoreServices() {
  return {
    storage: createMemoryStorage(),
    healthStorage: createMemoryStorage(),
    tokenStorage: createDevTokenStorage(createMemoryStorage()),
    healthSource: createFakeHealthSource(),
    ringSource: null,
    notifier: createFakeNotifier(),
    billing: createSandboxBilling({ storage: createMemoryStorage(), isSubscribed: true }),
    api: null,
    fileExchange: createFakeFileExchange(),
    createId: randomUUID,
  }
}
