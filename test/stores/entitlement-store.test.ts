import type { Entitlement } from '@/domain/billing/entitlement'
import type { Billing } from '@/services/billing/billing'
import { NO_ENTITLEMENT } from '@/domain/billing/entitlement'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { BillingError } from '@/services/billing/billing-error'
import { createEntitlementStore } from '@/stores/entitlement-store'
import { createSandboxBilling } from '../../dev/fakes/sandbox-billing'
import { createMemoryStorage } from '../fakes/memory-storage'

const EXPIRES_AT = '2027-02-11T08:00:00.000Z'
const MONTHLY: Entitlement = { active: true, productId: PRODUCT_IDS.month, expiresAt: EXPIRES_AT }

const rejectAsUnreachable = () => Promise.reject(new BillingError('unreachable'))

function createDeferred<Value>() {
  let resolve!: (value: Value) => void
  const promise = new Promise<Value>(resolvePromise => (resolve = resolvePromise))
  return { promise, resolve }
}

function createCachedStorage() {
  return createMemoryStorage({ entitlement: JSON.stringify({ version: 1, data: MONTHLY }) })
}

function createTestStore(overrides: Partial<Billing> = {}, storage = createMemoryStorage()) {
  const billing: Billing = {
    ...createSandboxBilling({ storage: createMemoryStorage() }),
    purchasePlan: async () => ({ status: 'purchased', entitlement: MONTHLY }),
    ...overrides,
  }
  return createEntitlementStore({ storage, billing })
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T08:00:00Z') })
})

afterEach(() => {
  jest.useRealTimers()
})

describe('purchasePlan', () => {
  it('keeps the entitlement across a restart', async () => {
    const storage = createMemoryStorage()
    await createTestStore({}, storage).getState().purchasePlan(PRODUCT_IDS.month)

    expect(createTestStore({}, storage).getState().entitlement).toEqual(MONTHLY)
  })

  it.each(['pending', 'cancelled'] as const)('grants nothing for a %s purchase', async (status) => {
    const store = createTestStore({ purchasePlan: async () => ({ status }) })

    await store.getState().purchasePlan(PRODUCT_IDS.month)

    expect(store.getState().entitlement.active).toBe(false)
  })

  it('grants the entitlement when the cache cannot be written', async () => {
    const storage = createMemoryStorage()
    storage.remainingWriteCount = 0
    const store = createTestStore({}, storage)

    await store.getState().purchasePlan(PRODUCT_IDS.month)

    expect(store.getState().entitlement).toEqual(MONTHLY)
  })
})

describe('restorePurchases', () => {
  it('grants the restored entitlement', async () => {
    const store = createTestStore({ restorePurchases: async () => ({ status: 'restored', entitlement: MONTHLY }) })

    await store.getState().restorePurchases()

    expect(store.getState().entitlement).toEqual(MONTHLY)
  })
})

describe('refresh', () => {
  it('keeps the cached entitlement offline until just before expiresAt', async () => {
    const store = createTestStore({ getEntitlement: rejectAsUnreachable }, createCachedStorage())
    jest.setSystemTime(Date.parse(EXPIRES_AT) - 1)

    await store.getState().refresh()

    expect(store.getState().entitlement).toEqual(MONTHLY)
  })

  it('drops the cached entitlement at expiresAt without waiting for billing', () => {
    const store = createTestStore({ getEntitlement: () => createDeferred<Entitlement>().promise }, createCachedStorage())
    jest.setSystemTime(Date.parse(EXPIRES_AT))

    void store.getState().refresh()

    expect(store.getState().entitlement.active).toBe(false)
  })

  it('erases the cache when billing reports no subscription', async () => {
    const storage = createCachedStorage()

    await createTestStore({ getEntitlement: async () => NO_ENTITLEMENT }, storage).getState().refresh()

    expect(storage.getAllKeys()).toEqual([])
  })

  it('ignores a query that started before a purchase completed', async () => {
    const query = createDeferred<Entitlement>()
    const store = createTestStore({ getEntitlement: () => query.promise })
    const refresh = store.getState().refresh()
    await store.getState().purchasePlan(PRODUCT_IDS.month)

    query.resolve(NO_ENTITLEMENT)
    await refresh

    expect(store.getState().entitlement).toEqual(MONTHLY)
  })

  it('ignores a query that settles after a newer one', async () => {
    const olderQuery = createDeferred<Entitlement>()
    const store = createTestStore({ getEntitlement: jest.fn().mockReturnValueOnce(olderQuery.promise).mockResolvedValueOnce(MONTHLY) })
    const olderRefresh = store.getState().refresh()
    await store.getState().refresh()

    olderQuery.resolve(NO_ENTITLEMENT)
    await olderRefresh

    expect(store.getState().entitlement).toEqual(MONTHLY)
  })
})

describe('at start', () => {
  it('has no entitlement when the cached one has expired', () => {
    jest.setSystemTime(Date.parse(EXPIRES_AT))

    expect(createTestStore({}, createCachedStorage()).getState().entitlement.active).toBe(false)
  })

  it('has no entitlement when the cache is corrupt', () => {
    expect(createTestStore({}, createMemoryStorage({ entitlement: '{' })).getState().entitlement.active).toBe(false)
  })
})

describe('reset', () => {
  it('erases the cache', () => {
    const storage = createCachedStorage()

    createTestStore({}, storage).getState().reset()

    expect(storage.getAllKeys()).toEqual([])
  })

  it('stops requests in flight from writing', async () => {
    const storage = createMemoryStorage()
    const { refresh, purchasePlan, reset } = createTestStore({ getEntitlement: async () => MONTHLY }, storage).getState()
    const requests = [refresh(), purchasePlan(PRODUCT_IDS.month)]

    reset()
    await Promise.all(requests)

    expect(storage.getAllKeys()).toEqual([])
  })
})
