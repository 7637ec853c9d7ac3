import { setImmediate } from 'node:timers/promises'
import { createStores } from '@/stores/create-stores'
import { getLocalData } from '@/stores/transfer/get-local-data'
import { importUserData } from '@/stores/transfer/import-user-data'
import { createLocalData, createUserData } from '../factories/user-data'
import { createStoreServices } from '../helpers/store-services'

const userData = createUserData()
const IMPORTED_DATA = createLocalData(userData)
const EMPTY_DATA = getLocalData(createStores(createStoreServices()))

/** In order: the pending document, the theme, the logbook, the health values, the removal of the pending document. */
const WRITE_INDEXES = [0, 1, 2, 3, 4]

/** Makes the writes whose index satisfies `shouldFail` throw, counting across both storages. */
function injectWriteFailures(services, shouldFail: (writeIndex: number) => boolean) {
  let writeIndex = 0
  for (const storage of [services.storage, services.healthStorage]) {
    for (const method of ['set', 'remove']) {
      const write = storage[method]
      jest.spyOn(storage, method).mockImplementation((...args) => {
        if (shouldFail(writeIndex++))
          throw new Error('Storage write failed')
        write(...args)
      })
    }
  }
}

function createDevice() {
  const services = createStoreServices()
  // Without permission the health store reads nothing, so every write is the import's.
  services.healthSource.permission = 'denied'
  return { services, stores: createStores(services) }
}

afterEach(() => jest.restoreAllMocks())

it('stores the imported data', () => {
  const { services, stores } = createDevice()
  importUserData(stores, services.healthStorage, userData)
  expect(getLocalData(createStores(services))).toEqual(IMPORTED_DATA)
})

it('leaves no pending document', () => {
  const { services, stores } = createDevice()
  importUserData(stores, services.healthStorage, userData)
  expect(services.healthStorage.getAllKeys()).toEqual(['health/snapshot'])
})

it('keeps the imported health values when the health store of the phone is empty', async () => {
  const services = createStoreServices()
  const stores = createStores(services)
  importUserData(stores, services.healthStorage, userData)
  await stores.health.getState().rereadHistory()
  expect(stores.health.getState().days).toEqual(userData.healthDays)
})

it('changes no state when repeated', async () => {
  const { services, stores } = createDevice()
  importUserData(stores, services.healthStorage, userData)
  await setImmediate()
  const before = getLocalData(stores)
  importUserData(stores, services.healthStorage, userData)
  expect(getLocalData(stores).logbook).toBe(before.logbook)
  expect(getLocalData(stores).healthDays).toBe(before.healthDays)
})

it.each(WRITE_INDEXES.slice(0, -1))('changes nothing when write %i fails', (failingIndex) => {
  const { services, stores } = createDevice()
  injectWriteFailures(services, index => index === failingIndex)
  expect(() => importUserData(stores, services.healthStorage, userData)).toThrow('Storage write failed')
  expect(getLocalData(stores)).toEqual(EMPTY_DATA)
  expect(getLocalData(createStores(services))).toEqual(EMPTY_DATA)
})

it.each(WRITE_INDEXES)('has all or nothing at the next start when the process ends before write %i', (firstLostIndex) => {
  const { services, stores } = createDevice()
  injectWriteFailures(services, index => index >= firstLostIndex)
  expect(() => importUserData(stores, services.healthStorage, userData)).toThrow('Storage write failed')
  jest.restoreAllMocks()
  expect(getLocalData(createStores(services))).toEqual(firstLostIndex === 0 ? EMPTY_DATA : IMPORTED_DATA)
})

it('starts on a full disk and finishes the import at a later start', () => {
  const { services, stores } = createDevice()
  injectWriteFailures(services, index => index >= 1)
  expect(() => importUserData(stores, services.healthStorage, userData)).toThrow('Storage write failed')
  expect(getLocalData(createStores(services))).toEqual(EMPTY_DATA)
  jest.restoreAllMocks()
  expect(getLocalData(createStores(services))).toEqual(IMPORTED_DATA)
})
