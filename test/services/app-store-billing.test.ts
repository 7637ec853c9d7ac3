import type { StoreKitModule, StoreKitTransaction } from '@modules/store-billing/store-kit-module'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { createAppStoreBilling } from '@/services/billing/app-store-billing'
import { createNativeError } from '../factories/native-error'

const NOW_MS = Date.parse('2027-01-11T08:00:00Z')
const EXPIRES_AT = '2027-02-11T08:00:00.000Z'
const MONTHLY_ENTITLEMENT = { active: true, productId: PRODUCT_IDS.month, expiresAt: EXPIRES_AT }

function createTransaction(overrides: Partial<StoreKitTransaction> = {}): StoreKitTransaction {
  return { transactionId: '1', productId: PRODUCT_IDS.month, isVerified: true, isRevoked: false, expiresAtMs: Date.parse(EXPIRES_AT), ...overrides }
}

function createTestBilling(overrides: Partial<StoreKitModule> = {}) {
  return createAppStoreBilling({
    getProducts: async () => [],
    purchaseProduct: async () => ({ status: 'success', transaction: createTransaction() }),
    getCurrentEntitlements: async () => [],
    getGracePeriodEndMs: async () => null,
    getUnfinishedTransactions: async () => [],
    finishTransaction: async () => {},
    syncTransactions: async () => {},
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  })
}

const createRejection = (code: string) => () => Promise.reject(createNativeError(code))

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS })
})

describe('getPlans', () => {
  it('returns the price and period that the store reports', async () => {
    const billing = createTestBilling({ getProducts: async () => [{ productId: PRODUCT_IDS.year, displayPrice: '39,99 €', price: 39.99, billingPeriod: 'P1Y' }] })

    expect(await billing.getPlans()).toEqual([{ productId: PRODUCT_IDS.year, period: 'year', displayPrice: '39,99 €', price: 39.99 }])
  })

  it('rejects when no product renews monthly or yearly', async () => {
    const billing = createTestBilling({ getProducts: async () => [{ productId: PRODUCT_IDS.month, displayPrice: '$9.99', price: 9.99, billingPeriod: 'P3M' }] })

    await expect(billing.getPlans()).rejects.toMatchObject({ code: 'plan_unavailable' })
  })
})

describe('purchasePlan', () => {
  it('grants a verified transaction until its expiry', async () => {
    expect(await createTestBilling().purchasePlan(PRODUCT_IDS.month)).toEqual({ status: 'purchased', entitlement: MONTHLY_ENTITLEMENT })
  })

  it('finishes the transaction', async () => {
    const finishTransaction = jest.fn()

    await createTestBilling({ finishTransaction, getUnfinishedTransactions: async () => [createTransaction()] }).purchasePlan(PRODUCT_IDS.month)

    expect(finishTransaction).toHaveBeenCalledWith('1')
  })

  it('rejects an unverified transaction', async () => {
    const billing = createTestBilling({ purchaseProduct: async () => ({ status: 'success', transaction: createTransaction({ isVerified: false }) }) })

    await expect(billing.purchasePlan(PRODUCT_IDS.month)).rejects.toMatchObject({ code: 'unverified' })
  })

  it.each(['pending', 'cancelled'] as const)('resolves a %s purchase without an entitlement', async (status) => {
    expect(await createTestBilling({ purchaseProduct: async () => ({ status }) }).purchasePlan(PRODUCT_IDS.month)).toEqual({ status })
  })

  it.each([
    ['ERR_NETWORK', 'unreachable'],
    ['ERR_PURCHASE_NOT_ALLOWED', 'not_allowed'],
    ['ERR_PRODUCT_UNAVAILABLE', 'plan_unavailable'],
    ['ERR_STORE_KIT', 'store_error'],
  ])('maps %s to %s', async (nativeCode, code) => {
    await expect(createTestBilling({ purchaseProduct: createRejection(nativeCode) }).purchasePlan(PRODUCT_IDS.month)).rejects.toMatchObject({ code })
  })
})

describe('getEntitlement', () => {
  it.each([
    ['an unverified', { isVerified: false }],
    ['a revoked', { isRevoked: true }],
    ['an expired', { expiresAtMs: NOW_MS }],
    ['another product’s', { productId: 'other' }],
  ])('grants nothing for %s transaction', async (_description, overrides) => {
    const billing = createTestBilling({ getCurrentEntitlements: async () => [createTransaction(overrides)] })

    expect(await billing.getEntitlement()).toEqual({ active: false })
  })

  it('takes the transaction that expires last', async () => {
    const billing = createTestBilling({ getCurrentEntitlements: async () => [createTransaction({ expiresAtMs: NOW_MS + 1 }), createTransaction()] })

    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT)
  })

  it('extends an expired transaction to the end of its grace period', async () => {
    const billing = createTestBilling({
      getCurrentEntitlements: async () => [createTransaction({ expiresAtMs: NOW_MS - 1 })],
      getGracePeriodEndMs: async () => Date.parse(EXPIRES_AT),
    })

    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT)
  })

  it('rejects, and so revokes nothing, when the grace period cannot be read', async () => {
    const billing = createTestBilling({
      getCurrentEntitlements: async () => [createTransaction({ expiresAtMs: NOW_MS - 1 })],
      getGracePeriodEndMs: createRejection('ERR_NETWORK'),
    })

    await expect(billing.getEntitlement()).rejects.toMatchObject({ code: 'unreachable' })
  })

  it('needs no network inside the paid period', async () => {
    const billing = createTestBilling({
      getCurrentEntitlements: async () => [createTransaction()],
      getGracePeriodEndMs: createRejection('ERR_NETWORK'),
      syncTransactions: createRejection('ERR_NETWORK'),
    })

    expect(await billing.getEntitlement()).toEqual(MONTHLY_ENTITLEMENT)
  })

  it('does not wait for a transaction to finish', async () => {
    const billing = createTestBilling({
      getCurrentEntitlements: async () => [createTransaction()],
      getUnfinishedTransactions: async () => [createTransaction()],
      finishTransaction: () => new Promise(() => {}),
    })
    const onEntitlement = jest.fn()

    void billing.getEntitlement().then(onEntitlement)
    await jest.advanceTimersByTimeAsync(0)

    expect(onEntitlement).toHaveBeenCalledWith(MONTHLY_ENTITLEMENT)
  })

  it('finishes only verified transactions', async () => {
    const finishTransaction = jest.fn()
    const transactions = [createTransaction({ transactionId: '1', isVerified: false }), createTransaction({ transactionId: '2' })]

    await createTestBilling({ finishTransaction, getUnfinishedTransactions: async () => transactions }).getEntitlement()

    expect(finishTransaction.mock.calls).toEqual([['2']])
  })
})

describe('restorePurchases', () => {
  it('returns the subscription that the sync brings', async () => {
    const transactions: StoreKitTransaction[] = []
    const billing = createTestBilling({
      syncTransactions: async () => void transactions.push(createTransaction()),
      getCurrentEntitlements: async () => [...transactions],
    })

    expect(await billing.restorePurchases()).toEqual({ status: 'restored', entitlement: MONTHLY_ENTITLEMENT })
  })

  it('reports an account without a subscription', async () => {
    expect(await createTestBilling().restorePurchases()).toEqual({ status: 'nothing_to_restore' })
  })

  it('treats a dismissed sign-in prompt as a cancellation', async () => {
    expect(await createTestBilling({ syncTransactions: createRejection('ERR_USER_CANCELLED') }).restorePurchases()).toEqual({ status: 'cancelled' })
  })
})
