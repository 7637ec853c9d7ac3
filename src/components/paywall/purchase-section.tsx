import type { ReactNode } from 'react'
import { router } from 'expo-router'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { LoadingView } from '@/components/ui/state-view'
import { useBillingRequest } from '@/hooks/queries/use-billing-request'
import { usePlansQuery } from '@/hooks/queries/use-plans-query'
import { useEntitlement } from '@/hooks/use-entitlement'
import { spacing } from '@/theme'
import { BillingNotice } from './billing-notice'
import { PlanOffer } from './plan-offer'

const linkStyle = { paddingHorizontal: spacing.sm }

export function PurchaseSection(): ReactNode {
  const { data: plans, error, isPending, refetch } = usePlansQuery()
  const request = useBillingRequest()
  const refreshEntitlement = useEntitlement(state => state.refresh)

  // The user can be a subscriber whose cached entitlement expired offline.
  function handleRetry(): void {
    void refreshEntitlement()
    void refetch()
  }

  return (
    <Column gap="md">
      {plans
        ? <PlanOffer plans={plans} request={request} />
        : (
            <>
              {isPending && <Card><LoadingView message="Loading plans…" /></Card>}
              {error && <BillingNotice result={error.code} actions={[{ label: 'Try again', onPress: handleRetry }]} />}
              {request.result && request.result !== error?.code && <BillingNotice result={request.result} />}
            </>
          )}
      <Row justify="center" wrap>
        <Button
          title="Restore purchases"
          variant="ghost"
          isCompact
          isLoading={request.busyAction === 'restore'}
          disabled={request.busyAction !== null}
          style={linkStyle}
          onPress={request.restorePurchases}
        />
        <Button title="Terms" role="link" variant="ghost" isCompact style={linkStyle} onPress={() => router.push('/terms')} />
        <Button title="Privacy" role="link" variant="ghost" isCompact style={linkStyle} onPress={() => router.push('/privacy')} />
      </Row>
    </Column>
  )
}
