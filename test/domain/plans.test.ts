import type { Plan } from '@/domain/billing/plans'
import { getYearlySavingPercent, PRODUCT_IDS } from '@/domain/billing/plans'

function createPlan(period: Plan['period'], price: number): Plan {
  return { productId: PRODUCT_IDS[period], period, displayPrice: `$${price}`, price }
}

describe('getYearlySavingPercent', () => {
  it('rounds down, so the saving is never overstated', () => {
    expect(getYearlySavingPercent([createPlan('month', 4.99), createPlan('year', 29.99)])).toBe(49)
  })

  it.each([60, 70])('claims no saving for a yearly price of %d beside a monthly price of 5', (yearlyPrice) => {
    expect(getYearlySavingPercent([createPlan('month', 5), createPlan('year', yearlyPrice)])).toBeNull()
  })

  it('claims no saving without a monthly plan', () => {
    expect(getYearlySavingPercent([createPlan('year', 30)])).toBeNull()
  })
})
