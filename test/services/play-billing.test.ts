import type { PlayBillingModule, PlayOffer, PlayPurchase } from '@modules/store-billing/play-billing-module'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { createPlayBilling } from '@/services/billing/play-billing'
import { createNativeError } from '../factories/native-error'

const SEVEN_DAY_ENTITLEMENT = { active: true, productId: PRODUCT_IDS.month, expiresAt: '2027-01-18T08:00:00.000Z' }

function createOffer(overrides: Partial<PlayOffer> = {}): PlayOffer {
  return { productId: PRODUCT_IDS.month, offerToken: 'base', isBasePlan: true, isAutoRenewing: true, displayPrice: '¥700', price: 700, billingPeriod: 'P1M', ...overrides }
}

function createPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return { purchaseToken: 'token', productIds: [PRODUCT_IDS.month], state: 'purchased', isAcknowledged: false, ...overrides }
}

function createTestBilling(overrides: Partial<PlayBillingModule> = {}) {
  return createPlayBilling({
    getOffers: async () => [createOffer({ offerToken: 'trial', isBasePlan: false }), createOffer({ offerToken: 'prepaid', isAutoRenewing: false }), createOffer()],
    purchaseOffer: async () => [createPurchase()],
    getPurchases: async () => [],
    acknowledgePurchase: async () => {},
    addListener: () => ({ remove: () => {} }),
    ...overrides,
  })
}

const createRejection = (code: string) => () => Promise.reject(createNativeError(code))

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T08:00:00Z') })
})

describe('getPlans', () => {
  it('lists only auto-renewing base plans', async () => {
    expect(await createTestBilling().getPlans()).toEqual([{ productId: PRODUCT_IDS.month, period: 'month', displayPrice: '¥700', price: 700 }])
  })

  it.each([
    ['ERR_NETWORK_ERROR', 'unreachable'],
    ['ERR_SERVICE_DISCONNECTED', 'unreachable'],
    ['ERR_SERVICE_UNAVAILABLE', 'unreachable'],
    ['ERR_BILLING_UNAVAILABLE', 'not_allowed'],
    ['ERR_FEATURE_NOT_SUPPORTED', 'not_allowed'],
    ['ERR_ITEM_UNAVAILABLE', 'plan_unavailable'],
    ['ERR_PLAY_BILLING', 'store_error'],
  ])('maps %s to %s', async (nativeCode, code) => {
    await expect(createTestBilling({ getOffers: createRejection(nativeCode) }).getPlans()).rejects.toMatchObject({ code })
  })
})

describe('purchasePlan', () => {
  it('buys the base plan whose price the paywall shows', async () => {
    const purchaseOffer = jest.fn(async () => [createPurchase()])

    await createTestBilling({ purchaseOffer }).purchasePlan(PRODUCT_IDS.month)

    expect(purchaseOffer).toHaveBeenCalledWith(PRODUCT_IDS.month, 'base')
  })

  it('acknowledges the purchase', async () => {
    const acknowledgePurchase = jest.fn()

    await createTestBilling({ acknowledgePurchase }).purchasePlan(PRODUCT_IDS.month)

    expect(acknowledgePurchase).toHaveBeenCalledWith('token')
  })

  it('grants the purchase when its acknowledgement fails', async () => {
    const billing = createTestBilling({ acknowledgePurchase: createRejection('ERR_NETWORK_ERROR') })

    expect(await billing.purchasePlan(PRODUCT_IDS.month)).toEqual({ status: 'purchased', entitlement: SEVEN_DAY_ENTITLEMENT })
  })

  it('resolves a pending purchase without an entitlement', async () => {
    const billing = createTestBilling({ purchaseOffer: async () => [createPurchase({ state: 'pending' })] })

    expect(await billing.purchasePlan(PRODUCT_IDS.month)).toEqual({ status: 'pending' })
  })

  it('treats a closed payment sheet as a cancellation', async () => {
    expect(await createTestBilling({ purchaseOffer: createRejection('ERR_USER_CANCELED') }).purchasePlan(PRODUCT_IDS.month)).toEqual({ status: 'cancelled' })
  })

  it('reports unavailable billing in the payment sheet as a declined payment', async () => {
    const billing = createTestBilling({ purchaseOffer: createRejection('ERR_BILLING_UNAVAILABLE') })

    await expect(billing.purchasePlan(PRODUCT_IDS.month)).rejects.toMatchObject({ code: 'payment_declined' })
  })

  it.each(['purchased', 'pending'] as const)('sells no second plan beside a %s one', async (state) => {
    const purchaseOffer = jest.fn()

    await createTestBilling({ purchaseOffer, getPurchases: async () => [createPurchase({ state })] }).purchasePlan(PRODUCT_IDS.year)

    expect(purchaseOffer).not.toHaveBeenCalled()
  })

  it('grants a subscription that Play reports as already owned', async () => {
    const billing = createTestBilling({
      getPurchases: jest.fn().mockResolvedValueOnce([]).mockResolvedValueOnce([createPurchase()]),
      purchaseOffer: createRejection('ERR_ITEM_ALREADY_OWNED'),
    })

    expect(await billing.purchasePlan(PRODUCT_IDS.month)).toMatchObject({ status: 'purchased' })
  })

  it('rejects when the sheet returns no purchase', async () => {
    await expect(createTestBilling({ purchaseOffer: async () => [] }).purchasePlan(PRODUCT_IDS.month)).rejects.toMatchObject({ code: 'unverified' })
  })
})

describe('getEntitlement', () => {
  it('expires 7 days after the query', async () => {
    expect(await createTestBilling({ getPurchases: async () => [createPurchase()] }).getEntitlement()).toEqual(SEVEN_DAY_ENTITLEMENT)
  })

  it.each([
    ['a pending', { state: 'pending' as const }],
    ['another product’s', { productIds: ['other'] }],
  ])('grants nothing for %s purchase', async (_description, overrides) => {
    expect(await createTestBilling({ getPurchases: async () => [createPurchase(overrides)] }).getEntitlement()).toEqual({ active: false })
  })

  it('acknowledges only paid purchases that are not yet acknowledged', async () => {
    const acknowledgePurchase = jest.fn()
    const purchases = [createPurchase({ state: 'pending' }), createPurchase({ isAcknowledged: true }), createPurchase({ purchaseToken: 'new' })]

    await createTestBilling({ acknowledgePurchase, getPurchases: async () => purchases }).getEntitlement()

    expect(acknowledgePurchase.mock.calls).toEqual([['new']])
  })

  it('rejects, and so revokes nothing, when the query fails', async () => {
    await expect(createTestBilling({ getPurchases: createRejection('ERR_SERVICE_UNAVAILABLE') }).getEntitlement()).rejects.toMatchObject({ code: 'unreachable' })
  })
})

describe('restorePurchases', () => {
  it.each([
    ['restored', [createPurchase()]],
    ['pending', [createPurchase({ state: 'pending' })]],
    ['nothing_to_restore', []],
  ])('reports %s', async (status, purchases) => {
    expect(await createTestBilling({ getPurchases: async () => purchases }).restorePurchases()).toMatchObject({ status })
  })
})
