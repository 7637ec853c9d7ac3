import { addDays, toDateKey } from '@/domain/dates'
import { EMPTY_LOGBOOK, isOnboarded } from '@/domain/logbook/logbook'
import { createStores } from '@/stores/create-stores'
import { deleteAllData } from '@/stores/delete-all-data'
import { createEnrollment, createLogbook, createSession } from '../factories/records'
import { createMorningSamples } from '../factories/samples'
import { HOT_PLAN } from '../factories/timer'
import { createFakeNetwork } from '../fakes/fake-network'
import { createInMemoryServer } from '../fakes/in-memory-server'
import { createStoreServices } from '../helpers/store-services'
import { createSignedInPhone, EMAIL, flushPromises } from '../helpers/test-phone'

/** Returns a signed-in, subscribed phone with a running timer and data in every store. */
async function createFullPhone() {
  const server = createInMemoryServer()
  const network = createFakeNetwork(server)
  const services = { ...createStoreServices(), api: network.api }
  const yesterday = addDays(toDateKey(Date.now()), -1)
  services.healthSource.samples = createMorningSamples(yesterday)
  services.storage.set('unreadable/logbook/0', '{')
  services.healthStorage.set('unreadable/health/snapshot/0', '{')
  const stores = createStores(services)
  stores.logbook.getState().updateLogbook(() => createLogbook({ enrollments: [createEnrollment({ startDate: yesterday })], sessions: [createSession(`${yesterday}T18:00`)] }))
  stores.preferences.getState().savePreferences({ theme: 'dark' })
  stores.timer.getState().startTimer('laukkanen', HOT_PLAN)
  await stores.account.getState().requestCode(EMAIL)
  await stores.account.getState().verifyCode(EMAIL, server.readLatestCode(EMAIL))
  await Promise.all([stores.account.getState().syncNow(), stores.health.getState().refresh(), stores.entitlement.getState().refresh()])
  await services.fileExchange.shareTextFile({ name: 'export.json', text: '{}' })
  await flushPromises()
  return { server, network, services, stores }
}

function listStoredKeys({ storage, healthStorage }) {
  return [...storage.getAllKeys(), ...healthStorage.getAllKeys()]
}

async function deleteAndSettle({ stores, services }, deletesBackup = false) {
  await deleteAllData(stores, services, { deletesBackup })
  await flushPromises()
}

it('leaves no stored document, unreadable ones included', async () => {
  const phone = await createFullPhone()
  await deleteAndSettle(phone)
  expect(listStoredKeys(phone.services)).toEqual([])
})

it('resets every store', async () => {
  const { stores, services } = await createFullPhone()
  await deleteAndSettle({ stores, services })
  expect(stores.logbook.getState().logbook).toEqual(EMPTY_LOGBOOK)
  expect(stores.preferences.getState().preferences.theme).toBe('system')
  expect(stores.health.getState().days).toEqual({})
  expect(stores.timer.getState().timer).toBeNull()
  expect(stores.entitlement.getState().entitlement.active).toBe(false)
  expect(stores.account.getState().email).toBeNull()
})

it('cancels the alarm', async () => {
  const phone = await createFullPhone()
  expect(phone.services.notifier.alarms).toHaveLength(1)
  await deleteAndSettle(phone)
  expect(phone.services.notifier.alarms).toEqual([])
})

it('removes the token', async () => {
  const phone = await createFullPhone()
  expect(await phone.services.tokenStorage.getToken()).not.toBeNull()
  await deleteAndSettle(phone)
  expect(await phone.services.tokenStorage.getToken()).toBeNull()
})

it('deletes a shared export file', async () => {
  const phone = await createFullPhone()
  await deleteAndSettle(phone)
  expect(phone.services.fileExchange.hasTemporaryFiles).toBe(false)
})

it.each([[false, 1], [true, 0]])('with deletesBackup=%s leaves %i sessions in the backup', async (deletesBackup, expectedCount) => {
  const phone = await createFullPhone()
  await deleteAndSettle(phone, deletesBackup)
  expect((await createSignedInPhone(phone.server)).logbook.sessions).toHaveLength(expectedCount)
})

it('deletes nothing when the backup cannot be deleted', async () => {
  const phone = await createFullPhone()
  const keys = listStoredKeys(phone.services)
  phone.network.mode = 'offline'
  await expect(deleteAndSettle(phone, true)).rejects.toThrow('offline')
  expect(listStoredKeys(phone.services)).toEqual(keys)
  expect(phone.services.notifier.alarms).toHaveLength(1)
})

it('ignores a sync response that arrives afterwards', async () => {
  const phone = await createFullPhone()
  const otherPhone = await createSignedInPhone(phone.server)
  otherPhone.saveSession('From another phone')
  await otherPhone.account.syncNow()
  phone.network.mode = 'hold_responses'
  const sync = phone.stores.account.getState().syncNow()
  await flushPromises()
  await deleteAndSettle(phone)
  phone.network.releaseResponses()
  await sync
  await flushPromises()
  expect(listStoredKeys(phone.services)).toEqual([])
})

it('ignores a health read that finishes afterwards', async () => {
  const phone = await createFullPhone()
  const { healthSource } = phone.services
  let finishRead
  jest.spyOn(healthSource, 'readSamples').mockReturnValue(new Promise(resolve => finishRead = resolve))
  const refresh = phone.stores.health.getState().refresh()
  await flushPromises()
  await deleteAndSettle(phone)
  finishRead(healthSource.samples)
  await refresh
  await flushPromises()
  expect(listStoredKeys(phone.services)).toEqual([])
})

it('stays onboarded when a storage cannot be cleared, so that the user can try again', async () => {
  const phone = await createFullPhone()
  phone.services.healthStorage.remainingWriteCount = 0
  await expect(deleteAndSettle(phone)).rejects.toThrow('Storage write failed')
  expect(isOnboarded(phone.stores.logbook.getState().logbook)).toBe(true)
})
