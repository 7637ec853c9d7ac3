export type PlanPeriod = 'month' | 'year'

export interface Plan {
  productId: string
  period: PlanPeriod
  /** The price of one period as the store formats it, with its currency. */
  displayPrice: string
  /** The same price as a number, for comparing plans. */
  price: number
}

/** The subscription products. Both stores use the same ids. */
export const PRODUCT_IDS: Record<PlanPeriod, string> = {
  month: 'afterheat.results.monthly',
  year: 'afterheat.results.yearly',
}

const MONTHS_PER_YEAR = 12

export function isKnownProduct(productId: string): boolean {
  return Object.values(PRODUCT_IDS).includes(productId)
}

/** Returns what the yearly plan saves over 12 monthly payments, rounded down, or null when that is under 1%. */
export function getYearlySavingPercent(plans: readonly Plan[]): number | null {
  const monthly = plans.find(plan => plan.period === 'month')
  const yearly = plans.find(plan => plan.period === 'year')
  if (!monthly || !yearly)
    return null
  const percent = Math.floor(100 - 100 * yearly.price / (monthly.price * MONTHS_PER_YEAR))
  return percent >= 1 ? percent : null
}
