import type { InMemoryServer } from '../fakes/in-memory-server'
import type { Logbook } from '@/domain/logbook/logbook'
import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import { createAccountStore } from '@/stores/account-store'
import { createLogbookStore } from '@/stores/logbook-store'
import { createDevTokenStorage } from '../../dev/fakes/dev-token-storage'
import { createSession } from '../factories/records'
import { createFakeNetwork } from '../fakes/fake-network'
import { createMemoryStorage } from '../fakes/memory-storage'

export const EMAIL = 'sauna@example.com'

export type TestPhone = ReturnType<typeof createTestPhone>

/** Lets every promise that waits on no timer or held response settle. */
export const flushPromises = () => setImmediate()

/** The real logbook and account stores of one phone, without a UI. */
export function createTestPhone(server: InMemoryServer, initialLogbook?: Logbook) {
  const storage = createMemoryStorage()
  const tokenStorage = createDevTokenStorage(storage)
  const network = createFakeNetwork(server)

  function createStores() {
    const logbookStore = createLogbookStore({ storage, createId: randomUUID })
    return { logbookStore, accountStore: createAccountStore({ storage, api: network.api, tokenStorage, logbookStore, createId: randomUUID }) }
  }

  let stores = createStores()
  if (initialLogbook)
    stores.logbookStore.getState().updateLogbook(() => initialLogbook)

  const phone = {
    storage,
    tokenStorage,
    network,
    get account() {
      return stores.accountStore.getState()
    },
    get actions() {
      return stores.logbookStore.getState()
    },
    get logbook() {
      return phone.actions.logbook
    },
    /** The data that the user sees, in an order that is equal on every phone. */
    get rows() {
      const { profile, enrollments, sessions } = phone.logbook
      return { profile, enrollments: [...enrollments].sort((left, right) => left.id < right.id ? -1 : 1), sessions }
    },
    restart() {
      network.discardResponses()
      stores = createStores()
    },
    saveSession(note: string, id: string = randomUUID()) {
      phone.actions.saveSession(id, createSession('2027-01-05T18:00', { note }))
      return id
    },
    async verifyEmail(email = EMAIL) {
      await phone.account.requestCode(email)
      return phone.account.verifyCode(email, server.readLatestCode(email))
    },
    async signIn(email = EMAIL) {
      await phone.verifyEmail(email)
      await phone.account.syncNow()
    },
  }
  return phone
}

export async function createSignedInPhone(server: InMemoryServer, initialLogbook?: Logbook, email = EMAIL) {
  const phone = createTestPhone(server, initialLogbook)
  await phone.signIn(email)
  return phone
}
