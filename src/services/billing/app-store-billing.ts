import type { StoreKitModule, StoreKitTransaction } from '@modules/store-billing/store-kit-module'
import type { Billing, PurchaseOutcome, RestoreOutcome } from './billing'
import type { BillingErrorCode } from './billing-error'
import type { Entitlement } from '@/domain/billing/entitlement'
import { openURL } from 'expo-linking'
import { NO_ENTITLEMENT } from '@/domain/billing/entitlement'
import { isKnownProduct, PRODUCT_IDS } from '@/domain/billing/plans'
import { toInstant } from '@/domain/dates'
import { BillingError, getNativeCode, toBillingError } from './billing-error'
import { toPlans } from './to-plans'

const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions'

const ERROR_CODES: Record<string, BillingErrorCode> = {
  ERR_NETWORK: 'unreachable',
  ERR_PRODUCT_UNAVAILABLE: 'plan_unavailable',
  ERR_PURCHASE_NOT_ALLOWED: 'not_allowed',
}

function throwBillingError(error: unknown): never {
  throw toBillingError(error, ERROR_CODES)
}

function recoverFromCancellation(error: unknown): { status: 'cancelled' } {
  return getNativeCode(error) === 'ERR_USER_CANCELLED' ? { status: 'cancelled' } : throwBillingError(error)
}

export function createAppStoreBilling(storeKit: StoreKitModule): Billing {
  async function selectEntitlement(transactions: StoreKitTransaction[]): Promise<Entitlement> {
    const [latest] = transactions
      .filter(({ isVerified, isRevoked, productId }) => isVerified && !isRevoked && isKnownProduct(productId))
      .map(({ productId, expiresAtMs = 0 }) => ({ productId, expiresAtMs }))
      .sort((first, second) => second.expiresAtMs - first.expiresAtMs)
    if (!latest)
      return NO_ENTITLEMENT
    // The grace period lookup can need the network, so it runs only once the paid period is over.
    const endMs = latest.expiresAtMs > Date.now() ? latest.expiresAtMs : await storeKit.getGracePeriodEndMs(latest.productId)
    return endMs !== null && endMs > Date.now() ? { active: true, productId: latest.productId, expiresAt: toInstant(endMs) } : NO_ENTITLEMENT
  }

  /**
   * Finishing contacts the App Store, so it is not awaited; the next query repeats one that fails.
   * A finished subscription stays among the current entitlements.
   */
  async function finishVerifiedTransactions(): Promise<void> {
    const transactions = await storeKit.getUnfinishedTransactions()
    void Promise.allSettled(transactions.filter(({ isVerified }) => isVerified).map(({ transactionId }) => storeKit.finishTransaction(transactionId)))
  }

  async function getEntitlement(): Promise<Entitlement> {
    await finishVerifiedTransactions()
    return selectEntitlement(await storeKit.getCurrentEntitlements())
  }

  async function purchasePlan(productId: string): Promise<PurchaseOutcome> {
    const result = await storeKit.purchaseProduct(productId)
    if (result.status !== 'success')
      return { status: result.status }
    await finishVerifiedTransactions()
    const entitlement = await selectEntitlement([result.transaction])
    if (!entitlement.active)
      throw new BillingError('unverified')
    return { status: 'purchased', entitlement }
  }

  async function restorePurchases(): Promise<RestoreOutcome> {
    await storeKit.syncTransactions()
    const entitlement = await getEntitlement()
    return entitlement.active ? { status: 'restored', entitlement } : { status: 'nothing_to_restore' }
  }

  return {
    storeName: 'the App Store',
    getPlans: () => storeKit.getProducts(Object.values(PRODUCT_IDS)).then(toPlans).catch(throwBillingError),
    purchasePlan: productId => purchasePlan(productId).catch(recoverFromCancellation),
    restorePurchases: () => restorePurchases().catch(recoverFromCancellation),
    getEntitlement: () => getEntitlement().catch(throwBillingError),
    addChangeListener: (listener) => {
      const subscription = storeKit.addListener('onTransactionUpdate', listener)
      return () => subscription.remove()
    },
    openSubscriptionManagement: async () => {
      await openURL(MANAGEMENT_URL).catch(throwBillingError)
    },
  }
}
