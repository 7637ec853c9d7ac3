import type { UseQueryResult } from '@tanstack/react-query'
import type { Plan } from '@/domain/billing/plans'
import type { BillingError } from '@/services/billing/billing-error'
import { useQuery } from '@tanstack/react-query'
import { limitDuration } from '@/services/billing/billing-timeout'
import { useServices } from '../use-app-context'

export function usePlansQuery(): UseQueryResult<Plan[], BillingError> {
  const { billing } = useServices()
  // Prices change with the store account's country, so they are not kept once the paywall closes.
  return useQuery({ queryKey: ['plans'], queryFn: () => limitDuration(billing.getPlans()), gcTime: 0 })
}
