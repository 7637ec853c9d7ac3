import type { PlayBillingModule, PlayOffer, PlayPurchase } from '@modules/store-billing/play-billing-module'
import type { Billing, PurchaseOutcome, RestoreOutcome } from './billing'
import type { BillingErrorCode } from './billing-error'
import type { Entitlement } from '@/domain/billing/entitlement'
import { openURL } from 'expo-linking'
import { NO_ENTITLEMENT } from '@/domain/billing/entitlement'
import { isKnownProduct, PRODUCT_IDS } from '@/domain/billing/plans'
import { MS_PER_DAY, toInstant } from '@/domain/dates'
import { BillingError, getNativeCode, toBillingError } from './billing-error'
import { toPlans } from './to-plans'

const MANAGEMENT_URL = 'https://play.google.com/store/account/subscriptions'

/** Play gives the client no expiry, so an entitlement lasts this long after each successful query. */
const ENTITLEMENT_DURATION_MS = 7 * MS_PER_DAY

const ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_NETWORK_ERROR: 'unreachable',
  ERR_SERVICE_DISCONNECTED: 'unreachable',
  ERR_SERVICE_UNAVAILABLE: 'unreachable',
  ERR_BILLING_UNAVAILABLE: 'not_allowed',
  ERR_FEATURE_NOT_SUPPORTED: 'not_allowed',
  ERR_ITEM_UNAVAILABLE: 'plan_unavailable',
}

function throwBillingError(error: unknown): never {
  throw toBillingError(error, ERROR_CODES)
}

function findProductId(purchases: PlayPurchase[], state: PlayPurchase['state']): string | undefined {
  return purchases.filter(purchase => purchase.state === state).flatMap(purchase => purchase.productIds).find(isKnownProduct)
}

export function createPlayBilling(play: PlayBillingModule): Billing {
  async function getBasePlans(productIds: string[]): Promise<PlayOffer[]> {
    return (await play.getOffers(productIds)).filter(offer => offer.isBasePlan && offer.isAutoRenewing)
  }

  /** Acknowledges the paid ones among `purchases` and returns what they amount to, or null when there is no subscription. */
  async function processPurchases(purchases: PlayPurchase[]): Promise<PurchaseOutcome | null> {
    // Play refunds a purchase that is unacknowledged after 3 days. A failed acknowledgement is repeated by the next query.
    const unacknowledged = purchases.filter(purchase => purchase.state === 'purchased' && !purchase.isAcknowledged)
    await Promise.allSettled(unacknowledged.map(purchase => play.acknowledgePurchase(purchase.purchaseToken)))

    const productId = findProductId(purchases, 'purchased')
    if (productId)
      return { status: 'purchased', entitlement: { active: true, productId, expiresAt: toInstant(Date.now() + ENTITLEMENT_DURATION_MS) } }
    return findProductId(purchases, 'pending') ? { status: 'pending' } : null
  }

  async function findExistingPurchase(): Promise<PurchaseOutcome | null> {
    return processPurchases(await play.getPurchases())
  }

  async function showPaymentSheet(productId: string): Promise<PurchaseOutcome | null> {
    const [offer] = await getBasePlans([productId])
    if (!offer)
      throw new BillingError('plan_unavailable')
    try {
      return await processPurchases(await play.purchaseOffer(productId, offer.offerToken))
    }
    catch (error) {
      switch (getNativeCode(error)) {
        case 'ERR_USER_CANCELED':
          return { status: 'cancelled' }
        case 'ERR_ITEM_ALREADY_OWNED':
          return findExistingPurchase()
        case 'ERR_BILLING_UNAVAILABLE':
          // The queries before the sheet succeeded, so billing works and the payment method is at fault.
          throw new BillingError('payment_declined', error)
        default:
          throw error
      }
    }
  }

  async function purchasePlan(productId: string): Promise<PurchaseOutcome> {
    // Play would sell the second plan beside the first and charge for both.
    const outcome = await findExistingPurchase() ?? await showPaymentSheet(productId)
    if (!outcome)
      throw new BillingError('unverified')
    return outcome
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    const outcome = await findExistingPurchase()
    if (!outcome)
      return { status: 'nothing_to_restore' }
    return outcome.status === 'purchased' ? { status: 'restored', entitlement: outcome.entitlement } : outcome
  }

  async function getEntitlement(): Promise<Entitlement> {
    const outcome = await findExistingPurchase()
    return outcome?.status === 'purchased' ? outcome.entitlement : NO_ENTITLEMENT
  }

  return {
    storeName: 'Google Play',
    getPlans: () => getBasePlans(Object.values(PRODUCT_IDS)).then(toPlans).catch(throwBillingError),
    purchasePlan: productId => purchasePlan(productId).catch(throwBillingError),
    restorePurchases: () => restorePurchases().catch(throwBillingError),
    getEntitlement: () => getEntitlement().catch(throwBillingError),
    addChangeListener: (listener) => {
      const subscription = play.addListener('onPurchasesUpdate', listener)
      return () => subscription.remove()
    },
    openSubscriptionManagement: async () => {
      await openURL(MANAGEMENT_URL).catch(throwBillingError)
    },
  }
}
