import type { Plan, PlanPeriod } from '@/domain/billing/plans'
import { BillingError } from './billing-error'

interface StoreProduct {
  productId: string
  displayPrice: string
  price: number
  billingPeriod?: string
}

/** The only terms that the paywall can state, in the order that it lists them. */
const TERMS: { billingPeriod: string, period: PlanPeriod }[] = [
  { billingPeriod: 'P1Y', period: 'year' },
  { billingPeriod: 'P1M', period: 'month' },
]

/** Returns the plan of each term that `products` offers. Throws when there is none. */
export function toPlans(products: readonly StoreProduct[]): Plan[] {
  const plans = TERMS.flatMap(({ billingPeriod, period }) => {
    const product = products.find(candidate => candidate.billingPeriod === billingPeriod)
    return product ? [{ productId: product.productId, period, displayPrice: product.displayPrice, price: product.price }] : []
  })
  if (plans.length === 0)
    throw new BillingError('plan_unavailable')
  return plans
}
