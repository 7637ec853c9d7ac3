import type { Entitlement } from '@/domain/billing/entitlement'
import type { Plan } from '@/domain/billing/plans'
import type { Billing } from '@/services/billing/billing'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { applyExpiry, entitlementSchema, NO_ENTITLEMENT } from '@/domain/billing/entitlement'
import { PRODUCT_IDS } from '@/domain/billing/plans'
import { MS_PER_DAY, MS_PER_SECOND, toInstant } from '@/domain/dates'
import { BillingError } from '@/services/billing/billing-error'

/** `slow` delays purchases and restores; `slow-plans` delays only the list of plans. */
export const BILLING_MODES = ['sandbox', 'slow', 'slow-plans', 'unreachable', 'refused', 'pending', 'cancelled'] as const

export type BillingMode = typeof BILLING_MODES[number]

export const SANDBOX_DELAY_MS = 400
/** Longer than the paywall's timeout. */
export const SLOW_DELAY_MS = 20 * MS_PER_SECOND
export const APPROVAL_DELAY_MS = 30 * MS_PER_SECOND

const STORAGE_KEY = 'sandbox-subscription'

const PLANS: Plan[] = [
  { productId: PRODUCT_IDS.year, period: 'year', displayPrice: '$34.99', price: 34.99 },
  { productId: PRODUCT_IDS.month, period: 'month', displayPrice: '$4.99', price: 4.99 },
]

interface SandboxOptions {
  /** Holds the store account's subscription, which outlives the app's own data. */
  storage: KeyValueStorage
  mode?: BillingMode
  /** Whether the store account starts with a yearly subscription. */
  isSubscribed?: boolean
}

function createEntitlement(productId: string): Entitlement {
  const dayCount = productId === PRODUCT_IDS.year ? 365 : 30
  return { active: true, productId, expiresAt: toInstant(Date.now() + dayCount * MS_PER_DAY) }
}

function waitFor(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs))
}

/** A store that charges nothing. Its subscriptions do not renew. */
export function createSandboxBilling({ storage, mode = 'sandbox', isSubscribed = false }: SandboxOptions): Billing {
  const listeners = new Set<() => void>()
  const initialEntitlement = isSubscribed ? createEntitlement(PRODUCT_IDS.year) : NO_ENTITLEMENT
  const requestDelayMs = mode === 'slow' ? SLOW_DELAY_MS : SANDBOX_DELAY_MS

  function loadEntitlement(): Entitlement {
    const text = storage.getString(STORAGE_KEY)
    return applyExpiry(text ? entitlementSchema.parse(JSON.parse(text)) : initialEntitlement, Date.now())
  }

  function saveEntitlement(entitlement: Entitlement): void {
    storage.set(STORAGE_KEY, JSON.stringify(entitlement))
  }

  function publishEntitlement(entitlement: Entitlement): void {
    saveEntitlement(entitlement)
    listeners.forEach(listener => listener())
  }

  function assertReachable(): void {
    if (mode === 'unreachable')
      throw new BillingError('unreachable')
  }

  return {
    storeName: 'the sandbox store',
    getPlans: async () => {
      if (mode === 'slow-plans')
        await waitFor(SLOW_DELAY_MS)
      assertReachable()
      return PLANS
    },
    purchasePlan: async (productId) => {
      await waitFor(requestDelayMs)
      assertReachable()
      if (mode === 'refused')
        throw new BillingError('payment_declined')
      if (mode === 'cancelled')
        return { status: 'cancelled' }
      if (mode === 'pending') {
        setTimeout(() => publishEntitlement(createEntitlement(productId)), APPROVAL_DELAY_MS)
        return { status: 'pending' }
      }
      const entitlement = createEntitlement(productId)
      saveEntitlement(entitlement)
      return { status: 'purchased', entitlement }
    },
    restorePurchases: async () => {
      await waitFor(requestDelayMs)
      assertReachable()
      const entitlement = loadEntitlement()
      return entitlement.active ? { status: 'restored', entitlement } : { status: 'nothing_to_restore' }
    },
    getEntitlement: async () => {
      assertReachable()
      return loadEntitlement()
    },
    addChangeListener: (listener) => {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    // The sandbox has no management page. It ends the subscription at once, as a refund does.
    openSubscriptionManagement: async () => publishEntitlement(NO_ENTITLEMENT),
  }
}
