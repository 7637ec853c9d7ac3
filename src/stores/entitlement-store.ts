import type { StoreApi } from 'zustand/vanilla'
import type { DocumentDefinition } from './document-storage'
import type { Entitlement } from '@/domain/billing/entitlement'
import type { Billing, PurchaseOutcome, RestoreOutcome } from '@/services/billing/billing'
import type { KeyValueStorage } from '@/services/storage/key-value-storage'
import { createStore } from 'zustand/vanilla'
import { applyExpiry, entitlementSchema, NO_ENTITLEMENT } from '@/domain/billing/entitlement'
import { loadDocument, saveDocument } from './document-storage'

const ENTITLEMENT_DOCUMENT: DocumentDefinition<Entitlement> = { key: 'entitlement', schema: entitlementSchema, migrations: [] }

export interface EntitlementState {
  entitlement: Entitlement
  /** Drops an expired entitlement, then queries billing. Never rejects: a failed query keeps the cached entitlement. */
  refresh: () => Promise<void>
  /** Rejects with a BillingError, and then changes nothing. */
  purchasePlan: (productId: string) => Promise<PurchaseOutcome>
  /** Rejects with a BillingError, and then changes nothing. */
  restorePurchases: () => Promise<RestoreOutcome>
  /** Erases the cache. The subscription itself stays with the user's store account. */
  reset: () => void
}

export type EntitlementStore = StoreApi<EntitlementState>

export function createEntitlementStore({ storage, billing }: { storage: KeyValueStorage, billing: Billing }): EntitlementStore {
  return createStore<EntitlementState>((set, get) => {
    // Queries are numbered as they start. The result of one at or below `staleQueryId` is older than the state.
    let lastQueryId = 0
    let staleQueryId = 0
    let resetCount = 0

    function commitEntitlement(entitlement: Entitlement): void {
      set({ entitlement })
      try {
        if (entitlement.active)
          saveDocument(storage, ENTITLEMENT_DOCUMENT, entitlement)
        else
          storage.remove(ENTITLEMENT_DOCUMENT.key)
      }
      catch {
        // The document only caches what billing knows. A failed write must not lock out a user who has paid.
      }
    }

    async function refresh(): Promise<void> {
      const { entitlement: cached } = get()
      if (cached.active && !applyExpiry(cached, Date.now()).active)
        commitEntitlement(NO_ENTITLEMENT)

      const queryId = ++lastQueryId
      const entitlement = await billing.getEntitlement().catch(() => null)
      if (entitlement && queryId > staleQueryId) {
        staleQueryId = queryId
        commitEntitlement(applyExpiry(entitlement, Date.now()))
      }
    }

    async function applyOutcome<Outcome extends PurchaseOutcome | RestoreOutcome>(request: Promise<Outcome>): Promise<Outcome> {
      const resetCountAtStart = resetCount
      const outcome = await request
      if ('entitlement' in outcome && resetCount === resetCountAtStart) {
        staleQueryId = lastQueryId
        commitEntitlement(outcome.entitlement)
      }
      return outcome
    }

    return {
      entitlement: applyExpiry(loadDocument(storage, ENTITLEMENT_DOCUMENT) ?? NO_ENTITLEMENT, Date.now()),
      refresh,
      purchasePlan: productId => applyOutcome(billing.purchasePlan(productId)),
      restorePurchases: () => applyOutcome(billing.restorePurchases()),
      reset: () => {
        resetCount += 1
        staleQueryId = lastQueryId
        storage.remove(ENTITLEMENT_DOCUMENT.key)
        set({ entitlement: NO_ENTITLEMENT })
      },
    }
  })
}
