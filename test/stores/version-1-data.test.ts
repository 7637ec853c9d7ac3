import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseExport } from '@/domain/transfer/parse-export'
import { createStores } from '@/stores/create-stores'
import { listUnreadableDocuments } from '@/stores/document-storage'
import { getLocalData } from '@/stores/transfer/get-local-data'
import { importUserData } from '@/stores/transfer/import-user-data'
import { createMemoryStorage } from '../fakes/memory-storage'
import { createStoreServices } from '../helpers/store-services'

// Both fixtures hold one phone's data as version 1 wrote it. Never edit them: a failure here needs a migration.
const readFixture = (name: string) => readFileSync(path.join(__dirname, '../fixtures', name), 'utf8')
const EXPORT_TEXT = readFixture('export-v1.json')
const { exportedAt, theme, profile, enrollments, sessions, healthDays } = JSON.parse(EXPORT_TEXT)
const { storage: DOCUMENTS, healthStorage: { 'pending-import': PENDING_IMPORT, ...HEALTH_DOCUMENTS } } = JSON.parse(readFixture('storage-v1.json'))

const EXPECTED_DATA = { theme, healthDays, logbook: { profile, enrollments, sessions } }

function toStorage(documents: object) {
  return createMemoryStorage(Object.fromEntries(Object.entries(documents).map(([key, document]) => [key, JSON.stringify(document)])))
}

function startApp(documents: object, healthDocuments: object) {
  const services = { ...createStoreServices(), storage: toStorage(documents), healthStorage: toStorage(healthDocuments) }
  services.ringSource = services.healthSource
  return { services, stores: createStores(services) }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(exportedAt) }))
afterEach(() => jest.useRealTimers())

it('imports a version 1 export whole', () => {
  const { services, stores } = startApp({}, {})
  importUserData(stores, services.healthStorage, parseExport(EXPORT_TEXT).content)
  expect(getLocalData(stores)).toMatchObject(EXPECTED_DATA)
})

describe('version 1 storage', () => {
  it('has no unreadable document, also after a health read', async () => {
    const { services, stores } = startApp(DOCUMENTS, HEALTH_DOCUMENTS)
    await stores.health.getState().refresh()
    expect([services.storage, services.healthStorage].flatMap(listUnreadableDocuments)).toEqual([])
  })

  it('keeps the profile, enrollments, sessions, health values and theme', () => {
    expect(getLocalData(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores)).toMatchObject(EXPECTED_DATA)
  })

  it('keeps the unsent deletion and the sync cursor', () => {
    const { sessionTombstones, unsentIds, account } = DOCUMENTS.logbook.data
    expect(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores.logbook.getState().logbook).toMatchObject({ sessionTombstones, unsentIds, account })
  })

  it('keeps the sign-in', () => {
    expect(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores.account.getState()).toMatchObject(DOCUMENTS.account.data)
  })

  it('keeps the subscription', () => {
    expect(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores.entitlement.getState().entitlement).toMatchObject(DOCUMENTS.entitlement.data)
  })

  it('keeps the running timer', () => {
    expect(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores.timer.getState()).toMatchObject({ ...DOCUMENTS.timer.data, remainingSeconds: 600 })
  })

  it('keeps the ring connected', () => {
    expect(startApp(DOCUMENTS, HEALTH_DOCUMENTS).stores.health.getState().ring).not.toBeNull()
  })

  it('finishes an interrupted import', () => {
    expect(getLocalData(startApp({}, { 'pending-import': PENDING_IMPORT }).stores)).toMatchObject(EXPECTED_DATA)
  })
})
