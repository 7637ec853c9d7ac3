import type { ReactNode } from 'react'
import type { Plan, PlanPeriod } from '@/domain/billing/plans'
import type { BillingRequest } from '@/hooks/queries/use-billing-request'
import { useState } from 'react'
import { AppText } from '@/components/ui/app-text'
import { Button } from '@/components/ui/button'
import { useServices } from '@/hooks/use-app-context'
import { BillingNotice } from './billing-notice'
import { PlanPicker } from './plan-picker'

export function PlanOffer({ plans, request }: { plans: readonly Plan[], request: BillingRequest }): ReactNode {
  const { billing } = useServices()
  const [period, setPeriod] = useState<PlanPeriod>('year')
  const plan = plans.find(candidate => candidate.period === period) ?? plans[0]!
  const isBusy = request.busyAction !== null
  return (
    <>
      <PlanPicker plans={plans} selectedPlan={plan} disabled={isBusy} onChange={selected => setPeriod(selected.period)} />
      {request.result && <BillingNotice result={request.result} />}
      <Button
        title={`Subscribe for ${plan.displayPrice} a ${plan.period}`}
        isLoading={request.busyAction === 'purchase'}
        disabled={isBusy}
        onPress={() => request.purchasePlan(plan.productId)}
      />
      <AppText variant="caption" color="secondary" align="center">
        {`Renews automatically at ${plan.displayPrice} a ${plan.period}. Cancel any time in ${billing.storeName}, at least 24 hours before it renews.`}
      </AppText>
    </>
  )
}
