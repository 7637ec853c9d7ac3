import type { Entitlement } from '@/domain/billing/entitlement'
import type { Plan } from '@/domain/billing/plans'

export type PurchaseOutcome = { status: 'purchased', entitlement: Entitlement } | { status: 'pending' | 'cancelled' }

export type RestoreOutcome = { status: 'restored', entitlement: Entitlement } | { status: 'nothing_to_restore' | 'pending' | 'cancelled' }

/** A method that fails rejects with a BillingError. */
export interface Billing {
  /** The name that users know, as it reads inside a sentence, such as "the App Store". */
  storeName: string
  /** Resolves with at least one plan, the yearly one first. */
  getPlans: () => Promise<Plan[]>
  /** Stays unsettled for as long as the user is in the payment sheet. */
  purchasePlan: (productId: string) => Promise<PurchaseOutcome>
  /** Can ask the user to sign in to the store, so only a user action calls it. */
  restorePurchases: () => Promise<RestoreOutcome>
  getEntitlement: () => Promise<Entitlement>
  /** Calls `listener` on a renewal, a refund or an approved pending purchase. Returns the function that removes it. */
  addChangeListener: (listener: () => void) => () => void
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionManagement: () => Promise<void>
}
