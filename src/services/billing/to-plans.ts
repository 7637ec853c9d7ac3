import type { Plan, PlanPeriod } from '@/domain/billing/plans'
import { BillingError } from './billing-error'

interface StoreProduct {
  productId: string
  displayPrice: string
  price: number
  billingPeriod?: string
}

const PERIODS: Record<string, PlanPeriod> = { P1M: 'month', P1Y: 'year' }

/** Keeps the products that renew monthly or yearly, the only terms that the paywall can state. Throws when none does. */
export function toPlans(products: readonly StoreProduct[]): Plan[] {
  const plans = products.flatMap(({ productId, displayPrice, price, billingPeriod = '' }) => {
    const period = PERIODS[billingPeriod]
    return period ? [{ productId, period, displayPrice, price }] : []
  })
  if (plans.length === 0)
    throw new BillingError('plan_unavailable')
  return plans
}
