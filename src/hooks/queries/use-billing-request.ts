import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing/billing'
import type { BillingError, BillingErrorCode } from '@/services/billing/billing-error'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { BILLING_TIMEOUT_MS } from '@/services/billing/billing-timeout'
import { useEntitlement } from '../use-entitlement'

type BillingAction = { kind: 'purchase', productId: string } | { kind: 'restore' }
type BillingOutcome = PurchaseOutcome | RestoreOutcome

/** `overdue` is a request that has passed the timeout and can still succeed. */
export type BillingResult = BillingOutcome['status'] | BillingErrorCode | 'overdue'

export interface BillingRequest {
  purchasePlan: (productId: string) => void
  restorePurchases: () => void
  /** The action that shows a spinner: running, and within the timeout. */
  busyAction: BillingAction['kind'] | null
  /** The result of the latest action; null before the first and while one is busy. */
  result: BillingResult | null
}

export function useBillingRequest(): BillingRequest {
  const purchasePlan = useEntitlement(state => state.purchasePlan)
  const restorePurchases = useEntitlement(state => state.restorePurchases)
  const { mutate, isPending, variables, data, error } = useMutation<BillingOutcome, BillingError, BillingAction>({
    mutationFn: action => action.kind === 'purchase' ? purchasePlan(action.productId) : restorePurchases(),
    gcTime: 0,
  })
  const pendingAction = isPending ? variables : null
  const [overdueAction, setOverdueAction] = useState<BillingAction | null>(null)

  // The timeout only ends the spinner. The user can still be in the payment sheet, so the request goes on.
  useEffect(() => {
    if (!pendingAction)
      return
    const timeoutId = setTimeout(setOverdueAction, BILLING_TIMEOUT_MS, pendingAction)
    return () => clearTimeout(timeoutId)
  }, [pendingAction])

  const isOverdue = pendingAction !== null && pendingAction === overdueAction
  return {
    purchasePlan: productId => mutate({ kind: 'purchase', productId }),
    restorePurchases: () => mutate({ kind: 'restore' }),
    busyAction: pendingAction && !isOverdue ? pendingAction.kind : null,
    result: isOverdue ? 'overdue' : data?.status ?? error?.code ?? null,
  }
}
