import type { UseQueryResult } from '@tanstack/react-query'
import type { Plan } from '@/domain/billing/plans'
import type { BillingError } from '@/services/billing/billing-error'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { limitDuration } from '@/services/billing/billing-timeout'
import { useServices } from '../use-app-context'

export function usePlansQuery(): UseQueryResult<Plan[], BillingError> {
  const { billing } = useServices()
  // Native tabs mount the paywall at launch. Each visit queries again, so that it never opens on an old failure.
  const isFocused = useIsFocused()
  // Prices change with the store account's country, so they are not kept once the paywall closes.
  return useQuery({ queryKey: ['plans'], queryFn: () => limitDuration(billing.getPlans()), enabled: isFocused, gcTime: 0 })
}
